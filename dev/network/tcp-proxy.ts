import { once } from "node:events";
import { connect, createServer, type Socket } from "node:net";
import { setImmediate as waitForNextTurn, setTimeout as sleep } from "node:timers/promises";

import { listenOnLoopback, LOOPBACK_ADDRESS } from "./loopback";

export interface Transfer {
  direction: "request" | "reply";
  byteCount: number;
  /** `performance.now()` when the bytes reached the proxy. */
  atMs: number;
}

/** A round trip is a run of request bytes followed by reply bytes. */
export function countRoundTrips(transfers: readonly Transfer[]): number {
  return transfers.filter(
    (transfer, index) =>
      transfer.direction === "reply" && transfers[index - 1]?.direction === "request",
  ).length;
}

export function countBytes(transfers: readonly Transfer[]): number {
  return transfers.reduce((total, transfer) => total + transfer.byteCount, 0);
}

/** A loopback-only TCP proxy that records traffic and injects network faults. */
export class TcpProxy {
  port = 0;
  transfers: Transfer[] = [];
  acceptedConnectionCount = 0;
  /** Added in each direction. */
  oneWayDelayMs = 0;
  /** Bytes in these directions are discarded while the sockets stay open. */
  droppedDirections: Transfer["direction"][] = [];
  splitsReplies = false;
  /** The loopback address that the target sees as its client. */
  sourceAddress = LOOPBACK_ADDRESS;

  private suspension = Promise.resolve();
  private readonly clients = new Set<Socket>();
  private readonly server = createServer({ noDelay: true }, (client) => this.acceptClient(client));

  private constructor(private readonly targetPort: number) {}

  static async start(targetPort: number): Promise<TcpProxy> {
    const proxy = new TcpProxy(targetPort);
    proxy.port = await listenOnLoopback(proxy.server);
    return proxy;
  }

  get openConnectionCount(): number {
    return this.clients.size;
  }

  /** Stalls both directions, with back-pressure, until the returned function is called. */
  suspendTraffic(): () => void {
    let resumeTraffic = (): void => {};
    this.suspension = new Promise((resolve) => (resumeTraffic = resolve));
    return resumeTraffic;
  }

  resetConnections(): void {
    for (const client of this.clients) client.resetAndDestroy();
  }

  async stop(): Promise<void> {
    this.resetConnections();
    await once(this.server.close(), "close");
  }

  private acceptClient(client: Socket): void {
    this.acceptedConnectionCount += 1;
    this.clients.add(client);
    client.on("close", () => this.clients.delete(client));
    const target = connect({
      host: LOOPBACK_ADDRESS,
      port: this.targetPort,
      localAddress: this.sourceAddress,
      noDelay: true,
    });
    this.forwardTraffic(client, target, "request");
    this.forwardTraffic(target, client, "reply");
  }

  private forwardTraffic(source: Socket, sink: Socket, direction: Transfer["direction"]): void {
    let pendingWrites = Promise.resolve();
    source.on("data", (chunk: Buffer) => {
      const atMs = performance.now();
      this.transfers.push({ direction, byteCount: chunk.length, atMs });
      if (this.droppedDirections.includes(direction)) return;
      const dueAtMs = atMs + this.oneWayDelayMs;
      const segmentSize = this.splitsReplies && direction === "reply" ? 1 : chunk.length;
      pendingWrites = pendingWrites.then(async () => {
        source.pause();
        await this.suspension;
        source.resume();
        if (dueAtMs > performance.now()) await sleep(dueAtMs - performance.now());
        for (let offset = 0; offset < chunk.length; offset += segmentSize) {
          sink.write(chunk.subarray(offset, offset + segmentSize));
          await waitForNextTurn();
        }
      });
    });
    source.on("error", () => source.destroy());
    source.on("close", () => void pendingWrites.then(() => sink.destroySoon()));
  }
}
