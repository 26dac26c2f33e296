import type {
  TlsConnection,
  Transport,
  TransportListener,
  TransportRequest,
} from "@/services/transport";

import { convertToPgError, createPgError, createProtocolError } from "./error-catalog";
import type { PgError } from "./pg-error";
import type { BackendMessage } from "./wire/backend-messages";
import { MAX_MESSAGE_BYTES, MessageParser } from "./wire/message-parser";

const MAX_REPLY_BYTES = 4 * MAX_MESSAGE_BYTES;
/** A reply that delivers this much within one timeout earns another, so slow links finish. */
const MIN_PROGRESS_BYTES = 32 * 1024;

type Endpoint = Pick<TransportRequest, "host" | "port" | "trust">;

/** One TLS connection as a queue of backend messages, with a deadline on every reply. */
export class MessageChannel {
  serverVersionText = "";
  closeReason: PgError | null = null;

  private readonly parser = new MessageParser();
  private readonly abortController = new AbortController();
  private connection: TlsConnection | null = null;
  private queue: BackendMessage[] = [];
  private wakeReceiver: (() => void) | null = null;
  private deadlineTimer: ReturnType<typeof setTimeout> | undefined;
  private replyBytes = 0;
  private lastServerError: string | undefined;

  constructor(
    private readonly transport: Transport,
    private readonly timeoutMs: number,
  ) {}

  get isOpen(): boolean {
    return this.connection !== null && this.closeReason === null;
  }

  /** Resolves with the server's certificate. Nothing has been sent over TLS at that point. */
  async open(endpoint: Endpoint): Promise<Uint8Array> {
    const connection = await this.openConnection(endpoint, {
      onData: (chunk) => this.handleData(chunk),
      onClose: () => this.close(createPgError("reset", { detail: this.lastServerError })),
    });
    if (this.closeReason) {
      connection.close();
      throw this.closeReason;
    }
    this.connection = connection;
    return connection.certificateDer;
  }

  /** Reads the certificate over a separate, unverified connection that sends no message. */
  async probeCertificate(host: string, port: number): Promise<Uint8Array> {
    const ignoreEvent = (): void => {};
    const connection = await this.openConnection(
      { host, port, trust: { kind: "any" } },
      { onData: ignoreEvent, onClose: ignoreEvent },
    );
    connection.close();
    return connection.certificateDer;
  }

  /** Starts the deadline, which ReadyForQuery or the next `send` ends. */
  send(bytes: Uint8Array): void {
    if (this.closeReason) throw this.closeReason;
    this.replyBytes = 0;
    this.lastServerError = undefined;
    this.startDeadline();
    this.connection?.write(bytes);
  }

  async receive(): Promise<BackendMessage> {
    for (;;) {
      const message = this.queue.shift();
      if (message?.type === "ready-for-query") clearTimeout(this.deadlineTimer);
      if (message) return message;
      if (this.closeReason) throw this.closeReason;
      await new Promise<void>((resolve) => (this.wakeReceiver = resolve));
    }
  }

  close(reason: PgError): void {
    if (this.closeReason) return;
    this.closeReason = reason;
    clearTimeout(this.deadlineTimer);
    this.abortController.abort();
    this.connection?.close();
    this.wakeReceiver?.();
  }

  private openConnection(endpoint: Endpoint, listener: TransportListener): Promise<TlsConnection> {
    const { signal } = this.abortController;
    return this.transport.open({ ...endpoint, timeoutMs: this.timeoutMs, signal }, listener);
  }

  private startDeadline(): void {
    const replyBytesAtStart = this.replyBytes;
    clearTimeout(this.deadlineTimer);
    this.deadlineTimer = setTimeout(() => {
      if (this.replyBytes - replyBytesAtStart >= MIN_PROGRESS_BYTES) this.startDeadline();
      else this.close(createPgError("timeout"));
    }, this.timeoutMs);
  }

  private handleData(chunk: Uint8Array): void {
    this.replyBytes += chunk.length;
    try {
      if (this.replyBytes > MAX_REPLY_BYTES) {
        throw createProtocolError(`Reply exceeds the limit of ${MAX_REPLY_BYTES} bytes`);
      }
      for (const message of this.parser.parseChunk(chunk)) this.handleMessage(message);
    } catch (error) {
      this.close(convertToPgError(error));
    }
    this.wakeReceiver?.();
  }

  private handleMessage(message: BackendMessage): void {
    // ParameterStatus can arrive at any time, so it never reaches the receiver.
    if (message.type === "parameter-status") {
      if (message.name === "server_version") this.serverVersionText = message.value;
      return;
    }
    if (message.type === "error") this.lastServerError = message.message;
    this.queue.push(message);
  }
}
