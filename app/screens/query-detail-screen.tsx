import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { ReactElement } from "react";

import { MonitorPage } from "@/components/monitor/monitor-page";
import { QueryDetail } from "@/components/sessions/query-detail";
import type { MonitorRoutes } from "@/hooks/use-app-navigation";

export function QueryDetailScreen({
  route,
  navigation,
}: NativeStackScreenProps<MonitorRoutes, "QueryDetail">): ReactElement {
  return (
    <MonitorPage title={`pid ${route.params.session.pid}`}>
      <QueryDetail
        session={route.params.session}
        onOpen={(session) => navigation.push("QueryDetail", { session })}
      />
    </MonitorPage>
  );
}
