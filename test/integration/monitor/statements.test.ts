import { beforeEach, describe, expect, test } from "vitest";

import { countBytes } from "@/dev/network/tcp-proxy";
import { LOGINS } from "@/dev/postgres/logins";
import { preloadStatementStatistics } from "@/dev/postgres/primary";
import { runDistinctStatements } from "@/dev/postgres/workload";
import type { Poller } from "@/monitor/poll/poller";
import { createPoller } from "@/test/support/clients";
import { startFileCluster, startTestCluster, startTestProxy } from "@/test/support/clusters";

const COUNT_SQL = "SELECT count(*) FROM orders";

const cluster = await startFileCluster();
const hasExtension = await preloadStatementStatistics(cluster);

/** The first poll finds the extension and the second takes the baseline. */
async function startWatching(server: { port: number } = cluster, options = {}) {
  const poller = await createPoller(server, options);
  await poller.poll();
  await poller.poll({ load: true });
  return poller;
}

/** The first read brings the counters and the poll after it the texts of the leaders. */
async function readTopStatements(poller: Poller) {
  await poller.readRequests({ load: true });
  await poller.poll({ load: true });
  return poller.data.parts.topStatements!.value;
}

async function readCallCount(poller: Poller) {
  return (await readTopStatements(poller)).statements.find(({ text }) => text.preview === COUNT_SQL)
    ?.calls;
}

async function runCountStatement(callCount: number) {
  const session = await cluster.openSession();
  for (let index = 0; index < callCount; index += 1) await session.runSql(COUNT_SQL);
}

test("without the extension, the tab says how to enable it", async () => {
  const poller = await startWatching(cluster, { database: "postgres" });

  expect((await readTopStatements(poller)).limitation?.sql).toBe(
    "CREATE EXTENSION pg_stat_statements;",
  );
});

describe.runIf(hasExtension)("with pg_stat_statements", () => {
  beforeEach(async () => {
    await cluster.runSql(`drop extension if exists pg_stat_statements;
      create extension pg_stat_statements; select pg_stat_statements_reset()`);
  });

  test("counts only the calls made while watching", async () => {
    await runCountStatement(5);
    const poller = await startWatching();
    await runCountStatement(3);

    expect(await readCallCount(poller)).toBe(3);
  });

  test("leaves out the app's own statements", async () => {
    const poller = await startWatching();
    await runCountStatement(1);

    const previews = (await readTopStatements(poller)).statements.map(({ text }) => text.preview);

    expect(previews.sort()).toEqual([COUNT_SQL, "select pg_backend_pid()"]);
  });

  test("is not read while the tab is closed", async () => {
    const poller = await createPoller(cluster);
    for (let index = 0; index < 3; index += 1) await poller.poll();

    const sql =
      "select count(*)::int from pg_stat_statements where query like '%tuskwatch%queryid%'";
    expect(await cluster.selectValue(sql)).toBe(0);
  });

  test("keeps its totals across a reset", async () => {
    await runCountStatement(5);
    const poller = await startWatching();
    await runCountStatement(3);
    await readTopStatements(poller);
    await cluster.runSql("select pg_stat_statements_reset()");
    await runCountStatement(2);

    expect(await readCallCount(poller)).toBe(5);
  });

  test.skipIf(cluster.majorVersion < 14)(
    "notices a reset after which the counters are higher than before",
    async () => {
      await runCountStatement(1);
      const poller = await startWatching();
      await cluster.runSql("select pg_stat_statements_reset()");
      await runCountStatement(200);

      expect(await readCallCount(poller)).toBe(200);
    },
  );

  test("keeps a statement that the server has evicted", async () => {
    const smallCluster = await startTestCluster({
      settings: { shared_preload_libraries: "pg_stat_statements", "pg_stat_statements.max": 100 },
    });
    await smallCluster.runSql("create extension pg_stat_statements");
    const poller = await startWatching(smallCluster);
    await smallCluster.runSql("SELECT pg_sleep(0.5)");
    await readTopStatements(poller);
    await runDistinctStatements(smallCluster, 2000);

    const { statements } = await readTopStatements(poller);

    expect(
      await smallCluster.selectValue(
        "select count(*)::int from pg_stat_statements where query ~ 'pg_sleep'",
      ),
    ).toBe(0);
    expect(statements.find(({ text }) => text.preview.includes("pg_sleep"))?.calls).toBe(1);
  });

  test.for([
    { case: "an unusual schema", options: `schema "Odd ""schema""  name"` },
    ...(cluster.majorVersion >= 10 ? [{ case: "an old version", options: "version '1.4'" }] : []),
  ])("finds the extension in $case", async ({ options }) => {
    await cluster.runSql(`create schema if not exists "Odd ""schema""  name";
      drop extension pg_stat_statements; create extension pg_stat_statements ${options}`);
    const poller = await startWatching();
    await runCountStatement(2);

    expect(await readCallCount(poller)).toBe(2);
  });

  test("reads the whole text of the open statement", async () => {
    const longSql = `SELECT ${"total + ".repeat(200)}total FROM orders`;
    const poller = await startWatching();
    await cluster.runSql(longSql);
    const { key } = (await readTopStatements(poller)).statements.find(({ text }) =>
      text.preview.includes("total +"),
    );

    await poller.readRequests({ openStatement: key });

    const opened = poller.data.parts.topStatements!.value.statements.find(
      (statement) => statement.key === key,
    );
    expect(opened.text.wholeText).toBe(longSql);
  });

  test("says how many statements a role cannot see", async () => {
    await runCountStatement(1);
    const poller = await startWatching(cluster, { login: LOGINS.unprivileged });

    expect((await readTopStatements(poller)).hiddenCount).toBeGreaterThan(0);
  });

  test("a reading after the baseline stays under 20 KB with about 5,000 entries", async () => {
    await runDistinctStatements(cluster, 4900);
    const proxy = await startTestProxy(cluster.port);
    const poller = await startWatching(proxy);
    await runCountStatement(1);
    proxy.transfers = [];

    await poller.poll({ load: true });

    expect(
      await cluster.selectValue("select count(*)::int from pg_stat_statements"),
    ).toBeGreaterThan(4900);
    expect(countBytes(proxy.transfers)).toBeLessThan(20_000);
  });
});
