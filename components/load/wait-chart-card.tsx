import type { ReactElement } from "react";
import { View } from "react-native";

import { formatTimeWindow } from "@/components/charts/chart-geometry";
import { type ChartSeries, HistoryChart } from "@/components/charts/history-chart";
import { SubjectLimitation } from "@/components/monitor/limitation-notice";
import { Card, CardHeader, Dot } from "@/components/ui/card";
import { Caption, Typography } from "@/components/ui/typography";
import type { ColourToken } from "@/constants/theme";
import { useMonitorState, useSnapshot } from "@/hooks/use-monitor";
import { WAIT_CLASSES, type WaitClass } from "@/monitor/sessions/session-counts";
import { VERSIONS } from "@/monitor/sql/fragments";
import { selectShownHistory } from "@/store/monitor-store";
import { formatInteger, formatNumber } from "@/utils/format";

const TITLE = "Active sessions by wait";

const WAIT_TONES: Record<WaitClass, ColourToken> = {
  CPU: "ok",
  IO: "info",
  Lock: "critical",
  LWLock: "violet",
  Client: "warning",
  Other: "outline",
};

const SERIES: ChartSeries[] = WAIT_CLASSES.map((waitClass) => ({
  tone: WAIT_TONES[waitClass],
  selectValue: (snapshot) => snapshot.activity?.counts.activeByWaitClass[waitClass],
}));

export function WaitChartCard(): ReactElement {
  const counts = useSnapshot((snapshot) => snapshot.activity?.counts.activeByWaitClass);
  const reportsEveryWait = useSnapshot((snapshot) => snapshot.server.versionNumber >= VERSIONS.v10);
  const timeWindow = useMonitorState((state) => formatTimeWindow(selectShownHistory(state)));
  if (!counts) return <SubjectLimitation subject="activity" title={TITLE} />;

  return (
    <Card>
      <CardHeader title={TITLE} dotTone="info" note={timeWindow} />
      <HistoryChart
        name="Active sessions"
        series={SERIES}
        formatValue={formatNumber}
        height={104}
        minPeak={4}
      />
      <View className="flex-row flex-wrap gap-y-1" testID="wait-legend">
        {WAIT_CLASSES.map((waitClass) => (
          <View
            key={waitClass}
            accessible
            className="min-w-[33%] flex-row items-center gap-1.5 pr-2"
          >
            <Dot tone={WAIT_TONES[waitClass]} />
            <Caption>{waitClass}</Caption>
            <Typography variant="small-strong">{formatInteger(counts[waitClass])}</Typography>
          </View>
        ))}
      </View>
      {!reportsEveryWait && (
        <Caption>This version reports only lock waits, so CPU includes the others.</Caption>
      )}
    </Card>
  );
}
