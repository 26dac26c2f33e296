import { type ReactElement, useEffect, useState } from "react";
import { Keyboard, View } from "react-native";

import { CertificateSheet } from "@/components/connection/certificate-sheet";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Notice } from "@/components/ui/notice";
import { Caption } from "@/components/ui/typography";
import { type ConnectionTestResult, useConnectionTest } from "@/hooks/use-connection-test";
import { useServers } from "@/hooks/use-stores";
import type { TrustBasis } from "@/postgres/pg-client";
import { isVerified } from "@/postgres/tls/tls-policy";
import { getEndpointKey, type Server, type TrustChanges } from "@/servers/server";
import { LOGIN_FIELD_NAMES, loginFormSchema } from "@/servers/server-form";
import { formatDate } from "@/utils/format";

import { type ServerForm, setFormValues } from "./server-form-methods";

const TRUST_RESULTS: Record<TrustBasis, string> = {
  "system-roots-and-name": "Certificate and host name verified by this device’s roots",
  "ca-bundle-and-name": "Certificate and host name verified by your CA bundle",
  "ca-bundle": "Certificate verified by your CA bundle",
  pinned: "Certificate matches the one that you trusted",
  "system-roots-only": "Encrypted, but not verified: any public certificate would pass",
  "encrypted-only": "Encrypted, but the certificate was not verified",
};

function TestResultCard({ result }: { result: ConnectionTestResult }): ReactElement | null {
  if (result.status === "running") return null;
  if (result.status === "failed") {
    const { message, hint, detail } = result.error;
    return (
      <Card role="alert">
        <Notice icon="close-circle" tone="critical" title={message} detail={hint} />
        {detail !== null && <Caption selectable>{detail}</Caption>}
      </Card>
    );
  }
  const { trustBasis, certificate } = result.info;
  return (
    <Card role="alert">
      <Notice
        icon="checkmark-circle"
        tone="ok"
        title={`Connected to PostgreSQL ${result.version?.label}`}
      >
        <Caption tone={isVerified(trustBasis) ? "muted" : "warning"}>
          {TRUST_RESULTS[trustBasis]}
        </Caption>
        <Caption>Certificate expiry: {formatDate(certificate.expiresAtMs)}</Caption>
      </Notice>
    </Card>
  );
}

export function ConnectionTest({
  form,
  server,
}: {
  form: ServerForm;
  server?: Server;
}): ReactElement {
  const { result, runTest, resetTest } = useConnectionTest();
  const markConnected = useServers((state) => state.markConnected);
  const [dismissedResult, setDismissedResult] = useState<ConnectionTestResult | null>(null);

  // A result describes the values that were tested, so it goes when one of them changes.
  useEffect(
    () =>
      form.subscribe({ name: LOGIN_FIELD_NAMES, formState: { values: true }, callback: resetTest }),
    [form, resetTest],
  );

  async function testFormValues(): Promise<void> {
    if (!(await form.trigger(LOGIN_FIELD_NAMES, { shouldFocus: true }))) return;
    Keyboard.dismiss();
    const fields = loginFormSchema.parse(form.getValues());
    const isConnected = await runTest(fields);
    if (
      server &&
      isConnected &&
      getEndpointKey({ ...server, ...fields }) === getEndpointKey(server)
    ) {
      await markConnected(server.id);
    }
  }

  function applyTrustChanges(changes: TrustChanges): void {
    setFormValues(form, changes);
    void testFormValues();
  }

  return (
    <View className="gap-2">
      {result && <TestResultCard result={result} />}
      <Button
        label="Test connection"
        icon="flash-outline"
        variant="outline"
        isBusy={result?.status === "running"}
        onPress={testFormValues}
      />
      {result?.status === "failed" && result !== dismissedResult && (
        <CertificateSheet
          error={result.error}
          tlsMode={form.getValues("tlsMode")}
          onResolve={applyTrustChanges}
          onDismiss={() => setDismissedResult(result)}
        />
      )}
    </View>
  );
}
