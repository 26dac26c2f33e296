import type { ReactElement } from "react";

import { AutovacuumSection } from "@/components/maintenance/autovacuum-section";
import { TaskSection } from "@/components/maintenance/task-section";
import { WraparoundCard } from "@/components/maintenance/wraparound-card";
import { MonitorPage } from "@/components/monitor/monitor-page";
import { ScrollBody } from "@/components/ui/screen";
import { useScreenRequest } from "@/hooks/use-monitor";

export function MaintenanceScreen(): ReactElement {
  useScreenRequest("maintenance", true);
  return (
    <MonitorPage title="Maintenance">
      <ScrollBody>
        <WraparoundCard />
        <TaskSection title="Vacuums" subject="vacuums" />
        <TaskSection title="Index builds" subject="indexBuilds" />
        <AutovacuumSection />
      </ScrollBody>
    </MonitorPage>
  );
}
