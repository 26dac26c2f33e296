import type { Finding, FindingRule } from "@/monitor/findings/finding";
import { formatCount, formatDuration, formatInteger, joinDetails } from "@/utils/format";

import { getSessionKey, getStatementKey, type Session } from "./session";

const CONNECTION_RATIOS = { clear: 0.85, warning: 0.9, critical: 0.97 };

function createLongQueryFinding(session: Session): Finding {
  const { pid, durationSec, application, user, workerCount } = session;
  return {
    kind: "long-query",
    subjectId: getStatementKey(session),
    pid,
    severity: "critical",
    title: `pid ${pid} has run one query for ${formatDuration(durationSec)}`,
    detail: joinDetails([
      user,
      application,
      workerCount > 0 && formatCount(workerCount, "parallel worker"),
    ]),
    evidence: { view: "session", session },
  };
}

export const findLongQueries: FindingRule = ({ activity }, { isShown }) => {
  if (!activity) return [];
  // A query that is already shown stays shown through a moment's wait on a lock.
  const waitingSessions = activity.longest.filter(
    (session) =>
      session.state === "active" &&
      isShown("long-query", getStatementKey(session)) &&
      !activity.overdueQueries.some(({ pid }) => pid === session.pid),
  );
  return [...activity.overdueQueries, ...waitingSessions].map(createLongQueryFinding);
};

export const findIdleTransactions: FindingRule = ({ activity }) =>
  (activity?.overdueTransactions ?? []).map((session) => ({
    kind: "idle-transaction",
    subjectId: getSessionKey(session),
    pid: session.pid,
    severity: "critical",
    title: `pid ${session.pid} is idle in a transaction`,
    detail: joinDetails([
      `Idle for ${formatDuration(session.stateAgeSec)}`,
      session.user,
      session.application,
    ]),
    evidence: { view: "session", session },
  }));

export const findConnectionShortage: FindingRule = ({ activity, server }, { isShown }) => {
  if (!activity?.topApplication) return [];
  const { counts, topApplication } = activity;
  // The app's own connection is left out of the counts, but it takes a slot too.
  const usedRatio = (counts.total + 1) / server.connectionLimit;
  if (usedRatio < CONNECTION_RATIOS[isShown("connections", "") ? "clear" : "warning"]) return [];

  const applicationName = topApplication.name || "An unnamed application";
  return [
    {
      kind: "connections",
      subjectId: "",
      severity: usedRatio >= CONNECTION_RATIOS.critical ? "critical" : "warning",
      title: `${formatInteger(counts.total)} of ${formatInteger(server.connectionLimit)} connections are in use`,
      detail: `${applicationName} holds ${formatInteger(topApplication.sessionCount)}`,
      evidence: { view: "application", name: topApplication.name },
    },
  ];
};
