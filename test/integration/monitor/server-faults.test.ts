import { expect, test } from "vitest";

import { createTarget } from "@/dev/postgres/connection-target";
import { LOGINS } from "@/dev/postgres/logins";
import { promoteReplica, startReplica } from "@/dev/postgres/replica";
import { expectStatus, startMonitor } from "@/test/support/clients";
import { startFileCluster } from "@/test/support/clusters";

const cluster = await startFileCluster({ settings: { max_connections: 20, max_wal_senders: 2 } });

function terminateAppBackend() {
  return cluster.runSql(
    "select pg_terminate_backend(pid) from pg_stat_activity where application_name = 'Tuskwatch'",
  );
}

function startMonitorAs(login: { user: string; password: string }) {
  return startMonitor(cluster, {
    loadLogin: async () => ({ ...createTarget(cluster.port), ...login }),
  });
}

test("a stopped server leads to reconnecting with the last data, and a restart to live", async () => {
  const monitor = startMonitor(cluster);
  await expectStatus(monitor, "live");

  await cluster.stop();
  await expectStatus(monitor, "reconnecting");
  expect(monitor.state).toMatchObject({
    lastError: { kind: "refused" },
    snapshot: { server: { user: "postgres" } },
  });

  await cluster.start();
  await expectStatus(monitor, "live");
});

test("the app reports and recovers from the termination of its own backend", async () => {
  const monitor = startMonitor(cluster);
  await expectStatus(monitor, "live");

  await terminateAppBackend();

  await expect.poll(() => monitor.state.lastError?.detail).toMatch(/administrator command/);
  await expectStatus(monitor, "live");
});

test("a promotion changes the role and raises no standby finding", async () => {
  const replica = await startReplica(cluster, { name: "replica" });
  const monitor = startMonitor(replica);
  await expect.poll(() => monitor.state.snapshot?.server.isStandby).toBe(true);

  await promoteReplica(replica);

  await expect
    .poll(() => monitor.state.snapshot)
    .toMatchObject({ server: { isStandby: false }, findings: [] });
});

test("exhausted connections are reported and retried until a slot is free", async () => {
  const sessions = await cluster.openSessions(17, LOGINS.superuser);
  const monitor = startMonitorAs(LOGINS.monitor);
  await expect.poll(() => monitor.state.lastError?.message).toBe("Too many connections");

  await cluster.closeSessions(sessions);

  await expectStatus(monitor, "live");
});

test("a password that changed meanwhile is an error until the new one is given", async () => {
  const login = { ...LOGINS.signaller };
  const monitor = startMonitorAs(login);
  await expectStatus(monitor, "live");

  await cluster.runSql(`alter role ${login.user} password 'rotated'`);
  await terminateAppBackend();
  await expect
    .poll(() => monitor.state)
    .toMatchObject({ status: "error", lastError: { kind: "wrong-password" } });

  login.password = "rotated";
  monitor.retry();
  await expectStatus(monitor, "live");
});
