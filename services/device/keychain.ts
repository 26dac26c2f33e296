import * as SecureStore from "expo-secure-store";

import type { KeyValueStore } from "@/services/services";

/** Keeps passwords out of iCloud Keychain, and out of backups restored to another device. */
const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

/** SecureStore rejects a key with characters outside `[\w.-]`. "_" starts an escape. */
function escapeKey(key: string): string {
  return key.replace(/[^A-Za-z\d.-]/g, (character) => `_${character.charCodeAt(0).toString(16)}_`);
}

export const keychain: KeyValueStore = {
  get: (key) => SecureStore.getItemAsync(escapeKey(key), OPTIONS),
  set: (key, value) => SecureStore.setItemAsync(escapeKey(key), value, OPTIONS),
  delete: (key) => SecureStore.deleteItemAsync(escapeKey(key), OPTIONS),
};
