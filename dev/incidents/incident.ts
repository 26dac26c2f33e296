import type { Cluster } from "@/dev/postgres/cluster";
import type { ServerSettings } from "@/dev/postgres/configuration";

export interface StagedIncident {
  /** The server that shows the incident, when it is not the primary. */
  affectedCluster?: Cluster;
  rootCausePid?: number;
  /** The last step, for an incident that shows only to an app that was already watching. */
  trigger?(): Promise<unknown>;
  /** Applies the fix that an operator would. */
  resolve(): Promise<unknown>;
}

export interface Incident {
  description: string;
  /** Settings that the primary needs from its start. */
  settings?: ServerSettings;
  stage(primary: Cluster): Promise<StagedIncident>;
}

export function waitForLockWaiters(cluster: Cluster, count: number): Promise<void> {
  return cluster.waitForCondition(`select count(*) >= ${count} from pg_locks where not granted`);
}

/** Runs a statement that blocks or sleeps on `count` new sessions. */
export async function startSessions(cluster: Cluster, count: number, sql: string): Promise<void> {
  for (const session of await cluster.openSessions(count)) void session.startSql(sql);
}
