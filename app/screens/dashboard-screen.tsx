import type { ReactElement } from "react";

import { ConnectionsCard } from "@/components/dashboard/connections-card";
import { CopyReportButton } from "@/components/dashboard/copy-report-button";
import { FindingsSection } from "@/components/dashboard/findings-section";
import { LongestQueriesCard } from "@/components/dashboard/longest-queries-card";
import { MaintenanceCard } from "@/components/dashboard/maintenance-card";
import { ReplicationCard } from "@/components/dashboard/replication-card";
import { ThroughputCard } from "@/components/dashboard/throughput-card";
import { HiddenSessionsCard } from "@/components/sessions/hidden-sessions-card";
import { CardGrid } from "@/components/ui/card-grid";
import { ScrollBody } from "@/components/ui/screen";

export function DashboardScreen(): ReactElement {
  return (
    <ScrollBody>
      <FindingsSection />
      <CardGrid>
        <ThroughputCard />
        <ConnectionsCard />
      </CardGrid>
      <LongestQueriesCard />
      <CardGrid>
        <ReplicationCard />
        <MaintenanceCard />
      </CardGrid>
      <HiddenSessionsCard />
      <CopyReportButton />
    </ScrollBody>
  );
}
