import { type ChildProcess, spawn, type StdioOptions } from "node:child_process";
import { once } from "node:events";
import path from "node:path";

export const REPOSITORY_ROOT = path.resolve(__dirname, "..");

/** Runs the Expo CLI with no network access, telemetry or local-network advertising. */
export function spawnExpo(args: string[], stdio: StdioOptions): ChildProcess {
  return spawn(process.execPath, [require.resolve("expo/bin/cli"), ...args], {
    cwd: REPOSITORY_ROOT,
    stdio,
    env: {
      ...process.env,
      DATABASE_URL: undefined,
      BROWSER: "none",
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_UNSTABLE_HEADLESS: "1",
    },
  });
}

/** Runs an Expo command to completion and shows only its standard error. */
export async function runExpo(args: string[]): Promise<void> {
  const [exitCode] = await once(spawnExpo(args, ["ignore", "ignore", "inherit"]), "exit");
  if (exitCode !== 0) throw new Error(`expo ${args.join(" ")} exited with code ${exitCode}`);
}
