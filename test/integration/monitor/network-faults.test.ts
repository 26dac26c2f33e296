import { readFileSync } from "node:fs";

import { expect, test } from "vitest";

import { nodeTransport } from "@/dev/network/node-transport";
import { WireClient } from "@/postgres/wire-client";
import { expectStatus, startMonitor } from "@/test/support/clients";
import { startFileCluster, startTestProxy } from "@/test/support/clusters";
import { startActiveSession } from "@/test/support/sessions";

const SHORT_TIMEOUT_MS = 2000;

const cluster = await startFileCluster({ settings: { log_statement: "all" } });

async function startProxiedMonitor(timeoutMs?: number) {
  const proxy = await startTestProxy(cluster.port);
  const statuses = new Set<string>();
  const monitor = startMonitor(proxy, {
    client: new WireClient(nodeTransport, timeoutMs),
    onStateChange: ({ status }) => statuses.add(status),
  });
  await expectStatus(monitor, "live");
  statuses.clear();
  return { proxy, monitor, statuses };
}

test("after a reset the data is stale, then live again on one new connection", async () => {
  const { proxy, monitor } = await startProxiedMonitor();

  proxy.resetConnections();

  await expectStatus(monitor, "stale");
  await expectStatus(monitor, "live");
  expect(proxy).toMatchObject({ acceptedConnectionCount: 2, openConnectionCount: 1 });
});

test("a silent drop is noticed within one deadline, and leaves a gap in the history", async () => {
  const { proxy, monitor } = await startProxiedMonitor(SHORT_TIMEOUT_MS);

  proxy.droppedDirections = ["request", "reply"];
  await expect
    .poll(() => monitor.state)
    .toMatchObject({ status: "stale", lastError: { kind: "timeout" } });
  proxy.droppedDirections = [];

  await expectStatus(monitor, "live");
  expect(monitor.state.snapshot).toMatchObject({
    followsGap: true,
    throughput: { rates: { tps: null } },
  });
});

test.for([
  { fault: "replies that arrive one byte at a time", settings: { splitsReplies: true } },
  { fault: "a round trip of 3 s", settings: { oneWayDelayMs: 1500 } },
])("stays live through $fault", async ({ settings }) => {
  const { proxy, monitor, statuses } = await startProxiedMonitor();

  Object.assign(proxy, settings);

  await expect.poll(() => monitor.state.history.length).toBeGreaterThanOrEqual(3);
  expect([...statuses]).toEqual(["live"]);
});

test("an action whose reply is lost is reported as unknown and never sent again", async () => {
  await startActiveSession(cluster);
  const { proxy, monitor } = await startProxiedMonitor(SHORT_TIMEOUT_MS);

  proxy.droppedDirections = ["reply"];
  const results = await monitor.signalSessions("cancel", monitor.state.snapshot!.activity!.longest);
  proxy.droppedDirections = [];
  await expect.poll(() => proxy.acceptedConnectionCount).toBeGreaterThan(1);
  await expectStatus(monitor, "live");

  expect(results).toMatchObject([{ outcome: "unknown" }]);
  expect(readFileSync(cluster.logPath, "utf8").match(/LOG:.*pg_cancel_backend/g)).toHaveLength(1);
});

test("an action while disconnected is not sent or queued", async () => {
  const { pid } = await startActiveSession(cluster);
  const { monitor } = await startProxiedMonitor();
  monitor.setConditions({ isOnline: false });

  const results = await monitor.signalSessions(
    "terminate",
    monitor.state.snapshot!.activity!.longest,
  );
  monitor.setConditions({ isOnline: true });
  await expectStatus(monitor, "live");

  expect(results).toMatchObject([{ outcome: "not-sent" }]);
  expect(monitor.state.snapshot?.activity?.longest).toMatchObject([{ pid }]);
});

test("opening and closing quickly leaves no connection behind", async () => {
  const { proxy, monitor } = await startProxiedMonitor();

  for (let delayMs = 0; delayMs < 40; delayMs += 2) {
    monitor.setConditions({ isOpen: false });
    monitor.setConditions({ isOpen: true });
    await new Promise((resolve) => setTimeout(resolve, delayMs));
  }
  await expectStatus(monitor, "live");
  monitor.setConditions({ isOpen: false });

  await expect.poll(() => proxy.openConnectionCount).toBe(0);
});
