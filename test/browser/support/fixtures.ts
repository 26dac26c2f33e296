import { test as base, expect, type Page } from "@playwright/test";

import { AppDriver } from "@/dev/app-driver";
import type { Cluster } from "@/dev/postgres/cluster";
import { LOGINS, PRACTICE_DATABASE } from "@/dev/postgres/logins";
import { type PrimaryOptions, startPrimary } from "@/dev/postgres/primary";
import { startStaticPreview } from "@/dev/static-preview";

interface Fixtures {
  app: AppDriver;
  startCluster(options?: PrimaryOptions): Promise<Cluster>;
  cluster: Cluster;
}

export const test = base.extend<Fixtures>({
  /** Fails the test on any console error or uncaught exception. */
  app: async ({ page }, provide) => {
    const errors: string[] = [];
    page.on("pageerror", (error) => errors.push(String(error.stack)));
    page.on("console", (message) => message.type() === "error" && errors.push(message.text()));
    const preview = await startStaticPreview();
    await provide(new AppDriver(page, preview.url));
    preview.close();
    expect(errors).toEqual([]);
  },

  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern
  startCluster: async ({}, provide) => {
    const clusters: Cluster[] = [];
    await provide(async (options) => {
      const cluster = await startPrimary(options);
      clusters.push(cluster);
      return cluster;
    });
    await Promise.all(clusters.map((cluster) => cluster.destroy()));
  },

  cluster: async ({ startCluster }, provide) => provide(await startCluster()),
});

export function readClipboard(page: Page) {
  return page.evaluate(() => navigator.clipboard.readText());
}

export async function readKeychain(page: Page) {
  const { origins } = await page.context().storageState({ indexedDB: true });
  const keychain = origins[0]?.indexedDB?.find(({ name }) => name === "keychain");
  return Object.fromEntries(
    keychain?.stores[0].records.map(({ key, value }) => [key, value]) ?? [],
  );
}

export async function readSavedServers(page: Page) {
  return (
    JSON.parse((await page.evaluate(() => localStorage.getItem("servers"))) ?? "{}").servers ?? []
  );
}

export function getEditorValues(port: number) {
  const { user, password } = LOGINS.superuser;
  return {
    Name: "orders-prod",
    Host: "localhost",
    Port: port,
    Database: PRACTICE_DATABASE,
    User: user,
    Password: password,
  };
}

export function countAppConnections(cluster: Cluster) {
  return cluster.selectValue(
    "select count(*)::int from pg_stat_activity where application_name = 'Tuskwatch'",
  );
}

/** Headless Chromium never hides a page, so this emulates the change that AppState listens to. */
export function setPageVisibility(page: Page, state: "hidden" | "visible") {
  return page.evaluate((value) => {
    Object.defineProperty(document, "visibilityState", { value, configurable: true });
    document.dispatchEvent(new Event("visibilitychange"));
  }, state);
}
