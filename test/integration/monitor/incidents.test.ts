import { setTimeout as sleep } from "node:timers/promises";

import { expect, test } from "vitest";

import { INCIDENTS } from "@/dev/incidents/incidents";
import { getMajorVersion } from "@/dev/postgres/programs";
import { BLOCKING_THRESHOLD_SECONDS } from "@/monitor/locks/lock-findings";
import { createPoller } from "@/test/support/clients";
import { startTestCluster } from "@/test/support/clusters";

const majorVersion = getMajorVersion();
const CRIT_SECONDS = 1;

const CASES = [
  {
    name: "lock-queue",
    delaySeconds: BLOCKING_THRESHOLD_SECONDS,
    title: /^pid \d+ blocks 51 sessions$/,
    detail: /^Idle in transaction for /,
  },
  {
    name: "row-contention",
    delaySeconds: BLOCKING_THRESHOLD_SECONDS,
    title: /^pid \d+ blocks 500 sessions$/,
    detail: /^Idle in transaction for /,
  },
  {
    name: "prepared-transaction",
    delaySeconds: BLOCKING_THRESHOLD_SECONDS,
    title: /^Prepared transaction “payment-7731” blocks 8 sessions$/,
    detail: /ago in orders$/,
    sql: "ROLLBACK PREPARED 'payment-7731';",
  },
  {
    name: "idle-transaction",
    delaySeconds: CRIT_SECONDS,
    title: /^pid \d+ is idle in a transaction$/,
    detail: /admin-console$/,
  },
  {
    name: "long-query",
    delaySeconds: CRIT_SECONDS,
    title: /^pid \d+ has run one query for /,
    detail: majorVersion >= 13 ? /reports · 2 parallel workers$/ : /reports$/,
  },
  {
    name: "connection-leak",
    title: /^9\d of 97 connections are in use$/,
    detail: /^mailer holds 9\d$/,
  },
  {
    name: "stalled-replica",
    title: /^Replica replica-west is \d+ MB behind$/,
    detail: /^Its receiver is stalled or slow/,
  },
  {
    name: "vanished-replica",
    title: /^Replica replica-west has disconnected$/,
    detail: /127\.0\.0\.1/,
  },
  {
    name: "inactive-slot",
    title: /^Slot search_sync is inactive$/,
    detail: /^It keeps \d+ MB of WAL/,
    sql: "SELECT pg_drop_replication_slot('search_sync');",
  },
  {
    name: "missing-standby",
    title: majorVersion >= 10 ? /^6 commits wait on a missing/ : /^Commits wait on a missing/,
    detail: /replica_north/,
    sql: "ALTER SYSTEM SET synchronous_standby_names = '';\nSELECT pg_reload_conf();",
  },
  {
    name: "paused-standby",
    title: /^Replay is paused on this standby$/,
    detail: /not yet replayed$/,
    sql: `SELECT pg_${majorVersion >= 10 ? "wal" : "xlog"}_replay_resume();`,
  },
  {
    name: "disconnected-standby",
    minimumVersion: 9.6,
    title: /^This standby is cut off from its upstream$/,
    detail: /^Its WAL receiver is not streaming/,
  },
  {
    name: "wraparound",
    title: /is well past its freeze limit$/,
    detail: /^Transaction ID age 16\d,\d+ · limit 100,000$/,
    sql: "ROLLBACK PREPARED 'import-12';",
  },
];

test.for(CASES)(
  "$name is the top finding within two polls, and clears once fixed",
  async (testCase, { skip }) => {
    skip(majorVersion < (testCase.minimumVersion ?? 0));
    const incident = INCIDENTS[testCase.name];
    const primary = await startTestCluster({ settings: incident.settings });
    const staged = await incident.stage(primary);
    const poller = await createPoller(staged.affectedCluster ?? primary, {
      thresholds: { critSeconds: CRIT_SECONDS },
    });
    await poller.poll();
    await staged.trigger?.();
    await sleep((testCase.delaySeconds ?? 0) * 1000);

    await poller.poll();
    const [topFinding] = (await poller.poll()).findings;

    expect(topFinding.title).toMatch(testCase.title);
    expect(topFinding.detail).toMatch(testCase.detail);
    expect(topFinding.pid).toBe(staged.rootCausePid);
    expect(topFinding.advice?.sql).toBe(testCase.sql);

    await staged.resolve();
    await expect.poll(async () => (await poller.poll()).findings, { timeout: 60_000 }).toEqual([]);
  },
);
