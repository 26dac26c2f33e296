import type { Thresholds } from "@/constants/thresholds";
import { findBlockers } from "@/monitor/locks/lock-findings";
import { findWraparoundRisk } from "@/monitor/maintenance/wraparound-findings";
import { findInactiveSlots, findReplicaProblems } from "@/monitor/replication/replica-findings";
import { findLostUpstream, findPausedReplay } from "@/monitor/replication/standby-findings";
import { findSynchronousWaits } from "@/monitor/replication/synchronous-findings";
import {
  findConnectionShortage,
  findIdleTransactions,
  findLongQueries,
} from "@/monitor/sessions/session-findings";
import type { Observation } from "@/monitor/snapshot";

import {
  type Finding,
  FINDING_KINDS,
  type FindingKind,
  type FindingRule,
  getFindingId,
} from "./finding";

const RULES: FindingRule[] = [
  findBlockers,
  findLongQueries,
  findIdleTransactions,
  findConnectionShortage,
  findReplicaProblems,
  findInactiveSlots,
  findSynchronousWaits,
  findPausedReplay,
  findLostUpstream,
  findWraparoundRisk,
];

/** A cause that is only a warning still ranks above a critical symptom. */
const SYMPTOMS: Partial<Record<FindingKind, FindingKind>> = {
  blocking: "connections",
  "inactive-slot": "wraparound",
};

export interface Evaluation {
  /** Most important first. */
  findings: Finding[];
  /** The IDs of everything that the rules raised, confirmed or not. */
  candidateIds: string[];
}

function rankFindings(findings: Finding[]): Finding[] {
  const criticalKinds = findings
    .filter(({ severity }) => severity === "critical")
    .map(({ kind }) => kind);
  const getRank = ({ kind, severity }: Finding): number => {
    const isUrgent =
      severity === "critical" || criticalKinds.some((other) => other === SYMPTOMS[kind]);
    return FINDING_KINDS.indexOf(kind) + (isUrgent ? 0 : FINDING_KINDS.length);
  };
  return [...findings].sort((left, right) => getRank(left) - getRank(right));
}

/** A blocker is named once, with the severity of anything else that was found about it. */
function mergeBlockerFindings(findings: Finding[]): Finding[] {
  return findings.flatMap((finding) => {
    const duplicate = findings.find(
      (other) => other !== finding && other.pid !== undefined && other.pid === finding.pid,
    );
    if (!duplicate) return finding;
    return finding.kind === "blocking" ? { ...finding, severity: duplicate.severity } : [];
  });
}

/** `previous` is null for a first reading, which has no earlier poll to confirm a finding. */
export function evaluateFindings(
  observation: Observation,
  thresholds: Thresholds,
  previous: Evaluation | null,
): Evaluation {
  const shownIds = previous?.findings.map(getFindingId) ?? [];
  const isShown = (kind: FindingKind, subjectId: string): boolean =>
    shownIds.includes(getFindingId({ kind, subjectId }));

  const candidates = RULES.flatMap((rule) => rule(observation, { thresholds, isShown }));
  const confirmedFindings = candidates.filter(
    (finding) =>
      !finding.needsConfirmation ||
      !previous ||
      previous.candidateIds.includes(getFindingId(finding)),
  );
  return {
    findings: rankFindings(mergeBlockerFindings(confirmedFindings)),
    candidateIds: candidates.map(getFindingId),
  };
}
