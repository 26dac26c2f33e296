import type { BindParameter } from "@/monitor/sql/statement";
import { encodeUtf8Hex } from "@/utils/utf8";

import { buildGroupKeySql, type GroupSelector } from "./connection-groups";
import type { Session } from "./session";
import { NAMED_SESSIONS_SQL } from "./session-sql";

/** A hidden session has no state, so it may be busy and belongs to "not-idle". */
export const SCOPE_SQL = {
  all: "is_client",
  "not-idle": "is_client and state is distinct from 'idle'",
  active: "is_client and state='active'",
  idle: "is_client and state='idle'",
};

export type SessionScope = keyof typeof SCOPE_SQL;
export type SessionSortField = "duration" | "pid" | "state";

export interface SessionFilter {
  scope: SessionScope;
  search: string;
  group: GroupSelector | null;
  sortField: SessionSortField;
  isDescending: boolean;
}

export interface SessionPageRequest {
  filter: SessionFilter;
  offset: number;
  limit: number;
}

export interface SessionPage {
  filter: SessionFilter;
  offset: number;
  /** All sessions that match the filter, on this page or not. */
  totalCount: number;
  sessions: Session[];
}

/** Twice the rows that a large tablet shows, which leaves a margin for scrolling either way. */
export const SESSION_PAGE_SIZE = 32;

export const DEFAULT_SESSION_FILTER: SessionFilter = {
  scope: "not-idle",
  search: "",
  group: null,
  sortField: "duration",
  isDescending: true,
};

export function isSameFilter(left: SessionFilter, right: SessionFilter): boolean {
  return JSON.stringify(left) === JSON.stringify(right);
}

/** Folds ASCII letters only: the bytes may be invalid in the connected database's encoding. */
function buildLowerCaseSql(byteaSql: string): string {
  return `decode(lower(encode(${byteaSql},'escape') collate "C"),'escape')`;
}

function buildConditionSql(bind: BindParameter, { scope, search, group }: SessionFilter): string {
  const conditions = [SCOPE_SQL[scope]];
  if (group) conditions.push(`${buildGroupKeySql(group.dimension)}=${bind(group.key, "text")}`);
  if (search.trim() !== "") {
    const term = `decode(${bind(encodeUtf8Hex(search.trim()), "text")},'hex')`;
    const fields = "textsend(concat_ws(chr(1),pid,usename,datname,application_name,query))";
    conditions.push(`position(${buildLowerCaseSql(term)} in ${buildLowerCaseSql(fields)})>0`);
  }
  return conditions.join(" and ");
}

function buildOrderSql({ sortField, isDescending }: SessionFilter): string {
  const direction = isDescending ? "desc" : "asc";
  switch (sortField) {
    case "duration":
      return `query_start ${isDescending ? "asc" : "desc"} nulls last,pid`;
    case "pid":
      return `pid ${direction}`;
    case "state":
      return `state ${direction} nulls last,query_start,pid`;
  }
}

/** An array of every matching pid, in order. */
export function buildMatchingPidsSql(bind: BindParameter, filter: SessionFilter): string {
  return `array(select pid from ${NAMED_SESSIONS_SQL} where ${buildConditionSql(bind, filter)}
    order by ${buildOrderSql(filter)})`;
}
