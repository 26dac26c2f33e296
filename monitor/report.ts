import {
  formatCount,
  formatDuration,
  formatInteger,
  formatNumber,
  joinDetails,
} from "@/utils/format";
import { maskSql } from "@/utils/sql/mask";

import { listUnseenSubjects } from "./findings/unseen-subjects";
import {
  formatBlockerName,
  formatHeldLock,
  formatRequestedLock,
  formatRowTitle,
} from "./locks/lock-text";
import type { LockTree } from "./locks/lock-tree";
import { formatLag, getStreamName } from "./replication/replica-stream";
import { formatRetention } from "./replication/slots";
import type { Session } from "./sessions/session";
import { countOtherSessions } from "./sessions/session-counts";
import type { Snapshot } from "./snapshot";

const UNSEEN = "Cannot be seen";
const INDENT = "  ";

function formatMaskedQuery(session: Session | null): string | null {
  return session && maskSql(session.preview);
}

function listFindingLines(snapshot: Snapshot): string[] {
  const lines = snapshot.findings.map(
    ({ severity, title, detail }) => `[${severity}] ${title}: ${detail}`,
  );
  const unseenSubjects = listUnseenSubjects(snapshot);
  return unseenSubjects.length > 0 ? [...lines, `Cannot see ${unseenSubjects.join(", ")}`] : lines;
}

function listCountLines({ activity, throughput, server }: Snapshot): string[] {
  const tpsLine = `Transactions per second: ${formatNumber(throughput?.rates.tps)}`;
  if (!activity) return [tpsLine, `Connections: ${UNSEEN}`];
  const { total, active, idle, idleInTransaction } = activity.counts;
  const other = countOtherSessions(activity.counts);
  return [
    tpsLine,
    `Connections: ${formatInteger(total)} of ${formatInteger(server.connectionLimit)} ` +
      `(${active} active, ${idle} idle, ${idleInTransaction} idle in transaction, ${other} other)`,
  ];
}

function listTreeLines(tree: LockTree): string[] {
  const { root, blockedCount, otherRoots, rows } = tree;
  const rootLine = joinDetails([
    `${formatBlockerName(root)} blocks ${blockedCount}`,
    otherRoots.length > 0 && `with ${formatCount(otherRoots.length, "other")}`,
    root.session?.state,
    `holds ${formatHeldLock(tree)}`,
    formatMaskedQuery(root.session),
  ]);
  const rowLines = rows.map((row) => {
    const wait = `waiting ${formatDuration(row.group.waitSec)} for ${formatRequestedLock(row.group)}`;
    return (
      INDENT.repeat(row.depth) +
      joinDetails([formatRowTitle(row), wait, formatMaskedQuery(row.session)])
    );
  });
  return [rootLine, ...rowLines];
}

function listLockLines({ locks }: Snapshot): string[] {
  if (!locks) return [UNSEEN];
  if (locks.waiterCount === 0) return [];
  return [
    `${formatCount(locks.waiterCount, "session")} waiting`,
    ...locks.trees.flatMap(listTreeLines),
  ];
}

function formatQueryLine(session: Session): string {
  const { pid, durationSec, state, user, database, application } = session;
  return joinDetails([
    `pid ${pid}`,
    formatDuration(durationSec),
    state,
    user,
    database,
    application,
    formatMaskedQuery(session),
  ]);
}

function listReplicationLines({ streams, slots = [], server, receiver }: Snapshot): string[] {
  const receiverLine = joinDetails([`Receiver: ${receiver?.state ?? UNSEEN}`, receiver?.upstream]);
  const streamLines = streams?.replicas.map((stream) =>
    joinDetails([
      getStreamName(stream),
      stream.health,
      stream.state,
      stream.syncState,
      `lag ${formatLag(stream)}`,
    ]),
  );
  return [
    ...(server.isStandby ? [receiverLine] : []),
    ...(streamLines && streams?.hiddenCount === 0 ? streamLines : [UNSEEN]),
    ...slots.map(
      (slot) =>
        `Slot ${slot.name} (${slot.isActive ? "active" : "inactive"}) ${formatRetention(slot)}`,
    ),
  ];
}

/** A name with a line break must not add lines of its own to the report. */
function removeControlCharacters(line: string): string {
  return line.replace(/[\u0000-\u001f\u007f-\u009f\u2028\u2029]/g, " ");
}

/** A plain-text summary for an incident channel, with SQL literals and comments masked. */
export function createReport(snapshot: Snapshot, serverName: string, versionLabel: string): string {
  const sections = {
    Findings: listFindingLines(snapshot),
    Counts: listCountLines(snapshot),
    "Blocking tree": listLockLines(snapshot),
    "Longest queries": snapshot.activity?.longest.map(formatQueryLine) ?? [UNSEEN],
    Replication: listReplicationLines(snapshot),
  };
  const role = snapshot.server.isStandby ? "standby" : "primary";
  return [
    `Tuskwatch report: ${serverName}`,
    joinDetails([new Date(snapshot.takenAtMs).toISOString(), `PostgreSQL ${versionLabel}`, role]),
    ...Object.entries(sections).flatMap(([title, lines]) => [
      "",
      title,
      ...(lines.length > 0 ? lines : ["None"]).map((line) => INDENT + line),
    ]),
  ]
    .map(removeControlCharacters)
    .join("\n");
}
