import { useEffect, useState } from "react";

import type { Server, ServerDraft } from "@/servers/server";
import { NEW_SERVER_DRAFT } from "@/servers/server-form";

import { usePresentToast, useServers } from "./use-stores";

/** The editor's starting values. Null while the password and CA bundle are being read. */
export function useServerDraft(server: Server | undefined): ServerDraft | null {
  const loadEditableDraft = useServers((state) => state.loadEditableDraft);
  const presentToast = usePresentToast();
  const [initialServer] = useState(server);
  const [draft, setDraft] = useState(server ? null : NEW_SERVER_DRAFT);

  useEffect(() => {
    if (!initialServer) return;
    void loadEditableDraft(initialServer.id).then((result) => {
      setDraft(result.draft);
      if (result.isComplete) return;
      presentToast({
        message: "Part of the saved login could not be read",
        detail: "Check the password and the CA bundle before you save.",
        isFailure: true,
      });
    });
  }, [initialServer, loadEditableDraft, presentToast]);

  return draft;
}
