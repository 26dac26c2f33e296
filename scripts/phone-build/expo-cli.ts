import { execFileSync } from "node:child_process";

const OFFLINE_ENVIRONMENT = {
  CI: "1",
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
};

/** Throws when the command fails. Only its standard error is shown. */
export function runExpo(args: string[]): void {
  execFileSync(process.execPath, [require.resolve("expo/bin/cli"), ...args], {
    env: { ...process.env, ...OFFLINE_ENVIRONMENT },
    stdio: ["ignore", "ignore", "inherit"],
  });
}
