import { IPv6 } from "ipaddr.js";
import * as z from "zod/mini";

import { SERVER_COLOURS, SERVER_ICONS } from "@/constants/server-appearance";
import { TLS_MODES } from "@/postgres/pg-client";

import type { LoginFields, ServerDraft } from "./server";

export const MAX_NAME_LENGTH = 40;
export const DEFAULT_PORT = 5432;

const MAX_PORT = 65_535;
const MAX_IDENTIFIER_LENGTH = 255;
/** Leaves room for the signed tokens that managed services use as passwords. */
const MAX_PASSWORD_LENGTH = 4096;

export const NEW_SERVER_DRAFT: ServerDraft = {
  name: "",
  host: "",
  port: DEFAULT_PORT,
  database: "",
  user: "",
  password: null,
  tlsMode: "verify-full",
  caBundlePem: null,
  pinnedFingerprint: null,
  requireChannelBinding: false,
  watchOnly: false,
  colour: SERVER_COLOURS[0].dark,
  icon: SERVER_ICONS[0],
};

const trimmedString = z.string().check(z.trim());

const nameSchema = trimmedString.check(
  z.refine(
    (name) => name !== "" && Array.from(name).length <= MAX_NAME_LENGTH,
    `Name must be 1–${MAX_NAME_LENGTH} characters`,
  ),
);

const hostSchema = trimmedString.check(
  z.overwrite((host) => host.replace(/^\[(.*:.*)\]$/, "$1")),
  z.minLength(1, "Host is required"),
  z.refine(
    (host) => /^[\w.-]{1,253}$/.test(host) || IPv6.isValid(host),
    "Enter a host name or IP address, without a port or spaces",
  ),
);

const portSchema = z.pipe(
  trimmedString.check(
    z.refine(
      (port) => /^\d+$/.test(port) && Number(port) >= 1 && Number(port) <= MAX_PORT,
      `Port must be 1–${MAX_PORT}`,
    ),
  ),
  z.transform((port) => Number(port)),
);

function createIdentifierSchema(label: string): z.ZodMiniString<string> {
  return trimmedString.check(
    z.minLength(1, `${label} is required`),
    z.maxLength(
      MAX_IDENTIFIER_LENGTH,
      `${label} must be at most ${MAX_IDENTIFIER_LENGTH} characters`,
    ),
    z.refine((text) => !text.includes("\0"), `${label} cannot contain a null character`),
  );
}

export const credentialsSchema = z.object({
  user: createIdentifierSchema("User"),
  password: z.pipe(
    z.string().check(
      z.maxLength(
        MAX_PASSWORD_LENGTH,
        `Password must be at most ${MAX_PASSWORD_LENGTH} characters`,
      ),
      z.refine((text) => !text.includes("\0"), "Password cannot contain a null character"),
    ),
    z.transform((password) => password || null),
  ),
});

export const loginFormSchema = z.extend(credentialsSchema, {
  host: hostSchema,
  port: portSchema,
  database: createIdentifierSchema("Database"),
  tlsMode: z.enum(TLS_MODES),
  caBundlePem: z.nullable(z.string()),
  pinnedFingerprint: z.nullable(z.string()),
  requireChannelBinding: z.boolean(),
});

export const LOGIN_FIELD_NAMES = Object.keys(loginFormSchema.shape) as (keyof LoginFields)[];

export const serverFormSchema = z.extend(loginFormSchema, {
  name: nameSchema,
  watchOnly: z.boolean(),
  colour: z.string(),
  icon: z.string(),
});

export type ServerFormValues = z.input<typeof serverFormSchema>;

export function createFormValues(draft: ServerDraft): ServerFormValues {
  return { ...draft, port: String(draft.port), password: draft.password ?? "" };
}
