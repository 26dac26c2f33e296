import type { ReactElement } from "react";

import { PressableCard } from "@/components/ui/card";
import { Notice } from "@/components/ui/notice";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useSnapshot } from "@/hooks/use-monitor";
import { formatBlockerName, formatRequestedLock } from "@/monitor/locks/lock-text";
import type { Session } from "@/monitor/sessions/session";
import { formatCount } from "@/utils/format";

interface LockRelationsProps {
  pid: number;
  onOpen(session: Session): void;
}

export function LockRelations({ pid, onOpen }: LockRelationsProps): ReactElement | null {
  const navigation = useAppNavigation();
  const graph = useSnapshot((snapshot) => snapshot.locks?.graph);
  if (!graph) return null;

  const waitGroup = graph.findWaitGroup(pid);
  const [blocker, ...otherBlockers] = graph.listDirectBlockers(pid);
  const root = graph.findRootBlocker(pid);
  const blockedCount = graph.countBlockedSessions(pid);
  const others =
    otherBlockers.length > 0 ? ` and ${formatCount(otherBlockers.length, "other")}` : "";
  const showLockTree = (): void => navigation.popTo("Tabs", { screen: "Locks" });

  return (
    <>
      {waitGroup && blocker && (
        <PressableCard onPress={() => (blocker.session ? onOpen(blocker.session) : showLockTree())}>
          <Notice
            icon="lock-closed"
            tone="critical"
            title={`Blocked by ${formatBlockerName(blocker)}${others}`}
            detail={
              root && root.id !== blocker.id
                ? `Root cause: ${formatBlockerName(root)}`
                : `Waits for ${formatRequestedLock(waitGroup)}`
            }
            hasChevron
          />
        </PressableCard>
      )}
      {blockedCount > 0 && (
        <PressableCard onPress={showLockTree}>
          <Notice
            icon="hand-left"
            tone="critical"
            title={`Blocks ${formatCount(blockedCount, "session")}`}
            hasChevron
          />
        </PressableCard>
      )}
    </>
  );
}
