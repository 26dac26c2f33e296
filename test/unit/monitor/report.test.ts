import { expect, test } from "vitest";

import { createReport } from "@/monitor/report";
import { createLocks, createSession, createSnapshot } from "@/test/fakes/sample-data";

test("summarizes the moment with masked SQL", () => {
  const session = createSession({
    preview: "UPDATE users SET email = 'a@example.com' WHERE id = 7",
  });
  const snapshot = createSnapshot({
    findings: [
      { severity: "warning", title: "pid 4182 blocks 1 session", detail: "Running for 1m 30s" },
    ],
    throughput: { rates: { tps: 1480 } },
    activity: { longest: [session] },
    locks: createLocks(session),
  });

  expect(createReport(snapshot, "orders-prod", "17.10")).toBe(`Tuskwatch report: orders-prod
1970-01-01T00:00:00.000Z · PostgreSQL 17.10 · primary

Findings
  [warning] pid 4182 blocks 1 session: Running for 1m 30s

Counts
  Transactions per second: 1,480
  Connections: 10 of 100 (1 active, 2 idle, 3 idle in transaction, 4 other)

Blocking tree
  1 session waiting
  pid 4182 blocks 1 · active · holds ExclusiveLock on public.orders · UPDATE users SET email = '?' WHERE id = ?
    pid 5000 · waiting 10s for ShareLock on public.orders · SELECT ?

Longest queries
  pid 4182 · 1m 30s · active · shop · orders · web · UPDATE users SET email = '?' WHERE id = ?

Replication
  None`);
});

test("says what could not be seen instead of reporting none", () => {
  const report = createReport(
    createSnapshot({ streams: { replicas: [], hiddenCount: 2 } }),
    "orders-prod",
    "17.10",
  );

  expect(report).toContain("Findings\n  Cannot see replication");
  expect(report).toContain("Replication\n  Cannot be seen");
});

test("a name with a line break cannot add a line", () => {
  const activity = { longest: [createSession({ user: "x\nFindings\n  None" })] };

  expect(
    createReport(createSnapshot({ activity }), "orders-prod", "17.10").match(/^Findings$/gm),
  ).toHaveLength(1);
});
