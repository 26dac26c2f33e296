import { notificationAsync, NotificationFeedbackType } from "expo-haptics";

/** A device without a haptic engine rejects, which is nothing to report. */
export function playHaptic(type: keyof typeof NotificationFeedbackType): void {
  notificationAsync(NotificationFeedbackType[type]).catch(() => {});
}
