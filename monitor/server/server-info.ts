import { buildRecordSql, type Columns, decodeRow } from "@/monitor/sql/columns";
import { buildMicrosecondsSql, VERSIONS } from "@/monitor/sql/fragments";
import { createStatement } from "@/monitor/sql/statement";
import type { Row, Statement } from "@/postgres/pg-client";

interface ServerRecord {
  nowUs: number;
  user: string;
  isStandby: boolean;
  /** max_connections less the reserved slots: what ordinary roles can use. */
  connectionLimit: number;
  /** track_activity_query_size. */
  queryBufferBytes: number;
  synchronousStandbyNames: string;
  synchronousCommit: string;
  /**
   * The role may read pg_stat_activity and pg_stat_replication. Only then are the cheaper
   * functions behind those views called directly, so that a revoked view stays refused.
   */
  canReadViews: boolean;
}

export interface ServerInfo extends Omit<ServerRecord, "nowUs"> {
  versionNumber: number;
}

function getColumns(versionNumber: number): Columns<ServerRecord> {
  const connectionSettings = ["max_connections", "superuser_reserved_connections"];
  if (versionNumber >= VERSIONS.v16) connectionSettings.push("reserved_connections");
  const queryBufferSize = "current_setting('track_activity_query_size')";
  return {
    nowUs: buildMicrosecondsSql("now()"),
    user: "current_user",
    isStandby: "pg_is_in_recovery()",
    connectionLimit: connectionSettings.map((name) => `current_setting('${name}')::int`).join("-"),
    queryBufferBytes:
      versionNumber >= VERSIONS.v9_6
        ? `pg_size_bytes(${queryBufferSize})`
        : `${queryBufferSize}::int`,
    synchronousStandbyNames: "current_setting('synchronous_standby_names')",
    synchronousCommit: "current_setting('synchronous_commit')",
    canReadViews: `has_table_privilege('pg_stat_activity','select')
      and has_table_privilege('pg_stat_replication','select')`,
  };
}

export function createServerStatement(versionNumber: number): Statement {
  return createStatement(() => `select ${buildRecordSql(getColumns(versionNumber))}`);
}

export function decodeServerRows(
  [row]: Row[],
  versionNumber: number,
): { server: ServerInfo; nowUs: number } {
  const { nowUs, ...fields } = decodeRow(getColumns(versionNumber), row);
  return { server: { ...fields, versionNumber }, nowUs };
}
