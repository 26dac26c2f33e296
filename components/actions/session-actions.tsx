import type { ReactElement } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Caption } from "@/components/ui/typography";
import { useCanAct } from "@/hooks/use-can-act";
import { useMonitorState } from "@/hooks/use-monitor";
import type { SignalKind } from "@/monitor/actions/signal-result";
import { isIdle, type Session } from "@/monitor/sessions/session";
import { playHaptic } from "@/utils/haptics";

interface SessionActionsProps {
  session: Session;
  /** The statement on screen is over, so Cancel would reach one that is not shown. */
  hasStatementEnded?: boolean;
  /** Adds the pid to the labels, where several sessions are on screen. */
  showsPid?: boolean;
}

export function SessionActions({
  session,
  hasStatementEnded = false,
  showsPid = false,
}: SessionActionsProps): ReactElement | null {
  const setPendingSignal = useMonitorState((state) => state.setPendingSignal);
  const canAct = useCanAct();
  if (!canAct) return null;

  function requestSignal(kind: SignalKind): void {
    playHaptic("Warning");
    setPendingSignal({ kind, session });
  }

  const labelSuffix = showsPid ? ` ${session.pid}` : "";
  return (
    <>
      {isIdle(session) && !hasStatementEnded && (
        <Caption>
          This session runs no query, so Cancel would change nothing.
          {session.xactStartUs !== null && " Terminate rolls its transaction back."}
        </Caption>
      )}
      <View className="flex-row gap-2">
        {!(showsPid && isIdle(session)) && (
          <Button
            label={`Cancel${labelSuffix}`}
            variant="outline"
            className="flex-1"
            isDisabled={isIdle(session) || hasStatementEnded}
            onPress={() => requestSignal("cancel")}
          />
        )}
        <Button
          label={`Terminate${labelSuffix}`}
          variant="destructive"
          className="flex-1"
          onPress={() => requestSignal("terminate")}
        />
      </View>
    </>
  );
}
