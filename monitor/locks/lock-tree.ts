import type { Session } from "@/monitor/sessions/session";

import type { Blocker, LockGraph, WaitGroup } from "./lock-graph";

/** One line under a root: a waiter that blocks others, or a group of like waiters. */
export interface LockTreeRow {
  key: string;
  /** 1 for a direct waiter of the root. */
  depth: number;
  group: WaitGroup;
  /** Null when the row stands for waiters whose pids the poll did not bring. */
  pid: number | null;
  session: Session | null;
  waiterCount: number;
  blockedCount: number;
}

export interface LockTree {
  root: Blocker;
  /** The first group that the root blocks directly. */
  blockedGroup: WaitGroup;
  blockedCount: number;
  /** Roots that block only waiters of this tree. The waiters go on once all have let go. */
  otherRoots: Blocker[];
  /** The root waits on its own waiters, until the server's deadlock check ends one of them. */
  isCycle: boolean;
  /** Depth first. */
  rows: LockTreeRow[];
}

function listRows(graph: LockGraph, rootId: number): LockTreeRow[] {
  const rows: LockTreeRow[] = [];
  const visitedGroups = new Set<WaitGroup>();

  function addGroup(group: WaitGroup, depth: number): void {
    if (visitedGroups.has(group)) return;
    visitedGroups.add(group);

    const blockingMembers = group.notablePids.flatMap((pid) => graph.findBlocker(pid) ?? []);
    for (const { id: pid, session } of blockingMembers.filter(({ id }) => id !== rootId)) {
      const blockedCount = graph.countBlockedSessions(pid);
      rows.push({ key: `pid-${pid}`, depth, group, pid, session, waiterCount: 1, blockedCount });
      for (const blockedGroup of graph.listBlockedGroups(pid)) addGroup(blockedGroup, depth + 1);
    }

    const waiterCount = group.waiterCount - blockingMembers.length;
    if (waiterCount === 0) return;
    const includesFirst = !graph.findBlocker(group.firstPid);
    rows.push({
      key: `group-${group.firstPid}`,
      depth,
      group,
      pid: includesFirst ? group.firstPid : null,
      session: includesFirst ? group.firstSession : null,
      waiterCount,
      blockedCount: 0,
    });
  }

  for (const group of graph.listBlockedGroups(rootId)) addGroup(group, 1);
  return rows;
}

/** One tree for each cause, the one that blocks most first. */
export function buildLockTrees(graph: LockGraph): LockTree[] {
  const candidates = graph
    .listBlockers()
    .map((root) => ({ root, isCycle: graph.isInCycle(root.id) }))
    .filter(({ root, isCycle }) => isCycle || !graph.findWaitGroup(root.id))
    .map((candidate) => ({
      ...candidate,
      blockedCount: graph.countBlockedSessions(candidate.root.id),
    }))
    .sort((left, right) => right.blockedCount - left.blockedCount);

  const trees: LockTree[] = [];
  const treesByGroup = new Map<WaitGroup, LockTree>();
  for (const candidate of candidates) {
    const { root, isCycle } = candidate;
    const [blockedGroup, ...otherGroups] = graph.listBlockedGroups(root.id);
    if (!blockedGroup) continue;

    const coveringTree = treesByGroup.get(blockedGroup);
    if (coveringTree && otherGroups.every((group) => treesByGroup.has(group))) {
      if (!isCycle) coveringTree.otherRoots.push(root);
      continue;
    }
    const tree = { ...candidate, blockedGroup, otherRoots: [], rows: listRows(graph, root.id) };
    trees.push(tree);
    for (const group of graph.collectDownstreamGroups(root.id)) treesByGroup.set(group, tree);
  }
  return trees;
}
