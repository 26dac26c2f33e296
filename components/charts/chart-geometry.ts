import { area, line } from "d3-shape";

import type { History } from "@/monitor/history";
import type { Snapshot } from "@/monitor/snapshot";

/** A young history fills the width after this long, then compresses up to five minutes. */
const MIN_WINDOW_MS = 30_000;
/** Keeps the stroke inside the drawing at zero and at the peak. */
const VERTICAL_INSET = 2;

export type ValueSelector = (snapshot: Snapshot) => number | null | undefined;

export interface TimeWindow {
  startMs: number;
  durationMs: number;
}

interface StackedPoint {
  timeMs: number;
  lower: number;
  upper: number;
  isDefined: boolean;
}

export function getTimeWindow(history: History): TimeWindow {
  const startMs = history[0]?.takenAtMs ?? 0;
  return {
    startMs,
    durationMs: Math.max((history.at(-1)?.takenAtMs ?? 0) - startMs, MIN_WINDOW_MS),
  };
}

export function formatTimeWindow(history: History): string {
  return `last ${Math.ceil(getTimeWindow(history).durationMs / 60_000)} min`;
}

export function getPeak(history: History, selectValue: ValueSelector): number | null {
  const values = history.flatMap((snapshot) => selectValue(snapshot) ?? []);
  return values.length > 0 ? Math.max(...values) : null;
}

function stackSeries(history: History, selectors: ValueSelector[]): StackedPoint[][] {
  const totals = history.map(() => 0);
  return selectors.map((selectValue) =>
    history.flatMap((snapshot, index) => {
      const value = selectValue(snapshot);
      const lower = totals[index] ?? 0;
      const point = {
        timeMs: snapshot.takenAtMs,
        lower,
        upper: lower + (value ?? 0),
        isDefined: value != null,
      };
      totals[index] = point.upper;
      return snapshot.followsGap ? [{ ...point, isDefined: false }, point] : [point];
    }),
  );
}

/** SVG paths for each series, stacked in order. A pause or an outage breaks the paths. */
export function createChartPaths(
  history: History,
  selectors: ValueSelector[],
  size: { width: number; height: number; minPeak: number },
): { linePath: string; areaPath: string }[] {
  const { startMs, durationMs } = getTimeWindow(history);
  const stacks = stackSeries(history, selectors);
  const peak = Math.max(size.minPeak, ...(stacks.at(-1) ?? []).map(({ upper }) => upper));
  const getX = ({ timeMs }: StackedPoint): number => ((timeMs - startMs) / durationMs) * size.width;
  const scaleValue = (value: number): number =>
    VERTICAL_INSET + (1 - value / peak) * (size.height - 2 * VERTICAL_INSET);
  const getLowerY = ({ lower }: StackedPoint): number => scaleValue(lower);
  const getUpperY = ({ upper }: StackedPoint): number => scaleValue(upper);

  const drawLine = line(getX, getUpperY)
    .defined(({ isDefined }) => isDefined)
    .digits(1);
  const drawArea = area(getX, getLowerY, getUpperY)
    .defined(({ isDefined }) => isDefined)
    .digits(1);
  return stacks.map((points) => ({
    linePath: drawLine(points) ?? "",
    areaPath: drawArea(points) ?? "",
  }));
}
