import type { Thresholds } from "@/constants/thresholds";
import type { Limitation } from "@/monitor/limitation";
import type { ServerInfo } from "@/monitor/server/server-info";
import type { StatementTexts } from "@/monitor/sessions/statement-texts";
import { buildRecordSql, type Columns, decodeRow } from "@/monitor/sql/columns";
import { createStatement } from "@/monitor/sql/statement";
import type { Row, Statement } from "@/postgres/pg-client";

import type { Limitations, Readings } from "./readings";
import type { RequestName, ScreenRequests } from "./screen-requests";

export const POLL_INTERVAL_MS = 2000;
export const SLOW_INTERVAL_MS = 10_000;

export interface PollContext {
  versionNumber: number;
  thresholds: Thresholds;
  requests: ScreenRequests;
  /** The last successful reading of each subject, which may have failed since. */
  previous: Readings;
  limitations: Limitations;
  /** Null on the first poll and on the first after a pause or an outage, where rates restart. */
  previousServer: ServerInfo | null;
  statementTexts: StatementTexts;
}

export interface DecodeContext {
  server: ServerInfo;
  /** The server's `now()` for this poll. */
  nowUs: number;
  /** Includes this poll's readings of the subjects that are registered earlier. */
  readings: Readings;
}

export interface SubjectQuery<Value> {
  statement: Statement;
  decodeRows(rows: Row[], context: DecodeContext): Value;
}

/** One statement of a poll. A subject that fails costs only its own reading. */
export interface Subject<Value> {
  /** Time between readings, or null while the subject is not needed. */
  getIntervalMs(context: PollContext): number | null;
  createQuery(context: PollContext): SubjectQuery<Value>;
  /** A change to one of these requests reads the subject at once. */
  requestNames?: readonly RequestName[];
  /** Sent last, because an error skips the statements after it. */
  isOftenRefused?: boolean;
  minimumVersion?: { number: number; limitation: Limitation };
}

/** A query that selects one record for each row of `source`. */
export function createRecordQuery<Fields, Value>(
  columns: Columns<Fields>,
  source: string,
  createValue: (records: Fields[], context: DecodeContext) => Value,
): SubjectQuery<Value> {
  return {
    statement: createStatement(() => `select ${buildRecordSql(columns)} from ${source}`),
    decodeRows: (rows, context) =>
      createValue(
        rows.map((row) => decodeRow(columns, row)),
        context,
      ),
  };
}

/** A query that selects exactly one record: plain expressions, or aggregates over `source`. */
export function createSingleRecordQuery<Fields, Value>(
  columns: Columns<Fields>,
  source: string | null,
  createValue: (record: Fields, context: DecodeContext) => Value,
): SubjectQuery<Value> {
  const fromClause = source === null ? "" : `from ${source}`;
  return {
    statement: createStatement(() => `select ${buildRecordSql(columns)} ${fromClause}`),
    decodeRows: ([row], context) => createValue(decodeRow(columns, row), context),
  };
}
