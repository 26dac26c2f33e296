import type { ReactElement } from "react";
import { useStore } from "zustand";

import { SegmentedControl } from "@/components/ui/segmented-control";
import { SwitchRow } from "@/components/ui/switch-row";
import { Caption, SectionTitle } from "@/components/ui/typography";
import { useStores } from "@/hooks/use-stores";

import { ThresholdFields } from "./threshold-fields";

const THEME_LABELS = { system: "System", light: "Light", dark: "Dark" };

export function SettingsForm(): ReactElement {
  const { settingsStore, appLockStore } = useStores();
  const { settings, updateSettings } = useStore(settingsStore);
  const setAppLockEnabled = useStore(appLockStore, (state) => state.setAppLockEnabled);
  return (
    <>
      <SectionTitle>Theme</SectionTitle>
      <SegmentedControl
        label="Theme"
        options={THEME_LABELS}
        value={settings.theme}
        onSelect={(theme) => updateSettings({ theme })}
      />
      <ThresholdFields />
      <SectionTitle>Privacy</SectionTitle>
      <SwitchRow
        label="App lock"
        description="Asks for biometrics or the passcode on opening, and hides the app in the switcher."
        isOn={settings.isAppLockEnabled}
        onChange={setAppLockEnabled}
      />
      <Caption>
        Tuskwatch talks only to the servers that you add. It has no account and collects no data.
      </Caption>
    </>
  );
}
