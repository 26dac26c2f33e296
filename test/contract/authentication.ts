import { once } from "node:events";
import { connect as connectTcp } from "node:net";
import { connect as connectTls } from "node:tls";

import { beforeAll, describe, expect, onTestFinished, test } from "vitest";

import { LOOPBACK_ADDRESS } from "@/dev/network/loopback";
import { SSL_REQUEST } from "@/services/transport";

import type { Fixture } from "./fixture";
import { startRecordingServer } from "./scripted-server";

async function openUpstreamSocket(port: number) {
  const socket = connectTcp(port, LOOPBACK_ADDRESS);
  onTestFinished(() => void socket.destroy());
  socket.write(SSL_REQUEST);
  await once(socket, "data");
  return connectTls({ socket, rejectUnauthorized: false }).on("error", () => socket.destroy());
}

export function defineAuthenticationTests({ cluster, systemCa, restartServer, logIn }: Fixture) {
  describe("a cleartext password", () => {
    beforeAll(() =>
      restartServer({ certificate: { issuer: systemCa }, hbaLines: ["host all all all password"] }),
    );

    test.for(["require", "verify-ca"] as const)(
      "is withheld by %s without a bundle or pin",
      async (tlsMode) => {
        await expect(logIn({ tlsMode })).rejects.toMatchObject({
          kind: "cleartext-needs-trust",
          certificate: { issuer: "CN=System CA" },
        });
      },
    );

    test("is sent to a verified certificate", async () => {
      await expect(logIn({ tlsMode: "verify-full" })).resolves.toMatchObject({
        trustBasis: "system-roots-and-name",
      });
    });

    test("is sent once the offered certificate is pinned", async () => {
      const { certificate } = await logIn().catch((error) => error);
      await expect(logIn({ pinnedFingerprint: certificate.fingerprint })).resolves.toMatchObject({
        trustBasis: "pinned",
      });
    });
  });

  describe.runIf(cluster.majorVersion >= 11)("channel binding", () => {
    test.for([
      { keyType: "ec", hash: "SHA-256" },
      { keyType: "ec", hash: "SHA-384" },
      { keyType: "rsa", hash: "SHA-256" },
      { keyType: "rsa", hash: "SHA-512" },
    ] as const)("works with a certificate signed by $keyType with $hash", async (signature) => {
      await restartServer({ certificate: { ...signature, issuer: undefined } });
      const { client } = await logIn({ requireChannelBinding: true });
      expect((await client.query("select 1")).rows).toEqual([["1"]]);
    });

    test("stops a default login through a proxy that has another certificate", async () => {
      await restartServer();
      const proxy = await startRecordingServer();
      const upstream = await openUpstreamSocket(cluster.port);
      proxy.tlsServer.on("secureConnection", (socket) => socket.pipe(upstream).pipe(socket));
      await expect(logIn({ port: proxy.port })).rejects.toMatchObject({
        detail: expect.stringContaining("channel binding"),
      });
    });

    test.for(["trust", "password"])("refuses the %s method when required", async (method) => {
      await restartServer({ hbaLines: [`host all all all ${method}`] });
      await expect(logIn({ requireChannelBinding: true })).rejects.toMatchObject({
        kind: "channel-binding-unavailable",
      });
    });
  });
}
