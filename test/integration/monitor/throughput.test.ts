import { setTimeout as sleep } from "node:timers/promises";

import { expect, test } from "vitest";

import { runProgram } from "@/dev/postgres/programs";
import { startShop } from "@/dev/postgres/shop";
import { createPgbenchArguments, STOREFRONT_WORKLOAD } from "@/dev/postgres/workload";
import { createPoller, startMonitor } from "@/test/support/clients";
import { startFileCluster, startTestCluster } from "@/test/support/clusters";

const cluster = await startFileCluster();

test("TPS is within 10% of what pgbench reports over the same half minute", async () => {
  const monitor = startMonitor(cluster);

  const output = await runProgram(
    "pgbench",
    createPgbenchArguments(cluster, STOREFRONT_WORKLOAD, 30),
  );

  const expectedTps = Number(/tps = ([\d.]+)/.exec(output)![1]);
  const samples = monitor.state.history.flatMap(({ throughput }) => throughput?.rates.tps ?? []);
  const meanTps = samples.reduce((total, tps) => total + tps) / samples.length;
  expect(Math.abs(meanTps / expectedTps - 1)).toBeLessThan(0.1);
});

test.for([
  { event: "a statistics reset", setupSql: "select 1", sql: "select pg_stat_reset()" },
  {
    event: "a dropped database",
    setupSql: "create database scratch",
    sql: "drop database scratch",
  },
])("$event gives a null sample and restarts the baseline", async ({ setupSql, sql }) => {
  await cluster.runSql(setupSql);
  const poller = await createPoller(cluster);
  const pollTps = async () => (await poller.poll()).throughput?.rates.tps;
  await expect.poll(pollTps).not.toBeNull();

  await cluster.runSql(sql);

  await expect.poll(pollTps).toBeNull();
  await expect.poll(pollTps).toBeGreaterThanOrEqual(0);
});

test("the Load tab's rates follow the server's work", async () => {
  const poller = await createPoller(cluster);
  await poller.poll({ load: true });
  const session = await cluster.openSession();
  await session.runSql(
    "SET work_mem = 64; SELECT count(*) FROM generate_series(1, 100000), orders WHERE id = 1",
  );
  await session.runSql(
    "BEGIN; DELETE FROM orders; ROLLBACK; INSERT INTO events (kind) VALUES ('done')",
  );
  await cluster.closeSessions();
  // Before PostgreSQL 15, a collector process publishes statistics every half second.
  await sleep(1500);

  const { throughput, walPosition } = await poller.poll({ load: true });

  expect(throughput?.rates.rollbacksPerSecond).toBeGreaterThan(0);
  expect(throughput?.rates.tempBytesPerSecond).toBeGreaterThan(0);
  expect(throughput?.rates.cacheHitRatio).toBeGreaterThan(0.5);
  expect(throughput?.databaseRates?.[0].name).toBe("orders");
  expect(walPosition?.bytesPerSecond).toBeGreaterThan(0);
});

test("a healthy busy server with constant short lock waits shows no finding", async () => {
  const busyCluster = await startTestCluster();
  await startShop(busyCluster);
  const hotRowWorkload = {
    applicationName: "hot-row",
    clientCount: 12,
    transactionsPerSecond: 400,
    sql: "UPDATE products SET stock = stock + 1 WHERE id = 1 RETURNING pg_sleep(0.004);",
  };
  busyCluster.spawnClient("pgbench", createPgbenchArguments(busyCluster, hotRowWorkload, 60));
  const poller = await createPoller(busyCluster);

  for (let index = 0; index < 30; index += 1) await poller.poll().then(() => sleep(200));

  const { history } = poller.data;
  expect(history.some(({ locks }) => locks!.waiterCount > 0)).toBe(true);
  expect(history.flatMap(({ findings }) => findings)).toEqual([]);
});
