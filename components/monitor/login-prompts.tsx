import type { ReactElement } from "react";

import { CertificateSheet } from "@/components/connection/certificate-sheet";
import { CredentialsDialog } from "@/components/connection/credentials-dialog";
import { needsCredentials } from "@/hooks/use-connection-problem";
import { useMonitorState, useOpenMonitor } from "@/hooks/use-monitor";
import { useServers } from "@/hooks/use-stores";
import type { ServerDraft } from "@/servers/server";

/** Asks for what a refused login needs, saves the answer and connects again. */
export function LoginPrompts(): ReactElement | null {
  const { server, monitor } = useOpenMonitor();
  const patchServer = useServers((state) => state.patchServer);
  const error = useMonitorState((state) =>
    state.lastError === state.dismissedError ? null : state.lastError,
  );
  const setDismissedError = useMonitorState((state) => state.setDismissedError);
  if (!error) return null;

  async function saveAndRetry(changes: Partial<ServerDraft>): Promise<void> {
    if (await patchServer(server.id, changes)) monitor.retry();
  }

  const handlers = { onResolve: saveAndRetry, onDismiss: () => setDismissedError(error) };
  return needsCredentials(error) ? (
    <CredentialsDialog
      server={server}
      refusal={error.kind === "wrong-password" ? error.message : null}
      {...handlers}
    />
  ) : (
    <CertificateSheet error={error} tlsMode={server.tlsMode} {...handlers} />
  );
}
