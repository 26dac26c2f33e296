import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";

import { formatSignalOutcome } from "@/monitor/actions/signal-result";
import { formatReplicationSummary } from "@/monitor/replication/replication-summary";
import { createPgError } from "@/postgres/error-catalog";
import { FakePgClient } from "@/test/fakes/fake-pg-client";
import { createSession } from "@/test/fakes/sample-data";
import { startMonitor } from "@/test/support/clients";
import { createPageRequest } from "@/test/support/sessions";

beforeEach(() => vi.useFakeTimers({ now: 0 }));
afterEach(() => vi.useRealTimers());

const advanceTime = (milliseconds = 0) => vi.advanceTimersByTimeAsync(milliseconds);

async function startFakeMonitor(behaviour: Partial<FakePgClient> = {}, options = {}) {
  const client = Object.assign(new FakePgClient(), behaviour);
  const monitor = startMonitor({ port: 5432 }, { client, ...options });
  await advanceTime();
  return { client, monitor };
}

describe("the schedule", () => {
  test("polls every 2 s on one connection", async () => {
    const { client } = await startFakeMonitor({ delayMs: 300 });
    await advanceTime(7000);

    expect(client.queryTimes).toEqual([0, 2000, 4000, 6000]);
    expect(client.connectTimes).toEqual([0]);
  });

  test("a slow poll delays the next one, which then starts at once", async () => {
    const { client } = await startFakeMonitor({ delayMs: 3000 });
    await advanceTime(7000);

    expect(client.queryTimes.map((timeMs) => Math.round(timeMs / 100))).toEqual([0, 30, 60]);
  });

  test("the first TPS sample is null, and later ones are the rate", async () => {
    const { monitor } = await startFakeMonitor();
    await advanceTime(4000);

    expect(monitor.state.history.map(({ throughput }) => throughput?.rates.tps)).toEqual([
      null,
      100,
      100,
    ]);
  });

  test("the history keeps the last 150 samples", async () => {
    const { monitor } = await startFakeMonitor();
    await advanceTime(400_000);

    expect(monitor.state.history).toHaveLength(150);
    expect(monitor.state.history[0].takenAtMs).toBe(102_000);
  });

  test("unchanged readings keep their identity, so that screens skip them", async () => {
    const { monitor } = await startFakeMonitor();
    const { activity, streams, findings } = monitor.state.snapshot!;
    await advanceTime(2000);

    expect(monitor.state.snapshot?.activity).toBe(activity);
    expect(monitor.state.snapshot?.streams).toBe(streams);
    expect(monitor.state.snapshot?.findings).toBe(findings);
  });

  test("each successful login is reported", async () => {
    const onAuthenticated = vi.fn();
    await startFakeMonitor({ failingCalls: [2] }, { onAuthenticated });
    await advanceTime(10_000);

    expect(onAuthenticated).toHaveBeenCalledTimes(2);
  });
});

describe("failures", () => {
  test("the data is stale from the first failure, and the third means reconnecting", async () => {
    const { monitor } = await startFakeMonitor({ failingCalls: [2, 3, 4] });
    const statuses = [];
    for (let index = 0; index < 4; index += 1) {
      statuses.push(await advanceTime(2000).then(() => monitor.state.status));
    }

    expect(statuses).toEqual(["stale", "stale", "reconnecting", "live"]);
  });

  test("reconnects back off by 2, 4, 8 and at most 16 s", async () => {
    const { client } = await startFakeMonitor({ connectError: createPgError("refused") });
    await advanceTime(50_000);

    expect(client.connectTimes).toEqual([0, 2000, 4000, 6000, 10_000, 18_000, 34_000, 50_000]);
  });

  test("a poll that hangs marks the data stale before its deadline", async () => {
    const { client, monitor } = await startFakeMonitor();
    client.delayMs = 9000;
    await advanceTime(6000);

    expect(monitor.state.status).toBe("stale");
  });

  test("a refused login is an error that neither time nor the network retries", async () => {
    const { client, monitor } = await startFakeMonitor({
      connectError: createPgError("wrong-password"),
    });
    monitor.setConditions({ isOnline: false });
    monitor.setConditions({ isOnline: true });
    await advanceTime(60_000);

    expect(monitor.state.status).toBe("error");
    expect(client.connectTimes).toEqual([0]);
  });

  test("a permission error on replication costs only that card", async () => {
    const { monitor } = await startFakeMonitor({ refusedSql: /from pg_stat_replication/ });

    expect(monitor.state).toMatchObject({
      status: "live",
      snapshot: { wraparound: { database: "orders" } },
    });
    expect(formatReplicationSummary(monitor.state.snapshot!)).toBe("Needs monitoring privilege");
  });

  test("a refused subject returns within a minute of being granted", async () => {
    const { client, monitor } = await startFakeMonitor({ refusedSql: /from pg_stat_replication/ });
    client.refusedSql = null;
    await advanceTime(60_000);

    expect(formatReplicationSummary(monitor.state.snapshot!)).toBe("No replicas connected");
  });
});

