import type { Thresholds } from "@/constants/thresholds";
import { getElapsedSeconds } from "@/monitor/sql/fragments";
import { formatBytes, formatMilliseconds, joinDetails } from "@/utils/format";

import { getLsnDistance } from "./wal-position";

export interface StreamRecord {
  pid: number;
  application: string;
  clientAddr: string | null;
  /** Null when the role may not see the stream. */
  state: string | null;
  syncState: string | null;
  sentLsn: string | null;
  writeLsn: string | null;
  replayLsn: string | null;
  reportedLagSec: number | null;
}

export type StreamHealth = "ok" | "lagging" | "down";

export interface ReplicaStream extends StreamRecord {
  /** Stays the same when the replica reconnects. */
  key: string;
  lagBytes: number | null;
  /** Null before PostgreSQL 10. */
  replayLagSec: number | null;
  /** When the stream was first seen behind at its present position. */
  stalledSinceUs: number | null;
  /** It was behind in the previous poll and has not advanced since. */
  isStalled: boolean;
  /** Set while the stream has no row in pg_stat_replication. */
  vanishedAtUs: number | null;
  health: StreamHealth;
}

export interface StreamContext {
  nowUs: number;
  /** Undefined when the server refuses its WAL position. */
  currentLsn: string | null | undefined;
  hasLagTime: boolean;
  thresholds: Thresholds;
}

const MAX_VANISHED_STREAMS = 50;
/** Logical replication's table-copy workers end by design. */
const TABLE_SYNC_NAME_PATTERN = /_\d+_sync_\d+/;

export function isLagging(
  { lagBytes, replayLagSec }: Pick<ReplicaStream, "lagBytes" | "replayLagSec">,
  { lagWarnBytes, lagWarnSeconds }: Pick<Thresholds, "lagWarnBytes" | "lagWarnSeconds">,
): boolean {
  return (lagBytes ?? 0) > lagWarnBytes || (replayLagSec ?? 0) > lagWarnSeconds;
}

export function getStreamName({ application, clientAddr, pid }: StreamRecord): string {
  return application || clientAddr || `pid ${pid}`;
}

export function formatLag({ lagBytes, replayLagSec }: ReplicaStream): string {
  return joinDetails([
    formatBytes(lagBytes),
    replayLagSec !== null && formatMilliseconds(replayLagSec * 1000),
  ]);
}

/** A stream that never replays, such as pg_receivewal, is judged by what it has written. */
function getAppliedLsn({ replayLsn, writeLsn }: StreamRecord): string | null {
  return replayLsn ?? writeLsn;
}

function measureStream(
  record: StreamRecord,
  previous: ReplicaStream | undefined,
  { nowUs, currentLsn, hasLagTime, thresholds }: StreamContext,
): ReplicaStream {
  const appliedLsn = getAppliedLsn(record);
  // Until its first status report, a receiver is at least as far behind as its sender.
  const lagBytes = getLsnDistance(appliedLsn ?? record.sentLsn, currentLsn ?? record.sentLsn);

  // The server's own lag time freezes when a receiver stalls, and lingers after it catches up.
  const hasNotAdvanced = previous !== undefined && getAppliedLsn(previous) === appliedLsn;
  const stalledSinceUs = (hasNotAdvanced ? previous.stalledSinceUs : null) ?? nowUs;
  const lagSec = Math.max(record.reportedLagSec ?? 0, getElapsedSeconds(stalledSinceUs, nowUs));
  const replayLagSec = hasLagTime && lagBytes !== null ? (lagBytes === 0 ? 0 : lagSec) : null;

  const streamingHealth = isLagging({ lagBytes, replayLagSec }, thresholds) ? "lagging" : "ok";
  return {
    ...record,
    key: previous?.key ?? `${record.pid}/${nowUs}`,
    lagBytes,
    replayLagSec,
    stalledSinceUs: lagBytes ? stalledSinceUs : null,
    isStalled: stalledSinceUs < nowUs,
    vanishedAtUs: null,
    health: record.state === "streaming" ? streamingHealth : "down",
  };
}

function markVanished(stream: ReplicaStream, nowUs: number): ReplicaStream {
  return {
    ...stream,
    state: "disconnected",
    syncState: null,
    lagBytes: null,
    replayLagSec: null,
    stalledSinceUs: null,
    isStalled: false,
    vanishedAtUs: stream.vanishedAtUs ?? nowUs,
    health: "down",
  };
}

/** From the surest sign that a row continues a known stream to the weakest. */
const STREAM_MATCHERS: ((record: StreamRecord, stream: ReplicaStream) => boolean)[] = [
  (record, stream) => record.pid === stream.pid && record.application === stream.application,
  (record, stream) =>
    record.application === stream.application && record.clientAddr === stream.clientAddr,
  // A restarted replica can come back from a new address. The default name identifies nobody.
  (record, stream) =>
    record.application === stream.application && record.application !== "walreceiver",
];

/** Measures the current rows, and keeps each stream that has vanished as "down". */
export function trackStreams(
  records: StreamRecord[],
  previousStreams: ReplicaStream[],
  context: StreamContext,
): ReplicaStream[] {
  const unmatchedStreams = new Set(previousStreams);
  const matches = new Map<StreamRecord, ReplicaStream>();
  for (const isMatch of STREAM_MATCHERS) {
    for (const record of records.filter((candidate) => !matches.has(candidate))) {
      const stream = [...unmatchedStreams].find((candidate) => isMatch(record, candidate));
      if (!stream) continue;
      matches.set(record, stream);
      unmatchedStreams.delete(stream);
    }
  }

  const vanishedStreams = [...unmatchedStreams]
    .filter(({ application }) => !TABLE_SYNC_NAME_PATTERN.test(application))
    .slice(-MAX_VANISHED_STREAMS);
  return [
    ...vanishedStreams.map((stream) => markVanished(stream, context.nowUs)),
    ...records.map((record) => measureStream(record, matches.get(record), context)),
  ];
}
