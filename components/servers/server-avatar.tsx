import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { resolveServerColour, resolveServerIcon } from "@/constants/server-appearance";
import { getTint } from "@/constants/theme";
import { useColourScheme } from "@/hooks/use-palette";
import type { Server } from "@/servers/server";

export function ServerAvatar({ colour, icon }: Pick<Server, "colour" | "icon">): ReactElement {
  const resolvedColour = resolveServerColour(colour, useColourScheme());
  return (
    <View
      className="h-touch w-touch items-center justify-center rounded-[10px]"
      style={{ backgroundColor: getTint(resolvedColour) }}
    >
      <Icon name={resolveServerIcon(icon)} size={22} colour={resolvedColour} />
    </View>
  );
}
