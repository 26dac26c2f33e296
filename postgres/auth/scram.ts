import { hmac } from "@noble/hashes/hmac.js";
import { sha256 } from "@noble/hashes/sha2.js";
import { concatBytes, randomBytes } from "@noble/hashes/utils.js";
import { base64 } from "@scure/base";

import { createPgError, createProtocolError } from "@/postgres/error-catalog";
import { encodeUtf8 } from "@/utils/utf8";

import type { KeyDeriver } from "./scram-key";

const SCRAM = "SCRAM-SHA-256";
export const SCRAM_PLUS = "SCRAM-SHA-256-PLUS";
/** About four seconds of PBKDF2 on Hermes. PostgreSQL's default is 4,096. */
export const MAX_SCRAM_ITERATIONS = 100_000;

const NONCE_BYTES = 18;
const SERVER_FIRST_PATTERN = /^r=([^,]+),s=([^,]+),i=(\d+)(?:,|$)/;

interface ScramOptions {
  offeredMechanisms: string[];
  channelBindingData: Uint8Array | null;
  deriveKey: KeyDeriver;
}

function computeHmac(key: Uint8Array, text: string): Uint8Array {
  return hmac(sha256, key, encodeUtf8(text));
}

function decodeSalt(encodedSalt: string): Uint8Array {
  try {
    return base64.decode(encodedSalt);
  } catch {
    throw createProtocolError("SCRAM salt is not valid base64");
  }
}

/** The client side of one SCRAM-SHA-256 exchange (RFC 5802, RFC 7677). It performs no I/O. */
export class ScramExchange {
  readonly mechanism: string;

  private readonly clientNonce = base64.encode(randomBytes(NONCE_BYTES));
  /** PostgreSQL takes the user name from the start-up message, so `n=` stays empty. */
  private readonly clientFirstBare = `n=,r=${this.clientNonce}`;
  private readonly gs2Header: string;
  private readonly bindingData: Uint8Array;
  private readonly deriveKey: KeyDeriver;
  private expectedServerFinal: string | null = null;

  constructor({ offeredMechanisms, channelBindingData, deriveKey }: ScramOptions) {
    this.deriveKey = deriveKey;
    if (channelBindingData && offeredMechanisms.includes(SCRAM_PLUS)) {
      this.mechanism = SCRAM_PLUS;
      this.gs2Header = "p=tls-server-end-point,,";
      this.bindingData = channelBindingData;
    } else if (offeredMechanisms.includes(SCRAM)) {
      this.mechanism = SCRAM;
      // "y" lets the server detect that its offer of channel binding was stripped in transit.
      this.gs2Header = channelBindingData ? "y,," : "n,,";
      this.bindingData = new Uint8Array();
    } else {
      const detail = `The server offers ${offeredMechanisms.join(", ")}.`;
      throw createPgError("unsupported-authentication", { detail });
    }
  }

  createClientFirst(): string {
    return this.gs2Header + this.clientFirstBare;
  }

  async createClientFinal(serverFirst: string, password: string): Promise<string> {
    const [, nonce, encodedSalt, iterationText] = SERVER_FIRST_PATTERN.exec(serverFirst) ?? [];
    if (!nonce || !encodedSalt) throw createProtocolError("Malformed SCRAM server-first-message");
    if (!nonce.startsWith(this.clientNonce) || nonce === this.clientNonce) {
      throw createProtocolError("SCRAM server nonce does not extend the client nonce");
    }
    const iterations = Number(iterationText);
    if (iterations < 1 || iterations > MAX_SCRAM_ITERATIONS) {
      throw createProtocolError(
        `SCRAM iteration count ${iterations} is outside 1 to ${MAX_SCRAM_ITERATIONS}`,
      );
    }

    const saltedPassword = await this.deriveKey(password, decodeSalt(encodedSalt), iterations);
    const channelBinding = base64.encode(concatBytes(encodeUtf8(this.gs2Header), this.bindingData));
    const finalWithoutProof = `c=${channelBinding},r=${nonce}`;
    const authMessage = `${this.clientFirstBare},${serverFirst},${finalWithoutProof}`;

    const serverSignature = computeHmac(computeHmac(saltedPassword, "Server Key"), authMessage);
    this.expectedServerFinal = `v=${base64.encode(serverSignature)}`;

    const clientKey = computeHmac(saltedPassword, "Client Key");
    const clientSignature = computeHmac(sha256(clientKey), authMessage);
    const proof = clientKey.map((byte, index) => byte ^ (clientSignature[index] ?? 0));
    return `${finalWithoutProof},p=${base64.encode(proof)}`;
  }

  verifyServerFinal(serverFinal: string): void {
    if (serverFinal.split(",")[0] !== this.expectedServerFinal) {
      throw createProtocolError("SCRAM server signature does not match");
    }
  }
}
