import type { Session } from "@/monitor/sessions/session";

export type SignalKind = "cancel" | "terminate";

export type SignalOutcome =
  /** The signal was sent, and the statement or session was then seen to have ended. */
  | "confirmed"
  | "unconfirmed"
  /** The cancel was sent to a session whose state this role cannot see. */
  | "unverifiable"
  | "gone"
  | "statement-ended"
  | "not-permitted"
  | "failed"
  | "not-sent"
  /** The connection was lost after sending. The signal is never sent again. */
  | "unknown"
  | "watch-only";

export interface SignalResult {
  session: Session;
  outcome: SignalOutcome;
  serverReason: string | null;
}

export function formatSignalOutcome(kind: SignalKind, outcome: SignalOutcome): string {
  const isCancel = kind === "cancel";
  const messages: Record<SignalOutcome, string> = {
    confirmed: isCancel ? "Query cancelled" : "Session terminated",
    unconfirmed: `Signal sent, but the ${isCancel ? "query" : "session"} has not ended yet`,
    unverifiable: "Cancel sent. This role cannot see whether the query ended",
    gone: "Process already gone",
    "statement-ended": "That query has already ended, so nothing was cancelled",
    "not-permitted": "Not permitted: requires superuser or pg_signal_backend",
    failed: "The server could not send the signal",
    "not-sent": "Not connected, so nothing was sent",
    unknown: "Connection lost, so the outcome is unknown",
    "watch-only": "This server is watch only, so nothing was sent",
  };
  return messages[outcome];
}
