import type { ReactElement } from "react";

import { Card } from "@/components/ui/card";
import { PropertyList } from "@/components/ui/property-list";
import { formatWaitEvent, isHidden, type Session } from "@/monitor/sessions/session";
import { formatDateTime } from "@/utils/format";

function formatStartTime(timeUs: number | null): string | null {
  return timeUs === null ? null : formatDateTime(timeUs / 1000);
}

export function SessionProperties({ session }: { session: Session }): ReactElement {
  return (
    <Card>
      <PropertyList
        properties={{
          User: session.user,
          Database: session.database,
          Application: session.application,
          Client: session.clientAddr ?? (isHidden(session) ? null : "Local"),
          "Wait event": formatWaitEvent(session),
          "Backend type": session.backendType,
          "Parallel workers": session.workerCount > 0 ? String(session.workerCount) : undefined,
          "Query started": formatStartTime(session.queryStartUs),
          "Transaction started": formatStartTime(session.xactStartUs),
          "Session started": formatStartTime(session.backendStartUs),
        }}
      />
    </Card>
  );
}
