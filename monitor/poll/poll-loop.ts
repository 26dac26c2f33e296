import { convertToPgError } from "@/postgres/error-catalog";
import type { PgError } from "@/postgres/pg-error";

import { POLL_INTERVAL_MS } from "./subject";

const FAILURES_BEFORE_BACKOFF = 3;
const MAX_BACKOFF_MS = 16_000;
/** A poll that takes this long has not failed yet, but the data on screen is no longer live. */
const STALE_AFTER_MS = 2 * POLL_INTERVAL_MS;

/** "stale" lies between the last good poll and the third failure. */
export type LoopStatus = "connecting" | "live" | "stale" | "reconnecting" | "error";

export interface LoopHandlers {
  /** Connects if needed, then polls once. */
  runPoll(): Promise<void>;
  onStatusChange(status: LoopStatus, error: PgError | null): void;
}

/** Schedules polls, one at a time, and backs off after repeated failures. */
export class PollLoop {
  /** Changes on every start and stop, so that the outcome of an earlier poll is ignored. */
  private generation = 0;
  private failureCount = 0;
  private nextPollTimer: ReturnType<typeof setTimeout> | undefined;
  private staleTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly handlers: LoopHandlers) {}

  /** Polls at once, with no backoff carried over. */
  start(): void {
    this.stop();
    this.failureCount = 0;
    this.handlers.onStatusChange("connecting", null);
    void this.runIteration();
  }

  stop(): void {
    this.generation += 1;
    clearTimeout(this.nextPollTimer);
    clearTimeout(this.staleTimer);
  }

  private async runIteration(): Promise<void> {
    const { generation } = this;
    const startedAtMs = performance.now();
    const error = await this.handlers.runPoll().then(() => null, convertToPgError);
    if (generation !== this.generation) return;

    clearTimeout(this.staleTimer);
    const remainingIntervalMs = Math.max(0, startedAtMs + POLL_INTERVAL_MS - performance.now());
    if (error) this.handleFailure(error, remainingIntervalMs);
    else this.handleSuccess(remainingIntervalMs);
  }

  private handleSuccess(remainingIntervalMs: number): void {
    this.failureCount = 0;
    this.scheduleIteration(remainingIntervalMs);
    this.staleTimer = setTimeout(
      () => this.handlers.onStatusChange("stale", null),
      remainingIntervalMs + STALE_AFTER_MS,
    );
    this.handlers.onStatusChange("live", null);
  }

  private handleFailure(error: PgError, remainingIntervalMs: number): void {
    if (!error.isRetryable) {
      this.handlers.onStatusChange("error", error);
      return;
    }
    this.failureCount += 1;
    const backoffExponent = this.failureCount - FAILURES_BEFORE_BACKOFF;
    if (backoffExponent < 0) {
      this.scheduleIteration(remainingIntervalMs);
      this.handlers.onStatusChange("stale", error);
    } else {
      this.scheduleIteration(Math.min(POLL_INTERVAL_MS * 2 ** backoffExponent, MAX_BACKOFF_MS));
      this.handlers.onStatusChange("reconnecting", error);
    }
  }

  private scheduleIteration(delayMs: number): void {
    this.nextPollTimer = setTimeout(() => void this.runIteration(), delayMs);
  }
}
