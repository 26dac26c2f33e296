import type { ReactElement } from "react";
import { View } from "react-native";

import { getTint } from "@/constants/theme";
import { usePalette } from "@/hooks/use-palette";

import { Dot } from "./card";
import { type Tone, Typography } from "./typography";

interface BadgeProps {
  label: string;
  tone: Tone;
  hasDot?: boolean;
  testID?: string;
}

/** A read-only chip. Paper's Chip is a button with its own animation, too heavy for every row. */
export function Badge({ label, tone, hasDot, testID }: BadgeProps): ReactElement {
  const palette = usePalette();
  return (
    <View
      className="shrink flex-row items-center gap-1.5 rounded-md px-2 py-1"
      style={{ backgroundColor: getTint(palette[tone]) }}
    >
      {hasDot && <Dot tone={tone} />}
      <Typography variant="small-strong" tone={tone} className="shrink" testID={testID}>
        {label}
      </Typography>
    </View>
  );
}
