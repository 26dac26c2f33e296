import { expect, test } from "vitest";

import { formatBytes, formatDuration, formatPercent } from "@/utils/format";
import { formatRelativeTime } from "@/utils/relative-time";

test.for([
  [null, "—"],
  [4.99, "4.9s"],
  [59.9, "59s"],
  [248, "4m 08s"],
  [7380, "2h 03m"],
  [180_000, "2d 02h"],
])("formatDuration(%s) is %s", ([seconds, expected]) => {
  expect(formatDuration(seconds)).toBe(expected);
});

test.for([
  [0, "0 B"],
  [48 * 1024, "48 kB"],
  [1.9 * 1024 ** 3, "1.9 GB"],
])("formatBytes(%d) is %s", ([bytes, expected]) => {
  expect(formatBytes(bytes)).toBe(expected);
});

test("a ratio just under one is not rounded up to 100%", () => {
  expect(formatPercent(0.99999)).toBe("99.9%");
});

test.for([
  [-5, "just now"],
  [59, "just now"],
  [230, "3 min ago"],
  [200_000, "2 days ago"],
])("%d seconds ago reads as %s", ([seconds, expected]) => {
  expect(formatRelativeTime(0, seconds * 1000)).toBe(expected);
});
