import { createPgError } from "./error-catalog";
import { PgError, type PgErrorKind } from "./pg-error";
import type { ErrorResponse } from "./wire/backend-messages";

export const SQL_STATES = {
  protocolViolation: "08P01",
  invalidAuthorization: "28000",
  invalidPassword: "28P01",
  unknownDatabase: "3D000",
  insufficientPrivilege: "42501",
  tooManyConnections: "53300",
  queryCanceled: "57014",
} as const;

/** Connection exception, insufficient resources and operator intervention. */
const TRANSIENT_SQL_STATE = /^(08|53|57)/;

function classifyLoginError({ sqlState, message }: ErrorResponse): Exclude<PgErrorKind, "sql"> {
  if (sqlState === SQL_STATES.invalidPassword) return "wrong-password";
  if (sqlState === SQL_STATES.unknownDatabase) return "unknown-database";
  if (sqlState === SQL_STATES.tooManyConnections) return "too-many-connections";
  // The file name survives translation of the message.
  if (sqlState === SQL_STATES.invalidAuthorization && message.includes("pg_hba.conf")) {
    return "hba-rejected";
  }
  // PgBouncer reports every failure as 08P01, always in English.
  if (sqlState === SQL_STATES.protocolViolation) {
    if (/authentication failed|no such user/.test(message)) return "wrong-password";
    if (message.includes("no such database")) return "unknown-database";
    if (message.includes("no more connections")) return "too-many-connections";
  }
  return TRANSIENT_SQL_STATE.test(sqlState) ? "server-starting" : "login-rejected";
}

export function createLoginError(response: ErrorResponse): PgError {
  const { message: detail, sqlState } = response;
  return createPgError(classifyLoginError(response), { detail, sqlState });
}

export function createSqlError({ message, sqlState }: ErrorResponse): PgError {
  return new PgError({ kind: "sql", message, sqlState, isRetryable: true });
}
