import type { ReactElement } from "react";

import { HiddenRowsCard, SubjectLimitation } from "@/components/monitor/limitation-notice";
import { SqlSnippet } from "@/components/sql/sql-snippet";
import { Badge } from "@/components/ui/badge";
import { Card, CardHeader } from "@/components/ui/card";
import { PropertyList } from "@/components/ui/property-list";
import type { Tone } from "@/components/ui/typography";
import { useSnapshot } from "@/hooks/use-monitor";
import { createResumeReplaySql, type Receiver } from "@/monitor/replication/standby";
import { getLsnDistance } from "@/monitor/replication/wal-position";
import { formatAge, formatBytes } from "@/utils/format";

const RECEIVER_TONES: Record<Receiver["state"], Tone> = {
  streaming: "ok",
  silent: "critical",
  connecting: "warning",
  stopped: "critical",
  hidden: "muted",
};

export function UpstreamSection(): ReactElement {
  const { server, receiver, isReplayPaused, walPosition } = useSnapshot((snapshot) => snapshot);
  const receiverState = receiver?.state ?? "hidden";
  const replayState = isReplayPaused ? "Paused" : "Running";
  return (
    <>
      <Card testID="upstream">
        <CardHeader title="This standby’s receiver">
          <Badge label={receiverState} tone={RECEIVER_TONES[receiverState]} />
        </CardHeader>
        <PropertyList
          properties={{
            Upstream: receiver?.upstream ?? null,
            "Last message":
              receiver?.silenceSec == null ? null : `${formatAge(receiver.silenceSec)} ago`,
            Replay: isReplayPaused === undefined ? null : replayState,
            "Received, not replayed": formatBytes(
              getLsnDistance(walPosition?.replayedLsn, walPosition?.currentLsn),
            ),
          }}
        />
        {isReplayPaused && <SqlSnippet sql={createResumeReplaySql(server.versionNumber)} />}
      </Card>
      {receiver?.state === "hidden" && (
        <HiddenRowsCard detail="This role cannot see the state of the receiver." />
      )}
      <SubjectLimitation subject="receiver" />
      <SubjectLimitation subject="isReplayPaused" />
    </>
  );
}
