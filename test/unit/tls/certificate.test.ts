import { X509Certificate } from "node:crypto";
import { rootCertificates } from "node:tls";

import { expect, test } from "vitest";

import { issueCertificate } from "@/dev/postgres/certificates";
import { parseCertificate } from "@/postgres/tls/certificate";
import { matchesHostName } from "@/postgres/tls/host-name";

test("agrees with OpenSSL on the expiry and fingerprint of every public root", () => {
  const roots = rootCertificates.map((pem) => new X509Certificate(pem));
  expect(roots.map(({ raw }) => parseCertificate(raw).summary)).toMatchObject(
    roots.map(({ validTo, fingerprint256 }) => ({
      expiresAtMs: Date.parse(validTo),
      fingerprint: fingerprint256.replaceAll(":", "").toLowerCase(),
    })),
  );
});

test.for(["2001:db8::", "2001:db8:0:1:0:0:0:a0", "2001:0:0:10:0:0:100:0", "192.0.2.0"])(
  "reads the IP SAN %s in a form that matches the host",
  async (address) => {
    const leaf = await issueCertificate({ commonName: "db", alternativeNames: [address] });
    const { names } = parseCertificate(new X509Certificate(leaf.certificatePem).raw);
    expect(matchesHostName(names, address)).toBe(true);
  },
);

test("formats a subject with non-ASCII text", async () => {
  const leaf = await issueCertificate({ commonName: "données" });
  const { summary } = parseCertificate(new X509Certificate(leaf.certificatePem).raw);
  expect(summary.subject).toBe("CN=données");
});

test("throws on truncated DER", () => {
  const { raw } = new X509Certificate(rootCertificates[0]);
  expect(() => parseCertificate(raw.subarray(0, 100))).toThrow();
});
