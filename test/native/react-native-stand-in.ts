import { randomUUID } from "node:crypto";
import { EventEmitter } from "node:events";
import { createInterface } from "node:readline";
import { PassThrough, type Readable, type Writable } from "node:stream";

const VOID_METHODS = ["connect", "startTLS", "write", "end", "destroy"];

const calls = new PassThrough();

/** Everything that StdioBridge.java emits. `crash` is an exception that would end the app. */
export const nativeEvents = new EventEmitter().setMaxListeners(0);

export function attachJvm({ stdin, stdout }: { stdin: Writable; stdout: Readable }) {
  calls.pipe(stdin);
  createInterface(stdout).on("line", (line) => {
    const [name, body] = JSON.parse(line);
    // Node's emitter throws on an `error` event without a listener. React Native's does not.
    if (nativeEvents.listenerCount(name) > 0) nativeEvents.emit(name, body);
  });
}

/** The JDK has no JSON parser, so a value is `type:text` tokens, with a count before a collection. */
function encodeValue(value: unknown): string[] {
  if (Array.isArray(value)) return [`array:${value.length}`, ...value.flatMap(encodeValue)];
  if (typeof value === "object" && value !== null) {
    const entries = Object.entries(value);
    return [`map:${entries.length}`, ...entries.flat().flatMap(encodeValue)];
  }
  return [`${typeof value}:${encodeURIComponent(String(value))}`];
}

function sendCall(method: string, tokens: string[]) {
  calls.write(`${[method, ...tokens].join(" ")}\n`);
}

export const NativeModules = {
  TcpSockets: {
    ...Object.fromEntries(
      VOID_METHODS.map((method) => [
        method,
        (...args: unknown[]) => sendCall(method, args.flatMap(encodeValue)),
      ]),
    ),
    getPeerCertificate(socketId: number) {
      const promiseId = randomUUID();
      sendCall("getPeerCertificate", [...encodeValue(socketId), `promise:${promiseId}`]);
      return new Promise((resolve, reject) => {
        nativeEvents.once(`resolve-${promiseId}`, resolve);
        nativeEvents.once(`reject-${promiseId}`, (message) => reject(new Error(message)));
      });
    },
  },
};

export class NativeEventEmitter {
  addListener(name: string, listener: (body: unknown) => void) {
    nativeEvents.on(name, listener);
    return { remove: () => nativeEvents.off(name, listener) };
  }
}
