import type { ReactElement } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Typography } from "@/components/ui/typography";
import { useMonitorState } from "@/hooks/use-monitor";
import { formatClockTime } from "@/utils/format";

export function RewindBanner({ className = "" }: { className?: string }): ReactElement | null {
  const takenAtMs = useMonitorState((state) => state.rewind?.snapshot.takenAtMs);
  const returnToLive = useMonitorState((state) => state.returnToLive);
  if (takenAtMs === undefined) return null;
  return (
    <View
      className={`flex-row flex-wrap items-center justify-between gap-2 bg-violet px-gutter py-1.5 ${className}`}
    >
      <View className="shrink">
        <Typography variant="label" tone="screen">
          As it was at {formatClockTime(takenAtMs)}
        </Typography>
        <Typography variant="small" tone="screen">
          Actions are off
        </Typography>
      </View>
      <Button label="Return to live" className="shrink" onPress={returnToLive} />
    </View>
  );
}
