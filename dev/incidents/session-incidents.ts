import type { Incident } from "./incident";

const PARALLEL_SETTINGS = `
  SET max_parallel_workers_per_gather = 2; SET parallel_setup_cost = 0;
  SET parallel_tuple_cost = 0; SET min_parallel_table_scan_size = 0`;
const FREE_CONNECTION_COUNT = 4;

export const idleTransactionIncident: Incident = {
  description: "A transaction stays idle past the critical threshold",
  async stage(primary) {
    const session = await primary.openSession({ applicationName: "admin-console" });
    await session.runSql("BEGIN");
    await session.runSql("SELECT count(*) FROM orders");
    return { rootCausePid: session.pid, resolve: () => session.runSql("COMMIT") };
  },
};

export const longQueryIncident: Incident = {
  description: "A parallel query runs past the critical threshold",
  async stage(primary) {
    const session = await primary.openSession({ applicationName: "reports" });
    const isParallel = primary.majorVersion >= 10;
    if (isParallel) await session.runSql(PARALLEL_SETTINGS);
    // It sleeps on each row, so it runs for hours without using the machine's CPU.
    void session.startSql("SELECT sum(total) FROM orders WHERE pg_sleep(total)::text = ''");
    await primary.waitForCondition(
      `select count(*) = ${isParallel ? 3 : 1} from pg_stat_activity
       where state = 'active' and query like 'SELECT sum(total) FROM orders WHERE pg_sleep%'`,
    );
    return {
      rootCausePid: session.pid,
      resolve: () => primary.runSql(`select pg_cancel_backend(${session.pid})`),
    };
  },
};

export const connectionLeakIncident: Incident = {
  description: "One application holds nearly every connection",
  async stage(primary) {
    const availableCount = await primary.selectValue<number>(
      `select (current_setting('max_connections')::int
         - current_setting('superuser_reserved_connections')::int - count(*))::int
       from pg_stat_activity where datid is not null and pid <> pg_backend_pid()`,
    );
    const sessions = await primary.openSessions(availableCount - FREE_CONNECTION_COUNT, {
      applicationName: "mailer",
    });
    return { resolve: () => primary.closeSessions(sessions) };
  },
};
