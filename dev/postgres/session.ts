import pg from "pg";

export interface SessionOptions {
  user?: string;
  database?: string;
  applicationName?: string;
}

/** A node-postgres connection, so that set-up and expected values never depend on the app's client. */
export class Session {
  pid = 0;

  private constructor(private readonly client: pg.Client) {}

  static async open(config: pg.ClientConfig): Promise<Session> {
    const client = new pg.Client({ ssl: false, ...config });
    // Scenarios terminate sessions on purpose; a running query still rejects with the error.
    client.on("error", () => {});
    await client.connect();
    const session = new Session(client);
    session.pid = await session.selectValue<number>("select pg_backend_pid()");
    return session;
  }

  async runSql<Row extends pg.QueryResultRow>(sql: string, params?: unknown[]): Promise<Row[]> {
    return (await this.client.query<Row>(sql, params)).rows;
  }

  async selectValue<Value>(sql: string, params?: unknown[]): Promise<Value> {
    const [row = {}] = await this.runSql(sql, params);
    return Object.values(row)[0] as Value;
  }

  /** Runs a statement that may block or be cancelled. Resolves with its error, or null. */
  startSql(sql: string): Promise<pg.DatabaseError | null> {
    return this.runSql(sql).then(
      () => null,
      (error: pg.DatabaseError) => error,
    );
  }

  async close(): Promise<void> {
    await this.client.end();
  }
}
