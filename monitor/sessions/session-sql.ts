import { buildRecordSql, type Columns, decodeRow } from "@/monitor/sql/columns";
import {
  buildMicrosecondsSql,
  buildPreviewSql,
  getElapsedSeconds,
  PREVIEW_BYTES,
  VERSIONS,
} from "@/monitor/sql/fragments";
import type { BindParameter } from "@/monitor/sql/statement";
import type { Row } from "@/postgres/pg-client";
import { createSqlPreview } from "@/utils/sql/preview";

import { getStatementKey, type Session, type SessionRecord } from "./session";
import type { StatementTexts } from "./statement-texts";

/**
 * The `sessions` CTE: one scan of pg_stat_activity with the same columns on every version.
 * A hidden row has no backend type, and counts as a client if it has a database and a user.
 */
export function buildSessionsCte(versionNumber: number, canReadViews = false): string {
  const waitColumns =
    versionNumber >= VERSIONS.v9_6
      ? "wait_event_type,wait_event"
      : "case when waiting then 'Lock' end wait_event_type,null::text wait_event";
  const typeColumns =
    versionNumber >= VERSIONS.v10
      ? "coalesce(backend_type='client backend',datid>0 and usesysid>0) is_client,backend_type"
      : "(client_port is not null or backend_start is null) is_client,null::text backend_type";
  const leaderColumn = versionNumber >= VERSIONS.v13 ? "leader_pid" : "null::int leader_pid";
  // Before PostgreSQL 10, the view also filters the function's rows.
  const source =
    canReadViews && versionNumber >= VERSIONS.v10
      ? "pg_stat_get_activity(null)"
      : "pg_stat_activity";
  // Each pass over the CTE decodes a row up to the last column it needs, so filters come first.
  return `sessions as (
    select pid,${leaderColumn},${typeColumns},state,${waitColumns},backend_start,application_name,
      xact_start,query_start,state_change,usesysid,datid,client_addr,query
    from ${source} where pid<>pg_backend_pid())`;
}

/** `sessions` with user and database names. Looking them up for every row would slow the scan. */
export const NAMED_SESSIONS_SQL = `(
  select sessions.*,pg_get_userbyid(usesysid) usename,datname
  from sessions left join pg_database on pg_database.oid=datid) sessions`;

const SESSION_COLUMNS: Columns<SessionRecord> = {
  pid: "pid",
  userOid: "usesysid::int8",
  user: "usename",
  database: "datname",
  application: "nullif(application_name,'')",
  clientAddr: "client_addr",
  state: "state",
  waitEventType: "wait_event_type",
  waitEvent: "wait_event",
  backendType: "backend_type",
  backendStartUs: buildMicrosecondsSql("backend_start"),
  xactStartUs: buildMicrosecondsSql("xact_start"),
  queryStartUs: buildMicrosecondsSql("query_start"),
  stateChangeUs: buildMicrosecondsSql("state_change"),
  workerCount: "coalesce(worker_count,0)",
  queryBytes: "coalesce(octet_length(query),0)",
};

/** Selects three columns (record, preview, whole text) for the pids in the `pidsSql` array. */
export function buildSessionRowsSql(
  bind: BindParameter,
  pidsSql: string,
  wholeTextPids: number[] = [],
): string {
  return `select ${buildRecordSql(SESSION_COLUMNS)},
      case when octet_length(query)>${PREVIEW_BYTES} then ${buildPreviewSql(bind)}
        else textsend(query) end,
      case when pid=any(${bind(wholeTextPids, "int[]")}) then textsend(query) end
    from ${NAMED_SESSIONS_SQL} left join (
      select leader_pid pid,count(*) worker_count from sessions where leader_pid>0 group by 1
    ) workers using(pid)
    where pid=any(${pidsSql}::int[])`;
}

interface SessionRows {
  sessionsByPid: Map<number, Session>;
  wholeTexts: StatementTexts;
}

export function decodeSessionRows(rows: Row[], nowUs: number): SessionRows {
  const sessionsByPid = new Map<number, Session>();
  const wholeTexts = new Map<string, string>();
  for (const row of rows) {
    const record = decodeRow(SESSION_COLUMNS, row);
    const textPrefix = row[1] ?? "";
    const wholeText = row[2];
    if (wholeText) wholeTexts.set(getStatementKey(record), wholeText);
    sessionsByPid.set(record.pid, {
      ...record,
      preview: createSqlPreview(textPrefix),
      shortText: record.queryBytes > PREVIEW_BYTES ? null : textPrefix,
      durationSec: getElapsedSeconds(record.queryStartUs, nowUs),
      xactAgeSec: getElapsedSeconds(record.xactStartUs, nowUs),
      stateAgeSec: getElapsedSeconds(record.stateChangeUs, nowUs),
    });
  }
  return { sessionsByPid, wholeTexts };
}
