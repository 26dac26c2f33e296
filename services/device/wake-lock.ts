import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

import type { WakeLock } from "@/services/services";

let acquisitionCount = 0;

/** Both calls reject on Android once the activity is gone, when there is no screen to keep on. */
function ignoreMissingActivity(): void {}

export const wakeLock: WakeLock = {
  acquire() {
    acquisitionCount += 1;
    // The screen stays on until every tag is released.
    const tag = `wake-lock-${acquisitionCount}`;
    const activation = activateKeepAwakeAsync(tag).catch(ignoreMissingActivity);
    return () => void activation.then(() => deactivateKeepAwake(tag)).catch(ignoreMissingActivity);
  },
};
