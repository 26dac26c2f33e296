import type { ReactElement } from "react";
import type { TextProps } from "react-native";

import { Typography } from "@/components/ui/typography";
import { highlightSql } from "@/utils/sql/highlight";

import { TokenSpans } from "./token-spans";

/** For previews and short statements. `SqlDocument` shows text of any length. */
export function SqlText({ sql, ...textProps }: { sql: string } & TextProps): ReactElement {
  return (
    <Typography variant="code" {...textProps}>
      <TokenSpans spans={highlightSql(sql)} />
    </Typography>
  );
}
