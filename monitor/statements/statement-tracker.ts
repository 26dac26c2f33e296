export interface StatementUsage {
  /** "queryid/dbid". Roles are summed. */
  key: string;
  calls: number;
  totalMs: number;
}

export interface CounterBucket {
  index: number;
  /** Changes whenever an entry of the bucket is called, added or removed. */
  digest: number;
  entries: [key: string, calls: number, totalMs: number][] | null;
}

export const STATEMENT_METRICS = {
  time: (usage: StatementUsage): number => usage.totalMs,
  calls: (usage: StatementUsage): number => usage.calls,
  mean: (usage: StatementUsage): number => usage.totalMs / usage.calls,
};

export type StatementSort = keyof typeof STATEMENT_METRICS;

export const BUCKET_COUNT = 512;
/** Entries that were evicted on the server stay counted, so the totals need a limit of their own. */
const MAX_TRACKED_STATEMENTS = 20_000;

/** Keeps the `count` greatest in one pass. Sorting 5,000 entries three times is slow on Hermes. */
export function selectTopUsages<Usage extends StatementUsage>(
  usages: Iterable<Usage>,
  sort: StatementSort,
  count: number,
): Usage[] {
  const getMetric = STATEMENT_METRICS[sort];
  const top: Usage[] = [];
  let threshold = -Infinity;
  for (const usage of usages) {
    const metric = getMetric(usage);
    if (metric <= threshold) continue;
    const index = top.findIndex((other) => getMetric(other) < metric);
    top.splice(index === -1 ? top.length : index, 0, usage);
    const dropped = top.length > count ? top.pop() : undefined;
    if (dropped) threshold = getMetric(dropped);
  }
  return top;
}

/** Accumulates what each statement has used since the first reading. */
export class StatementTracker {
  /** Sent with each reading, so that the server returns only the buckets that changed. */
  readonly digests: number[] = new Array<number>(BUCKET_COUNT).fill(0);

  private readonly baselines = new Map<number, Map<string, StatementUsage>>();
  private readonly totals = new Map<string, StatementUsage>();
  private hasBaseline = false;

  listTotals(): Iterable<StatementUsage> {
    return this.totals.values();
  }

  applyReading(changedBuckets: CounterBucket[], wasReset: boolean): void {
    if (wasReset) this.baselines.clear();
    for (const { index, digest, entries } of changedBuckets) {
      const counters = (entries ?? []).map(([key, calls, totalMs]) => ({ key, calls, totalMs }));
      if (this.hasBaseline) {
        const baseline = this.baselines.get(index);
        for (const counter of counters) this.addUsage(counter, baseline?.get(counter.key));
      }
      this.baselines.set(index, new Map(counters.map((counter) => [counter.key, counter])));
      this.digests[index] = digest;
    }
    this.hasBaseline = true;
    this.evictLeastRecentlyUsed();
  }

  private addUsage({ key, calls, totalMs }: StatementUsage, previous?: StatementUsage): void {
    // A counter that went down was reset or evicted, and has counted from zero since.
    const isContinuation = previous && calls >= previous.calls && totalMs >= previous.totalMs;
    const addedCalls = isContinuation ? calls - previous.calls : calls;
    const addedMs = isContinuation ? totalMs - previous.totalMs : totalMs;
    if (addedCalls === 0) return;

    const total = this.totals.get(key) ?? { calls: 0, totalMs: 0 };
    this.totals.delete(key);
    this.totals.set(key, {
      key,
      calls: total.calls + addedCalls,
      totalMs: total.totalMs + addedMs,
    });
  }

  private evictLeastRecentlyUsed(): void {
    for (const key of this.totals.keys()) {
      if (this.totals.size <= MAX_TRACKED_STATEMENTS) return;
      this.totals.delete(key);
    }
  }
}
