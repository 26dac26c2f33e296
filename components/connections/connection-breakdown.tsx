import { FlashList } from "@shopify/flash-list";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { SubjectLimitation } from "@/components/monitor/limitation-notice";
import { HiddenSessionsCard } from "@/components/sessions/hidden-sessions-card";
import { CardHeader, PressableCard } from "@/components/ui/card";
import { Dimmer } from "@/components/ui/dimmer";
import { LoadingState } from "@/components/ui/empty-state";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { StackedBar } from "@/components/ui/stacked-bar";
import { Caption, Typography } from "@/components/ui/typography";
import { type MonitorRoutes, useAppNavigation } from "@/hooks/use-app-navigation";
import { useContentPadding } from "@/hooks/use-content-padding";
import { useMonitorState, useScreenRequest, useSnapshot } from "@/hooks/use-monitor";
import { usePressedValue } from "@/hooks/use-pressed-value";
import {
  formatGroupName,
  type GroupDimension,
  MAX_GROUPS,
} from "@/monitor/sessions/connection-groups";
import type { StateCounts } from "@/monitor/sessions/session-counts";
import { formatInteger, joinDetails } from "@/utils/format";

import { listStateSegments } from "./state-segments";

const DIMENSION_LABELS: Record<GroupDimension, string> = {
  application: "App",
  user: "User",
  database: "Database",
  client: "Client",
};

interface GroupCardProps {
  route: MonitorRoutes["ConnectionGroup"];
  counts: StateCounts;
}

function GroupCard({ route, counts }: GroupCardProps): ReactElement {
  const navigation = useAppNavigation();
  const connectionLimit = useSnapshot((snapshot) => snapshot.server.connectionLimit);
  const pressHandlers = usePressedValue(route, (pressed) =>
    navigation.navigate("ConnectionGroup", pressed),
  );
  const segments = listStateSegments(counts);
  return (
    <PressableCard className="mb-2" {...pressHandlers}>
      <CardHeader title={route.title} hasChevron>
        <Typography variant="heading">
          {formatInteger(counts.total)}
          {route.group === null && ` of ${formatInteger(connectionLimit)}`}
        </Typography>
      </CardHeader>
      <StackedBar segments={segments} capacity={connectionLimit} />
      <Caption>
        {joinDetails(
          segments.map(
            ({ label, value }) => value > 0 && `${formatInteger(value)} ${label.toLowerCase()}`,
          ),
        )}
      </Caption>
    </PressableCard>
  );
}

export function ConnectionBreakdown(): ReactElement {
  const padding = useContentPadding();
  const [dimension, setDimension] = useState<GroupDimension>("application");
  useScreenRequest("connectionGroups", dimension);
  const counts = useSnapshot((snapshot) => snapshot.activity?.counts);
  const part = useMonitorState((state) => state.parts.connectionGroups);
  const groups = part?.value.dimension === dimension ? part.value.groups : undefined;

  return (
    <FlashList
      data={groups ?? []}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={padding}
      renderItem={({ item }) => (
        <Dimmer isDimmed={!part?.isCurrent}>
          <GroupCard
            route={{
              group: { dimension, key: item.key },
              title: formatGroupName(dimension, item.name),
            }}
            counts={item}
          />
        </Dimmer>
      )}
      ListHeaderComponent={
        <>
          {counts && <GroupCard route={{ group: null, title: "All sessions" }} counts={counts} />}
          <View className="gap-2 pb-2">
            <SubjectLimitation subject="activity" />
            <SegmentedControl
              label="Group by"
              options={DIMENSION_LABELS}
              value={dimension}
              onSelect={setDimension}
            />
          </View>
        </>
      }
      ListEmptyComponent={
        groups || !counts ? null : <LoadingState label="Waiting for connections…" />
      }
      ListFooterComponent={
        <View className="gap-2">
          {groups?.length === MAX_GROUPS && (
            <Caption>
              These are the {MAX_GROUPS} largest groups. Search All sessions for the rest.
            </Caption>
          )}
          <HiddenSessionsCard />
        </View>
      }
    />
  );
}
