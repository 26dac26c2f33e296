import { expect, test } from "vitest";

import { countBytes } from "@/dev/network/tcp-proxy";
import { getStatementProgress, isTextTruncated } from "@/monitor/sessions/session";
import { getWholeText } from "@/monitor/sessions/statement-texts";
import { createPoller } from "@/test/support/clients";
import { startFileCluster, startTestProxy } from "@/test/support/clusters";
import {
  pollSession,
  SLEEP_SQL,
  startActiveSession,
  startStatement,
} from "@/test/support/sessions";

const QUERY_BUFFER_BYTES = 65_536;
const LONG_SQL = `\n-- résumé \\ 日本\r\n${SLEEP_SQL} /* ${"x".repeat(40_000)} */\t`;

const cluster = await startFileCluster({
  settings: { track_activity_query_size: QUERY_BUFFER_BYTES },
});

async function openStatement(server: { port: number } = cluster) {
  const running = await startActiveSession(cluster, LONG_SQL);
  const poller = await createPoller(server);
  const opened = await pollSession(poller, running.pid);
  return {
    ...running,
    async cancelStatement() {
      await cluster.runSql(`select pg_cancel_backend(${running.pid})`);
      await running.result;
    },
    async pollStatement() {
      await poller.poll({ openSession: opened });
      return {
        text: getWholeText(poller.data.statementTexts, opened),
        progress: getStatementProgress(opened, poller.data.parts.openSession!.value.current),
      };
    },
  };
}

test("the open statement's whole text is exact", async () => {
  const { pollStatement } = await openStatement();

  expect(await pollStatement()).toEqual({ text: LONG_SQL, progress: "unchanged" });
});

test("the whole text is fetched only once", async () => {
  const proxy = await startTestProxy(cluster.port);
  const { pollStatement } = await openStatement(proxy);
  await pollStatement();
  proxy.transfers = [];

  await pollStatement();

  expect(countBytes(proxy.transfers)).toBeLessThan(10_000);
});

test("an ended statement keeps its text", async () => {
  const { pollStatement, cancelStatement } = await openStatement();
  await cancelStatement();

  expect(await pollStatement()).toEqual({ text: LONG_SQL, progress: "ended" });
});

test("the session's next statement is never taken for the open one", async () => {
  const { session, pollStatement, cancelStatement } = await openStatement();
  await cancelStatement();
  await startStatement(cluster, session, `${SLEEP_SQL} -- ${"next ".repeat(50)}`);

  expect(await pollStatement()).toEqual({ text: null, progress: "replaced" });
});

test("the text outlives its session", async () => {
  const { pollStatement } = await openStatement();
  await pollStatement();
  await cluster.closeSessions();

  expect(await pollStatement()).toEqual({ text: LONG_SQL, progress: "session-gone" });
});

test.for([
  { colour: "an amber", warnSeconds: 0, expectedText: LONG_SQL },
  { colour: "no green", warnSeconds: 50, expectedText: null },
])("$colour statement in the top five has its text kept", async ({ warnSeconds, expectedText }) => {
  await startActiveSession(cluster, LONG_SQL);
  const poller = await createPoller(cluster, { thresholds: { warnSeconds } });
  await poller.poll();

  const [longest] = (await poller.poll()).activity!.longest;

  expect(getWholeText(poller.data.statementTexts, longest)).toBe(expectedText);
});

test.for([
  { filler: "x", count: QUERY_BUFFER_BYTES, isTruncated: true },
  { filler: "🐘", count: QUERY_BUFFER_BYTES, isTruncated: true },
  { filler: "x", count: QUERY_BUFFER_BYTES - 100, isTruncated: false },
])("truncation of $count × $filler is $isTruncated", async ({ filler, count, isTruncated }) => {
  const { pid } = await startActiveSession(cluster, `${SLEEP_SQL} -- ${filler.repeat(count)}`);
  const poller = await createPoller(cluster);

  const session = await pollSession(poller, pid);

  expect(isTextTruncated(session, poller.data.snapshot!.server.queryBufferBytes)).toBe(isTruncated);
});
