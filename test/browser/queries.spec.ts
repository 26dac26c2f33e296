import { expect } from "@playwright/test";

import { VIEWPORTS } from "@/dev/app-driver";
import { startSessions } from "@/dev/incidents/incident";
import { LOGINS } from "@/dev/postgres/logins";
import {
  SLEEP_SQL,
  startActiveSession,
  startStatement,
  startTransaction,
} from "@/test/support/sessions";

import { readClipboard, test } from "./support/fixtures";

const LONG_SQL = `${SLEEP_SQL}, '${"filler ".repeat(40)}' AS last_column`;

test.describe("with an idle transaction and a newer active query", () => {
  test.beforeEach(async ({ app, cluster }) => {
    await startTransaction(cluster, "SELECT 1", { applicationName: "billing" });
    await startActiveSession(cluster);
    await app.launchDashboard(cluster);
    await app.openTab("Queries");
    await expect(app.getByTestId("session-state")).toHaveText(["idle in transaction", "active"]);
  });

  test("the chip keeps only active sessions", async ({ app, page }) => {
    await page.getByRole("checkbox", { name: "Active only" }).check();

    await expect(app.getByTestId("session-row")).toHaveText([
      /shop · orders · web.*Timeout: PgSleep/,
    ]);
  });

  test("a search narrows the rows and the total", async ({ app }) => {
    await app.getField("Search").pressSequentially("billing");

    await expect(app.getByTestId("session-state")).toHaveText(["idle in transaction"]);
    await expect(app.getByTestId("session-total")).toHaveText("1 session");
    await expect(app.getField("Search")).toBeFocused();
  });

  test("sorting by state reorders the rows", async ({ app }) => {
    await app.getRadio("State").click();

    await expect(app.getByTestId("session-state")).toHaveText(["active", "idle in transaction"]);
  });
});

test("scrolling reaches a session several pages down", async ({ app, page, cluster }) => {
  await startSessions(cluster, 89, SLEEP_SQL);
  await startActiveSession(cluster, "SELECT pg_sleep(99)");
  await app.launchDashboard(cluster);
  await app.openTab("Queries");
  await expect(app.getByTestId("session-total")).toHaveText("90 sessions");

  await app.getByTestId("session-row").first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(app.getByText("SELECT pg_sleep(99)")).toBeInViewport({ timeout: 2000 });
  }).toPass();
});

test("the list keeps its scroll position behind a detail", async ({ app, page, cluster }) => {
  await startSessions(cluster, 89, SLEEP_SQL);
  await app.launchDashboard(cluster);
  await app.openTab("Queries");
  await app.getByTestId("session-row").first().hover();
  await page.mouse.wheel(0, 5000);
  await page.waitForTimeout(3000);
  await page.mouse.click(200, 400);
  const pid = (await page.getByRole("heading", { name: /^pid/ }).textContent())!.slice(
    "pid ".length,
  );

  await app.getButton("Back").click();

  await page.waitForTimeout(1000);
  await expect(app.getByText(pid)).toBeInViewport();
});

test("a tap opens the session that was under the finger although a poll moved it", async ({
  app,
  page,
  cluster,
}) => {
  const pressed = await startActiveSession(cluster);
  const next = await startActiveSession(cluster);
  await app.launchDashboard(cluster);
  await app.openTab("Queries");
  await app.getByTestId("session-row").first().hover();
  await page.mouse.down();
  await page.waitForTimeout(300);

  await cluster.closeSessions([pressed.session]);
  await expect(app.getByTestId("session-row")).toHaveText([new RegExp(`^${next.pid}`)]);
  await page.mouse.up();

  await expect(page.getByRole("heading", { name: `pid ${pressed.pid}` })).toBeVisible();
  await expect(app.getByTestId("session-state")).toHaveText("gone");
});

test("the detail keeps an ended statement and does not show the next one as it", async ({
  app,
  cluster,
}) => {
  const { pid, session, result } = await startActiveSession(cluster, LONG_SQL);
  await app.launchDashboard(cluster);
  await app.getButton(/^SELECT pg_sleep/).click();
  await expect(app.getByTestId("sql-block")).toHaveText(LONG_SQL);

  await cluster.runSql(`select pg_cancel_backend(${pid})`);
  await result;
  await startStatement(cluster, session, "SELECT pg_sleep(99)");

  await expect(app.getByText("The session has run another one since.")).toBeVisible();
  await expect(app.getByTestId("sql-block")).toHaveText(LONG_SQL);
  await expect(app.getButton("Cancel")).toBeDisabled();
});

test("a 1 MB statement opens, says that the server cut it, and copies whole", async ({
  app,
  page,
  startCluster,
}) => {
  const bufferBytes = 1024 * 1024;
  const cluster = await startCluster({ settings: { track_activity_query_size: bufferBytes } });
  const sql = `${SLEEP_SQL} WHERE 1 IN (${"1, ".repeat(360_000)}1)`;
  await startActiveSession(cluster, sql);
  await app.launchDashboard(cluster);
  await app.getButton(/^SELECT pg_sleep/).click();

  await expect(app.getByText(/^The server cut this text at 1,048,575 bytes/)).toBeVisible();
  await app.getButton("Copy").click();

  await expect
    .poll(async () => (await readClipboard(page)) === sql.slice(0, bufferBytes - 1))
    .toBe(true);
});

test("the confirmation names the server, pid, user and statement, and can be declined", async ({
  app,
  page,
  cluster,
}) => {
  const { pid } = await startActiveSession(cluster);
  await app.launchDashboard(cluster);
  await app.getByText(SLEEP_SQL).click();

  await app.getButton("Terminate").click();
  await expect(page.getByRole("dialog")).toContainText(
    new RegExp(`orders-prod.*pid ${pid}.*shop.*SELECT pg_sleep`),
  );
  await app.getButton("Keep running").click();

  expect(await cluster.selectValue(`select state from pg_stat_activity where pid = ${pid}`)).toBe(
    "active",
  );
});

test("a refused signal shows the server's reason under the message", async ({ app, cluster }) => {
  await startActiveSession(cluster);
  await app.launchDashboard(cluster, { server: LOGINS.monitor });
  await app.getByText(SLEEP_SQL).click();

  await app.getButton("Terminate").click();
  await app.getButton("Terminate session").click();

  await expect(app.getByTestId("toast")).toContainText(
    /Not permitted: requires superuser or pg_signal_backend.+terminate/,
  );
});

test("a changed threshold applies to the next dashboard", async ({ app, cluster }) => {
  await startActiveSession(cluster);
  await app.launch([{ port: cluster.port }]);
  await app.getButton("Settings").click();
  await app.fillFields({ "Critical (seconds)": 2 });
  await expect(app.getByText("Critical must be longer than warning")).toBeVisible();

  await app.fillFields({ "Warning (seconds)": 1 });
  await app.getButton("Back").click();
  await app.getByTestId("server-name").click();

  await expect(app.getByTestId("finding")).toContainText("has run one query for");
});

test("a tablet shows the list and the detail side by side", async ({ app, page, cluster }) => {
  await startActiveSession(cluster);
  await page.setViewportSize(VIEWPORTS.tablet);
  await app.launchDashboard(cluster);
  await app.openTab("Queries");

  await app.getByTestId("session-row").click();

  const row = (await app.getByTestId("session-row").boundingBox())!;
  expect((await app.getByTestId("sql-block").boundingBox())!.x).toBeGreaterThan(row.x + row.width);
});
