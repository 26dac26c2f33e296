import { expect } from "@playwright/test";

import { LOGINS } from "@/dev/postgres/logins";
import { startWorkload } from "@/dev/postgres/workload";
import { SLEEP_SQL, startActiveSession } from "@/test/support/sessions";

import {
  getEditorValues,
  readClipboard,
  readKeychain,
  readSavedServers,
  test,
} from "./support/fixtures";

const LIGHT_THEME_COLOURS = { warning: "rgb(133, 80, 0)", critical: "rgb(184, 31, 31)" };

// The longest test comes first, so that the others run while it waits.
test("5. a long query is first by duration and turns red after 60 s", async ({ app, cluster }) => {
  const { pid } = await startActiveSession(cluster, "SELECT pg_sleep(120)");
  await startActiveSession(cluster, "SELECT pg_sleep(119)");
  await app.launchDashboard(cluster);

  await app.openTab("Queries");

  const firstRow = app.getByTestId("session-row").first();
  await expect(app.getRadio("Duration")).toBeChecked();
  await expect(firstRow).toContainText(String(pid));
  await expect(firstRow.getByTestId("duration")).toHaveCSS("color", LIGHT_THEME_COLOURS.warning);
  await expect(firstRow.getByTestId("duration")).toHaveCSS("color", LIGHT_THEME_COLOURS.critical, {
    timeout: 70_000,
  });
  await expect(firstRow.getByTestId("duration")).toHaveText(/^1m 0\ds$/, { timeout: 1000 });
});

test("1. a fresh install shows the empty state with Add and Import", async ({ app, page }) => {
  await page.goto(app.url);

  await expect(app.getByText("No servers yet")).toBeVisible();
  await expect(app.getButton("Add")).toBeVisible();
  await expect(app.getButton("Import")).toBeVisible();
});

test('2. an added server shows "Never", goes Live, then shows "just now"', async ({
  app,
  cluster,
}) => {
  await app.launch();
  await app.getButton("Add").click();
  await app.fillFields(getEditorValues(cluster.port));
  await app.pickFile("Choose CA file", cluster.configuration.identity.caPem);
  await expect(app.getByText("1 certificate")).toBeVisible();
  await app.getButton("Save").click();
  await expect(app.getButton(/^orders-prod/)).toContainText("Never");

  await app.getButton(/^orders-prod/).click();
  await app.waitForStatus("Live");
  await app.getButton("Back").click();

  await expect(app.getButton(/^orders-prod/)).toContainText("just now");
});

test("3. port 70000 gives an inline error and nothing is saved", async ({ app, page }) => {
  await app.launch();
  await app.getButton("Add").click();
  await app.fillFields(getEditorValues(70000));

  await app.getButton("Save").click();

  await expect(app.getByText("Port must be 1–65535")).toBeVisible();
  expect([await readSavedServers(page), await readKeychain(page)]).toEqual([[], {}]);
});

test("4. the TPS value updates about every 2 s and the sparkline grows", async ({
  app,
  page,
  cluster,
}) => {
  await startWorkload(cluster);
  await app.launchDashboard(cluster);
  await expect(app.getByTestId("tps-value")).toHaveText(/^\d+$/);
  const countPoints = async () =>
    (await page.getByTestId("sparkline").getAttribute("d"))!.split("L").length;
  const initialPointCount = await countPoints();

  const values = new Set();
  for (const endMs = Date.now() + 10_000; Date.now() < endMs; await page.waitForTimeout(200)) {
    values.add(await app.getByTestId("tps-value").textContent());
  }

  expect(values.size).toBeGreaterThanOrEqual(3);
  expect([4, 5, 6]).toContain((await countPoints()) - initialPointCount);
});

test("6. Cancel shows a toast and the session becomes idle", async ({ app, cluster }) => {
  const { result } = await startActiveSession(cluster);
  await app.launchDashboard(cluster);
  await app.getByText(SLEEP_SQL).click();

  await app.getButton("Cancel").click();
  await app.getButton("Cancel query").click();

  await expect(app.getByText("Query cancelled")).toBeVisible();
  await expect(app.getByTestId("session-state")).toHaveText("idle");
  expect(await result).toMatchObject({ code: "57014" });
});

test("7. Copy gives the full query text", async ({ app, page, cluster }) => {
  const sql = `-- café\nSELECT pg_sleep(120),\n\t'${"long text ".repeat(60)}' AS "<b>"  `;
  await startActiveSession(cluster, sql);
  await app.launchDashboard(cluster);
  await app.getButton(/^SELECT pg_sleep/).click();

  await app.getButton("Copy").click();

  await expect.poll(() => readClipboard(page)).toBe(sql);
});

test('8. a server without TLS gives "Server does not accept TLS"', async ({
  app,
  startCluster,
}) => {
  const cluster = await startCluster({ settings: { ssl: "off" } });
  await app.launch();
  await app.getButton("Add").click();
  await app.fillFields(getEditorValues(cluster.port));

  await app.getButton("Test connection").click();

  await expect(app.getByText("Server does not accept TLS")).toBeVisible();
});

test("9. importing 3 sections, one with no host, adds 2 servers", async ({ app, page }) => {
  await app.launch();
  await app.pickFile(
    "Import",
    "[main]\nhost=a.example.com\nuser=u\n[replica]\nhost=b.example.com\nuser=u\n[local]\nuser=u\n",
  );
  await expect(page.getByRole("checkbox", { checked: true, disabled: false })).toHaveCount(2);
  await expect(app.getByTestId("dimmed").getByRole("checkbox", { disabled: true })).toContainText(
    "Missing host",
  );

  await app.getButton("Import 2").click();

  await expect(app.getByTestId("server-name")).toHaveText(["main", "replica"]);
  await expect(app.getByText("Imported 2 servers")).toBeVisible();
});

test("10. the third server dragged to the top stays there after a restart", async ({
  app,
  page,
}) => {
  await app.launch(["first", "second", "third"].map((name) => ({ name, port: 5432 })));
  await app.getButton("Edit").click();

  await app.dragBy(app.getByTestId("drag-handle").last(), { x: 0, y: -170 });
  await expect.poll(async () => (await readSavedServers(page))[0].name).toBe("third");
  await page.reload();

  await expect(app.getByTestId("server-name")).toHaveText(["third", "first", "second"]);
});

test('11. airplane mode shows "No network" with dimmed data, then Live within 16 s', async ({
  app,
  context,
  cluster,
}) => {
  await app.launchDashboard(cluster);

  await context.setOffline(true);
  await expect(app.getByText("No network")).toBeVisible();
  await expect(app.getByTestId("dimmed").getByTestId("connections-total")).toBeVisible();
  await expect(app.getByText(/^Showing data from [2-9]s ago$/)).toBeVisible();

  await context.setOffline(false);
  await app.waitForStatus("Live", 16_000);
  await expect(app.getByTestId("dimmed")).toHaveCount(0);
});

test("12. deleting a server removes its row and its secure-store entry", async ({ app, page }) => {
  await app.launch([
    { name: "kept", port: 5432 },
    { name: "deleted", port: 5432 },
  ]);
  await app.getButton("Edit").click();
  await app.getByText("deleted").click();

  await app.getButton("Delete").click();
  await app.getButton("Delete server").click();

  await expect(app.getByTestId("server-name")).toHaveText(["kept"]);
  expect(await readKeychain(page)).toEqual({
    "server.server-0.password": LOGINS.superuser.password,
  });
});
