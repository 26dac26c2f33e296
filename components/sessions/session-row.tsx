import type { ReactElement } from "react";
import { View } from "react-native";

import { SqlText } from "@/components/sql/sql-text";
import { PressableCard } from "@/components/ui/card";
import { Caption, Typography } from "@/components/ui/typography";
import { useSnapshot } from "@/hooks/use-monitor";
import { usePressedValue } from "@/hooks/use-pressed-value";
import { formatWaitEvent, type Session } from "@/monitor/sessions/session";
import { formatCount, joinDetails } from "@/utils/format";

import { DurationLabel } from "./duration-label";
import { StateBadge } from "./state-badge";

interface SessionRowProps {
  session: Session;
  isSelected?: boolean;
  onOpen(session: Session): void;
}

export function SessionRow({ session, isSelected = false, onOpen }: SessionRowProps): ReactElement {
  const { pid, state, durationSec, preview, user, database, application, workerCount } = session;
  const pressHandlers = usePressedValue(session, onOpen);
  const blockedCount = useSnapshot(
    (snapshot) => snapshot.locks?.graph.countBlockedSessions(pid) ?? 0,
  );
  const activity = joinDetails([
    blockedCount > 0 && `blocks ${blockedCount}`,
    workerCount > 0 && formatCount(workerCount, "worker"),
    state === "active" && formatWaitEvent(session),
  ]);

  return (
    <PressableCard
      testID="session-row"
      className={`mb-2 border ${isSelected ? "border-info" : "border-card"}`}
      {...pressHandlers}
    >
      <View className="flex-row items-center gap-2">
        <Typography variant="heading">{pid}</Typography>
        <View className="flex-1 flex-row">
          <StateBadge state={state} />
        </View>
        <DurationLabel seconds={durationSec} isNeutral={state === "idle"} />
      </View>
      <View>
        <SqlText sql={preview || " "} numberOfLines={1} />
        <View className="flex-row flex-wrap justify-between gap-x-2 pt-0.5">
          <Caption className="shrink">{joinDetails([user, database, application])}</Caption>
          <Caption tone={blockedCount > 0 ? "critical" : "muted"} className="shrink">
            {activity}
          </Caption>
        </View>
      </View>
    </PressableCard>
  );
}

/** Stands in for a row that has scrolled into view before its page has arrived. */
export function PendingSessionRow(): ReactElement {
  return (
    <View className="mb-2 h-[100px] justify-center gap-3 rounded-xl bg-card p-card">
      <View className="h-3 w-1/3 rounded-full bg-raised" />
      <View className="h-3 w-5/6 rounded-full bg-raised" />
      <View className="h-3 w-1/2 rounded-full bg-raised" />
    </View>
  );
}
