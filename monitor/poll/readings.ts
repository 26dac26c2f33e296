import type { Limitation } from "@/monitor/limitation";
import { type Locks, locksSubject } from "@/monitor/locks/locks-subject";
import {
  indexBuildsSubject,
  type MaintenanceTask,
  vacuumsSubject,
} from "@/monitor/maintenance/progress";
import { type Wraparound, wraparoundSubject } from "@/monitor/maintenance/wraparound";
import { type Slot, slotsSubject } from "@/monitor/replication/slots";
import { type Receiver, receiverSubject, replayPauseSubject } from "@/monitor/replication/standby";
import { type Streams, streamsSubject } from "@/monitor/replication/streams-subject";
import { type WalPosition, walPositionSubject } from "@/monitor/replication/wal-position";
import { type ActivityReading, activitySubject } from "@/monitor/sessions/activity-subject";
import { type StatementCounters, countersSubject } from "@/monitor/statements/counters-subject";
import { extensionSubject, type StatementsExtension } from "@/monitor/statements/extension";
import { type EntryTexts, entryTextsSubject } from "@/monitor/statements/texts-subject";
import { type Throughput, throughputSubject } from "@/monitor/throughput/throughput-subject";

import type { Subject } from "./subject";

export interface SubjectValues {
  activity: ActivityReading;
  throughput: Throughput;
  locks: Locks;
  walPosition: WalPosition;
  streams: Streams;
  slots: Slot[];
  receiver: Receiver;
  isReplayPaused: boolean;
  vacuums: MaintenanceTask[];
  indexBuilds: MaintenanceTask[];
  wraparound: Wraparound;
  statementsExtension: StatementsExtension;
  statementCounters: StatementCounters;
  entryTexts: EntryTexts;
}

export type SubjectName = keyof SubjectValues;

/** The latest value of each subject. It is absent until read, and while it has a limitation. */
export type Readings = Partial<SubjectValues>;
export type Limitations = Partial<Record<SubjectName, Limitation>>;

/** Results are decoded in this order, so a subject can use the readings of those above it. */
export const SUBJECTS: { [Name in SubjectName]: Subject<SubjectValues[Name]> } = {
  activity: activitySubject,
  throughput: throughputSubject,
  locks: locksSubject,
  walPosition: walPositionSubject,
  streams: streamsSubject,
  slots: slotsSubject,
  receiver: receiverSubject,
  isReplayPaused: replayPauseSubject,
  vacuums: vacuumsSubject,
  indexBuilds: indexBuildsSubject,
  wraparound: wraparoundSubject,
  statementsExtension: extensionSubject,
  statementCounters: countersSubject,
  entryTexts: entryTextsSubject,
};

export const SUBJECT_NAMES = Object.keys(SUBJECTS) as SubjectName[];
