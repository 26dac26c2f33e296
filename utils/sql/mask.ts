import { type TokenKind, tokenizeSql } from "./tokenizer";

const MASKS: Partial<Record<TokenKind, string>> = {
  string: "'?'",
  number: "?",
  comment: "/* ? */",
};

/** Replaces literals and comments, which may hold customers' data. */
export function maskSql(sql: string): string {
  let maskedSql = "";
  for (const { kind, text } of tokenizeSql(sql)) {
    maskedSql += MASKS[kind] ?? text;
    // Whether \' ends a plain string depends on that session's standard_conforming_strings,
    // so the rest of the statement may be string content.
    if (kind === "string" && /^n?'/i.test(text) && text.includes("\\'")) return `${maskedSql} …`;
  }
  return maskedSql;
}
