import type { Session } from "@/monitor/sessions/session";

export interface PreparedTransaction {
  gid: string;
  user: string;
  database: string;
  ageSec: number;
}

export interface Blocker {
  /** The pid, or a negative number for a prepared transaction. */
  id: number;
  /** Null for a prepared transaction, and beyond the number of sessions that a poll describes. */
  session: Session | null;
  prepared: PreparedTransaction | null;
  /** Null when it holds nothing yet and blocks by being ahead in the lock's queue. */
  heldMode: string | null;
}

export interface WaitGroup {
  waiterCount: number;
  mode: string;
  lockType: string;
  relation: string | null;
  /** When the longest wait began. If the role cannot see that, when the app first saw the wait. */
  waitStartUs: number;
  waitSec: number;
  isWaitTimeKnown: boolean;
  firstPid: number;
  firstTransaction: string;
  firstSession: Session | null;
  notablePids: number[];
  blockers: Blocker[];
}

/** Answers who waits for whom, over groups of like waiters. Cycles are allowed. */
export class LockGraph {
  private readonly groupsByBlockerId = new Map<number, WaitGroup[]>();
  private readonly groupsByWaiterPid = new Map<number, WaitGroup>();
  private readonly blockersById = new Map<number, Blocker>();

  constructor(groups: readonly WaitGroup[]) {
    for (const group of groups) {
      for (const pid of [group.firstPid, ...group.notablePids]) {
        this.groupsByWaiterPid.set(pid, group);
      }
      for (const blocker of group.blockers) {
        this.groupsByBlockerId.set(blocker.id, [...this.listBlockedGroups(blocker.id), group]);
        if (!this.blockersById.has(blocker.id)) this.blockersById.set(blocker.id, blocker);
      }
    }
  }

  listBlockers(): Blocker[] {
    return [...this.blockersById.values()];
  }

  findBlocker(id: number): Blocker | undefined {
    return this.blockersById.get(id);
  }

  findWaitGroup(pid: number): WaitGroup | undefined {
    return this.groupsByWaiterPid.get(pid);
  }

  listBlockedGroups(blockerId: number): WaitGroup[] {
    return this.groupsByBlockerId.get(blockerId) ?? [];
  }

  /** The groups that wait on the blocker, directly or through other waiters. */
  collectDownstreamGroups(blockerId: number): Set<WaitGroup> {
    const groups = new Set(this.listBlockedGroups(blockerId));
    // A Set's iterator also visits the entries added during the loop.
    for (const group of groups) {
      for (const pid of group.notablePids) {
        for (const blockedGroup of this.listBlockedGroups(pid)) groups.add(blockedGroup);
      }
    }
    return groups;
  }

  isInCycle(blockerId: number): boolean {
    const ownGroup = this.findWaitGroup(blockerId);
    return ownGroup !== undefined && this.collectDownstreamGroups(blockerId).has(ownGroup);
  }

  countBlockedSessions(blockerId: number): number {
    const groups = [...this.collectDownstreamGroups(blockerId)];
    const waiterCount = groups.reduce((total, group) => total + group.waiterCount, 0);
    return this.isInCycle(blockerId) ? waiterCount - 1 : waiterCount;
  }

  listDirectBlockers(pid: number): Blocker[] {
    return this.findWaitGroup(pid)?.blockers.filter(({ id }) => id !== pid) ?? [];
  }

  /** The nearest blocker upstream of `pid` that waits on nothing itself. */
  findRootBlocker(pid: number): Blocker | undefined {
    const upstreamIds = new Set([pid]);
    for (const id of upstreamIds) {
      if (id !== pid && !this.findWaitGroup(id)) return this.findBlocker(id);
      for (const blocker of this.listDirectBlockers(id)) upstreamIds.add(blocker.id);
    }
    return undefined;
  }
}
