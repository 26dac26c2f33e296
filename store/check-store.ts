import pLimit from "p-limit";
import { createStore, type StoreApi } from "zustand/vanilla";

import { type CheckResult, checkServer } from "@/monitor/check-server";
import { getEndpointKey, type Server } from "@/servers/server";
import type { Services } from "@/services/services";

import { createConnectionOptions } from "./connection-options";
import type { ServersState } from "./servers-store";
import type { SettingsState } from "./settings-store";

const CONCURRENT_CHECKS = 4;
/** A slower check gives up its slot and finishes by itself, so dead servers hold up no others. */
const SLOT_TIMEOUT_MS = 1500;

export interface CheckState {
  isChecking: boolean;
  /** By endpoint key, so that an edited server never shows another address's result. */
  results: Record<string, CheckResult | "pending">;
  checkAllServers(): Promise<void>;
}

function waitUntilSettled(promise: Promise<unknown>, timeoutMs: number): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, timeoutMs);
    void promise.finally(() => {
      clearTimeout(timer);
      resolve();
    });
  });
}

export function createCheckStore(
  services: Services,
  serversStore: StoreApi<ServersState>,
  settingsStore: StoreApi<SettingsState>,
): StoreApi<CheckState> {
  return createStore((set, get) => {
    async function checkAndPublish(server: Server): Promise<void> {
      const options = createConnectionOptions(services, serversStore, server.id);
      const result = await checkServer(options, settingsStore.getState().settings);
      set({ results: { ...get().results, [getEndpointKey(server)]: result } });
    }

    return {
      isChecking: false,
      results: {},
      async checkAllServers() {
        if (get().isChecking) return;
        const { servers } = serversStore.getState();
        const pendingEntries = servers.map(
          (server) => [getEndpointKey(server), "pending"] as const,
        );
        set({ isChecking: true, results: Object.fromEntries(pendingEntries) });

        const checks: Promise<void>[] = [];
        await pLimit(CONCURRENT_CHECKS).map(servers, (server) => {
          const check = checkAndPublish(server);
          checks.push(check);
          return waitUntilSettled(check, SLOT_TIMEOUT_MS);
        });
        await Promise.all(checks);
        set({ isChecking: false });
      },
    };
  });
}
