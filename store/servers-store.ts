import { createStore, type StoreApi } from "zustand/vanilla";

import { moveServerInList, type Server, type ServerDraft } from "@/servers/server";
import { ServerRepository } from "@/servers/server-repository";
import type { Services } from "@/services/services";

import { reportFailedWrite, type ToastState } from "./toast-store";

/** Each change resolves with whether it was saved. A failure has already been shown. */
export interface ServersState {
  status: "loading" | "ready" | "unreadable";
  servers: Server[];
  loadServers(): Promise<void>;
  archiveUnreadableServers(): Promise<boolean>;
  loadDraft(serverId: string): Promise<ServerDraft>;
  loadEditableDraft: ServerRepository["loadEditableDraft"];
  addServers(drafts: ServerDraft[]): Promise<boolean>;
  updateServer(serverId: string, draft: ServerDraft): Promise<boolean>;
  patchServer(serverId: string, changes: Partial<ServerDraft>): Promise<boolean>;
  deleteServer(serverId: string): Promise<boolean>;
  moveServer(serverId: string, targetIndex: number): Promise<boolean>;
  markConnected(serverId: string): Promise<boolean>;
}

export function createServersStore(
  services: Services,
  toastStore: StoreApi<ToastState>,
): StoreApi<ServersState> {
  const repository = new ServerRepository(services);

  return createStore((set, get) => {
    async function publishChange(change: Promise<void>): Promise<boolean> {
      const isSaved = await reportFailedWrite(toastStore, change);
      set({ servers: repository.servers });
      return isSaved;
    }

    return {
      status: "loading",
      servers: [],
      loadServers: () =>
        repository.loadServers().then(
          () => set({ status: "ready", servers: repository.servers }),
          () => set({ status: "unreadable" }),
        ),
      archiveUnreadableServers: () =>
        publishChange(repository.archiveUnreadableServers().then(get().loadServers)),
      loadDraft: (serverId) => repository.loadDraft(serverId),
      loadEditableDraft: (serverId) => repository.loadEditableDraft(serverId),
      addServers: (drafts) => publishChange(repository.addServers(drafts)),
      updateServer: (serverId, draft) => publishChange(repository.updateServer(serverId, draft)),
      patchServer: (serverId, changes) =>
        publishChange(
          repository
            .loadDraft(serverId)
            .then((draft) => repository.updateServer(serverId, { ...draft, ...changes })),
        ),
      deleteServer: (serverId) => publishChange(repository.deleteServer(serverId)),
      moveServer(serverId, targetIndex) {
        // The dropped row stays where it is while the order is saved, and returns if that fails.
        set({ servers: moveServerInList(get().servers, serverId, targetIndex) });
        return publishChange(repository.moveServer(serverId, targetIndex));
      },
      markConnected: (serverId) => publishChange(repository.markConnected(serverId)),
    };
  });
}
