import { type ReactElement, useState } from "react";

import { SqlText } from "@/components/sql/sql-text";
import { ActionDialog } from "@/components/ui/action-dialog";
import { Card } from "@/components/ui/card";
import { PropertyList } from "@/components/ui/property-list";
import { Typography } from "@/components/ui/typography";
import { useMonitorState, useOpenMonitor } from "@/hooks/use-monitor";
import { usePresentToast } from "@/hooks/use-stores";
import { formatSignalOutcome } from "@/monitor/actions/signal-result";
import { isHidden, isWaitingOnStandby } from "@/monitor/sessions/session";
import { playHaptic } from "@/utils/haptics";

const WORDING = {
  cancel: {
    title: "Cancel this query?",
    effect: "The statement stops with an error. The session stays connected.",
    label: "Cancel query",
    variant: "primary",
  },
  terminate: {
    title: "Terminate this session?",
    effect: "Its connection closes, and any open transaction is rolled back.",
    label: "Terminate session",
    variant: "destructive",
  },
} as const;

/** Confirms the pending signal. It outlives the row that asked, which a poll can remove. */
export function SignalDialog(): ReactElement | null {
  const { server, monitor } = useOpenMonitor();
  const pendingSignal = useMonitorState((state) => state.pendingSignal);
  const setPendingSignal = useMonitorState((state) => state.setPendingSignal);
  const presentToast = usePresentToast();
  const [isSending, setIsSending] = useState(false);
  if (!pendingSignal) return null;

  const { kind, session } = pendingSignal;
  const { title, effect, label, variant } = WORDING[kind];

  async function sendSignal(): Promise<void> {
    setIsSending(true);
    for (const { outcome, serverReason } of await monitor.signalSessions(kind, [session])) {
      const isFailure = outcome !== "confirmed" && outcome !== "unverifiable";
      playHaptic(isFailure ? "Error" : "Success");
      presentToast({
        message: formatSignalOutcome(kind, outcome),
        detail: serverReason,
        isFailure,
      });
    }
    setIsSending(false);
    setPendingSignal(null);
  }

  return (
    <ActionDialog
      title={title}
      action={{ label, variant, isBusy: isSending, onPress: sendSignal }}
      dismissLabel="Keep running"
      onDismiss={() => setPendingSignal(null)}
    >
      <Typography tone="muted">{effect}</Typography>
      <Card>
        <PropertyList
          properties={{ Server: server.name, Session: `pid ${session.pid}`, User: session.user }}
        />
        <SqlText sql={session.preview} numberOfLines={4} />
      </Card>
      {isWaitingOnStandby(session) && (
        <Typography tone="warning">
          This commit is waiting for a synchronous standby. It is already committed on this server
          and stays so, but the standby may not have it.
        </Typography>
      )}
      {isHidden(session) && (
        <Typography tone="warning">
          This role cannot see the statement, so the signal reaches whatever the session runs by
          then.
        </Typography>
      )}
    </ActionDialog>
  );
}
