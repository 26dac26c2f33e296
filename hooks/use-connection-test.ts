import { useEffect, useState } from "react";

import { convertToPgError } from "@/postgres/error-catalog";
import type { ConnectionInfo, ServerVersion } from "@/postgres/pg-client";
import type { PgError } from "@/postgres/pg-error";
import { WireClient } from "@/postgres/wire-client";
import type { LoginFields } from "@/servers/server";

import { useStores } from "./use-stores";

export type ConnectionTestResult =
  | { status: "running" }
  | { status: "passed"; info: ConnectionInfo; version: ServerVersion | null }
  | { status: "failed"; error: PgError };

interface ConnectionTest {
  result: ConnectionTestResult | null;
  /** Resolves with whether the login succeeded. */
  runTest(fields: LoginFields): Promise<boolean>;
  /** Aborts a running test and forgets the result. */
  resetTest(): void;
}

export function useConnectionTest(): ConnectionTest {
  const { transport } = useStores().services;
  const [client] = useState(() => new WireClient(transport));
  const [result, setResult] = useState<ConnectionTestResult | null>(null);
  useEffect(() => () => client.close(), [client]);

  async function runTest({ password, ...target }: LoginFields): Promise<boolean> {
    setResult({ status: "running" });
    try {
      const info = await client.connect(target, password);
      client.close();
      setResult({ status: "passed", info, version: client.version() });
      return true;
    } catch (cause) {
      const error = convertToPgError(cause);
      if (error.kind !== "aborted") setResult({ status: "failed", error });
      return false;
    }
  }

  function resetTest(): void {
    client.close();
    setResult(null);
  }

  return { result, runTest, resetTest };
}
