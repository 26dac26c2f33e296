import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";

import type { RootRoutes } from "@/hooks/use-app-navigation";
import { useColourScheme } from "@/hooks/use-palette";

import { createNavigationTheme } from "./library-themes";
import { MonitorNavigator } from "./monitor-navigator";
import { ImportScreen } from "./screens/import-screen";
import { ServerEditorScreen } from "./screens/server-editor-screen";
import { ServerListScreen } from "./screens/server-list-screen";
import { SettingsScreen } from "./screens/settings-screen";
import { STACK_OPTIONS } from "./stack-options";

const Stack = createNativeStackNavigator<RootRoutes>();

export function RootNavigator(): ReactElement {
  const theme = createNavigationTheme(useColourScheme());
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="ServerList" component={ServerListScreen} />
        <Stack.Screen name="ServerEditor" component={ServerEditorScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Monitor" component={MonitorNavigator} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
