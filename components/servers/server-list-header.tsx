import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { IconButton } from "@/components/ui/button";
import { Typography } from "@/components/ui/typography";
import { useAppNavigation } from "@/hooks/use-app-navigation";

/** The toolbar wraps under the title on a narrow screen or with large text. */
export function ServerListHeader({ children }: { children: ReactNode }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <View className="min-h-[60px] flex-row flex-wrap items-center justify-between gap-2 py-2 pl-gutter pr-2.5">
      <Typography variant="title" role="heading">
        Servers
      </Typography>
      <View className="shrink flex-row flex-wrap items-center gap-1.5">
        {children}
        <IconButton
          label="Settings"
          icon="settings-outline"
          onPress={() => navigation.navigate("Settings")}
        />
      </View>
    </View>
  );
}
