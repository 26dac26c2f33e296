import { allowsPlaintext } from "@/servers/ssl-mode";

import type { ImportNote } from "./import-candidate";
import type { ServiceSection } from "./parse-sections";

const KNOWN_KEYS = [
  "host",
  "hostaddr",
  "port",
  "dbname",
  "user",
  "password",
  "service",
  "sslmode",
  "sslrootcert",
  "sslcert",
  "sslkey",
  "channel_binding",
] as const;

type KnownKey = (typeof KNOWN_KEYS)[number];

/** A missing key and an empty value are both "", as they mean the same to libpq. */
export type SectionValues = Record<KnownKey, string>;

export interface ReadSection {
  values: SectionValues;
  notes: Set<ImportNote>;
  ignoredKeys: string[];
}

const QUOTED_PATTERN = /^(["']).*\1$|^“.*”$|^‘.*’$/;

/** libpq would keep comments and quotes as part of the value, which no author means. */
function cleanValue(rawValue: string, notes: Set<ImportNote>): string {
  const commentIndex = rawValue.search(/\s[#;]/);
  if (commentIndex !== -1) notes.add("inline-comment-removed");
  const value = (commentIndex === -1 ? rawValue : rawValue.slice(0, commentIndex)).trim();
  if (!QUOTED_PATTERN.test(value)) return value;
  notes.add("quotes-removed");
  return value.slice(1, -1);
}

function listValueNotes(values: SectionValues): ImportNote[] {
  const { password, user, dbname, sslmode, sslrootcert } = values;
  const conditions: Partial<Record<ImportNote, boolean>> = {
    "tls-raised-to-require": allowsPlaintext(sslmode) && sslrootcert === "",
    "ask-for-user": user === "",
    "ask-for-ca": sslrootcert !== "" && sslrootcert !== "system",
    "database-from-user": dbname === "",
    "channel-binding-required": values.channel_binding.toLowerCase() === "require",
    "client-certificate-not-supported": values.sslcert !== "" || values.sslkey !== "",
    "hostaddr-ignored": values.hostaddr !== "",
    "password-kept-literally": QUOTED_PATTERN.test(password) || /^\s/.test(password),
  };
  return (Object.keys(conditions) as ImportNote[]).filter((note) => conditions[note]);
}

export function readSection({ entries }: ServiceSection): ReadSection {
  const notes = new Set<ImportNote>();
  const rawValues = new Map<string, string>();
  for (const { key, value } of entries) {
    if (rawValues.has(key)) notes.add("duplicate-key-ignored");
    else rawValues.set(key, value);
  }

  const values = {} as SectionValues;
  for (const key of KNOWN_KEYS) {
    const rawValue = rawValues.get(key) ?? "";
    values[key] = key === "password" ? rawValue : cleanValue(rawValue, notes);
    rawValues.delete(key);
  }

  const ignoredKeys = [...rawValues.keys()];
  for (const note of listValueNotes(values)) notes.add(note);
  if (ignoredKeys.length > 0) notes.add("keys-ignored");
  return { values, notes, ignoredKeys };
}
