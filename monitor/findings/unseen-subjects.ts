import type { Observation } from "@/monitor/snapshot";
import { formatCount } from "@/utils/format";

/** What the finding rules could not examine. "No findings" holds only when this is empty. */
export function listUnseenSubjects(observation: Observation): string[] {
  const { server, activity, locks, streams, slots, walPosition, receiver, wraparound } =
    observation;
  const unseenSessionCount = activity ? activity.counts.hidden + activity.counts.untracked : 0;
  const usesWal = Boolean(streams?.replicas.length || slots?.length);
  const seesStandby =
    receiver !== undefined &&
    receiver.state !== "hidden" &&
    observation.isReplayPaused !== undefined;
  return [
    !activity && "sessions",
    unseenSessionCount > 0 && formatCount(unseenSessionCount, "session"),
    !locks && "locks",
    (!streams || streams.hiddenCount > 0) && "replication",
    !slots && "slots",
    usesWal && !walPosition && "the WAL position",
    server.isStandby && !seesStandby && "this standby's state",
    !wraparound && "transaction ID age",
  ].filter((subject) => subject !== false);
}
