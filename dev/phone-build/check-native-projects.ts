import assert from "node:assert/strict";
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { runExpo } from "@/dev/expo-cli";

import { AndroidConfig } from "expo/config-plugins";

const { getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;

const PREBUILD_INPUTS = ["app.json", "package.json", "assets"];
/** docs/building.md gives the reason for each. */
const EXPECTED_PERMISSIONS = [
  "android.permission.ACCESS_NETWORK_STATE",
  "android.permission.DETECT_SCREEN_CAPTURE",
  "android.permission.INTERNET",
  "android.permission.USE_BIOMETRIC",
  "android.permission.USE_FINGERPRINT",
  "android.permission.VIBRATE",
];
const EXPECTED_PURPOSE_KEYS = ["NSFaceIDUsageDescription", "NSLocalNetworkUsageDescription"];
const EXPECTED_BACKUP_ATTRIBUTES = {
  "android:allowBackup": "false",
  "android:fullBackupContent": "@xml/secure_store_backup_rules",
  // From Android 12, device-to-device transfer ignores allowBackup and follows these rules.
  "android:dataExtractionRules": "@xml/secure_store_data_extraction_rules",
};
const PURPOSE_TEXT_PATTERN = /<key>(\w+UsageDescription)<\/key>\s*<string>([^<]*)/g;

function listLibraryManifests(): string[] {
  const { packages } = JSON.parse(readFileSync("package-lock.json", "utf8"));
  return Object.keys(packages)
    .map((packagePath) => path.join(packagePath, "android/src/main/AndroidManifest.xml"))
    .filter(existsSync);
}

/** Gradle adds each library's permissions to the app's, except those marked for removal. */
async function checkPermissions(appManifestPath: string): Promise<void> {
  const manifestPaths = [appManifestPath, ...listLibraryManifests()];
  const manifests = await Promise.all(manifestPaths.map(readAndroidManifestAsync));
  const entries = manifests.flatMap(({ manifest }) => manifest["uses-permission"] ?? []);
  const permissions = new Set(entries.map((entry) => entry.$["android:name"]));
  for (const entry of entries) {
    if (entry.$["tools:node"] === "remove") permissions.delete(entry.$["android:name"]);
  }
  assert.deepEqual([...permissions].sort(), EXPECTED_PERMISSIONS);
}

async function checkBackupRules(appManifestPath: string): Promise<void> {
  const application = getMainApplicationOrThrow(await readAndroidManifestAsync(appManifestPath));
  for (const [name, expected] of Object.entries(EXPECTED_BACKUP_ATTRIBUTES)) {
    assert.equal(application.$[name], expected, `${name} must be ${expected}`);
  }
}

function checkPurposeTexts(infoPlistPath: string): void {
  const matches = [...readFileSync(infoPlistPath, "utf8").matchAll(PURPOSE_TEXT_PATTERN)];
  assert.deepEqual(matches.map(([, key]) => key).sort(), EXPECTED_PURPOSE_KEYS);
  for (const [, key, text = ""] of matches) {
    assert(text.startsWith("Tuskwatch "), `${key} has a library's default text: ${text}`);
  }
}

export async function checkNativeProjects(): Promise<void> {
  // Prebuild rewrites package.json, so it runs on a copy.
  const projectDirectory = mkdtempSync(path.join(tmpdir(), "tuskwatch-prebuild-"));
  try {
    for (const input of PREBUILD_INPUTS) {
      cpSync(input, path.join(projectDirectory, input), { recursive: true });
    }
    symlinkSync(path.resolve("node_modules"), path.join(projectDirectory, "node_modules"));
    await runExpo(["prebuild", projectDirectory, "--no-install"]);

    const appManifestPath = path.join(projectDirectory, "android/app/src/main/AndroidManifest.xml");
    await checkPermissions(appManifestPath);
    await checkBackupRules(appManifestPath);
    checkPurposeTexts(path.join(projectDirectory, "ios/Tuskwatch/Info.plist"));
    console.log("Native projects: permissions, backup rules and purpose texts are as expected");
  } finally {
    rmSync(projectDirectory, { recursive: true });
  }
}
