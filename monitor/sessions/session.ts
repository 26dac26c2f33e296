import type { Thresholds } from "@/constants/thresholds";

export interface SessionRecord {
  pid: number;
  userOid: number | null;
  user: string | null;
  database: string | null;
  application: string | null;
  clientAddr: string | null;
  state: string | null;
  waitEventType: string | null;
  waitEvent: string | null;
  backendType: string | null;
  /** Null exactly when the session is hidden from this role. */
  backendStartUs: number | null;
  xactStartUs: number | null;
  queryStartUs: number | null;
  stateChangeUs: number | null;
  workerCount: number;
  /** Length of the text that the server holds. */
  queryBytes: number;
}

export interface Session extends SessionRecord {
  /** The start of the statement, on one line. */
  preview: string;
  /** The exact text when it is no longer than a preview. */
  shortText: string | null;
  durationSec: number | null;
  xactAgeSec: number | null;
  stateAgeSec: number | null;
}

export type Severity = "ok" | "warning" | "critical";

/** The server cuts at a character boundary, up to three bytes before the terminating NUL. */
const TRUNCATION_MARGIN_BYTES = 4;

export function getDurationSeverity(durationSec: number, thresholds: Thresholds): Severity {
  if (durationSec >= thresholds.critSeconds) return "critical";
  return durationSec >= thresholds.warnSeconds ? "warning" : "ok";
}

export function isHidden(session: SessionRecord): boolean {
  return session.backendStartUs === null;
}

export function isIdle({ state }: Pick<SessionRecord, "state">): boolean {
  return state?.startsWith("idle") ?? false;
}

export function isWaitingOnStandby(session: SessionRecord): boolean {
  return session.waitEvent === "SyncRep";
}

export function isTextTruncated(session: SessionRecord, queryBufferBytes: number): boolean {
  return session.queryBytes >= queryBufferBytes - TRUNCATION_MARGIN_BYTES;
}

/** A pid can be reused, so a session is its pid, its role and its start time. */
export function getSessionKey({ pid, userOid, backendStartUs }: SessionRecord): string {
  return `${pid}/${userOid}/${backendStartUs}`;
}

export function getStatementKey(session: SessionRecord): string {
  return `${getSessionKey(session)}/${session.queryStartUs}`;
}

export type StatementProgress = "unchanged" | "ended" | "replaced" | "session-gone";

/** What became of the statement that was `opened`, given its session's `current` state. */
export function getStatementProgress(opened: Session, current: Session | null): StatementProgress {
  if (!current) return "session-gone";
  if (getStatementKey(current) !== getStatementKey(opened)) return "replaced";
  return isIdle(current) && !isIdle(opened) ? "ended" : "unchanged";
}

export function formatWaitEvent({ waitEventType, waitEvent }: SessionRecord): string | null {
  return waitEvent === null ? null : `${waitEventType}: ${waitEvent}`;
}
