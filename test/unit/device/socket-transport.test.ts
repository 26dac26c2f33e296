import { EventEmitter } from "node:events";

import { expect, test, vi } from "vitest";

import { socketTransport } from "@/services/device/socket-transport";

const connectTLS = vi.hoisted(() => vi.fn());
vi.mock("react-native-tcp-socket", () => ({ default: { connectTLS } }));

function startOpening(getPeerCertificate = async (): Promise<unknown> => null) {
  const socket = Object.assign(new EventEmitter(), { getPeerCertificate, destroy: vi.fn() });
  connectTLS.mockImplementation((_options, callback) => socket.once("secureConnect", callback));
  const { signal } = new AbortController();
  const opening = socketTransport.open(
    { host: "db.example.test", port: 5432, trust: { kind: "any" }, timeoutMs: 60_000, signal },
    { onData: vi.fn(), onClose: vi.fn() },
  );
  return { socket, opening };
}

test.for([
  { platform: "iOS", certificate: null },
  { platform: "Android", certificate: { fingerprint256: "AB:CD" } },
])("fails closed on the certificate of an unpatched $platform build", async ({ certificate }) => {
  const { socket, opening } = startOpening(async () => certificate);
  socket.emit("secureConnect");
  await expect(opening).rejects.toMatchObject({ kind: "tls-handshake" });
  expect(socket.destroy).toHaveBeenCalled();
});

test("rejects when the socket closes before its certificate is read", async () => {
  const { socket, opening } = startOpening(async () => ({ raw: "AAAA" }));
  socket.emit("secureConnect");
  socket.emit("close");
  await expect(opening).rejects.toMatchObject({ kind: "reset" });
});

test.for([
  { nativeMessage: "EHOSTUNREACH: No route", kind: "unreachable", message: "No route" },
  { nativeMessage: "Socket disconnected", kind: "reset", message: "Socket disconnected" },
])("reports the native error $nativeMessage as $kind", async ({ nativeMessage, ...expected }) => {
  const { socket, opening } = startOpening();
  socket.emit("error", new Error(nativeMessage));
  await expect(opening).rejects.toMatchObject(expected);
});
