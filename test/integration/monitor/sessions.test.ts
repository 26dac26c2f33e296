import { describe, expect, test } from "vitest";

import { LOGINS } from "@/dev/postgres/logins";
import { listMatchingSessions } from "@/monitor/sessions/list-sessions";
import { formatWaitEvent } from "@/monitor/sessions/session";
import { countOtherSessions } from "@/monitor/sessions/session-counts";
import { connectClient, createPoller } from "@/test/support/clients";
import { startFileCluster } from "@/test/support/clusters";
import {
  createPageRequest,
  pollPage,
  pollPids,
  pollSession,
  SLEEP_SQL,
  startActiveSession,
  startTransaction,
} from "@/test/support/sessions";

const cluster = await startFileCluster();

describe("counts", () => {
  test("counts each state and leaves out the app's own backend", async () => {
    await startActiveSession(cluster);
    await cluster.openSessions(3);
    await startTransaction(cluster);
    await startTransaction(cluster);
    const poller = await createPoller(cluster);

    await expect
      .poll(async () => (await poller.poll()).activity?.counts)
      .toMatchObject({ total: 6, active: 1, idle: 3, idleInTransaction: 2 });
  });

  test('an aborted transaction and an untracked session count as "other"', async () => {
    await (await startTransaction(cluster)).startSql("SELECT 1 / 0");
    await (await cluster.openSession(LOGINS.superuser)).runSql("SET track_activities = off");

    const { activity } = await (await createPoller(cluster)).poll();

    expect(countOtherSessions(activity!.counts)).toBe(2);
  });

  test("the longest queries are the five oldest that are not idle", async () => {
    await cluster.openSession();
    const pids = [];
    for (let index = 0; index < 7; index += 1) pids.push((await startActiveSession(cluster)).pid);

    const { activity } = await (await createPoller(cluster)).poll();

    expect(activity?.longest.map(({ pid }) => pid)).toEqual(pids.slice(0, 5));
  });
});

describe("a session's fields", () => {
  test("match the server's", async () => {
    const { pid } = await startActiveSession(cluster, SLEEP_SQL, { applicationName: "reports" });

    expect(await pollSession(await createPoller(cluster), pid)).toMatchObject({
      user: "shop",
      database: "orders",
      application: "reports",
      state: "active",
      preview: SLEEP_SQL,
      backendType: cluster.majorVersion >= 10 ? "client backend" : null,
    });
  });

  test("the duration comes from the server's clock", async () => {
    const { pid } = await startActiveSession(cluster);
    const poller = await createPoller(cluster);
    const selectDuration = () =>
      cluster.selectValue<number>(
        `select date_part('epoch', now() - query_start) from pg_stat_activity where pid = ${pid}`,
      );

    const lowerBound = await selectDuration();
    const { durationSec } = await pollSession(poller, pid);

    expect(durationSec).toBeGreaterThan(lowerBound);
    expect(durationSec).toBeLessThan(await selectDuration());
  });

  test("the wait event is given where the version has it", async () => {
    const { pid } = await startActiveSession(cluster);

    const session = await pollSession(await createPoller(cluster), pid);

    expect(formatWaitEvent(session)).toBe(cluster.majorVersion >= 10 ? "Timeout: PgSleep" : null);
  });

  test.for([
    ["blank lines and a line comment", "\n\n  -- nightly job\n"],
    ["a block comment longer than the preview", `/* ${"route=/a/b * ".repeat(40)}**/`],
    ["a nested comment", "/* outer /* inner */ still outer */ "],
  ])("the preview skips %s", async ([, prefix]) => {
    const { pid } = await startActiveSession(cluster, `${prefix}SELECT\n  pg_sleep(120)`);

    expect((await pollSession(await createPoller(cluster), pid)).preview).toBe(SLEEP_SQL);
  });
});

describe("the list", () => {
  test("the scope selects active sessions, those not idle, or all", async () => {
    const transaction = await startTransaction(cluster);
    const active = await startActiveSession(cluster);
    const idle = await cluster.openSession();
    const poller = await createPoller(cluster);

    expect(await pollPids(poller, { scope: "active" })).toEqual([active.pid]);
    expect(await pollPids(poller, { scope: "not-idle" })).toEqual([transaction.pid, active.pid]);
    expect(await pollPids(poller, { scope: "all", search: "shop" })).toEqual([
      transaction.pid,
      active.pid,
      idle.pid,
    ]);
  });

  test("sorts by duration, state and pid", async () => {
    const older = await startTransaction(cluster);
    const newer = await startActiveSession(cluster);
    const poller = await createPoller(cluster);

    expect(await pollPids(poller, { sortField: "duration", isDescending: false })).toEqual([
      newer.pid,
      older.pid,
    ]);
    expect(await pollPids(poller, { sortField: "state", isDescending: false })).toEqual([
      newer.pid,
      older.pid,
    ]);
    expect(await pollPids(poller, { sortField: "pid", isDescending: true })).toEqual(
      [older.pid, newer.pid].sort((left, right) => right - left),
    );
  });

  test("paging reaches every session exactly once, with an exact total", async () => {
    const expectedPids = (await cluster.openSessions(70)).map(({ pid }) => pid);
    const poller = await createPoller(cluster);

    const pages = [];
    for (const offset of [0, 32, 64]) {
      pages.push(await pollPage(poller, { scope: "all", search: "shop" }, offset));
    }

    expect(pages.map(({ totalCount }) => totalCount)).toEqual([70, 70, 70]);
    expect(pages.flatMap(({ sessions }) => sessions.map(({ pid }) => pid)).sort()).toEqual(
      expectedPids.sort(),
    );
  });

  test.for(["MONITOR", "postgres", "Billing", "needle_é 100%", "\\'"])(
    "searching for %s finds one session",
    async (search) => {
      await startActiveSession(cluster, `${SLEEP_SQL} -- needleXé 1000`);
      const { pid } = await startActiveSession(
        cluster,
        `${SLEEP_SQL} -- ${"x".repeat(600)} needle_é 100% \\'`,
        {
          user: "monitor",
          database: "postgres",
          applicationName: "billing",
        },
      );

      expect(await pollPids(await createPoller(cluster), { search })).toEqual([pid]);
    },
  );
});

describe("connection groups", () => {
  test.for([
    ["application", "mailer"],
    ["user", "monitor"],
    ["database", "postgres"],
  ] as const)("by %s, down to single idle sessions", async ([dimension, name]) => {
    const members = await cluster.openSessions(3, {
      applicationName: "mailer",
      user: "monitor",
      database: "postgres",
    });
    await startActiveSession(cluster);
    const poller = await createPoller(cluster);

    await poller.poll({ connectionGroups: dimension });
    const [largestGroup] = poller.data.parts.connectionGroups!.value.groups;
    const pids = await pollPids(poller, {
      scope: "all",
      group: { dimension, key: largestGroup.key },
    });

    expect(largestGroup).toMatchObject({ name, total: 3, idle: 3, active: 0 });
    expect(pids.sort()).toEqual(members.map(({ pid }) => pid).sort());
  });

  test("a confirmation lists a whole group, beyond one page", async () => {
    await cluster.openSessions(40, { applicationName: "mailer" });
    await cluster.openSession();
    const { filter } = createPageRequest({ scope: "all", search: "mailer" });

    expect(await listMatchingSessions(await connectClient(cluster), filter)).toHaveLength(40);
  });
});
