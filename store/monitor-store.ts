import { createStore, type StoreApi } from "zustand/vanilla";

import type { SignalKind } from "@/monitor/actions/signal-result";
import { findNearestSnapshot, type History } from "@/monitor/history";
import { Monitor, type MonitorState } from "@/monitor/monitor";
import type { Session } from "@/monitor/sessions/session";
import type { Snapshot } from "@/monitor/snapshot";
import type { PgError } from "@/postgres/pg-error";
import type { Services } from "@/services/services";

import { createConnectionOptions } from "./connection-options";
import type { ServersState } from "./servers-store";
import type { SettingsState } from "./settings-store";

export interface MonitorStoreState extends MonitorState {
  monitor: Monitor;
  /** The history is frozen too, so that charts do not slide under the finger. */
  rewind: { snapshot: Snapshot; history: History } | null;
  /** A signal that awaits the operator's confirmation. */
  pendingSignal: { kind: SignalKind; session: Session } | null;
  /** The login error whose prompt the operator has closed. */
  dismissedError: PgError | null;
  setPendingSignal(pendingSignal: MonitorStoreState["pendingSignal"]): void;
  setDismissedError(dismissedError: PgError | null): void;
  rewindTo(timeMs: number): void;
  returnToLive(): void;
}

export function selectShownSnapshot({ rewind, snapshot }: MonitorStoreState): Snapshot | null {
  return rewind?.snapshot ?? snapshot;
}

export function selectShownHistory({ rewind, history }: MonitorStoreState): History {
  return rewind?.history ?? history;
}

/** One store for each server, so that no data can ever show under another server's name. */
export function createMonitorStore(
  services: Services,
  serversStore: StoreApi<ServersState>,
  settingsStore: StoreApi<SettingsState>,
  serverId: string,
): StoreApi<MonitorStoreState> {
  return createStore((set, get) => {
    const monitor = new Monitor({
      ...createConnectionOptions(services, serversStore, serverId),
      getThresholds: () => settingsStore.getState().settings,
      isWatchOnly: () =>
        serversStore.getState().servers.find(({ id }) => id === serverId)?.watchOnly ?? true,
      onStateChange: (state) => set(state),
    });

    return {
      ...monitor.state,
      monitor,
      rewind: null,
      pendingSignal: null,
      dismissedError: null,
      setPendingSignal: (pendingSignal) => set({ pendingSignal }),
      setDismissedError: (dismissedError) => set({ dismissedError }),
      rewindTo(timeMs) {
        const history = selectShownHistory(get());
        const snapshot = findNearestSnapshot(history, timeMs);
        if (snapshot && snapshot !== get().rewind?.snapshot) set({ rewind: { snapshot, history } });
      },
      returnToLive: () => set({ rewind: null }),
    };
  });
}
