import path from "node:path";

import { findFreePort, LOOPBACK_ADDRESS } from "@/dev/network/loopback";

import { Cluster } from "./cluster";
import { formatSettings, type ServerSettings } from "./configuration";
import { LOGINS } from "./logins";
import { createServerDirectory, runProgram, writeServerFile } from "./programs";

export interface ReplicaOptions {
  /** The replica's application_name on its upstream. */
  name: string;
  slotName?: string;
  /** Streams through this loopback port instead of the upstream's own, for example a proxy. */
  upstreamPort?: number;
}

function configureRecovery(replica: Cluster, recoverySettings: ServerSettings): void {
  if (replica.majorVersion >= 12) {
    writeServerFile(path.join(replica.dataDirectory, "standby.signal"), "");
    const autoConfigurationPath = path.join(replica.dataDirectory, "postgresql.auto.conf");
    writeServerFile(autoConfigurationPath, formatSettings(recoverySettings));
  } else {
    const content = formatSettings({ standby_mode: "on", ...recoverySettings });
    writeServerFile(path.join(replica.dataDirectory, "recovery.conf"), content);
  }
}

function waitForStreaming(upstream: Cluster, name: string): Promise<void> {
  return upstream.waitForCondition(
    `select count(*) > 0 from pg_stat_replication
     where application_name = '${name}' and state = 'streaming'
       and ${upstream.majorVersion >= 10 ? "replay_lsn" : "replay_location"} is not null`,
  );
}

/** Starts a streaming standby. Destroying the upstream destroys it too. */
export async function startReplica(
  upstream: Cluster,
  { name, slotName, upstreamPort = upstream.port }: ReplicaOptions,
): Promise<Cluster> {
  const configuration = { ...upstream.configuration, port: await findFreePort() };
  const replica = new Cluster(createServerDirectory(), configuration);
  upstream.addCleanupTask(() => replica.destroy());

  if (slotName) await upstream.runSql(`select pg_create_physical_replication_slot('${slotName}')`);
  await runProgram("pg_basebackup", [
    `--dbname=${upstream.getUrl()}`,
    `--pgdata=${replica.dataDirectory}`,
    "--checkpoint=fast",
    "-Xfetch",
  ]);
  const { user, password } = LOGINS.superuser;
  configureRecovery(replica, {
    primary_conninfo: `host=${LOOPBACK_ADDRESS} port=${upstreamPort} user=${user} password=${password} application_name=${name}`,
    ...(slotName && { primary_slot_name: slotName }),
  });
  await replica.start();
  await waitForStreaming(upstream, name);
  return replica;
}

export async function controlReplay(replica: Cluster, action: "pause" | "resume"): Promise<void> {
  await replica.runSql(
    `select pg_${replica.majorVersion >= 10 ? "wal" : "xlog"}_replay_${action}()`,
  );
}

export async function promoteReplica(replica: Cluster): Promise<void> {
  await runProgram("pg_ctl", ["promote", `--pgdata=${replica.dataDirectory}`]);
  await replica.waitForCondition("select not pg_is_in_recovery()");
}

/** Writes at least `megabytes` of WAL. */
export async function generateWal(primary: Cluster, megabytes: number): Promise<void> {
  await primary.runSql(
    `insert into events (kind, body)
     select 'bulk', repeat('x', 1024) from generate_series(1, ${Math.ceil(megabytes * 1024)})`,
  );
}
