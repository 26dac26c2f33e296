import type { ReactElement } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { Caption } from "@/components/ui/typography";
import { useConnectionProblem } from "@/hooks/use-connection-problem";
import { useCurrentTime } from "@/hooks/use-current-time";
import { useMonitorState } from "@/hooks/use-monitor";
import { formatAge } from "@/utils/format";

function DataAge(): ReactElement {
  const takenAtMs = useMonitorState((state) => state.snapshot?.takenAtMs ?? 0);
  const nowMs = useCurrentTime(1000);
  return <Caption>Showing data from {formatAge((nowMs - takenAtMs) / 1000)} ago</Caption>;
}

/** Says why the data on screen is not live, and how old it is. */
export function StatusBanner(): ReactElement | null {
  const status = useMonitorState((state) => state.status);
  const hasData = useMonitorState((state) => state.snapshot !== null);
  const problem = useConnectionProblem();
  if (status === "live" || !hasData) return null;

  const waitingTitle = status === "paused" ? "Polling is paused" : "Waiting for the server";
  return (
    <View className="mx-gutter mb-2 flex-row flex-wrap items-center gap-2 rounded-xl bg-raised px-card py-2">
      <View className="min-w-[150px] flex-1">
        <Notice
          icon={problem ? "cloud-offline" : "time"}
          tone={problem?.needsOperator ? "critical" : "warning"}
          title={problem?.title ?? waitingTitle}
          detail={problem?.needsOperator ? problem.hint : null}
        >
          <DataAge />
        </Notice>
      </View>
      {problem?.action && <Button variant="outline" {...problem.action} />}
    </View>
  );
}
