import type { StoreApi } from "zustand/vanilla";

import type { ConnectionOptions } from "@/monitor/poll/managed-connection";
import { createPgError } from "@/postgres/error-catalog";
import { WireClient } from "@/postgres/wire-client";
import type { Services } from "@/services/services";

import type { ServersState } from "./servers-store";

/** Connects a saved server's client to its stored login and its last-connected time. */
export function createConnectionOptions(
  { transport }: Services,
  serversStore: StoreApi<ServersState>,
  serverId: string,
): ConnectionOptions {
  const { loadDraft, markConnected } = serversStore.getState();
  return {
    client: new WireClient(transport),
    async loadLogin() {
      const draft = await loadDraft(serverId).catch(() => null);
      if (!draft) throw createPgError("local-storage");
      if (draft.user === "") throw createPgError("password-required");
      return draft;
    },
    onAuthenticated: () => void markConnected(serverId),
  };
}
