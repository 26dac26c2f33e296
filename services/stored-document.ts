import type { ZodMiniType } from "zod/mini";

import type { KeyValueStore } from "./services";

/** One JSON value in a store. Until it has been read successfully, it refuses to be written. */
export class StoredDocument<Content> {
  private isWritable = false;

  constructor(
    private readonly store: KeyValueStore,
    private readonly key: string,
    private readonly schema: ZodMiniType<Content>,
  ) {}

  /** Resolves with null when nothing is stored, and rejects when the stored text is not valid. */
  async read(): Promise<Content | null> {
    const json = await this.store.get(this.key);
    const content = json === null ? null : this.schema.parse(JSON.parse(json));
    this.isWritable = true;
    return content;
  }

  async write(content: Content): Promise<void> {
    if (!this.isWritable) throw new Error(`Refusing to overwrite unread storage key "${this.key}"`);
    await this.store.set(this.key, JSON.stringify(content));
  }

  /** Moves the stored text to a key of its own, so that a new document can start. */
  async archive(): Promise<void> {
    const json = await this.store.get(this.key);
    if (json !== null) await this.store.set(`${this.key}.unreadable.${Date.now()}`, json);
    await this.store.delete(this.key);
  }
}
