import { getVersionNumber, runStatement } from "@/monitor/poll/run-statements";
import { buildMicrosecondsSql } from "@/monitor/sql/fragments";
import { createStatement } from "@/monitor/sql/statement";
import type { PgClient } from "@/postgres/pg-client";

import type { Session } from "./session";
import { buildMatchingPidsSql, type SessionFilter } from "./session-page";
import { buildSessionRowsSql, buildSessionsCte, decodeSessionRows } from "./session-sql";

/** Every matching session, for a confirmation that must list them all. It is never polled. */
export async function listMatchingSessions(
  client: PgClient,
  filter: SessionFilter,
): Promise<Session[]> {
  const statement = createStatement(
    (bind) => `with ${buildSessionsCte(getVersionNumber(client))}
      select to_json(${buildMicrosecondsSql("now()")}),null::bytea,null::bytea
      union all ${buildSessionRowsSql(bind, buildMatchingPidsSql(bind, filter))}`,
  );
  const [timeRow, ...sessionRows] = await runStatement(client, statement);
  const { sessionsByPid } = decodeSessionRows(sessionRows, Number(timeRow?.[0]));
  return [...sessionsByPid.values()].sort((left, right) => left.pid - right.pid);
}
