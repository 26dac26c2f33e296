import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Typography } from "@/components/ui/typography";
import { useSettings } from "@/hooks/use-stores";
import { getDurationSeverity } from "@/monitor/sessions/session";
import { formatDuration } from "@/utils/format";

interface DurationLabelProps {
  seconds: number | null;
  prefix?: string;
  /** The time since an idle session's last statement is no problem, however long. */
  isNeutral?: boolean;
}

/** The icon repeats the colour's meaning for those who cannot tell the colours apart. */
export function DurationLabel({
  seconds,
  prefix = "",
  isNeutral,
}: DurationLabelProps): ReactElement {
  const thresholds = useSettings();
  const tone = seconds === null || isNeutral ? "muted" : getDurationSeverity(seconds, thresholds);
  return (
    <View className="flex-row items-center gap-1">
      {tone === "warning" && <Icon name="warning" size={14} tone={tone} />}
      {tone === "critical" && <Icon name="alert-circle" size={15} tone={tone} />}
      <Typography variant="label" tone={tone} testID="duration">
        {prefix + formatDuration(seconds)}
      </Typography>
    </View>
  );
}
