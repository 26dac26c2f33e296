import pLimit from "p-limit";

import type { Transport } from "@/services/transport";

import { logIn } from "./auth/login";
import { createCachingKeyDeriver } from "./auth/scram-key";
import { convertToPgError, createPgError, createProtocolError } from "./error-catalog";
import { MessageChannel } from "./message-channel";
import type {
  BatchResult,
  ConnectionInfo,
  ConnectionTarget,
  PgClient,
  QueryResult,
  Row,
  ServerVersion,
  SqlParameter,
  Statement,
} from "./pg-client";
import { createSqlError } from "./server-error";
import { parseServerVersion } from "./server-version";
import { getTrustBasis, openVerifiedChannel } from "./tls/tls-policy";
import { encodeBatch, TERMINATE_MESSAGE } from "./wire/frontend-messages";

const DEFAULT_TIMEOUT_MS = 10_000;

async function receiveBatch(channel: MessageChannel, statementCount: number): Promise<BatchResult> {
  const results: QueryResult[] = [];
  let failure: BatchResult["failure"] = null;
  let rows: Row[] = [];
  for (;;) {
    const message = await channel.receive();
    switch (message.type) {
      case "data-row":
        rows.push(message.row);
        break;
      case "command-complete":
        results.push({ rows });
        rows = [];
        break;
      case "error":
        failure = { statementIndex: results.length, error: createSqlError(message) };
        break;
      case "ready-for-query":
        if (failure || results.length === statementCount) return { results, failure };
        throw createProtocolError(`Expected ${statementCount} results, received ${results.length}`);
      default:
        throw createProtocolError(`Received ${message.type} in reply to a query`);
    }
  }
}

/** The `PgClient` that speaks PostgreSQL's wire protocol over a `Transport`. */
export class WireClient implements PgClient {
  private readonly deriveKey = createCachingKeyDeriver();
  private readonly runExclusively = pLimit(1);
  private channel: MessageChannel | null = null;
  private authenticatedChannel: MessageChannel | null = null;
  private serverVersion: ServerVersion | null = null;

  /** `timeoutMs` limits each step: the TLS connection, each login message and each query. */
  constructor(
    private readonly transport: Transport,
    private readonly timeoutMs = DEFAULT_TIMEOUT_MS,
  ) {}

  async connect(target: ConnectionTarget, password: string | null): Promise<ConnectionInfo> {
    this.close();
    const channel = new MessageChannel(this.transport, this.timeoutMs);
    this.channel = channel;
    return closeOnFailure(channel, async () => {
      const certificate = await openVerifiedChannel(channel, target);
      await logIn({ channel, target, password, certificate, deriveKey: this.deriveKey });
      this.serverVersion = parseServerVersion(channel.serverVersionText);
      this.authenticatedChannel = channel;
      return { certificate: certificate.summary, trustBasis: getTrustBasis(target) };
    });
  }

  query(sql: string, params?: readonly SqlParameter[]): Promise<QueryResult>;
  query(statements: readonly Statement[]): Promise<BatchResult>;
  async query(
    input: string | readonly Statement[],
    params?: readonly SqlParameter[],
  ): Promise<QueryResult | BatchResult> {
    if (typeof input !== "string") return this.runBatch(input);
    const { results, failure } = await this.runBatch([{ sql: input, params }]);
    if (failure) throw failure.error;
    return { rows: results.flatMap(({ rows }) => rows) };
  }

  close(): void {
    if (this.authenticatedChannel?.isOpen) this.authenticatedChannel.send(TERMINATE_MESSAGE);
    this.channel?.close(createPgError("aborted"));
  }

  version(): ServerVersion | null {
    return this.serverVersion;
  }

  private runBatch(statements: readonly Statement[]): Promise<BatchResult> {
    // Captured now, so that a queued batch can never run on a later connection.
    const channel = this.authenticatedChannel;
    return this.runExclusively(() => {
      if (!channel?.isOpen) {
        throw createPgError("not-connected", { detail: channel?.closeReason?.detail ?? undefined });
      }
      return closeOnFailure(channel, () => {
        channel.send(encodeBatch(statements));
        return receiveBatch(channel, statements.length);
      });
    });
  }
}

async function closeOnFailure<Result>(
  channel: MessageChannel,
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch (cause) {
    const error = convertToPgError(cause);
    channel.close(error);
    throw error;
  }
}
