import assert from "node:assert/strict";
import { readFileSync, statSync } from "node:fs";
import path from "node:path";

import { runExpo } from "@/dev/expo-cli";

interface PlatformExport {
  bundle: string;
  assets: { path: string; ext: string }[];
}

const OUTPUT_DIRECTORY = ".cache/phone-export";
/** Source maps give paths from the project root, with a leading slash. */
const PHONE_TRANSPORT_SOURCE = "/services/device/socket-transport.ts";
const TOOLING_SOURCE_PATTERN = /^\/(dev|test|bench)\//;
const FONT_EXTENSIONS = ["ttf", "otf"];

function readExportedJson<Content>(relativePath: string): Content {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), "utf8"));
}

function formatFileSize(relativePath: string): string {
  const { size } = statSync(path.join(OUTPUT_DIRECTORY, relativePath));
  return `${Math.round(size / 1000).toLocaleString("en")} kB`;
}

function printSizes(platform: string, { bundle, assets }: PlatformExport): void {
  const assetsByHash = readExportedJson<Record<string, { name: string }>>("assetmap.json");
  console.log(`${platform} bundle: ${formatFileSize(bundle)}`);
  for (const font of assets.filter(({ ext }) => FONT_EXTENSIONS.includes(ext))) {
    const name = assetsByHash[path.basename(font.path)]?.name;
    console.log(`  font ${name}.${font.ext}: ${formatFileSize(font.path)}`);
  }
}

function checkBundle(platform: string, { bundle }: PlatformExport): void {
  assert.equal(path.extname(bundle), ".hbc", `${bundle} is not Hermes bytecode`);
  const { sources } = readExportedJson<{ sources: string[] }>(`${bundle}.map`);
  // This also proves that TOOLING_SOURCE_PATTERN sees paths in the format that it expects.
  assert(
    sources.includes(PHONE_TRANSPORT_SOURCE),
    `The ${platform} bundle lacks ${PHONE_TRANSPORT_SOURCE}`,
  );
  const toolingSources = sources.filter((source) => TOOLING_SOURCE_PATTERN.test(source));
  assert(toolingSources.length === 0, `The ${platform} bundle holds ${toolingSources.join(", ")}`);
}

export async function checkBundles(): Promise<void> {
  const platformArgs = ["--platform", "ios", "--platform", "android"];
  const outputArgs = ["--source-maps", "--dump-assetmap", "--output-dir", OUTPUT_DIRECTORY];
  await runExpo(["export", ...platformArgs, ...outputArgs]);

  const metadata = readExportedJson<{ fileMetadata: Record<string, PlatformExport> }>(
    "metadata.json",
  );
  for (const [platform, platformExport] of Object.entries(metadata.fileMetadata)) {
    checkBundle(platform, platformExport);
    printSizes(platform, platformExport);
  }
}
