import { type ChildProcess, spawn, type StdioOptions } from "node:child_process";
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
