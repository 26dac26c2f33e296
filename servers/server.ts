import type { ConnectionTarget, TlsMode } from "@/postgres/pg-client";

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

export type ServerFields = Omit<
  Server,
  "id" | "caBundleHash" | "sortIndex" | "lastConnectedAt" | "createdAt"
>;

/** A server as the editor and the importer produce it, with the values that are stored apart. */
export interface ServerDraft extends ServerFields {
  password: string | null;
  caBundlePem: string | null;
}

export interface ServerLogin {
  target: ConnectionTarget;
  password: string | null;
}

export function createLogin(draft: ServerDraft): ServerLogin {
  const { host, port, database, user, tlsMode, caBundlePem, pinnedFingerprint } = draft;
  const { requireChannelBinding, password } = draft;
  return {
    target: {
      host,
      port,
      database,
      user,
      tlsMode,
      caBundlePem,
      pinnedFingerprint,
      requireChannelBinding,
    },
    password,
  };
}

/** host:port/database, with an IPv6 address in brackets. */
export function formatAddress({
  host,
  port,
  database,
}: Pick<Server, "host" | "port" | "database">): string {
  return `${host.includes(":") ? `[${host}]` : host}:${port}/${database}`;
}
