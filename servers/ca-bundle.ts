import { base64 } from "@scure/base";

export const MAX_CA_BUNDLE_BYTES = 1024 * 1024;
export const CA_BUNDLE_TOO_LARGE = "A CA bundle can be at most 1 MB";

const PEM_HEADER = "-----BEGIN CERTIFICATE-----";
const PEM_FOOTER = "-----END CERTIFICATE-----";
const PEM_BODY_PATTERN = /^([A-Za-z0-9+/=\s]+)-----END CERTIFICATE-----/;

export type CaBundleResult = { pem: string; error: null } | { pem: null; error: string };

export function countCertificates(pem: string): number {
  return pem.split(PEM_HEADER).length - 1;
}

/** Checks the length that the DER header declares, which catches a lost or cut line. */
function hasDeclaredLength(base64Body: string): boolean {
  if (base64Body.length % 4 !== 0 || !/^MI[^=]{6,}={0,2}$/.test(base64Body)) return false;
  const [, lengthForm = 0, ...lengthBytes] = base64.decode(base64Body.slice(0, 8));
  const lengthFieldBytes = lengthForm & 0x7f;
  const contentBytes = lengthBytes
    .slice(0, lengthFieldBytes)
    .reduce((total, byte) => total * 256 + byte, 0);
  const decodedBytes = Math.floor((base64Body.replaceAll("=", "").length * 3) / 4);
  return decodedBytes === 2 + lengthFieldBytes + contentBytes;
}

/** Keeps only the certificates, in canonical PEM. Comments and private keys are never stored. */
export function normalizeCaBundle(text: string): CaBundleResult {
  if (text.length > MAX_CA_BUNDLE_BYTES) return { pem: null, error: CA_BUNDLE_TOO_LARGE };
  const bodies = text
    .split(PEM_HEADER)
    .slice(1)
    .map((block) => PEM_BODY_PATTERN.exec(block)?.[1]?.replace(/\s+/g, "") ?? "");
  if (bodies.length === 0) {
    return {
      pem: null,
      error: "No certificate found. A CA bundle is PEM text with BEGIN CERTIFICATE lines.",
    };
  }
  const damagedIndex = bodies.findIndex((body) => !hasDeclaredLength(body));
  if (damagedIndex !== -1) {
    return {
      pem: null,
      error: `Certificate ${damagedIndex + 1} in the bundle is incomplete or damaged`,
    };
  }
  const blocks = bodies.map(
    (body) => `${PEM_HEADER}\n${body.replace(/.{1,64}/g, "$&\n")}${PEM_FOOTER}\n`,
  );
  return { pem: blocks.join(""), error: null };
}
