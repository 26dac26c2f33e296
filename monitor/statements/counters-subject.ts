import { POLL_INTERVAL_MS, type PollContext, type Subject } from "@/monitor/poll/subject";
import {
  buildRecordListSql,
  buildRecordSql,
  type Columns,
  decodeRecord,
  decodeRow,
} from "@/monitor/sql/columns";
import { buildMicrosecondsSql, getElapsedSeconds } from "@/monitor/sql/fragments";
import { type BindParameter, createStatement } from "@/monitor/sql/statement";
import type { Row } from "@/postgres/pg-client";

import { EXTENSION_MINOR_VERSIONS, getUsableExtension, qualifyExtensionName } from "./extension";
import {
  BUCKET_COUNT,
  type CounterBucket,
  selectTopUsages,
  STATEMENT_METRICS,
  type StatementSort,
  StatementTracker,
  type StatementUsage,
} from "./statement-tracker";

export const ENTRY_KEY_SQL = "to_hex(queryid)||'/'||dbid";

/** More than are shown, because the app's own statements are dropped once their text is known. */
const CANDIDATES_PER_SORT = 40;
/** The more entries a reading returned, the longer until the next: about 2 KB a second. */
const INTERVAL_PER_ENTRY_MS = 20;
const MAX_INTERVAL_MS = 30_000;
const DIGEST_MODULUS = 99_991;

export interface StatementCounters {
  tracker: StatementTracker;
  /** The leaders by each sort. */
  candidates: StatementUsage[];
  /** Entries of other roles that this role may not identify. */
  hiddenCount: number;
  startedAtUs: number;
  watchedSec: number;
  resetAtUs: number;
  intervalMs: number;
}

interface CountersRecord {
  resetAtUs: number;
  hiddenCount: number;
  buckets: unknown[][];
}

const BUCKET_COLUMNS: Columns<CounterBucket> = {
  index: "bucket",
  digest: "digest",
  entries: `array_agg(json_build_array(${ENTRY_KEY_SQL},calls,round(total_ms::numeric,3)))
    filter(where queryid is not null)`,
};

const COUNTERS_COLUMNS: Columns<CountersRecord> = {
  resetAtUs: "(select reset_at from info)",
  hiddenCount: "(select coalesce(sum(entry_count),0) from entries where queryid is null)",
  buckets: buildRecordListSql(
    BUCKET_COLUMNS,
    "changed left join entries using(bucket) group by bucket,digest",
  ),
};

function buildCountersSql(bind: BindParameter, context: PollContext, digests: number[]): string {
  const minorVersion = context.previous.statementsExtension?.minorVersion ?? 0;
  const timeColumn =
    minorVersion >= EXTENSION_MINOR_VERSIONS.execTime ? "total_exec_time" : "total_time";
  const resetTime =
    minorVersion >= EXTENSION_MINOR_VERSIONS.resetTime
      ? buildMicrosecondsSql(
          `(${qualifyExtensionName(context, "pg_stat_statements_info")}()).stats_reset`,
        )
      : "0";
  const previousResetTime = bind(context.previous.statementCounters?.resetAtUs ?? null, "int8");
  return `with info as (select ${resetTime} reset_at),
    entries as (
      select queryid,dbid,(queryid&${BUCKET_COUNT - 1})::int bucket,count(*) entry_count,
        sum(calls)::int8 calls,sum(${timeColumn}) total_ms
      from ${qualifyExtensionName(context, "pg_stat_statements")}(false) group by 1,2),
    digests as (
      select bucket,1+sum(calls+(total_ms*1000)::int8)%${DIGEST_MODULUS} digest
      from entries group by 1),
    changed as (
      select bucket,coalesce(digest,0) digest
      from generate_series(0,${BUCKET_COUNT - 1}) bucket left join digests using(bucket)
      where coalesce(digest,0)<>(${bind(digests, "int[]")})[bucket+1]
        or (select reset_at from info)<>${previousResetTime})
    select ${buildRecordSql(COUNTERS_COLUMNS)}`;
}

function decodeCounters(
  [row]: Row[],
  nowUs: number,
  tracker: StatementTracker,
  previous: StatementCounters | undefined,
): StatementCounters {
  const { resetAtUs, hiddenCount, buckets } = decodeRow(COUNTERS_COLUMNS, row);
  const changedBuckets = buckets.map((record) => decodeRecord(BUCKET_COLUMNS, record));
  tracker.applyReading(changedBuckets, resetAtUs !== previous?.resetAtUs);

  const entryCount = changedBuckets.reduce(
    (total, { entries }) => total + (entries?.length ?? 0),
    0,
  );
  const leaders = (Object.keys(STATEMENT_METRICS) as StatementSort[]).flatMap((sort) =>
    selectTopUsages(tracker.listTotals(), sort, CANDIDATES_PER_SORT),
  );
  const startedAtUs = previous?.startedAtUs ?? nowUs;
  return {
    tracker,
    candidates: [...new Set(leaders)],
    hiddenCount,
    startedAtUs,
    watchedSec: getElapsedSeconds(startedAtUs, nowUs),
    resetAtUs,
    intervalMs: previous ? Math.min(entryCount * INTERVAL_PER_ENTRY_MS, MAX_INTERVAL_MS) : 0,
  };
}

export const countersSubject: Subject<StatementCounters> = {
  isOftenRefused: true,
  requestNames: ["load"],
  getIntervalMs: (context) =>
    getUsableExtension(context) &&
    Math.max(context.previous.statementCounters?.intervalMs ?? 0, POLL_INTERVAL_MS),
  createQuery(context) {
    const previous = context.previous.statementCounters;
    const tracker = previous?.tracker ?? new StatementTracker();
    return {
      statement: createStatement((bind) => buildCountersSql(bind, context, tracker.digests)),
      decodeRows: (rows, { nowUs }) => decodeCounters(rows, nowUs, tracker, previous),
    };
  },
};
