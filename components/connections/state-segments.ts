import type { Tone } from "@/components/ui/typography";
import { countOtherSessions, type StateCounts } from "@/monitor/sessions/session-counts";

export function listStateSegments(
  counts: StateCounts,
): { label: string; tone: Tone; value: number }[] {
  return [
    { label: "Active", tone: "info", value: counts.active },
    { label: "Idle", tone: "muted", value: counts.idle },
    { label: "Idle in transaction", tone: "warning", value: counts.idleInTransaction },
    { label: "Other", tone: "ink", value: countOtherSessions(counts) },
  ];
}
