import { TcpProxy } from "@/dev/network/tcp-proxy";
import type { Cluster } from "@/dev/postgres/cluster";
import { controlReplay, generateWal, startReplica } from "@/dev/postgres/replica";

import { type Incident, startSessions } from "./incident";

const REPLICA_NAME = "replica-west";
/** More than the default lag threshold of 16 MB. */
const BACKLOG_MEGABYTES = 20;

async function startProxiedReplica(
  primary: Cluster,
): Promise<{ replica: Cluster; proxy: TcpProxy }> {
  const proxy = await TcpProxy.start(primary.port);
  primary.addCleanupTask(() => proxy.stop());
  const replica = await startReplica(primary, { name: REPLICA_NAME, upstreamPort: proxy.port });
  return { replica, proxy };
}

export async function setSynchronousStandby(primary: Cluster, names: string): Promise<void> {
  await primary.runSql(`alter system set synchronous_standby_names = '${names}'`);
  await primary.runSql("select pg_reload_conf()");
  // The checkpointer publishes the setting, and it reloads before it takes a checkpoint.
  await primary.waitForCondition(
    `select current_setting('synchronous_standby_names') = '${names}'`,
  );
  await primary.runSql("checkpoint");
}

export const stalledReplicaIncident: Incident = {
  description: "A replica lags because its receiver has stalled",
  settings: { wal_sender_timeout: 0, wal_receiver_timeout: 0 },
  async stage(primary) {
    const { proxy } = await startProxiedReplica(primary);
    const resumeTraffic = proxy.suspendTraffic();
    await generateWal(primary, BACKLOG_MEGABYTES);
    return { resolve: async () => resumeTraffic() };
  },
};

export const vanishedReplicaIncident: Incident = {
  description: "A replica disconnects once the app has seen it",
  async stage(primary) {
    const replica = await startReplica(primary, { name: REPLICA_NAME });
    return { trigger: () => replica.stop("immediate"), resolve: () => replica.start() };
  },
};

export const inactiveSlotIncident: Incident = {
  description: "An inactive slot keeps more and more WAL",
  async stage(primary) {
    const consumer = await startReplica(primary, { name: "search", slotName: "search_sync" });
    await consumer.destroy();
    await generateWal(primary, BACKLOG_MEGABYTES);
    return { resolve: () => primary.runSql("select pg_drop_replication_slot('search_sync')") };
  },
};

export const missingStandbyIncident: Incident = {
  description: "Commits wait on a missing synchronous standby",
  async stage(primary) {
    await setSynchronousStandby(primary, "replica_north");
    await startSessions(primary, 6, "INSERT INTO events (kind, body) VALUES ('checkout', 'paid')");
    await primary.waitForCondition(
      "select count(*) >= 6 from pg_stat_activity where state = 'active' and backend_xid is not null",
    );
    return { resolve: () => setSynchronousStandby(primary, "") };
  },
};

export const pausedStandbyIncident: Incident = {
  description: "Replay is paused on the standby",
  async stage(primary) {
    const replica = await startReplica(primary, { name: REPLICA_NAME });
    await controlReplay(replica, "pause");
    return { affectedCluster: replica, resolve: () => controlReplay(replica, "resume") };
  },
};

export const disconnectedStandbyIncident: Incident = {
  description: "The standby is cut off from its upstream",
  async stage(primary) {
    const { replica, proxy } = await startProxiedReplica(primary);
    const resumeTraffic = proxy.suspendTraffic();
    proxy.resetConnections();
    if (replica.majorVersion >= 9.6) {
      await replica.waitForCondition(
        "select count(*) = 0 from pg_stat_wal_receiver where status = 'streaming'",
      );
    }
    return { affectedCluster: replica, resolve: async () => resumeTraffic() };
  },
};
