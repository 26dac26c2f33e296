import type { Cluster } from "@/dev/postgres/cluster";
import type { Session, SessionOptions } from "@/dev/postgres/session";
import type { Poller } from "@/monitor/poll/poller";
import { DEFAULT_SESSION_FILTER, type SessionFilter } from "@/monitor/sessions/session-page";

export const SLEEP_SQL = "SELECT pg_sleep(120)";

/** Resolves once the server shows the statement as active. `result` settles when it ends. */
export async function startStatement(cluster: Cluster, session: Session, sql = SLEEP_SQL) {
  const result = session.startSql(sql);
  await cluster.waitForCondition(
    `select state = 'active' from pg_stat_activity where pid = ${session.pid}`,
  );
  return { session, pid: session.pid, result };
}

export async function startActiveSession(
  cluster: Cluster,
  sql = SLEEP_SQL,
  options?: SessionOptions,
) {
  return startStatement(cluster, await cluster.openSession(options), sql);
}

export async function startTransaction(
  cluster: Cluster,
  sql = "SELECT 1",
  options?: SessionOptions,
) {
  const session = await cluster.openSession(options);
  await session.runSql("BEGIN");
  await session.runSql(sql);
  return session;
}

export async function startBlockedStatement(cluster: Cluster, sql: string, session?: Session) {
  const waiter = session ?? (await cluster.openSession());
  void waiter.startSql(sql);
  await cluster.waitForCondition(
    `select count(*) > 0 from pg_locks where not granted and pid = ${waiter.pid}`,
  );
  return waiter;
}

export function createPageRequest(filter: Partial<SessionFilter> = {}, offset = 0, limit = 32) {
  return { filter: { ...DEFAULT_SESSION_FILTER, ...filter }, offset, limit };
}

export async function pollPage(poller: Poller, ...request: Parameters<typeof createPageRequest>) {
  await poller.poll({ sessionPage: createPageRequest(...request) });
  return poller.data.parts.sessionPage!.value;
}

export async function pollPids(poller: Poller, ...request: Parameters<typeof createPageRequest>) {
  return (await pollPage(poller, ...request)).sessions.map(({ pid }) => pid);
}

export async function pollSession(poller: Poller, pid: number) {
  const { sessions } = await pollPage(poller, { scope: "all" }, 0, 1000);
  return sessions.find((session) => session.pid === pid)!;
}

/** Every screen's request at once, so that one poll runs all of the app's SQL. */
export const ALL_REQUESTS = {
  sessionPage: createPageRequest({ search: "e" }),
  connectionGroups: "client",
  locks: true,
  replication: true,
  maintenance: true,
  load: true,
} as const;
