import { expect, test } from "vitest";

import { countRoundTrips } from "@/dev/network/tcp-proxy";
import { MAX_MESSAGE_BYTES } from "@/postgres/wire/message-parser";
import { connectClient } from "@/test/support/clients";
import { startFileCluster, startTestProxy } from "@/test/support/clusters";

const cluster = await startFileCluster();

test("reports the server's version", async () => {
  const client = await connectClient(cluster);

  expect(client.version()?.number).toBe(
    Number(await cluster.selectValue("show server_version_num")),
  );
});

test("binds parameters as values", async () => {
  const client = await connectClient(cluster);
  const text = "\\'; drop table orders; -- é";

  const { rows } = await client.query("select $1::text, $2::int + 1, $3::bool, $4::text", [
    text,
    41,
    true,
    null,
  ]);

  expect(rows).toEqual([[text, "42", "t", null]]);
});

test("a batch is one round trip", async () => {
  const proxy = await startTestProxy(cluster.port);
  const client = await connectClient(proxy);
  proxy.transfers = [];

  await client.query([{ sql: "select 1" }, { sql: "select 2" }, { sql: "select 3" }]);

  expect(countRoundTrips(proxy.transfers)).toBe(1);
});

test("a batch is one transaction", async () => {
  const client = await connectClient(cluster);

  const { results } = await client.query([
    { sql: "select txid_current()" },
    { sql: "select txid_current()" },
  ]);

  expect(results[1].rows).toEqual(results[0].rows);
});

test("a failed batch gives the earlier results and the index of the failure", async () => {
  const client = await connectClient(cluster);

  const { results, failure } = await client.query([
    { sql: "select 1" },
    { sql: "select 1 / 0" },
    { sql: "select 3" },
  ]);

  expect(results).toEqual([{ rows: [["1"]] }]);
  expect(failure).toMatchObject({ statementIndex: 1, error: { sqlState: "22012" } });
});

test("the connection stays usable after an SQL error", async () => {
  const client = await connectClient(cluster);
  await expect(client.query("select from missing_table")).rejects.toMatchObject({ kind: "sql" });

  expect((await client.query("select 1")).rows).toEqual([["1"]]);
});

test("concurrent queries each get their own result", async () => {
  const client = await connectClient(cluster);

  const results = await Promise.all([
    client.query("select 1 from pg_sleep(0.1)"),
    client.query("select 2"),
  ]);

  expect(results.map(({ rows }) => rows[0][0])).toEqual(["1", "2"]);
});

test("notices, notifications and parameter changes do not disturb results", async () => {
  const client = await connectClient(cluster);
  await client.query("listen events");
  await cluster.runSql("notify events");

  const { results } = await client.query([
    { sql: "do $$ begin raise warning 'careful'; end $$" },
    { sql: "select set_config('application_name', 'renamed', false)" },
    { sql: "select 7" },
  ]);

  expect(results.map(({ rows }) => rows)).toEqual([[], [["renamed"]], [["7"]]]);
});

test("a message over the size limit is refused", async () => {
  const client = await connectClient(cluster);

  await expect(client.query("select repeat('x', $1)", [MAX_MESSAGE_BYTES])).rejects.toMatchObject({
    kind: "protocol",
    detail: expect.stringContaining("limit"),
  });
});

test("a query with no reply times out and closes the connection", async () => {
  const proxy = await startTestProxy(cluster.port);
  const client = await connectClient(proxy, { timeoutMs: 2000 });
  proxy.droppedDirections = ["reply"];

  await expect(client.query("select 1")).rejects.toMatchObject({ kind: "timeout" });
  await expect.poll(() => proxy.openConnectionCount).toBe(0);
});

test("close rejects the running query and the queued one", async () => {
  const client = await connectClient(cluster);
  const queries = Promise.allSettled([
    client.query("select pg_sleep(5)"),
    client.query("select 1"),
  ]);
  await cluster.waitForCondition(
    "select count(*) = 1 from pg_stat_activity where query = 'select pg_sleep(5)'",
  );

  client.close();

  expect(await queries).toMatchObject([
    { reason: { kind: "aborted" } },
    { reason: { kind: "not-connected" } },
  ]);
});
