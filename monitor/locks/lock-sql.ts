import { buildSessionRowsSql, buildSessionsCte } from "@/monitor/sessions/session-sql";
import { buildRecordListSql, buildRecordSql, type Columns } from "@/monitor/sql/columns";
import { buildMicrosecondsSql, buildRelationNameSql, VERSIONS } from "@/monitor/sql/fragments";
import type { BindParameter } from "@/monitor/sql/statement";

const MAX_GROUPS = 60;
/** Sessions are described for this many groups: the first waiter and the oldest blockers. */
const MAX_DESCRIBED_GROUPS = 12;
const MAX_DESCRIBED_BLOCKERS = 4;

/** PostgreSQL's conflict table, weakest mode first. Each row has a 1 for a conflicting mode. */
const LOCK_CONFLICTS = {
  AccessShareLock: "00000001",
  RowShareLock: "00000011",
  RowExclusiveLock: "00001111",
  ShareUpdateExclusiveLock: "00011111",
  ShareLock: "00110111",
  ShareRowExclusiveLock: "00111111",
  ExclusiveLock: "01111111",
  AccessExclusiveLock: "11111111",
};

export const LOCK_MODES = Object.keys(LOCK_CONFLICTS);

/** Sessions that wait for the same mode on the same table because of the same blockers. */
export interface WaitGroupRecord {
  waiterCount: number;
  mode: string;
  lockType: string;
  /** Null when the lock is on no table, or on a table of another database. */
  relation: string | null;
  waitStartUs: number | null;
  /** The longest waiter. */
  firstPid: number;
  /** The longest waiter's virtual transaction ID, which identifies its wait across polls. */
  firstTransaction: string;
  /** The members that block others or are open on screen. */
  notablePids: number[] | null;
  /** Oldest transaction first. A negative ID is a prepared transaction. */
  blockerIds: number[];
  /** Each blocker's index in LOCK_MODES, or null when it is only ahead in the lock's queue. */
  heldModeIndexes: (number | null)[];
}

export interface PreparedTransactionRecord {
  id: number;
  gid: string;
  user: string;
  database: string;
  preparedAtUs: number;
}

export interface LockGraphRecord {
  waiterCount: number;
  groupCount: number;
  groups: unknown[][];
  preparedTransactions: unknown[][];
}

export const WAIT_GROUP_COLUMNS: Columns<WaitGroupRecord> = {
  waiterCount: "waiter_count",
  mode: "mode",
  lockType: "locktype",
  relation: buildRelationNameSql("database", "relation"),
  waitStartUs: buildMicrosecondsSql("wait_start"),
  firstPid: "first_pid",
  firstTransaction: "first_xact",
  notablePids: "notable_pids",
  blockerIds: "blocker_ids",
  heldModeIndexes: "held_modes",
};

export const PREPARED_COLUMNS: Columns<PreparedTransactionRecord> = {
  id: "id",
  gid: "gid",
  user: "owner",
  database: "datname",
  preparedAtUs: buildMicrosecondsSql("prepared"),
};

export const LOCK_GRAPH_COLUMNS: Columns<LockGraphRecord> = {
  waiterCount: "(select count(*) from waiters)",
  groupCount: "(select count(*) from wait_groups)",
  groups: buildRecordListSql(
    WAIT_GROUP_COLUMNS,
    `wait_groups where group_rank<=${MAX_GROUPS} order by group_rank`,
  ),
  preparedTransactions: buildRecordListSql(
    PREPARED_COLUMNS,
    "prepared_xacts where id in (select blocker_id from edges)",
  ),
};

const MODE_ROWS = Object.entries(LOCK_CONFLICTS)
  .map(([mode, conflicts], index) => `('${mode}',${index},b'${conflicts}')`)
  .join();

const LOCKS_CTE = `locks as (
  select *,row(locktype,database,relation,page,tuple,virtualxid,transactionid,
    classid,objid,objsubid)::text target
  from pg_locks join (values ${MODE_ROWS}) modes(mode,mode_index,conflicts) using(mode))`;

/** A prepared transaction's locks have no pid, and share a virtual ID with its own XID lock. */
const PREPARED_CTE = `prepared_xacts as (
  select -(row_number() over(order by prepared))::int id,virtualtransaction,
    gid,owner,xacts.database datname,prepared
  from locks join pg_prepared_xacts xacts on transactionid=transaction where pid is null)`;

