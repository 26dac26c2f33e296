import "reflect-metadata";

import { isIP } from "node:net";

import * as x509 from "@peculiar/x509";
import { addDays } from "date-fns";

const KEY_ALGORITHMS = {
  ec: { name: "ECDSA", namedCurve: "P-256" },
  rsa: { name: "RSASSA-PKCS1-v1_5", modulusLength: 2048, publicExponent: Uint8Array.of(1, 0, 1) },
};

export interface IssuedCertificate {
  certificatePem: string;
  privateKeyPem: string;
  subject: string;
  signingKey: CryptoKey;
}

export interface CertificateOptions {
  commonName: string;
  /** DNS names and IP addresses for the subjectAltName extension. */
  alternativeNames?: string[];
  /** The certificate is self-signed when this is omitted. */
  issuer?: IssuedCertificate;
  isAuthority?: boolean;
  /** A negative value gives an expired certificate. */
  validityDays?: number;
  keyType?: keyof typeof KEY_ALGORITHMS;
  hash?: "SHA-256" | "SHA-384" | "SHA-512";
}

export async function issueCertificate({
  commonName,
  alternativeNames = [],
  issuer,
  isAuthority = false,
  validityDays = 90,
  keyType = "ec",
  hash = "SHA-256",
}: CertificateOptions): Promise<IssuedCertificate> {
  const algorithm = { ...KEY_ALGORITHMS[keyType], hash };
  const keys = await crypto.subtle.generateKey(algorithm, true, ["sign", "verify"]);
  const subject = `CN=${commonName}`;
  const signingKey = issuer?.signingKey ?? keys.privateKey;

  const extensions: x509.Extension[] = [
    new x509.BasicConstraintsExtension(isAuthority, undefined, true),
  ];
  if (alternativeNames.length > 0) {
    extensions.push(
      new x509.SubjectAlternativeNameExtension(
        alternativeNames.map((value): x509.JsonGeneralName => ({
          type: isIP(value) ? "ip" : "dns",
          value,
        })),
      ),
    );
  }

  const certificate = await x509.X509CertificateGenerator.create({
    subject,
    issuer: issuer?.subject ?? subject,
    notBefore: addDays(Date.now(), -365),
    notAfter: addDays(Date.now(), validityDays),
    publicKey: keys.publicKey,
    signingKey,
    signingAlgorithm: { name: signingKey.algorithm.name, hash },
    extensions,
  });
  const privateKeyDer = await crypto.subtle.exportKey("pkcs8", keys.privateKey);
  return {
    certificatePem: `${certificate.toString("pem")}\n`,
    privateKeyPem: `${x509.PemConverter.encode(privateKeyDer, "PRIVATE KEY")}\n`,
    subject,
    signingKey: keys.privateKey,
  };
}

export interface ServerIdentity {
  /** The leaf certificate, followed by any intermediates that the server sends. */
  certificatePem: string;
  privateKeyPem: string;
  caPem: string;
}

/** A new private CA and a server certificate for the loopback names. */
export async function createLoopbackIdentity(
  overrides: Partial<CertificateOptions> = {},
): Promise<ServerIdentity> {
  const authority = await issueCertificate({ commonName: "Practice CA", isAuthority: true });
  const { certificatePem, privateKeyPem } = await issueCertificate({
    commonName: "localhost",
    alternativeNames: ["localhost", "127.0.0.1", "::1"],
    issuer: authority,
    ...overrides,
  });
  return { certificatePem, privateKeyPem, caPem: authority.certificatePem };
}
