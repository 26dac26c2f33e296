import { createContext, type ReactElement, type ReactNode, use } from "react";
import { View } from "react-native";

import type { Palette } from "@/constants/theme";
import { usePalette } from "@/hooks/use-palette";

import { PaletteScope } from "./palette-scope";

const DIMMED_OPACITY = 0.68;
const IsDimmedContext = createContext(false);

interface DimmerProps {
  isDimmed: boolean;
  className?: string;
  children: ReactNode;
}

/** Every text colour becomes ink, the only one that still meets WCAG AA when faded. */
function removeColour(palette: Palette): Palette {
  const { ink, screen } = palette;
  return {
    ...palette,
    muted: ink,
    ok: ink,
    warning: ink,
    critical: ink,
    info: ink,
    violet: ink,
    accent: ink,
    destructive: ink,
    "on-fill": screen,
  };
}

/** Greys out content that is stale or unavailable. Nested dimmers fade only once. */
export function Dimmer({ isDimmed, className, children }: DimmerProps): ReactElement {
  const palette = usePalette();
  const isParentDimmed = use(IsDimmedContext);
  const fades = isDimmed && !isParentDimmed;
  return (
    <View
      className={className}
      style={{ opacity: fades ? DIMMED_OPACITY : 1 }}
      needsOffscreenAlphaCompositing={fades}
      testID={fades ? "dimmed" : undefined}
    >
      <PaletteScope className={className} palette={fades ? removeColour(palette) : palette}>
        <IsDimmedContext value={isDimmed || isParentDimmed}>{children}</IsDimmedContext>
      </PaletteScope>
    </View>
  );
}
