import { readFileSync } from "node:fs";

import { describe, expect, test } from "vitest";

import { countRoundTrips } from "@/dev/network/tcp-proxy";
import { LOGINS } from "@/dev/postgres/logins";
import { startReplica } from "@/dev/postgres/replica";
import { listUnseenSubjects } from "@/monitor/findings/unseen-subjects";
import { createHiddenRowsLimitation } from "@/monitor/limitation";
import { formatReplicationSummary } from "@/monitor/replication/replication-summary";
import { createPoller } from "@/test/support/clients";
import { startFileCluster, startTestProxy } from "@/test/support/clusters";
import { pollSession, SLEEP_SQL, startActiveSession } from "@/test/support/sessions";

const cluster = await startFileCluster();
const standby = await startReplica(cluster, { name: "replica" });
const hasMonitorRole = cluster.majorVersion >= 10;
const walFunction = cluster.majorVersion >= 10 ? "pg_current_wal_lsn" : "pg_current_xlog_location";

describe.for(hasMonitorRole ? ["superuser", "monitor"] : ["superuser"])(
  "the %s role",
  (roleName) => {
    const login = LOGINS[roleName];

    test("sees other roles' statements", async () => {
      const { pid } = await startActiveSession(cluster);

      expect((await pollSession(await createPoller(cluster, { login }), pid)).preview).toBe(
        SLEEP_SQL,
      );
    });

    // Before 9.6, no role can see a standby's receiver.
    test.for(cluster.majorVersion >= 9.6 ? [cluster, standby] : [cluster])(
      "sees every subject on server %#",
      async (server) => {
        expect(listUnseenSubjects(await (await createPoller(server, { login })).poll())).toEqual(
          [],
        );
      },
    );
  },
);

describe.for(["signaller", "unprivileged"])("the %s role", (roleName) => {
  const login = LOGINS[roleName];

  test("counts hidden sessions instead of showing none", async () => {
    await startActiveSession(cluster);
    await cluster.openSessions(2);
    const poller = await createPoller(cluster, { login });

    await expect
      .poll(async () => (await poller.poll()).activity?.counts)
      .toMatchObject({ total: 3, hidden: 3, active: 0 });
  });

  test("lists a hidden session with the server's own text", async () => {
    const { pid } = await startActiveSession(cluster);

    expect(await pollSession(await createPoller(cluster, { login }), pid)).toMatchObject({
      shortText: "<insufficient privilege>",
      durationSec: null,
    });
  });

  test("is told that replication needs a privilege, not that it is down", async () => {
    const snapshot = await (await createPoller(cluster, { login })).poll();

    expect(formatReplicationSummary(snapshot)).toBe("Needs monitoring privilege");
    expect(snapshot.findings).toEqual([]);
  });

  test("is told that it cannot see a standby's state, not that it is cut off", async () => {
    const snapshot = await (await createPoller(standby, { login })).poll();

    expect(listUnseenSubjects(snapshot)).toContain("this standby's state");
    expect(snapshot.findings).toEqual([]);
  });
});

test.runIf(hasMonitorRole)("the suggested GRANT makes everything visible", async () => {
  const login = { user: `Night "shift"; --`, password: "secret" };
  await cluster.runSql(`create role "Night ""shift""; --" login password 'secret'`);
  await startActiveSession(cluster);
  const poller = await createPoller(cluster, { login });

  await cluster.runSql(createHiddenRowsLimitation((await poller.poll()).server, "").sql!);

  expect(listUnseenSubjects(await poller.poll())).toEqual([]);
});

describe("a revoked view or function", () => {
  let databaseCount = 0;

  /** Privileges on catalogs are per database, so each test gets its own. */
  async function revokeInNewDatabase(privilege: string) {
    const database = `revoked_${(databaseCount += 1)}`;
    await cluster.runSql(`create database ${database}`);
    await cluster.runSql(`revoke ${privilege} from public`, { database });
    return { database, login: hasMonitorRole ? LOGINS.monitor : LOGINS.unprivileged };
  }

  async function listRefusals(options: object) {
    const { limitations } = await (await createPoller(cluster, options)).poll();
    return Object.entries(limitations).filter(
      ([, limitation]) => limitation?.title === "Needs monitoring privilege",
    );
  }

  test.for([
    ["select on pg_stat_database", ["throughput"]],
    ["select on pg_locks", ["locks"]],
    ["select on pg_stat_replication", ["streams"]],
    ["select on pg_stat_activity", ["activity", "locks"]],
    [`execute on function ${walFunction}()`, ["walPosition"]],
  ] as const)(
    "%s costs only %s, until the suggested GRANT is run",
    async ([privilege, subjects]) => {
      const options = await revokeInNewDatabase(privilege);

      const refusals = await listRefusals(options);
      await cluster.runSql(refusals[0][1].sql!, { database: options.database });

      expect(refusals.map(([name]) => name)).toEqual(subjects);
      expect(await listRefusals(options)).toEqual([]);
    },
  );

  test("pg_stat_replication is refused by the second poll after a revoke", async () => {
    const options = await revokeInNewDatabase("select on pg_stat_bgwriter");
    const poller = await createPoller(cluster, options);
    await poller.poll();
    await cluster.runSql("revoke select on pg_stat_replication from public", {
      database: options.database,
    });

    await poller.poll();

    expect((await poller.poll()).limitations.streams?.title).toBe("Needs monitoring privilege");
  });

  test("is not retried on every poll", async () => {
    const proxy = await startTestProxy(cluster.port);
    const poller = await createPoller(
      proxy,
      await revokeInNewDatabase("select on pg_stat_database"),
    );
    const countLoggedRefusals = () =>
      readFileSync(cluster.logPath, "utf8").split("permission denied").length;
    await poller.poll();
    const initialCount = countLoggedRefusals();
    proxy.transfers = [];

    await poller.poll();

    expect(countRoundTrips(proxy.transfers)).toBe(1);
    expect(countLoggedRefusals()).toBe(initialCount);
  });

  test.runIf(hasMonitorRole)(
    "lag falls back to the sent position without the WAL function",
    async () => {
      const poller = await createPoller(
        cluster,
        await revokeInNewDatabase(`execute on function ${walFunction}()`),
      );

      await expect.poll(async () => (await poller.poll()).streams?.replicas[0].lagBytes).toBe(0);
    },
  );
});
