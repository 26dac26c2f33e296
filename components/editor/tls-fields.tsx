import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { View } from "react-native";

import { CaBundleButtons } from "@/components/connection/ca-bundle-buttons";
import { IconButton } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Notice } from "@/components/ui/notice";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { Caption, Typography } from "@/components/ui/typography";
import type { TlsMode, TrustBasis } from "@/postgres/pg-client";
import { getTrustBasis, isVerified } from "@/postgres/tls/tls-policy";
import { createCaBundleChanges } from "@/servers/server";
import { NEW_SERVER_DRAFT } from "@/servers/server-form";
import { formatCount } from "@/utils/format";
import { countCertificates } from "@/utils/pem";

import { type ServerForm, setFormValues } from "./server-form-methods";

const MODE_LABELS: Record<TlsMode, string> = {
  require: "require",
  "verify-ca": "verify-ca",
  "verify-full": "verify-full",
};

const TRUST_EXPLANATIONS: Record<TrustBasis, string> = {
  "system-roots-and-name": "Checks the certificate against this device’s roots, and its host name.",
  "ca-bundle-and-name": "Checks the certificate against your CA bundle, and its host name.",
  "ca-bundle": "Checks the certificate against your CA bundle, but not its host name.",
  pinned: "Accepts only the certificate that you trusted.",
  "system-roots-only": "Without a CA bundle, this accepts anyone’s public certificate.",
  "encrypted-only": "Encrypts the connection, but does not check who answers.",
};

interface TrustItemProps {
  title: string;
  detail: string;
  onRemove(): void;
}

function TrustItem({ title, detail, onRemove }: TrustItemProps): ReactElement {
  return (
    <Card className="flex-row items-center">
      <View className="flex-1">
        <Notice icon="shield-checkmark" tone="ok" title={title} detail={detail} />
      </View>
      <IconButton label={`Remove ${title}`} icon="close" onPress={onRemove} />
    </Card>
  );
}

export function TlsFields({ form }: { form: ServerForm }): ReactElement {
  const [tlsMode, caBundlePem, pinnedFingerprint] = useWatch({
    control: form.control,
    name: ["tlsMode", "caBundlePem", "pinnedFingerprint"],
  });
  const trustBasis = getTrustBasis({
    ...NEW_SERVER_DRAFT,
    tlsMode,
    caBundlePem,
    pinnedFingerprint,
  });
  const usesBundle = caBundlePem !== null && tlsMode !== "require";

  return (
    <View className="gap-2">
      <Typography variant="label">TLS verification</Typography>
      <SegmentedControl
        label="TLS verification"
        options={MODE_LABELS}
        value={tlsMode}
        onSelect={(selectedMode) => setFormValues(form, { tlsMode: selectedMode })}
      />
      <Caption tone={isVerified(trustBasis) ? "muted" : "warning"}>
        {TRUST_EXPLANATIONS[trustBasis]}
      </Caption>
      {trustBasis === "pinned" && (
        <TrustItem
          title="Trusted certificate"
          detail={`SHA-256 ${pinnedFingerprint?.slice(0, 16).toUpperCase()}…`}
          onRemove={() => setFormValues(form, { pinnedFingerprint: null, tlsMode: "verify-full" })}
        />
      )}
      {usesBundle ? (
        <TrustItem
          title="CA bundle"
          detail={formatCount(countCertificates(caBundlePem), "certificate")}
          onRemove={() => setFormValues(form, { caBundlePem: null })}
        />
      ) : (
        <CaBundleButtons
          onAdd={(pem) => setFormValues(form, createCaBundleChanges(pem, tlsMode))}
        />
      )}
    </View>
  );
}
