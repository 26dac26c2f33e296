import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";

import { expect, test } from "vitest";

import { INCIDENTS } from "@/dev/incidents/incidents";
import { setSynchronousStandby } from "@/dev/incidents/replication-incidents";
import { getMajorVersion } from "@/dev/postgres/programs";
import { controlReplay, generateWal, startReplica } from "@/dev/postgres/replica";
import type { Poller } from "@/monitor/poll/poller";
import { isWaitingOnStandby } from "@/monitor/sessions/session";
import { createPoller } from "@/test/support/clients";
import { startTestCluster, startTestProxy } from "@/test/support/clusters";
import { startActiveSession } from "@/test/support/sessions";

const MEGABYTE = 1024 * 1024;
const majorVersion = getMajorVersion();

async function startPair(settings = {}) {
  const primary = await startTestCluster({ settings });
  const proxy = await startTestProxy(primary.port);
  const replica = await startReplica(primary, { name: "east", upstreamPort: proxy.port });
  return { primary, proxy, replica, poller: await createPoller(primary) };
}

function expectReplicas(poller: Poller) {
  return expect.poll(async () => (await poller.poll()).streams?.replicas);
}

test("a replica that has caught up is ok, with no time behind", async () => {
  const { primary, poller } = await startPair();
  await generateWal(primary, 1);

  await expectReplicas(poller).toMatchObject([
    {
      application: "east",
      clientAddr: "127.0.0.1",
      state: "streaming",
      syncState: "async",
      health: "ok",
      lagBytes: 0,
      replayLagSec: majorVersion >= 10 ? 0 : null,
    },
  ]);
});

test("a paused replica lags because of its replay", async () => {
  const { primary, replica, poller } = await startPair();
  await controlReplay(replica, "pause");
  await generateWal(primary, 20);

  await expectReplicas(poller).toMatchObject([{ health: "lagging" }]);
  await expect
    .poll(async () => (await poller.poll()).findings[0].detail)
    .toMatch(/^Its replay is paused or slow/);
});

test("a stalled receiver's lag includes WAL that could not be sent", async () => {
  const { primary, proxy, poller } = await startPair();
  proxy.suspendTraffic();
  await generateWal(primary, 60);
  const [sent, replay] =
    majorVersion >= 10 ? ["sent_lsn", "replay_lsn"] : ["sent_location", "replay_location"];

  const [stream] = (await poller.poll()).streams!.replicas;

  expect(
    await primary.selectValue(`select (${sent} - ${replay})::float from pg_stat_replication`),
  ).toBeLessThan(50 * MEGABYTE);
  expect(stream.lagBytes).toBeGreaterThan(60 * MEGABYTE);
});

test.skipIf(majorVersion < 10)("a stalled receiver's lag time keeps growing", async () => {
  const { primary, proxy, poller } = await startPair();
  proxy.suspendTraffic();
  await generateWal(primary, 1);
  await poller.poll();
  await sleep(2000);

  expect((await poller.poll()).streams?.replicas[0].replayLagSec).toBeGreaterThanOrEqual(2);
});

test("a vanished replica stays down until it is dismissed", async () => {
  const { replica, poller } = await startPair();
  const [{ key }] = (await poller.poll()).streams!.replicas;
  await replica.stop();
  await expectReplicas(poller).toMatchObject([{ health: "down", lagBytes: null }]);

  poller.dismissStream(key);

  expect(await poller.poll()).toMatchObject({ streams: { replicas: [] }, findings: [] });
});

test("a cascading standby reports the lag of its own replica", async () => {
  const { primary, replica } = await startPair();
  await controlReplay(await startReplica(replica, { name: "leaf" }), "pause");
  await generateWal(primary, 20);

  await expectReplicas(await createPoller(replica)).toMatchObject([
    { application: "leaf", health: "lagging" },
  ]);
});

test("a running base backup is listed apart, and leaves no stream behind", async () => {
  const primary = await startTestCluster();
  const backup = primary.spawnClient("pg_basebackup", [
    `--dbname=${primary.getUrl()}`,
    `--pgdata=${path.join(primary.directory, "backup")}`,
    "--checkpoint=fast",
    "--max-rate=32k",
    "-Xstream",
  ]);
  await primary.waitForCondition("select count(*) = 2 from pg_stat_replication");
  const poller = await createPoller(primary);

  expect((await poller.poll()).streams).toMatchObject({
    replicas: [],
    backups: [{ state: "backup" }],
  });
  backup.kill();
  await primary.runSql("select pg_terminate_backend(pid) from pg_stat_replication");
  await expect
    .poll(async () => (await poller.poll()).streams)
    .toMatchObject({ replicas: [], backups: [] });
});

test("a stream that never replays is judged by what it has written", async () => {
  const primary = await startTestCluster();
  primary.spawnClient(majorVersion >= 10 ? "pg_receivewal" : "pg_receivexlog", [
    `--dbname=${primary.getUrl()}`,
    `--directory=${primary.directory}`,
    "--status-interval=1",
  ]);

  await expectReplicas(await createPoller(primary)).toMatchObject([
    { replayLsn: null, lagBytes: 0, health: "ok" },
  ]);
});

test("a connected synchronous standby raises no finding", async () => {
  const { primary, poller } = await startPair();
  await setSynchronousStandby(primary, "east");

  await expectReplicas(poller).toMatchObject([{ syncState: "sync" }]);
  expect(poller.data.snapshot?.findings).toEqual([]);
});

test.skipIf(majorVersion < 10)(
  "commits that wait on a stalled synchronous standby are a finding",
  async () => {
    const { primary, proxy, poller } = await startPair();
    await setSynchronousStandby(primary, "east");
    proxy.suspendTraffic();
    await startActiveSession(primary, "INSERT INTO events (kind) VALUES ('checkout')");

    await expect
      .poll(async () => (await poller.poll()).findings[0]?.title)
      .toBe("1 commit waits on a stalled synchronous standby");
  },
);

test.skipIf(majorVersion < 10)(
  "a commit that waits on a standby is recognized for the confirmation's warning",
  async () => {
    const primary = await startTestCluster();
    await INCIDENTS["missing-standby"].stage(primary);
    const poller = await createPoller(primary);

    await expect
      .poll(async () => isWaitingOnStandby((await poller.poll()).activity!.longest[0]))
      .toBe(true);
  },
);

test("an inactive slot's growth is measured", async () => {
  const primary = await startTestCluster();
  await INCIDENTS["inactive-slot"].stage(primary);
  const poller = await createPoller(primary);
  const [before] = (await poller.poll()).slots!;
  await generateWal(primary, 2);

  const [after] = (await poller.poll()).slots!;

  expect(after.retainedBytes! - before.retainedBytes!).toBeGreaterThan(2 * MEGABYTE);
  expect(after.growthBytesPerSecond).toBeGreaterThan(0);
});

test.skipIf(majorVersion < 9.6)("a standby names its upstream", async () => {
  const { proxy, replica } = await startPair();

  expect((await (await createPoller(replica)).poll()).receiver).toMatchObject({
    state: "streaming",
    upstream: `127.0.0.1:${proxy.port}`,
  });
});

test.skipIf(majorVersion < 9.6)(
  "a standby notices a silent upstream before its own timeout",
  async () => {
    const { proxy, replica } = await startPair({ wal_receiver_timeout: "6s" });
    const poller = await createPoller(replica);
    proxy.suspendTraffic();

    await expect.poll(async () => (await poller.poll()).receiver?.state).toBe("silent");
  },
);
