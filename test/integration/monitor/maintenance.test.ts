import { expect, test } from "vitest";

import { LOGINS } from "@/dev/postgres/logins";
import { generateWal } from "@/dev/postgres/replica";
import { createPoller } from "@/test/support/clients";
import { startFileCluster, startTestCluster } from "@/test/support/clusters";
import { startBlockedStatement, startStatement, startTransaction } from "@/test/support/sessions";

const cluster = await startFileCluster({ settings: { autovacuum: "off" } });

test.skipIf(cluster.majorVersion < 9.6)(
  "a running vacuum has a table, a phase and progress",
  async () => {
    await generateWal(cluster, 5);
    const session = await cluster.openSession();
    await session.runSql("SET vacuum_cost_delay = 100; SET vacuum_cost_limit = 1");
    await startStatement(cluster, session, "VACUUM events");
    const poller = await createPoller(cluster);

    await expect
      .poll(async () => (await poller.poll({ maintenance: true })).vacuums?.[0]?.phaseProgress)
      .toBeGreaterThan(0);
    expect(poller.data.snapshot?.vacuums).toMatchObject([
      { pid: session.pid, relation: "public.events", phase: "scanning heap" },
    ]);
  },
);

test.skipIf(cluster.majorVersion < 12)(
  "a running index build has a table and a phase",
  async () => {
    await startTransaction(cluster, "UPDATE orders SET status = 'paid' WHERE id = 1");
    const { pid } = await startBlockedStatement(
      cluster,
      "CREATE INDEX CONCURRENTLY ON orders (total)",
    );

    expect((await (await createPoller(cluster)).poll()).indexBuilds).toMatchObject([
      {
        pid,
        relation: "public.orders",
        phase: "waiting for writers before build",
        phaseProgress: 0,
      },
    ]);
  },
);

test.runIf(cluster.majorVersion < 12)("a version without index progress says so", async () => {
  expect((await (await createPoller(cluster)).poll()).limitations.indexBuilds?.title).toBe(
    "Needs PostgreSQL 12",
  );
});

test("autovacuum is maintenance, not a connection or a long query", async () => {
  const slowCluster = await startTestCluster({
    settings: {
      autovacuum_naptime: 1,
      autovacuum_vacuum_cost_delay: 100,
      autovacuum_vacuum_cost_limit: 1,
    },
  });
  await generateWal(slowCluster, 5);
  await slowCluster.runSql("DELETE FROM events", LOGINS.application);
  const poller = await createPoller(slowCluster);

  await expect
    .poll(() =>
      poller
        .poll({ maintenance: true })
        .then(() => poller.data.parts.autovacuumWorkers?.value[0]?.preview),
    )
    .toMatch(/^autovacuum:/);
  expect(poller.data.snapshot?.activity).toMatchObject({ counts: { total: 0 }, longest: [] });
});

test("the transaction ID age matches the server's", async () => {
  const { wraparound } = await (await createPoller(cluster)).poll();

  expect(wraparound?.xidAge).toBe(
    await cluster.selectValue("select max(age(datfrozenxid)) from pg_database"),
  );
});

test("the transaction ID age is not read on every poll", async () => {
  const poller = await createPoller(cluster);
  const { wraparound } = await poller.poll();
  await cluster.runSql("select txid_current()");

  expect((await poller.poll()).wraparound?.xidAge).toBe(wraparound?.xidAge);
});
