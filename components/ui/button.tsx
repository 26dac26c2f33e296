import type { ReactElement } from "react";
import { ActivityIndicator, Pressable } from "react-native";

import { usePalette } from "@/hooks/use-palette";

import { Icon, type IconName } from "./icon";
import { type Tone, Typography } from "./typography";

const VARIANTS = {
  primary: { classes: "bg-accent", tone: "on-fill" },
  destructive: { classes: "bg-destructive", tone: "on-fill" },
  secondary: { classes: "bg-raised", tone: "ink" },
  outline: { classes: "border border-outline", tone: "ink" },
  "outline-destructive": { classes: "border border-critical", tone: "critical" },
} satisfies Record<string, { classes: string; tone: Tone }>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  /** Replaces the label for screen readers, where several buttons would otherwise share it. */
  accessibleName?: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  accessibleName,
  variant = "secondary",
  icon,
  isDisabled = false,
  isBusy = false,
  className = "",
}: ButtonProps): ReactElement {
  const palette = usePalette();
  const { classes, tone } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibleName ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={`min-h-touch flex-row items-center justify-center gap-1.5 rounded-lg px-3.5 py-2 active:opacity-70 ${classes} ${isDisabled ? "opacity-40" : ""} ${className}`}
    >
      {isBusy && <ActivityIndicator size="small" color={palette[tone]} aria-hidden />}
      {icon && !isBusy && <Icon name={icon} size={17} tone={tone} />}
      <Typography variant="label" tone={tone} className="shrink text-center">
        {label}
      </Typography>
    </Pressable>
  );
}

interface IconButtonProps {
  label: string;
  icon: IconName;
  onPress(): void;
  className?: string;
}

export function IconButton({
  label,
  icon,
  onPress,
  className = "",
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className={`h-touch w-touch items-center justify-center rounded-lg active:opacity-60 ${className}`}
    >
      <Icon name={icon} size={22} />
    </Pressable>
  );
}
