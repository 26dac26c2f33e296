import { buildRecordListSql, type Columns, decodeRecord } from "@/monitor/sql/columns";

export interface SessionCounts {
  total: number;
  active: number;
  idle: number;
  idleInTransaction: number;
  other: number;
  /** Sessions whose state this role may not see. They are part of `other`. */
  hidden: number;
  /** Sessions with track_activities off. They are part of `other`. */
  untracked: number;
  waitingOnStandby: number;
  /** Active sessions by wait_event_type, with `NO_WAIT` for those that report none. */
  activeByWaitType: Record<string, number>;
}

export const NO_WAIT = "none";

interface CountRecord {
  state: string | null;
  waitType: string | null;
  isWaitingOnStandby: boolean | null;
  sessionCount: number;
  visibleCount: number;
}

const COUNT_COLUMNS: Columns<CountRecord> = {
  state: "state",
  waitType: "wait_event_type",
  isWaitingOnStandby: "wait_event='SyncRep'",
  sessionCount: "count(*)",
  visibleCount: "count(backend_start)",
};

export const SESSION_COUNTS_SQL = buildRecordListSql(
  COUNT_COLUMNS,
  `sessions where is_client group by state,wait_event_type,${COUNT_COLUMNS.isWaitingOnStandby}`,
);

function sumSessions(records: CountRecord[]): number {
  return records.reduce((total, { sessionCount }) => total + sessionCount, 0);
}

export function decodeSessionCounts(values: unknown[][]): SessionCounts {
  const records = values.map((record) => decodeRecord(COUNT_COLUMNS, record));
  const countState = (state: string): number =>
    sumSessions(records.filter((record) => record.state === state));

  const activeByWaitType: Record<string, number> = {};
  for (const { state, waitType, sessionCount } of records) {
    const key = waitType ?? NO_WAIT;
    if (state === "active") activeByWaitType[key] = (activeByWaitType[key] ?? 0) + sessionCount;
  }

  const total = sumSessions(records);
  const active = countState("active");
  const idle = countState("idle");
  const idleInTransaction = countState("idle in transaction");
  return {
    total,
    active,
    idle,
    idleInTransaction,
    other: total - active - idle - idleInTransaction,
    hidden: records.reduce((hidden, { visibleCount }) => hidden - visibleCount, total),
    untracked: countState("disabled"),
    waitingOnStandby: sumSessions(records.filter((record) => record.isWaitingOnStandby)),
    activeByWaitType,
  };
}
