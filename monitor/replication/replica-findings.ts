import type { Finding, FindingRule, RuleContext } from "@/monitor/findings/finding";
import { formatBytes, formatDuration, joinDetails } from "@/utils/format";

import { getStreamName, isLagging, type ReplicaStream } from "./replica-stream";
import { createDropSlotSql, formatRetention } from "./slots";
import { getLsnDistance } from "./wal-position";

const LAG_CLEAR_RATIO = 0.5;
const CRITICAL_RETAINED_BYTES = 10 * 1024 ** 3;

function createDownFinding(stream: ReplicaStream): Finding {
  const hasVanished = stream.vanishedAtUs !== null;
  return {
    kind: "replica-down",
    subjectId: stream.key,
    severity: hasVanished ? "critical" : "warning",
    title: `Replica ${getStreamName(stream)} ${hasVanished ? "has disconnected" : "is not streaming"}`,
    detail: hasVanished
      ? joinDetails(["It was streaming earlier", stream.clientAddr])
      : `State ${stream.state} · ${formatBytes(stream.lagBytes)} behind`,
    evidence: { view: "replication" },
    needsConfirmation: !hasVanished,
  };
}

function describeLagCause({ lagBytes, replayLsn, writeLsn }: ReplicaStream): string {
  const unreplayedBytes = getLsnDistance(replayLsn, writeLsn) ?? 0;
  return unreplayedBytes > (lagBytes ?? 0) / 2
    ? "Its replay is paused or slow"
    : "Its receiver is stalled or slow";
}

function createLagFinding(stream: ReplicaStream, context: RuleContext): Finding | null {
  const ratio = context.isShown("replica-lag", stream.key) ? LAG_CLEAR_RATIO : 1;
  const lagWarnBytes = context.thresholds.lagWarnBytes * ratio;
  const lagWarnSeconds = context.thresholds.lagWarnSeconds * ratio;
  if (!isLagging(stream, { lagWarnBytes, lagWarnSeconds })) return null;
  return {
    kind: "replica-lag",
    subjectId: stream.key,
    severity: "warning",
    title: `Replica ${getStreamName(stream)} is ${formatBytes(stream.lagBytes)} behind`,
    detail: joinDetails([
      describeLagCause(stream),
      stream.replayLagSec !== null && formatDuration(stream.replayLagSec),
    ]),
    evidence: { view: "replication" },
    needsConfirmation: true,
  };
}

export const findReplicaProblems: FindingRule = ({ streams }, context) =>
  (streams?.replicas ?? []).flatMap((stream) =>
    stream.health === "down"
      ? createDownFinding(stream)
      : (createLagFinding(stream, context) ?? []),
  );

export const findInactiveSlots: FindingRule = ({ slots = [] }, { thresholds }) =>
  slots
    .filter((slot) => !slot.isActive && (slot.retainedBytes ?? 0) > thresholds.lagWarnBytes)
    .map((slot) => ({
      kind: "inactive-slot",
      subjectId: slot.name,
      severity: (slot.retainedBytes ?? 0) >= CRITICAL_RETAINED_BYTES ? "critical" : "warning",
      title: `Slot ${slot.name} is inactive`,
      detail: `It ${formatRetention(slot)}`,
      evidence: { view: "replication" },
      advice: {
        text:
          "The disk fills until its consumer returns. If the consumer is gone for good, drop " +
          "the slot. It would then need a fresh copy of the data.",
        sql: createDropSlotSql(slot.name),
      },
    }));
