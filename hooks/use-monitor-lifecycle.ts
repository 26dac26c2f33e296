import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { useStore } from "zustand";
import type { StoreApi } from "zustand/vanilla";

import type { MonitorStoreState } from "@/store/monitor-store";

import { useIsAppLocked } from "./use-is-app-locked";
import { useStores } from "./use-stores";

/** Ties the monitor to navigation, the app's visibility, the network and the screen's wake lock. */
export function useMonitorLifecycle(store: StoreApi<MonitorStoreState>): void {
  const { services, appLockStore } = useStores();
  const monitor = useStore(store, (state) => state.monitor);
  const isLive = useStore(store, (state) => state.status === "live");
  const isOpen = useIsFocused();
  const isLocked = useIsAppLocked();
  const isInBackground = useStore(appLockStore, (state) => state.visibility === "background");

  useEffect(
    () => services.network.subscribe((isOnline) => monitor.setConditions({ isOnline })),
    [services, monitor],
  );

  useEffect(() => {
    monitor.setConditions({ isForeground: !isInBackground && !isLocked });
  }, [monitor, isInBackground, isLocked]);

  useEffect(() => {
    if (!isOpen) return;
    monitor.setConditions({ isOpen: true, isPaused: false });
    return () => {
      monitor.setConditions({ isOpen: false });
      store.setState({ rewind: null, pendingSignal: null });
    };
  }, [monitor, store, isOpen]);

  useEffect(() => (isLive ? services.wakeLock.acquire() : undefined), [services, isLive]);
}
