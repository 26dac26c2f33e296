import type { ReactElement } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { useCopyText } from "@/hooks/use-copy-text";

import { SqlText } from "./sql-text";

/** SQL for the operator to run elsewhere. */
export function SqlSnippet({ sql }: { sql: string }): ReactElement {
  const copyText = useCopyText();
  return (
    <View className="gap-2 rounded-lg border border-line bg-card p-2.5">
      <SqlText sql={sql} selectable />
      <Button label="Copy SQL" icon="copy-outline" onPress={() => copyText(sql, "SQL copied")} />
    </View>
  );
}
