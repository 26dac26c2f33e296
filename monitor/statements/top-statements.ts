import type { Limitation } from "@/monitor/limitation";
import type { Limitations, Readings } from "@/monitor/poll/readings";

import { getExtensionLimitation } from "./extension";
import type { StatementUsage } from "./statement-tracker";
import type { EntryText } from "./texts-subject";

export interface TopStatement extends StatementUsage {
  text: EntryText;
}

export type TopStatements =
  | { limitation: Limitation }
  | { limitation: null; statements: TopStatement[]; watchedSec: number; hiddenCount: number };

/** Undefined until the baseline has been read. */
export function listTopStatements(
  { statementsExtension, statementCounters, entryTexts }: Readings,
  limitations: Limitations,
): TopStatements | undefined {
  const limitation =
    limitations.statementsExtension ??
    (statementsExtension === undefined ? null : getExtensionLimitation(statementsExtension)) ??
    limitations.statementCounters ??
    limitations.entryTexts;
  if (limitation) return { limitation };
  if (!statementCounters) return undefined;

  const { candidates, watchedSec, hiddenCount } = statementCounters;
  const statements = candidates.flatMap((usage) => {
    const text = entryTexts?.get(usage.key);
    return text && !text.isOwnStatement ? [{ ...usage, text }] : [];
  });
  return { limitation: null, statements, watchedSec, hiddenCount };
}
