import { X509Certificate } from "node:crypto";

import { expect, test } from "vitest";

import type { IssuedCertificate } from "@/dev/postgres/certificates";

import { type Fixture, HOST } from "./fixture";
import { startRecordingServer } from "./scripted-server";

function getFingerprint({ certificatePem }: IssuedCertificate) {
  return new X509Certificate(certificatePem).fingerprint256.replaceAll(":", "").toLowerCase();
}

export function definePinTests({ restartServer, logIn }: Fixture) {
  test("attaches the certificate to a failed check", async () => {
    const leaf = await restartServer();
    await expect(logIn({ tlsMode: "verify-full" })).rejects.toMatchObject({
      certificate: {
        subject: `CN=${HOST}`,
        issuer: "CN=Private CA",
        hostNames: [HOST],
        expiresAtMs: Date.parse(new X509Certificate(leaf.certificatePem).validTo),
        fingerprint: getFingerprint(leaf),
      },
    });
  });

  test("offers no certificate when a handshake fails for another reason", async () => {
    const { port, caPem } = await startRecordingServer({ sslReplies: ["S and plaintext"] });
    await expect(logIn({ port, tlsMode: "verify-ca", caBundlePem: caPem })).rejects.toMatchObject({
      kind: "tls-handshake",
      certificate: null,
    });
  });

  test("accepts the pinned certificate whatever its issuer, name and expiry", async () => {
    const leaf = await restartServer({
      certificate: { issuer: undefined, alternativeNames: ["other.test"], validityDays: -1 },
    });
    await expect(logIn({ pinnedFingerprint: getFingerprint(leaf) })).resolves.toMatchObject({
      trustBasis: "pinned",
    });
  });

  test("reports the new certificate when the pinned one was replaced", async () => {
    const pinnedFingerprint = getFingerprint(await restartServer());
    const newLeaf = await restartServer();
    await expect(logIn({ pinnedFingerprint })).rejects.toMatchObject({
      kind: "certificate-changed",
      certificate: { fingerprint: getFingerprint(newLeaf) },
    });
  });

  test.for([
    { kind: "untrusted-certificate", target: { tlsMode: "verify-ca", caBundlePem: null } },
    { kind: "host-name-mismatch", target: { tlsMode: "verify-full" } },
    { kind: "certificate-changed", target: { pinnedFingerprint: "0".repeat(64) } },
  ] as const)("sends no start-up message after $kind", async ({ kind, target }) => {
    // In TLS 1.2 the server finishes first, so it records a session that the client closes at once.
    const server = await startRecordingServer({ tlsOptions: { maxVersion: "TLSv1.2" } });
    const login = logIn({ port: server.port, caBundlePem: server.caPem, ...target });
    await expect(login).rejects.toMatchObject({ kind });
    const session = await server.waitForSession();
    await expect(session.receivedBytes).resolves.toEqual([]);
  });
}
