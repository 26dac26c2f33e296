import { beforeAll, describe, expect, test } from "vitest";

import { issueCertificate, type IssuedCertificate } from "@/dev/postgres/certificates";

import type { Fixture } from "./fixture";

const UNTRUSTED = { kind: "untrusted-certificate" };

export function defineTrustTests({ privateCa, systemCa, restartServer, logIn }: Fixture) {
  const logInWithBundle = (caBundlePem = privateCa.certificatePem) =>
    logIn({ tlsMode: "verify-full", caBundlePem });

  describe("a certificate from a private CA", () => {
    beforeAll(() => restartServer());

    test.for([
      ["require", "encrypted-only"],
      ["verify-ca", "ca-bundle"],
      ["verify-full", "ca-bundle-and-name"],
    ] as const)("is accepted by %s with the CA's bundle", async ([tlsMode, trustBasis]) => {
      const login = logIn({ tlsMode, caBundlePem: privateCa.certificatePem });
      await expect(login).resolves.toMatchObject({ trustBasis });
    });

    test.for(["verify-ca", "verify-full"] as const)(
      "is rejected by %s with the system roots",
      async (tlsMode) => {
        await expect(logIn({ tlsMode })).rejects.toMatchObject(UNTRUSTED);
      },
    );

    test("is rejected with the bundle of another CA of the same name", async () => {
      const otherCa = await issueCertificate({ commonName: "Private CA", isAuthority: true });
      await expect(logInWithBundle(otherCa.certificatePem)).rejects.toMatchObject(UNTRUSTED);
    });
  });

  describe("a certificate from a system root", () => {
    beforeAll(() => restartServer({ certificate: { issuer: systemCa } }));

    test.for([
      ["verify-ca", "system-roots-only"],
      ["verify-full", "system-roots-and-name"],
    ] as const)("is accepted by %s without a bundle", async ([tlsMode, trustBasis]) => {
      await expect(logIn({ tlsMode })).resolves.toMatchObject({ trustBasis });
    });

    test("is rejected when a bundle replaces the system roots", async () => {
      await expect(logInWithBundle()).rejects.toMatchObject(UNTRUSTED);
    });
  });

  describe("an expired certificate", () => {
    beforeAll(() => restartServer({ certificate: { validityDays: -1 } }));

    test("is rejected with the CA's bundle", async () => {
      await expect(logInWithBundle()).rejects.toMatchObject(UNTRUSTED);
    });

    test("is accepted by require", async () => {
      await expect(logIn()).resolves.toMatchObject({ trustBasis: "encrypted-only" });
    });
  });

  describe("a self-signed certificate", () => {
    test("is rejected with the system roots", async () => {
      await restartServer({ certificate: { issuer: undefined } });
      await expect(logIn({ tlsMode: "verify-full" })).rejects.toMatchObject(UNTRUSTED);
    });

    test("is accepted as its own bundle", async () => {
      const leaf = await restartServer({ certificate: { issuer: undefined, keyType: "rsa" } });
      await expect(logInWithBundle(leaf.certificatePem)).resolves.toMatchObject({
        trustBasis: "ca-bundle-and-name",
      });
    });

    test("is rejected as its own bundle once it has expired", async () => {
      const leaf = await restartServer({ certificate: { issuer: undefined, validityDays: -1 } });
      await expect(logInWithBundle(leaf.certificatePem)).rejects.toMatchObject(UNTRUSTED);
    });
  });

  describe("a certificate from an intermediate CA", () => {
    const expectedLogin = { certificate: { issuer: "CN=Intermediate CA" } };
    let intermediate: IssuedCertificate;

    beforeAll(async () => {
      intermediate = await issueCertificate({
        commonName: "Intermediate CA",
        issuer: privateCa,
        isAuthority: true,
      });
    });

    test("is accepted when the server sends the intermediate", async () => {
      await restartServer({ certificate: { issuer: intermediate }, intermediate });
      await expect(logInWithBundle()).resolves.toMatchObject(expectedLogin);
    });

    test("is accepted when the bundle holds the intermediate", async () => {
      await restartServer({ certificate: { issuer: intermediate } });
      const login = logInWithBundle(privateCa.certificatePem + intermediate.certificatePem);
      await expect(login).resolves.toMatchObject(expectedLogin);
    });

    test("is rejected when the intermediate is missing", async () => {
      await restartServer({ certificate: { issuer: intermediate } });
      await expect(logInWithBundle()).rejects.toMatchObject(UNTRUSTED);
    });
  });

  test("rejects a certificate signed by another server's certificate", async () => {
    const otherLeaf = await issueCertificate({ commonName: "other.test", issuer: privateCa });
    await restartServer({ certificate: { issuer: otherLeaf }, intermediate: otherLeaf });
    await expect(logInWithBundle()).rejects.toMatchObject(UNTRUSTED);
  });
}
