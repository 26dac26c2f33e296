import type { ReactElement } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { Icon, type IconName } from "@/components/ui/icon";
import { Caption, type Tone, Typography } from "@/components/ui/typography";
import { useStores } from "@/hooks/use-stores";
import type { CheckResult } from "@/monitor/check-server";
import { getEndpointKey, type Server } from "@/servers/server";
import { formatClockTime } from "@/utils/format";
import { formatRelativeTime } from "@/utils/relative-time";

/** An older result loses its colour and shows its age, so it cannot pass for a current one. */
const FRESH_RESULT_MS = 5 * 60_000;

const LEVELS: Record<CheckResult["level"], { icon: IconName; tone: Tone }> = {
  ok: { icon: "checkmark-circle", tone: "ok" },
  unseen: { icon: "eye-off", tone: "muted" },
  warning: { icon: "warning", tone: "warning" },
  critical: { icon: "alert-circle", tone: "critical" },
  failed: { icon: "cloud-offline", tone: "critical" },
};

export function CheckResultLine({
  server,
  nowMs,
}: {
  server: Server;
  nowMs: number;
}): ReactElement | null {
  const endpointKey = getEndpointKey(server);
  const result = useStore(useStores().checkStore, (state) => state.results[endpointKey]);
  if (!result) return null;
  if (result === "pending") return <Caption>Checking…</Caption>;

  const isFresh = nowMs - result.checkedAtMs < FRESH_RESULT_MS;
  const tone = isFresh ? LEVELS[result.level].tone : "muted";
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name={LEVELS[result.level].icon} size={15} tone={tone} />
      <Typography variant="small-strong" tone={tone} className="flex-1">
        {result.summary}
      </Typography>
      <Caption>
        {isFresh
          ? formatClockTime(result.checkedAtMs)
          : formatRelativeTime(result.checkedAtMs, nowMs)}
      </Caption>
    </View>
  );
}
