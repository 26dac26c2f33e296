import { expect } from "@playwright/test";

import { INCIDENTS } from "@/dev/incidents/incidents";
import { TcpProxy } from "@/dev/network/tcp-proxy";
import { LOGINS } from "@/dev/postgres/logins";
import { startReplica } from "@/dev/postgres/replica";
import { startActiveSession } from "@/test/support/sessions";

import { countAppConnections, readClipboard, setPageVisibility, test } from "./support/fixtures";

test("Pause stops polling and lets the screen sleep, until Resume", async ({
  app,
  page,
  cluster,
}) => {
  const proxy = await TcpProxy.start(cluster.port);
  await app.launchDashboard(proxy);
  await expect(page.locator("html[data-wake-lock]")).toHaveCount(1);

  await app.getButton("Pause").click();
  await page.waitForTimeout(1000);
  proxy.transfers = [];
  await page.waitForTimeout(3000);
  expect(proxy.transfers).toEqual([]);
  await expect(page.locator("html[data-wake-lock]")).toHaveCount(0);

  await app.getButton("Resume").click();
  await app.waitForStatus("Live");
  await proxy.stop();
});

test("the background pauses polling until the app returns", async ({ app, page, cluster }) => {
  await app.launchDashboard(cluster);

  await setPageVisibility(page, "hidden");
  await expect(app.getByTestId("monitor-status")).toHaveText("Paused");

  await setPageVisibility(page, "visible");
  await expect(app.getByTestId("monitor-status")).toHaveText("Live");
});

test("a poll changes nothing on a hidden tab", async ({ app, page, cluster }) => {
  await INCIDENTS["prepared-transaction"].stage(cluster);
  await app.launchDashboard(cluster);
  for (const tabName of ["Queries", "Locks", "Load", "Replication"]) await app.openTab(tabName);
  await page.waitForTimeout(1000);
  const readHiddenTabs = () =>
    page
      .locator('[aria-hidden="true"]')
      .evaluateAll((tabs) => tabs.map((tab) => tab.innerHTML).join());
  const initialHtml = await readHiddenTabs();

  await page.waitForTimeout(4500);

  expect(initialHtml).toContain("payment-7731");
  expect((await readHiddenTabs()) === initialHtml).toBe(true);
});

test("a quick switch never shows one server's data under the other's name", async ({
  app,
  cluster,
  startCluster,
}) => {
  await cluster.openSessions(7);
  const slowProxy = await TcpProxy.start((await startCluster()).port);
  const resumeTraffic = slowProxy.suspendTraffic();
  await app.launch([
    { name: "first", port: cluster.port },
    { name: "second", port: slowProxy.port },
  ]);
  await app.getByText("first").click();
  await expect(app.getByTestId("connections-total")).toHaveText("7");

  await app.getButton("Back").click();
  await app.getByText("second").click();

  await app.waitForStatus("Connecting");
  await expect(app.getByTestId("connections-total")).toHaveCount(0);
  resumeTraffic();
  await expect(app.getByTestId("connections-total")).toHaveText("0");
  expect(await countAppConnections(cluster)).toBe(0);
  await slowProxy.stop();
});

test("a role with no grants is told what it cannot see, with the GRANT to copy", async ({
  app,
  page,
  cluster,
}) => {
  await startReplica(cluster, { name: "replica" });
  await startActiveSession(cluster);
  await app.launchDashboard(cluster, { server: LOGINS.unprivileged });

  await expect(app.getByText("Cannot see 1 session, replication")).toBeVisible();
  await expect(app.getByText("No findings")).toBeHidden();
  await expect(app.getButton(/^Replication/)).toContainText("Needs monitoring privilege");
  await app.getButton("Copy SQL").click();
  await expect.poll(() => readClipboard(page)).toBe('GRANT pg_monitor TO "On-call Reader";');
});

test("Copy works on a hidden query's text", async ({ app, page, cluster }) => {
  await startActiveSession(cluster);
  await app.launchDashboard(cluster, { server: LOGINS.unprivileged });
  await app.getByText("<insufficient privilege>").click();

  await app.getButton("Copy").click();

  await expect.poll(() => readClipboard(page)).toBe("<insufficient privilege>");
});

test("Copy report masks literals and comments", async ({ app, page, cluster }) => {
  const { pid } = await startActiveSession(
    cluster,
    "SELECT 'private@example.com', /* private */ pg_sleep(120)",
  );
  await app.launchDashboard(cluster);

  await app.getButton("Copy report").click();

  await expect
    .poll(() => readClipboard(page))
    .toMatch(new RegExp(`pid ${pid} .* SELECT '\\?', pg_sleep\\(\\?\\)`));
  expect(await readClipboard(page)).not.toContain("private");
});

test.describe("after rewinding to before a query ended", () => {
  test.beforeEach(async ({ app, page, cluster }) => {
    await startActiveSession(cluster);
    await app.launchDashboard(cluster);
    await cluster.closeSessions();
    await expect(app.getByTestId("connections-total")).toHaveText("0");
    await app.dragBy(page.getByRole("img", { name: /^Transactions per second, last 1 min/ }), {
      x: -170,
      y: 0,
    });
    await app.waitForStatus("Past");
  });

  test("the dashboard stands as it did then, until one tap returns to live", async ({ app }) => {
    await expect(app.getByText(/^As it was at \d\d:\d\d:\d\d$/)).toBeVisible();
    await expect(app.getByTestId("connections-total")).toHaveText("1");

    await app.getButton("Return to live").click();

    await expect(app.getByTestId("connections-total")).toHaveText("0");
    await expect(app.getByTestId("monitor-status")).toHaveText("Live");
  });

  test("actions are off", async ({ app }) => {
    await app.getButton(/^SELECT pg_sleep/).click();

    await expect(app.getByTestId("session-state")).toHaveText("active");
    await expect(app.getButton(/^(Cancel|Terminate)/)).toHaveCount(0);
  });

  test("the report is of that moment", async ({ app, page }) => {
    await app.getButton("Copy report").click();

    await expect.poll(() => readClipboard(page)).toContain("Connections: 1 of 97");
  });
});
