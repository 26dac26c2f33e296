import type { ReactElement, ReactNode } from "react";
import { Pressable, View } from "react-native";

import { SessionActions } from "@/components/actions/session-actions";
import { DurationLabel } from "@/components/sessions/duration-label";
import { StateBadge } from "@/components/sessions/state-badge";
import { SqlSnippet } from "@/components/sql/sql-snippet";
import { SqlText } from "@/components/sql/sql-text";
import { Card } from "@/components/ui/card";
import { Caption, Typography } from "@/components/ui/typography";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { usePressedValue } from "@/hooks/use-pressed-value";
import type { Blocker } from "@/monitor/locks/lock-graph";
import {
  createRollbackSql,
  formatBlockerName,
  formatHeldLock,
  formatRequestedLock,
  formatRowTitle,
  getBlockerAgeSec,
} from "@/monitor/locks/lock-text";
import type { LockTree, LockTreeRow } from "@/monitor/locks/lock-tree";
import type { Session } from "@/monitor/sessions/session";
import { formatCount, formatDuration, formatInteger, joinDetails } from "@/utils/format";

const INDENT_WIDTH = 14;
const MAX_INDENT_DEPTH = 4;
const MAX_OTHER_ROOTS = 3;

function SessionLink({
  session,
  children,
}: {
  session: Session | null;
  children: ReactNode;
}): ReactElement {
  const navigation = useAppNavigation();
  const pressHandlers = usePressedValue(session, (pressed) => {
    if (pressed) navigation.push("QueryDetail", { session: pressed });
  });
  return (
    <Pressable
      role="button"
      disabled={!session}
      {...pressHandlers}
      className="min-h-touch justify-center gap-0.5 active:opacity-70"
    >
      {children}
    </Pressable>
  );
}

function BlockerNode({ blocker, note }: { blocker: Blocker; note: string }): ReactElement {
  const { session, prepared } = blocker;
  const ageSec = getBlockerAgeSec(blocker);
  return (
    <SessionLink session={session}>
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1 pb-1">
        <Typography variant="heading" className="shrink">
          {formatBlockerName(blocker)}
        </Typography>
        {session && <StateBadge state={session.state} />}
        <Typography variant="label" tone="critical" className="grow text-right">
          {note}
        </Typography>
      </View>
      {session && (
        <SqlText sql={session.preview || (session.backendType ?? "")} numberOfLines={1} />
      )}
      <Caption>
        {joinDetails([
          (session ?? prepared)?.user,
          session?.application ?? prepared?.database,
          ageSec !== null && `transaction open for ${formatDuration(ageSec)}`,
        ])}
      </Caption>
    </SessionLink>
  );
}

function WaiterNode({ row }: { row: LockTreeRow }): ReactElement {
  const { depth, group, session, waiterCount } = row;
  const groupPrefix = waiterCount > 1 ? "up to " : "";
  return (
    <View
      className="border-l-2 border-line pl-3"
      style={{ marginLeft: Math.min(depth - 1, MAX_INDENT_DEPTH) * INDENT_WIDTH }}
    >
      <SessionLink session={session}>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Typography variant="label">{formatRowTitle(row)}</Typography>
          <DurationLabel
            seconds={group.waitSec}
            prefix={group.isWaitTimeKnown ? groupPrefix : "over "}
          />
        </View>
        {session && <SqlText sql={session.preview} numberOfLines={1} />}
        <Caption>Needs {formatRequestedLock(group)}</Caption>
      </SessionLink>
    </View>
  );
}

export function LockTreeCard({ tree }: { tree: LockTree }): ReactElement {
  const { root, blockedCount, otherRoots, isCycle, rows } = tree;
  const unlistedRootCount = otherRoots.length - MAX_OTHER_ROOTS;
  return (
    <Card testID="lock-tree" className="mb-2">
      <View>
        <BlockerNode blocker={root} note={`blocks ${formatInteger(blockedCount)}`} />
        <Caption>Holds {formatHeldLock(tree)}</Caption>
      </View>
      {isCycle && (
        <Caption tone="warning">
          Deadlock: this session also waits on those below. The server cancels one of them after
          deadlock_timeout.
        </Caption>
      )}
      {otherRoots.slice(0, MAX_OTHER_ROOTS).map((blocker) => (
        <BlockerNode key={blocker.id} blocker={blocker} note="also blocks" />
      ))}
      {unlistedRootCount > 0 && (
        <Caption>And {formatCount(unlistedRootCount, "more blocker")}</Caption>
      )}
      {rows.map((row) => (
        <WaiterNode key={row.key} row={row} />
      ))}
      {root.prepared && <SqlSnippet sql={createRollbackSql(root.prepared)} />}
      {root.session && <SessionActions session={root.session} showsPid />}
    </Card>
  );
}
