import type { History } from "@/monitor/history";

import { type Finding, getFindingId } from "./finding";
import { listUnseenSubjects } from "./unseen-subjects";

const DISPLAY_DURATION_MS = 60_000;

export interface ClearedFinding {
  finding: Finding;
  clearedAtMs: number;
}

/** The top finding that went away most recently, which tells the operator that a fix worked. */
export function findClearedFinding(history: History): ClearedFinding | null {
  const [latest, ...earlierSnapshots] = [...history].reverse();
  // A finding also disappears when its subject can no longer be seen, and that is no fix.
  if (!latest || listUnseenSubjects(latest).length > 0) return null;

  const currentIds = latest.findings.map(getFindingId);
  let clearedAtMs = latest.takenAtMs;
  for (const { findings, takenAtMs } of earlierSnapshots) {
    if (latest.takenAtMs - clearedAtMs > DISPLAY_DURATION_MS) break;
    const [finding] = findings;
    if (finding && !currentIds.includes(getFindingId(finding))) {
      // A lagging replica that disconnects has a new finding, and has not recovered.
      const hasSuccessor = latest.findings.some(
        ({ subjectId }) => subjectId !== "" && subjectId === finding.subjectId,
      );
      return hasSuccessor ? null : { finding, clearedAtMs };
    }
    clearedAtMs = takenAtMs;
  }
  return null;
}
