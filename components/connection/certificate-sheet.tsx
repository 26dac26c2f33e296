import { isPast } from "date-fns/isPast";
import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { PropertyList } from "@/components/ui/property-list";
import { Sheet } from "@/components/ui/sheet";
import { Typography } from "@/components/ui/typography";
import type { TlsMode } from "@/postgres/pg-client";
import type { PgError } from "@/postgres/pg-error";
import { createCaBundleChanges, createPinChanges, type TrustChanges } from "@/servers/server";
import { formatDate } from "@/utils/format";

import { CaBundleButtons } from "./ca-bundle-buttons";

interface CertificateSheetProps {
  error: PgError;
  tlsMode: TlsMode;
  onResolve(changes: TrustChanges): void;
  onDismiss(): void;
}

/** Pairs of capitals, as openssl prints them. Spaces let the line wrap between pairs. */
function formatFingerprint(fingerprint: string): string {
  return fingerprint.toUpperCase().replace(/..(?!$)/g, "$& ");
}

export function CertificateSheet({
  error,
  tlsMode,
  onResolve,
  onDismiss,
}: CertificateSheetProps): ReactElement | null {
  if (!error.certificate) return null;
  const { subject, issuer, hostNames, expiresAtMs, fingerprint } = error.certificate;
  return (
    <Sheet title={error.message} onDismiss={onDismiss}>
      <Typography tone="muted">{error.hint}</Typography>
      <Card>
        <PropertyList
          properties={{
            Subject: subject,
            Issuer: issuer === subject ? `${issuer} (self-signed)` : issuer,
            "Valid for": hostNames.join(", ") || undefined,
            Expires: `${formatDate(expiresAtMs)}${isPast(expiresAtMs) ? " (expired)" : ""}`,
          }}
        />
        <Typography tone="muted">SHA-256 fingerprint</Typography>
        <Typography variant="code" selectable>
          {formatFingerprint(fingerprint)}
        </Typography>
      </Card>
      <Button
        label="Trust this certificate"
        variant={error.kind === "certificate-changed" ? "destructive" : "primary"}
        onPress={() => onResolve(createPinChanges(fingerprint))}
      />
      <CaBundleButtons onAdd={(pem) => onResolve(createCaBundleChanges(pem, tlsMode))} />
    </Sheet>
  );
}
