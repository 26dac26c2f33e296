import { useEffect, useState } from "react";

import { getServerFields, type Server, type ServerDraft } from "@/servers/server";
import { NEW_SERVER_DRAFT } from "@/servers/server-form";

import { usePresentToast, useServers } from "./use-stores";

/** The editor's starting values. Null while the password and CA bundle are being read. */
export function useServerDraft(server: Server | undefined): ServerDraft | null {
  const loadDraft = useServers((state) => state.loadDraft);
  const presentToast = usePresentToast();
  const [initialServer] = useState(server);
  const [draft, setDraft] = useState(server ? null : NEW_SERVER_DRAFT);

  useEffect(() => {
    if (!initialServer) return;
    loadDraft(initialServer.id).then(setDraft, () => {
      setDraft({ ...getServerFields(initialServer), password: null, caBundlePem: null });
      presentToast({
        message: "The saved login could not be read",
        detail: "Enter the password and any CA bundle again.",
        isFailure: true,
      });
    });
  }, [initialServer, loadDraft, presentToast]);

  return draft;
}
