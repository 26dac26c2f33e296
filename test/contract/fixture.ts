import { afterAll, onTestFinished, vi } from "vitest";

import { LOOPBACK_ADDRESS } from "@/dev/network/loopback";
import {
  type CertificateOptions,
  issueCertificate,
  type IssuedCertificate,
} from "@/dev/postgres/certificates";
import type { ServerSettings } from "@/dev/postgres/configuration";
import { createTarget } from "@/dev/postgres/connection-target";
import { LOGINS } from "@/dev/postgres/logins";
import { startPrimary } from "@/dev/postgres/primary";
import type { ConnectionTarget } from "@/postgres/pg-client";
import { WireClient } from "@/postgres/wire-client";
import type { Transport, TransportRequest } from "@/services/transport";

export interface TransportEnvironment {
  /** The only root that the transport's platform trusts. */
  systemRootsPem: string;
  /** The only names that the transport can resolve, so no DNS query leaves the machine. */
  addressesByHost: Record<string, string[]>;
}

export type TransportFactory = (
  environment: TransportEnvironment,
) => Transport | Promise<Transport>;

interface ServerOptions {
  certificate?: Partial<CertificateOptions>;
  /** Sent after the leaf certificate. */
  intermediate?: IssuedCertificate;
  settings?: ServerSettings;
  hbaLines?: string[];
}

export const HOST = "db.example.test";

const ADDRESSES_BY_HOST = {
  [HOST]: [LOOPBACK_ADDRESS],
  "a.db.example.test": [LOOPBACK_ADDRESS],
  "example.test": [LOOPBACK_ADDRESS],
  "my_db.example.test": [LOOPBACK_ADDRESS],
  db: [LOOPBACK_ADDRESS],
  "dual-stack.test": [LOOPBACK_ADDRESS, "::1"],
};

/** One transport and one PostgreSQL server, which each test restarts as it needs. */
export async function createFixture(createTransport: TransportFactory) {
  const privateCa = await issueCertificate({ commonName: "Private CA", isAuthority: true });
  const systemCa = await issueCertificate({ commonName: "System CA", isAuthority: true });
  const transport = await createTransport({
    systemRootsPem: systemCa.certificatePem,
    addressesByHost: ADDRESSES_BY_HOST,
  });
  const cluster = await startPrimary();
  afterAll(() => cluster.destroy());

  /** By default the server gets a new certificate for `HOST` from the private CA. */
  async function restartServer(options: ServerOptions = {}) {
    const { certificate, intermediate, settings = {}, hbaLines = [] } = options;
    const leaf = await issueCertificate({
      commonName: HOST,
      alternativeNames: [HOST],
      issuer: privateCa,
      ...certificate,
    });
    const identity = {
      certificatePem: leaf.certificatePem + (intermediate?.certificatePem ?? ""),
      privateKeyPem: leaf.privateKeyPem,
      caPem: privateCa.certificatePem,
    };
    await cluster.restart({ identity, settings, hbaLines });
    return leaf;
  }

  async function logIn(overrides: Partial<ConnectionTarget> = {}, timeoutMs?: number) {
    const client = new WireClient(transport, timeoutMs);
    onTestFinished(() => client.close());
    const target = createTarget(cluster.port, { host: HOST, ...overrides });
    return { client, ...(await client.connect(target, LOGINS.superuser.password)) };
  }

  async function openConnection(port: number, overrides: Partial<TransportRequest> = {}) {
    const listener = { onData: vi.fn(), onClose: vi.fn() };
    const { signal } = new AbortController();
    const connection = await transport.open(
      { host: HOST, port, trust: { kind: "any" }, timeoutMs: 60_000, signal, ...overrides },
      listener,
    );
    onTestFinished(() => connection.close());
    return { connection, listener };
  }

  return { cluster, privateCa, systemCa, restartServer, logIn, openConnection };
}

export type Fixture = Awaited<ReturnType<typeof createFixture>>;
