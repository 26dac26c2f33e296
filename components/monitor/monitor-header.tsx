import type { ReactElement } from "react";

import { IconButton } from "@/components/ui/button";
import { ScreenHeader } from "@/components/ui/screen-header";
import { resolveServerColour } from "@/constants/server-appearance";
import { useMonitorState, useOpenMonitor } from "@/hooks/use-monitor";
import { useColourScheme } from "@/hooks/use-palette";
import { formatAddress } from "@/servers/server";
import { selectShownSnapshot } from "@/store/monitor-store";
import { joinDetails } from "@/utils/format";

import { StatusBadge } from "./status-badge";

export function MonitorHeader(): ReactElement {
  const { server, monitor } = useOpenMonitor();
  const scheme = useColourScheme();
  const status = useMonitorState((state) => state.status);
  const versionLabel = useMonitorState((state) => state.serverVersion?.label);
  const isStandby = useMonitorState((state) => selectShownSnapshot(state)?.server.isStandby);
  const isPaused = status === "paused";

  return (
    <ScreenHeader
      title={server.name}
      titleColour={resolveServerColour(server.colour, scheme)}
      subtitle={joinDetails([
        versionLabel ? `PostgreSQL ${versionLabel}` : formatAddress(server),
        isStandby !== undefined && (isStandby ? "standby" : "primary"),
        server.watchOnly && "watch only",
      ])}
    >
      <StatusBadge />
      {status !== "error" && (
        <IconButton
          label={isPaused ? "Resume" : "Pause"}
          icon={isPaused ? "play" : "pause"}
          className="bg-raised"
          onPress={() => monitor.setConditions({ isPaused: !isPaused })}
        />
      )}
    </ScreenHeader>
  );
}
