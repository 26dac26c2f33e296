import type { Cluster } from "./cluster";
import { preloadStatementStatistics } from "./primary";
import { startReplica } from "./replica";
import { startWorkload } from "./workload";

/** Gives a primary pg_stat_statements, a replica and a lively workload. */
export async function startShop(primary: Cluster): Promise<void> {
  if (await preloadStatementStatistics(primary)) {
    await primary.runSql("create extension pg_stat_statements");
  }
  await startReplica(primary, { name: "replica-east", slotName: "replica_east" });
  await startWorkload(primary);
}
