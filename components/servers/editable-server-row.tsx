import { type ReactElement, useState } from "react";
import { Pressable, View } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";

import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import type { Server } from "@/servers/server";

import { ServerSummary } from "./server-row";

const ACCESSIBILITY_ACTIONS = [
  { name: "moveUp", label: "Move up" },
  { name: "moveDown", label: "Move down" },
  { name: "delete", label: "Delete" },
];

interface EditableServerRowProps {
  server: Server;
  isDragging: boolean;
  onDragStart(): void;
  onMove(offset: number): void;
  onDelete(): void;
}

export function EditableServerRow({
  server,
  isDragging,
  onDragStart,
  onMove,
  onDelete,
}: EditableServerRowProps): ReactElement {
  const navigation = useAppNavigation();
  const [isSwiped, setIsSwiped] = useState(false);

  function handleAccessibilityAction(actionName: string): void {
    if (actionName === "delete") onDelete();
    else onMove(actionName === "moveUp" ? -1 : 1);
  }

  return (
    <View className="pb-2">
      <Swipeable
        overshootRight={false}
        onSwipeableOpenStartDrag={() => setIsSwiped(true)}
        onSwipeableClose={() => setIsSwiped(false)}
        renderRightActions={(_progress, _translation, swipeable) => (
          <View aria-hidden={!isSwiped} className="pl-2">
            <Button
              label="Delete"
              icon="trash"
              variant="destructive"
              isDisabled={!isSwiped}
              className="grow"
              onPress={() => {
                swipeable.close();
                onDelete();
              }}
            />
          </View>
        )}
      >
        <View className={`flex-row rounded-xl ${isDragging ? "bg-raised" : "bg-card"}`}>
          <Pressable
            role="button"
            accessibilityHint="Opens the editor"
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={(event) =>
              handleAccessibilityAction(event.nativeEvent.actionName)
            }
            // The release that ends a swipe would otherwise count as a press.
            onPress={() =>
              !isSwiped && navigation.navigate("ServerEditor", { serverId: server.id })
            }
            className="flex-1 py-card pl-card active:opacity-70"
          >
            <ServerSummary server={server} />
          </Pressable>
          <Pressable
            accessible={false}
            tabIndex={-1}
            testID="drag-handle"
            onPressIn={onDragStart}
            className="w-14 items-center justify-center"
          >
            <Icon name="reorder-three" size={26} tone="muted" />
          </Pressable>
        </View>
      </Swipeable>
    </View>
  );
}
