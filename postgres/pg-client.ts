import type { PgError } from "./pg-error";

export const TLS_MODES = ["require", "verify-ca", "verify-full"] as const;
export type TlsMode = (typeof TLS_MODES)[number];

export interface ConnectionTarget {
  host: string;
  port: number;
  database: string;
  user: string;
  tlsMode: TlsMode;
  /** Replaces the system roots in `verify-ca` and `verify-full`. */
  caBundlePem: string | null;
  /** In `require`, the only certificate accepted. Same format as `CertificateSummary.fingerprint`. */
  pinnedFingerprint: string | null;
  requireChannelBinding: boolean;
}

export interface CertificateSummary {
  subject: string;
  issuer: string;
  /** DNS names and IP addresses that the certificate is valid for. */
  hostNames: string[];
  expiresAtMs: number;
  /** SHA-256 of the DER encoding, as 64 lower-case hex digits. */
  fingerprint: string;
}

export type TrustBasis =
  | "system-roots-and-name"
  | "ca-bundle-and-name"
  | "ca-bundle"
  | "pinned"
  /** `verify-ca` without a bundle accepts anyone's public certificate, so it is unverified. */
  | "system-roots-only"
  | "encrypted-only";

export interface ConnectionInfo {
  certificate: CertificateSummary;
  trustBasis: TrustBasis;
}

export interface ServerVersion {
  /** In the format of `server_version_num`: 90624, 170010. */
  number: number;
  /** The leading numbers of `server_version`: "9.6.24", "17.10". */
  label: string;
}

/** Bound in text format; the SQL casts it where the type cannot be inferred. */
export type SqlParameter = string | number | boolean | null;

export interface Statement {
  sql: string;
  params?: readonly SqlParameter[];
  /** `binary` returns `bytea` columns unescaped. Use it only for text, json and bytea columns. */
  resultFormat?: "text" | "binary";
}

/** Column values in select-list order, decoded as UTF-8 with replacement characters. */
export type Row = (string | null)[];

export interface QueryResult {
  rows: Row[];
}

export interface BatchResult {
  /** One result for each statement that completed, in order. */
  results: QueryResult[];
  /** The SQL error that ended the batch. The server skipped the statements after it. */
  failure: { statementIndex: number; error: PgError } | null;
}

/** One connection at a time. Every rejection is a `PgError`. */
export interface PgClient {
  /** May be called again after `close` or a lost connection; the SCRAM key is then reused. */
  connect(target: ConnectionTarget, password: string | null): Promise<ConnectionInfo>;
  /** Rejects on an SQL error. Concurrent calls run in call order. */
  query(sql: string, params?: readonly SqlParameter[]): Promise<QueryResult>;
  /**
   * Runs the statements in one round trip and one implicit transaction. Rejects only when the
   * connection is lost, and with kind `not-connected` only when nothing was sent.
   */
  query(statements: readonly Statement[]): Promise<BatchResult>;
  /** Aborts a pending `connect` and rejects pending queries. Idempotent. */
  close(): void;
  /** The version reported by the last successful `connect`. */
  version(): ServerVersion | null;
}
