import { Children, type ReactElement, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { useWindowClass } from "@/hooks/use-window-class";

/** Above this font scale, a compact card's title no longer fits half of a phone's width. */
const MAX_COMPACT_FONT_SCALE = 1.15;

interface CardGridProps {
  /** Adds a column, for small cards. */
  isCompact?: boolean;
  children: ReactNode;
}

/** One column on a phone and two on a tablet. Give the cards `grow` to match their row's height. */
export function CardGrid({ isCompact = false, children }: CardGridProps): ReactElement {
  const { isWide } = useWindowClass();
  const { fontScale } = useWindowDimensions();
  const columnCount = (isWide ? 2 : 1) + (isCompact && fontScale <= MAX_COMPACT_FONT_SCALE ? 1 : 0);
  return (
    <View className="-m-1 flex-row flex-wrap">
      {Children.map(children, (child) => (
        <View className="p-1" style={{ width: `${Math.floor(1000 / columnCount) / 10}%` }}>
          {child}
        </View>
      ))}
    </View>
  );
}
