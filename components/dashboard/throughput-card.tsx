import type { ReactElement } from "react";
import { View } from "react-native";

import { formatTimeWindow, getPeak, type ValueSelector } from "@/components/charts/chart-geometry";
import { type ChartSeries, HistoryChart } from "@/components/charts/history-chart";
import { SubjectLimitation } from "@/components/monitor/limitation-notice";
import { Card, CardHeader } from "@/components/ui/card";
import { Caption, Typography } from "@/components/ui/typography";
import { useMonitorState, useSnapshot } from "@/hooks/use-monitor";
import { selectShownHistory } from "@/store/monitor-store";
import { formatNumber } from "@/utils/format";

const TITLE = "Transactions per second";

const selectTps: ValueSelector = (snapshot) => snapshot.throughput?.rates.tps;
const SERIES: ChartSeries[] = [{ tone: "info", selectValue: selectTps }];

export function ThroughputCard(): ReactElement {
  const tps = useSnapshot(selectTps);
  const isTrackingCounts = useSnapshot(
    (snapshot) => snapshot.throughput?.counters.isTrackingCounts,
  );
  const peak = useMonitorState((state) => getPeak(selectShownHistory(state), selectTps));
  const timeWindow = useMonitorState((state) => formatTimeWindow(selectShownHistory(state)));
  if (tps === undefined) return <SubjectLimitation subject="throughput" title={TITLE} />;

  const peakText = peak === null ? "measuring…" : `peak ${formatNumber(peak)}`;
  return (
    <Card className="grow">
      <CardHeader title={TITLE} dotTone="info" note={timeWindow} />
      <HistoryChart name={TITLE} series={SERIES} formatValue={formatNumber} minPeak={5} />
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
        <Typography variant="figure" testID="tps-value">
          {formatNumber(tps)}
        </Typography>
        <Caption>{isTrackingCounts ? peakText : "track_counts is off on the server"}</Caption>
      </View>
    </Card>
  );
}
