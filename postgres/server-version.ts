import { createPgError, createProtocolError } from "./error-catalog";
import type { ServerVersion } from "./pg-client";

const MINIMUM_VERSION_NUMBER = 90400;

/** Reads the leading numbers of `server_version`, ignoring `beta2` and packagers' suffixes. */
export function parseServerVersion(text: string): ServerVersion {
  const label = /^\d+(\.\d+){0,2}/.exec(text)?.[0];
  if (!label) throw createProtocolError(`server_version "${text}" does not start with a number`);

  const [first = 0, second = 0, third = 0] = label.split(".").map(Number);
  const number = first >= 10 ? first * 10_000 + second : first * 10_000 + second * 100 + third;
  if (number < MINIMUM_VERSION_NUMBER) {
    throw createPgError("unsupported-version", { detail: `The server runs PostgreSQL ${label}.` });
  }
  return { number, label };
}
