export interface ServiceEntry {
  /** In lower case. */
  key: string;
  value: string;
}

export interface ServiceSection {
  name: string;
  isHeaderMalformed: boolean;
  /** The first line that is neither a comment nor key=value. */
  malformedLineNumber: number | null;
  entries: ServiceEntry[];
}

function parseHeader(line: string): ServiceSection {
  const closingIndex = line.indexOf("]");
  const name = line.slice(1, closingIndex === -1 ? undefined : closingIndex).trim();
  const hasTrailingText = !/^\s*([#;]|$)/.test(line.slice(closingIndex + 1));
  const isHeaderMalformed = closingIndex === -1 || name === "" || hasTrailingText;
  return { name, isHeaderMalformed, malformedLineNumber: null, entries: [] };
}

function parseEntry(line: string): ServiceEntry | null {
  const [prefix, key, spaceBeforeEquals] = /^([\w.-]+)(\s*)=/.exec(line) ?? [];
  if (!prefix || !key) return null;
  const value = line.slice(prefix.length);
  // libpq rejects "key = value", so there the space is layout. In "key= value" it is data.
  return { key: key.toLowerCase(), value: spaceBeforeEquals ? value.trimStart() : value };
}

/** Splits a pg_service.conf into sections. Like libpq, it ignores lines before the first one. */
export function parseSections(text: string): ServiceSection[] {
  // NUL characters mean UTF-16 or a binary file.
  if (text.includes("\0")) return [];

  const sections: ServiceSection[] = [];
  for (const [lineIndex, rawLine] of text.split(/\r\n|\r|\n/).entries()) {
    const line = rawLine.trim();
    const section = sections.at(-1);
    if (line.startsWith("[")) {
      sections.push(parseHeader(line));
    } else if (section && line !== "" && !/^[#;]/.test(line)) {
      const entry = parseEntry(line);
      if (entry) section.entries.push(entry);
      else section.malformedLineNumber ??= lineIndex + 1;
    }
  }
  return sections;
}
