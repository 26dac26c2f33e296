import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { ReactElement } from "react";

import { StatementDetail } from "@/components/load/statement-detail";
import { MonitorPage } from "@/components/monitor/monitor-page";
import type { MonitorRoutes } from "@/hooks/use-app-navigation";

export function StatementScreen({
  route,
}: NativeStackScreenProps<MonitorRoutes, "Statement">): ReactElement {
  return (
    <MonitorPage title="Statement">
      <StatementDetail opened={route.params.statement} />
    </MonitorPage>
  );
}
