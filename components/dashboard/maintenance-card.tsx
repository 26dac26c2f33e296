import type { ReactElement } from "react";

import { CardHeader, PressableCard } from "@/components/ui/card";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useSnapshot } from "@/hooks/use-monitor";
import { getHeadroomRatio, isFreezeOverdue } from "@/monitor/maintenance/wraparound";
import type { Snapshot } from "@/monitor/snapshot";
import { formatPercent, joinDetails } from "@/utils/format";

function formatSummary({
  vacuums = [],
  indexBuilds = [],
  wraparound,
  limitations,
}: Snapshot): string {
  const taskCount = vacuums.length + indexBuilds.length;
  return joinDetails([
    taskCount > 0 && `${taskCount} running`,
    wraparound
      ? `${formatPercent(getHeadroomRatio(wraparound))} XID headroom`
      : limitations.wraparound?.title,
  ]);
}

export function MaintenanceCard(): ReactElement {
  const navigation = useAppNavigation();
  const summary = useSnapshot(formatSummary);
  const isOverdue = useSnapshot(({ wraparound }) => wraparound && isFreezeOverdue(wraparound));
  return (
    <PressableCard className="grow" onPress={() => navigation.navigate("Maintenance")}>
      <CardHeader
        title="Maintenance"
        dotTone={isOverdue ? "warning" : "muted"}
        note={summary}
        hasChevron
      />
    </PressableCard>
  );
}
