import type { SqlParameter, Statement } from "@/postgres/pg-client";

/** Identifies the app's statements in server logs and in pg_stat_statements. */
export const STATEMENT_MARKER = "/*tuskwatch*/";

/** Registers a bound parameter and returns its placeholder, cast to `type`. */
export type BindParameter = (value: SqlParameter | readonly number[], type: string) => string;

const QUOTED_TEXT_OR_WHITESPACE = /("[^"]*"|'[^']*')|\s+/g;

/** Every column must be json, text or bytea, because results use the binary format. */
export function createStatement(buildSql: (bind: BindParameter) => string): Statement {
  const params: SqlParameter[] = [];
  const bind: BindParameter = (value, type) => {
    params.push(typeof value === "object" && value !== null ? `{${value.join()}}` : value);
    return `$${params.length}::${type}`;
  };
  // The text is sent on every poll, so indentation is removed. The marker follows the first
  // keyword because pg_stat_statements drops leading comments.
  const sql = buildSql(bind)
    .replace(QUOTED_TEXT_OR_WHITESPACE, (_, quotedText?: string) => quotedText ?? " ")
    .trim()
    .replace(" ", STATEMENT_MARKER);
  return { sql, params, resultFormat: "binary" };
}
