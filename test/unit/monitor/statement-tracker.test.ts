import { expect, test } from "vitest";

import { selectTopUsages, StatementTracker } from "@/monitor/statements/statement-tracker";
import { fc } from "@/test/support/fuzzing";

test("an entry that was evicted and has returned is counted from zero again", () => {
  const tracker = new StatementTracker();

  for (const entries of [[["a", 10, 100]], [["a", 12, 120]], null, [["a", 30, 300]]]) {
    tracker.applyReading([{ index: 0, digest: 1, entries }], false);
  }

  expect([...tracker.listTotals()]).toEqual([{ key: "a", calls: 32, totalMs: 320 }]);
});

test("the one-pass selection equals sorting and slicing", () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 1, max: 20 }), { maxLength: 30 }), (callCounts) => {
      const top = selectTopUsages(
        callCounts.map((calls) => ({ calls })),
        "calls",
        4,
      );

      expect(top.map(({ calls }) => calls)).toEqual(
        callCounts.toSorted((left, right) => right - left).slice(0, 4),
      );
    }),
  );
});
