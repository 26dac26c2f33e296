import { expect, test } from "vitest";

import { findFreePort } from "@/dev/network/loopback";

import { type Fixture, HOST } from "./fixture";
import { startRecordingServer, startScriptedServer } from "./scripted-server";

export function defineProtocolTests({ cluster, restartServer, logIn, openConnection }: Fixture) {
  test.runIf(cluster.majorVersion >= 12).for(["TLSv1.2", "TLSv1.3"])(
    "logs in to a server that allows only %s",
    async (version) => {
      await restartServer({
        settings: { ssl_min_protocol_version: version, ssl_max_protocol_version: version },
      });
      const { client } = await logIn();
      const sql = "select version from pg_stat_ssl where pid = pg_backend_pid()";
      expect((await client.query(sql)).rows).toEqual([[version]]);
    },
  );

  test("refuses TLS 1.1", async () => {
    const { port } = await startRecordingServer({
      tlsOptions: { minVersion: "TLSv1.1", maxVersion: "TLSv1.1", ciphers: "DEFAULT:@SECLEVEL=0" },
    });
    await expect(openConnection(port)).rejects.toMatchObject({ kind: "tls-handshake" });
  });

  test("reports a server that has TLS turned off", async () => {
    await restartServer({ settings: { ssl: "off" } });
    await expect(logIn()).rejects.toMatchObject({ kind: "tls-refused" });
  });

  test.for([
    { reply: "HTTP/1.1 400 Bad Request", kind: "not-postgres" },
    { reply: "Ecould not fork new process", kind: "reset" },
    { reply: "", kind: "reset" },
  ])("reports the SSL reply $reply as $kind", async ({ reply, kind }) => {
    const { port } = await startScriptedServer((socket) => socket.end(reply));
    await expect(openConnection(port)).rejects.toMatchObject({ kind });
  });

  test("refuses plaintext that follows the SSL reply", async () => {
    const authenticationOk = "R\0\0\0\x08\0\0\0\0";
    const { port } = await startRecordingServer({ sslReplies: [`S${authenticationOk}`] });
    await expect(openConnection(port)).rejects.toMatchObject({ kind: "tls-handshake" });
  });

  test.for([
    { host: HOST, serverName: HOST },
    { host: "db", serverName: "db" },
    { host: "127.0.0.1", serverName: false },
  ])("sends SNI $serverName for the host $host", async ({ host, serverName }) => {
    const server = await startRecordingServer();
    await openConnection(server.port, { host });
    expect((await server.waitForSession()).serverName).toBe(serverName);
  });

  test("reports a name that does not resolve", async () => {
    await expect(logIn({ host: "missing.test" })).rejects.toMatchObject({ kind: "dns" });
  });

  test("reports a closed port", async () => {
    await expect(logIn({ port: await findFreePort() })).rejects.toMatchObject({ kind: "refused" });
  });
}
