import type { ReactElement } from "react";

import { SlotSection } from "@/components/replication/slot-section";
import { StreamSection } from "@/components/replication/stream-section";
import { UpstreamSection } from "@/components/replication/upstream-section";
import { ScrollBody } from "@/components/ui/screen";
import { useScreenRequest, useSnapshot } from "@/hooks/use-monitor";

export function ReplicationScreen(): ReactElement {
  useScreenRequest("replication", true);
  const isStandby = useSnapshot((snapshot) => snapshot.server.isStandby);
  return (
    <ScrollBody>
      {isStandby && <UpstreamSection />}
      <StreamSection />
      <SlotSection />
    </ScrollBody>
  );
}
