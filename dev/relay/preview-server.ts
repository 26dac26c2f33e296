import { createServer, type IncomingMessage, type RequestListener } from "node:http";
import type { Duplex } from "node:stream";

import { WebSocketServer } from "ws";

import { listenOnLoopback, LOOPBACK_ADDRESS } from "@/dev/network/loopback";

import { SEED_PATH, type SeedReply, TRANSPORT_PATH } from "./protocol";
import { relayTransport } from "./relay";

interface PreviewOptions {
  port?: number;
  seed?: SeedReply;
  /** Serves the page and its bundle. */
  handleRequest: RequestListener;
  /** Receives the page's other WebSockets, such as the bundler's. */
  handleUpgrade?(request: IncomingMessage, socket: Duplex, head: Buffer): void;
}

export interface PreviewServer {
  url: string;
  close(): void;
}

/** Checking Host defeats DNS rebinding. */
function hasOwnHost({ headers, socket }: IncomingMessage): boolean {
  return ["localhost", LOOPBACK_ADDRESS].some(
    (name) => headers.host === `${name}:${socket.localPort}`,
  );
}

/** Checking Origin keeps other sites in the same browser away from the relay. */
function isFromOwnPage(request: IncomingMessage): boolean {
  return hasOwnHost(request) && request.headers.origin === `http://${request.headers.host}`;
}

/** Serves the page and the relay from one loopback origin. */
export async function startPreviewServer(options: PreviewOptions): Promise<PreviewServer> {
  const webSockets = new WebSocketServer({ noServer: true });
  const server = createServer((request, response) => {
    if (!hasOwnHost(request)) response.writeHead(403).end();
    else if (request.url === "/favicon.ico") response.writeHead(204).end();
    else options.handleRequest(request, response);
  });

  server.on("upgrade", (request, socket, head) => {
    socket.on("error", () => socket.destroy());
    if (!isFromOwnPage(request)) {
      socket.end("HTTP/1.1 403 Forbidden\r\n\r\n");
    } else if (request.url === TRANSPORT_PATH || request.url === SEED_PATH) {
      webSockets.handleUpgrade(request, socket, head, (webSocket) => {
        webSocket.on("error", () => webSocket.terminate());
        if (request.url === TRANSPORT_PATH) relayTransport(webSocket);
        else webSocket.send(JSON.stringify(options.seed ?? null), () => webSocket.close());
      });
    } else if (options.handleUpgrade) {
      options.handleUpgrade(request, socket, head);
    } else {
      socket.destroy();
    }
  });

  const port = await listenOnLoopback(server, options.port);
  return {
    url: `http://localhost:${port}`,
    close() {
      for (const webSocket of webSockets.clients) webSocket.terminate();
      server.close().closeAllConnections();
    },
  };
}
