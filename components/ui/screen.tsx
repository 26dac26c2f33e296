import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CARD_GAP, GUTTER } from "@/constants/theme";
import { useContentPadding } from "@/hooks/use-content-padding";

const FORM_MAX_WIDTH = 640;
const FORM_GAP = 16;
/** Leaves room under the focused field for its border and its error. */
const KEYBOARD_CLEARANCE = 56;

interface ContainerProps {
  children: ReactNode;
}

/** The bottom inset is left to the scrolling body, the footer or the tab bar. */
export function Screen({ children }: ContainerProps): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-screen"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      {children}
    </View>
  );
}

export function ScrollBody({ children }: ContainerProps): ReactElement {
  const padding = useContentPadding();
  return (
    <ScrollView tabIndex={0} contentContainerStyle={{ ...padding, flexGrow: 1, gap: CARD_GAP }}>
      {children}
    </ScrollView>
  );
}

export function FormBody({ children }: ContainerProps): ReactElement {
  const padding = useContentPadding();
  return (
    <KeyboardAwareScrollView bottomOffset={KEYBOARD_CLEARANCE} keyboardShouldPersistTaps="handled">
      <View
        className="w-full self-center"
        style={{ ...padding, gap: FORM_GAP, maxWidth: FORM_MAX_WIDTH }}
      >
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}

export function ScreenFooter({ children }: ContainerProps): ReactElement {
  const { paddingBottom } = useContentPadding();
  return (
    <View className="gap-2 px-gutter pt-2" style={{ paddingBottom: paddingBottom - GUTTER / 2 }}>
      {children}
    </View>
  );
}
