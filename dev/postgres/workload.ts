import path from "node:path";

import type { Cluster } from "./cluster";
import { LOGINS } from "./logins";
import { writeServerFile } from "./programs";

export interface Workload {
  applicationName: string;
  clientCount: number;
  transactionsPerSecond: number;
  /** Must touch a table: from PostgreSQL 15, other transactions are counted late. */
  sql: string;
}

export const STOREFRONT_WORKLOAD: Workload = {
  applicationName: "storefront",
  clientCount: 6,
  transactionsPerSecond: 220,
  sql: "SELECT name, stock FROM products WHERE id = (SELECT 2 + (random() * 498)::int);",
};

/** None of these touches the rows or tables that the incidents lock. */
const SHOP_WORKLOADS: Workload[] = [
  STOREFRONT_WORKLOAD,
  {
    applicationName: "tracker",
    clientCount: 3,
    transactionsPerSecond: 60,
    sql: "INSERT INTO events (kind, body) VALUES ('view', md5(random()::text));",
  },
  {
    applicationName: "inventory",
    clientCount: 4,
    transactionsPerSecond: 8,
    sql: "UPDATE products SET stock = stock + 1 WHERE id = (SELECT 2 + (random() * 498)::int FROM pg_sleep(random() / 3));",
  },
  {
    applicationName: "analytics",
    clientCount: 2,
    transactionsPerSecond: 0.25,
    sql: "SELECT kind, count(*) FROM events, pg_sleep(random() * 9) GROUP BY kind;",
  },
];

export function createPgbenchArguments(
  cluster: Cluster,
  workload: Workload,
  durationSeconds: number,
): string[] {
  const { applicationName, clientCount, transactionsPerSecond, sql } = workload;
  const scriptPath = path.join(cluster.directory, `${applicationName}.sql`);
  writeServerFile(scriptPath, `${sql}\n`);
  return [
    "--no-vacuum",
    `--file=${scriptPath}`,
    `--client=${clientCount}`,
    `--rate=${transactionsPerSecond}`,
    `--time=${durationSeconds}`,
    `${cluster.getUrl(LOGINS.application)}&application_name=${applicationName}`,
  ];
}

/** A healthy, busy shop. It runs until the cluster is destroyed, or for a day. */
export async function startWorkload(cluster: Cluster): Promise<void> {
  for (const workload of SHOP_WORKLOADS) {
    cluster.spawnClient("pgbench", createPgbenchArguments(cluster, workload, 86_400));
    await cluster.waitForCondition(
      `select count(*) >= ${workload.clientCount} from pg_stat_activity
       where application_name = '${workload.applicationName}'`,
    );
  }
}

/** Fills pg_stat_statements. Statements that differ only in literals would share one entry. */
export async function runDistinctStatements(cluster: Cluster, count: number): Promise<void> {
  const columns = ["id", "customer_id", "status", "total", "placed_at"];
  const session = await cluster.openSession();
  for (let index = 0; index < count; index += 1) {
    const selectList = Array.from(
      index.toString(columns.length),
      (digit) => columns[Number(digit)],
    );
    await session.runSql(`SELECT ${selectList.join(", ")} FROM orders WHERE id = 1`);
  }
  await cluster.closeSessions([session]);
}
