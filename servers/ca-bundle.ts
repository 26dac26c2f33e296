import { base64 } from "@scure/base";

import { formatPem, listPemBodies } from "@/utils/pem";

export const MAX_CA_BUNDLE_BYTES = 1024 * 1024;
export const CA_BUNDLE_TOO_LARGE = "A CA bundle can be at most 1 MB";

export type CaBundleResult = { pem: string; error: null } | { pem: null; error: string };

/** Checks the length that the DER header declares, which catches a lost or cut line. */
function hasDeclaredLength(base64Body: string): boolean {
  if (!/^MI[^=]{6,}={0,2}$/.test(base64Body)) return false;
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
  const bodies = listPemBodies(text).map((body) => body ?? "");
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
  return { pem: bodies.map(formatPem).join(""), error: null };
}
