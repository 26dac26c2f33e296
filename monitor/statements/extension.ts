import type { Limitation } from "@/monitor/limitation";
import {
  createRecordQuery,
  POLL_INTERVAL_MS,
  type PollContext,
  SLOW_INTERVAL_MS,
  type Subject,
} from "@/monitor/poll/subject";
import type { Columns } from "@/monitor/sql/columns";
import { quoteIdentifier } from "@/utils/sql/quote";

export interface InstalledExtension {
  schema: string;
  /** 10 for version 1.10. */
  minorVersion: number;
}

/** Null when pg_stat_statements is not installed in the connected database. */
export type StatementsExtension = InstalledExtension | null;

export const EXTENSION_MINOR_VERSIONS = { queryId: 2, execTime: 8, resetTime: 9 };

const COLUMNS: Columns<InstalledExtension> = {
  schema: "(select nspname from pg_namespace where oid=extnamespace)",
  minorVersion: "substring(extversion from '[.]([0-9]+)')::int",
};

export function getExtensionLimitation(extension: StatementsExtension): Limitation | null {
  if (extension === null) {
    return {
      title: "pg_stat_statements is not enabled",
      detail:
        "Add pg_stat_statements to shared_preload_libraries, restart PostgreSQL, " +
        "then run this in the database that Tuskwatch connects to.",
      sql: "CREATE EXTENSION pg_stat_statements;",
    };
  }
  if (extension.minorVersion < EXTENSION_MINOR_VERSIONS.queryId) {
    return {
      title: "pg_stat_statements is too old",
      detail: "Versions before 1.2 do not identify statements.",
      sql: "ALTER EXTENSION pg_stat_statements UPDATE;",
    };
  }
  return null;
}

/** The extension while the Load tab is open and it can be read, otherwise null. */
export function getUsableExtension({ requests, previous }: PollContext): InstalledExtension | null {
  const extension = previous.statementsExtension ?? null;
  return (requests.load || requests.openStatement) && getExtensionLimitation(extension) === null
    ? extension
    : null;
}

/** The schema is the one server-supplied name that cannot be a bound parameter. */
export function qualifyExtensionName(context: PollContext, name: string): string {
  return `${quoteIdentifier(context.previous.statementsExtension?.schema ?? "public")}.${name}`;
}

export const extensionSubject: Subject<StatementsExtension> = {
  requestNames: ["load"],
  // The first poll looks it up, so that opening the Load tab takes the baseline at once.
  getIntervalMs({ requests, previous, previousServer }) {
    if (!requests.load) return previousServer ? null : POLL_INTERVAL_MS;
    return previous.statementsExtension ? SLOW_INTERVAL_MS : POLL_INTERVAL_MS;
  },
  createQuery: () =>
    createRecordQuery(
      COLUMNS,
      "pg_extension where extname='pg_stat_statements'",
      ([extension]) => extension ?? null,
    ),
};
