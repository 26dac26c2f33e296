import Ionicons from "@expo/vector-icons/Ionicons";
import type { ComponentProps, ReactElement } from "react";

import type { ColourToken } from "@/constants/theme";
import { usePalette } from "@/hooks/use-palette";

export type IconName = ComponentProps<typeof Ionicons>["name"];

interface IconProps {
  name: IconName;
  size?: number;
  tone?: ColourToken;
  /** Overrides `tone`, for a server's own colour. */
  colour?: string;
}

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, tone = "ink", colour }: IconProps): ReactElement {
  const palette = usePalette();
  return <Ionicons name={name} size={size} color={colour ?? palette[tone]} aria-hidden />;
}
