import type { BindParameter } from "./statement";

export const VERSIONS = {
  v9_6: 90600,
  v10: 100000,
  v11: 110000,
  v12: 120000,
  v13: 130000,
  v14: 140000,
  v16: 160000,
} as const;

export const PREVIEW_BYTES = 120;

/** Whitespace, line comments and block comments that contain no nested comment. */
const LEADING_COMMENTS_PATTERN = String.raw`^(?:\s|--[^\n\r]*[\n\r]|/\*(?:[^*/]|\*+[^*/]|/+[^*/])*\*+/)+(?=\S)`;

/** Timestamp text follows DateStyle, and a float epoch prints without its last digit before 12. */
export function buildMicrosecondsSql(timestampSql: string): string {
  return `(date_part('epoch',${timestampSql})*1e6)::int8`;
}

/** Clamped, because a statement can start after the poll's own `now()`. */
export function getElapsedSeconds(startUs: number, nowUs: number): number;
export function getElapsedSeconds(startUs: number | null, nowUs: number): number | null;
export function getElapsedSeconds(startUs: number | null, nowUs: number): number | null {
  return startUs === null ? null : Math.max(0, nowUs - startUs) / 1e6;
}

/**
 * The first bytes of `query` after its leading comments. The text is in its own database's
 * encoding and text functions can reject it, so the pattern runs on an ASCII-escaped copy.
 */
export function buildPreviewSql(bind: BindParameter): string {
  const escapedPrefix = "encode(substr(textsend(query),1,4096),'escape')";
  const code = `regexp_replace(${escapedPrefix},${bind(LEADING_COMMENTS_PATTERN, "text")},'')`;
  return `substr(decode(${code},'escape'),1,${PREVIEW_BYTES})`;
}

/** NULL for a relation of another database, where regclass would give a wrong name or an OID. */
export function buildRelationNameSql(databaseOidSql: string, relationOidSql: string): string {
  return `case when ${databaseOidSql} in (0,(select oid from pg_database where datname=current_database()))
    then nullif(${relationOidSql},0)::regclass::text end`;
}
