import { expect, test } from "vitest";

import { createChartPaths } from "@/components/charts/chart-geometry";

const SIZE = { width: 300, height: 104, minPeak: 1 };

test("a pause is a gap in the line", () => {
  const history = [
    { takenAtMs: 0, value: 0 },
    { takenAtMs: 2000, value: 10 },
    { takenAtMs: 28_000, value: 10, followsGap: true },
    { takenAtMs: 30_000, value: 5 },
  ];

  const [{ linePath }] = createChartPaths(history, [({ value }) => value], SIZE);

  expect(linePath).toBe("M0,102L20,2M280,2L300,52");
});

test("series are stacked, and their sum sets the scale", () => {
  const paths = createChartPaths(
    [{ takenAtMs: 0 }, { takenAtMs: 30_000 }],
    [() => 1, () => 3],
    SIZE,
  );

  expect(paths.map(({ linePath }) => linePath)).toEqual(["M0,77L300,77", "M0,2L300,2"]);
});
