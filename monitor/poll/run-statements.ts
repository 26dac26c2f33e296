import { VERSIONS } from "@/monitor/sql/fragments";
import { createPreamble } from "@/monitor/sql/preamble";
import { createPgError } from "@/postgres/error-catalog";
import type { PgClient, Row, Statement } from "@/postgres/pg-client";
import type { PgError } from "@/postgres/pg-error";
import { SQL_STATES } from "@/postgres/server-error";

export interface RoundTripResult {
  /** The rows of each statement that completed. */
  rowSets: Row[][];
  /** The error of the statement at index `rowSets.length`. Those after it did not run. */
  error: PgError | null;
}

const BEGIN: Statement = { sql: "begin" };
const ROLLBACK: Statement = { sql: "rollback" };

/**
 * Up to PostgreSQL 10, the role's own statement_timeout runs for the whole round trip, and only a
 * transaction command restarts it with the preamble's value. A client whose poll it has cancelled
 * uses an explicit block from then on.
 */
const clientsUsingBlocks = new WeakSet<PgClient>();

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
  const versionNumber = getVersionNumber(client);
  const usesBlock = clientsUsingBlocks.has(client);
  const prefix = [createPreamble(versionNumber), ...(usesBlock ? [BEGIN] : [])];
  const suffix = usesBlock ? [ROLLBACK] : [];
  const { results, failure } = await client.query([...prefix, ...statements, ...suffix]);

  if (failure) {
    if (usesBlock) await client.query([ROLLBACK]);
    if (versionNumber < VERSIONS.v11 && failure.error.sqlState === SQL_STATES.queryCanceled) {
      clientsUsingBlocks.add(client);
    }
    if (results.length < prefix.length) throw failure.error;
  }
  const rowSets = results
    .slice(prefix.length, prefix.length + statements.length)
    .map(({ rows }) => rows);
  // An error after the last statement comes from ending a transaction that has nothing to write.
  return { rowSets, error: rowSets.length < statements.length ? (failure?.error ?? null) : null };
}

export async function runStatement(client: PgClient, statement: Statement): Promise<Row[]> {
  const { rowSets, error } = await runStatements(client, [statement]);
  if (error) throw error;
  return rowSets.flat();
}
