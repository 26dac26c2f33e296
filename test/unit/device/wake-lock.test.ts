import { setImmediate as waitForNextTurn } from "node:timers/promises";

import { beforeEach, expect, test, vi } from "vitest";

import { wakeLock } from "@/services/device/wake-lock";

const activeTags = vi.hoisted(() => new Set());
vi.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: (tag) => Promise.resolve().then(() => activeTags.add(tag)),
  deactivateKeepAwake: async (tag) => activeTags.delete(tag),
}));

beforeEach(() => activeTags.clear());

test("keeps the screen on while a second holder remains", async () => {
  const releaseFirst = wakeLock.acquire();
  wakeLock.acquire();
  releaseFirst();
  await waitForNextTurn();
  expect(activeTags.size).toBe(1);
});

test("releases a lock whose activation is still pending", async () => {
  const releaseLock = wakeLock.acquire();
  releaseLock();
  await waitForNextTurn();
  expect(activeTags.size).toBe(0);
});
