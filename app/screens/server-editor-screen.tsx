import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { ReactElement } from "react";

import { ServerEditor } from "@/components/editor/server-editor";
import { LoadingState } from "@/components/ui/empty-state";
import type { RootRoutes } from "@/hooks/use-app-navigation";
import { useServerDraft } from "@/hooks/use-server-draft";
import { useServers } from "@/hooks/use-stores";

export function ServerEditorScreen({
  route,
}: NativeStackScreenProps<RootRoutes, "ServerEditor">): ReactElement {
  const server = useServers((state) =>
    state.servers.find(({ id }) => id === route.params.serverId),
  );
  const draft = useServerDraft(server);
  return draft ? (
    <ServerEditor server={server} initialDraft={draft} />
  ) : (
    <LoadingState label="Reading the saved login…" />
  );
}
