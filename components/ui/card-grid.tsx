import { Children, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

import { useIsTablet } from "@/hooks/use-is-tablet";

/** One column on a phone and two on a tablet. Give the cards `grow` to match their row's height. */
export function CardGrid({ children }: { children: ReactNode }): ReactElement {
  const isTablet = useIsTablet();
  return (
    <View className="-m-1 flex-row flex-wrap">
      {Children.map(
        children,
        (child) => child && <View className={`p-1 ${isTablet ? "w-1/2" : "w-full"}`}>{child}</View>,
      )}
    </View>
  );
}
