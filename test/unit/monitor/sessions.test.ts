import { expect, test } from "vitest";

import { DEFAULT_THRESHOLDS } from "@/constants/thresholds";
import { getDurationSeverity, getStatementKey } from "@/monitor/sessions/session";
import {
  addStatementTexts,
  getWholeText,
  MAX_CACHED_CHARACTERS,
} from "@/monitor/sessions/statement-texts";
import { getElapsedSeconds } from "@/monitor/sql/fragments";
import { createSession } from "@/test/fakes/sample-data";

test.for([
  [4.99, "ok"],
  [5, "warning"],
  [59.99, "warning"],
  [60, "critical"],
])("a duration of %d s is %s", ([seconds, expectedSeverity]) => {
  expect(getDurationSeverity(seconds, DEFAULT_THRESHOLDS)).toBe(expectedSeverity);
});

test("a statement that started after the poll's clock has a duration of zero", () => {
  expect(getElapsedSeconds(1_000_500, 1_000_000)).toBe(0);
});

test("the text cache evicts the oldest text that is not in use", () => {
  const sessions = [1, 2, 3].map((pid) => createSession({ pid }));
  const text = "x".repeat(MAX_CACHED_CHARACTERS / 2);

  const texts = sessions.reduce(
    (cache, session) =>
      addStatementTexts(cache, new Map([[getStatementKey(session), text]]), [sessions[0]]),
    new Map(),
  );

  expect(sessions.map((session) => getWholeText(texts, session) !== null)).toEqual([
    true,
    false,
    true,
  ]);
});
