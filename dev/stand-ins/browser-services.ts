import { createStore, del, get, set } from "idb-keyval";

import { asyncStorage } from "@/services/device/async-storage";
import type { FilePickResult, KeyValueStore, Services } from "@/services/services";

import { relayTransport } from "./relay-transport";

/** AsyncStorage is localStorage in a browser, so these stores use IndexedDB to stay apart from it. */
function createIndexedStore(databaseName: string): KeyValueStore {
  const store = createStore(databaseName, "entries");
  return {
    get: async (key) => (await get<string>(key, store)) ?? null,
    set: (key, value) => set(key, value, store),
    delete: (key) => del(key, store),
  };
}

async function pickFile(maxBytes: number): Promise<FilePickResult> {
  const input = Object.assign(document.createElement("input"), { type: "file" });
  await new Promise((resolve) => {
    input.onchange = input.oncancel = resolve;
    input.click();
  });
  const file = input.files?.[0];
  if (!file) return { kind: "cancelled" };
  if (file.size > maxBytes) return { kind: "too-large" };
  const buffer = await file.arrayBuffer().catch(() => null);
  return buffer
    ? { kind: "picked", name: file.name, bytes: new Uint8Array(buffer) }
    : { kind: "unreadable" };
}

function subscribeToNetwork(listener: (isConnected: boolean) => void): () => void {
  const subscription = new AbortController();
  for (const eventName of ["online", "offline"]) {
    addEventListener(eventName, () => listener(navigator.onLine), { signal: subscription.signal });
  }
  listener(navigator.onLine);
  return () => subscription.abort();
}

/** A page has no app switcher or sleep timer, so these states show as attributes on <html>. */
function setPageFlag(name: string, isSet: boolean): void {
  document.documentElement.toggleAttribute(`data-${name}`, isSet);
}

export const browserServices: Services = {
  transport: relayTransport,
  storage: asyncStorage,
  keychain: createIndexedStore("keychain"),
  files: createIndexedStore("files"),
  filePicker: { pickFile },
  network: { subscribe: subscribeToNetwork },
  deviceLock: {
    authenticateUser: async (prompt) => (confirm(`${prompt}?`) ? "authenticated" : "rejected"),
    setSwitcherProtection: async (isEnabled) => setPageFlag("switcher-protection", isEnabled),
  },
  wakeLock: {
    acquire() {
      setPageFlag("wake-lock", true);
      return () => setPageFlag("wake-lock", false);
    },
  },
};
