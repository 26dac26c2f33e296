import { type ReactElement, useState } from "react";
import { View } from "react-native";
import Svg, { Line, Path } from "react-native-svg";

import type { ColourToken } from "@/constants/theme";
import { useMonitorState } from "@/hooks/use-monitor";
import { usePalette } from "@/hooks/use-palette";
import type { Snapshot } from "@/monitor/snapshot";
import { selectShownHistory } from "@/store/monitor-store";

import { createChartPaths, formatTimeWindow, getPeak, type ValueSelector } from "./chart-geometry";
import { RewindSurface } from "./rewind-surface";

export interface ChartSeries {
  tone: ColourToken;
  selectValue: ValueSelector;
}

interface HistoryChartProps {
  name: string;
  /** One series is drawn as a line, several as stacked areas. */
  series: ChartSeries[];
  formatValue(value: number | null): string;
  height?: number;
  /** The top of the scale while the values are small, so that noise does not look like a spike. */
  minPeak?: number;
}

export function HistoryChart({
  name,
  series,
  formatValue,
  height = 64,
  minPeak = 1,
}: HistoryChartProps): ReactElement {
  const palette = usePalette();
  const history = useMonitorState(selectShownHistory);
  const [width, setWidth] = useState(0);

  const selectors = series.map(({ selectValue }) => selectValue);
  const paths = createChartPaths(history, selectors, { width, height, minPeak });
  const isStacked = series.length > 1;

  function getTotal(snapshot: Snapshot): number | null {
    const values = series.flatMap(({ selectValue }) => selectValue(snapshot) ?? []);
    return values.length > 0 ? values.reduce((total, value) => total + value) : null;
  }

  const latest = formatValue(getPeak(history.slice(-1), getTotal));
  const peak = formatValue(getPeak(history, getTotal));
  return (
    <RewindSurface
      width={width}
      summary={`${name}, ${formatTimeWindow(history)}: latest ${latest}, peak ${peak}`}
      formatValue={(snapshot) => formatValue(getTotal(snapshot))}
    >
      <View style={{ height }} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        <Svg width="100%" height={height}>
          <Line x1={0} x2={width} y1={height - 1} y2={height - 1} stroke={palette.line} />
          {series.map(({ tone }, index) => (
            <Path
              key={tone}
              d={paths[index]?.areaPath}
              fill={palette[tone]}
              fillOpacity={isStacked ? 0.85 : 0.14}
            />
          ))}
          {!isStacked && series[0] && (
            <Path
              testID="sparkline"
              d={paths[0]?.linePath}
              fill="none"
              stroke={palette[series[0].tone]}
              strokeWidth={1.6}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          )}
        </Svg>
      </View>
    </RewindSurface>
  );
}
