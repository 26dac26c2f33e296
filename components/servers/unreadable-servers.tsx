import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ScrollBody } from "@/components/ui/screen";
import { useServers } from "@/hooks/use-stores";

export function UnreadableServers(): ReactElement {
  const loadServers = useServers((state) => state.loadServers);
  const archiveUnreadableServers = useServers((state) => state.archiveUnreadableServers);
  return (
    <ScrollBody>
      <EmptyState
        icon="warning"
        tone="critical"
        title="Saved servers cannot be read"
        message="The data is damaged, or comes from a newer version of Tuskwatch. Nothing has been erased, and a new list keeps a copy of it on this device."
      >
        <Button label="Try again" variant="primary" onPress={loadServers} />
        <Button label="Start a new list" variant="outline" onPress={archiveUnreadableServers} />
      </EmptyState>
    </ScrollBody>
  );
}
