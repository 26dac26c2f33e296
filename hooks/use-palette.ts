import { createContext, use } from "react";
import { useColorScheme } from "react-native";

import { type ColourScheme, type Palette, PALETTES } from "@/constants/theme";

import { useSettings } from "./use-stores";

export const PaletteContext = createContext<Palette>(PALETTES.dark);

/** Colour values, for the places that a class name cannot reach. */
export function usePalette(): Palette {
  return use(PaletteContext);
}

export function useColourScheme(): ColourScheme {
  const { theme } = useSettings();
  const systemScheme = useColorScheme();
  if (theme !== "system") return theme;
  return systemScheme === "dark" ? "dark" : "light";
}
