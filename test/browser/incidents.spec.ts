import { expect } from "@playwright/test";

import { INCIDENTS } from "@/dev/incidents/incidents";
import { preloadStatementStatistics } from "@/dev/postgres/primary";
import { startWorkload } from "@/dev/postgres/workload";

import { readClipboard, test } from "./support/fixtures";

test("a lock pile-up is named first and fixed in three taps", async ({ app, cluster }) => {
  const { rootCausePid } = await INCIDENTS["lock-queue"].stage(cluster);
  const title = `pid ${rootCausePid} blocks 51 sessions`;
  await app.launchDashboard(cluster);

  await app.getByTestId("finding").first().getByText(title).click();
  await app.getButton(`Terminate ${rootCausePid}`).click();
  await app.getButton("Terminate session").click();

  await expect(app.getByText("Nothing is blocked")).toBeVisible();
  await app.openTab("Dashboard");
  await expect(app.getByText(new RegExp(`^Cleared at .*: ${title}$`))).toBeVisible();
});

test("a blocked query leads to its blocker", async ({ app, cluster }) => {
  const { rootCausePid } = await INCIDENTS["lock-queue"].stage(cluster);
  await app.launchDashboard(cluster);
  await app
    .getButton(/^SELECT id, total/)
    .last()
    .click();

  await app.getByText(`Root cause: pid ${rootCausePid}`).click();

  await expect(app.getByTestId("sql-block")).toContainText("ALTER TABLE");
  await expect(app.getByText("Blocks 50 sessions")).toBeVisible();
});

test("a prepared transaction's finding gives SQL that fixes it", async ({ app, page, cluster }) => {
  await INCIDENTS["prepared-transaction"].stage(cluster);
  await app.launchDashboard(cluster);
  await app.getByTestId("finding").click();
  await app.getButton("Copy SQL").click();
  await expect(app.getByText("SQL copied")).toBeVisible();

  await cluster.runSql(await readClipboard(page));
  await app.getButton("Close").click();

  await expect(app.getByText("No findings")).toBeVisible();
});

test("a leaking application is terminated in three taps, with a result for each session", async ({
  app,
  page,
  cluster,
}) => {
  await cluster.openSessions(3);
  await INCIDENTS["connection-leak"].stage(cluster);
  await app.launchDashboard(cluster);

  await app.getByText(/^mailer holds \d+$/).click();
  await app.getButton(/^Terminate \d\d sessions$/).click();
  await app.getButton("Terminate sessions").click();

  await expect(
    page.getByRole("dialog", { name: /^Terminated (\d+) of \1 sessions$/ }),
  ).toContainText(/pid \d+ .*Session terminated/);
  expect(
    await cluster.selectValue("select count(*)::int from pg_stat_activity where usename = 'shop'"),
  ).toBe(3);
});

test("a vanished replica is down until it is dismissed", async ({ app, cluster }) => {
  const { trigger } = await INCIDENTS["vanished-replica"].stage(cluster);
  await app.launchDashboard(cluster);
  await app.openTab("Replication");
  await expect(app.getByTestId("stream")).toHaveText(
    /^replica-westok127\.0\.0\.1 · streaming · async.*sent 0\/\w+replay 0\/\w+$/,
  );

  await trigger!();
  await expect(app.getByText("down")).toBeVisible();
  await app.getButton("Dismiss").click();

  await expect(app.getByText("No replicas connected")).toBeVisible();
});

test("a paused standby shows its role, its upstream and the pause", async ({ app, cluster }) => {
  const { affectedCluster } = await INCIDENTS["paused-standby"].stage(cluster);
  await app.launchDashboard(affectedCluster!);
  await expect(app.getByText(/^PostgreSQL .* · standby$/)).toBeVisible();

  await app.getByText("Replay is paused on this standby").click();
  await app.getButton("Show replication").click();

  await expect(app.getByTestId("upstream")).toContainText(
    new RegExp(`streaming.*127.0.0.1:${cluster.port}.*Paused`),
  );
});

test("the Load tab shows waits, rates and the statements run while watching", async ({
  app,
  cluster,
}) => {
  await preloadStatementStatistics(cluster);
  await INCIDENTS["prepared-transaction"].stage(cluster);
  await startWorkload(cluster);
  await app.launchDashboard(cluster);
  await app.openTab("Load");
  await expect(app.getByTestId("wait-legend")).toContainText("Lock8");
  await expect(app.getByTestId("rate-WAL")).toContainText(/[1-9].* [kM]B \/s/);
  await expect(app.getByTestId("database-rates")).toContainText(/orders\d+/);
  await expect(app.getByText("pg_stat_statements is not enabled")).toBeVisible();

  await cluster.runSql("create extension pg_stat_statements");
  await app.getRadio("Calls").click();
  await expect(app.getByTestId("statement-row").first()).toContainText(
    "SELECT name, stock FROM products",
  );
  await app.getByTestId("statement-row").first().click();

  await expect(app.getByTestId("sql-block")).toHaveText(/^SELECT name, stock .*::int\)$/);
});
