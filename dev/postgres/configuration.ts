import path from "node:path";

import type { ServerIdentity } from "./certificates";
import { writeServerFile } from "./programs";

export type ServerSettings = Record<string, string | number>;

export interface ClusterConfiguration {
  port: number;
  majorVersion: number;
  identity: ServerIdentity;
  settings: ServerSettings;
  /** pg_hba.conf lines that take precedence over the defaults. */
  hbaLines: string[];
}

export function formatSettings(settings: ServerSettings): string {
  return Object.entries(settings)
    .map(([name, value]) => `${name} = '${String(value).replaceAll("'", "''")}'\n`)
    .join("");
}

export function writeConfiguration(directory: string, configuration: ClusterConfiguration): void {
  const { port, majorVersion, identity, settings, hbaLines } = configuration;
  const writeDataFile = (name: string, content: string): void =>
    writeServerFile(path.join(directory, "data", name), content);

  writeDataFile("server.crt", identity.certificatePem);
  writeDataFile("server.key", identity.privateKeyPem);
  writeDataFile(
    "postgresql.conf",
    formatSettings({
      port,
      listen_addresses: "127.0.0.1",
      unix_socket_directories: directory,
      ssl: "on",
      fsync: "off",
      shared_buffers: "32MB",
      max_connections: 100,
      max_prepared_transactions: 10,
      wal_level: "logical",
      max_wal_senders: 8,
      max_replication_slots: 8,
      hot_standby: "on",
      wal_receiver_status_interval: 1,
      ...(majorVersion >= 13 ? { wal_keep_size: "256MB" } : { wal_keep_segments: 16 }),
      ...(majorVersion >= 10 && { password_encryption: "scram-sha-256" }),
      ...settings,
    }),
  );
  writeDataFile(
    "pg_hba.conf",
    [
      // The socket directory has mode 0700, so only its owner can use these two rules.
      "local all all trust",
      "local replication all trust",
      ...hbaLines,
      `host all all all ${majorVersion >= 10 ? "scram-sha-256" : "md5"}`,
      "host replication all all md5\n",
    ].join("\n"),
  );
}
