import { describe, expect, test } from "vitest";

import { LOGINS } from "@/dev/postgres/logins";
import { signalSessions } from "@/monitor/actions/signal-sessions";
import { listUnseenSubjects } from "@/monitor/findings/unseen-subjects";
import { runStatements } from "@/monitor/poll/run-statements";
import { getWholeText } from "@/monitor/sessions/statement-texts";
import { connectClient, createPoller } from "@/test/support/clients";
import { startFileCluster } from "@/test/support/clusters";
import {
  ALL_REQUESTS,
  pollPids,
  pollSession,
  SLEEP_SQL,
  startActiveSession,
  startBlockedStatement,
  startTransaction,
} from "@/test/support/sessions";

const cluster = await startFileCluster();
let databaseCount = 0;

async function createDatabase(options = "") {
  const database = `unusual_${(databaseCount += 1)}`;
  await cluster.runSql(`create database ${database} owner shop template template0 ${options}`);
  return database;
}

describe("encodings", () => {
  test.for([
    { monitorEncoding: "UTF8", sessionEncoding: "LATIN1", text: "café ÿ" },
    { monitorEncoding: "UTF8", sessionEncoding: "EUC_JP", text: "日本語" },
    { monitorEncoding: "EUC_JP", sessionEncoding: "UTF8", text: "🐘 é" },
    { monitorEncoding: "LATIN1", sessionEncoding: "UTF8", text: "日本語" },
    { monitorEncoding: "SQL_ASCII", sessionEncoding: "UTF8", text: "日本語" },
  ])(
    "$sessionEncoding text does not fail a poll of a $monitorEncoding database",
    async (encodings) => {
      const database = await createDatabase(`encoding '${encodings.sessionEncoding}'`);
      const sql = `/* ${encodings.text} */ SELECT pg_advisory_lock(1), '${`${encodings.text} \\ `.repeat(30)}' AS marker`;
      await startTransaction(cluster, sql, { database });
      const { pid } = await startBlockedStatement(
        cluster,
        sql,
        await cluster.openSession({ database }),
      );
      const poller = await createPoller(cluster, {
        database: await createDatabase(`encoding '${encodings.monitorEncoding}'`),
      });

      const openSession = await pollSession(poller, pid);
      const snapshot = await poller.poll({ ...ALL_REQUESTS, openSession });

      expect(listUnseenSubjects(snapshot)).toEqual([]);
      expect(openSession.preview).toMatch(/^SELECT pg_advisory_lock/);
      expect(getWholeText(poller.data.statementTexts, openSession)).toMatch(
        encodings.sessionEncoding === "UTF8" ? sql : /AS marker$/,
      );
    },
  );

  test("a search term that the connected database cannot encode still matches", async () => {
    const { pid } = await startActiveSession(cluster, `${SLEEP_SQL} -- 🐘`);
    const poller = await createPoller(cluster, {
      database: await createDatabase("encoding 'EUC_JP'"),
    });

    expect(await pollPids(poller, { search: "🐘" })).toEqual([pid]);
  });
});

describe("database settings", () => {
  test.for([
    "DateStyle = 'German, DMY'",
    "TimeZone = 'CHAST-12:45'",
    "IntervalStyle = 'sql_standard'",
    "search_path = ''",
    "default_transaction_read_only = on",
    "default_transaction_isolation = 'serializable'",
    "standard_conforming_strings = off",
    "extra_float_digits = -15",
    "bytea_output = 'escape'",
    "client_min_messages = 'debug5'",
  ])("polls and cancels with %s", async (setting) => {
    const database = await createDatabase();
    await cluster.runSql(`alter database ${database} set ${setting}`);
    const { pid } = await startActiveSession(cluster);
    const poller = await createPoller(cluster, { database });

    const snapshot = await poller.poll(ALL_REQUESTS);
    const session = await pollSession(poller, pid);
    const [{ outcome }] = await signalSessions(
      await connectClient(cluster, { database }),
      "cancel",
      [session],
    );

    expect(listUnseenSubjects(snapshot)).toEqual([]);
    expect(session.durationSec).toBeLessThan(60);
    expect(outcome).toBe("confirmed");
  });

  test("a statement_timeout of 1 ms does not stop the monitor", async () => {
    const database = await createDatabase();
    await cluster.openSessions(50);
    await cluster.runSql(`alter database ${database} set statement_timeout = 1`);
    const poller = await createPoller(cluster, { database });

    await expect.poll(async () => listUnseenSubjects(await poller.poll(ALL_REQUESTS))).toEqual([]);
  });

  test("a failure under a short statement_timeout leaves no transaction open", async () => {
    const database = await createDatabase();
    await cluster.runSql(`alter database ${database} set statement_timeout = 100`);
    const client = await connectClient(cluster, { database });
    await runStatements(client, [{ sql: "select pg_sleep(0.2)" }]);

    const { rowSets } = await runStatements(client, [
      { sql: "select pg_sleep(0.2)" },
      { sql: "select 1 / 0" },
    ]);

    expect(rowSets).toHaveLength(1);
    await expect
      .poll(() =>
        cluster.selectValue(
          `select state from pg_stat_activity where datname = '${database}' and application_name = 'Tuskwatch'`,
        ),
      )
      .toBe("idle");
  });

  test("a refusal in another language still gives the GRANT", async ({ skip }) => {
    const database = await createDatabase();
    await cluster
      .runSql(`alter database ${database} set lc_messages = 'de_DE.UTF-8'`)
      .catch(() => skip("The de_DE.UTF-8 locale is not installed"));
    await cluster.runSql("revoke select on pg_stat_replication from public", { database });

    const { limitations } = await (
      await createPoller(cluster, { database, login: LOGINS.unprivileged })
    ).poll();

    expect(limitations.streams?.sql).toBe(
      'GRANT SELECT ON pg_stat_replication TO "On-call Reader";',
    );
  });

  test("TPS is unknown, not zero, when track_counts is off", async () => {
    const database = await createDatabase();
    await cluster.runSql(`alter database ${database} set track_counts = off`);
    const poller = await createPoller(cluster, { database });
    await poller.poll();

    expect((await poller.poll()).throughput?.rates.tps).toBeNull();
  });
});

test("a database owner's functions do not run as the monitoring role", async () => {
  const database = await createDatabase();
  await cluster.runSql(
    `create function public.fail() returns text language plpgsql as $$ begin raise 'hijacked'; end $$;
     create function public.current_setting(text) returns text language sql as 'select public.fail()';
     create function public.set_config(text, text, boolean) returns text language sql as 'select public.fail()';
     alter database ${database} set search_path = public, pg_catalog`,
    { database, user: LOGINS.application.user },
  );

  expect(
    listUnseenSubjects(await (await createPoller(cluster, { database })).poll(ALL_REQUESTS)),
  ).toEqual([]);
});

test("a locked catalog costs only the subjects that read it", async () => {
  const poller = await createPoller(cluster);
  await startTransaction(cluster, "LOCK pg_extension", LOGINS.superuser);

  const snapshot = await poller.poll();

  expect(snapshot.limitations.statementsExtension?.detail).toMatch(/lock timeout/);
  expect(listUnseenSubjects(snapshot)).toEqual([]);
});
