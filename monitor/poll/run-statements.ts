import { createPreamble } from "@/monitor/sql/preamble";
import { createPgError } from "@/postgres/error-catalog";
import type { PgClient, Row, Statement } from "@/postgres/pg-client";
import type { PgError } from "@/postgres/pg-error";

export interface RoundTripResult {
  /** The rows of each statement that completed. */
  rowSets: Row[][];
  /** The error of the statement at index `rowSets.length`. Those after it did not run. */
  error: PgError | null;
}

export function getVersionNumber(client: PgClient): number {
  const version = client.version();
  if (!version) throw createPgError("not-connected");
  return version.number;
}

/** Runs statements behind the preamble, in one round trip and one transaction. */
export async function runStatements(
  client: PgClient,
  statements: Statement[],
): Promise<RoundTripResult> {
  const preamble = createPreamble(getVersionNumber(client));
  const { results, failure } = await client.query([preamble, ...statements]);
  if (failure && results.length === 0) throw failure.error;
  const rowSets = results.slice(1).map(({ rows }) => rows);
  // An error after the last statement comes from the commit, which has nothing to write.
  return { rowSets, error: rowSets.length < statements.length ? (failure?.error ?? null) : null };
}

export async function runStatement(client: PgClient, statement: Statement): Promise<Row[]> {
  const { rowSets, error } = await runStatements(client, [statement]);
  if (error) throw error;
  return rowSets.flat();
}
