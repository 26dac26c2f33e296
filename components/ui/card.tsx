import type { ReactElement, ReactNode } from "react";
import { Pressable, type PressableProps, View, type ViewProps } from "react-native";

import type { ColourToken } from "@/constants/theme";
import { usePalette } from "@/hooks/use-palette";

import { Icon } from "./icon";
import { Caption, Typography } from "./typography";

const CARD_CLASSES = "gap-2 rounded-xl bg-card p-card";

export function Card({ className = "", ...viewProps }: ViewProps): ReactElement {
  return <View className={`${CARD_CLASSES} ${className}`} {...viewProps} />;
}

export function PressableCard({ className = "", ...pressableProps }: PressableProps): ReactElement {
  return (
    <Pressable
      role="button"
      className={`${CARD_CLASSES} active:opacity-70 ${className}`}
      {...pressableProps}
    />
  );
}

export function Dot({ tone }: { tone: ColourToken }): ReactElement {
  const palette = usePalette();
  return <View className="h-2 w-2 rounded-full" style={{ backgroundColor: palette[tone] }} />;
}

interface CardHeaderProps {
  title: string;
  dotTone?: ColourToken;
  note?: ReactNode;
  hasChevron?: boolean;
  children?: ReactNode;
}

export function CardHeader({
  title,
  dotTone,
  note,
  hasChevron,
  children,
}: CardHeaderProps): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      {dotTone && <Dot tone={dotTone} />}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
        <Typography variant="heading" className="shrink">
          {title}
        </Typography>
        {note !== undefined && <Caption className="shrink">{note}</Caption>}
      </View>
      {children}
      {hasChevron && <Icon name="chevron-forward" size={16} tone="muted" />}
    </View>
  );
}
