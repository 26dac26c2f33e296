import { POLL_INTERVAL_MS, type PollContext, type Subject } from "@/monitor/poll/subject";
import { buildRecordSql, type Columns, decodeRow } from "@/monitor/sql/columns";
import { buildPreviewSql } from "@/monitor/sql/fragments";
import { type BindParameter, createStatement, STATEMENT_MARKER } from "@/monitor/sql/statement";
import type { Row } from "@/postgres/pg-client";
import { createSqlPreview } from "@/utils/sql/preview";

import { ENTRY_KEY_SQL } from "./counters-subject";
import { getUsableExtension, qualifyExtensionName } from "./extension";

const MAX_TEXT_BYTES = 1024 * 1024;

export interface EntryText {
  database: string | null;
  preview: string;
  /** Read only for the open statement. */
  wholeText: string | null;
  isTruncated: boolean;
  /** The entry was reset or evicted before the text that was asked for could be read. */
  isEvicted: boolean;
  isOwnStatement: boolean;
}

export type EntryTexts = ReadonlyMap<string, EntryText>;

const COLUMNS: Columns<Pick<EntryText, "database" | "isTruncated"> & { key: string }> = {
  key: ENTRY_KEY_SQL,
  database: "(select datname from pg_database where oid=dbid)",
  isTruncated: `octet_length(query)>${MAX_TEXT_BYTES}`,
};

const UNREAD_TEXT: EntryText = {
  database: null,
  preview: "",
  wholeText: null,
  isTruncated: false,
  isEvicted: true,
  isOwnStatement: false,
};

function listMissingKeys({ requests: { openStatement }, previous }: PollContext): string[] {
  const candidateKeys = (previous.statementCounters?.candidates ?? []).map(({ key }) => key);
  const missingKeys = candidateKeys.filter((key) => !previous.entryTexts?.has(key));
  if (openStatement === undefined) return missingKeys;
  const openText = previous.entryTexts?.get(openStatement);
  return openText?.wholeText || openText?.isEvicted ? missingKeys : [...missingKeys, openStatement];
}

function buildTextsSql(bind: BindParameter, context: PollContext): string {
  return `select distinct on(queryid,dbid) ${buildRecordSql(COLUMNS)},${buildPreviewSql(bind)},
      case when ${ENTRY_KEY_SQL}=${bind(context.requests.openStatement ?? null, "text")}
        then substr(textsend(query),1,${MAX_TEXT_BYTES}) end
    from ${qualifyExtensionName(context, "pg_stat_statements")}(true)
    where query is not null
      and ${ENTRY_KEY_SQL}=any(string_to_array(${bind(listMissingKeys(context).join(), "text")},','))`;
}

function decodeTexts(rows: Row[], context: PollContext): EntryTexts {
  const { previous } = context;
  // Only the candidates' previews and one whole text are kept, which bounds the map.
  const texts = new Map<string, EntryText>();
  for (const { key } of previous.statementCounters?.candidates ?? []) {
    const text = previous.entryTexts?.get(key);
    if (text) texts.set(key, { ...text, wholeText: null });
  }
  const openKey = context.requests.openStatement;
  const openText = openKey && previous.entryTexts?.get(openKey);
  if (openText) texts.set(openKey, openText);

  for (const key of listMissingKeys(context)) {
    texts.set(key, { ...(texts.get(key) ?? UNREAD_TEXT), isEvicted: true });
  }
  for (const row of rows) {
    const { key, ...fields } = decodeRow(COLUMNS, row);
    const textPrefix = row[1] ?? "";
    texts.set(key, {
      ...fields,
      preview: createSqlPreview(textPrefix),
      wholeText: row[2] ?? null,
      isEvicted: false,
      isOwnStatement: textPrefix.includes(STATEMENT_MARKER),
    });
  }
  return texts;
}

/** Asking for any text makes the server read its whole text file, so each is asked for once. */
export const entryTextsSubject: Subject<EntryTexts> = {
  isOftenRefused: true,
  requestNames: ["openStatement"],
  getIntervalMs: (context) =>
    getUsableExtension(context) && listMissingKeys(context).length > 0 ? POLL_INTERVAL_MS : null,
  createQuery: (context) => ({
    statement: createStatement((bind) => buildTextsSql(bind, context)),
    decodeRows: (rows) => decodeTexts(rows, context),
  }),
};
