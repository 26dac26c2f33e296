import { listPemBodies } from "@/utils/pem";

/** Which certificate chains the TLS handshake accepts. */
export type ChainTrust =
  | { kind: "any" }
  | { kind: "system-roots"; checkHostName: boolean }
  | { kind: "ca-bundle"; pem: string };

export interface TransportRequest {
  host: string;
  port: number;
  trust: ChainTrust;
  /** Limit for the TCP connect, the SSL request and the TLS handshake together. */
  timeoutMs: number;
  /** Aborts a pending `open`. It has no effect once `open` has resolved. */
  signal: AbortSignal;
}

export interface TransportListener {
  onData(chunk: Uint8Array): void;
  /** Called at most once, when the peer or the network ends an open connection. */
  onClose(): void;
}

export interface TlsConnection {
  /** The server's leaf certificate. */
  certificateDer: Uint8Array;
  /** Ignored after the connection has closed. */
  write(bytes: Uint8Array): void;
  /** Idempotent. The listener receives no further calls. */
  close(): void;
}

/** Sends PostgreSQL's SSL request and completes a TLS 1.2+ handshake. */
export interface Transport {
  /** Rejects with a `TransportError`. */
  open(request: TransportRequest, listener: TransportListener): Promise<TlsConnection>;
}

export type TransportErrorKind =
  | "dns"
  | "refused"
  | "unreachable"
  | "timeout"
  | "reset"
  | "aborted"
  /** The server answered the SSL request with `N`. */
  | "tls-refused"
  /** The server answered the SSL request with neither `S` nor `N`. */
  | "not-postgres"
  | "invalid-ca-bundle"
  | "untrusted-certificate"
  | "tls-handshake";

export class TransportError extends Error {
  readonly kind: TransportErrorKind;

  /** `message` is the platform's own text, which differs between TLS providers. */
  constructor(kind: TransportErrorKind, message: string) {
    super(message);
    this.name = "TransportError";
    this.kind = kind;
  }
}

/** PostgreSQL's SSLRequest message: length 8, request code 80877103. */
export const SSL_REQUEST = Uint8Array.of(0, 0, 0, 8, 0x04, 0xd2, 0x16, 0x2f);
export const SSL_ACCEPTED_BYTE = "S".charCodeAt(0);

const ERROR_KINDS_BY_SSL_REPLY: Record<string, TransportErrorKind> = {
  N: "tls-refused",
  // A postmaster that cannot fork sends an unauthenticated ErrorResponse and hangs up.
  E: "reset",
};

export function createSslReplyError(replyByte: number): TransportError {
  return new TransportError(
    ERROR_KINDS_BY_SSL_REPLY[String.fromCharCode(replyByte)] ?? "not-postgres",
    `SSL request answered with byte 0x${replyByte.toString(16)}`,
  );
}

const DNS_LABEL_PATTERN = /^[a-z\d]([a-z\d-]{0,61}[a-z\d])?$/i;

/** The SNI value for `host`. RFC 6066 allows no address, underscore or trailing dot. */
export function getServerName(host: string): string | undefined {
  const name = host.replace(/\.$/, "");
  const isDnsName = name.split(".").every((label) => DNS_LABEL_PATTERN.test(label));
  return isDnsName && !/^[\d.]+$/.test(name) ? name : undefined;
}

/**
 * Returns the base64 DER of each certificate in `pem`, or throws `invalid-ca-bundle`. TLS providers
 * differ on comments and damaged blocks, so transports never pass them the PEM text.
 */
export function splitCaBundle(pem: string): string[] {
  const bodies = listPemBodies(pem);
  if (bodies.length === 0) {
    throw new TransportError("invalid-ca-bundle", "No certificate was found");
  }
  return bodies.map((body, index) => {
    if (body !== null) return body;
    throw new TransportError("invalid-ca-bundle", `Certificate ${index + 1} is not valid PEM`);
  });
}
