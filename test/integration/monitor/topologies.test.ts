import { describe, expect, onTestFinished, test } from "vitest";

import { DEFAULT_THRESHOLDS } from "@/constants/thresholds";
import { countRoundTrips } from "@/dev/network/tcp-proxy";
import { preloadStatementStatistics } from "@/dev/postgres/primary";
import { startReplica } from "@/dev/postgres/replica";
import { signalSessions } from "@/monitor/actions/signal-sessions";
import { Poller } from "@/monitor/poll/poller";
import { runStatements } from "@/monitor/poll/run-statements";
import { connectClient, createPoller } from "@/test/support/clients";
import { startFileCluster, startTestProxy } from "@/test/support/clusters";
import { IS_PGBOUNCER_ENABLED, startPgBouncer } from "@/test/support/pgbouncer";
import {
  ALL_REQUESTS,
  pollSession,
  startActiveSession,
  startBlockedStatement,
  startTransaction,
} from "@/test/support/sessions";

const SESSION_STATE_SQL = `select
  (select string_agg(name || '=' || setting, ',' order by name) from pg_settings),
  (select count(*) from pg_prepared_statements)`;

const primary = await startFileCluster();
if (await preloadStatementStatistics(primary)) {
  await primary.runSql("create extension pg_stat_statements");
}
const standby = await startReplica(primary, { name: "replica" });
const pooler = IS_PGBOUNCER_ENABLED ? await startPgBouncer(primary) : null;

const TOPOLOGIES = [
  { name: "a primary", cluster: primary, endpoint: primary },
  { name: "a standby", cluster: standby, endpoint: standby },
  ...(pooler
    ? [{ name: "PgBouncer in transaction mode", cluster: primary, endpoint: pooler }]
    : []),
];

describe.for(TOPOLOGIES)("$name", ({ cluster, endpoint }) => {
  test("answers every statement that its version supports", async () => {
    const poller = await createPoller(endpoint);
    for (let index = 0; index < 4; index += 1) await poller.poll(ALL_REQUESTS);

    const { server, limitations } = poller.data.snapshot!;

    expect(server.isStandby).toBe(cluster === standby);
    expect(
      Object.values(limitations).filter(
        (entry) => entry && !entry.title.startsWith("Needs PostgreSQL"),
      ),
    ).toEqual([]);
  });

  test("each poll is one round trip, with every screen's part", async () => {
    const proxy = await startTestProxy(endpoint.port);
    const poller = await createPoller(proxy);
    proxy.transfers = [];
    // Without latency, a pooler can answer the start of a request before the rest has arrived.
    proxy.oneWayDelayMs = 20;

    for (let index = 0; index < 5; index += 1) await poller.poll(ALL_REQUESTS);

    expect(countRoundTrips(proxy.transfers)).toBe(5);
  });

  test("shows a blocking tree", async () => {
    onTestFinished(() => cluster.closeSessions());
    const holder = await startTransaction(cluster, "SELECT pg_advisory_lock(1)");
    await startBlockedStatement(cluster, "SELECT pg_advisory_lock(1)");

    expect((await (await createPoller(endpoint)).poll()).locks?.trees[0].root.id).toBe(holder.pid);
  });

  test.for(["cancel", "terminate"] as const)("can %s", async (kind) => {
    const session = await pollSession(
      await createPoller(endpoint),
      (await startActiveSession(cluster)).pid,
    );

    expect(await signalSessions(await connectClient(endpoint), kind, [session])).toMatchObject([
      { outcome: "confirmed" },
    ]);
  });

  test.for([
    {
      outcome: "successful",
      runPoll: (client) => new Poller(client, () => DEFAULT_THRESHOLDS).poll(ALL_REQUESTS),
    },
    { outcome: "failed", runPoll: (client) => runStatements(client, [{ sql: "select 1 / 0" }]) },
  ])(
    "a $outcome poll leaves no transaction, setting or prepared statement",
    async ({ runPoll }) => {
      const client = await connectClient(endpoint);
      const [[backendPid]] = (await client.query("select pg_backend_pid()")).rows;
      const stateBefore = await client.query(SESSION_STATE_SQL);

      await runPoll(client);

      await expect
        .poll(() =>
          cluster.selectValue(`select state from pg_stat_activity where pid = ${backendPid}`),
        )
        .toBe("idle");
      expect(await client.query(SESSION_STATE_SQL)).toEqual(stateBefore);
    },
  );
});

describe.runIf(pooler)("PgBouncer's own refusals", () => {
  test("a wrong password", async () => {
    const login = { user: "postgres", password: "wrong" };
    await expect(connectClient(pooler!, { login })).rejects.toMatchObject({
      kind: "wrong-password",
    });
  });

  test("an unknown database", async () => {
    await expect(connectClient(pooler!, { database: "missing" })).rejects.toMatchObject({
      kind: "unknown-database",
    });
  });
});
