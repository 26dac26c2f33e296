import { POLL_INTERVAL_MS, type PollContext, type Subject } from "@/monitor/poll/subject";
import { buildRecordSql, type Columns, decodeRow } from "@/monitor/sql/columns";
import { type BindParameter, createStatement } from "@/monitor/sql/statement";
import type { Row } from "@/postgres/pg-client";

import { buildGroupListSql, type ConnectionGroups, decodeGroups } from "./connection-groups";
import { getSessionKey, getStatementKey, type Session } from "./session";
import { decodeSessionCounts, SESSION_COUNTS_SQL, type SessionCounts } from "./session-counts";
import { buildMatchingPidsSql, SCOPE_SQL, type SessionPage } from "./session-page";
import { buildSessionRowsSql, buildSessionsCte, decodeSessionRows } from "./session-sql";
import { addStatementTexts, getWholeText, type StatementTexts } from "./statement-texts";

const LONGEST_QUERY_COUNT = 5;
const MAX_OVERDUE_SESSIONS = 3;
const MAX_AUTOVACUUM_WORKERS = 20;

export interface Activity {
  counts: SessionCounts;
  topApplication: { name: string; sessionCount: number } | null;
  longest: Session[];
  /** The oldest statements past the critical threshold that wait on no other session. */
  overdueQueries: Session[];
  /** The oldest transactions that have been idle past the critical threshold. */
  overdueTransactions: Session[];
}

export interface OpenSession {
  /** Of the statement that was opened. */
  statementKey: string;
  /** Null once the session has ended. */
  current: Session | null;
}

/** The optional fields answer the screen requests of the same name. */
export interface ActivityReading {
  summary: Activity;
  statementTexts: StatementTexts;
  sessionPage?: SessionPage;
  openSession?: OpenSession;
  connectionGroups?: ConnectionGroups;
  autovacuumWorkers?: Session[];
}

interface SummaryRecord {
  counts: unknown[][];
  topApplication: [name: string | null, sessionCount: number] | null;
  longestPids: number[];
  overdueQueryPids: number[];
  overdueTransactionPids: number[];
  autovacuumPids: number[];
  pagePids: number[];
  matchCount: number;
  groups: unknown[][] | null;
}

const NO_PIDS_SQL = "'{}'::int[]";

function getSummaryColumns({ requests }: PollContext): Columns<SummaryRecord> {
  return {
    counts: SESSION_COUNTS_SQL,
    topApplication: `(select json_build_array(application_name,count(*)) from sessions
      where is_client group by application_name order by count(*) desc limit 1)`,
    longestPids: "longest",
    overdueQueryPids: "queries",
    overdueTransactionPids: "xacts",
    autovacuumPids: "vacuums",
    pagePids: "page",
    matchCount: "match_count",
    groups: requests.connectionGroups ? buildGroupListSql(requests.connectionGroups) : "null::json",
  };
}

/** The `selection` CTE: one row that holds the pids of each list. */
function buildSelectionCte(bind: BindParameter, { requests, thresholds }: PollContext): string {
  const { offset = 0, limit = 0, filter } = requests.sessionPage ?? {};
  const criticalTime = `now()-${bind(`${thresholds.critSeconds}s`, "interval")}`;
  const autovacuumPids = `array(select pid from sessions
    where is_client is not true and substr(textsend(query),1,11)='autovacuum:'
    order by xact_start limit ${MAX_AUTOVACUUM_WORKERS})`;
  return `busy as (
      select pid,state,query_start,state_change,
        wait_event_type='Lock' or wait_event='SyncRep' as is_blocked
      from sessions where ${SCOPE_SQL["not-idle"]}),
    selection as (select
      array(select pid from busy order by query_start,pid limit ${LONGEST_QUERY_COUNT}) longest,
      array(select pid from busy
        where state='active' and query_start<=${criticalTime} and is_blocked is not true
        order by query_start,pid limit ${MAX_OVERDUE_SESSIONS}) queries,
      array(select pid from busy where state='idle in transaction' and state_change<=${criticalTime}
        order by state_change limit ${MAX_OVERDUE_SESSIONS}) xacts,
      ${requests.maintenance ? autovacuumPids : NO_PIDS_SQL} vacuums,
      matches[${bind(offset + 1, "int")}:${bind(offset + limit, "int")}] page,
      cardinality(matches) match_count
    from (select ${filter ? buildMatchingPidsSql(bind, filter) : NO_PIDS_SQL} matches offset 0) m)`;
}

