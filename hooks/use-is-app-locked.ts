import { useStore } from "zustand";

import { isAppLockRequired } from "@/store/app-lock-store";

import { useStores } from "./use-stores";

export function useIsAppLocked(): boolean {
  const { settingsStore, appLockStore } = useStores();
  const isRequired = useStore(settingsStore, isAppLockRequired);
  const isAuthenticated = useStore(appLockStore, (state) => state.isAuthenticated);
  return isRequired && !isAuthenticated;
}
