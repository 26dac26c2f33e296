import { once } from "node:events";

import { spawnExpo } from "@/dev/expo-cli";

/** Runs an Expo command to completion and shows only its standard error. */
export async function runExpo(args: string[]): Promise<void> {
  const [exitCode] = await once(spawnExpo(args, ["ignore", "ignore", "inherit"]), "exit");
  if (exitCode !== 0) throw new Error(`expo ${args.join(" ")} exited with code ${exitCode}`);
}
