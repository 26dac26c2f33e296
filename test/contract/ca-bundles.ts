import { rootCertificates } from "node:tls";

import { beforeAll, expect, test } from "vitest";

import type { Fixture } from "./fixture";

export function defineCaBundleTests({ privateCa, restartServer, logIn }: Fixture) {
  const pem = privateCa.certificatePem;
  const formatBlock = (body: string) =>
    `-----BEGIN CERTIFICATE-----\n${body}\n-----END CERTIFICATE-----\n`;

  beforeAll(() => restartServer());

  test.for([
    ["the right root after every public root", [...rootCertificates, pem].join("\n")],
    ["CRLF line endings", pem.replaceAll("\n", "\r\n")],
    ["comments", `# Émis par l'équipe\nsubject=CN=Private CA\n${pem}\n# end of bundle\n`],
    ["a byte order mark", `\uFEFF${pem}`],
    ["line breaks pasted as spaces", pem.replaceAll("\n", " ")],
    ["a duplicate certificate", pem + pem],
  ])("accepts a bundle with %s", async ([, caBundlePem]) => {
    await expect(logIn({ tlsMode: "verify-ca", caBundlePem })).resolves.toMatchObject({
      trustBasis: "ca-bundle",
    });
  });

  test.for([
    ["no text", ""],
    ["no PEM block", "not a certificate"],
    ["only a private key", privateCa.privateKeyPem],
    ["a truncated second certificate", pem + pem.slice(0, 200)],
    ["a block that is not base64", pem + formatBlock("????")],
    ["a block that is not DER", pem + formatBlock(btoa("not a certificate"))],
  ])("rejects a bundle with %s", async ([, caBundlePem]) => {
    await expect(logIn({ tlsMode: "verify-ca", caBundlePem })).rejects.toMatchObject({
      kind: "invalid-ca-bundle",
    });
  });
}
