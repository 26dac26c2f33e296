import "./polyfills";

import Ionicons from "@expo/vector-icons/Ionicons";
import { JetBrainsMono_400Regular } from "@expo-google-fonts/jetbrains-mono/400Regular";
import { PlusJakartaSans_400Regular } from "@expo-google-fonts/plus-jakarta-sans/400Regular";
import { PlusJakartaSans_600SemiBold } from "@expo-google-fonts/plus-jakarta-sans/600SemiBold";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { type ReactElement, useEffect, useState } from "react";
import { useStore } from "zustand";

import { FONT_FAMILIES } from "@/constants/theme";
import { StoresContext } from "@/hooks/use-stores";
import type { Services } from "@/services/services";
import { createStores } from "@/store/stores";

import { Providers } from "./providers";
import { RootNavigator } from "./root-navigator";

const FONTS = {
  ...Ionicons.font,
  [FONT_FAMILIES.regular]: PlusJakartaSans_400Regular,
  [FONT_FAMILIES.strong]: PlusJakartaSans_600SemiBold,
  [FONT_FAMILIES.code]: JetBrainsMono_400Regular,
};

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactElement | null {
  const [stores] = useState(() => createStores(services));
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const areServersRead = useStore(stores.serversStore, (state) => state.status !== "loading");
  const areSettingsRead = useStore(stores.settingsStore, (state) => state.status !== "loading");
  const isReady = (areFontsLoaded || fontError !== null) && areServersRead && areSettingsRead;

  useEffect(() => {
    void stores.serversStore.getState().loadServers();
    void stores.settingsStore.getState().loadSettings();
  }, [stores]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <StoresContext value={stores}>
      <Providers>
        <RootNavigator />
      </Providers>
    </StoresContext>
  );
}
