import type { ReactElement } from "react";
import { View } from "react-native";

import type { ValueSelector } from "@/components/charts/chart-geometry";
import { HistoryChart } from "@/components/charts/history-chart";
import { SubjectLimitation } from "@/components/monitor/limitation-notice";
import { Card, CardHeader } from "@/components/ui/card";
import { CardGrid } from "@/components/ui/card-grid";
import { Caption, Typography } from "@/components/ui/typography";
import { useSnapshot } from "@/hooks/use-monitor";
import type { SubjectName } from "@/monitor/poll/readings";
import { formatBytes, formatNumber, formatPercent } from "@/utils/format";

const MAX_LISTED_DATABASES = 8;

interface Rate {
  title: string;
  unit: string;
  subject: SubjectName;
  selectValue: ValueSelector;
  formatValue(value: number | null): string;
}

const RATES: Rate[] = [
  {
    title: "Cache hit ratio",
    unit: "of block reads",
    subject: "throughput",
    selectValue: ({ throughput }) => throughput?.rates.cacheHitRatio,
    formatValue: formatPercent,
  },
  {
    title: "WAL",
    unit: "per second",
    subject: "walPosition",
    selectValue: ({ walPosition }) => walPosition?.bytesPerSecond,
    formatValue: formatBytes,
  },
  {
    title: "Rollbacks",
    unit: "per second",
    subject: "throughput",
    selectValue: ({ throughput }) => throughput?.rates.rollbacksPerSecond,
    formatValue: formatNumber,
  },
  {
    title: "Deadlocks",
    unit: "per second",
    subject: "throughput",
    selectValue: ({ throughput }) => throughput?.rates.deadlocksPerSecond,
    formatValue: formatNumber,
  },
  {
    title: "Temp files",
    unit: "per second",
    subject: "throughput",
    selectValue: ({ throughput }) => throughput?.rates.tempBytesPerSecond,
    formatValue: formatBytes,
  },
];

function RateCard({ rate }: { rate: Rate }): ReactElement {
  const { title, unit, subject, selectValue, formatValue } = rate;
  const value = useSnapshot(selectValue);
  if (value === undefined) return <SubjectLimitation subject={subject} title={title} />;
  return (
    <Card className="grow" testID={`rate-${title}`}>
      <CardHeader title={title} dotTone="info" note={unit} />
      <HistoryChart
        name={title}
        series={[{ tone: "info", selectValue }]}
        formatValue={formatValue}
        height={44}
      />
      <Typography variant="title">{formatValue(value)}</Typography>
    </Card>
  );
}

function DatabaseRatesCard(): ReactElement {
  const databaseRates = useSnapshot((snapshot) => snapshot.throughput?.databaseRates);
  return (
    <Card className="grow" testID="database-rates">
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
    <CardGrid>
      {RATES.map((rate) => (
        <RateCard key={rate.title} rate={rate} />
      ))}
      <DatabaseRatesCard />
    </CardGrid>
  );
}
