import { setTimeout as sleep } from "node:timers/promises";

import { expect, test } from "vitest";

import { waitForLockWaiters } from "@/dev/incidents/incident";
import { LOGINS } from "@/dev/postgres/logins";
import { BLOCKING_THRESHOLD_SECONDS } from "@/monitor/locks/lock-findings";
import { LOCK_MODES } from "@/monitor/locks/lock-sql";
import { formatHeldLock, formatRequestedLock } from "@/monitor/locks/lock-text";
import { createPoller } from "@/test/support/clients";
import { startFileCluster } from "@/test/support/clusters";
import { pollSession, startBlockedStatement, startTransaction } from "@/test/support/sessions";

const UPDATE_SQL = "UPDATE orders SET status = 'paid' WHERE id = 1";
const DDL_SQL = "BEGIN; LOCK orders";
const READ_SQL = "SELECT count(*) FROM orders";

const cluster = await startFileCluster({ settings: { deadlock_timeout: "10min" } });

async function readLocks() {
  return (await (await createPoller(cluster)).poll()).locks!;
}

async function startLockQueue() {
  const holder = await startTransaction(cluster, UPDATE_SQL);
  const migration = await startBlockedStatement(cluster, DDL_SQL);
  await startBlockedStatement(cluster, READ_SQL);
  const lastReader = await startBlockedStatement(cluster, READ_SQL);
  return { holder, migration, lastReader };
}

test("the tree starts at the root and groups like waiters", async () => {
  const { holder, migration } = await startLockQueue();

  expect((await readLocks()).trees).toMatchObject([
    {
      root: { id: holder.pid },
      blockedCount: 3,
      rows: [
        { depth: 1, pid: migration.pid, blockedCount: 2 },
        { depth: 2, waiterCount: 2 },
      ],
    },
  ]);
});

test("the tree names each lock's mode and table", async () => {
  await startLockQueue();

  const [tree] = (await readLocks()).trees;

  expect([
    formatHeldLock(tree),
    ...tree.rows.map(({ group }) => formatRequestedLock(group)),
  ]).toEqual([
    "RowExclusiveLock on public.orders",
    "AccessExclusiveLock on public.orders",
    "AccessShareLock on public.orders",
  ]);
});

test("a wait on a row names its table", async () => {
  await startTransaction(cluster, UPDATE_SQL);
  await startBlockedStatement(cluster, UPDATE_SQL);

  expect(formatHeldLock((await readLocks()).trees[0])).toBe(
    "ExclusiveLock on a row of public.orders",
  );
});

test("another database's table is not given a name from this one", async () => {
  await startLockQueue();

  const { locks } = await (await createPoller(cluster, { database: "postgres" })).poll();

  expect(formatHeldLock(locks!.trees[0])).toBe("RowExclusiveLock on a table in orders");
});

test("the open session's blocker and root are known although it is inside a group", async () => {
  const { holder, migration, lastReader } = await startLockQueue();
  const poller = await createPoller(cluster);

  const { graph } = (await poller.poll({ openSession: await pollSession(poller, lastReader.pid) }))
    .locks!;

  expect(graph.listDirectBlockers(lastReader.pid)).toMatchObject([{ id: migration.pid }]);
  expect(graph.findRootBlocker(lastReader.pid)?.id).toBe(holder.pid);
});

test("two holders of one lock are both roots, the older first", async () => {
  const older = await startTransaction(cluster, READ_SQL);
  const newer = await startTransaction(cluster, READ_SQL);
  await startBlockedStatement(cluster, DDL_SQL);

  expect((await readLocks()).trees).toMatchObject([
    { root: { id: older.pid }, otherRoots: [{ id: newer.pid }] },
  ]);
});

test("a deadlock is one tree, marked as a cycle", async () => {
  const first = await startTransaction(cluster, "LOCK orders");
  const second = await startTransaction(cluster, "LOCK products");
  await startBlockedStatement(cluster, "LOCK products", first);
  await startBlockedStatement(cluster, "LOCK orders", second);

  expect((await readLocks()).trees).toMatchObject([
    { isCycle: true, blockedCount: 1, rows: [{ waiterCount: 1 }] },
  ]);
});

