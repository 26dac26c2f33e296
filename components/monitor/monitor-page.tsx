import type { ReactElement, ReactNode } from "react";

import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { useOpenMonitor } from "@/hooks/use-monitor";

import { RewindBanner } from "./rewind-banner";
import { SnapshotGate } from "./snapshot-gate";
import { StatusBadge } from "./status-badge";
import { StatusBanner } from "./status-banner";

/** The frame of a screen that is pushed over the tabs. */
export function MonitorPage({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  const { server } = useOpenMonitor();
  return (
    <Screen>
      <ScreenHeader title={title} subtitle={server.name}>
        <StatusBadge />
      </ScreenHeader>
      <RewindBanner className="mb-2" />
      <StatusBanner />
      <SnapshotGate>{children}</SnapshotGate>
    </Screen>
  );
}
