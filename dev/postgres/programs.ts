import { type ChildProcess, execFile, execFileSync, spawn } from "node:child_process";
import {
  chownSync,
  closeSync,
  existsSync,
  mkdtempSync,
  openSync,
  readdirSync,
  writeFileSync,
} from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";

const REQUIRED_PROGRAMS = ["initdb", "postgres", "pg_ctl", "pg_basebackup", "pgbench"];

/** Parent directory and entry pattern of each packager's versioned installations. */
const INSTALLATION_LAYOUTS: [string, RegExp][] = [
  ["/usr/lib/postgresql", /^\d/],
  ["/usr", /^pgsql-/],
  ["/opt/homebrew/opt", /^postgresql/],
  ["/usr/local/opt", /^postgresql/],
  ["/Applications/Postgres.app/Contents/Versions", /^\d/],
  ["/Library/PostgreSQL", /^\d/],
];

function listCandidateDirectories(): string[] {
  if (process.env.PG_BIN) return [process.env.PG_BIN];
  const packagedDirectories = INSTALLATION_LAYOUTS.filter(([parent]) => existsSync(parent)).flatMap(
    ([parent, pattern]) =>
      readdirSync(parent)
        .filter((entry) => pattern.test(entry))
        .sort((left, right) => right.localeCompare(left, "en", { numeric: true }))
        .map((entry) => path.join(parent, entry, "bin")),
  );
  return [...(process.env.PATH ?? "").split(path.delimiter), ...packagedDirectories];
}

export function getProgramPath(program: string): string {
  const binDirectory = listCandidateDirectories().find((directory) =>
    REQUIRED_PROGRAMS.every((required) => existsSync(path.join(directory, required))),
  );
  if (!binDirectory) {
    throw new Error(
      `PostgreSQL's server programs (${REQUIRED_PROGRAMS.join(", ")}) were not found. ` +
        "Install PostgreSQL, or set PG_BIN to the directory that holds them.",
    );
  }
  return path.join(binDirectory, program);
}

/** The installed major version: 9.6, 10, 18. */
export function getMajorVersion(): number {
  const output = execFileSync(getProgramPath("postgres"), ["--version"], { encoding: "utf8" });
  return Number(/ (9\.\d|\d+)/.exec(output)?.[1]);
}

/** PostgreSQL and PgBouncer refuse to run as root, so root runs them as `nobody`. */
function getServerAccount(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const readId = (flag: string): number => Number(execFileSync("id", [flag, "nobody"])) | 0;
  return { uid: readId("-u"), gid: readId("-g") };
}

const serverAccount = getServerAccount();

function getProcessOptions(environment: Record<string, string> = {}): {
  cwd: string;
  env: NodeJS.ProcessEnv;
} {
  // The caller's PG* variables must not redirect these programs to another server.
  const env = { PATH: process.env.PATH, HOME: tmpdir(), LC_ALL: "C", ...environment };
  return { ...serverAccount, cwd: "/", env: env as unknown as NodeJS.ProcessEnv };
}

function assignToServerAccount(filePath: string): void {
  if (serverAccount) chownSync(filePath, serverAccount.uid, serverAccount.gid);
}

export function createServerDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), "tuskwatch-"));
  assignToServerAccount(directory);
  return directory;
}

export function writeServerFile(filePath: string, content: string | Uint8Array): void {
  writeFileSync(filePath, content, { mode: 0o600 });
  assignToServerAccount(filePath);
}

/** Runs a PostgreSQL program to completion and resolves with its standard output. */
export async function runProgram(
  program: string,
  args: string[],
  environment?: Record<string, string>,
): Promise<string> {
  const options = getProcessOptions(environment);
  return (await promisify(execFile)(getProgramPath(program), args, options)).stdout;
}

export function spawnProgram(programPath: string, args: string[], logPath: string): ChildProcess {
  const logDescriptor = openSync(logPath, "a");
  const child = spawn(programPath, args, {
    ...getProcessOptions(),
    stdio: ["ignore", logDescriptor, logDescriptor],
  });
  closeSync(logDescriptor);
  return child;
}

export function isRunning(child: ChildProcess): boolean {
  return child.exitCode === null && child.signalCode === null;
}

export async function stopProgram(child: ChildProcess, signal: NodeJS.Signals): Promise<void> {
  if (!isRunning(child)) return;
  await new Promise((resolve) => child.once("exit", resolve).kill(signal));
}
