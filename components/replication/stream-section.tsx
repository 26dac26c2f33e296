import type { ReactElement } from "react";

import { HiddenRowsCard, SubjectLimitation } from "@/components/monitor/limitation-notice";
import { Card } from "@/components/ui/card";
import { CardGrid } from "@/components/ui/card-grid";
import { EmptyState } from "@/components/ui/empty-state";
import { Notice } from "@/components/ui/notice";
import { SectionTitle } from "@/components/ui/typography";
import { useSnapshot } from "@/hooks/use-monitor";
import { getStreamName } from "@/monitor/replication/replica-stream";
import { formatCount, joinDetails } from "@/utils/format";

import { StreamCard } from "./stream-card";

export function StreamSection(): ReactElement {
  const streams = useSnapshot((snapshot) => snapshot.streams);
  if (!streams) return <SubjectLimitation subject="streams" />;

  const { replicas, backups, hiddenCount } = streams;
  return (
    <>
      {hiddenCount > 0 && (
        <HiddenRowsCard
          detail={`This role cannot see the state or lag of ${formatCount(hiddenCount, "stream")}.`}
        />
      )}
      {replicas.length === 0 && hiddenCount === 0 && (
        <EmptyState
          icon="git-network"
          title="No replicas connected"
          message="A replica appears here as soon as it streams from this server."
        />
      )}
      {replicas.length > 0 && (
        <>
          <CardGrid>
            {replicas.map((stream) => (
              <StreamCard key={stream.key} stream={stream} />
            ))}
          </CardGrid>
          <SubjectLimitation
            subject="walPosition"
            title="Lag leaves out WAL that is not yet sent"
          />
        </>
      )}
      {backups.length > 0 && <SectionTitle>Backups</SectionTitle>}
      {backups.map((backup) => (
        <Card key={backup.pid}>
          <Notice
            icon="archive"
            tone="info"
            title={getStreamName(backup)}
            detail={joinDetails([backup.clientAddr, "base backup in progress"])}
          />
        </Card>
      ))}
    </>
  );
}
