import type { ReactElement } from "react";

import { HiddenRowsCard } from "@/components/monitor/limitation-notice";
import { useSnapshot } from "@/hooks/use-monitor";
import { formatCount } from "@/utils/format";

export function HiddenSessionsCard(): ReactElement | null {
  const hiddenCount = useSnapshot((snapshot) => snapshot.activity?.counts.hidden ?? 0);
  if (hiddenCount === 0) return null;
  return (
    <HiddenRowsCard
      detail={`This role cannot see the state or query of ${formatCount(hiddenCount, "session")}.`}
    />
  );
}
