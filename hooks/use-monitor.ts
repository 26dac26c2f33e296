import { useFocusEffect, useIsFocused } from "@react-navigation/native";
import { createContext, use, useCallback, useSyncExternalStore } from "react";
import type { StoreApi } from "zustand/vanilla";

import type { Monitor } from "@/monitor/monitor";
import type { RequestName, ScreenRequests } from "@/monitor/poll/screen-requests";
import type { Snapshot } from "@/monitor/snapshot";
import type { Server } from "@/servers/server";
import { type MonitorStoreState, selectShownSnapshot } from "@/store/monitor-store";

interface OpenMonitor {
  server: Server;
  store: StoreApi<MonitorStoreState>;
  monitor: Monitor;
}

export const MonitorContext = createContext<OpenMonitor | null>(null);

export function useOpenMonitor(): OpenMonitor {
  const openMonitor = use(MonitorContext);
  if (!openMonitor) throw new Error("useOpenMonitor requires a MonitorContext provider");
  return openMonitor;
}

function skipSubscription(): () => void {
  return () => {};
}

/** Subscribes only while the screen is focused, so a poll renders nothing on a hidden tab. */
export function useMonitorState<Selection>(
  selector: (state: MonitorStoreState) => Selection,
): Selection {
  const { store } = useOpenMonitor();
  const isFocused = useIsFocused();
  return useSyncExternalStore(isFocused ? store.subscribe : skipSubscription, () =>
    selector(store.getState()),
  );
}

/** Selects from the moment on screen, live or rewound. `SnapshotGate` must be above the caller. */
export function useSnapshot<Selection>(selector: (snapshot: Snapshot) => Selection): Selection {
  return useMonitorState((state) => {
    const snapshot = selectShownSnapshot(state);
    if (!snapshot) throw new Error("useSnapshot was called before the first poll");
    return selector(snapshot);
  });
}

export function useIsRewound(): boolean {
  return useMonitorState((state) => state.rewind !== null);
}

/** Adds a part to every poll while the screen is focused. A new `request` object reads again. */
export function useScreenRequest<Name extends RequestName>(
  name: Name,
  request: ScreenRequests[Name],
): void {
  const { monitor } = useOpenMonitor();
  useFocusEffect(useCallback(() => monitor.addRequest(name, request), [monitor, name, request]));
}
