import { createVersionLimitation } from "@/monitor/limitation";
import {
  createRecordQuery,
  createSingleRecordQuery,
  POLL_INTERVAL_MS,
  type PollContext,
  type Subject,
} from "@/monitor/poll/subject";
import type { Columns } from "@/monitor/sql/columns";
import { VERSIONS } from "@/monitor/sql/fragments";

import { adaptWalNames } from "./wal-position";

interface ReceiverRecord {
  status: string | null;
  upstream: string | null;
  silenceSec: number | null;
  timeoutSec: number;
}

export interface Receiver {
  /** "silent" still has its connection, but the upstream has missed a keep-alive. */
  state: "streaming" | "silent" | "connecting" | "stopped" | "hidden";
  /** host:port. It is remembered while the receiver is stopped. */
  upstream: string | null;
  silenceSec: number | null;
}

/** A receiver asks for a reply at half of wal_receiver_timeout. */
const SILENCE_TIMEOUT_RATIO = 0.6;

function getReceiverColumns(versionNumber: number): Columns<ReceiverRecord> {
  return {
    status: "status",
    upstream:
      versionNumber >= VERSIONS.v11
        ? "sender_host||':'||sender_port"
        : "substring(conninfo from 'host=([^ ]+)')||':'||substring(conninfo from 'port=([0-9]+)')",
    silenceSec: "date_part('epoch',clock_timestamp()-last_msg_receipt_time)",
    timeoutSec: "date_part('epoch',current_setting('wal_receiver_timeout')::interval)",
  };
}

function getReceiverState(record: ReceiverRecord | undefined): Receiver["state"] {
  if (!record) return "stopped";
  const { status, silenceSec, timeoutSec } = record;
  if (status === null) return "hidden";
  if (status !== "streaming") return "connecting";
  const isSilent = timeoutSec > 0 && (silenceSec ?? 0) > timeoutSec * SILENCE_TIMEOUT_RATIO;
  return isSilent ? "silent" : "streaming";
}

/** The role is unknown on the first poll of a connection, so that poll asks too. */
function getStandbyIntervalMs({ previousServer }: PollContext): number | null {
  return previousServer?.isStandby === false ? null : POLL_INTERVAL_MS;
}

export function createResumeReplaySql(versionNumber: number): string {
  return adaptWalNames("SELECT pg_wal_replay_resume();", versionNumber);
}

export const receiverSubject: Subject<Receiver> = {
  isOftenRefused: true,
  minimumVersion: {
    number: VERSIONS.v9_6,
    limitation: createVersionLimitation(
      "9.6",
      "This version does not report whether a standby is connected to its upstream.",
    ),
  },
  getIntervalMs: getStandbyIntervalMs,
  createQuery: ({ versionNumber, previous }) =>
    createRecordQuery(getReceiverColumns(versionNumber), "pg_stat_wal_receiver", ([record]) => ({
      state: getReceiverState(record),
      upstream: record?.upstream ?? previous.receiver?.upstream ?? null,
      silenceSec: record?.silenceSec ?? null,
    })),
};

export const replayPauseSubject: Subject<boolean> = {
  isOftenRefused: true,
  getIntervalMs: getStandbyIntervalMs,
  createQuery({ versionNumber }) {
    const isPausedSql =
      "case when pg_is_in_recovery() then pg_is_wal_replay_paused() else false end";
    const columns: Columns<{ isPaused: boolean }> = {
      isPaused: adaptWalNames(isPausedSql, versionNumber),
    };
    return createSingleRecordQuery(columns, null, ({ isPaused }) => isPaused);
  },
};
