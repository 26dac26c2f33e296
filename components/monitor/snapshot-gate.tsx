import type { ReactElement, ReactNode } from "react";

import { Button } from "@/components/ui/button";
import { Dimmer } from "@/components/ui/dimmer";
import { EmptyState, LoadingState } from "@/components/ui/empty-state";
import { ScrollBody } from "@/components/ui/screen";
import { Caption } from "@/components/ui/typography";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useConnectionProblem } from "@/hooks/use-connection-problem";
import { useMonitorState, useOpenMonitor } from "@/hooks/use-monitor";

function FirstConnection(): ReactElement {
  const navigation = useAppNavigation();
  const { server } = useOpenMonitor();
  const isPaused = useMonitorState((state) => state.status === "paused");
  const problem = useConnectionProblem();
  if (isPaused) {
    return <EmptyState icon="pause" title="Polling is paused" message="Resume to connect." />;
  }
  if (!problem) return <LoadingState label={`Connecting to ${server.host}…`} />;

  return (
    <EmptyState
      icon="cloud-offline"
      tone={problem.needsOperator ? "critical" : "warning"}
      title={problem.title}
      message={problem.hint}
    >
      {problem.detail !== null && (
        <Caption selectable className="pb-2 text-center">
          {problem.detail}
        </Caption>
      )}
      {problem.action && (
        <>
          <Button variant="primary" {...problem.action} />
          <Button
            label="Edit server"
            onPress={() => navigation.navigate("ServerEditor", { serverId: server.id })}
          />
        </>
      )}
    </EmptyState>
  );
}

/** Shows its children once there is data, dimmed whenever that data has stopped arriving. */
export function SnapshotGate({ children }: { children: ReactNode }): ReactElement {
  const hasData = useMonitorState((state) => state.snapshot !== null);
  const isStale = useMonitorState(
    ({ status, rewind }) => status !== "live" && status !== "paused" && !rewind,
  );
  if (!hasData) {
    return (
      <ScrollBody>
        <FirstConnection />
      </ScrollBody>
    );
  }
  return (
    <Dimmer isDimmed={isStale} className="flex-1">
      {children}
    </Dimmer>
  );
}
