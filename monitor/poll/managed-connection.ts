import pLimit from "p-limit";

import { createPgError } from "@/postgres/error-catalog";
import type { PgClient } from "@/postgres/pg-client";
import { PgError } from "@/postgres/pg-error";
import type { LoginFields } from "@/servers/server";

export interface ConnectionOptions {
  client: PgClient;
  /** Called for every connection, so that a new password or pin takes effect. */
  loadLogin(): Promise<LoginFields>;
  onAuthenticated(): void;
}

/** Keeps a connection open between polls, and opens a new one after it is lost. */
export class ManagedConnection {
  isOpen = false;
  /** Wall-clock time, which keeps running while the device sleeps. */
  lastUsedAtMs = 0;

  private readonly runExclusively = pLimit(1);
  private closeCount = 0;

  constructor(private readonly options: ConnectionOptions) {}

  /** Runs operations one at a time. `close` rejects those that have not started. */
  runConnected<Result>(operation: () => Promise<Result>): Promise<Result> {
    const { closeCount } = this;
    const throwIfClosed = (): void => {
      if (closeCount !== this.closeCount) throw createPgError("aborted");
    };
    return this.runExclusively(async () => {
      throwIfClosed();
      if (!this.isOpen) {
        const { password, ...target } = await this.options.loadLogin();
        throwIfClosed();
        await this.options.client.connect(target, password);
        throwIfClosed();
        this.isOpen = true;
        this.options.onAuthenticated();
      }
      this.lastUsedAtMs = Date.now();
      try {
        return await operation();
      } catch (error) {
        if (!(error instanceof PgError && error.kind === "sql")) this.dropConnection();
        throw error;
      }
    });
  }

  close(): void {
    this.closeCount += 1;
    this.dropConnection();
  }

  private dropConnection(): void {
    this.isOpen = false;
    this.options.client.close();
  }
}
