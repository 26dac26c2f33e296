import type { KeyValueStore } from "@/services/services";

export class MemoryStore implements KeyValueStore {
  readonly entries: Map<string, string>;
  /** `set` rejects once this many more calls have succeeded. */
  remainingWrites = Infinity;

  constructor(entries: Record<string, string> = {}) {
    this.entries = new Map(Object.entries(entries));
  }

  async get(key: string) {
    return this.entries.get(key) ?? null;
  }

  async set(key: string, value: string) {
    if (this.remainingWrites <= 0) throw new Error("No space left on device");
    this.remainingWrites -= 1;
    this.entries.set(key, value);
  }

  async delete(key: string) {
    this.entries.delete(key);
  }
}
