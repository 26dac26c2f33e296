import { findFreePort } from "@/dev/network/loopback";

import { createLoopbackIdentity } from "./certificates";
import { Cluster } from "./cluster";
import type { ClusterConfiguration } from "./configuration";
import { LOGINS, PRACTICE_DATABASE } from "./logins";
import { createServerDirectory, getMajorVersion, runProgram } from "./programs";

export type PrimaryOptions = Partial<
  Pick<ClusterConfiguration, "identity" | "settings" | "hbaLines">
>;

const PRACTICE_SCHEMA = `
  create table products (id int primary key, name text, stock int);
  create table orders (
    id serial primary key, customer_id int, status text, total numeric,
    placed_at timestamptz default now()
  );
  create table events (id bigserial, kind text, body text);
  insert into products select id, 'product ' || id, 100 from generate_series(1, 500) id;
  insert into orders (customer_id, status, total)
    select id % 200, 'placed', id % 90 + 10 from generate_series(1, 2000) id`;

async function createPracticeDatabase(cluster: Cluster): Promise<void> {
  const { superuser, monitor, signaller, application } = LOGINS;
  const roleStatements = Object.values(LOGINS).map(
    ({ user, password }) =>
      `${user === superuser.user ? "alter" : "create"} role "${user}" login password '${password}'`,
  );
  if (cluster.majorVersion >= 9.6) {
    roleStatements.push(`grant pg_signal_backend to ${signaller.user}`);
  }
  if (cluster.majorVersion >= 10) roleStatements.push(`grant pg_monitor to ${monitor.user}`);

  await cluster.runSql(roleStatements.join(";"), { database: "postgres" });
  await cluster.runSql(`create database ${PRACTICE_DATABASE} owner ${application.user}`, {
    database: "postgres",
  });
  await cluster.runSql(PRACTICE_SCHEMA, { user: application.user });
}

/** Starts a TLS server with the practice roles and tables. The caller must `destroy` it. */
export async function startPrimary(options: PrimaryOptions = {}): Promise<Cluster> {
  const configuration: ClusterConfiguration = {
    majorVersion: getMajorVersion(),
    port: await findFreePort(),
    identity: options.identity ?? (await createLoopbackIdentity()),
    settings: options.settings ?? {},
    hbaLines: options.hbaLines ?? [],
  };
  const cluster = new Cluster(createServerDirectory(), configuration);
  try {
    await runProgram("initdb", [
      `--pgdata=${cluster.dataDirectory}`,
      `--username=${LOGINS.superuser.user}`,
      "--encoding=UTF8",
      "--locale=C",
      "-N",
    ]);
    await cluster.start();
    await createPracticeDatabase(cluster);
  } catch (error) {
    await cluster.destroy();
    throw error;
  }
  return cluster;
}

/** Loads pg_stat_statements. Resolves with false when this build of PostgreSQL lacks it. */
export async function preloadStatementStatistics(cluster: Cluster): Promise<boolean> {
  const isAvailable = await cluster.selectValue<boolean>(
    "select count(*) = 1 from pg_available_extensions where name = 'pg_stat_statements'",
  );
  if (isAvailable) {
    const { settings } = cluster.configuration;
    await cluster.restart({
      settings: { ...settings, shared_preload_libraries: "pg_stat_statements" },
    });
  }
  return isAvailable;
}
