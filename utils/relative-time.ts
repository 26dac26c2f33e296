import { formatDistanceStrict } from "date-fns/formatDistanceStrict";

const MINUTE_MS = 60_000;

/** "just now", "3 min ago", "2 days ago". */
export function formatRelativeTime(timeMs: number, nowMs: number): string {
  if (nowMs - timeMs < MINUTE_MS) return "just now";
  return formatDistanceStrict(timeMs, nowMs, { addSuffix: true, roundingMethod: "floor" }).replace(
    /minutes?/,
    "min",
  );
}
