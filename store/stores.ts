import type { StoreApi } from "zustand/vanilla";

import { getEndpointKey, type Server } from "@/servers/server";
import type { Services } from "@/services/services";

import { type AppLockState, createAppLockStore } from "./app-lock-store";
import { type CheckState, createCheckStore } from "./check-store";
import { createImportStore, type ImportState } from "./import-store";
import { createMonitorStore, type MonitorStoreState } from "./monitor-store";
import { createServersStore, type ServersState } from "./servers-store";
import { createSettingsStore, type SettingsState } from "./settings-store";
import { createToastStore, type ToastState } from "./toast-store";

export interface Stores {
  services: Services;
  toastStore: StoreApi<ToastState>;
  serversStore: StoreApi<ServersState>;
  settingsStore: StoreApi<SettingsState>;
  appLockStore: StoreApi<AppLockState>;
  checkStore: StoreApi<CheckState>;
  importStore: StoreApi<ImportState>;
  /** The last server's store is kept, so that returning to it resumes its history. */
  getMonitorStore(server: Server): StoreApi<MonitorStoreState>;
}

export function createStores(services: Services): Stores {
  const toastStore = createToastStore();
  const serversStore = createServersStore(services, toastStore);
  const settingsStore = createSettingsStore(services, toastStore);
  let lastMonitor: { endpointKey: string; store: StoreApi<MonitorStoreState> } | null = null;

  return {
    services,
    toastStore,
    serversStore,
    settingsStore,
    appLockStore: createAppLockStore(services, settingsStore, toastStore),
    checkStore: createCheckStore(services, serversStore, settingsStore),
    importStore: createImportStore(services),
    getMonitorStore(server) {
      const endpointKey = getEndpointKey(server);
      if (lastMonitor?.endpointKey !== endpointKey) {
        const store = createMonitorStore(services, serversStore, settingsStore, server.id);
        lastMonitor = { endpointKey, store };
      }
      return lastMonitor.store;
    },
  };
}
