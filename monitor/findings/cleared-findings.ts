import type { History } from "@/monitor/history";
import type { Snapshot } from "@/monitor/snapshot";

import { type Finding, getFindingId } from "./finding";
import { listUnseenSubjects } from "./unseen-subjects";

const DISPLAY_DURATION_MS = 60_000;

export interface ClearedFinding {
  finding: Finding;
  clearedAtMs: number;
}

/** A replica's finding also goes when it disconnects or is dismissed, and neither is a recovery. */
function hasRecovered({ kind, subjectId }: Finding, { streams }: Snapshot): boolean {
  if (kind !== "replica-down" && kind !== "replica-lag") return true;
  return streams?.replicas.some(({ key, health }) => key === subjectId && health === "ok") ?? false;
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
      return hasRecovered(finding, latest) ? { finding, clearedAtMs } : null;
    }
    clearedAtMs = takenAtMs;
  }
  return null;
}
