import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { Chip } from "react-native-paper";

import { usePalette } from "@/hooks/use-palette";

import { Icon } from "./icon";

interface FilterChipProps {
  label: string;
  isSelected: boolean;
  onToggle(): void;
}

/** Paper's Chip is 32 pt tall and reports no checked state, so the control lies over it. */
export function FilterChip({ label, isSelected, onToggle }: FilterChipProps): ReactElement {
  const palette = usePalette();
  const tone = isSelected ? "screen" : "ink";
  return (
    <View className="-my-1 min-h-touch shrink justify-center">
      <View aria-hidden>
        <Chip
          compact
          icon={() => (
            <Icon name={isSelected ? "checkmark" : "funnel-outline"} size={15} tone={tone} />
          )}
          style={{ backgroundColor: palette[isSelected ? "ink" : "raised"] }}
          textStyle={{ color: palette[tone] }}
        >
          {label}
        </Chip>
      </View>
      <Pressable
        role="checkbox"
        aria-label={label}
        aria-checked={isSelected}
        onPress={onToggle}
        className="absolute inset-0 rounded-lg active:border active:border-outline"
      />
    </View>
  );
}
