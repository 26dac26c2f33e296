import { defineConfig } from "@playwright/test";

import { VIEWPORTS } from "@/dev/app-driver";
import { findChromium } from "@/dev/chromium";

export default defineConfig({
  globalSetup: "./support/global-setup.ts",
  outputDir: "../../test-results",
  reporter: "list",
  fullyParallel: true,
  // The tests mostly wait for two-second polls, so there can be more workers than cores.
  workers: 3,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 30_000,
    viewport: VIEWPORTS.phone,
    permissions: ["clipboard-read", "clipboard-write"],
    launchOptions: { executablePath: findChromium() },
    screenshot: "only-on-failure",
  },
});
