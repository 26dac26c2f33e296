import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Icon, type IconName } from "./icon";
import { Caption, type Tone, Typography } from "./typography";

interface NoticeProps {
  icon: IconName;
  tone: Tone;
  title: string;
  detail?: string | null;
  hasChevron?: boolean;
  children?: ReactNode;
}

/** An icon beside a title and a line of detail. The caller supplies the card around it. */
export function Notice({
  icon,
  tone,
  title,
  detail,
  hasChevron,
  children,
}: NoticeProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <Icon name={icon} size={22} tone={tone} />
      <View className="flex-1">
        <Typography variant="heading">{title}</Typography>
        {detail ? <Caption>{detail}</Caption> : null}
        {children}
      </View>
      {hasChevron && <Icon name="chevron-forward" size={18} tone="muted" />}
    </View>
  );
}
