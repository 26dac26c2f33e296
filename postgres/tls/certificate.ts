import { sha224, sha256, sha384, sha512 } from "@noble/hashes/sha2.js";
import { bytesToHex } from "@noble/hashes/utils.js";
import { AsnConvert } from "@peculiar/asn1-schema";
import {
  Certificate,
  id_ce_subjectAltName,
  type Name,
  SubjectAlternativeName,
} from "@peculiar/asn1-x509";

import type { CertificateSummary } from "@/postgres/pg-client";

import type { CertificateNames } from "./host-name";

const COMMON_NAME_OID = "2.5.4.3";
const ATTRIBUTE_LABELS: Record<string, string> = {
  [COMMON_NAME_OID]: "CN",
  "2.5.4.6": "C",
  "2.5.4.7": "L",
  "2.5.4.8": "ST",
  "2.5.4.10": "O",
  "2.5.4.11": "OU",
  "1.2.840.113549.1.9.1": "E",
};

/** RFC 5929: the signature's own hash, with MD5 and SHA-1 raised to SHA-256. */
const BINDING_HASHES_BY_SIGNATURE_OID: Record<string, (bytes: Uint8Array) => Uint8Array> = {
  "1.2.840.113549.1.1.4": sha256, // md5WithRSAEncryption
  "1.2.840.113549.1.1.5": sha256, // sha1WithRSAEncryption
  "1.2.840.113549.1.1.11": sha256,
  "1.2.840.113549.1.1.12": sha384,
  "1.2.840.113549.1.1.13": sha512,
  "1.2.840.113549.1.1.14": sha224,
  "1.2.840.10045.4.1": sha256, // ecdsa-with-SHA1
  "1.2.840.10045.4.3.1": sha224,
  "1.2.840.10045.4.3.2": sha256,
  "1.2.840.10045.4.3.3": sha384,
  "1.2.840.10045.4.3.4": sha512,
};

export interface ParsedCertificate {
  summary: CertificateSummary;
  names: CertificateNames;
  /** The tls-server-end-point data, or null when the signature algorithm names no hash. */
  channelBindingData: Uint8Array | null;
}

function listAttributes(name: Name): { oid: string; value: string }[] {
  return Array.from(name)
    .flatMap((attributes) => Array.from(attributes))
    .map(({ type, value }) => ({ oid: type, value: value.toString() }));
}

function formatName(name: Name): string {
  return listAttributes(name)
    .map(({ oid, value }) => `${ATTRIBUTE_LABELS[oid] ?? oid}=${value}`)
    .join(", ");
}

export function parseCertificate(der: Uint8Array): ParsedCertificate {
  const { tbsCertificate, signatureAlgorithm } = AsnConvert.parse(der, Certificate);
  const { subject, issuer, validity, extensions } = tbsCertificate;
  const extension = extensions?.find(({ extnID }) => extnID === id_ce_subjectAltName);
  const alternativeNames = extension
    ? Array.from(AsnConvert.parse(extension.extnValue, SubjectAlternativeName))
    : [];

  const names: CertificateNames = {
    commonName: listAttributes(subject).find(({ oid }) => oid === COMMON_NAME_OID)?.value ?? null,
    dnsNames: alternativeNames.flatMap(({ dNSName }) => dNSName ?? []),
    ipAddresses: alternativeNames.flatMap(({ iPAddress }) => iPAddress ?? []),
  };
  return {
    names,
    channelBindingData:
      BINDING_HASHES_BY_SIGNATURE_OID[signatureAlgorithm.algorithm]?.(der) ?? null,
    summary: {
      subject: formatName(subject),
      issuer: formatName(issuer),
      hostNames: [...names.dnsNames, ...names.ipAddresses],
      expiresAtMs: validity.notAfter.getTime().getTime(),
      fingerprint: bytesToHex(sha256(der)),
    },
  };
}
