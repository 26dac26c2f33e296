import type { Limitations, Readings } from "./poll/readings";
import type { ScreenRequests } from "./poll/screen-requests";
import type { ActivityReading } from "./sessions/activity-subject";
import { listTopStatements, type TopStatements } from "./statements/top-statements";

type PartValues = Required<Omit<ActivityReading, "summary" | "statementTexts">> & {
  topStatements: TopStatements;
};

export interface ScreenPart<Value> {
  value: Value;
  /** False once a poll has run without it, because its screen was hidden. */
  isCurrent: boolean;
}

/** The answers to screen requests. Unlike snapshots, they are not kept in the history. */
export type ScreenParts = { [Name in keyof PartValues]?: ScreenPart<PartValues[Name]> };

export function markPartsOutdated(parts: ScreenParts): ScreenParts {
  return Object.fromEntries(
    Object.entries(parts).map(([name, part]) => [name, { ...part, isCurrent: false }]),
  );
}

export function extractRequestedParts(
  requests: ScreenRequests,
  readings: Readings,
  limitations: Limitations,
): ScreenParts {
  const { activity } = readings;
  const values: Partial<PartValues> = {
    sessionPage: requests.sessionPage && activity?.sessionPage,
    openSession: requests.openSession && activity?.openSession,
    connectionGroups: requests.connectionGroups && activity?.connectionGroups,
    autovacuumWorkers: requests.maintenance && activity?.autovacuumWorkers,
    topStatements:
      requests.load || requests.openStatement
        ? listTopStatements(readings, limitations)
        : undefined,
  };
  return Object.fromEntries(
    Object.entries(values)
      .filter(([, value]) => value !== undefined)
      .map(([name, value]) => [name, { value, isCurrent: true }]),
  );
}
