import { expect, test } from "vitest";

import { INCIDENTS } from "@/dev/incidents/incidents";
import { countBytes } from "@/dev/network/tcp-proxy";
import { createPoller } from "@/test/support/clients";
import { startFileCluster, startTestProxy } from "@/test/support/clusters";
import { createPageRequest, SLEEP_SQL } from "@/test/support/sessions";

const cluster = await startFileCluster({ settings: INCIDENTS["row-contention"].settings });

async function measurePollBytes(requests = {}) {
  const proxy = await startTestProxy(cluster.port);
  const poller = await createPoller(proxy, { thresholds: { warnSeconds: 100, critSeconds: 200 } });
  await poller.poll(requests);
  proxy.transfers = [];
  await poller.poll(requests);
  return countBytes(proxy.transfers);
}

test("a Dashboard poll stays under 8 KB with 300 active sessions", async () => {
  for (const session of await cluster.openSessions(300)) {
    void session.startSql(`${SLEEP_SQL}, '${String(session.pid).repeat(150)}'`);
  }
  await cluster.waitForCondition(
    "select count(*) > 300 from pg_stat_activity where state = 'active'",
  );

  expect(await measurePollBytes()).toBeLessThan(8000);
});

test("a poll stays under 25 KB on any tab while 500 sessions wait on one row", async () => {
  await INCIDENTS["row-contention"].stage(cluster);

  for (const requests of [{}, { locks: true }, { sessionPage: createPageRequest() }]) {
    expect(await measurePollBytes(requests)).toBeLessThan(25_000);
  }
});
