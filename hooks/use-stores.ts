import { createContext, use } from "react";
import { useStore } from "zustand";

import type { ServersState } from "@/store/servers-store";
import type { Settings } from "@/store/settings-schema";
import type { Stores } from "@/store/stores";
import type { ToastState } from "@/store/toast-store";

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  const stores = use(StoresContext);
  if (!stores) throw new Error("useStores requires a StoresContext provider");
  return stores;
}

export function useServers<Selection>(selector: (state: ServersState) => Selection): Selection {
  return useStore(useStores().serversStore, selector);
}

export function useSettings(): Settings {
  return useStore(useStores().settingsStore, (state) => state.settings);
}

export function usePresentToast(): ToastState["presentToast"] {
  return useStore(useStores().toastStore, (state) => state.presentToast);
}
