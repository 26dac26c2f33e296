import { tokenizeSql } from "./tokenizer";

function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, " ").trim();
}

/** The statement on one line. Comments are dropped unless there is nothing else. */
export function createSqlPreview(sql: string): string {
  const hasComment = sql.includes("--") || sql.includes("/*");
  const code = hasComment
    ? Array.from(tokenizeSql(sql), ({ kind, text }) => (kind === "comment" ? " " : text)).join("")
    : sql;
  return collapseWhitespace(code) || collapseWhitespace(sql);
}
