import { rootCertificates } from "node:tls";

import { expect, test } from "vitest";

import { createLoopbackIdentity } from "@/dev/postgres/certificates";
import { MAX_CA_BUNDLE_BYTES, normalizeCaBundle } from "@/servers/ca-bundle";
import { countCertificates } from "@/utils/pem";

const { caPem, privateKeyPem } = await createLoopbackIdentity();

test.for([
  [
    "CRLF, a byte order mark and comments",
    `\ufeff# Our root\r\n${caPem.replaceAll("\n", "\r\n")}trailer`,
  ],
  ["line breaks turned into spaces", caPem.replaceAll("\n", " ")],
  ["a private key beside it", privateKeyPem + caPem],
])("a certificate with %s gives the clean bundle", ([, text]) => {
  expect(normalizeCaBundle(text).pem).toBe(caPem);
});

test("keeps every certificate of a large bundle of real roots", () => {
  const { pem } = normalizeCaBundle(rootCertificates.join("\n"));

  expect(countCertificates(pem!)).toBe(rootCertificates.length);
});

test.for([
  ["no certificate", privateKeyPem, /^No certificate found/],
  [
    "a lost line",
    caPem + caPem.split("\n").toSpliced(2, 1).join("\n"),
    /^Certificate 2 .* damaged$/,
  ],
  ["a cut-off end", caPem.slice(0, -60), /^Certificate 1 .* damaged$/],
  ["too many bytes", caPem.padEnd(MAX_CA_BUNDLE_BYTES + 1), /at most 1 MB/],
])("refuses text with %s", ([, text, expectedError]) => {
  expect(normalizeCaBundle(text).error).toMatch(expectedError);
});
