import { type ReactElement, useState } from "react";
import DraggableFlatList from "react-native-draggable-flatlist";

import { Caption } from "@/components/ui/typography";
import { useBackButton } from "@/hooks/use-back-button";
import { useContentPadding } from "@/hooks/use-content-padding";
import { useServers } from "@/hooks/use-stores";
import type { Server } from "@/servers/server";

import { DeleteServerDialog } from "./delete-server-dialog";
import { EditableServerRow } from "./editable-server-row";

/** The list claims only vertical drags, which leaves horizontal ones to each row's swipe. */
const DRAG_ACTIVATION_DISTANCE = 6;

export function EditableServerList({ onDone }: { onDone(): void }): ReactElement {
  useBackButton(onDone);
  const servers = useServers((state) => state.servers);
  const moveServer = useServers((state) => state.moveServer);
  const padding = useContentPadding();
  const [serverToDelete, setServerToDelete] = useState<Server | null>(null);

  return (
    <>
      <Caption className="px-gutter pb-2">
        Tap to edit, drag the handle to reorder, swipe left to delete.
      </Caption>
      <DraggableFlatList
        data={servers}
        keyExtractor={(server) => server.id}
        activationDistance={DRAG_ACTIVATION_DISTANCE}
        windowSize={5}
        containerStyle={{ flex: 1 }}
        contentContainerStyle={padding}
        onDragEnd={({ data, to }) => data[to] && moveServer(data[to].id, to)}
        renderItem={({ item, getIndex, drag, isActive }) => (
          <EditableServerRow
            server={item}
            isDragging={isActive}
            onDragStart={drag}
            onMove={(offset) => moveServer(item.id, (getIndex() ?? 0) + offset)}
            onDelete={() => setServerToDelete(item)}
          />
        )}
      />
      {serverToDelete && (
        <DeleteServerDialog server={serverToDelete} onClose={() => setServerToDelete(null)} />
      )}
    </>
  );
}
