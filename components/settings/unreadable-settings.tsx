import type { ReactElement } from "react";
import { useStore } from "zustand";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Notice } from "@/components/ui/notice";
import { useStores } from "@/hooks/use-stores";

export function UnreadableSettings(): ReactElement | null {
  const { status, archiveUnreadableSettings } = useStore(useStores().settingsStore);
  if (status !== "unreadable") return null;
  return (
    <Card className="mx-gutter mb-2">
      <Notice
        icon="warning"
        tone="warning"
        title="Saved settings cannot be read"
        detail="The defaults apply for now. A reset keeps a copy of the old data on this device."
      />
      <Button label="Reset to defaults" onPress={archiveUnreadableSettings} />
    </Card>
  );
}
