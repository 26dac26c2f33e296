import { runStatements } from "@/monitor/poll/run-statements";
import { isHidden, type Session } from "@/monitor/sessions/session";
import { buildMicrosecondsSql } from "@/monitor/sql/fragments";
import { type BindParameter, createStatement } from "@/monitor/sql/statement";
import { convertToPgError } from "@/postgres/error-catalog";
import type { PgClient, Statement } from "@/postgres/pg-client";
import type { PgError } from "@/postgres/pg-error";
import { SQL_STATES } from "@/postgres/server-error";

import type { SignalKind, SignalOutcome, SignalResult } from "./signal-result";

/** A transaction sees one frozen list of sessions, so each round trip is kept short. */
const SESSIONS_PER_ROUND_TRIP = 100;
const CONFIRMATION_DELAYS_MS = [50, 250, 700];

/** Selects the session only if its pid has not been reused. */
function buildSessionSource(bind: BindParameter, session: Session): string {
  return `pg_stat_get_activity(${bind(session.pid, "int")})
    where usesysid::int8 is not distinct from ${bind(session.userOid, "int8")}
      and ${buildMicrosecondsSql("backend_start")} is not distinct from ${bind(session.backendStartUs, "int8")}`;
}

/** True while what the operator confirmed is still there: the session, or that very statement. */
function buildTargetCondition(bind: BindParameter, kind: SignalKind, session: Session): string {
  if (kind === "terminate") return "true";
  return `coalesce(state,'') not like 'idle%'
    and ${buildMicrosecondsSql("query_start")} is not distinct from ${bind(session.queryStartUs, "int8")}`;
}

function createSignalStatement(kind: SignalKind, session: Session): Statement {
  const sentOutcome: SignalOutcome =
    kind === "cancel" && isHidden(session) ? "unverifiable" : "unconfirmed";
  return createStatement(
    (bind) => `select case
        when not (${buildTargetCondition(bind, kind, session)}) then 'statement-ended'
        when pg_${kind}_backend(pid) then '${sentOutcome}' else 'gone' end
      from ${buildSessionSource(bind, session)}`,
  );
}

function createCheckStatement(kind: SignalKind, session: Session): Statement {
  return createStatement(
    (bind) =>
      `select from ${buildSessionSource(bind, session)} and ${buildTargetCondition(bind, kind, session)}`,
  );
}

function getErrorOutcome({ kind, sqlState }: PgError): SignalOutcome {
  if (kind === "sql") {
    return sqlState === SQL_STATES.insufficientPrivilege ? "not-permitted" : "failed";
  }
  return kind === "not-connected" ? "not-sent" : "unknown";
}

function createErrorResult(session: Session, error: PgError): SignalResult {
  const serverReason = error.kind === "sql" ? error.message : null;
  return { session, outcome: getErrorOutcome(error), serverReason };
}

/** Gives no result for the sessions after a refusal, because the server skipped them. */
async function sendSignals(
  client: PgClient,
  kind: SignalKind,
  sessions: Session[],
): Promise<SignalResult[]> {
  try {
    const statements = sessions.map((session) => createSignalStatement(kind, session));
    const { rowSets, error } = await runStatements(client, statements);
    return sessions.flatMap((session, index) => {
      const rows = rowSets[index];
      if (rows) {
        return { session, outcome: (rows[0]?.[0] ?? "gone") as SignalOutcome, serverReason: null };
      }
      return error && index === rowSets.length ? createErrorResult(session, error) : [];
    });
  } catch (error) {
    return sessions.map((session) => createErrorResult(session, convertToPgError(error)));
  }
}

/** A backend can ignore or outlast a signal, so success is reported only once it is seen. */
async function confirmSignals(
  client: PgClient,
  kind: SignalKind,
  results: SignalResult[],
): Promise<void> {
  for (const delayMs of CONFIRMATION_DELAYS_MS) {
    const pendingResults = results.filter(({ outcome }) => outcome === "unconfirmed");
    if (pendingResults.length === 0) return;
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    const statements = pendingResults.map(({ session }) => createCheckStatement(kind, session));
    const check = await runStatements(client, statements).catch(() => null);
    pendingResults.forEach((result, index) => {
      if (check?.rowSets[index]?.length === 0) result.outcome = "confirmed";
      if (!check) result.outcome = "unknown";
    });
  }
}

/** Gives one result for each session, in order. It never rejects and never sends twice. */
export async function signalSessions(
  client: PgClient,
  kind: SignalKind,
  sessions: Session[],
): Promise<SignalResult[]> {
  const results: SignalResult[] = [];
  while (results.length < sessions.length) {
    const batch = sessions.slice(results.length, results.length + SESSIONS_PER_ROUND_TRIP);
    results.push(...(await sendSignals(client, kind, batch)));
  }
  await confirmSignals(client, kind, results);
  return results;
}
