import pLimit from "p-limit";

import type { KeyValueStore } from "@/services/services";

const CONCURRENT_WRITES = 32;

export interface StoreWrite {
  store: KeyValueStore;
  key: string;
  /** Null deletes the key. */
  value: string | null;
}

function applyWrite({ store, key, value }: StoreWrite): Promise<void> {
  return value === null ? store.delete(key) : store.set(key, value);
}

/** Applies the writes and then `commit`. If anything fails, the writes are undone. */
export async function commitWrites(
  writes: StoreWrite[],
  commit: () => Promise<void>,
): Promise<void> {
  const limitConcurrency = pLimit(CONCURRENT_WRITES);
  const undoWrites: StoreWrite[] = [];
  const pendingWrites = writes.map((write) =>
    limitConcurrency(async () => {
      // A value that can no longer be decrypted must not block its own replacement.
      const previousValue = await write.store.get(write.key).catch(() => null);
      await applyWrite(write);
      undoWrites.push({ ...write, value: previousValue });
    }),
  );

  try {
    await Promise.all(pendingWrites);
    await commit();
  } catch (error) {
    await Promise.allSettled(pendingWrites);
    await Promise.allSettled(undoWrites.map(applyWrite));
    throw error;
  }
}
