import { setImmediate as waitForNextTurn } from "node:timers/promises";

import { getNetworkStateAsync } from "expo-network";
import { beforeEach, expect, test, vi } from "vitest";

import { networkStatus } from "@/services/device/network-status";

const nativeListeners = vi.hoisted(() => new Set());
vi.mock("expo-network", () => ({
  getNetworkStateAsync: vi.fn(),
  addNetworkStateListener(listener) {
    nativeListeners.add(listener);
    return { remove: () => nativeListeners.delete(listener) };
  },
}));

function emitChange(isConnected: boolean) {
  for (const listener of nativeListeners) listener({ isConnected });
}

function recordStates() {
  const states: boolean[] = [];
  return { states, unsubscribe: networkStatus.subscribe((state) => states.push(state)) };
}

beforeEach(() => {
  getNetworkStateAsync.mockResolvedValue({ isConnected: true, isInternetReachable: false });
});

test("reports a network without internet access as connected", async () => {
  const { states } = recordStates();
  await waitForNextTurn();
  expect(states).toEqual([true]);
});

test("drops an initial state that arrives after a change", async () => {
  const { states } = recordStates();
  emitChange(false);
  await waitForNextTurn();
  expect(states).toEqual([false]);
});

test("reports connected when the state cannot be read", async () => {
  getNetworkStateAsync.mockRejectedValue(new Error("Unavailable"));
  const { states } = recordStates();
  await waitForNextTurn();
  expect(states).toEqual([true]);
});

test("reports nothing after unsubscribe", async () => {
  const { states, unsubscribe } = recordStates();
  unsubscribe();
  emitChange(false);
  await waitForNextTurn();
  expect(states).toEqual([]);
});
