import { TransportError } from "@/services/transport";

import type { CertificateSummary } from "./pg-client";
import { PgError, type PgErrorKind } from "./pg-error";

type CatalogKind = Exclude<PgErrorKind, "sql">;

const CATALOG: Record<CatalogKind, { message: string; hint: string; isRetryable?: true }> = {
  dns: {
    message: "Host not found",
    hint: "Check the spelling of the host. A private name needs your VPN.",
    isRetryable: true,
  },
  refused: {
    message: "Connection refused",
    hint: "Check the port, and that PostgreSQL is running and listens on this address.",
    isRetryable: true,
  },
  unreachable: {
    message: "Host cannot be reached",
    hint: "Check your VPN, and that this app may use the local network.",
    isRetryable: true,
  },
  timeout: {
    message: "Server did not answer in time",
    hint: "Check your VPN, and that the firewall allows this device's address.",
    isRetryable: true,
  },
  reset: {
    message: "Connection lost",
    hint: "The server or the network closed it. Check that PostgreSQL is running.",
    isRetryable: true,
  },
  aborted: { message: "Connection closed", hint: "Connect again.", isRetryable: true },
  "not-connected": {
    message: "Not connected",
    hint: "Wait until the server is live again.",
    isRetryable: true,
  },
  "tls-refused": {
    message: "Server does not accept TLS",
    hint: "Set ssl = on in postgresql.conf. Tuskwatch never connects without TLS.",
  },
  "not-postgres": {
    message: "This port is not PostgreSQL",
    hint: "Something else answered. Check the port, which is usually 5432.",
  },
  "invalid-ca-bundle": {
    message: "The CA bundle cannot be read",
    hint: "Add it again as PEM text with BEGIN CERTIFICATE lines.",
  },
  "untrusted-certificate": {
    message: "Certificate is not trusted",
    hint: "Add the CA that signed it, or compare its fingerprint and trust it.",
  },
  "tls-handshake": {
    message: "TLS handshake failed",
    hint: "The server must offer TLS 1.2 or later. iPhones and iPads need it to allow 1.2.",
  },
  "host-name-mismatch": {
    message: "Certificate is for another host",
    hint: "Use a host name that is on the certificate, or compare its fingerprint and trust it.",
  },
  "certificate-changed": {
    message: "Certificate has changed",
    hint: "This is not the certificate that you trusted. Trust it only if you know it was replaced.",
  },
  "cleartext-needs-trust": {
    message: "Server asks for the password itself",
    hint: "It is sent only to a verified server. Add the CA, or compare the fingerprint and trust it.",
  },
  "channel-binding-unavailable": {
    message: "Server did not use channel binding",
    hint: "This entry requires SCRAM-SHA-256-PLUS. Use scram-sha-256 in pg_hba.conf.",
  },
  "unsupported-authentication": {
    message: "Authentication method not supported",
    hint: "Use scram-sha-256, md5, password or trust for this user in pg_hba.conf.",
  },
  "password-required": { message: "Password needed", hint: "Enter this user's password." },
  "wrong-password": { message: "Wrong user or password", hint: "Check both and try again." },
  "hba-rejected": {
    message: "Server does not allow this device",
    hint: "Add a hostssl line for this address, user and database to pg_hba.conf.",
  },
  "unknown-database": {
    message: "Database does not exist",
    hint: "Check its name. Any database on the server will do, such as postgres.",
  },
  "login-rejected": {
    message: "Server refused the login",
    hint: "Check that the role exists, has LOGIN and may connect to this database.",
  },
  "too-many-connections": {
    message: "Too many connections",
    hint: "No slot is free. A superuser can use the reserved ones.",
    isRetryable: true,
  },
  "server-starting": {
    message: "Server is not ready",
    hint: "It is starting up, shutting down or recovering. Wait a moment.",
    isRetryable: true,
  },
  "unsupported-version": {
    message: "Server version not supported",
    hint: "Tuskwatch needs PostgreSQL 9.4 or later.",
  },
  protocol: {
    message: "Server sent an invalid reply",
    hint: "Check that the host and port lead to PostgreSQL or to a compatible pooler.",
  },
  "local-storage": {
    message: "Saved login cannot be read",
    hint: "Unlock the device and try again, or edit the server and enter it again.",
  },
};

interface ErrorContext {
  detail?: string;
  sqlState?: string;
  certificate?: CertificateSummary;
}

export function createPgError(kind: CatalogKind, context: ErrorContext = {}): PgError {
  return new PgError({ kind, ...CATALOG[kind], ...context });
}

export function createProtocolError(detail: string): PgError {
  return createPgError("protocol", { detail });
}

export function convertToPgError(error: unknown): PgError {
  if (error instanceof PgError) return error;
  if (error instanceof TransportError) return createPgError(error.kind, { detail: error.message });
  return createProtocolError(error instanceof Error ? error.message : String(error));
}
