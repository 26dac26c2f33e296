import { createVersionLimitation } from "@/monitor/limitation";
import {
  createRecordQuery,
  POLL_INTERVAL_MS,
  SLOW_INTERVAL_MS,
  type Subject,
} from "@/monitor/poll/subject";
import type { Columns } from "@/monitor/sql/columns";
import { buildRelationNameSql, VERSIONS } from "@/monitor/sql/fragments";

const MAX_TASKS = 30;

export interface MaintenanceTask {
  pid: number;
  database: string | null;
  /** Null for a table of another database. */
  relation: string | null;
  /** Null when the role may not see the task. */
  phase: string | null;
  /** From 0 to 1, or null in a phase that reports no progress. */
  phaseProgress: number | null;
}

function createProgressSubject(view: string, progressSql: string): Subject<MaintenanceTask[]> {
  const columns: Columns<MaintenanceTask> = {
    pid: "pid",
    database: "datname",
    relation: buildRelationNameSql("datid", "relid"),
    phase: "phase",
    phaseProgress: progressSql,
  };
  const query = createRecordQuery(
    columns,
    `${view} order by pid limit ${MAX_TASKS}`,
    (tasks) => tasks,
  );
  return {
    requestNames: ["maintenance"],
    getIntervalMs: ({ requests }) => (requests.maintenance ? POLL_INTERVAL_MS : SLOW_INTERVAL_MS),
    createQuery: () => query,
  };
}

export const vacuumsSubject: Subject<MaintenanceTask[]> = {
  ...createProgressSubject(
    "pg_stat_progress_vacuum",
    `case phase when 'scanning heap' then heap_blks_scanned
      when 'vacuuming heap' then heap_blks_vacuumed end::float4/nullif(heap_blks_total,0)`,
  ),
  minimumVersion: {
    number: VERSIONS.v9_6,
    limitation: createVersionLimitation("9.6", "This version does not report vacuum progress."),
  },
};

export const indexBuildsSubject: Subject<MaintenanceTask[]> = {
  ...createProgressSubject(
    "pg_stat_progress_create_index",
    `case when phase like 'waiting%' then lockers_done::float4/nullif(lockers_total,0)
      when phase like '%scanning%' then blocks_done::float4/nullif(blocks_total,0)
      else tuples_done::float4/nullif(tuples_total,0) end`,
  ),
  minimumVersion: {
    number: VERSIONS.v12,
    limitation: createVersionLimitation("12", "This version does not report index builds."),
  },
};
