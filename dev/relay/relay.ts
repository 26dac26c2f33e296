import type { WebSocket } from "ws";

import { nodeTransport } from "@/dev/network/node-transport";
import { TransportError } from "@/services/transport";

import type { OpenReply, OpenRequest } from "./protocol";

async function openAndForward(socket: WebSocket, requestJson: string): Promise<void> {
  const sendReply = (reply: OpenReply): void => socket.send(JSON.stringify(reply));
  const abortController = new AbortController();
  socket.once("close", () => abortController.abort());
  try {
    const connection = await nodeTransport.open(
      { ...(JSON.parse(requestJson) as OpenRequest), signal: abortController.signal },
      { onData: (chunk) => socket.send(chunk), onClose: () => socket.close() },
    );
    socket.on("message", (bytes: Buffer) => connection.write(bytes));
    socket.once("close", () => connection.close());
    sendReply({ certificateBase64: Buffer.from(connection.certificateDer).toString("base64") });
  } catch (error) {
    const errorKind = error instanceof TransportError ? error.kind : "unreachable";
    sendReply({ errorKind, message: (error as Error).message });
    socket.close();
  }
}

/** Does for the browser only what the phone's socket does: it opens TLS and moves bytes. */
export function relayTransport(socket: WebSocket): void {
  socket.once("message", (request: Buffer) => void openAndForward(socket, request.toString()));
}
