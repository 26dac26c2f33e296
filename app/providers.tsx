import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { type ReactElement, type ReactNode, useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { PaperProvider } from "react-native-paper";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { AppLockGate } from "@/components/app-lock/app-lock-gate";
import { PaletteScope } from "@/components/ui/palette-scope";
import { RenderGuard } from "@/components/ui/render-guard";
import { ToastHost } from "@/components/ui/toast-host";
import { PALETTES } from "@/constants/theme";
import { useColourScheme } from "@/hooks/use-palette";

import { createPaperTheme } from "./library-themes";

/** The order is the stacking order: sheets, then dialogs and toasts, then the app lock on top. */
export function Providers({ children }: { children: ReactNode }): ReactElement {
  const scheme = useColourScheme();
  const palette = PALETTES[scheme];

  useEffect(() => {
    void setBackgroundColorAsync(palette.screen);
  }, [palette]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <PaletteScope palette={palette} className="flex-1">
            <StatusBar style={scheme === "dark" ? "light" : "dark"} />
            <AppLockGate>
              <RenderGuard>
                <PaperProvider theme={createPaperTheme(scheme)}>
                  <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
                  <ToastHost />
                </PaperProvider>
              </RenderGuard>
            </AppLockGate>
          </PaletteScope>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
