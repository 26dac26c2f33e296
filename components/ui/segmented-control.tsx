import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { Icon, type IconName } from "./icon";
import { Typography } from "./typography";

interface SegmentedControlProps<Value extends string> {
  label: string;
  /** Each value's label, in display order. */
  options: Record<Value, string>;
  value: Value;
  /** Also called when the selected segment is pressed again. */
  onSelect(value: NoInfer<Value>): void;
  selectedIcon?: IconName;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onSelect,
  selectedIcon,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-lg border border-line px-0.5"
    >
      {(Object.keys(options) as Value[]).map((option) => {
        const isSelected = option === value;
        return (
          <Pressable
            key={option}
            role="radio"
            aria-label={options[option]}
            aria-checked={isSelected}
            onPress={() => onSelect(option)}
            className="min-h-touch min-w-touch grow px-0.5 py-1 active:opacity-70"
          >
            <View
              className={`grow flex-row items-center justify-center gap-1 rounded-md px-1 ${isSelected ? "bg-ink" : "bg-screen"}`}
            >
              <Typography variant="label" tone={isSelected ? "screen" : "muted"}>
                {options[option]}
              </Typography>
              {isSelected && selectedIcon && <Icon name={selectedIcon} size={14} tone="screen" />}
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
