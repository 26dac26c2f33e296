import { DEFAULT_PORT, type ServerFormValues } from "./server-form";
import { resolveTlsMode } from "./ssl-mode";

/** Also finds the URL in `DATABASE_URL="…"`, `psql '…'` and `jdbc:…`, as people copy it. */
const URL_PATTERN = /(["']?)(postgres(?:ql)?:\/\/.*?)\1\s*$/i;

export type ConnectionUrlResult =
  { fields: Partial<ServerFormValues>; error: null } | { fields: null; error: string };

const MALFORMED_URL: ConnectionUrlResult = {
  fields: null,
  error:
    "That URL cannot be read. It needs one host, and # / ? % in a password must be percent-encoded.",
};

function readUrlFields(url: URL): ConnectionUrlResult {
  // An unescaped # / or ? in a password ends the authority early and pushes the @ past it.
  const hasStrayAtSign = `${url.pathname}${url.hash}${[...url.searchParams.keys()]}`.includes("@");
  if (hasStrayAtSign) return MALFORMED_URL;

  // libpq does not read + as a space.
  const parameters = new URLSearchParams(url.search.replaceAll("+", "%2B"));
  const getValue = (name: string, urlPart = ""): string =>
    parameters.get(name) ?? decodeURIComponent(urlPart);

  const user = getValue("user", url.username);
  const fields: Partial<ServerFormValues> = {
    host: getValue("host", url.hostname),
    port: getValue("port", url.port) || String(DEFAULT_PORT),
    database: getValue("dbname", url.pathname.slice(1)) || user,
    user,
    password: getValue("password", url.password),
    ...(getValue("channel_binding") === "require" && { requireChannelBinding: true }),
  };
  if (!parameters.has("sslmode") && !parameters.has("sslrootcert")) return { fields, error: null };

  const tlsMode = resolveTlsMode(getValue("sslmode"), getValue("sslrootcert"));
  return tlsMode
    ? { fields: { ...fields, tlsMode }, error: null }
    : { fields: null, error: "That URL has an unknown sslmode" };
}

/** Returns null when the text holds no postgres:// URL. Errors never quote the text. */
export function parseConnectionUrl(text: string): ConnectionUrlResult | null {
  const urlText = URL_PATTERN.exec(text)?.[2];
  if (!urlText) return null;
  try {
    return readUrlFields(new URL(urlText));
  } catch {
    return MALFORMED_URL;
  }
}
