import type { ReactElement } from "react";

import { ConnectionBreakdown } from "@/components/connections/connection-breakdown";
import { MonitorPage } from "@/components/monitor/monitor-page";

export function ConnectionsScreen(): ReactElement {
  return (
    <MonitorPage title="Connections">
      <ConnectionBreakdown />
    </MonitorPage>
  );
}
