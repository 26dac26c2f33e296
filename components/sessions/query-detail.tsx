import type { ReactElement } from "react";

import { SessionActions } from "@/components/actions/session-actions";
import { LockRelations } from "@/components/locks/lock-relations";
import { SubjectLimitation } from "@/components/monitor/limitation-notice";
import { SqlDocument } from "@/components/sql/sql-document";
import { ScreenFooter } from "@/components/ui/screen";
import { type FollowedStatement, useFollowedStatement } from "@/hooks/use-followed-statement";
import { useSnapshot } from "@/hooks/use-monitor";
import { isHidden, isTextTruncated, type Session } from "@/monitor/sessions/session";
import { formatInteger } from "@/utils/format";

import { HiddenSessionsCard } from "./hidden-sessions-card";
import { SessionProperties } from "./session-properties";
import { StatementStatus } from "./statement-status";

interface QueryDetailProps {
  session: Session;
  onOpen(session: Session): void;
}

function getTextRemark(followed: FollowedStatement, queryBufferBytes: number): string | null {
  const { statement, wholeText, isAwaitingServer } = followed;
  if (wholeText === null && !isAwaitingServer) return "Only the start of this statement was read.";
  if (!isTextTruncated(statement, queryBufferBytes)) return null;
  return `The server cut this text at ${formatInteger(statement.queryBytes)} bytes (track_activity_query_size).`;
}

export function QueryDetail({ session, onOpen }: QueryDetailProps): ReactElement {
  const followed = useFollowedStatement(session);
  const queryBufferBytes = useSnapshot((snapshot) => snapshot.server.queryBufferBytes);
  const { statement, current, progress, wholeText, isAwaitingServer } = followed;

  return (
    <>
      <SqlDocument
        sql={wholeText ?? statement.preview}
        remark={getTextRemark(followed, queryBufferBytes)}
        isLoading={wholeText === null && isAwaitingServer}
        header={
          <>
            <SubjectLimitation subject="activity" />
            <StatementStatus followed={followed} onOpen={onOpen} />
            {current && <LockRelations pid={session.pid} onOpen={onOpen} />}
          </>
        }
        details={
          <>
            {isHidden(statement) && <HiddenSessionsCard />}
            <SessionProperties session={statement} />
          </>
        }
      />
      {current && (
        <ScreenFooter>
          <SessionActions session={current} hasStatementEnded={progress !== "unchanged"} />
        </ScreenFooter>
      )}
    </>
  );
}
