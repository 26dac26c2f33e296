import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from "expo-local-authentication";
import { Platform } from "react-native";
import { beforeEach, expect, test, vi } from "vitest";

import { deviceLock } from "@/services/device/device-lock";

const screenCapture = vi.hoisted(() => ({
  enableAppSwitcherProtectionAsync: vi.fn(),
  disableAppSwitcherProtectionAsync: vi.fn(),
  preventScreenCaptureAsync: vi.fn(),
  allowScreenCaptureAsync: vi.fn(),
}));
vi.mock("expo-screen-capture", () => screenCapture);
vi.mock("react-native", () => ({ Platform: {} }));
vi.mock("expo-local-authentication", () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  getEnrolledLevelAsync: vi.fn(),
  authenticateAsync: vi.fn(),
}));

beforeEach(() => {
  vi.resetAllMocks();
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.SECRET);
});

test("reports a device without a passcode as not enrolled", async () => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.NONE);
  expect(await deviceLock.authenticateUser("Unlock")).toBe("not-enrolled");
});

test("accepts the passcode on a device without biometrics", async () => {
  authenticateAsync.mockImplementation(async (options) => ({
    success: !options.disableDeviceFallback,
  }));
  expect(await deviceLock.authenticateUser("Unlock")).toBe("authenticated");
});

test.for(["user_cancel", "lockout", "not_enrolled"])(
  "rejects a prompt that ends with %s on a device that has a passcode",
  async (error) => {
    authenticateAsync.mockResolvedValue({ success: false, error });
    expect(await deviceLock.authenticateUser("Unlock")).toBe("rejected");
  },
);

test.for([
  { platform: "ios", isEnabled: true, method: "enableAppSwitcherProtectionAsync" },
  { platform: "ios", isEnabled: false, method: "disableAppSwitcherProtectionAsync" },
  { platform: "android", isEnabled: true, method: "preventScreenCaptureAsync" },
  { platform: "android", isEnabled: false, method: "allowScreenCaptureAsync" },
])(
  "sets switcher protection to $isEnabled on $platform",
  async ({ platform, isEnabled, method }) => {
    Platform.OS = platform;
    await deviceLock.setSwitcherProtection(isEnabled);
    expect(screenCapture[method]).toHaveBeenCalledOnce();
  },
);
