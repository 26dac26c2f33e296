import { beforeEach, expect, test, vi } from "vitest";

import { keychain } from "@/services/device/keychain";

const items = vi.hoisted(() => new Map());
vi.mock("expo-secure-store", () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: "this-device-only",
  getItemAsync: async (key) => items.get(key)?.value ?? null,
  setItemAsync: async (key, value, options) => void items.set(key, { value, ...options }),
  deleteItemAsync: async (key) => void items.delete(key),
}));

beforeEach(() => items.clear());

test("stores a password for this device only", async () => {
  await keychain.set("server-1", "secret");
  expect(items.get("server-1")).toEqual({
    value: "secret",
    keychainAccessible: "this-device-only",
  });
});

test("escapes characters that SecureStore rejects in a key", async () => {
  await keychain.set("password:é/1", "secret");
  expect([...items.keys()]).toEqual([expect.stringMatching(/^[\w.-]+$/)]);
});

test("keeps a key apart from its own escaped form", async () => {
  await keychain.set("a:b", "first");
  await keychain.set("a_3a_b", "second");
  expect(await keychain.get("a:b")).toBe("first");
});

test("deletes the item of an escaped key", async () => {
  await keychain.set("a:b", "secret");
  await keychain.delete("a:b");
  expect(items.size).toBe(0);
});
