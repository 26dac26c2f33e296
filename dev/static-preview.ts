import path from "node:path";

import sirv from "sirv";

import { REPOSITORY_ROOT, runExpo } from "./expo-cli";
import { type PreviewServer, startPreviewServer } from "./relay/preview-server";
import type { SeedReply } from "./relay/protocol";

const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, "dev", "dist");

/** Builds the production web bundle that the browser tests, benchmark and screenshots use. */
export function exportPreview(): Promise<void> {
  return runExpo(["export", "--platform", "web", "dev"]);
}

export function startStaticPreview(seed?: SeedReply): Promise<PreviewServer> {
  return startPreviewServer({ seed, handleRequest: sirv(OUTPUT_DIRECTORY) });
}
