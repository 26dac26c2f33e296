import type { Finding } from "./findings/finding";
import type { Limitations, Readings } from "./poll/readings";
import type { ServerInfo } from "./server/server-info";
import type { Activity } from "./sessions/activity-subject";

type CoreReadings = Omit<
  Readings,
  "activity" | "statementsExtension" | "statementCounters" | "entryTexts"
>;

/** The core of a poll. A missing subject has a limitation or is not needed on this server. */
export interface Observation extends CoreReadings {
  server: ServerInfo;
  activity?: Activity;
  limitations: Limitations;
}

export interface Snapshot extends Observation {
  /** By the device's clock. */
  takenAtMs: number;
  /** A pause or an outage lies between this snapshot and the one before. */
  followsGap: boolean;
  findings: Finding[];
}

export function createObservation(
  server: ServerInfo,
  readings: Readings,
  limitations: Limitations,
): Observation {
  const { activity, statementsExtension, statementCounters, entryTexts, ...coreReadings } =
    readings;
  // In the poll where waits first appear, only the sessions have been read.
  const locks = readings.locks && {
    ...readings.locks,
    waiterCount: readings.locks.waiterCount || (activity?.summary.counts.waitingOnLocks ?? 0),
  };
  return { ...coreReadings, server, activity: activity?.summary, locks, limitations };
}
