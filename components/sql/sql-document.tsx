import { FlashList } from "@shopify/flash-list";
import { type ReactElement, type ReactNode, useMemo } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { CardHeader } from "@/components/ui/card";
import { Caption, Typography } from "@/components/ui/typography";
import { useContentPadding } from "@/hooks/use-content-padding";
import { useCopyText } from "@/hooks/use-copy-text";
import { HighlightedBlocks } from "@/utils/sql/highlight";

import { TokenSpans } from "./token-spans";

interface SqlDocumentProps {
  sql: string;
  /** Says how the text differs from what the session sent. */
  remark: string | null;
  /** Copy waits while a preview stands in for text that is on its way. */
  isLoading: boolean;
  header?: ReactNode;
  details: ReactNode;
}

function Block({ blocks, index }: { blocks: HighlightedBlocks; index: number }): ReactElement {
  return (
    <Typography variant="code" selectable testID="sql-block" className="bg-card px-card">
      <TokenSpans spans={blocks.getSpans(index)} />
    </Typography>
  );
}

/** A scrolling page with a statement of any length. */
export function SqlDocument({
  sql,
  remark,
  isLoading,
  header,
  details,
}: SqlDocumentProps): ReactElement {
  const copyText = useCopyText();
  const padding = useContentPadding();
  const blocks = useMemo(() => new HighlightedBlocks(sql), [sql]);
  // Under a long statement the details would be out of reach.
  const showsDetailsFirst = blocks.blockLengths.length > 1;

  return (
    <FlashList
      // A list that has measured the one-line preview would mount dozens of blocks at once.
      key={blocks.blockLengths.length}
      tabIndex={0}
      data={blocks.blockLengths}
      renderItem={({ index }) => <Block blocks={blocks} index={index} />}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={padding}
      ListHeaderComponent={
        <View className="gap-2">
          {header}
          {showsDetailsFirst && details}
          <View className="gap-2 rounded-t-xl bg-card px-card pb-2 pt-card">
            <CardHeader title="Query">
              <Button
                label="Copy"
                icon="copy-outline"
                isBusy={isLoading}
                onPress={() => copyText(sql, "Query copied")}
              />
            </CardHeader>
            {remark !== null && <Caption tone="warning">{remark}</Caption>}
          </View>
        </View>
      }
      ListFooterComponent={
        <View className="gap-2">
          <View className="h-card rounded-b-xl bg-card" />
          {!showsDetailsFirst && details}
        </View>
      }
    />
  );
}
