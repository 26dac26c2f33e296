import { createSingleRecordQuery, POLL_INTERVAL_MS, type Subject } from "@/monitor/poll/subject";
import type { Columns } from "@/monitor/sql/columns";
import { getElapsedSeconds } from "@/monitor/sql/fragments";

import { computeRate } from "./rates";

const MAX_DATABASES = 100;

/** Sums over pg_stat_database. A double holds them exactly up to 9 × 10^15. */
export interface DatabaseCounters {
  transactions: number;
  rollbacks: number;
  blockHits: number;
  blockReads: number;
  deadlocks: number;
  tempBytes: number;
  /** Changes when a database is created or dropped, or its statistics are reset. */
  baselineKey: string;
  isTrackingCounts: boolean;
  databases: [name: string, transactions: number][] | null;
}

export interface Rates {
  tps: number | null;
  rollbacksPerSecond: number | null;
  deadlocksPerSecond: number | null;
  tempBytesPerSecond: number | null;
  /** Null when no block was read in the interval. */
  cacheHitRatio: number | null;
}

export interface DatabaseRate {
  name: string;
  tps: number | null;
}

export interface Throughput {
  sampledAtUs: number;
  counters: DatabaseCounters;
  rates: Rates;
  /** Present while the Load tab is open. The busiest database is first. */
  databaseRates?: DatabaseRate[];
}

function getColumns(includesDatabases: boolean): Columns<DatabaseCounters> {
  const transactions = "xact_commit+xact_rollback";
  return {
    transactions: `sum(${transactions})`,
    rollbacks: "sum(xact_rollback)",
    blockHits: "sum(blks_hit)",
    blockReads: "sum(blks_read)",
    deadlocks: "sum(deadlocks)",
    tempBytes: "sum(temp_bytes)",
    baselineKey: "concat(sum(datid::int8),'/',max(stats_reset))",
    isTrackingCounts: "current_setting('track_counts')::bool",
    databases: includesDatabases
      ? `(array_agg(json_build_array(datname,${transactions}) order by ${transactions} desc)
          filter(where datid>0 and ${transactions}>0))[1:${MAX_DATABASES}]`
      : "null::json",
  };
}

function computeThroughput(
  counters: DatabaseCounters,
  nowUs: number,
  previous: Throughput | undefined,
): Throughput {
  const hasBaseline =
    counters.isTrackingCounts && previous?.counters.baselineKey === counters.baselineKey;
  const baseline = hasBaseline ? previous.counters : undefined;
  const seconds = getElapsedSeconds(previous?.sampledAtUs ?? nowUs, nowUs);

  const hitRate = computeRate(counters.blockHits, baseline?.blockHits, seconds);
  const readRate = computeRate(counters.blockReads, baseline?.blockReads, seconds);
  const hasBlockAccess = hitRate !== null && readRate !== null && hitRate + readRate > 0;
  const previousTransactions = new Map(baseline?.databases);
  return {
    sampledAtUs: nowUs,
    counters,
    rates: {
      tps: computeRate(counters.transactions, baseline?.transactions, seconds),
      rollbacksPerSecond: computeRate(counters.rollbacks, baseline?.rollbacks, seconds),
      deadlocksPerSecond: computeRate(counters.deadlocks, baseline?.deadlocks, seconds),
      tempBytesPerSecond: computeRate(counters.tempBytes, baseline?.tempBytes, seconds),
      cacheHitRatio: hasBlockAccess ? hitRate / (hitRate + readRate) : null,
    },
    databaseRates: counters.databases
      ?.map(([name, transactions]) => ({
        name,
        tps: computeRate(transactions, previousTransactions.get(name), seconds),
      }))
      .sort((left, right) => (right.tps ?? 0) - (left.tps ?? 0)),
  };
}

export const throughputSubject: Subject<Throughput> = {
  getIntervalMs: () => POLL_INTERVAL_MS,
  createQuery: ({ requests, previous, previousServer }) =>
    createSingleRecordQuery(
      getColumns(requests.load ?? false),
      "pg_stat_database",
      (counters, { nowUs }) =>
        computeThroughput(counters, nowUs, previousServer ? previous.throughput : undefined),
    ),
};
