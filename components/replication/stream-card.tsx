import type { ReactElement } from "react";
import { View } from "react-native";

import { type ChartSeries, HistoryChart } from "@/components/charts/history-chart";
import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { Card, CardHeader } from "@/components/ui/card";
import { Caption, type Tone, Typography } from "@/components/ui/typography";
import { useIsRewound, useOpenMonitor } from "@/hooks/use-monitor";
import {
  formatLag,
  getStreamName,
  type ReplicaStream,
  type StreamHealth,
} from "@/monitor/replication/replica-stream";
import { formatBytes, formatClockTime, joinDetails, MISSING_VALUE } from "@/utils/format";

export const HEALTH_TONES: Record<StreamHealth, Tone> = {
  ok: "ok",
  lagging: "warning",
  down: "critical",
};

const MIN_CHART_PEAK_BYTES = 256 * 1024;

export function StreamCard({ stream }: { stream: ReplicaStream }): ReactElement {
  const { monitor } = useOpenMonitor();
  const isRewound = useIsRewound();
  const { key, health, clientAddr, state, syncState, sentLsn, replayLsn, vanishedAtUs } = stream;
  const series: ChartSeries = {
    tone: HEALTH_TONES[health],
    selectValue: ({ streams }) =>
      streams?.replicas.find((replica) => replica.key === key)?.lagBytes,
  };

  return (
    <Card testID="stream" className="grow">
      <View>
        <CardHeader title={getStreamName(stream)}>
          <Badge label={health} tone={HEALTH_TONES[health]} />
        </CardHeader>
        <Caption>{joinDetails([clientAddr ?? "local", state, syncState])}</Caption>
      </View>
      <HistoryChart
        name={`Lag of ${getStreamName(stream)}`}
        series={[series]}
        formatValue={formatBytes}
        height={48}
        minPeak={MIN_CHART_PEAK_BYTES}
      />
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Typography variant="title" className="shrink">
          {vanishedAtUs === null
            ? formatLag(stream)
            : `Gone at ${formatClockTime(vanishedAtUs / 1000)}`}
        </Typography>
        <View className="grow items-end">
          <Caption>sent {sentLsn ?? MISSING_VALUE}</Caption>
          <Caption>replay {replayLsn ?? MISSING_VALUE}</Caption>
        </View>
      </View>
      {vanishedAtUs !== null && !isRewound && (
        <Button label="Dismiss" onPress={() => monitor.dismissStream(key)} />
      )}
    </Card>
  );
}
