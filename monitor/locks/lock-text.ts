import { formatCount } from "@/utils/format";
import { quoteLiteral } from "@/utils/sql/quote";

import type { Blocker, PreparedTransaction, WaitGroup } from "./lock-graph";
import type { LockTree, LockTreeRow } from "./lock-tree";

const ROW_LOCK_TYPES = ["transactionid", "tuple"];

export function formatBlockerName({ id, prepared }: Blocker): string {
  return prepared ? `Prepared transaction “${prepared.gid}”` : `pid ${id}`;
}

export function getBlockerAgeSec({ session, prepared }: Blocker): number | null {
  return prepared?.ageSec ?? session?.xactAgeSec ?? null;
}

function formatLockTarget({ lockType, relation, firstSession }: WaitGroup): string {
  if (ROW_LOCK_TYPES.includes(lockType)) return relation ? `a row of ${relation}` : "a row";
  if (lockType === "relation") {
    return relation ?? `a table in ${firstSession?.database ?? "another database"}`;
  }
  if (lockType === "virtualxid") return "an open transaction";
  return lockType === "advisory" ? "an advisory lock" : (relation ?? `a lock of type ${lockType}`);
}

/** "AccessShareLock on public.orders". */
export function formatRequestedLock(group: WaitGroup): string {
  return `${group.mode} on ${formatLockTarget(group)}`;
}

export function formatHeldLock({ root, blockedGroup }: LockTree): string {
  return `${root.heldMode ?? "a queued request"} on ${formatLockTarget(blockedGroup)}`;
}

export function formatRowTitle({ pid, waiterCount, blockedCount, group }: LockTreeRow): string {
  if (blockedCount > 0) return `pid ${pid} · blocks ${blockedCount}`;
  if (waiterCount === 1 && pid !== null) return `pid ${pid}`;
  return `${formatCount(waiterCount, group.mode === "AccessShareLock" ? "reader" : "session")} queued`;
}

export function createRollbackSql({ gid }: Pick<PreparedTransaction, "gid">): string {
  return `ROLLBACK PREPARED ${quoteLiteral(gid)};`;
}
