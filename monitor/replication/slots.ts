import {
  createRecordQuery,
  type DecodeContext,
  POLL_INTERVAL_MS,
  SLOW_INTERVAL_MS,
  type Subject,
} from "@/monitor/poll/subject";
import type { Columns } from "@/monitor/sql/columns";
import { getElapsedSeconds, VERSIONS } from "@/monitor/sql/fragments";
import { computeRate } from "@/monitor/throughput/rates";
import { formatBytes } from "@/utils/format";
import { quoteLiteral } from "@/utils/sql/quote";

import { getLsnDistance } from "./wal-position";

const MAX_SLOTS = 100;

interface SlotRecord {
  name: string;
  type: "physical" | "logical";
  isActive: boolean;
  restartLsn: string | null;
  walStatus: string | null;
}

export interface Slot extends SlotRecord {
  /** Null when the server refuses its WAL position. */
  retainedBytes: number | null;
  /** The first reading in which the slot was inactive. Growth is measured from it. */
  inactiveBaseline: { sampledAtUs: number; retainedBytes: number } | null;
  growthBytesPerSecond: number | null;
}

function getColumns(versionNumber: number): Columns<SlotRecord> {
  return {
    name: "slot_name",
    type: "slot_type",
    isActive: "active",
    restartLsn: "restart_lsn",
    walStatus: versionNumber >= VERSIONS.v13 ? "wal_status" : "null::text",
  };
}

function measureSlot(
  record: SlotRecord,
  previous: Slot | undefined,
  { nowUs, readings }: DecodeContext,
): Slot {
  const retainedBytes = record.restartLsn
    ? getLsnDistance(record.restartLsn, readings.walPosition?.currentLsn)
    : 0;
  if (record.isActive || retainedBytes === null) {
    return { ...record, retainedBytes, inactiveBaseline: null, growthBytesPerSecond: null };
  }
  const baseline = previous?.inactiveBaseline ?? { sampledAtUs: nowUs, retainedBytes };
  const seconds = getElapsedSeconds(baseline.sampledAtUs, nowUs);
  return {
    ...record,
    retainedBytes,
    inactiveBaseline: baseline,
    growthBytesPerSecond: computeRate(retainedBytes, baseline.retainedBytes, seconds),
  };
}

export function formatRetention({ walStatus, retainedBytes, growthBytesPerSecond }: Slot): string {
  if (walStatus === "lost") return "has lost the WAL that it needs";
  if (retainedBytes === null) return "keeps an unknown amount of WAL";
  const growth = growthBytesPerSecond
    ? `, growing ${formatBytes(growthBytesPerSecond * 60)} a minute`
    : "";
  return `keeps ${formatBytes(retainedBytes)} of WAL${growth}`;
}

export function createDropSlotSql(slotName: string): string {
  return `SELECT pg_drop_replication_slot(${quoteLiteral(slotName)});`;
}

export const slotsSubject: Subject<Slot[]> = {
  requestNames: ["replication"],
  getIntervalMs: ({ requests, previous }) =>
    requests.replication || previous.slots?.some((slot) => !slot.isActive)
      ? POLL_INTERVAL_MS
      : SLOW_INTERVAL_MS,
  createQuery: ({ versionNumber, previous }) =>
    createRecordQuery(
      getColumns(versionNumber),
      `pg_replication_slots
       order by active,case when not active then restart_lsn end,slot_name limit ${MAX_SLOTS}`,
      (records, context) =>
        records.map((record) => {
          const previousSlot = previous.slots?.find(({ name }) => name === record.name);
          return measureSlot(record, previousSlot, context);
        }),
    ),
};
