import { expect, test } from "vitest";

import { DEFAULT_THRESHOLDS } from "@/constants/thresholds";
import { trackStreams } from "@/monitor/replication/replica-stream";

const CONTEXT = {
  nowUs: 0,
  currentLsn: "1/1000000",
  hasLagTime: true,
  thresholds: DEFAULT_THRESHOLDS,
};

function trackPolls(...polls: object[][]) {
  const defaults = {
    pid: 1,
    application: "west",
    clientAddr: "192.0.2.1",
    state: "streaming",
    replayLsn: "1/1000000",
  };
  return polls.reduce(
    (streams, rows) =>
      trackStreams(
        rows.map((row) => ({ ...defaults, ...row })),
        streams,
        CONTEXT,
      ),
    [],
  );
}

test.for([
  { case: "exactly 16 MB behind", row: { replayLsn: "1/0" }, health: "ok" },
  {
    case: "one byte more, across a 4 GB boundary",
    row: { replayLsn: "0/FFFFFFFF" },
    health: "lagging",
  },
  { case: "31 s behind", row: { replayLsn: "1/FFFF00", reportedLagSec: 31 }, health: "lagging" },
  { case: "caught up with a lingering lag time", row: { reportedLagSec: 31 }, health: "ok" },
  { case: "catching up", row: { state: "catchup" }, health: "down" },
])("a replica that is $case is $health", ({ row, health }) => {
  expect(trackPolls([row])).toMatchObject([{ health }]);
});

test("a named replica that returns from a new address is the same stream", () => {
  expect(trackPolls([{}], [], [{ pid: 2, clientAddr: "192.0.2.9" }])).toMatchObject([
    { pid: 2, health: "ok" },
  ]);
});

test("of two replicas with the same name and address, the one that left is down", () => {
  expect(trackPolls([{ pid: 1 }, { pid: 2 }], [{ pid: 2 }])).toMatchObject([
    { pid: 1, health: "down" },
    { pid: 2, health: "ok" },
  ]);
});

test("a finished table-copy worker is not a vanished replica", () => {
  expect(trackPolls([{ application: "pg_16394_sync_16385_7123" }], [])).toEqual([]);
});
