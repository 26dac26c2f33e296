import { createSingleRecordQuery, POLL_INTERVAL_MS, type Subject } from "@/monitor/poll/subject";
import type { Columns } from "@/monitor/sql/columns";
import { getElapsedSeconds, VERSIONS } from "@/monitor/sql/fragments";

interface WalRecord {
  /** On a standby, the greater of the received and the replayed position. */
  currentLsn: string | null;
  /** Null on a primary. */
  replayedLsn: string | null;
}

export interface WalPosition extends WalRecord {
  sampledAtUs: number;
  bytesPerSecond: number | null;
}

/** PostgreSQL 10 renamed xlog to wal and location to lsn. SQL here uses the newer names. */
export function adaptWalNames(sql: string, versionNumber: number): string {
  if (versionNumber >= VERSIONS.v10) return sql;
  return sql.replaceAll("_wal_", "_xlog_").replaceAll("_lsn", "_location");
}

function parseLsn(lsn: string): bigint {
  const [high, low = ""] = lsn.split("/");
  return BigInt(`0x${high}${low.padStart(8, "0")}`);
}

/** Bytes from `startLsn` to `endLsn`, clamped because the two are read at different instants. */
export function getLsnDistance(
  startLsn: string | null | undefined,
  endLsn: string | null | undefined,
): number | null {
  if (!startLsn || !endLsn) return null;
  return Math.max(0, Number(parseLsn(endLsn) - parseLsn(startLsn)));
}

function getColumns(versionNumber: number): Columns<WalRecord> {
  const currentLsn = `case when pg_is_in_recovery()
    then greatest(pg_last_wal_receive_lsn(),pg_last_wal_replay_lsn()) else pg_current_wal_lsn() end`;
  const replayedLsn = "case when pg_is_in_recovery() then pg_last_wal_replay_lsn() end";
  return {
    currentLsn: adaptWalNames(currentLsn, versionNumber),
    replayedLsn: adaptWalNames(replayedLsn, versionNumber),
  };
}

export const walPositionSubject: Subject<WalPosition> = {
  isOftenRefused: true,
  getIntervalMs: () => POLL_INTERVAL_MS,
  createQuery: ({ versionNumber, previous, previousServer }) =>
    createSingleRecordQuery(getColumns(versionNumber), null, (record, { nowUs }) => {
      const baseline = previousServer ? previous.walPosition : undefined;
      const bytes = getLsnDistance(baseline?.currentLsn, record.currentLsn);
      const seconds = getElapsedSeconds(baseline?.sampledAtUs ?? nowUs, nowUs);
      const bytesPerSecond = bytes !== null && seconds > 0 ? bytes / seconds : null;
      return { ...record, sampledAtUs: nowUs, bytesPerSecond };
    }),
};
