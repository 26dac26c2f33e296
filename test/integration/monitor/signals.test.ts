import { expect, test } from "vitest";

import { type Login, LOGINS } from "@/dev/postgres/logins";
import { signalSessions } from "@/monitor/actions/signal-sessions";
import type { Session } from "@/monitor/sessions/session";
import { connectClient, createPoller } from "@/test/support/clients";
import { startFileCluster } from "@/test/support/clusters";
import {
  pollSession,
  SLEEP_SQL,
  startActiveSession,
  startStatement,
  startTransaction,
} from "@/test/support/sessions";

const cluster = await startFileCluster();

async function readSession(pid: number, login?: Login) {
  return pollSession(await createPoller(cluster, { login }), pid);
}

async function sendSignal(kind: "cancel" | "terminate", session: Session, login?: Login) {
  const [result] = await signalSessions(await connectClient(cluster, { login }), kind, [session]);
  return result;
}

function selectState(pid: number) {
  return cluster.selectValue(`select state from pg_stat_activity where pid = ${pid}`);
}

test("cancel ends the statement and keeps the session", async () => {
  const { pid, result } = await startActiveSession(cluster);

  expect(await sendSignal("cancel", await readSession(pid))).toMatchObject({
    outcome: "confirmed",
  });
  expect(await result).toMatchObject({ code: "57014" });
  expect(await selectState(pid)).toBe("idle");
});

test("terminate ends the session", async () => {
  const { pid } = await startTransaction(cluster);

  expect(await sendSignal("terminate", await readSession(pid))).toMatchObject({
    outcome: "confirmed",
  });
  expect(await selectState(pid)).toBeUndefined();
});

test("cancel does not reach the session's next statement", async () => {
  const { pid, session, result } = await startActiveSession(cluster);
  const shown = await readSession(pid);
  await cluster.runSql(`select pg_cancel_backend(${pid})`);
  await result;
  await startStatement(cluster, session);

  expect(await sendSignal("cancel", shown)).toMatchObject({ outcome: "statement-ended" });
  expect(await selectState(pid)).toBe("active");
});

test("terminate does not reach another session with the same pid", async () => {
  const { pid } = await startActiveSession(cluster);
  const current = await readSession(pid);
  const earlierSession = { ...current, backendStartUs: current.backendStartUs! - 1 };

  expect(await sendSignal("terminate", earlierSession)).toMatchObject({ outcome: "gone" });
  expect(await selectState(pid)).toBe("active");
});

test("cancel on an idle transaction does not claim success", async () => {
  const { pid } = await startTransaction(cluster);

  expect(await sendSignal("cancel", await readSession(pid))).toMatchObject({
    outcome: "statement-ended",
  });
});

test("a session that has already ended is reported as gone", async () => {
  const shown = await readSession((await startActiveSession(cluster)).pid);
  await cluster.closeSessions();

  expect(await sendSignal("cancel", shown)).toMatchObject({ outcome: "gone" });
});

test("a statement that survives the cancel is not reported as cancelled", async () => {
  const { pid } = await startActiveSession(
    cluster,
    "do $$ begin perform pg_sleep(120); exception when query_canceled then perform pg_sleep(120); end $$",
  );

  expect(await sendSignal("cancel", await readSession(pid))).toMatchObject({
    outcome: "unconfirmed",
  });
});

test("a role without the privilege is refused, with the server's reason", async () => {
  const { pid } = await startActiveSession(cluster);

  const result = await sendSignal(
    "terminate",
    await readSession(pid, LOGINS.monitor),
    LOGINS.monitor,
  );

  expect(result).toMatchObject({
    outcome: "not-permitted",
    serverReason: expect.stringMatching(/terminate/),
  });
});

test("any role can signal its own sessions", async () => {
  const login = LOGINS.unprivileged;
  const { pid } = await startActiveSession(cluster, SLEEP_SQL, login);

  expect(await sendSignal("cancel", await readSession(pid, login), login)).toMatchObject({
    outcome: "confirmed",
  });
});

test.skipIf(cluster.majorVersion < 9.6)(
  "a refusal in a group does not stop the sessions after it",
  async () => {
    const login = LOGINS.signaller;
    const members = [
      await cluster.openSession(),
      await cluster.openSession(LOGINS.superuser),
      await cluster.openSession(),
    ];
    const shown = await Promise.all(members.map(({ pid }) => readSession(pid, login)));

    const results = await signalSessions(
      await connectClient(cluster, { login }),
      "terminate",
      shown,
    );

    expect(results.map(({ outcome }) => outcome)).toEqual([
      "confirmed",
      "not-permitted",
      "confirmed",
    ]);
  },
);

test.skipIf(cluster.majorVersion < 9.6)(
  "a cancel whose effect is hidden from the role is reported as sent",
  async () => {
    const login = LOGINS.signaller;
    const { pid, result } = await startActiveSession(cluster);

    expect(await sendSignal("cancel", await readSession(pid, login), login)).toMatchObject({
      outcome: "unverifiable",
    });
    expect(await result).toMatchObject({ code: "57014" });
  },
);
