import { useWindowDimensions } from "react-native";

import { TABLET_MIN_WIDTH } from "@/constants/theme";

/** Also true for a phone in landscape, and false for a tablet in a narrow split view. */
export function useIsTablet(): boolean {
  return useWindowDimensions().width >= TABLET_MIN_WIDTH;
}
