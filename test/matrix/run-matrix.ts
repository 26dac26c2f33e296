import { spawnSync } from "node:child_process";
import path from "node:path";

const SUITE_DIRECTORIES = ["test/integration/client", "test/integration/monitor"];

function runSuites(binDirectory: string) {
  console.log(`\nPostgreSQL in ${binDirectory}`);
  const { status } = spawnSync(
    "vitest",
    ["run", "--project", "integration", ...SUITE_DIRECTORIES],
    {
      env: { ...process.env, PG_BIN: binDirectory, TEST_PGBOUNCER: "1" },
      stdio: "inherit",
    },
  );
  return status === 0;
}

const binDirectories = process.env.PG_MATRIX?.split(path.delimiter).filter(Boolean) ?? [];
if (binDirectories.length === 0) {
  throw new Error(`Set PG_MATRIX to PostgreSQL bin directories separated by "${path.delimiter}"`);
}

const failedDirectories = binDirectories.filter((binDirectory) => !runSuites(binDirectory));
if (failedDirectories.length > 0) {
  throw new Error(`The suites failed with ${failedDirectories.join(", ")}`);
}
