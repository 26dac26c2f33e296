import type { ReactElement } from "react";

import { Badge } from "@/components/ui/badge";
import type { Tone } from "@/components/ui/typography";
import { useMonitorState } from "@/hooks/use-monitor";
import type { MonitorStatus } from "@/monitor/monitor";

const STATUSES: Record<MonitorStatus | "past", { label: string; tone: Tone }> = {
  connecting: { label: "Connecting", tone: "muted" },
  live: { label: "Live", tone: "ok" },
  stale: { label: "Stale", tone: "warning" },
  paused: { label: "Paused", tone: "muted" },
  reconnecting: { label: "Reconnecting", tone: "warning" },
  offline: { label: "Offline", tone: "warning" },
  error: { label: "Error", tone: "critical" },
  past: { label: "Past", tone: "violet" },
};

export function StatusBadge(): ReactElement {
  const status = useMonitorState((state) => (state.rewind ? "past" : state.status));
  return <Badge {...STATUSES[status]} hasDot={status === "live"} testID="monitor-status" />;
}
