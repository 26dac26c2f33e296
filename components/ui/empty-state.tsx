import type { ReactElement, ReactNode } from "react";
import { ActivityIndicator, View } from "react-native";
import Svg, { Circle, Rect } from "react-native-svg";

import { getTint } from "@/constants/theme";
import { usePalette } from "@/hooks/use-palette";
import { useWindowClass } from "@/hooks/use-window-class";

import { Icon, type IconName } from "./icon";
import { type Tone, Typography } from "./typography";

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** What to do next. */
  children?: ReactNode;
}

function Illustration({ icon, tone }: { icon: IconName; tone: Tone }): ReactElement {
  const palette = usePalette();
  return (
    <View className="h-[112px] w-[184px]" aria-hidden>
      <Svg width={184} height={112}>
        <Circle cx={92} cy={56} r={56} fill={getTint(palette[tone])} />
        <Rect x={24} y={16} width={136} height={80} rx={10} fill={palette.raised} />
        <Rect
          x={1}
          y={26}
          width={182}
          height={60}
          rx={12}
          fill={palette.card}
          stroke={palette.line}
        />
        <Rect x={12} y={36} width={40} height={40} rx={10} fill={getTint(palette[tone])} />
        <Rect x={64} y={44} width={84} height={8} rx={4} fill={palette.outline} />
        <Rect x={64} y={60} width={56} height={8} rx={4} fill={palette.line} />
      </Svg>
      <View className="absolute left-3 top-9 h-10 w-10 items-center justify-center">
        <Icon name={icon} size={22} tone={tone} />
      </View>
    </View>
  );
}

export function EmptyState({
  icon,
  tone = "info",
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  const { isShort } = useWindowClass();
  return (
    <View className="w-full max-w-[400px] grow items-center justify-center gap-2 self-center py-4">
      {!isShort && <Illustration icon={icon} tone={tone} />}
      <Typography variant="title" role="heading" className="pt-3 text-center">
        {title}
      </Typography>
      <Typography tone="muted" className="text-center">
        {message}
      </Typography>
      <View className="gap-2 self-stretch pt-3">{children}</View>
    </View>
  );
}

export function LoadingState({ label }: { label: string }): ReactElement {
  const palette = usePalette();
  return (
    <View className="grow items-center justify-center gap-3 py-10">
      <ActivityIndicator color={palette.muted} aria-hidden />
      <Typography tone="muted" className="text-center">
        {label}
      </Typography>
    </View>
  );
}
