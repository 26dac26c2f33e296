import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { use } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { GUTTER } from "@/constants/theme";

/** Padding for scrolling content that clears the home indicator, unless a tab bar already does. */
export function useContentPadding(): { paddingHorizontal: number; paddingBottom: number } {
  const { bottom } = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  return { paddingHorizontal: GUTTER, paddingBottom: GUTTER + (isAboveTabBar ? 0 : bottom) };
}
