import { base64 } from "@scure/base";

import { type OpenReply, TRANSPORT_PATH } from "@/dev/relay/protocol";
import {
  type TlsConnection,
  type Transport,
  TransportError,
  type TransportListener,
} from "@/services/transport";

export function openRelaySocket(path: string): WebSocket {
  const socket = new WebSocket(`ws://${location.host}${path}`);
  socket.binaryType = "arraybuffer";
  return socket;
}

function createConnection(
  socket: WebSocket,
  certificateDer: Uint8Array,
  listener: TransportListener,
): TlsConnection {
  socket.onmessage = ({ data }: MessageEvent<ArrayBuffer>) => listener.onData(new Uint8Array(data));
  socket.onclose = () => listener.onClose();
  return {
    certificateDer,
    write(bytes) {
      if (socket.readyState === WebSocket.OPEN) socket.send(bytes.slice());
    },
    close() {
      socket.onclose = null;
      socket.close();
    },
  };
}

/** The browser has no TCP socket, so the loopback relay opens the TLS connection for it. */
export const relayTransport: Transport = {
  open: ({ signal, ...request }, listener) =>
    new Promise((resolve, reject) => {
      const socket = openRelaySocket(TRANSPORT_PATH);
      const abortOpen = (): void => {
        // Closing a socket that is still connecting logs a console error, so `onopen` does that.
        if (socket.readyState === WebSocket.OPEN) socket.close();
        reject(new TransportError("aborted", "open() was aborted"));
      };
      signal.addEventListener("abort", abortOpen);
      socket.onopen = () => (signal.aborted ? abortOpen() : socket.send(JSON.stringify(request)));
      socket.onclose = () => reject(new TransportError("unreachable", "The relay is not running"));
      socket.onmessage = ({ data }: MessageEvent<string>) => {
        signal.removeEventListener("abort", abortOpen);
        const reply = JSON.parse(data) as OpenReply;
        if ("errorKind" in reply) reject(new TransportError(reply.errorKind, reply.message));
        else resolve(createConnection(socket, base64.decode(reply.certificateBase64), listener));
      };
    }),
};
