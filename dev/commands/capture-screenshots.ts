import path from "node:path";

import { chromium } from "@playwright/test";

import { AppDriver, VIEWPORTS } from "@/dev/app-driver";
import { findChromium } from "@/dev/chromium";
import { REPOSITORY_ROOT } from "@/dev/expo-cli";
import { INCIDENTS } from "@/dev/incidents/incidents";
import type { Cluster } from "@/dev/postgres/cluster";
import { startPrimary } from "@/dev/postgres/primary";
import { startShop } from "@/dev/postgres/shop";
import { exportPreview, startStaticPreview } from "@/dev/static-preview";

/** Long enough to fill the charts with the time before and after the incident. */
const PHASE_DURATION_MS = 25_000;

async function captureScreens(app: AppDriver, primary: Cluster): Promise<void> {
  const { page } = app;
  async function captureScreen(name: string, colorScheme: "light" | "dark"): Promise<void> {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(2500);
    await page.screenshot({
      path: path.join(REPOSITORY_ROOT, "docs", "screenshots", `${name}.png`),
    });
  }

  await app.launchDashboard(primary);
  await page.waitForTimeout(PHASE_DURATION_MS);
  await INCIDENTS["lock-queue"].stage(primary);
  await page.waitForTimeout(PHASE_DURATION_MS);

  await captureScreen("dashboard", "dark");
  await app.openTab("Load");
  await captureScreen("load", "light");
  await app.openTab("Locks");
  await captureScreen("locks", "dark");
  await app.getByText("50 readers queued").click();
  await captureScreen("query-detail", "light");
}

async function captureScreenshots(): Promise<void> {
  await exportPreview();
  const preview = await startStaticPreview();
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: ["--font-render-hinting=none"],
  });
  const primary = await startPrimary();
  try {
    await startShop(primary);
    const page = await browser.newPage({ viewport: VIEWPORTS.phone, deviceScaleFactor: 2 });
    await captureScreens(new AppDriver(page, preview.url), primary);
  } finally {
    await browser.close();
    preview.close();
    await primary.destroy();
  }
}

void captureScreenshots();
