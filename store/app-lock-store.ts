import { createStore, type StoreApi } from "zustand/vanilla";

import type { AuthenticationResult, Services } from "@/services/services";

import type { SettingsState } from "./settings-store";
import type { ToastState } from "./toast-store";

/** "inactive" is iOS's state in the app switcher and under system prompts. */
export type AppVisibility = "active" | "inactive" | "background";

export interface AppLockState {
  visibility: AppVisibility;
  /** The operator has proved who they are since the app was last in the background. */
  isAuthenticated: boolean;
  isPrompting: boolean;
  setVisibility(visibility: AppVisibility): void;
  unlockApp(): Promise<void>;
  setAppLockEnabled(isEnabled: boolean): Promise<void>;
}

/** Unreadable settings may have had the lock on, so they lock too. */
export function isAppLockRequired({ status, settings }: SettingsState): boolean {
  return settings.isAppLockEnabled || status === "unreadable";
}

export function createAppLockStore(
  { deviceLock }: Services,
  settingsStore: StoreApi<SettingsState>,
  toastStore: StoreApi<ToastState>,
): StoreApi<AppLockState> {
  const { presentToast } = toastStore.getState();

  settingsStore.subscribe((state, previousState) => {
    if (isAppLockRequired(state) === isAppLockRequired(previousState)) return;
    deviceLock.setSwitcherProtection(isAppLockRequired(state)).catch(() => {
      presentToast({
        message: "Could not change how the app switcher shows Tuskwatch",
        isFailure: true,
      });
    });
  });

  return createStore((set, get) => {
    async function promptUser(prompt: string): Promise<AuthenticationResult> {
      if (get().isPrompting) return "rejected";
      set({ isPrompting: true });
      const result = await deviceLock.authenticateUser(prompt).catch(() => "rejected" as const);
      // Removing the device's passcode needs that passcode, so "not-enrolled" is no way around it.
      set({ isPrompting: false, isAuthenticated: get().isAuthenticated || result !== "rejected" });
      return result;
    }

    return {
      visibility: "active",
      isAuthenticated: false,
      isPrompting: false,

      setVisibility(visibility) {
        // Android's passcode prompt is another activity, which sends the app to the background.
        if (visibility !== "background") set({ visibility });
        else if (get().isPrompting) set({ visibility: "inactive" });
        else set({ visibility, isAuthenticated: false });
      },

      async unlockApp() {
        await promptUser("Unlock Tuskwatch");
      },

      async setAppLockEnabled(isAppLockEnabled) {
        const result = await promptUser(`Turn ${isAppLockEnabled ? "on" : "off"} the app lock`);
        if (result === "not-enrolled" && isAppLockEnabled) {
          presentToast({ message: "Set a passcode on this device first", isFailure: true });
        } else if (result !== "rejected") {
          await settingsStore.getState().updateSettings({ isAppLockEnabled });
        }
      },
    };
  });
}
