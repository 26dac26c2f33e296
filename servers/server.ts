import type { TlsMode } from "@/postgres/pg-client";

/** A saved server. Its password is in the keychain under `server.<id>.password`. */
export interface Server {
  id: string;
  name: string;
  host: string;
  port: number;
  database: string;
  /** Empty for an imported server until the operator is asked for it. */
  user: string;
  tlsMode: TlsMode;
  /** SHA-256 of the CA bundle, which is also its file name. */
  caBundleHash: string | null;
  pinnedFingerprint: string | null;
  requireChannelBinding: boolean;
  watchOnly: boolean;
  colour: string;
  icon: string;
  sortIndex: number;
  lastConnectedAt: string | null;
  createdAt: string;
}
