import type { ReactNode } from "react";
import { Text } from "react-native";

import { usePalette } from "@/hooks/use-palette";
import type { HighlightSpan } from "@/utils/sql/highlight";

const HIGHLIGHT_TONES = {
  keyword: "info",
  string: "ok",
  value: "warning",
  comment: "muted",
} as const;

/** The children of a code `Typography`. */
export function TokenSpans({ spans }: { spans: HighlightSpan[] }): ReactNode {
  const palette = usePalette();
  return spans.map(({ highlight, text }, index) =>
    highlight ? (
      <Text key={index} style={{ color: palette[HIGHLIGHT_TONES[highlight]] }}>
        {text}
      </Text>
    ) : (
      text
    ),
  );
}
