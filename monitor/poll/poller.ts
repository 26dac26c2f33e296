import type { Thresholds } from "@/constants/thresholds";
import { evaluateFindings, type Evaluation } from "@/monitor/findings/evaluate-findings";
import { appendSnapshot, type History } from "@/monitor/history";
import { extractRequestedParts, markPartsOutdated, type ScreenParts } from "@/monitor/screen-parts";
import type { StatementTexts } from "@/monitor/sessions/statement-texts";
import { createObservation, type Snapshot } from "@/monitor/snapshot";
import type { PgClient } from "@/postgres/pg-client";
import { shareStructure } from "@/utils/share-structure";

import { getVersionNumber } from "./run-statements";
import type { RequestName, ScreenRequests } from "./screen-requests";
import type { PollContext } from "./subject";
import { SubjectReader } from "./subject-reader";

export interface PolledData {
  snapshot: Snapshot | null;
  history: History;
  parts: ScreenParts;
  statementTexts: StatementTexts;
}

/** Turns one server's readings into snapshots, findings and history. It has no timers. */
export class Poller {
  data: PolledData = { snapshot: null, history: [], parts: {}, statementTexts: new Map() };

  private readonly reader: SubjectReader;
  private evaluation: Evaluation | null = null;
  private followsGap = true;
  private readonly dismissedStreamKeys = new Set<string>();

  constructor(
    private readonly client: PgClient,
    private readonly getThresholds: () => Thresholds,
  ) {
    this.reader = new SubjectReader(client);
  }

  /** Makes the next poll restart its rates, so that charts show a gap and not a line across it. */
  markGap(): void {
    this.followsGap = true;
  }

  async poll(requests: ScreenRequests = {}): Promise<Snapshot> {
    const { followsGap } = this;
    // The start, not the end: a reply can wait in the socket while the app is suspended.
    const takenAtMs = Date.now();
    const context = this.createContext(requests);
    this.followsGap = false;
    const server = await this.reader.readDueSubjects(context);
    this.removeDismissedStreams();

    const observation = createObservation(server, this.reader.readings, this.reader.limitations);
    this.evaluation = evaluateFindings(
      observation,
      context.thresholds,
      followsGap ? null : this.evaluation,
    );
    const { findings } = this.evaluation;
    const snapshot = shareStructure(this.data.snapshot, {
      ...observation,
      takenAtMs,
      followsGap,
      findings,
    });
    this.data = { ...this.data, snapshot, history: appendSnapshot(this.data.history, snapshot) };
    this.updateParts(markPartsOutdated(this.data.parts), requests);
    return snapshot;
  }

  /** Answers changed screen requests between polls. The snapshot keeps its time and findings. */
  async readRequests(requests: ScreenRequests): Promise<void> {
    const requestNames = Object.keys(requests) as RequestName[];
    await this.reader.readRequestedSubjects(this.createContext(requests), requestNames);
    this.updateParts(this.data.parts, requests);
  }

  /** Copies readings that were taken between polls into the current snapshot. */
  refreshSnapshot(): void {
    const { snapshot } = this.data;
    if (!snapshot) return;
    const observation = createObservation(
      snapshot.server,
      this.reader.readings,
      this.reader.limitations,
    );
    this.data = {
      ...this.data,
      snapshot: shareStructure(snapshot, { ...snapshot, ...observation }),
    };
  }

  /** Forgets a replica that has vanished. */
  dismissStream(key: string): void {
    this.dismissedStreamKeys.add(key);
    this.removeDismissedStreams();
    const { snapshot } = this.data;
    if (!snapshot) return;
    const findings = snapshot.findings.filter(({ subjectId }) => subjectId !== key);
    this.data = {
      ...this.data,
      snapshot: { ...snapshot, findings, streams: this.reader.readings.streams },
    };
  }

  /** Also runs after each poll, because one that was in flight carries the stream forward. */
  private removeDismissedStreams(): void {
    const { streams } = this.reader.readings;
    if (!streams) return;
    const replicas = streams.replicas.filter(({ key }) => !this.dismissedStreamKeys.has(key));
    this.reader.replaceReading("streams", { ...streams, replicas });
  }

  private createContext(requests: ScreenRequests): PollContext {
    return {
      versionNumber: getVersionNumber(this.client),
      thresholds: this.getThresholds(),
      requests,
      previous: this.reader.lastSuccessfulReadings,
      limitations: this.reader.limitations,
      previousServer: this.followsGap ? null : (this.data.snapshot?.server ?? null),
      statementTexts: this.data.statementTexts,
    };
  }

  private updateParts(retainedParts: ScreenParts, requests: ScreenRequests): void {
    const { readings, limitations } = this.reader;
    const parts = { ...retainedParts, ...extractRequestedParts(requests, readings, limitations) };
    this.data = {
      ...this.data,
      parts: shareStructure(this.data.parts, parts),
      statementTexts: readings.activity?.statementTexts ?? this.data.statementTexts,
    };
  }
}