/** The open statement, and those of the top five that are amber or red. */
function listSessionsKeepingText({ requests, previous, thresholds }: PollContext): Session[] {
  const slowSessions = (previous.activity?.summary.longest ?? []).filter(
    ({ durationSec }) => (durationSec ?? 0) >= thresholds.warnSeconds,
  );
  return requests.openSession ? [requests.openSession, ...slowSessions] : slowSessions;
}

function buildActivitySql(bind: BindParameter, context: PollContext): string {
  const wholeTextPids = listSessionsKeepingText(context)
    .filter((session) => getWholeText(context.statementTexts, session) === null)
    .map(({ pid }) => pid);
  const openPid = bind(context.requests.openSession?.pid ?? null, "int");
  const selectedPids = `(select longest||queries||xacts||vacuums||page||${openPid} from selection)`;
  const sessionsCte = buildSessionsCte(context.versionNumber, context.previousServer?.canReadViews);
  return `with ${sessionsCte},${buildSelectionCte(bind, context)}
    select ${buildRecordSql(getSummaryColumns(context))},null::bytea,null::bytea from selection
    union all ${buildSessionRowsSql(bind, selectedPids, wholeTextPids)}`;
}

function decodeActivity(rows: Row[], context: PollContext, nowUs: number): ActivityReading {
  const { sessionPage, openSession, connectionGroups, maintenance } = context.requests;
  const record = decodeRow(getSummaryColumns(context), rows[0]);
  const { sessionsByPid, wholeTexts } = decodeSessionRows(rows.slice(1), nowUs);
  const listSessions = (pids: number[]): Session[] =>
    pids.flatMap((pid) => sessionsByPid.get(pid) ?? []);
  const findOpenSession = (opened: Session): OpenSession => {
    const session = sessionsByPid.get(opened.pid);
    const isSameSession = session && getSessionKey(session) === getSessionKey(opened);
    return { statementKey: getStatementKey(opened), current: isSameSession ? session : null };
  };

  return {
    summary: {
      counts: decodeSessionCounts(record.counts),
      topApplication: record.topApplication && {
        name: record.topApplication[0] ?? "",
        sessionCount: record.topApplication[1],
      },
      longest: listSessions(record.longestPids),
      overdueQueries: listSessions(record.overdueQueryPids),
      overdueTransactions: listSessions(record.overdueTransactionPids),
    },
    statementTexts: addStatementTexts(
      context.statementTexts,
      wholeTexts,
      listSessionsKeepingText(context),
    ),
    sessionPage: sessionPage && {
      filter: sessionPage.filter,
      offset: sessionPage.offset,
      totalCount: record.matchCount,
      sessions: listSessions(record.pagePids),
    },
    openSession: openSession && findOpenSession(openSession),
    connectionGroups: connectionGroups && decodeGroups(connectionGroups, record.groups ?? []),
    autovacuumWorkers: maintenance && listSessions(record.autovacuumPids),
  };
}

/** Everything that comes from pg_stat_activity is one statement, so the view is scanned once. */
export const activitySubject: Subject<ActivityReading> = {
  requestNames: ["sessionPage", "openSession", "connectionGroups", "maintenance"],
  getIntervalMs: () => POLL_INTERVAL_MS,
  createQuery: (context) => ({
    statement: createStatement((bind) => buildActivitySql(bind, context)),
    decodeRows: (rows, { nowUs }) => decodeActivity(rows, context, nowUs),
  }),
};
