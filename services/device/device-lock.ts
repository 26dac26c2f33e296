import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from "expo-local-authentication";
import * as ScreenCapture from "expo-screen-capture";
import { Platform } from "react-native";

import type { DeviceLock } from "@/services/services";

const MAX_BLUR_INTENSITY = 1;

export const deviceLock: DeviceLock = {
  async authenticateUser(prompt) {
    // isEnrolledAsync() would be false on a device that has a passcode and no biometrics.
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return "not-enrolled";
    const { success } = await authenticateAsync({
      promptMessage: prompt,
      disableDeviceFallback: false,
    });
    return success ? "authenticated" : "rejected";
  },

  setSwitcherProtection(isEnabled) {
    if (Platform.OS === "ios") {
      return isEnabled
        ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
        : ScreenCapture.disableAppSwitcherProtectionAsync();
    }
    // On Android the module offers only FLAG_SECURE, which also blocks screenshots.
    return isEnabled
      ? ScreenCapture.preventScreenCaptureAsync()
      : ScreenCapture.allowScreenCaptureAsync();
  },
};
