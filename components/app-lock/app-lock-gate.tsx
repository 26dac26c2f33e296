import { type ReactElement, type ReactNode, useEffect } from "react";
import { AppState, BackHandler, Keyboard, View } from "react-native";
import { useStore } from "zustand";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen, ScrollBody } from "@/components/ui/screen";
import { useBackButton } from "@/hooks/use-back-button";
import { useIsAppLocked } from "@/hooks/use-is-app-locked";
import { useStores } from "@/hooks/use-stores";
import { isAppLockRequired } from "@/store/app-lock-store";

function LockCover({ onUnlock }: { onUnlock(): void }): ReactElement {
  useBackButton(BackHandler.exitApp);
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <View className="absolute inset-0">
      <Screen>
        <ScrollBody>
          <EmptyState
            icon="lock-closed"
            title="Tuskwatch is locked"
            message="Unlock it with this device’s biometrics or passcode."
          >
            <Button label="Unlock" variant="primary" onPress={onUnlock} />
          </EmptyState>
        </ScrollBody>
      </Screen>
    </View>
  );
}

/** Covers the app while it is locked or in the switcher. The screens keep their state beneath. */
export function AppLockGate({ children }: { children: ReactNode }): ReactElement {
  const { appLockStore, settingsStore } = useStores();
  const { visibility, setVisibility, unlockApp } = useStore(appLockStore);
  const isLockRequired = useStore(settingsStore, isAppLockRequired);
  const isLocked = useIsAppLocked();
  const isCovered = isLocked || (isLockRequired && visibility !== "active");
  // Not "active": the prompt itself makes iOS inactive, so a cancel would prompt again at once.
  const shouldPrompt = isLocked && visibility !== "background";

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) =>
      setVisibility(state === "active" || state === "background" ? state : "inactive"),
    );
    return () => subscription.remove();
  }, [setVisibility]);

  useEffect(() => {
    if (shouldPrompt) void unlockApp();
  }, [shouldPrompt, unlockApp]);

  return (
    <>
      <View className="flex-1" aria-hidden={isCovered}>
        {children}
      </View>
      {isCovered && <LockCover onUnlock={unlockApp} />}
    </>
  );
}
