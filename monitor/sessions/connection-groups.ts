import { buildRecordListSql, type Columns, decodeRecord } from "@/monitor/sql/columns";
import { encodeUtf8Hex } from "@/utils/utf8";

import type { StateCounts } from "./session-counts";
import { NAMED_SESSIONS_SQL } from "./session-sql";

export const MAX_GROUPS = 100;

const DIMENSION_SQL = {
  application: "application_name",
  user: "usename::text",
  database: "datname::text",
  client:
    "case when backend_start is null then '<insufficient privilege>' else host(client_addr) end",
};

export type GroupDimension = keyof typeof DIMENSION_SQL;

export interface GroupSelector {
  dimension: GroupDimension;
  /** The name's bytes in hex, which select the group whatever their encoding. */
  key: string;
}

interface ConnectionGroup extends StateCounts {
  key: string;
  name: string;
}

export interface ConnectionGroups {
  dimension: GroupDimension;
  /** The largest groups first, at most `MAX_GROUPS`. */
  groups: ConnectionGroup[];
}

function buildKeySql(nameSql: string): string {
  return `encode(textsend(${nameSql}),'hex')`;
}

function buildNameSql(dimension: GroupDimension): string {
  return `coalesce(${DIMENSION_SQL[dimension]},'')`;
}

const GROUP_COLUMNS: Columns<ConnectionGroup> = {
  key: buildKeySql("group_name"),
  name: "group_name",
  total: "count(*)",
  active: "count(*) filter(where state='active')",
  idle: "count(*) filter(where state='idle')",
  idleInTransaction: "count(*) filter(where state='idle in transaction')",
};

export function buildGroupKeySql(dimension: GroupDimension): string {
  return buildKeySql(buildNameSql(dimension));
}

export function buildGroupListSql(dimension: GroupDimension): string {
  return buildRecordListSql(
    GROUP_COLUMNS,
    `(select ${buildNameSql(dimension)} group_name,state from ${NAMED_SESSIONS_SQL} where is_client) clients
     group by group_name order by count(*) desc,textsend(group_name) limit ${MAX_GROUPS}`,
  );
}

export function decodeGroups(dimension: GroupDimension, records: unknown[][]): ConnectionGroups {
  return { dimension, groups: records.map((record) => decodeRecord(GROUP_COLUMNS, record)) };
}

export function createApplicationSelector(name: string): GroupSelector {
  return { dimension: "application", key: encodeUtf8Hex(name) };
}

export function formatGroupName(dimension: GroupDimension, name: string): string {
  return name || (dimension === "client" ? "Local socket" : "Unnamed");
}
