import { type Token, type TokenKind, tokenizeSql } from "./tokenizer";

export interface HighlightSpan {
  highlight: "keyword" | "string" | "value" | "comment" | undefined;
  text: string;
}

const HIGHLIGHTS: Partial<Record<TokenKind, HighlightSpan["highlight"]>> = {
  keyword: "keyword",
  string: "string",
  number: "value",
  parameter: "value",
  comment: "comment",
};

/** The server's default limit on query text fits one block. */
const MAX_BLOCK_LENGTH = 1024;

/** Each span is a native text node, so neighbours that look the same are merged. */
function appendToken(spans: HighlightSpan[], { kind, text }: Token): void {
  const lastSpan = spans.at(-1);
  if (lastSpan && (kind === "whitespace" || lastSpan.highlight === HIGHLIGHTS[kind])) {
    lastSpan.text += text;
  } else {
    spans.push({ highlight: HIGHLIGHTS[kind], text });
  }
}

export function highlightSql(sql: string): HighlightSpan[] {
  const spans: HighlightSpan[] = [];
  for (const token of tokenizeSql(sql)) appendToken(spans, token);
  return spans;
}

/** Ends a block after a line if it can, and otherwise between words. */
function findBlockLength(sql: string, start: number): number {
  const text = sql.slice(start, start + MAX_BLOCK_LENGTH);
  if (start + text.length === sql.length) return text.length;
  for (const separator of ["\n", " ", ","]) {
    const length = text.lastIndexOf(separator) + 1;
    if (length > MAX_BLOCK_LENGTH / 2) return length;
  }
  const endsInSurrogatePair = /[\ud800-\udbff]/.test(text.slice(-1));
  return text.length - (endsInSurrogatePair ? 1 : 0);
}

/** A statement in blocks for a virtualized list. It is tokenized only as far as it is read. */
export class HighlightedBlocks {
  readonly blockLengths: number[] = [];

  private readonly blocks: HighlightSpan[][] = [];
  private readonly tokens: Generator<Token, void>;
  /** The rest of a token that crosses a block boundary. */
  private remainder: Token | undefined;

  constructor(sql: string) {
    this.tokens = tokenizeSql(sql);
    for (let start = 0; start < sql.length;) {
      const length = findBlockLength(sql, start);
      this.blockLengths.push(length);
      start += length;
    }
  }

  getSpans(blockIndex: number): HighlightSpan[] {
    for (const length of this.blockLengths.slice(this.blocks.length, blockIndex + 1)) {
      this.blocks.push(this.readSpans(length));
    }
    return this.blocks[blockIndex] ?? [];
  }

  private readSpans(length: number): HighlightSpan[] {
    const spans: HighlightSpan[] = [];
    for (let remainingLength = length; remainingLength > 0;) {
      const token = this.remainder ?? this.tokens.next().value;
      if (!token) break;
      const { kind, text } = token;
      appendToken(spans, { kind, text: text.slice(0, remainingLength) });
      this.remainder =
        text.length > remainingLength ? { kind, text: text.slice(remainingLength) } : undefined;
      remainingLength -= text.length;
    }
    // The next block starts on a new line anyway, so a final line break would add an empty one.
    const lastSpan = spans.at(-1);
    if (lastSpan) lastSpan.text = lastSpan.text.replace(/\r?\n$/, "");
    return spans;
  }
}
