import { pbkdf2Async } from "@noble/hashes/pbkdf2.js";
import { sha256 } from "@noble/hashes/sha2.js";

import { encodeUtf8 } from "@/utils/utf8";

export type KeyDeriver = (
  password: string,
  salt: Uint8Array,
  iterations: number,
) => Promise<Uint8Array>;

/** Like libpq: SASLprep where it accepts the password, the raw password otherwise. */
async function normalizePassword(password: string): Promise<string> {
  // SASLprep leaves ASCII unchanged, and its 400 KB of tables are slow to load on Hermes.
  if (encodeUtf8(password).length === password.length) return password;
  const { default: saslprep } = await import("@mongodb-js/saslprep");
  try {
    return saslprep(password);
  } catch {
    return password;
  }
}

/** PBKDF2 takes about 175 ms on Hermes, so the last key stays in memory for reconnects. */
export function createCachingKeyDeriver(): KeyDeriver {
  let cached: { inputs: string; key: Promise<Uint8Array> } | null = null;
  return async (password, salt, iterations) => {
    const normalizedPassword = await normalizePassword(password);
    const inputs = `${iterations} ${salt.join()} ${normalizedPassword}`;
    if (cached?.inputs !== inputs) {
      const options = { c: iterations, dkLen: sha256.outputLen };
      cached = { inputs, key: pbkdf2Async(sha256, encodeUtf8(normalizedPassword), salt, options) };
    }
    return cached.key;
  };
}
