import { POLL_INTERVAL_MS } from "./poll/subject";
import type { Snapshot } from "./snapshot";

export const HISTORY_LENGTH = 150;
const HISTORY_DURATION_MS = HISTORY_LENGTH * POLL_INTERVAL_MS;

/** The last five minutes of snapshots, oldest first. It lives only in memory. */
export type History = readonly Snapshot[];

export function appendSnapshot(history: History, snapshot: Snapshot): History {
  const cutoffMs = snapshot.takenAtMs - HISTORY_DURATION_MS;
  return [...history.filter(({ takenAtMs }) => takenAtMs > cutoffMs), snapshot].slice(
    -HISTORY_LENGTH,
  );
}

export function findNearestSnapshot(history: History, timeMs: number): Snapshot | null {
  const getDistance = (snapshot: Snapshot): number => Math.abs(snapshot.takenAtMs - timeMs);
  return history.reduce<Snapshot | null>(
    (nearest, snapshot) =>
      nearest && getDistance(nearest) <= getDistance(snapshot) ? nearest : snapshot,
    null,
  );
}
