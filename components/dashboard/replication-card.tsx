import type { ReactElement } from "react";

import { HEALTH_TONES } from "@/components/replication/stream-card";
import { CardHeader, PressableCard } from "@/components/ui/card";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useSnapshot } from "@/hooks/use-monitor";
import {
  formatReplicationSummary,
  getWorstHealth,
} from "@/monitor/replication/replication-summary";

export function ReplicationCard(): ReactElement {
  const navigation = useAppNavigation();
  const summary = useSnapshot(formatReplicationSummary);
  const health = useSnapshot(getWorstHealth);
  return (
    <PressableCard
      className="grow"
      onPress={() => navigation.navigate("Tabs", { screen: "Replication" })}
    >
      <CardHeader
        title="Replication"
        dotTone={health ? HEALTH_TONES[health] : "muted"}
        note={summary}
        hasChevron
      />
    </PressableCard>
  );
}
