import type { Thresholds } from "@/constants/thresholds";
import type { Session } from "@/monitor/sessions/session";
import type { Observation } from "@/monitor/snapshot";

/** In order of rank among findings of the same severity: causes come before their symptoms. */
export const FINDING_KINDS = [
  "synchronous-standby",
  "blocking",
  "standby-paused",
  "standby-disconnected",
  "replica-down",
  "connections",
  "replica-lag",
  "inactive-slot",
  "idle-transaction",
  "wraparound",
  "long-query",
] as const;

export type FindingKind = (typeof FINDING_KINDS)[number];

export type Evidence =
  | { view: "locks" | "replication" | "maintenance" }
  | { view: "session"; session: Session }
  | { view: "application"; name: string };

export interface Finding {
  kind: FindingKind;
  /** What the finding is about, such as a pid. With `kind`, it identifies it across polls. */
  subjectId: string;
  /** The session at fault, where there is one. */
  pid?: number;
  severity: "warning" | "critical";
  title: string;
  detail: string;
  evidence: Evidence;
  /** What to do where the app should not act itself. */
  advice?: { text: string; sql: string };
  /** The condition can be a one-poll spike, so it is shown only if the next poll has it too. */
  needsConfirmation?: boolean;
}

export interface RuleContext {
  thresholds: Thresholds;
  /** Lets a rule clear at a lower level than it was raised at, so that it does not flicker. */
  isShown(kind: FindingKind, subjectId: string): boolean;
}

export type FindingRule = (observation: Observation, context: RuleContext) => Finding[];

export function getFindingId({ kind, subjectId }: Pick<Finding, "kind" | "subjectId">): string {
  return `${kind}/${subjectId}`;
}
