import { createRecordQuery, POLL_INTERVAL_MS, type Subject } from "@/monitor/poll/subject";
import type { Columns } from "@/monitor/sql/columns";
import { VERSIONS } from "@/monitor/sql/fragments";

import { type ReplicaStream, type StreamRecord, trackStreams } from "./replica-stream";
import { adaptWalNames } from "./wal-position";

export interface Streams {
  replicas: ReplicaStream[];
  backups: StreamRecord[];
  /** Rows that the role may not see. They are neither healthy nor down. */
  hiddenCount: number;
}

/** The same rows as pg_stat_replication, without its scan of every session. */
const WAL_SENDERS_SQL = `pg_stat_get_wal_senders() sender,
  lateral (select application_name,client_addr from pg_stat_get_activity(sender.pid)) client`;

function getColumns(versionNumber: number): Columns<StreamRecord> {
  return {
    pid: "pid",
    application: "coalesce(application_name,'')",
    clientAddr: "client_addr",
    state: "state",
    syncState: "sync_state",
    sentLsn: adaptWalNames("nullif(sent_lsn,'0/0')", versionNumber),
    writeLsn: adaptWalNames("write_lsn", versionNumber),
    replayLsn: adaptWalNames("replay_lsn", versionNumber),
    reportedLagSec:
      versionNumber >= VERSIONS.v10
        ? "date_part('epoch',case when replay_lsn is null then write_lag else replay_lag end)"
        : "null::int",
  };
}

/** pg_basebackup streams WAL over a second connection with the same name and address. */
function isPartOfBackup(record: StreamRecord, backups: StreamRecord[]): boolean {
  if (record.application === "pg_basebackup") return true;
  return (
    record.replayLsn === null &&
    backups.some(
      ({ application, clientAddr }) =>
        application === record.application && clientAddr === record.clientAddr,
    )
  );
}

export const streamsSubject: Subject<Streams> = {
  getIntervalMs: () => POLL_INTERVAL_MS,
  createQuery: ({ versionNumber, previous, previousServer, thresholds }) =>
    createRecordQuery(
      getColumns(versionNumber),
      `${previousServer?.canReadViews ? WAL_SENDERS_SQL : "pg_stat_replication"}
       order by application_name,client_addr,pid`,
      (records, { nowUs, readings }) => {
        const visibleRecords = records.filter(({ state }) => state !== null);
        const hiddenCount = records.length - visibleRecords.length;
        const backups = visibleRecords.filter(({ state }) => state === "backup");
        const replicas = trackStreams(
          visibleRecords.filter((record) => !isPartOfBackup(record, backups)),
          hiddenCount > 0 ? [] : (previous.streams?.replicas ?? []),
          {
            nowUs,
            thresholds,
            currentLsn: readings.walPosition?.currentLsn,
            hasLagTime: versionNumber >= VERSIONS.v10,
          },
        );
        return { replicas, backups, hiddenCount };
      },
    ),
};
