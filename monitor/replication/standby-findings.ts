import type { FindingRule } from "@/monitor/findings/finding";
import { formatBytes, formatDuration, joinDetails } from "@/utils/format";

import { createResumeReplaySql } from "./standby";
import { getLsnDistance } from "./wal-position";

export const findPausedReplay: FindingRule = ({ server, isReplayPaused, walPosition }) => {
  if (!server.isStandby || !isReplayPaused) return [];
  const backlogBytes = getLsnDistance(walPosition?.replayedLsn, walPosition?.currentLsn);
  return [
    {
      kind: "standby-paused",
      subjectId: "",
      severity: "critical",
      title: "Replay is paused on this standby",
      detail: `${formatBytes(backlogBytes)} received and not yet replayed`,
      evidence: { view: "replication" },
      advice: {
        text: "Someone may have paused it on purpose, to keep data from before a mistake. If not, run this on the standby.",
        sql: createResumeReplaySql(server.versionNumber),
      },
    },
  ];
};

export const findLostUpstream: FindingRule = ({ server, receiver }) => {
  if (!server.isStandby || !receiver) return [];
  if (receiver.state === "streaming" || receiver.state === "hidden") return [];
  return [
    {
      kind: "standby-disconnected",
      subjectId: "",
      severity: "critical",
      title: "This standby is cut off from its upstream",
      detail: joinDetails([
        receiver.state === "silent"
          ? `Nothing received for ${formatDuration(receiver.silenceSec)}`
          : "Its WAL receiver is not streaming",
        receiver.upstream,
      ]),
      evidence: { view: "replication" },
    },
  ];
};
