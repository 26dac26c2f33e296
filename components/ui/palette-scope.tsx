import { vars } from "nativewind";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import type { Palette } from "@/constants/theme";
import { PaletteContext } from "@/hooks/use-palette";

interface PaletteScopeProps {
  palette: Palette;
  className?: string;
  children: ReactNode;
}

/** Gives the colour tokens their values, for class names and for `usePalette`. */
export function PaletteScope({ palette, className, children }: PaletteScopeProps): ReactElement {
  const variables = Object.entries(palette).map(([token, colour]) => [`--${token}`, colour]);
  return (
    <PaletteContext value={palette}>
      <View className={className} style={vars(Object.fromEntries(variables))}>
        {children}
      </View>
    </PaletteContext>
  );
}
