import { createPgError } from "@/postgres/error-catalog";
import type { PgClient, Statement } from "@/postgres/pg-client";
import type { PgError } from "@/postgres/pg-error";
import { createSqlError } from "@/postgres/server-error";

const TRANSACTIONS_PER_SECOND = 100;

/** An in-memory server with no sessions and a steady 100 TPS. It follows fake timers. */
export class FakePgClient implements PgClient {
  isConnected = false;
  connectTimes: number[] = [];
  queryTimes: number[] = [];
  sentSql: string[] = [];

  delayMs = 0;
  connectError: PgError | null = null;
  /** These calls to `query`, counted from 1, lose the connection. */
  failingCalls: number[] = [];
  /** Statements that match raise a permission error. */
  refusedSql: RegExp | null = null;

  async connect() {
    this.connectTimes.push(Date.now());
    if (this.connectError) throw this.connectError;
    this.isConnected = true;
  }

  async query(statements: Statement[]) {
    if (!this.isConnected) throw createPgError("not-connected");
    const callNumber = this.queryTimes.push(Date.now());
    if (this.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, this.delayMs));
    if (this.failingCalls.includes(callNumber)) throw createPgError("reset");

    const results = [];
    for (const { sql } of statements) {
      this.sentSql.push(sql);
      if (this.refusedSql?.test(sql)) {
        const error = createSqlError({
          type: "error",
          sqlState: "42501",
          message: "permission denied",
        });
        return { results, failure: { statementIndex: results.length, error } };
      }
      results.push({ rows: getCannedRows(sql) });
    }
    return { results, failure: null };
  }

  close() {
    this.isConnected = false;
  }

  version() {
    return { number: 170010, label: "17.10" };
  }
}

function getCannedRows(sql: string) {
  // The signalling statement answers this when the server's function returns false.
  if (/pg_(cancel|terminate)_backend/.test(sql)) return [["gone"]];
  const transactionCount = (Date.now() / 1000) * TRANSACTIONS_PER_SECOND;
  const records: [RegExp, unknown[]][] = [
    [/max_connections/, [Date.now() * 1000, "postgres", false, 97, 1024, "", "on", false]],
    [/pg_locks/, [0, 0, [], []]],
    [/pg_stat_activity/, [[], null, [], [], [], [], [], 0, null]],
    [/pg_stat_database/, [transactionCount, 0, 0, 0, 0, 0, "1/", true, null]],
    [/pg_current_wal_lsn/, ["0/1000000", null]],
    [/replay_paused/, [false]],
    [/datfrozenxid/, ["orders", 1000, 200_000_000, null, null]],
  ];
  const record = records.find(([pattern]) => pattern.test(sql))?.[1];
  return record ? [[JSON.stringify(record)]] : [];
}
