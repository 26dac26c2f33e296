import type { FindingRule } from "@/monitor/findings/finding";
import type { Observation } from "@/monitor/snapshot";
import { formatCount } from "@/utils/format";

const SYNCHRONOUS_STATES = ["sync", "quorum"];
const LOCAL_COMMIT_LEVELS = ["off", "local"];

/** Reads "FIRST 2 (a, b)", "ANY 2 (a, b)" and "2 (a, b)". A bare list needs one standby. */
export function countRequiredStandbys(standbyNames: string): number {
  if (standbyNames.trim() === "") return 0;
  return Number(/^\s*(?:first|any)?\s*(\d+)\s*\(/i.exec(standbyNames)?.[1] ?? 1);
}

function isStandbyMissing({ server, streams }: Observation): boolean {
  if (server.isStandby || !streams) return false;
  const synchronousCount = streams.replicas.filter(({ syncState }) =>
    SYNCHRONOUS_STATES.includes(syncState ?? ""),
  ).length;
  return (
    synchronousCount + streams.hiddenCount < countRequiredStandbys(server.synchronousStandbyNames)
  );
}

export const findSynchronousWaits: FindingRule = (observation) => {
  const { server, activity, streams } = observation;
  const waiterCount = activity?.counts.waitingOnStandby ?? 0;
  // Before PostgreSQL 10, and for hidden sessions, the waits themselves cannot be seen.
  const commitsNeedStandby =
    waiterCount > 0 || !LOCAL_COMMIT_LEVELS.includes(server.synchronousCommit);
  const isMissing = commitsNeedStandby && isStandbyMissing(observation);
  const isStalled =
    waiterCount > 0 &&
    streams?.replicas.some((stream) => stream.syncState === "sync" && stream.isStalled);
  if (!isMissing && !isStalled) return [];

  const commits =
    waiterCount > 0 ? formatCount(waiterCount, "commit waits", "commits wait") : "Commits wait";
  return [
    {
      kind: "synchronous-standby",
      subjectId: "",
      severity: "critical",
      title: `${commits} on a ${isMissing ? "missing" : "stalled"} synchronous standby`,
      detail: `Required: ${server.synchronousStandbyNames}`,
      evidence: { view: "replication" },
      advice: {
        text:
          "Bring the standby back. To go on without it, run these one at a time. " +
          "Commits are then stored on this server only.",
        sql: "ALTER SYSTEM SET synchronous_standby_names = '';\nSELECT pg_reload_conf();",
      },
    },
  ];
};
