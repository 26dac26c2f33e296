import type { ReactElement } from "react";
import { View } from "react-native";

import { MISSING_VALUE } from "@/utils/format";

import { Typography } from "./typography";

interface PropertyListProps {
  /** Values by label. Null shows a dash, and undefined leaves the row out. */
  properties: Record<string, string | null | undefined>;
}

export function PropertyList({ properties }: PropertyListProps): ReactElement {
  const rows = Object.entries(properties).filter(([, value]) => value !== undefined);
  return (
    <View className="gap-3 py-1">
      {rows.map(([label, value]) => (
        <View key={label} accessible className="flex-row flex-wrap justify-between gap-x-4">
          <Typography tone="muted" className="shrink">
            {label}
          </Typography>
          <Typography selectable className="shrink">
            {value ?? MISSING_VALUE}
          </Typography>
        </View>
      ))}
    </View>
  );
}
