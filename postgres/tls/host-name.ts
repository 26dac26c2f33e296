import { isValid as isIpAddress, parse as parseIpAddress } from "ipaddr.js";

export interface CertificateNames {
  commonName: string | null;
  dnsNames: string[];
  ipAddresses: string[];
}

/** Unicode case folding would let the Kelvin sign match "k". */
function lowerAscii(text: string): string {
  return text.replace(/[A-Z]/g, (letter) => letter.toLowerCase());
}

function matchesPattern(pattern: string, host: string): boolean {
  if (pattern === host) return true;
  const firstDotIndex = host.indexOf(".");
  const hasParentDomain = firstDotIndex > 0 && firstDotIndex < host.length - 1;
  return hasParentDomain && pattern === `*${host.slice(firstDotIndex)}`;
}

function normalizeAddress(address: string): string {
  return parseIpAddress(address).toNormalizedString();
}

/** libpq's rules: the common name counts only when no alternative name is of the host's kind. */
export function matchesHostName(names: CertificateNames, host: string): boolean {
  const { commonName, dnsNames, ipAddresses } = names;
  const isAddress = isIpAddress(host);
  if (isAddress) {
    const addresses = ipAddresses.filter(isIpAddress).map(normalizeAddress);
    if (addresses.includes(normalizeAddress(host))) return true;
  }
  const hasNameOfHostKind = (isAddress ? ipAddresses : dnsNames).length > 0;
  const patterns = hasNameOfHostKind || commonName === null ? dnsNames : [...dnsNames, commonName];
  return patterns.some((pattern) => matchesPattern(lowerAscii(pattern), lowerAscii(host)));
}
