import { TLS_MODES, type TlsMode } from "@/postgres/pg-client";

const PLAINTEXT_SSL_MODES = ["disable", "allow", "prefer"];

export function allowsPlaintext(sslmode: string): boolean {
  return PLAINTEXT_SSL_MODES.includes(sslmode.toLowerCase());
}

/** libpq's sslmode and sslrootcert as a TLS mode that is never weaker. Null for an unknown mode. */
export function resolveTlsMode(sslmode: string, sslrootcert: string): TlsMode | null {
  const requestedMode =
    sslmode === "" || allowsPlaintext(sslmode) ? "require" : sslmode.toLowerCase();
  const tlsMode = TLS_MODES.find((mode) => mode === requestedMode);
  if (!tlsMode) return null;
  if (sslrootcert === "system") return "verify-full";
  return sslrootcert !== "" && tlsMode === "require" ? "verify-ca" : tlsMode;
}
