import { getStatementKey, type Session } from "./session";

/** Whole statement texts by statement key, in the order they were fetched. */
export type StatementTexts = ReadonlyMap<string, string>;

/** Holds the open statement and the top five even at the server's maximum of 1 MB each. */
export const MAX_CACHED_CHARACTERS = 8 * 1024 * 1024;
const MAX_CACHED_STATEMENTS = 200;

export function getWholeText(texts: StatementTexts, session: Session): string | null {
  return session.shortText ?? texts.get(getStatementKey(session)) ?? null;
}

/** Adds texts, then evicts the oldest ones that `sessionsInUse` do not refer to. */
export function addStatementTexts(
  texts: StatementTexts,
  additions: StatementTexts,
  sessionsInUse: Session[],
): StatementTexts {
  if (additions.size === 0) return texts;
  const updatedTexts = new Map([...texts, ...additions]);
  const keysInUse = new Set(sessionsInUse.map(getStatementKey));
  let characterCount = [...updatedTexts.values()].reduce((total, text) => total + text.length, 0);
  for (const [key, text] of updatedTexts) {
    if (characterCount <= MAX_CACHED_CHARACTERS && updatedTexts.size <= MAX_CACHED_STATEMENTS) {
      break;
    }
    if (keysInUse.has(key)) continue;
    updatedTexts.delete(key);
    characterCount -= text.length;
  }
  return updatedTexts;
}
