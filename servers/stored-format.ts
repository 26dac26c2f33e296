import * as z from "zod/mini";

import { TLS_MODES } from "@/postgres/pg-client";

export const SERVERS_STORAGE_KEY = "servers";
export const SERVERS_FORMAT_VERSION = 1;

export const storedServersSchema = z.object({
  version: z.literal(SERVERS_FORMAT_VERSION),
  servers: z.array(
    z.object({
      id: z.string(),
      name: z.string(),
      host: z.string(),
      port: z.int(),
      database: z.string(),
      user: z.string(),
      tlsMode: z.enum(TLS_MODES),
      caBundleHash: z.prefault(z.nullable(z.string()), null),
      pinnedFingerprint: z.prefault(z.nullable(z.string()), null),
      requireChannelBinding: z.prefault(z.boolean(), false),
      watchOnly: z.prefault(z.boolean(), false),
      colour: z.string(),
      icon: z.string(),
      sortIndex: z.int(),
      lastConnectedAt: z.nullable(z.iso.datetime()),
      createdAt: z.iso.datetime(),
    }),
  ),
});

export type StoredServers = z.output<typeof storedServersSchema>;

export function getPasswordKey(serverId: string): string {
  return `server.${serverId}.password`;
}

export function getCaBundleFileName(caBundleHash: string): string {
  return `${caBundleHash}.pem`;
}