describe("run conditions", () => {
  test.for([
    { condition: "isPaused", value: true, status: "paused" },
    { condition: "isForeground", value: false, status: "paused" },
    { condition: "isOnline", value: false, status: "offline" },
    { condition: "isOpen", value: false, status: "connecting" },
  ])(
    "$condition = $value stops polling, which then resumes at once after a gap",
    async ({ condition, value, status }) => {
      const { client, monitor } = await startFakeMonitor();
      monitor.setConditions({ [condition]: value });
      await advanceTime(31_000);
      expect(monitor.state.status).toBe(status);

      monitor.setConditions({ [condition]: !value });
      await advanceTime();

      expect(client.queryTimes).toEqual([0, 31_000]);
      expect(monitor.state).toMatchObject({ status: "live", snapshot: { followsGap: true } });
    },
  );

  test("a poll that was in flight at Pause does not change the screen", async () => {
    const { client, monitor } = await startFakeMonitor();
    client.delayMs = 500;
    await advanceTime(2100);

    monitor.setConditions({ isPaused: true });
    await advanceTime(1000);

    expect(monitor.state).toMatchObject({ status: "paused", snapshot: { takenAtMs: 0 } });
  });

  test.for([
    { backgroundMs: 30_000, connectionCount: 1 },
    { backgroundMs: 3_600_000, connectionCount: 2 },
  ])(
    "$backgroundMs ms in the background leads to $connectionCount connections in all",
    async ({ backgroundMs, connectionCount }) => {
      const { client, monitor } = await startFakeMonitor();
      monitor.setConditions({ isForeground: false });
      await advanceTime(backgroundMs);

      monitor.setConditions({ isForeground: true });
      expect(monitor.state.status).toBe("connecting");
      await advanceTime();

      expect(client.connectTimes).toHaveLength(connectionCount);
    },
  );

  test("closing leaves no timer and no connection", async () => {
    const { client, monitor } = await startFakeMonitor();

    monitor.setConditions({ isOpen: false });

    expect([vi.getTimerCount(), client.isConnected]).toEqual([0, false]);
  });
});

describe("screen requests", () => {
  test("are answered at once, in one read, without adding a sample", async () => {
    const { client, monitor } = await startFakeMonitor();
    await advanceTime(500);

    for (const offset of [0, 8, 16]) {
      monitor.addRequest("sessionPage", createPageRequest({}, offset));
    }
    await advanceTime();

    expect(client.queryTimes).toEqual([0, 500]);
    expect(monitor.state.parts.sessionPage).toMatchObject({
      isCurrent: true,
      value: { offset: 16 },
    });
    expect(monitor.state.history).toHaveLength(1);
  });

  test("returning to a paused list does not read it again", async () => {
    const { client, monitor } = await startFakeMonitor();
    const request = createPageRequest();
    const removeRequest = monitor.addRequest("sessionPage", request);
    await advanceTime(2000);
    monitor.setConditions({ isPaused: true });
    const queryCount = client.queryTimes.length;

    removeRequest();
    monitor.addRequest("sessionPage", request);
    await advanceTime();

    expect(client.queryTimes).toHaveLength(queryCount);
  });

  test("a part is marked outdated once a poll has run without it", async () => {
    const { monitor } = await startFakeMonitor();
    const removeRequest = monitor.addRequest("sessionPage", createPageRequest());
    await advanceTime();

    removeRequest();
    await advanceTime(2000);

    expect(monitor.state.parts.sessionPage?.isCurrent).toBe(false);
  });
});

describe("signals", () => {
  test.for([
    { behaviour: {}, message: "Process already gone" },
    {
      behaviour: { refusedSql: /pg_cancel_backend/ },
      message: "Not permitted: requires superuser or pg_signal_backend",
    },
  ])("report $message", async ({ behaviour, message }) => {
    const { monitor } = await startFakeMonitor(behaviour);

    const [{ outcome }] = await monitor.signalSessions("cancel", [createSession()]);

    expect(formatSignalOutcome("cancel", outcome)).toBe(message);
  });

  test("are never sent to a watch-only server", async () => {
    const { client, monitor } = await startFakeMonitor({}, { isWatchOnly: () => true });

    const results = await monitor.signalSessions("terminate", [createSession()]);

    expect(results).toMatchObject([{ outcome: "watch-only" }]);
    expect(client.sentSql.join()).not.toContain("pg_terminate_backend");
  });
});
