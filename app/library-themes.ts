import { DarkTheme, DefaultTheme, type Theme } from "@react-navigation/native";
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from "react-native-paper";

import { type ColourScheme, FONT_FAMILIES, PALETTES } from "@/constants/theme";

export function createNavigationTheme(scheme: ColourScheme): Theme {
  const { accent, screen, ink, line, critical } = PALETTES[scheme];
  return {
    ...(scheme === "dark" ? DarkTheme : DefaultTheme),
    colors: {
      primary: accent,
      background: screen,
      card: screen,
      text: ink,
      border: line,
      notification: critical,
    },
  };
}

export function createPaperTheme(scheme: ColourScheme): MD3Theme {
  const baseTheme = scheme === "dark" ? MD3DarkTheme : MD3LightTheme;
  const { accent, screen, ink, scrim } = PALETTES[scheme];
  return {
    ...baseTheme,
    fonts: configureFonts({ config: { fontFamily: FONT_FAMILIES.strong, fontWeight: "normal" } }),
    colors: {
      ...baseTheme.colors,
      primary: accent,
      inverseSurface: ink,
      backdrop: scrim,
      elevation: { ...baseTheme.colors.elevation, level3: screen },
    },
  };
}
