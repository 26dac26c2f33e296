import type { ReactElement } from "react";
import { useStore } from "zustand";

import { SettingsForm } from "@/components/settings/settings-form";
import { UnreadableSettings } from "@/components/settings/unreadable-settings";
import { FormBody, Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { useStores } from "@/hooks/use-stores";

export function SettingsScreen(): ReactElement {
  const isReady = useStore(useStores().settingsStore, (state) => state.status === "ready");
  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <UnreadableSettings />
      {isReady && (
        <FormBody>
          <SettingsForm />
        </FormBody>
      )}
    </Screen>
  );
}
