import { SQL_KEYWORDS } from "./keywords";

export type TokenKind =
  | "whitespace"
  | "comment"
  | "string"
  | "number"
  | "parameter"
  | "keyword"
  | "identifier"
  | "quoted-identifier"
  | "symbol";

export interface Token {
  kind: TokenKind;
  text: string;
}

/** Returns the index after the token, given the index after its opening delimiter. */
type EndFinder = (sql: string, bodyStart: number, opening: string) => number;

function findQuoteEnd(sql: string, bodyStart: number, opening: string): number {
  const quote = opening.slice(-1);
  const hasBackslashEscapes = /^e/i.test(opening);
  for (let index = bodyStart; index < sql.length; index += 1) {
    const character = sql[index];
    if (character === quote && sql[index + 1] !== quote) return index + 1;
    if (character === quote || (hasBackslashEscapes && character === "\\")) index += 1;
  }
  return sql.length;
}

function findDollarQuoteEnd(sql: string, bodyStart: number, tag: string): number {
  const closingIndex = sql.indexOf(tag, bodyStart);
  return closingIndex === -1 ? sql.length : closingIndex + tag.length;
}

function findBlockCommentEnd(sql: string, bodyStart: number): number {
  const delimiterPattern = /\/\*|\*\//g;
  delimiterPattern.lastIndex = bodyStart;
  for (let depth = 1; depth > 0;) {
    const delimiter = delimiterPattern.exec(sql)?.[0];
    if (!delimiter) return sql.length;
    depth += delimiter === "/*" ? 1 : -1;
  }
  return delimiterPattern.lastIndex;
}

/** The first matching rule wins. No pattern repeats a group, so none can overflow the stack. */
const RULES: { kind: TokenKind; pattern: RegExp; findEnd?: EndFinder }[] = [
  { kind: "whitespace", pattern: /[ \t\n\r\f\v]+/y },
  { kind: "string", pattern: /(?:[ebxn]|u&)?'/iy, findEnd: findQuoteEnd },
  { kind: "quoted-identifier", pattern: /(?:u&)?"/iy, findEnd: findQuoteEnd },
  { kind: "identifier", pattern: /[A-Za-z_\u0080-\uffff][\w$\u0080-\uffff]*/y },
  { kind: "number", pattern: /0[box][\da-f_]+|(?:\d[\d_]*\.?|\.\d)[\d_]*(?:e[+-]?\d+)?/iy },
  { kind: "comment", pattern: /--[^\n\r]*/y },
  { kind: "comment", pattern: /\/\*/y, findEnd: findBlockCommentEnd },
  { kind: "parameter", pattern: /\$\d+/y },
  { kind: "string", pattern: /\$[\w\u0080-\uffff]*\$/y, findEnd: findDollarQuoteEnd },
];

function readToken(sql: string, start: number): Token {
  for (const { kind, pattern, findEnd } of RULES) {
    pattern.lastIndex = start;
    if (!pattern.test(sql)) continue;
    const matchedText = sql.slice(start, pattern.lastIndex);
    if (findEnd) {
      return { kind, text: sql.slice(start, findEnd(sql, pattern.lastIndex, matchedText)) };
    }
    const isKeyword = kind === "identifier" && SQL_KEYWORDS.has(matchedText.toLowerCase());
    return { kind: isKeyword ? "keyword" : kind, text: matchedText };
  }
  return { kind: "symbol", text: sql.charAt(start) };
}

/**
 * Joining the tokens gives back `sql`. An unclosed string or comment runs to the end. Tokens are
 * produced lazily, so showing the start of a large statement costs only that part.
 */
export function* tokenizeSql(sql: string): Generator<Token, void> {
  for (let index = 0; index < sql.length;) {
    const token = readToken(sql, index);
    index += token.text.length;
    yield token;
  }
}
