import type { PgError } from "@/postgres/pg-error";
import { SQL_STATES } from "@/postgres/server-error";
import { quoteIdentifier } from "@/utils/sql/quote";

import type { ServerInfo } from "./server/server-info";
import { VERSIONS } from "./sql/fragments";

/** Something that the app cannot see, and the SQL that would let it. */
export interface Limitation {
  title: string;
  detail: string;
  sql: string | null;
}

export const NEEDS_PRIVILEGE = "Needs monitoring privilege";
const FUNCTION_NAME_PATTERN = /^pg_((stat_)?get_|current_|last_|is_|lock_status$|prepared_xact$)/;
const FUNCTION_ARGUMENT_TYPES: Record<string, string> = {
  pg_stat_get_activity: "integer",
  pg_stat_get_progress_info: "text",
};

/** For rows that PostgreSQL returns with NULL fields instead of an error. */
export function createHiddenRowsLimitation(server: ServerInfo, detail: string): Limitation {
  if (server.versionNumber < VERSIONS.v10) {
    const superuserDetail = `${detail} Before PostgreSQL 10, only a superuser sees everything.`;
    return { title: NEEDS_PRIVILEGE, detail: superuserDetail, sql: null };
  }
  const sql = `GRANT pg_monitor TO ${quoteIdentifier(server.user)};`;
  return { title: NEEDS_PRIVILEGE, detail, sql };
}

/** The object's name is the only part of the message that survives translation. */
function createGrantSql(errorMessage: string, user: string): string | null {
  const objectName = /\bpg_\w+/.exec(errorMessage)?.[0];
  if (!objectName) return null;
  const privilege = FUNCTION_NAME_PATTERN.test(objectName)
    ? `EXECUTE ON FUNCTION ${objectName}(${FUNCTION_ARGUMENT_TYPES[objectName] ?? ""})`
    : `SELECT ON ${objectName}`;
  return `GRANT ${privilege} TO ${quoteIdentifier(user)};`;
}

export function createErrorLimitation(error: PgError, user: string): Limitation {
  const detail = error.message;
  return error.sqlState === SQL_STATES.insufficientPrivilege
    ? { title: NEEDS_PRIVILEGE, detail, sql: createGrantSql(detail, user) }
    : { title: "The server could not answer", detail, sql: null };
}

export function createVersionLimitation(version: string, detail: string): Limitation {
  return { title: `Needs PostgreSQL ${version}`, detail, sql: null };
}
