import type { ChildProcess } from "node:child_process";
import { readFileSync } from "node:fs";
import { rm } from "node:fs/promises";
import path from "node:path";

import pLimit from "p-limit";

import { waitUntil } from "@/dev/wait-until";

import { type ClusterConfiguration, writeConfiguration } from "./configuration";
import { type Login, LOGINS, PRACTICE_DATABASE } from "./logins";
import { getProgramPath, isRunning, spawnProgram, stopProgram } from "./programs";
import { Session, type SessionOptions } from "./session";

const CONCURRENT_LOGINS = 16;

/** A throwaway PostgreSQL server on loopback, with all of its files in one temporary directory. */
export class Cluster {
  private postmaster: ChildProcess | null = null;
  private sessions: Session[] = [];
  private readonly cleanupTasks: (() => unknown)[] = [];

  constructor(
    readonly directory: string,
    public configuration: ClusterConfiguration,
  ) {}

  get port(): number {
    return this.configuration.port;
  }

  get majorVersion(): number {
    return this.configuration.majorVersion;
  }

  get dataDirectory(): string {
    return path.join(this.directory, "data");
  }

  get logPath(): string {
    return path.join(this.directory, "server.log");
  }

  getUrl({ user, password }: Login = LOGINS.superuser, port = this.port): string {
    const credentials = `${encodeURIComponent(user)}:${encodeURIComponent(password)}`;
    return `postgres://${credentials}@localhost:${port}/${PRACTICE_DATABASE}?sslmode=require`;
  }

  async start(): Promise<void> {
    writeConfiguration(this.directory, this.configuration);
    const args = ["-D", this.dataDirectory];
    const postmaster = spawnProgram(getProgramPath("postgres"), args, this.logPath);
    this.postmaster = postmaster;
    await waitUntil(`PostgreSQL accepts connections on port ${this.port}`, () => {
      if (!isRunning(postmaster)) {
        throw new Error(`postgres exited at start-up:\n${readFileSync(this.logPath, "utf8")}`);
      }
      return this.runSql("select 1", { database: "postgres" }).then(
        () => true,
        () => false,
      );
    });
  }

  async stop(mode: "fast" | "immediate" = "fast"): Promise<void> {
    if (this.postmaster) await stopProgram(this.postmaster, mode === "fast" ? "SIGINT" : "SIGQUIT");
  }

  async restart(changes: Partial<ClusterConfiguration> = {}): Promise<void> {
    await this.stop();
    this.configuration = { ...this.configuration, ...changes };
    await this.start();
  }

  /** Registers work for `destroy` to run, last in first out, before the server stops. */
  addCleanupTask(task: () => unknown): void {
    this.cleanupTasks.push(task);
  }

  async destroy(): Promise<void> {
    for (const task of this.cleanupTasks.splice(0).reverse()) await task();
    await this.stop("immediate");
    await rm(this.directory, { recursive: true, force: true, maxRetries: 5 });
  }

  /** Starts a PostgreSQL client program that `destroy` stops. */
  spawnClient(program: string, args: string[]): ChildProcess {
    const child = spawnProgram(getProgramPath(program), args, this.logPath);
    this.addCleanupTask(() => stopProgram(child, "SIGKILL"));
    return child;
  }

  /** Runs SQL on a short-lived connection, as the superuser by default. */
  runSql<Row extends object>(sql: string, options?: SessionOptions): Promise<Row[]> {
    return this.runInTemporarySession((session) => session.runSql<Row>(sql), options);
  }

  selectValue<Value>(sql: string, params?: unknown[]): Promise<Value> {
    return this.runInTemporarySession((session) => session.selectValue<Value>(sql, params));
  }

  waitForCondition(booleanSql: string): Promise<void> {
    return this.runInTemporarySession((session) =>
      waitUntil(booleanSql, () => session.selectValue<boolean>(booleanSql)),
    );
  }

  /** Opens a connection that lasts until `closeSessions`, as the application role by default. */
  async openSession(options?: SessionOptions): Promise<Session> {
    const defaults = { user: LOGINS.application.user, applicationName: "web" };
    const session = await this.connect({ ...defaults, ...options });
    this.sessions.push(session);
    return session;
  }

  openSessions(count: number, options?: SessionOptions): Promise<Session[]> {
    return pLimit(CONCURRENT_LOGINS).map(Array.from({ length: count }), () =>
      this.openSession(options),
    );
  }

  async closeSessions(sessions = this.sessions): Promise<void> {
    this.sessions = this.sessions.filter((session) => !sessions.includes(session));
    const backends = `pg_stat_activity where pid = any('{${sessions.map(({ pid }) => pid)}}')`;
    await this.runSql(`select pg_terminate_backend(pid) from ${backends}`);
    await this.waitForCondition(`select count(*) = 0 from ${backends}`);
    await Promise.all(sessions.map((session) => session.close()));
  }

  private connect({ user, database, applicationName }: SessionOptions = {}): Promise<Session> {
    return Session.open({
      host: this.directory,
      port: this.port,
      user: user ?? LOGINS.superuser.user,
      database: database ?? PRACTICE_DATABASE,
      application_name: applicationName ?? "setup",
    });
  }

  private async runInTemporarySession<Result>(
    operation: (session: Session) => Promise<Result>,
    options?: SessionOptions,
  ): Promise<Result> {
    const session = await this.connect(options);
    try {
      return await operation(session);
    } finally {
      await session.close();
    }
  }
}
