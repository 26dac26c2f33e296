import type { Limitations, Readings } from "./poll/readings";
import type { RequestName, ScreenRequests } from "./poll/screen-requests";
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

const REQUEST_NAMES_BY_PART: Record<keyof PartValues, RequestName> = {
  sessionPage: "sessionPage",
  openSession: "openSession",
  connectionGroups: "connectionGroups",
  autovacuumWorkers: "maintenance",
  topStatements: "load",
};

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
  const topStatements = requests.load && listTopStatements(readings, limitations);
  const values: Partial<PartValues> = { ...readings.activity, topStatements };
  return Object.fromEntries(
    Object.entries(REQUEST_NAMES_BY_PART).flatMap(([name, requestName]) => {
      const value = values[name as keyof PartValues];
      return requests[requestName] && value ? [[name, { value, isCurrent: true }]] : [];
    }),
  );
}
