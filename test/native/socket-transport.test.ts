import { once } from "node:events";

import TcpSocket from "react-native-tcp-socket";
import { afterEach, beforeAll, describe, expect, test, vi } from "vitest";

import { LOOPBACK_ADDRESS } from "@/dev/network/loopback";
import { socketTransport } from "@/services/device/socket-transport";
import { SSL_ACCEPTED_BYTE } from "@/services/transport";
import { startRecordingServer, startScriptedServer } from "@/test/contract/scripted-server";
import { defineTransportContract } from "@/test/contract/transport-contract";

import { startJvm } from "./jvm";
import { attachJvm, nativeEvents, NativeModules } from "./react-native-stand-in";

vi.mock("react-native", () => import("./react-native-stand-in"));

const SOCKET_EVENTS = ["connect", "data", "written", "end", "error", "close"];

const crashes: string[] = [];
nativeEvents.on("crash", (description) => crashes.push(description));

afterEach(() => {
  expect(crashes.splice(0)).toEqual([]);
});

const { restartServer, logIn, openConnection } = await defineTransportContract(
  async (environment) => {
    attachJvm(await startJvm(environment));
    return socketTransport;
  },
);

describe("the patched library", () => {
  beforeAll(() => restartServer());

  test("has no native listener left after the contract's connections", async () => {
    await expect
      .poll(() => SOCKET_EVENTS.filter((name) => nativeEvents.listenerCount(name) > 0))
      .toEqual([]);
  });

  test("decodes each chunk in one listener", async () => {
    await logIn();
    expect(nativeEvents.listenerCount("data")).toBe(1);
  });

  test("sends every queued write before closing", async () => {
    const server = await startRecordingServer();
    const { connection } = await openConnection(server.port);
    const session = await server.waitForSession();
    const expectedBytes = Array.from({ length: 256 }, (_, index) => index);
    for (const byte of expectedBytes) connection.write(Uint8Array.of(byte));
    connection.close();
    await expect(session.receivedBytes).resolves.toEqual(expectedBytes);
  });

  test("ignores a write that reaches native code after its socket is gone", async () => {
    const unknownSocketId = 1_000_000;
    NativeModules.TcpSockets.write(unknownSocketId, btoa("late"), 0);
    // Calls run in order, so a finished login shows that the write was handled.
    await logIn();
    expect(crashes).toEqual([]);
  });

  test("times a handshake out without a JavaScript timer", async () => {
    const { port } = await startScriptedServer((socket) => socket.write("S"));
    const socket = TcpSocket.connectTLS({
      host: LOOPBACK_ADDRESS,
      port,
      preamble: btoa("request"),
      preambleReply: SSL_ACCEPTED_BYTE,
      handshakeTimeout: 200,
      rejectUnauthorized: false,
      checkHostName: false,
    });
    const [error] = await once(socket, "error");
    expect(error.message).toMatch(/^ETIMEDOUT: /);
  });
});
