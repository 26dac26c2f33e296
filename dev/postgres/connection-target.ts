import { LOOPBACK_ADDRESS } from "@/dev/network/loopback";
import type { ConnectionTarget } from "@/postgres/pg-client";

import { LOGINS, PRACTICE_DATABASE } from "./logins";

/** The superuser on a loopback port, encrypted but unverified unless `overrides` says otherwise. */
export function createTarget(
  port: number,
  overrides: Partial<ConnectionTarget> = {},
): ConnectionTarget {
  return {
    host: LOOPBACK_ADDRESS,
    port,
    database: PRACTICE_DATABASE,
    user: LOGINS.superuser.user,
    tlsMode: "require",
    caBundlePem: null,
    pinnedFingerprint: null,
    requireChannelBinding: false,
    ...overrides,
  };
}
