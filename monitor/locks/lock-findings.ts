import type { Finding, FindingRule, RuleContext } from "@/monitor/findings/finding";
import { isHidden, isIdle } from "@/monitor/sessions/session";
import { formatCount, formatDuration, joinDetails } from "@/utils/format";

import {
  createRollbackSql,
  formatBlockerName,
  formatHeldLock,
  getBlockerAgeSec,
} from "./lock-text";
import type { LockTree } from "./lock-tree";
import type { Locks } from "./locks-subject";

/** A busy server always has lock waits, but they last milliseconds. */
export const BLOCKING_THRESHOLD_SECONDS = 2;
const CRITICAL_BLOCKED_COUNT = 5;
const MAX_FINDINGS = 3;

function describeRoot(tree: LockTree): string {
  const { session, prepared } = tree.root;
  if (prepared) return `Prepared ${formatDuration(prepared.ageSec)} ago in ${prepared.database}`;
  if (!session || isHidden(session)) return `Holds ${formatHeldLock(tree)}`;
  if (!isIdle(session)) return `Running for ${formatDuration(session.durationSec)}`;
  const state = session.state === "idle" ? "Idle" : "Idle in transaction";
  return `${state} for ${formatDuration(session.stateAgeSec)}`;
}

function createFinding(tree: LockTree, locks: Locks, context: RuleContext): Finding | null {
  const { root, blockedCount, otherRoots, isCycle } = tree;
  const subjectId = root.prepared?.gid ?? `${root.id}/${root.session?.xactStartUs}`;
  // A wait that is older than the root's transaction was caused by someone else until then.
  const longestWaitSec = Math.max(
    ...locks.graph.listBlockedGroups(root.id).map(({ waitSec }) => waitSec),
  );
  const blockedSec = Math.min(longestWaitSec, getBlockerAgeSec(root) ?? Infinity);
  if (blockedSec < BLOCKING_THRESHOLD_SECONDS && !context.isShown("blocking", subjectId)) {
    return null;
  }

  const isCritical =
    blockedCount >= CRITICAL_BLOCKED_COUNT || blockedSec >= context.thresholds.critSeconds;
  const quantifier = locks.omittedGroupCount > 0 ? "at least " : "";
  return {
    kind: "blocking",
    subjectId,
    pid: root.session?.pid,
    severity: isCritical ? "critical" : "warning",
    title: `${formatBlockerName(root)} blocks ${quantifier}${formatCount(blockedCount, "session")}`,
    detail: joinDetails([
      isCycle ? "Deadlock: it waits on them in turn" : describeRoot(tree),
      otherRoots.length > 0 && `${formatCount(otherRoots.length, "other blocker")}`,
    ]),
    evidence: { view: "locks" },
    advice: root.prepared
      ? {
          text:
            "No session owns this transaction. If its transaction manager will not finish it, " +
            `run this in the database ${root.prepared.database}.`,
          sql: createRollbackSql(root.prepared),
        }
      : undefined,
  };
}

export const findBlockers: FindingRule = ({ locks }, context) =>
  locks
    ? locks.trees
        .flatMap((tree) => createFinding(tree, locks, context) ?? [])
        .slice(0, MAX_FINDINGS)
    : [];
