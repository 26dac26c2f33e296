import { getEventListeners } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";

import { beforeAll, expect, test } from "vitest";

import { startTestProxy } from "@/test/support/clusters";

import type { Fixture } from "./fixture";
import { startRecordingServer, startScriptedServer } from "./scripted-server";

const STALLED_STAGES = [
  { stage: "before the SSL reply", reply: "" },
  { stage: "during the handshake", reply: "S" },
];

export function defineLifeCycleTests({ cluster, restartServer, logIn, openConnection }: Fixture) {
  beforeAll(() => restartServer());

  test("reports a reset once", async () => {
    const proxy = await startTestProxy(cluster.port);
    const { listener } = await openConnection(proxy.port);
    proxy.resetConnections();
    await expect.poll(() => listener.onClose).toHaveBeenCalledOnce();
  });

  test("reports a reset during the handshake", async () => {
    const { port } = await startScriptedServer((socket) => {
      socket.once("data", () => socket.resetAndDestroy()).write("S");
    });
    await expect(openConnection(port)).rejects.toMatchObject({ kind: "reset" });
  });

  test("delivers the server's last message before reporting its close", async () => {
    const { client } = await logIn();
    await expect(
      client.query("select pg_terminate_backend(pg_backend_pid())"),
    ).rejects.toMatchObject({
      kind: "reset",
      detail: expect.stringContaining("terminating connection"),
    });
  });

  test.for(STALLED_STAGES)("times out on silence $stage", async ({ reply }) => {
    const { port, openSockets } = await startScriptedServer((socket) => socket.write(reply));
    await expect(openConnection(port, { timeoutMs: 300 })).rejects.toMatchObject({
      kind: "timeout",
    });
    await expect.poll(() => openSockets.size).toBe(0);
  });

  test.for(STALLED_STAGES)("closes the socket when aborted $stage", async ({ reply }) => {
    const controller = new AbortController();
    const { port, openSockets } = await startScriptedServer((socket) => {
      if (reply) socket.once("data", () => controller.abort()).write(reply);
      else controller.abort();
    });
    await expect(openConnection(port, { signal: controller.signal })).rejects.toMatchObject({
      kind: "aborted",
    });
    await expect.poll(() => openSockets.size).toBe(0);
  });

  test("leaves no socket open when aborted at once", async () => {
    const proxy = await startTestProxy(cluster.port);
    for (let attempt = 0; attempt < 20; attempt += 1) {
      const opening = openConnection(proxy.port, { signal: AbortSignal.abort() });
      await expect(opening).rejects.toMatchObject({ kind: "aborted" });
    }
    // A completed handshake shows that the earlier attempts have had time to reach the proxy.
    await openConnection(proxy.port);
    await expect.poll(() => proxy.openConnectionCount).toBe(1);
  });

  test("stays open when idle for longer than the timeout", async () => {
    const timeoutMs = 2000;
    const { client } = await logIn({}, timeoutMs);
    await sleep(timeoutMs + 300);
    expect((await client.query("select 1")).rows).toEqual([["1"]]);
  });

  test("logs in while other connects are stalled", async () => {
    const stalledCount = 8;
    const { port, openSockets } = await startScriptedServer(() => {});
    void Promise.allSettled(Array.from({ length: stalledCount }, () => openConnection(port)));
    await expect.poll(() => openSockets.size).toBe(stalledCount);
    const { client } = await logIn();
    expect((await client.query("select 1")).rows).toEqual([["1"]]);
  });

  test("sends a write that precedes close and ignores one that follows it", async () => {
    const server = await startRecordingServer();
    const { connection } = await openConnection(server.port);
    const session = await server.waitForSession();
    connection.write(Uint8Array.of(1));
    connection.close();
    connection.write(Uint8Array.of(2));
    await expect(session.receivedBytes).resolves.toEqual([1]);
  });

  test("ignores a write after the peer has closed", async () => {
    const server = await startRecordingServer();
    const { connection, listener } = await openConnection(server.port);
    (await server.waitForSession()).socket.end();
    await expect.poll(() => listener.onClose).toHaveBeenCalledOnce();
    expect(() => connection.write(Uint8Array.of(1))).not.toThrow();
  });

  test("does not call the listener after close", async () => {
    const server = await startRecordingServer();
    const { connection, listener } = await openConnection(server.port);
    (await server.waitForSession()).socket.write("late data");
    connection.close();
    await logIn();
    expect([...listener.onData.mock.calls, ...listener.onClose.mock.calls]).toEqual([]);
  });

  test("removes its abort listener once open", async () => {
    const { signal } = new AbortController();
    await openConnection(cluster.port, { signal });
    expect(getEventListeners(signal, "abort")).toEqual([]);
  });

  test("receives a 2 MB result intact", async () => {
    const { client } = await logIn();
    const sql = "select lpad(id::text, 100, '0') from generate_series(0, 19999) id";
    const expectedRows = Array.from({ length: 20_000 }, (_, id) => [String(id).padStart(100, "0")]);
    expect((await client.query(sql)).rows).toEqual(expectedRows);
  });

  test("leaves no socket open after 50 logins in a row", async () => {
    const proxy = await startTestProxy(cluster.port);
    for (let attempt = 0; attempt < 50; attempt += 1) {
      const { client } = await logIn({ port: proxy.port });
      client.close();
    }
    await expect.poll(() => proxy.openConnectionCount).toBe(0);
  });
}
