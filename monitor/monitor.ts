import type { Thresholds } from "@/constants/thresholds";
import type { ServerVersion } from "@/postgres/pg-client";
import type { PgError } from "@/postgres/pg-error";

import type { SignalKind, SignalResult } from "./actions/signal-result";
import { signalSessions } from "./actions/signal-sessions";
import { type ConnectionOptions, ManagedConnection } from "./poll/managed-connection";
import { type LoopStatus, PollLoop } from "./poll/poll-loop";
import { type PolledData, Poller } from "./poll/poller";
import type { RequestName, ScreenRequests } from "./poll/screen-requests";
import { listMatchingSessions } from "./sessions/list-sessions";
import type { Session } from "./sessions/session";
import type { SessionFilter } from "./sessions/session-page";

/** Routers drop idle connections silently, and finding that out would cost a whole timeout. */
const MAX_IDLE_CONNECTION_MS = 120_000;

export type MonitorStatus = LoopStatus | "paused" | "offline";

export interface MonitorState extends PolledData {
  status: MonitorStatus;
  lastError: PgError | null;
  serverVersion: ServerVersion | null;
}

export interface MonitorOptions extends ConnectionOptions {
  getThresholds(): Thresholds;
  isWatchOnly(): boolean;
  onStateChange(state: MonitorState): void;
}

/** The monitor polls only while it is open, in the foreground, online and not paused. */
export interface RunConditions {
  isOpen: boolean;
  isForeground: boolean;
  isOnline: boolean;
  isPaused: boolean;
}

/** Watches one server. */
export class Monitor {
  state: MonitorState;

  private readonly connection: ManagedConnection;
  private readonly poller: Poller;
  private readonly loop: PollLoop;
  private conditions: RunConditions = {
    isOpen: false,
    isForeground: true,
    isOnline: true,
    isPaused: false,
  };
  private requests: ScreenRequests = {};
  /** What the data on screen already answers, so that returning to a paused list keeps it. */
  private answeredRequests: ScreenRequests = {};
  private changedRequests: ScreenRequests | null = null;

  constructor(private readonly options: MonitorOptions) {
    this.connection = new ManagedConnection(options);
    this.poller = new Poller(options.client, options.getThresholds);
    this.loop = new PollLoop({
      runPoll: () => this.runPoll(),
      onStatusChange: (status, error) => this.handleLoopStatus(status, error),
    });
    this.state = {
      ...this.poller.data,
      status: "connecting",
      lastError: null,
      serverVersion: null,
    };
  }

  setConditions(changes: Partial<RunConditions>): void {
    const wasRunning = this.isRunning();
    this.conditions = { ...this.conditions, ...changes };
    const { isOpen, isOnline, isPaused } = this.conditions;
    if (!isOpen || !isOnline) this.connection.close();

    // A refused login is retried only when the operator asks, never by a change of network.
    if (isOpen && this.state.status === "error") return;
    if (this.isRunning()) {
      if (!wasRunning) this.restart();
      return;
    }
    this.loop.stop();
    this.poller.markGap();
    const waitingStatus = isOnline || isPaused ? "paused" : "offline";
    this.publishState({ status: isOpen ? waitingStatus : "connecting", lastError: null });
  }

  /** Polls at once, for example after the operator has fixed the login. */
  retry(): void {
    this.publishState({ status: "connecting", lastError: null });
    if (this.isRunning()) this.restart();
    else this.setConditions({ isPaused: false });
  }

  /** Adds a screen's part to every poll and reads it at once. Returns a function that removes it. */
  addRequest<Name extends RequestName>(name: Name, request: ScreenRequests[Name]): () => void {
    this.requests = { ...this.requests, [name]: request };
    if (this.connection.isOpen && this.answeredRequests[name] !== request) {
      void this.readChangedRequest({ [name]: request });
    }
    return () => {
      if (this.requests[name] === request) this.requests = { ...this.requests, [name]: undefined };
    };
  }

  dismissStream(key: string): void {
    this.poller.dismissStream(key);
    this.publishState({ snapshot: this.poller.data.snapshot });
  }

  listSessions(filter: SessionFilter): Promise<Session[]> {
    return listMatchingSessions(this.options.client, filter);
  }

  async signalSessions(kind: SignalKind, sessions: Session[]): Promise<SignalResult[]> {
    if (this.options.isWatchOnly()) {
      return sessions.map((session) => ({ session, outcome: "watch-only", serverReason: null }));
    }
    return signalSessions(this.options.client, kind, sessions);
  }

  private isRunning(): boolean {
    const { isOpen, isForeground, isOnline, isPaused } = this.conditions;
    return isOpen && isForeground && isOnline && !isPaused;
  }

  private restart(): void {
    if (Date.now() - this.connection.lastUsedAtMs > MAX_IDLE_CONNECTION_MS) this.connection.close();
    this.loop.start();
  }

  private runPoll(): Promise<void> {
    return this.connection.runConnected(async () => {
      if (!this.isRunning()) return;
      this.answeredRequests = this.requests;
      await this.poller.poll(this.requests);
    });
  }

  private handleLoopStatus(status: LoopStatus, lastError: PgError | null): void {
    if (lastError) this.poller.markGap();
    if (status === "reconnecting" || status === "error") this.connection.close();

    const isStillConnecting = status === "stale" && this.state.status === "connecting";
    this.publishState({
      ...(status === "live" && this.poller.data),
      status: isStillConnecting ? "connecting" : status,
      lastError,
      serverVersion: this.options.client.version(),
    });
  }

  /** Requests that change while a read is queued, as they do during a scroll, share that read. */
  private async readChangedRequest(request: ScreenRequests): Promise<void> {
    const isReadQueued = this.changedRequests !== null;
    this.changedRequests = { ...this.changedRequests, ...request };
    this.answeredRequests = { ...this.answeredRequests, ...request };
    if (isReadQueued) return;
    try {
      await this.connection.runConnected(() => {
        const requests = this.changedRequests ?? {};
        this.changedRequests = null;
        return this.poller.readRequests(requests);
      });
    } catch {
      // The next scheduled poll carries the same requests, and reports the failure if it lasts.
      this.changedRequests = null;
      return;
    }
    if (this.state.status === "live") this.poller.refreshSnapshot();
    const { snapshot, parts, statementTexts } = this.poller.data;
    this.publishState({ parts, statementTexts, ...(this.state.status === "live" && { snapshot }) });
  }

  private publishState(changes: Partial<MonitorState>): void {
    this.state = { ...this.state, ...changes };
    this.options.onStateChange(this.state);
  }
}
