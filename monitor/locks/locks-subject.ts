import {
  createSingleRecordQuery,
  POLL_INTERVAL_MS,
  type PollContext,
  type Subject,
  type SubjectQuery,
} from "@/monitor/poll/subject";
import { decodeSessionRows } from "@/monitor/sessions/session-sql";
import { type Columns, decodeRecord, decodeRow } from "@/monitor/sql/columns";
import { getElapsedSeconds, VERSIONS } from "@/monitor/sql/fragments";
import { createStatement } from "@/monitor/sql/statement";
import type { Row } from "@/postgres/pg-client";

import { LockGraph, type PreparedTransaction, type WaitGroup } from "./lock-graph";
import {
  buildLockGraphSql,
  LOCK_GRAPH_COLUMNS,
  LOCK_MODES,
  PREPARED_COLUMNS,
  WAIT_GROUP_COLUMNS,
} from "./lock-sql";
import { buildLockTrees, type LockTree } from "./lock-tree";

export interface Locks {
  /** Can be above zero with no tree, for the one poll in which waits first appear. */
  waiterCount: number;
  /** Small groups of waiters that the poll's size limit left out. */
  omittedGroupCount: number;
  graph: LockGraph;
  trees: LockTree[];
}

const EMPTY_GRAPH = new LockGraph([]);
const COUNT_COLUMNS: Columns<{ waiterCount: number }> = { waiterCount: "count(*)" };

const WAITER_COUNT_QUERY: SubjectQuery<Locks> = createSingleRecordQuery(
  COUNT_COLUMNS,
  "pg_locks where not granted",
  ({ waiterCount }) => ({ waiterCount, omittedGroupCount: 0, graph: EMPTY_GRAPH, trees: [] }),
);

function decodePreparedTransactions(
  records: unknown[][],
  nowUs: number,
): Map<number, PreparedTransaction> {
  return new Map(
    records.map((record) => {
      const { id, preparedAtUs, ...fields } = decodeRecord(PREPARED_COLUMNS, record);
      return [id, { ...fields, ageSec: getElapsedSeconds(preparedAtUs, nowUs) }];
    }),
  );
}

function decodeLocks(rows: Row[], nowUs: number, previousGraph: LockGraph): Locks {
  const record = decodeRow(LOCK_GRAPH_COLUMNS, rows[0]);
  const { sessionsByPid } = decodeSessionRows(rows.slice(1), nowUs);
  const preparedById = decodePreparedTransactions(record.preparedTransactions, nowUs);

  const groups = record.groups.map((values): WaitGroup => {
    const { blockerIds, heldModeIndexes, ...fields } = decodeRecord(WAIT_GROUP_COLUMNS, values);
    const previousGroup = previousGraph.findWaitGroup(fields.firstPid);
    const isSameWait = previousGroup?.firstTransaction === fields.firstTransaction;
    const waitStartUs = fields.waitStartUs ?? (isSameWait ? previousGroup.waitStartUs : nowUs);
    return {
      ...fields,
      waitStartUs,
      waitSec: getElapsedSeconds(waitStartUs, nowUs),
      isWaitTimeKnown: fields.waitStartUs !== null,
      firstSession: sessionsByPid.get(fields.firstPid) ?? null,
      notablePids: fields.notablePids ?? [],
      blockers: blockerIds.map((id, index) => ({
        id,
        session: sessionsByPid.get(id) ?? null,
        prepared: preparedById.get(id) ?? null,
        heldMode: LOCK_MODES[heldModeIndexes[index] ?? -1] ?? null,
      })),
    };
  });

  const graph = new LockGraph(groups);
  return {
    waiterCount: record.waiterCount,
    omittedGroupCount: record.groupCount - groups.length,
    graph: groups.length > 0 ? graph : EMPTY_GRAPH,
    trees: buildLockTrees(graph),
  };
}

/** Reading pg_locks takes every lock partition, so it is skipped while the sessions rule out waits. */
function mayHaveWaiters({
  versionNumber,
  previous,
  previousServer,
  limitations,
}: PollContext): boolean {
  const counts = previous.activity?.summary.counts;
  if (!counts || !previousServer || limitations.activity || limitations.locks) return true;
  // Before PostgreSQL 10, pg_stat_activity misses some lock waits.
  if (versionNumber < VERSIONS.v10) return true;
  return (
    previous.locks?.waiterCount !== 0 ||
    counts.waitingOnLocks + counts.hidden + counts.untracked > 0
  );
}

export const locksSubject: Subject<Locks> = {
  requestNames: ["locks", "openSession"],
  getIntervalMs: (context) => (mayHaveWaiters(context) ? POLL_INTERVAL_MS : null),
  createQuery({ versionNumber, requests, previous, previousServer }) {
    // The graph is read only while something waits, and when there is no recent count to tell.
    const hadNoWaiters =
      previous.locks?.waiterCount === 0 && !previous.activity?.summary.counts.waitingOnLocks;
    if (previousServer && hadNoWaiters) return WAITER_COUNT_QUERY;
    return {
      statement: createStatement((bind) =>
        buildLockGraphSql(bind, versionNumber, requests.openSession?.pid),
      ),
      decodeRows: (rows, { nowUs }) =>
        decodeLocks(rows, nowUs, previous.locks?.graph ?? EMPTY_GRAPH),
    };
  },
};
