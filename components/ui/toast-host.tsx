import { type ReactElement, useEffect } from "react";
import { AccessibilityInfo, Platform, View } from "react-native";
import { Portal, Snackbar } from "react-native-paper";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useStore } from "zustand";

import { OVERLAY_MAX_WIDTH } from "@/constants/theme";
import { useStores } from "@/hooks/use-stores";

import { Icon } from "./icon";
import { Caption, Typography } from "./typography";

const DURATIONS_MS = { success: 4000, failure: 8000 };
/** Clears the tab bar and a screen's footer buttons. */
const BOTTOM_OFFSET = 68;

export function ToastHost(): ReactElement | null {
  const { toast, dismissToast } = useStore(useStores().toastStore);
  const keyboardHeight = useKeyboardState((state) => state.height);

  useEffect(() => {
    // iOS ignores the Snackbar's live region.
    if (toast && Platform.OS === "ios") AccessibilityInfo.announceForAccessibility(toast.message);
  }, [toast]);

  if (!toast) return null;
  return (
    <Portal>
      <Snackbar
        key={toast.id}
        visible
        testID="toast"
        duration={DURATIONS_MS[toast.isFailure ? "failure" : "success"]}
        onDismiss={dismissToast}
        wrapperStyle={{
          alignSelf: "center",
          maxWidth: OVERLAY_MAX_WIDTH,
          bottom: Math.max(keyboardHeight, BOTTOM_OFFSET),
        }}
        style={{ borderRadius: 12, pointerEvents: "none" }}
      >
        <View className="flex-row items-center gap-2.5">
          <Icon name={toast.isFailure ? "alert-circle" : "checkmark-circle"} tone="screen" />
          <View className="flex-1">
            <Typography variant="label" tone="screen">
              {toast.message}
            </Typography>
            {toast.detail ? <Caption tone="screen">{toast.detail}</Caption> : null}
          </View>
        </View>
      </Snackbar>
    </Portal>
  );
}
