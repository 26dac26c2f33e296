import { describe, expect, test } from "vitest";

import { DEFAULT_THRESHOLDS } from "@/constants/thresholds";
import { findClearedFinding } from "@/monitor/findings/cleared-findings";
import { evaluateFindings } from "@/monitor/findings/evaluate-findings";
import { countRequiredStandbys } from "@/monitor/replication/synchronous-findings";
import { createLocks, createSession, createSnapshot } from "@/test/fakes/sample-data";

/** Evaluates consecutive polls, two seconds apart, into a history. */
function evaluatePolls(...polls: object[]) {
  let evaluation = null;
  return polls.map((overrides, index) => {
    const snapshot = createSnapshot({ takenAtMs: index * 2000, ...overrides });
    evaluation = evaluateFindings(snapshot, DEFAULT_THRESHOLDS, evaluation);
    return { ...snapshot, findings: evaluation.findings };
  });
}

function listKinds(...polls: object[]) {
  return evaluatePolls(...polls).map(({ findings }) => findings.map(({ kind }) => kind).join());
}

function createLagPoll(megabytes: number, overrides = {}) {
  const stream = {
    key: "west",
    application: "west",
    lagBytes: megabytes * 1024 ** 2,
    replayLagSec: 1,
    ...overrides,
  };
  return { streams: { replicas: [stream], hiddenCount: 0 } };
}

describe("ranking", () => {
  test("a blocker outranks the connection shortage that it causes", () => {
    expect(listKinds({ locks: createLocks(createSession()), connectionCount: 99 })).toEqual([
      "blocking,connections",
    ]);
  });

  test("a critical finding outranks an unrelated warning", () => {
    const activity = { overdueQueries: [createSession({ pid: 7 })] };

    expect(listKinds({ locks: createLocks(createSession()), activity })).toEqual([
      "long-query,blocking",
    ]);
  });

  test("a blocker that is also long idle is named once, as critical", () => {
    const session = createSession({ state: "idle in transaction" });

    const [{ findings }] = evaluatePolls({
      locks: createLocks(session),
      activity: { overdueTransactions: [session] },
    });

    expect(findings).toMatchObject([{ title: "pid 4182 blocks 1 session", severity: "critical" }]);
  });
});

describe("stability", () => {
  test("a brief lock wait is no finding", () => {
    expect(listKinds({ locks: createLocks(createSession(), { waitSec: 0.5 }) })).toEqual([""]);
  });

  test("a long statement that has just met a young transaction's lock is no blocking finding", () => {
    expect(
      listKinds({ locks: createLocks(createSession({ xactAgeSec: 0.01 }), { waitSec: 40 }) }),
    ).toEqual([""]);
  });

  test("connections that hover around the threshold do not flicker", () => {
    const polls = [88, 90, 88, 90, 70].map((connectionCount) => ({ connectionCount }));

    expect(listKinds(...polls)).toEqual(["", "connections", "connections", "connections", ""]);
  });

  test("a one-poll lag spike is no finding", () => {
    expect(listKinds(...[0, 40, 0].map((megabytes) => createLagPoll(megabytes)))).toEqual([
      "",
      "",
      "",
    ]);
  });

  test("lag that hovers around the threshold does not flicker", () => {
    const polls = [0, 17, 17, 15, 17, 1].map((megabytes) => createLagPoll(megabytes));

    expect(listKinds(...polls)).toEqual(["", "", "replica-lag", "replica-lag", "replica-lag", ""]);
  });

  test("a long query stays a finding through a moment's wait", () => {
    const longest = [createSession()];

    expect(
      listKinds({ activity: { longest, overdueQueries: longest } }, { activity: { longest } }),
    ).toEqual(["long-query", "long-query"]);
  });
});

describe("a cleared finding", () => {
  const blockedPoll = { locks: createLocks(createSession()) };

  test("is reported with the time of the first poll without it", () => {
    expect(findClearedFinding(evaluatePolls(blockedPoll, {}, {}))).toMatchObject({
      finding: { kind: "blocking" },
      clearedAtMs: 2000,
    });
  });

  test("is forgotten after a minute", () => {
    expect(findClearedFinding(evaluatePolls(blockedPoll, ...new Array(40).fill({})))).toBeNull();
  });

  test("is not claimed when its subject has become unreadable", () => {
    expect(findClearedFinding(evaluatePolls(blockedPoll, { locks: undefined }))).toBeNull();
  });

  test("is not claimed when a vanished replica is dismissed", () => {
    const vanishedPoll = createLagPoll(0, { health: "down", vanishedAtUs: 1 });

    expect(findClearedFinding(evaluatePolls(vanishedPoll, {}))).toBeNull();
  });

  test("is not claimed when a lagging replica disconnects", () => {
    const vanishedPoll = createLagPoll(0, { health: "down", vanishedAtUs: 1 });

    expect(findClearedFinding(evaluatePolls(createLagPoll(40), vanishedPoll))).toBeNull();
  });
});

test.for([
  ["", 0],
  ["east, west", 1],
  ["*", 1],
  ["2 (east, west)", 2],
  ["ANY 3(*)", 3],
])("synchronous_standby_names = '%s' needs %i", ([names, expectedCount]) => {
  expect(countRequiredStandbys(names)).toBe(expectedCount);
});
