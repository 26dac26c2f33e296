import { getStringAsync } from "expo-clipboard";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Caption } from "@/components/ui/typography";
import { useStores } from "@/hooks/use-stores";
import { CA_BUNDLE_TOO_LARGE, MAX_CA_BUNDLE_BYTES, normalizeCaBundle } from "@/servers/ca-bundle";
import { decodeUtf8 } from "@/utils/utf8";

export function CaBundleButtons({ onAdd }: { onAdd(caBundlePem: string): void }): ReactElement {
  const { filePicker } = useStores().services;
  const [error, setError] = useState<string | null>(null);

  function acceptText(text: string): void {
    const result = normalizeCaBundle(text);
    setError(result.error);
    if (result.pem !== null) onAdd(result.pem);
  }

  async function pickBundle(): Promise<void> {
    const result = await filePicker.pickFile(MAX_CA_BUNDLE_BYTES);
    if (result.kind === "picked") acceptText(decodeUtf8(result.bytes));
    if (result.kind === "too-large") setError(CA_BUNDLE_TOO_LARGE);
    if (result.kind === "unreadable") setError("That file could not be read");
  }

  async function pasteBundle(): Promise<void> {
    acceptText(await getStringAsync().catch(() => ""));
  }

  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Choose CA file"
          icon="document-outline"
          className="grow"
          onPress={pickBundle}
        />
        <Button label="Paste CA" icon="clipboard-outline" className="grow" onPress={pasteBundle} />
      </View>
      {error !== null && (
        <Caption tone="critical" role="alert">
          {error}
        </Caption>
      )}
    </View>
  );
}
