import { type ReactElement, useState } from "react";

import { Button } from "@/components/ui/button";
import { useCanAct } from "@/hooks/use-can-act";
import { useOpenMonitor } from "@/hooks/use-monitor";
import { usePresentToast } from "@/hooks/use-stores";
import type { Session } from "@/monitor/sessions/session";
import type { SessionFilter } from "@/monitor/sessions/session-page";
import { convertToPgError } from "@/postgres/error-catalog";
import { formatCount } from "@/utils/format";

import { TerminateGroupDialog } from "./terminate-group-dialog";

interface TerminateGroupButtonProps {
  filter: SessionFilter;
  sessionCount: number;
}

export function TerminateGroupButton({
  filter,
  sessionCount,
}: TerminateGroupButtonProps): ReactElement | null {
  const { monitor } = useOpenMonitor();
  const presentToast = usePresentToast();
  const canAct = useCanAct();
  const [isListing, setIsListing] = useState(false);
  const [sessions, setSessions] = useState<Session[]>([]);
  if (!canAct) return null;

  async function listSessions(): Promise<void> {
    setIsListing(true);
    await monitor.listSessions(filter).then(setSessions, (error: unknown) => {
      presentToast({ message: convertToPgError(error).message, isFailure: true });
    });
    setIsListing(false);
  }

  return (
    <>
      <Button
        label={`Terminate ${formatCount(sessionCount, "session")}`}
        variant="outline-destructive"
        isDisabled={sessionCount === 0}
        isBusy={isListing}
        onPress={listSessions}
      />
      {sessions.length > 0 && (
        <TerminateGroupDialog sessions={sessions} onClose={() => setSessions([])} />
      )}
    </>
  );
}
