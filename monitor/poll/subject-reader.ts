import { createErrorLimitation } from "@/monitor/limitation";
import {
  createServerStatement,
  decodeServerRows,
  type ServerInfo,
} from "@/monitor/server/server-info";
import type { PgClient, Row } from "@/postgres/pg-client";
import type { PgError } from "@/postgres/pg-error";

import {
  type Limitations,
  type Readings,
  SUBJECT_NAMES,
  type SubjectName,
  SUBJECTS,
} from "./readings";
import { runStatements } from "./run-statements";
import type { RequestName } from "./screen-requests";
import { POLL_INTERVAL_MS, type PollContext, SLOW_INTERVAL_MS, type SubjectQuery } from "./subject";

const REFUSED_RETRY_MS = 60_000;
/** Rollbacks, lack of resources, lock timeouts and cancellations say nothing about privileges. */
const TRANSIENT_SQL_STATE = /^(40|53|55P03|57)/;
/** A timer can fire slightly early, which must not postpone a subject by a whole poll. */
const INTERVAL_TOLERANCE_MS = POLL_INTERVAL_MS / 2;

type NamedQuery = SubjectQuery<unknown> & { name: SubjectName };

interface QueryOutcomes {
  serverRows: Row[];
  outcomes: Map<SubjectName, Row[] | PgError>;
}

function isTransient(error: PgError): boolean {
  return TRANSIENT_SQL_STATE.test(error.sqlState ?? "");
}

/** One round trip, and one more for each new failure that made the server skip statements. */
async function runQueries(
  client: PgClient,
  versionNumber: number,
  queries: NamedQuery[],
): Promise<QueryOutcomes> {
  const statements = [
    createServerStatement(versionNumber),
    ...queries.map(({ statement }) => statement),
  ];
  const { rowSets, error } = await runStatements(client, statements);
  const [serverRows, ...subjectRowSets] = rowSets;
  if (!serverRows) throw error;
  // Without sessions there is no fresh data to speak of, so the whole poll has failed.
  if (error && isTransient(error) && queries[subjectRowSets.length]?.name === "activity") {
    throw error;
  }

  const settledOutcomes = error ? [...subjectRowSets, error] : subjectRowSets;
  const skippedQueries = queries.slice(settledOutcomes.length);
  const outcomes: QueryOutcomes["outcomes"] =
    skippedQueries.length > 0
      ? (await runQueries(client, versionNumber, skippedQueries)).outcomes
      : new Map();
  queries.forEach(({ name }, index) => {
    const outcome = settledOutcomes[index];
    if (outcome) outcomes.set(name, outcome);
  });
  return { serverRows, outcomes };
}

/** Reads the subjects that are due, and keeps the latest reading or limitation of each. */
export class SubjectReader {
  readings: Readings = {};
  limitations: Limitations = {};
  /** Unlike `readings`, it outlasts a failure, so vanished replicas and totals are not forgotten. */
  lastSuccessfulReadings: Readings = {};

  private readonly lastReadTimes = new Map<SubjectName, number>();
  private readonly retryTimes = new Map<SubjectName, number>();

  constructor(private readonly client: PgClient) {}

  readDueSubjects(context: PollContext): Promise<ServerInfo> {
    const nowMs = performance.now();
    // The operator may have run a GRANT while away.
    if (context.previousServer === null) this.retryTimes.clear();
    return this.readSubjects(context, (name, intervalMs) => {
      const elapsedMs = nowMs - (this.lastReadTimes.get(name) ?? -Infinity);
      const isEveryPoll = intervalMs <= POLL_INTERVAL_MS || context.previousServer === null;
      return isEveryPoll || elapsedMs >= intervalMs - INTERVAL_TOLERANCE_MS;
    });
  }

  readRequestedSubjects(context: PollContext, requestNames: RequestName[]): Promise<ServerInfo> {
    return this.readSubjects(context, (name) =>
      requestNames.some((requestName) => SUBJECTS[name].requestNames?.includes(requestName)),
    );
  }

  replaceReading(name: SubjectName, value: unknown): void {
    this.readings = { ...this.readings, [name]: value };
    this.lastSuccessfulReadings = { ...this.lastSuccessfulReadings, [name]: value };
  }

  private async readSubjects(
    context: PollContext,
    isDue: (name: SubjectName, intervalMs: number) => boolean,
  ): Promise<ServerInfo> {
    const startedAtMs = performance.now();
    const queries = this.selectSubjects(context, isDue).map((name) => ({
      name,
      ...SUBJECTS[name].createQuery(context),
    }));
    const sendOrder = [...queries].sort(
      (left, right) => this.getFailureRisk(left.name) - this.getFailureRisk(right.name),
    );
    const { serverRows, outcomes } = await runQueries(
      this.client,
      context.versionNumber,
      sendOrder,
    );

    const { server, nowUs } = decodeServerRows(serverRows, context.versionNumber);
    for (const { name, decodeRows } of queries) {
      const outcome = outcomes.get(name) ?? [];
      if (Array.isArray(outcome)) {
        this.storeReading(name, decodeRows(outcome, { server, nowUs, readings: this.readings }));
        this.lastReadTimes.set(name, startedAtMs);
      } else {
        this.storeFailure(name, outcome, server.user);
      }
    }
    return server;
  }

  /** At most one failed subject is retried. It goes last, so failing again skips nothing. */
  private selectSubjects(
    context: PollContext,
    isDue: (name: SubjectName, intervalMs: number) => boolean,
  ): SubjectName[] {
    const dueNames = SUBJECT_NAMES.filter((name) => {
      const { minimumVersion, getIntervalMs } = SUBJECTS[name];
      if (minimumVersion && context.versionNumber < minimumVersion.number) {
        this.limitations = { ...this.limitations, [name]: minimumVersion.limitation };
        return false;
      }
      const intervalMs = getIntervalMs(context);
      return intervalMs !== null && isDue(name, intervalMs);
    });
    const retriedName = dueNames.find(
      (name) => (this.retryTimes.get(name) ?? Infinity) <= performance.now(),
    );
    return dueNames.filter((name) => name === retriedName || !this.retryTimes.has(name));
  }

  private getFailureRisk(name: SubjectName): number {
    if (this.retryTimes.has(name)) return 2;
    return SUBJECTS[name].isOftenRefused ? 1 : 0;
  }

  private storeReading(name: SubjectName, value: unknown): void {
    this.replaceReading(name, value);
    this.limitations = { ...this.limitations, [name]: undefined };
    this.retryTimes.delete(name);
  }

  private storeFailure(name: SubjectName, error: PgError, user: string): void {
    this.readings = { ...this.readings, [name]: undefined };
    this.limitations = { ...this.limitations, [name]: createErrorLimitation(error, user) };
    const retryDelayMs = isTransient(error) ? SLOW_INTERVAL_MS : REFUSED_RETRY_MS;
    this.retryTimes.set(name, performance.now() + retryDelayMs);
  }
}
