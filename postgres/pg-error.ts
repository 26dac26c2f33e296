import type { TransportErrorKind } from "@/services/transport";

import type { CertificateSummary } from "./pg-client";

export type PgErrorKind =
  | TransportErrorKind
  | "host-name-mismatch"
  | "certificate-changed"
  | "cleartext-needs-trust"
  | "channel-binding-unavailable"
  | "unsupported-authentication"
  | "password-required"
  | "wrong-password"
  | "hba-rejected"
  | "unknown-database"
  | "login-rejected"
  | "too-many-connections"
  | "server-starting"
  | "unsupported-version"
  | "protocol"
  | "not-connected"
  /** The device could not supply the stored password or CA bundle. */
  | "local-storage"
  | "sql";

interface PgErrorFields {
  kind: PgErrorKind;
  message: string;
  hint?: string;
  detail?: string;
  sqlState?: string;
  certificate?: CertificateSummary;
  isRetryable?: boolean;
}

/** `message` and `hint` are shown to the operator. No field ever holds a password. */
export class PgError extends Error {
  readonly kind: PgErrorKind;
  /** The operator's next step. */
  readonly hint: string | null;
  /** The server's or the platform's own text. */
  readonly detail: string | null;
  readonly sqlState: string | null;
  /** Set when trusting this certificate or adding a CA would resolve the error. */
  readonly certificate: CertificateSummary | null;
  /** Whether a later attempt can succeed with no action from the operator. */
  readonly isRetryable: boolean;

  constructor(fields: PgErrorFields) {
    super(fields.message);
    this.name = "PgError";
    this.kind = fields.kind;
    this.hint = fields.hint ?? null;
    this.detail = fields.detail ?? null;
    this.sqlState = fields.sqlState ?? null;
    this.certificate = fields.certificate ?? null;
    this.isRetryable = fields.isRetryable ?? false;
  }
}
