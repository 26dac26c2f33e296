import { useWindowDimensions } from "react-native";

const MIN_WIDE_WIDTH = 700;
const MAX_SHORT_HEIGHT = 500;

/** A tablet is wide, and a phone in landscape is both wide and short. */
export function useWindowClass(): { isWide: boolean; isShort: boolean } {
  const { width, height } = useWindowDimensions();
  return { isWide: width >= MIN_WIDE_WIDTH, isShort: height <= MAX_SHORT_HEIGHT };
}
