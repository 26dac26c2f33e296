import * as z from "zod/mini";

import { SERVER_COLOURS } from "@/constants/server-appearance";
import type { ServerDraft } from "@/servers/server";
import {
  createFormValues,
  DEFAULT_PORT,
  NEW_SERVER_DRAFT,
  serverFormSchema,
} from "@/servers/server-form";
import { createUniqueName, truncateName } from "@/servers/server-name";
import { resolveTlsMode } from "@/servers/ssl-mode";
import { decodeUtf8 } from "@/utils/utf8";

import type { ImportCandidate, ImportReason } from "./import-candidate";
import { parseSections, type ServiceSection } from "./parse-sections";
import { readSection, type SectionValues } from "./section-values";

export const MAX_SERVICE_FILE_BYTES = 1024 * 1024;

const MAX_HOSTS_PER_SECTION = 32;
const REPLACEMENT_CHARACTER = "\uFFFD";
const LOOPBACK_HOST_PATTERN = /^(localhost|127(\.\d+){3}|::1)$/i;
const REASONS_BY_FIELD: Record<PropertyKey, ImportReason> = {
  host: "bad-host",
  port: "bad-port",
  tlsMode: "bad-sslmode",
};

/** The editor's own rules, except that the user and database may be asked for later. */
const importedServerSchema = z.partial(serverFormSchema, {
  name: true,
  user: true,
  database: true,
});

function findSectionProblem(section: ServiceSection, values: SectionValues): ImportReason | null {
  const hostCount = values.host.split(",").length;
  const portCount = values.port.split(",").length;
  if (section.isHeaderMalformed) return "malformed-header";
  if (section.malformedLineNumber !== null) return "malformed-line";
  if (`${section.name}${Object.values(values)}`.includes(REPLACEMENT_CHARACTER)) return "not-utf8";
  if (values.service !== "") return "nested-service";
  if (values.host === "") {
    return values.hostaddr === "" ? "missing-host" : "missing-host-has-hostaddr";
  }
  if (hostCount > MAX_HOSTS_PER_SECTION) return "too-many-hosts";
  if (portCount > 1 && portCount !== hostCount) return "bad-port";
  return /^(|disable|prefer|require)$/i.test(values.channel_binding) ? null : "bad-channel-binding";
}

function createDraft(
  values: SectionValues,
  host: string,
  port: string,
): ServerDraft | ImportReason {
  if (/^\s*[/@]/.test(host)) return "unix-socket";
  const database = values.dbname || values.user;
  const result = importedServerSchema.safeParse({
    ...createFormValues(NEW_SERVER_DRAFT),
    name: undefined,
    host,
    port: port.trim() || String(DEFAULT_PORT),
    database: database || undefined,
    user: values.user || undefined,
    password: values.password,
    tlsMode: resolveTlsMode(values.sslmode, values.sslrootcert),
    requireChannelBinding: values.channel_binding.toLowerCase() === "require",
  });
  if (!result.success) {
    return REASONS_BY_FIELD[result.error.issues[0]?.path[0] ?? ""] ?? "value-too-long";
  }
  return { ...result.data, name: "", database, user: values.user };
}

function createCandidates(
  section: ServiceSection,
  sectionIndex: number,
  isDuplicate: boolean,
): ImportCandidate[] {
  const { name: sectionName, malformedLineNumber: lineNumber } = section;
  const { values, notes, ignoredKeys } = readSection(section);
  const problem = isDuplicate ? "duplicate-section" : findSectionProblem(section, values);
  if (problem) return [{ valid: false, sectionName, reason: problem, lineNumber }];

  const hosts = values.host.split(",");
  const ports = values.port.split(",");
  const baseName = truncateName(sectionName);
  if (baseName !== sectionName) notes.add("name-shortened");
  if (hosts.length > 1) notes.add("one-row-per-host");
  const colour = (SERVER_COLOURS[sectionIndex % SERVER_COLOURS.length] ?? SERVER_COLOURS[0]).dark;

  const takenNames = new Set<string>();
  return hosts.map((host, hostIndex): ImportCandidate => {
    const name = createUniqueName(baseName, takenNames);
    takenNames.add(name);
    const result = createDraft(values, host, ports[hostIndex] ?? values.port);
    if (typeof result === "string") {
      return { valid: false, sectionName: name, reason: result, lineNumber };
    }
    return {
      valid: true,
      sectionName,
      draft: { ...result, name, colour },
      notes: LOOPBACK_HOST_PATTERN.test(result.host)
        ? [...notes, "host-is-this-phone"]
        : [...notes],
      ignoredKeys,
    };
  });
}

/** One candidate for each section of a pg_service.conf, or for each host where it lists several. */
export function parseServiceFile(bytes: Uint8Array): ImportCandidate[] {
  const seenNames = new Set<string>();
  return parseSections(decodeUtf8(bytes)).flatMap((section, sectionIndex) => {
    const isDuplicate = seenNames.has(section.name);
    if (!section.isHeaderMalformed) seenNames.add(section.name);
    return createCandidates(section, sectionIndex, isDuplicate);
  });
}
