import { createServer, type Socket } from "node:net";
import { createServer as createTlsServer, type TlsOptions, type TLSSocket } from "node:tls";

import { onTestFinished, vi } from "vitest";

import { listenOnLoopback } from "@/dev/network/loopback";
import { createLoopbackIdentity } from "@/dev/postgres/certificates";

/** A loopback server for behaviour that PostgreSQL cannot be configured to show. */
export async function startScriptedServer(handleSslRequest: (socket: Socket) => void) {
  const openSockets = new Set<Socket>();
  const server = createServer((socket) => {
    openSockets.add(socket);
    socket.on("close", () => openSockets.delete(socket));
    socket.on("error", () => socket.destroy());
    socket.once("data", () => handleSslRequest(socket));
  });
  onTestFinished(() => {
    server.close();
    for (const socket of openSockets) socket.destroy();
  });
  return { port: await listenOnLoopback(server), openSockets };
}

interface RecordedSession {
  socket: TLSSocket;
  serverName: TLSSocket["servername"];
  /** Resolves with everything that the client sent, once the session has closed. */
  receivedBytes: Promise<number[]>;
}

interface RecordingOptions {
  tlsOptions?: TlsOptions;
  /** The answer to each SSL request in turn. Later requests get `S`. */
  sslReplies?: string[];
}

/** Completes the TLS upgrade with a certificate for localhost, and never answers a message. */
export async function startRecordingServer({ tlsOptions, sslReplies = [] }: RecordingOptions = {}) {
  const { certificatePem, privateKeyPem, caPem } = await createLoopbackIdentity();
  const sessions: RecordedSession[] = [];
  const tlsServer = createTlsServer({ cert: certificatePem, key: privateKeyPem, ...tlsOptions });
  tlsServer.on("secureConnection", (socket) => {
    const bytes: number[] = [];
    socket.on("data", (chunk) => bytes.push(...chunk));
    socket.on("error", () => socket.destroy());
    const receivedBytes = new Promise<number[]>((resolve) => {
      socket.on("close", () => resolve(bytes));
    });
    sessions.push({ socket, serverName: socket.servername, receivedBytes });
  });
  const server = await startScriptedServer((socket) => {
    socket.write(sslReplies.shift() ?? "S");
    tlsServer.emit("connection", socket);
  });
  const waitForSession = () => vi.waitUntil(() => sessions[0], { timeout: 10_000 });
  return { ...server, tlsServer, caPem, waitForSession };
}
