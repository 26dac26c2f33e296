import type { ReactElement } from "react";
import { View } from "react-native";

import type { ColourToken } from "@/constants/theme";
import { usePalette } from "@/hooks/use-palette";

interface StackedBarProps {
  segments: { tone: ColourToken; value: number }[];
  /** The value that fills the bar. */
  capacity: number;
}

/** Decorative: the same numbers stand beside it as text. */
export function StackedBar({ segments, capacity }: StackedBarProps): ReactElement {
  const palette = usePalette();
  const total = Math.max(
    capacity,
    segments.reduce((sum, { value }) => sum + value, 0),
  );
  return (
    <View aria-hidden className="h-2 flex-row gap-px overflow-hidden rounded-full bg-raised">
      {segments
        .filter(({ value }) => value > 0)
        .map(({ tone, value }) => (
          <View
            key={tone}
            className="min-w-[3px] shrink"
            style={{ width: `${(100 * value) / total}%`, backgroundColor: palette[tone] }}
          />
        ))}
    </View>
  );
}
