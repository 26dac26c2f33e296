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

export type LoginFields = ConnectionTarget & Pick<ServerDraft, "password">;

export type TrustChanges = Partial<
  Pick<ServerDraft, "tlsMode" | "caBundlePem" | "pinnedFingerprint">
>;

/** host:port/database, with an IPv6 address in brackets. */
export function formatAddress({
  host,
  port,
  database,
}: Pick<Server, "host" | "port" | "database">): string {
  return `${host.includes(":") ? `[${host}]` : host}:${port}/${database}`;
}

export function getServerFields(server: Server): ServerFields {
  const { id, caBundleHash, sortIndex, lastConnectedAt, createdAt, ...fields } = server;
  return fields;
}

/** The changes that make a server accept exactly one certificate. */
export function createPinChanges(fingerprint: string): TrustChanges {
  return { tlsMode: "require", pinnedFingerprint: fingerprint };
}

/** `require` ignores a CA bundle, so adding one turns verification on, as it does in libpq. */
export function createCaBundleChanges(caBundlePem: string, tlsMode: TlsMode): TrustChanges {
  return {
    caBundlePem,
    pinnedFingerprint: null,
    tlsMode: tlsMode === "require" ? "verify-ca" : tlsMode,
  };
}

export function moveServerInList(
  servers: Server[],
  serverId: string,
  targetIndex: number,
): Server[] {
  const reorderedServers = servers.filter(({ id }) => id !== serverId);
  reorderedServers.splice(
    Math.max(0, targetIndex),
    0,
    ...servers.filter(({ id }) => id === serverId),
  );
  return reorderedServers;
}

/** Changes when an edit points the entry at another server, database or role. */
export function getEndpointKey(server: Server): string {
  return `${server.id} ${server.user}@${formatAddress(server)}`;
}