/** A row's first waiter waits on a transaction ID. Its own tuple lock names the table. */
function buildWaitersCte(versionNumber: number): string {
  return `waiters as (
    select distinct on(pid) pid,w.target,w.mode,w.mode_index,w.conflicts,w.locktype,
      w.virtualtransaction,coalesce(w.database,t.database) as database,
      coalesce(w.relation,t.relation) relation,
      ${versionNumber >= VERSIONS.v14 ? "w.waitstart" : "query_start"} wait_start
    from locks w left join sessions using(pid)
      left join (select pid,database,relation from locks where locktype='tuple' and granted) t
        using(pid)
    where not w.granted)`;
}

/**
 * Blockers are found once for each queue (target and mode), not for each waiter. The second
 * branch finds queues whose first waiter can be ahead of this one with a conflicting request.
 */
const EDGES_CTES = `queues as (
    select target,mode,mode_index,conflicts,min(wait_start) wait_start,
      array_agg(pid order by wait_start,pid) pids
    from waiters group by 1,2,3,4),
  holders as (
    select target,mode_index,coalesce(pid,id) blocker_id,coalesce(xact_start,prepared) started
    from locks left join sessions using(pid) left join prepared_xacts using(virtualtransaction)
    where granted and backend_type is distinct from 'parallel worker'),
  edges as (
    select target,q.mode,blocker_id,started,max(h.mode_index) held_mode
    from queues q join holders h using(target)
    where get_bit(conflicts,h.mode_index)=1 and pids<>array[blocker_id] and blocker_id<>0
    group by 1,2,3,4
    union all
    (select distinct on(target,q.mode) target,q.mode,ahead.pids[1],ahead.wait_start,null::int
    from queues q join queues ahead using(target)
    where get_bit(q.conflicts,ahead.mode_index)=1 and ahead.mode<>q.mode
    order by target,q.mode,ahead.wait_start,ahead.mode_index desc)),
  blockers as (
    select target,mode,array_agg(blocker_id order by started,blocker_id) blocker_ids,
      array_agg(held_mode order by started,blocker_id) held_modes
    from (select *,rank() over(partition by target,mode order by held_mode is null) from edges) e
    where rank=1 group by 1,2)`;

/** How many steps each blocker is from a root, which is a blocker that waits on nothing. */
const DEPTHS_CTE = `depths(blocker_id,depth) as (
  select blocker_id,0 from edges where blocker_id not in (select pid from waiters)
  union
  select pid,depth+1 from depths join edges using(blocker_id) join waiters using(target,mode)
  where depth<${MAX_GROUPS} and pid in (select blocker_id from edges))`;

/** Groups that hold a blocker rank first, nearest the root first, so the cap never cuts off a root. */
function buildGroupsCte(openPidSql: string): string {
  const isNotable = `(pid=${openPidSql} or pid in (select blocker_id from edges))`;
  return `wait_groups as (
    select mode,locktype,database,relation,blocker_ids,held_modes,count(*) waiter_count,
      min(wait_start) wait_start,(array_agg(pid order by wait_start,pid))[1] first_pid,
      (array_agg(virtualtransaction order by wait_start,pid))[1] first_xact,
      array_agg(pid) filter(where ${isNotable}) notable_pids,
      row_number() over(order by bool_or(${isNotable}) desc,min(depth),count(*) desc,
        min(wait_start),min(pid)) group_rank
    from waiters join blockers using(target,mode)
      left join (select blocker_id pid,min(depth) as depth from depths group by 1) d using(pid)
    group by 1,2,3,4,5,6)`;
}

/**
 * The wait graph from pg_locks alone, which every version has and every role can read.
 * pg_blocking_pids would return a number of edges that is quadratic in the waiters.
 */
export function buildLockGraphSql(
  bind: BindParameter,
  versionNumber: number,
  openPid: number | undefined,
): string {
  const describedPids = `array(
    select unnest(blocker_ids[1:${MAX_DESCRIBED_BLOCKERS}]||first_pid) from wait_groups
    where group_rank<=${MAX_DESCRIBED_GROUPS})`;
  return `with recursive ${buildSessionsCte(versionNumber)},${LOCKS_CTE},${PREPARED_CTE},
      ${buildWaitersCte(versionNumber)},${EDGES_CTES},${DEPTHS_CTE},
      ${buildGroupsCte(bind(openPid ?? 0, "int"))}
    select ${buildRecordSql(LOCK_GRAPH_COLUMNS)},null::bytea,null::bytea
    union all select * from (${buildSessionRowsSql(bind, describedPids)}) described
    where exists(select from waiters)`;
}
