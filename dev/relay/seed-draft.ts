import { readFileSync } from "node:fs";

import { normalizeCaBundle } from "@/servers/ca-bundle";
import { parseConnectionUrl } from "@/servers/connection-url";
import type { ServerDraft } from "@/servers/server";
import { createFormValues, NEW_SERVER_DRAFT, serverFormSchema } from "@/servers/server-form";
import { truncateName } from "@/servers/server-name";

function readCaBundle(databaseUrl: string): string | null {
  const filePath = new URL(databaseUrl).searchParams.get("sslrootcert");
  if (!filePath || filePath === "system") return null;
  const { pem, error } = normalizeCaBundle(readFileSync(filePath, "utf8"));
  if (error !== null) throw new Error(`DATABASE_URL sslrootcert: ${error}`);
  return pem;
}

export function createSeedDraft(databaseUrl: string): ServerDraft {
  const parsedUrl = parseConnectionUrl(databaseUrl);
  if (!parsedUrl?.fields) {
    throw new Error(`DATABASE_URL: ${parsedUrl?.error ?? "Not a postgres:// URL"}`);
  }

  const result = serverFormSchema.safeParse({
    ...createFormValues(NEW_SERVER_DRAFT),
    name: truncateName(parsedUrl.fields.database ?? ""),
    // A URL with no sslmode means libpq's "prefer", which the app raises to "require".
    tlsMode: "require",
    caBundlePem: readCaBundle(databaseUrl),
    ...parsedUrl.fields,
  });
  if (!result.success) throw new Error(`DATABASE_URL: ${result.error.issues[0]?.message}`);
  return result.data;
}
