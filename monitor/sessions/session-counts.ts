import { buildRecordListSql, type Columns, decodeRecord } from "@/monitor/sql/columns";

/** "CPU" is an active session that reports no wait. "Other" holds the remaining wait types. */
export const WAIT_CLASSES = ["CPU", "IO", "Lock", "LWLock", "Client", "Other"] as const;
export type WaitClass = (typeof WAIT_CLASSES)[number];

export interface StateCounts {
  total: number;
  active: number;
  idle: number;
  idleInTransaction: number;
}

export interface SessionCounts extends StateCounts {
  /** Sessions whose state this role may not see. They count as "other". */
  hidden: number;
  /** Sessions with track_activities off. They count as "other". */
  untracked: number;
  waitingOnStandby: number;
  /** Includes the server's own processes, such as a standby's replay. */
  waitingOnLocks: number;
  activeByWaitClass: Record<WaitClass, number>;
}

interface CountRecord {
  isClient: boolean | null;
  state: string | null;
  waitType: string | null;
  isWaitingOnStandby: boolean | null;
  sessionCount: number;
  visibleCount: number;
}

const COUNT_COLUMNS: Columns<CountRecord> = {
  isClient: "is_client",
  state: "state",
  waitType: "wait_event_type",
  isWaitingOnStandby: "wait_event='SyncRep'",
  sessionCount: "count(*)",
  visibleCount: "count(backend_start)",
};

export const SESSION_COUNTS_SQL = buildRecordListSql(
  COUNT_COLUMNS,
  `sessions where is_client or wait_event_type='Lock'
   group by is_client,state,wait_event_type,${COUNT_COLUMNS.isWaitingOnStandby}`,
);

function sumSessions(records: CountRecord[]): number {
  return records.reduce((total, { sessionCount }) => total + sessionCount, 0);
}

function getWaitClass(waitType: string | null): WaitClass {
  if (waitType === null) return "CPU";
  // PostgreSQL 9.6 splits LWLock into LWLockNamed and LWLockTranche.
  return WAIT_CLASSES.find((waitClass) => waitType.startsWith(waitClass)) ?? "Other";
}

export function countOtherSessions({
  total,
  active,
  idle,
  idleInTransaction,
}: StateCounts): number {
  return total - active - idle - idleInTransaction;
}

export function decodeSessionCounts(values: unknown[][]): SessionCounts {
  const allRecords = values.map((record) => decodeRecord(COUNT_COLUMNS, record));
  const records = allRecords.filter(({ isClient }) => isClient);
  const countState = (state: string): number =>
    sumSessions(records.filter((record) => record.state === state));

  const activeByWaitClass = { CPU: 0, IO: 0, Lock: 0, LWLock: 0, Client: 0, Other: 0 };
  for (const { state, waitType, sessionCount } of records) {
    if (state === "active") activeByWaitClass[getWaitClass(waitType)] += sessionCount;
  }

  const total = sumSessions(records);
  return {
    total,
    active: countState("active"),
    idle: countState("idle"),
    idleInTransaction: countState("idle in transaction"),
    hidden: records.reduce((hidden, { visibleCount }) => hidden - visibleCount, total),
    untracked: countState("disabled"),
    waitingOnStandby: sumSessions(records.filter((record) => record.isWaitingOnStandby)),
    waitingOnLocks: sumSessions(allRecords.filter(({ waitType }) => waitType === "Lock")),
    activeByWaitClass,
  };
}
