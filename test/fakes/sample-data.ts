import { LockGraph } from "@/monitor/locks/lock-graph";
import { buildLockTrees } from "@/monitor/locks/lock-tree";
import { NEW_SERVER_DRAFT } from "@/servers/server-form";

export function createDraft(overrides = {}) {
  return {
    ...NEW_SERVER_DRAFT,
    name: "orders",
    host: "db.example.com",
    database: "shop",
    user: "monitor",
    password: "example",
    ...overrides,
  };
}

export function createSession(overrides = {}) {
  return {
    pid: 4182,
    userOid: 10,
    user: "shop",
    database: "orders",
    application: "web",
    state: "active",
    backendStartUs: 1,
    xactStartUs: 2,
    queryStartUs: 3,
    workerCount: 0,
    preview: "SELECT 1",
    shortText: null,
    durationSec: 90,
    xactAgeSec: 90,
    stateAgeSec: 90,
    ...overrides,
  };
}

export function createLocks(rootSession: { pid: number }, groupOverrides = {}) {
  const group = {
    waiterCount: 1,
    mode: "ShareLock",
    lockType: "relation",
    relation: "public.orders",
    waitSec: 10,
    firstPid: 5000,
    firstSession: createSession({ pid: 5000 }),
    notablePids: [],
    blockers: [
      { id: rootSession.pid, session: rootSession, prepared: null, heldMode: "ExclusiveLock" },
    ],
    ...groupOverrides,
  };
  const graph = new LockGraph([group]);
  return {
    waiterCount: group.waiterCount,
    omittedGroupCount: 0,
    graph,
    trees: buildLockTrees(graph),
  };
}

/** A healthy primary. `activity` is merged into the default, and other fields replace theirs. */
export function createSnapshot({ activity = {}, connectionCount = 10, ...overrides } = {}) {
  return {
    takenAtMs: 0,
    followsGap: false,
    findings: [],
    limitations: {},
    server: {
      versionNumber: 170010,
      isStandby: false,
      connectionLimit: 100,
      synchronousStandbyNames: "",
    },
    activity: {
      counts: {
        total: connectionCount,
        active: 1,
        idle: 2,
        idleInTransaction: 3,
        hidden: 0,
        untracked: 0,
      },
      topApplication: { name: "web", sessionCount: connectionCount },
      longest: [],
      overdueQueries: [],
      overdueTransactions: [],
      ...activity,
    },
    locks: { waiterCount: 0, trees: [] },
    streams: { replicas: [], backups: [], hiddenCount: 0 },
    slots: [],
    walPosition: { currentLsn: "0/0" },
    wraparound: { database: "orders", xidAge: 1000, freezeMaxAge: 200_000_000 },
    ...overrides,
  };
}
