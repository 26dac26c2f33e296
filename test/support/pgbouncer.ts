import { existsSync } from "node:fs";
import path from "node:path";

import { findFreePort } from "@/dev/network/loopback";
import type { Cluster } from "@/dev/postgres/cluster";
import { LOGINS, PRACTICE_DATABASE } from "@/dev/postgres/logins";
import { spawnProgram, stopProgram, writeServerFile } from "@/dev/postgres/programs";
import { Session } from "@/dev/postgres/session";
import { waitUntil } from "@/dev/wait-until";

/** `npm test` does not need PgBouncer. The version matrix turns these tests on. */
export const IS_PGBOUNCER_ENABLED = process.env.TEST_PGBOUNCER === "1";

function findPgBouncer() {
  const programPath = [...process.env.PATH!.split(path.delimiter), "/usr/sbin"]
    .map((directory) => path.join(directory, "pgbouncer"))
    .find(existsSync);
  if (!programPath) throw new Error("pgbouncer was not found on PATH or in /usr/sbin");
  return programPath;
}

/** A transaction pool with one server connection, so that every client shares one backend. */
export async function startPgBouncer(cluster: Cluster) {
  const port = await findFreePort();
  const usersPath = path.join(cluster.directory, "users.txt");
  const configurationPath = path.join(cluster.directory, "pgbouncer.ini");
  writeServerFile(usersPath, `"${LOGINS.superuser.user}" "${LOGINS.superuser.password}"\n`);
  writeServerFile(
    configurationPath,
    `[databases]
${PRACTICE_DATABASE} = host=${cluster.directory} port=${cluster.port}
[pgbouncer]
listen_addr = 127.0.0.1
listen_port = ${port}
unix_socket_dir =
pool_mode = transaction
default_pool_size = 1
auth_type = scram-sha-256
auth_file = ${usersPath}
client_tls_sslmode = allow
client_tls_cert_file = ${path.join(cluster.dataDirectory, "server.crt")}
client_tls_key_file = ${path.join(cluster.dataDirectory, "server.key")}
`,
  );
  const pooler = spawnProgram(findPgBouncer(), [configurationPath], cluster.logPath);
  cluster.addCleanupTask(() => stopProgram(pooler, "SIGKILL"));

  const openSession = () =>
    Session.open({ host: "127.0.0.1", port, database: PRACTICE_DATABASE, ...LOGINS.superuser });
  await waitUntil("PgBouncer accepts connections", () =>
    openSession().then(
      (session) => session.close().then(() => true),
      () => false,
    ),
  );
  return { port };
}
