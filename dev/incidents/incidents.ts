import type { Incident } from "./incident";
import {
  lockQueueIncident,
  preparedTransactionIncident,
  rowContentionIncident,
} from "./lock-incidents";
import {
  disconnectedStandbyIncident,
  inactiveSlotIncident,
  missingStandbyIncident,
  pausedStandbyIncident,
  stalledReplicaIncident,
  vanishedReplicaIncident,
} from "./replication-incidents";
import {
  connectionLeakIncident,
  idleTransactionIncident,
  longQueryIncident,
} from "./session-incidents";
import { wraparoundIncident } from "./wraparound-incident";

/** By the name that `npm run demo` takes. The tests stage the same incidents. */
export const INCIDENTS = {
  "lock-queue": lockQueueIncident,
  "row-contention": rowContentionIncident,
  "prepared-transaction": preparedTransactionIncident,
  "idle-transaction": idleTransactionIncident,
  "long-query": longQueryIncident,
  "connection-leak": connectionLeakIncident,
  "stalled-replica": stalledReplicaIncident,
  "vanished-replica": vanishedReplicaIncident,
  "inactive-slot": inactiveSlotIncident,
  "missing-standby": missingStandbyIncident,
  "paused-standby": pausedStandbyIncident,
  "disconnected-standby": disconnectedStandbyIncident,
  wraparound: wraparoundIncident,
} satisfies Record<string, Incident>;
