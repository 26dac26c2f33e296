import type { ReactElement } from "react";

import { ActionDialog } from "@/components/ui/action-dialog";
import { Typography } from "@/components/ui/typography";
import { useServers } from "@/hooks/use-stores";
import type { Server } from "@/servers/server";
import { playHaptic } from "@/utils/haptics";

interface DeleteServerDialogProps {
  server: Server;
  onClose(isDeleted: boolean): void;
}

export function DeleteServerDialog({ server, onClose }: DeleteServerDialogProps): ReactElement {
  const deleteServer = useServers((state) => state.deleteServer);

  async function confirmDeletion(): Promise<void> {
    playHaptic("Warning");
    onClose(await deleteServer(server.id));
  }

  return (
    <ActionDialog
      title={`Delete ${server.name}?`}
      action={{ label: "Delete server", variant: "destructive", onPress: confirmDeletion }}
      dismissLabel="Keep server"
      onDismiss={() => onClose(false)}
    >
      <Typography tone="muted">
        This removes the entry and its password from this device. The database is not affected.
      </Typography>
    </ActionDialog>
  );
}
