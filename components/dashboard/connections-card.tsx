import type { ReactElement } from "react";
import { View } from "react-native";

import { listStateSegments } from "@/components/connections/state-segments";
import { SubjectLimitation } from "@/components/monitor/limitation-notice";
import { CardHeader, PressableCard } from "@/components/ui/card";
import { StackedBar } from "@/components/ui/stacked-bar";
import { Caption, Typography } from "@/components/ui/typography";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useIsRewound, useSnapshot } from "@/hooks/use-monitor";
import { formatInteger } from "@/utils/format";

export function ConnectionsCard(): ReactElement {
  const navigation = useAppNavigation();
  const counts = useSnapshot((snapshot) => snapshot.activity?.counts);
  const connectionLimit = useSnapshot((snapshot) => snapshot.server.connectionLimit);
  const isRewound = useIsRewound();
  if (!counts) return <SubjectLimitation subject="activity" title="Connections" />;

  const segments = listStateSegments(counts);
  const usage = (
    <>
      <Typography variant="small-strong" testID="connections-total">
        {formatInteger(counts.total)}
      </Typography>{" "}
      of {formatInteger(connectionLimit)}
    </>
  );
  return (
    <PressableCard
      className="grow justify-between"
      disabled={isRewound}
      onPress={() => navigation.navigate("Connections")}
    >
      <CardHeader title="Connections" dotTone="info" note={usage} hasChevron={!isRewound} />
      <StackedBar segments={segments} capacity={connectionLimit} />
      <View className="flex-row flex-wrap justify-between gap-x-3">
        {segments.map(({ label, tone, value }) => (
          <View key={label}>
            <Typography variant="title" tone={tone}>
              {formatInteger(value)}
            </Typography>
            <Caption>{label}</Caption>
          </View>
        ))}
      </View>
    </PressableCard>
  );
}
