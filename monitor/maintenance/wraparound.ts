import { createSingleRecordQuery, POLL_INTERVAL_MS, type Subject } from "@/monitor/poll/subject";
import type { Columns } from "@/monitor/sql/columns";

/** PostgreSQL stops assigning transaction IDs a few million before an age of 2^31. */
const XID_AGE_LIMIT = 2 ** 31 - 3_000_000;
export const CRITICAL_XID_AGE = 1_500_000_000;

/** Autovacuum starts at the freeze limit, so a healthy database passes it a little. */
const OVERDUE_FREEZE_RATIO = 1.5;
const INTERVAL_MS = 30_000;

/** The database with the oldest unfrozen transaction ID. */
export interface Wraparound {
  database: string;
  xidAge: number;
  freezeMaxAge: number;
  /** A prepared transaction or slot that is itself past the freeze limit stops every vacuum. */
  oldPreparedGid: string | null;
  oldSlotName: string | null;
}

const FREEZE_MAX_AGE_SQL = "current_setting('autovacuum_freeze_max_age')::int";

const COLUMNS: Columns<Wraparound> = {
  database: "datname",
  xidAge: "age(datfrozenxid)",
  freezeMaxAge: FREEZE_MAX_AGE_SQL,
  oldPreparedGid: `(select gid from pg_prepared_xacts
    where age(transaction)>${FREEZE_MAX_AGE_SQL} order by prepared limit 1)`,
  oldSlotName: `(select slot_name from pg_replication_slots
    where greatest(age(xmin),age(catalog_xmin))>${FREEZE_MAX_AGE_SQL} order by 1 limit 1)`,
};

const QUERY = createSingleRecordQuery(
  COLUMNS,
  "pg_database order by age(datfrozenxid) desc,datistemplate,datname limit 1",
  (wraparound) => wraparound,
);

export function countRemainingXids({ xidAge }: Wraparound): number {
  return Math.max(0, XID_AGE_LIMIT - xidAge);
}

export function getHeadroomRatio(wraparound: Wraparound): number {
  return countRemainingXids(wraparound) / XID_AGE_LIMIT;
}

export function isFreezeOverdue({ xidAge, freezeMaxAge }: Wraparound): boolean {
  return xidAge >= Math.min(freezeMaxAge * OVERDUE_FREEZE_RATIO, CRITICAL_XID_AGE);
}

export const wraparoundSubject: Subject<Wraparound> = {
  requestNames: ["maintenance"],
  // While the age is overdue, the operator is waiting to see a fix take effect.
  getIntervalMs: ({ previous: { wraparound } }) =>
    wraparound && isFreezeOverdue(wraparound) ? 2 * POLL_INTERVAL_MS : INTERVAL_MS,
  createQuery: () => QUERY,
};
