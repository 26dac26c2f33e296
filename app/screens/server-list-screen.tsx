import { useFocusEffect } from "@react-navigation/native";
import { type ReactElement, useCallback, useState } from "react";

import { AddServerButtons } from "@/components/servers/add-server-buttons";
import { EditableServerList } from "@/components/servers/editable-server-list";
import { ServerList } from "@/components/servers/server-list";
import { ServerListHeader } from "@/components/servers/server-list-header";
import { UnreadableServers } from "@/components/servers/unreadable-servers";
import { UnreadableSettings } from "@/components/settings/unreadable-settings";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen, ScrollBody } from "@/components/ui/screen";
import { useServers } from "@/hooks/use-stores";

export function ServerListScreen(): ReactElement {
  const isUnreadable = useServers((state) => state.status === "unreadable");
  const hasServers = useServers((state) => state.servers.length > 0);
  const [isEditing, setIsEditing] = useState(false);
  useFocusEffect(useCallback(() => () => setIsEditing(false), []));

  return (
    <Screen>
      <ServerListHeader>
        {hasServers && !isEditing && <AddServerButtons />}
        {hasServers && (
          <Button
            label={isEditing ? "Done" : "Edit"}
            variant={isEditing ? "primary" : "secondary"}
            onPress={() => setIsEditing(!isEditing)}
          />
        )}
      </ServerListHeader>
      <UnreadableSettings />
      {isUnreadable && <UnreadableServers />}
      {hasServers &&
        (isEditing ? <EditableServerList onDone={() => setIsEditing(false)} /> : <ServerList />)}
      {!hasServers && !isUnreadable && (
        <ScrollBody>
          <EmptyState
            icon="server"
            title="No servers yet"
            message="Add a PostgreSQL server, or import several from a pg_service.conf file."
          >
            <AddServerButtons isProminent />
          </EmptyState>
        </ScrollBody>
      )}
    </Screen>
  );
}
