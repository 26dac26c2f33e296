import { type ReactElement, useState } from "react";
import { FlatList, View } from "react-native";

import { ActionDialog } from "@/components/ui/action-dialog";
import { Caption, Typography } from "@/components/ui/typography";
import { useOpenMonitor } from "@/hooks/use-monitor";
import { formatSignalOutcome, type SignalResult } from "@/monitor/actions/signal-result";
import type { Session } from "@/monitor/sessions/session";
import { formatCount, formatInteger, joinDetails } from "@/utils/format";
import { playHaptic } from "@/utils/haptics";

interface TerminateGroupDialogProps {
  sessions: Session[];
  onClose(): void;
}

function SessionLine({
  session,
  result,
}: {
  session: Session;
  result?: SignalResult;
}): ReactElement {
  return (
    <View className="px-card py-1.5">
      <Typography variant="small-strong">
        {joinDetails([`pid ${session.pid}`, session.user, session.state])}
      </Typography>
      {result ? (
        <Caption tone={result.outcome === "confirmed" ? "ok" : "critical"}>
          {joinDetails([formatSignalOutcome("terminate", result.outcome), result.serverReason])}
        </Caption>
      ) : (
        <Caption numberOfLines={1}>{session.preview}</Caption>
      )}
    </View>
  );
}

/** Terminates exactly the sessions that it lists, then shows the result of each. */
export function TerminateGroupDialog({
  sessions,
  onClose,
}: TerminateGroupDialogProps): ReactElement {
  const { server, monitor } = useOpenMonitor();
  const [isSending, setIsSending] = useState(false);
  const [results, setResults] = useState<SignalResult[] | null>(null);
  const sessionCount = formatCount(sessions.length, "session");
  const terminatedCount = results?.filter(({ outcome }) => outcome === "confirmed").length ?? 0;

  async function terminateSessions(): Promise<void> {
    setIsSending(true);
    playHaptic("Warning");
    setResults(await monitor.signalSessions("terminate", sessions));
  }

  return (
    <ActionDialog
      title={
        results
          ? `Terminated ${formatInteger(terminatedCount)} of ${sessionCount}`
          : `Terminate ${sessionCount}?`
      }
      action={
        results
          ? undefined
          : {
              label: "Terminate sessions",
              variant: "destructive",
              isBusy: isSending,
              onPress: terminateSessions,
            }
      }
      dismissLabel={results ? "Done" : "Keep running"}
      onDismiss={onClose}
      list={
        <FlatList
          tabIndex={0}
          className="rounded-xl bg-card"
          data={sessions}
          extraData={results}
          keyExtractor={({ pid }) => String(pid)}
          renderItem={({ item, index }) => <SessionLine session={item} result={results?.[index]} />}
        />
      }
    >
      {!results && (
        <Typography tone="muted">
          These connections to {server.name} close, and their open transactions are rolled back.
        </Typography>
      )}
    </ActionDialog>
  );
}