test("a session that upgrades its own lock does not block itself", async () => {
  const holder = await startTransaction(cluster, READ_SQL);
  const upgrader = await startTransaction(cluster, READ_SQL);
  await startBlockedStatement(cluster, "LOCK orders", upgrader);
  await startBlockedStatement(cluster, DDL_SQL);

  const { trees, graph } = await readLocks();

  expect(trees).toMatchObject([{ root: { id: holder.pid }, blockedCount: 2, isCycle: false }]);
  expect(graph.listDirectBlockers(upgrader.pid)).toMatchObject([{ id: holder.pid }]);
});

test("one holder of 80 different locks is counted in full", async () => {
  const holder = await startTransaction(cluster, "SELECT pg_advisory_lock(generate_series(0, 79))");
  const waiters = await cluster.openSessions(80);
  waiters.forEach((waiter, index) => waiter.startSql(`SELECT pg_advisory_lock(${index})`));
  await waitForLockWaiters(cluster, 80);

  expect((await readLocks()).trees).toMatchObject([{ root: { id: holder.pid }, blockedCount: 80 }]);
});

test("a chain longer than the poll's limit keeps its true root", async () => {
  const sessions = await cluster.openSessions(80);
  for (const [index, session] of sessions.entries()) {
    await session.runSql(`SELECT pg_advisory_lock(${index})`);
  }
  // The newest wait is the one next to the root.
  for (let index = sessions.length - 1; index > 0; index -= 1) {
    await startBlockedStatement(cluster, `SELECT pg_advisory_lock(${index - 1})`, sessions[index]);
  }

  const { trees, waiterCount } = await readLocks();

  expect(waiterCount).toBe(79);
  expect(trees.map(({ root }) => root.id)).toEqual([sessions[0].pid]);
});

test.skipIf(cluster.majorVersion < 9.6).for(LOCK_MODES)(
  "the blockers of %s agree with pg_blocking_pids",
  async (mode) => {
    const formatMode = (name: string) => name.replace(/Lock$/, "").replace(/\B[A-Z]/g, " $&");
    const waiters = [];
    for (const heldMode of LOCK_MODES) {
      const table = `${mode}_${heldMode}`;
      await cluster.runSql(`create table ${table} ()`, LOGINS.application);
      await startTransaction(cluster, `LOCK ${table} IN ${formatMode(heldMode)} MODE`);
      const waiter = await cluster.openSession();
      const lockSql = `BEGIN; LOCK ${table} IN ${formatMode(mode)} MODE`;
      const hasConflict = (await waiter.startSql(`${lockSql} NOWAIT`)) !== null;
      await waiter.runSql("ROLLBACK");
      // Where the holder does not conflict, the waiter queues behind a request that does.
      if (!hasConflict) await startBlockedStatement(cluster, `BEGIN; LOCK ${table}`);
      waiters.push(await startBlockedStatement(cluster, lockSql, waiter));
    }

    const { graph } = await readLocks();

    for (const { pid } of waiters) {
      const expectedPids = await cluster.selectValue(`select pg_blocking_pids(${pid})`);
      expect(graph.listDirectBlockers(pid).map(({ id }) => id)).toEqual(expectedPids);
    }
  },
);

test("a role with no grants is still told who blocks", async () => {
  const { holder } = await startLockQueue();
  const poller = await createPoller(cluster, { login: LOGINS.unprivileged });
  await poller.poll();
  await sleep(BLOCKING_THRESHOLD_SECONDS * 1000);

  expect((await poller.poll()).findings[0].title).toBe(`pid ${holder.pid} blocks 3 sessions`);
});

test("a pile-up that starts while watching is in the tree by the second poll", async () => {
  const poller = await createPoller(cluster);
  await poller.poll();
  const { holder } = await startLockQueue();

  await poller.poll();

  expect((await poller.poll()).locks?.trees[0].root.id).toBe(holder.pid);
});
