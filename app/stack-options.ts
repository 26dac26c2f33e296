import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";

/** iOS 26 starts the back swipe anywhere on screen, which would take drags away from charts. */
export const STACK_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  fullScreenGestureEnabled: false,
};
