import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { useCopyText } from "@/hooks/use-copy-text";
import { useOpenMonitor } from "@/hooks/use-monitor";
import { createReport } from "@/monitor/report";
import { selectShownSnapshot } from "@/store/monitor-store";

export function CopyReportButton(): ReactElement {
  const { server, store } = useOpenMonitor();
  const copyText = useCopyText();

  async function copyReport(): Promise<void> {
    const state = store.getState();
    const snapshot = selectShownSnapshot(state);
    if (!snapshot || !state.serverVersion) return;
    await copyText(
      createReport(snapshot, server.name, state.serverVersion.label),
      "Report copied, with literals masked",
    );
  }

  return <Button label="Copy report" icon="document-text-outline" onPress={copyReport} />;
}
