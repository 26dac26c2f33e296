import { X509Certificate } from "node:crypto";

import { createLoopbackIdentity } from "@/dev/postgres/certificates";
import type { Transport } from "@/services/transport";

const certificateDer = new X509Certificate((await createLoopbackIdentity()).certificatePem).raw;

export function encodeInt32(value: number) {
  const bytes = Buffer.alloc(4);
  bytes.writeInt32BE(value);
  return bytes;
}

export function encodeBackendMessage(type: string, ...fields: (string | Uint8Array)[]) {
  const body = Buffer.concat(fields.map((field) => Buffer.from(field)));
  return Buffer.concat([Buffer.from(type), encodeInt32(body.length + 4), body]);
}

export function encodeAuthentication(code: number, data = "") {
  return encodeBackendMessage("R", encodeInt32(code), data);
}

export function encodeLoginSuccess(serverVersion = "17.10") {
  return Buffer.concat([
    encodeAuthentication(0),
    encodeBackendMessage("S", `server_version\0${serverVersion}\0`),
    encodeBackendMessage("Z", "I"),
  ]);
}

/** A server that answers the client's nth write with the nth reply, and is silent after that. */
export function createScriptedTransport(
  replies: (Uint8Array | ((request: string) => Uint8Array))[],
) {
  const requests: string[] = [];
  const transport: Transport = {
    open: async (_request, listener) => ({
      certificateDer,
      write(bytes) {
        const request = Buffer.from(bytes).toString("latin1");
        const reply = replies[requests.push(request) - 1];
        if (reply) {
          queueMicrotask(() =>
            listener.onData(typeof reply === "function" ? reply(request) : reply),
          );
        }
      },
      close() {},
    }),
  };
  return { transport, requests };
}
