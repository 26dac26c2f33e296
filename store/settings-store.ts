import pLimit from "p-limit";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { Services } from "@/services/services";
import { StoredDocument } from "@/services/stored-document";

import {
  DEFAULT_SETTINGS,
  type Settings,
  SETTINGS_FORMAT_VERSION,
  SETTINGS_STORAGE_KEY,
  storedSettingsSchema,
} from "./settings-schema";
import { reportFailedWrite, type ToastState } from "./toast-store";

export interface SettingsState {
  /** The defaults apply while the stored settings are unreadable. */
  status: "loading" | "ready" | "unreadable";
  settings: Settings;
  loadSettings(): Promise<void>;
  archiveUnreadableSettings(): Promise<boolean>;
  updateSettings(changes: Partial<Settings>): Promise<boolean>;
}

export function createSettingsStore(
  { storage }: Services,
  toastStore: StoreApi<ToastState>,
): StoreApi<SettingsState> {
  const document = new StoredDocument(storage, SETTINGS_STORAGE_KEY, storedSettingsSchema);
  const runExclusively = pLimit(1);

  return createStore((set, get) => ({
    status: "loading",
    settings: DEFAULT_SETTINGS,
    loadSettings: () =>
      document.read().then(
        (stored) => set({ status: "ready", settings: stored?.settings ?? DEFAULT_SETTINGS }),
        () => set({ status: "unreadable" }),
      ),
    archiveUnreadableSettings: () =>
      reportFailedWrite(toastStore, document.archive().then(get().loadSettings)),
    updateSettings: (changes) =>
      reportFailedWrite(
        toastStore,
        runExclusively(async () => {
          const settings = { ...get().settings, ...changes };
          await document.write({ version: SETTINGS_FORMAT_VERSION, settings });
          set({ settings });
        }),
      ),
  }));
}
