import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { Icon, type IconName } from "@/components/ui/icon";
import { Typography } from "@/components/ui/typography";
import { useWindowClass } from "@/hooks/use-window-class";

import { RewindBanner } from "./rewind-banner";

const TAB_ICONS: Record<string, IconName> = {
  Dashboard: "pulse",
  Queries: "list",
  Locks: "lock-closed-outline",
  Replication: "git-network-outline",
  Load: "bar-chart-outline",
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { isWide } = useWindowClass();
  return (
    <>
      <RewindBanner />
      <View
        role="tablist"
        className="flex-row bg-raised px-1"
        style={{ paddingBottom: insets.bottom }}
      >
        {state.routes.map(({ key, name }, index) => {
          const isSelected = index === state.index;
          return (
            <Pressable
              key={key}
              role="tab"
              aria-label={name}
              aria-selected={isSelected}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={name}
              onPress={() => navigation.navigate(name)}
              className={`min-h-touch grow items-center justify-center py-2 active:opacity-70 ${isWide ? "flex-row gap-2" : "gap-0.5"}`}
            >
              <View
                className={`h-8 w-touch items-center justify-center rounded-lg ${isSelected ? "bg-ink" : "bg-raised"}`}
              >
                <Icon name={TAB_ICONS[name] ?? "ellipse"} tone={isSelected ? "screen" : "muted"} />
              </View>
              {/* Five labels share the width, so they keep their size, as in the system tab bars. */}
              <Typography
                variant="small-strong"
                tone={isSelected ? "ink" : "muted"}
                maxFontSizeMultiplier={1}
              >
                {name}
              </Typography>
            </Pressable>
          );
        })}
      </View>
    </>
  );
}
