import { once } from "node:events";
import path from "node:path";

import sirv from "sirv";

import { REPOSITORY_ROOT, spawnExpo } from "./expo-cli";
import { type PreviewServer, startPreviewServer } from "./relay/preview-server";
import type { SeedReply } from "./relay/protocol";

const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, "dev", "dist");

/** Builds the production web bundle that the browser tests, benchmark and screenshots use. */
export async function exportPreview(): Promise<void> {
  const expo = spawnExpo(["export", "--platform", "web", "dev"], ["ignore", "ignore", "inherit"]);
  const [exitCode] = (await once(expo, "exit")) as [number | null];
  if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}`);
}

export function startStaticPreview(seed?: SeedReply): Promise<PreviewServer> {
  return startPreviewServer({ seed, handleRequest: sirv(OUTPUT_DIRECTORY) });
}
