import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { ReactElement } from "react";

import { GroupSessions } from "@/components/connections/group-sessions";
import { MonitorPage } from "@/components/monitor/monitor-page";
import type { MonitorRoutes } from "@/hooks/use-app-navigation";

export function ConnectionGroupScreen({
  route,
}: NativeStackScreenProps<MonitorRoutes, "ConnectionGroup">): ReactElement {
  return (
    <MonitorPage title={route.params.title}>
      <GroupSessions group={route.params.group} />
    </MonitorPage>
  );
}
