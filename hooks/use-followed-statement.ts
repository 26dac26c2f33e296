import { useState } from "react";

import {
  getStatementKey,
  getStatementProgress,
  type Session,
  type StatementProgress,
} from "@/monitor/sessions/session";
import { getWholeText } from "@/monitor/sessions/statement-texts";

import { useMonitorState, useScreenRequest } from "./use-monitor";

export interface FollowedStatement {
  /** The opened statement as it was last seen unchanged. It never becomes the next statement. */
  statement: Session;
  /** Its session in the latest poll, or null once that is gone. */
  current: Session | null;
  progress: StatementProgress;
  wholeText: string | null;
  /** The server has not answered for this statement yet, and is expected to. */
  isAwaitingServer: boolean;
}

export function useFollowedStatement(opened: Session): FollowedStatement {
  useScreenRequest("openSession", opened);
  const answer = useMonitorState(({ parts: { openSession }, rewind }) =>
    !rewind && openSession?.isCurrent && openSession.value.statementKey === getStatementKey(opened)
      ? openSession.value
      : undefined,
  );
  const cachedText = useMonitorState((state) => getWholeText(state.statementTexts, opened));
  const expectsAnswer = useMonitorState(({ status, rewind }) => status === "live" && !rewind);

  const [seen, setSeen] = useState<{ statement: Session; current: Session | null }>({
    statement: opened,
    current: opened,
  });
  if (answer && answer.current !== seen.current) {
    const { current } = answer;
    const isUnchanged = current !== null && getStatementProgress(opened, current) === "unchanged";
    setSeen({ statement: isUnchanged ? current : seen.statement, current });
  }

  return {
    ...seen,
    progress: getStatementProgress(opened, seen.current),
    wholeText: cachedText,
    isAwaitingServer: expectsAnswer && !answer,
  };
}
