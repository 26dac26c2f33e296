import type { ReactElement } from "react";
import { View } from "react-native";

import type { ValueSelector } from "@/components/charts/chart-geometry";
import { HistoryChart } from "@/components/charts/history-chart";
import { SubjectLimitation } from "@/components/monitor/limitation-notice";
import { Card, CardHeader } from "@/components/ui/card";
import { CardGrid } from "@/components/ui/card-grid";
import { Caption, Typography } from "@/components/ui/typography";
import { useSnapshot } from "@/hooks/use-monitor";
import { formatBytes, formatNumber, formatPercent } from "@/utils/format";

const MAX_LISTED_DATABASES = 8;

interface Rate {
  title: string;
  unit: string;
  selectValue: ValueSelector;
  formatValue(value: number | null): string;
}

const RATES: Rate[] = [
  {
    title: "Transactions",
    unit: " /s",
    selectValue: ({ throughput }) => throughput?.rates.tps,
    formatValue: formatNumber,
  },
  {
    title: "Cache hit ratio",
    unit: "",
    selectValue: ({ throughput }) => throughput?.rates.cacheHitRatio,
    formatValue: formatPercent,
  },
  {
    title: "WAL",
    unit: " /s",
    selectValue: ({ walPosition }) => walPosition?.bytesPerSecond,
    formatValue: formatBytes,
  },
  {
    title: "Rollbacks",
    unit: " /s",
    selectValue: ({ throughput }) => throughput?.rates.rollbacksPerSecond,
    formatValue: formatNumber,
  },
  {
    title: "Deadlocks",
    unit: " /s",
    selectValue: ({ throughput }) => throughput?.rates.deadlocksPerSecond,
    formatValue: formatNumber,
  },
  {
    title: "Temp files",
    unit: " /s",
    selectValue: ({ throughput }) => throughput?.rates.tempBytesPerSecond,
    formatValue: formatBytes,
  },
];

function RateCard({ rate }: { rate: Rate }): ReactElement {
  const { title, unit, selectValue, formatValue } = rate;
  const value = useSnapshot(selectValue) ?? null;
  return (
    <Card className="grow" testID={`rate-${title}`}>
      <CardHeader title={title} dotTone="info" />
      <HistoryChart
        name={title}
        series={[{ tone: "info", selectValue }]}
        formatValue={formatValue}
        height={44}
      />
      <Typography variant="title">
        {formatValue(value)}
        {value !== null && <Caption>{unit}</Caption>}
      </Typography>
    </Card>
  );
}

function DatabaseRatesCard(): ReactElement {
  const databaseRates = useSnapshot((snapshot) => snapshot.throughput?.databaseRates);
  return (
    <Card testID="database-rates">
      <CardHeader title="TPS per database" dotTone="info" note="busiest first" />
      {databaseRates?.slice(0, MAX_LISTED_DATABASES).map(({ name, tps }) => (
        <View key={name} accessible className="flex-row justify-between gap-4">
          <Typography className="shrink">{name}</Typography>
          <Typography variant="label">{formatNumber(tps)}</Typography>
        </View>
      ))}
      {!databaseRates && <Caption>Measured only while this tab is open.</Caption>}
    </Card>
  );
}

export function RateCards(): ReactElement {
  return (
    <>
      <CardGrid isCompact>
        {RATES.map((rate) => (
          <RateCard key={rate.title} rate={rate} />
        ))}
      </CardGrid>
      <SubjectLimitation subject="throughput" title="Rates" />
      <SubjectLimitation subject="walPosition" title="WAL" />
      <DatabaseRatesCard />
    </>
  );
}
