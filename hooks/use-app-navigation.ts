import { type NavigatorScreenParams, useNavigation } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";

import type { GroupSelector } from "@/monitor/sessions/connection-groups";
import type { Session } from "@/monitor/sessions/session";
import type { TopStatement } from "@/monitor/statements/top-statements";

export type TabRoutes = {
  Dashboard: undefined;
  Queries: undefined;
  Locks: undefined;
  Replication: undefined;
  Load: undefined;
};

export type MonitorRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  QueryDetail: { session: Session };
  Connections: undefined;
  ConnectionGroup: { group: GroupSelector | null; title: string };
  Maintenance: undefined;
  Statement: { statement: TopStatement };
};

export type RootRoutes = {
  ServerList: undefined;
  ServerEditor: { serverId?: string };
  Import: undefined;
  Settings: undefined;
  Monitor: { serverId: string };
};

export function useAppNavigation(): NativeStackNavigationProp<RootRoutes & MonitorRoutes> {
  return useNavigation();
}
