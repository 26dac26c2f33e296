import { isIP } from "node:net";
import { networkInterfaces } from "node:os";
import path from "node:path";

import { expect, test } from "vitest";

import { LOOPBACK_ADDRESS } from "@/dev/network/loopback";
import { LOGINS, PRACTICE_DATABASE } from "@/dev/postgres/logins";
import { runProgram, writeServerFile } from "@/dev/postgres/programs";

import { type Fixture, HOST } from "./fixture";

const HAS_IPV6_LOOPBACK = Object.values(networkInterfaces())
  .flat()
  .some((networkInterface) => networkInterface?.address === "::1");

const NAME_CASES = [
  { host: HOST, commonName: "other", names: ["other.test", HOST], isMatch: true },
  { host: HOST, commonName: "other", names: ["DB.Example.TEST"], isMatch: true },
  { host: HOST, commonName: "other", names: ["other.test"], isMatch: false },
  { host: HOST, commonName: "other", names: ["*.example.test"], isMatch: true },
  { host: HOST, commonName: "other", names: ["d*.example.test"], isMatch: false },
  { host: `a.${HOST}`, commonName: "other", names: ["*.example.test"], isMatch: false },
  { host: "example.test", commonName: "other", names: ["*.example.test"], isMatch: false },
  { host: "my_db.example.test", commonName: "other", names: ["*.example.test"], isMatch: true },
  { host: HOST, commonName: HOST, names: [], isMatch: true },
  { host: HOST, commonName: "*.example.test", names: [], isMatch: true },
  { host: HOST, commonName: HOST, names: ["other.test"], isMatch: false },
  { host: HOST, commonName: HOST, names: ["127.0.0.2"], isMatch: true },
  { host: "127.0.0.1", commonName: "other", names: ["127.0.0.1"], isMatch: true },
  { host: "127.0.0.1", commonName: "127.0.0.1", names: ["127.0.0.2"], isMatch: false },
  { host: "127.0.0.1", commonName: "127.0.0.1", names: [HOST], isMatch: true },
  { host: "::1", commonName: "other", names: ["::1"], isMatch: true },
  { host: "0:0:0:0:0:0:0:1", commonName: "other", names: ["::1"], isMatch: true },
  { host: "::1", commonName: "other", names: ["::2", "127.0.0.1"], isMatch: false },
];

export function defineNameTests(fixture: Fixture) {
  const { cluster, privateCa, systemCa, restartServer, logIn, openConnection } = fixture;
  const caBundlePem = privateCa.certificatePem;

  function isAcceptedByApp(host: string) {
    return logIn({ host, tlsMode: "verify-full", caBundlePem }).then(
      () => true,
      (error) => (error.kind === "host-name-mismatch" ? false : Promise.reject(error)),
    );
  }

  function isAcceptedByPsql(host: string, address: string) {
    const rootPath = path.join(cluster.directory, "root.crt");
    writeServerFile(rootPath, caBundlePem);
    return runProgram("psql", ["--no-psqlrc", "--command=select 1"], {
      PGHOST: host,
      PGHOSTADDR: address,
      PGPORT: String(cluster.port),
      PGDATABASE: PRACTICE_DATABASE,
      PGUSER: LOGINS.superuser.user,
      PGPASSWORD: LOGINS.superuser.password,
      PGSSLMODE: "verify-full",
      PGSSLROOTCERT: rootPath,
    }).then(
      () => true,
      (error) => (/does not match host name/.test(error.stderr) ? false : Promise.reject(error)),
    );
  }

  test.for(NAME_CASES)(
    "agrees with psql on $host against CN $commonName and SAN $names",
    async ({ host, commonName, names, isMatch }, { skip }) => {
      skip(isIP(host) === 6 && !HAS_IPV6_LOOPBACK, "No IPv6 loopback interface");
      skip(isIP(host) !== 0 && cluster.majorVersion < 15, "libpq reads IP SANs from version 15");
      const address = isIP(host) ? host : LOOPBACK_ADDRESS;
      await restartServer({
        certificate: { commonName, alternativeNames: names },
        settings: { listen_addresses: address },
      });
      expect({
        app: await isAcceptedByApp(host),
        psql: await isAcceptedByPsql(host, address),
      }).toEqual({ app: isMatch, psql: isMatch });
    },
  );

  test("verify-ca ignores the name with a bundle", async () => {
    await restartServer({ certificate: { alternativeNames: ["other.test"] } });
    await expect(logIn({ tlsMode: "verify-ca", caBundlePem })).resolves.toMatchObject({
      certificate: { hostNames: ["other.test"] },
    });
  });

  test("verify-ca ignores the name with the system roots", async () => {
    await restartServer({ certificate: { issuer: systemCa, alternativeNames: ["other.test"] } });
    await expect(logIn({ tlsMode: "verify-ca" })).resolves.toMatchObject({
      certificate: { hostNames: ["other.test"] },
    });
  });

  test("the platform checks the name itself with the system roots", async () => {
    await restartServer({ certificate: { issuer: systemCa, alternativeNames: ["other.test"] } });
    await expect(
      openConnection(cluster.port, { trust: { kind: "system-roots", checkHostName: true } }),
    ).rejects.toMatchObject({ kind: "untrusted-certificate" });
  });

  test.runIf(HAS_IPV6_LOOPBACK).for([LOOPBACK_ADDRESS, "::1"])(
    "reaches a dual-stack name when the server listens only on %s",
    async (address) => {
      await restartServer({ settings: { listen_addresses: address } });
      const { client } = await logIn({ host: "dual-stack.test" });
      expect((await client.query("select host(inet_server_addr())")).rows).toEqual([[address]]);
    },
  );
}
