import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from "@react-navigation/native-stack";
import type { ReactElement } from "react";

import { SignalDialog } from "@/components/actions/signal-dialog";
import { LoginPrompts } from "@/components/monitor/login-prompts";
import { MonitorHeader } from "@/components/monitor/monitor-header";
import { SnapshotGate } from "@/components/monitor/snapshot-gate";
import { StatusBanner } from "@/components/monitor/status-banner";
import { TabBar } from "@/components/monitor/tab-bar";
import { Screen } from "@/components/ui/screen";
import type { MonitorRoutes, RootRoutes, TabRoutes } from "@/hooks/use-app-navigation";
import { MonitorContext } from "@/hooks/use-monitor";
import { useMonitorLifecycle } from "@/hooks/use-monitor-lifecycle";
import { useServers, useStores } from "@/hooks/use-stores";
import { getEndpointKey, type Server } from "@/servers/server";

import { ConnectionGroupScreen } from "./screens/connection-group-screen";
import { ConnectionsScreen } from "./screens/connections-screen";
import { DashboardScreen } from "./screens/dashboard-screen";
import { LoadScreen } from "./screens/load-screen";
import { LocksScreen } from "./screens/locks-screen";
import { MaintenanceScreen } from "./screens/maintenance-screen";
import { QueriesScreen } from "./screens/queries-screen";
import { QueryDetailScreen } from "./screens/query-detail-screen";
import { ReplicationScreen } from "./screens/replication-screen";
import { StatementScreen } from "./screens/statement-screen";
import { STACK_OPTIONS } from "./stack-options";

const Stack = createNativeStackNavigator<MonitorRoutes>();
const Tabs = createBottomTabNavigator<TabRoutes>();

function MonitorTabs(): ReactElement {
  return (
    <Screen>
      <MonitorHeader />
      <StatusBanner />
      <Tabs.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <SnapshotGate>{children}</SnapshotGate>}
        tabBar={(props) => <TabBar {...props} />}
      >
        <Tabs.Screen name="Dashboard" component={DashboardScreen} />
        <Tabs.Screen name="Queries" component={QueriesScreen} />
        <Tabs.Screen name="Locks" component={LocksScreen} />
        <Tabs.Screen name="Replication" component={ReplicationScreen} />
        <Tabs.Screen name="Load" component={LoadScreen} />
      </Tabs.Navigator>
    </Screen>
  );
}

function MonitorStack({ server }: { server: Server }): ReactElement {
  const store = useStores().getMonitorStore(server);
  useMonitorLifecycle(store);
  return (
    <MonitorContext value={{ server, store, monitor: store.getState().monitor }}>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Tabs" component={MonitorTabs} />
        <Stack.Screen name="QueryDetail" component={QueryDetailScreen} />
        <Stack.Screen name="Connections" component={ConnectionsScreen} />
        <Stack.Screen name="ConnectionGroup" component={ConnectionGroupScreen} />
        <Stack.Screen name="Maintenance" component={MaintenanceScreen} />
        <Stack.Screen name="Statement" component={StatementScreen} />
      </Stack.Navigator>
      <LoginPrompts />
      <SignalDialog />
    </MonitorContext>
  );
}

export function MonitorNavigator({
  route,
}: NativeStackScreenProps<RootRoutes, "Monitor">): ReactElement | null {
  const server = useServers((state) =>
    state.servers.find(({ id }) => id === route.params.serverId),
  );
  // The key drops every screen's state when an edit points the entry at another server.
  return server ? <MonitorStack key={getEndpointKey(server)} server={server} /> : null;
}
