import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { Switch } from "react-native-paper";

import { Caption, Typography } from "./typography";

interface SwitchRowProps {
  label: string;
  description: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the touch target. Screen readers get the switch itself. */
export function SwitchRow({ label, description, isOn, onChange }: SwitchRowProps): ReactElement {
  return (
    <View className="flex-row items-center rounded-xl bg-card pr-card">
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!isOn)}
        className="flex-1 gap-0.5 p-card active:opacity-70"
      >
        <Typography variant="label">{label}</Typography>
        <Caption>{description}</Caption>
      </Pressable>
      <Switch aria-label={label} value={isOn} onValueChange={onChange} />
    </View>
  );
}
