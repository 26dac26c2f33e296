import { convertToPgError, createPgError } from "@/postgres/error-catalog";
import type { MessageChannel } from "@/postgres/message-channel";
import type { ConnectionTarget, TrustBasis } from "@/postgres/pg-client";
import type { PgError } from "@/postgres/pg-error";
import type { ChainTrust } from "@/services/transport";

import { parseCertificate, type ParsedCertificate } from "./certificate";
import { matchesHostName } from "./host-name";

function getChainTrust({ tlsMode, caBundlePem }: ConnectionTarget): ChainTrust {
  if (tlsMode === "require") return { kind: "any" };
  if (caBundlePem !== null) return { kind: "ca-bundle", pem: caBundlePem };
  return { kind: "system-roots", checkHostName: tlsMode === "verify-full" };
}

export function getTrustBasis(target: ConnectionTarget): TrustBasis {
  const hasBundle = target.caBundlePem !== null;
  switch (target.tlsMode) {
    case "require":
      return target.pinnedFingerprint === null ? "encrypted-only" : "pinned";
    case "verify-ca":
      return hasBundle ? "ca-bundle" : "system-roots-only";
    case "verify-full":
      return hasBundle ? "ca-bundle-and-name" : "system-roots-and-name";
  }
}

export function isVerified(trustBasis: TrustBasis): boolean {
  return trustBasis !== "encrypted-only" && trustBasis !== "system-roots-only";
}

/** A failed handshake returns no certificate, so a second, unverified connection reads it. */
async function attachCertificate(
  channel: MessageChannel,
  { host, port }: ConnectionTarget,
  error: PgError,
): Promise<PgError> {
  if (error.kind !== "untrusted-certificate") return error;
  const { summary } = parseCertificate(await channel.probeCertificate(host, port));
  return createPgError("untrusted-certificate", {
    detail: error.detail ?? undefined,
    certificate: summary,
  });
}

/** Opens the channel and applies the target's mode, host name and pin to the certificate. */
export async function openVerifiedChannel(
  channel: MessageChannel,
  target: ConnectionTarget,
): Promise<ParsedCertificate> {
  const { host, port, tlsMode, pinnedFingerprint } = target;
  let certificateDer: Uint8Array;
  try {
    certificateDer = await channel.open({ host, port, trust: getChainTrust(target) });
  } catch (error) {
    throw await attachCertificate(channel, target, convertToPgError(error));
  }

  const certificate = parseCertificate(certificateDer);
  const { names, summary } = certificate;
  if (tlsMode === "verify-full" && !matchesHostName(names, host)) {
    throw createPgError("host-name-mismatch", { certificate: summary });
  }
  if (getTrustBasis(target) === "pinned" && summary.fingerprint !== pinnedFingerprint) {
    throw createPgError("certificate-changed", { certificate: summary });
  }
  return certificate;
}
