const PEM_HEADER = "-----BEGIN CERTIFICATE-----";
const PEM_FOOTER = "-----END CERTIFICATE-----";
const BODY_PATTERN = /^([A-Za-z\d+/]+={0,2})-----ENDCERTIFICATE-----/;

/** The base64 body of each certificate block in `text`, or null for a malformed block. */
export function listPemBodies(text: string): (string | null)[] {
  return text
    .split(PEM_HEADER)
    .slice(1)
    .map((block) => {
      const body = BODY_PATTERN.exec(block.replace(/\s/g, ""))?.[1];
      return body !== undefined && body.length % 4 === 0 ? body : null;
    });
}

export function formatPem(base64Body: string): string {
  return `${PEM_HEADER}\n${base64Body.replace(/.{1,64}/g, "$&\n")}${PEM_FOOTER}\n`;
}

export function countCertificates(pem: string): number {
  return pem.split(PEM_HEADER).length - 1;
}
