import { afterAll, afterEach, onTestFinished } from "vitest";

import { TcpProxy } from "@/dev/network/tcp-proxy";
import { type PrimaryOptions, startPrimary } from "@/dev/postgres/primary";

/** One server for a whole test file; call it at the top level. Sessions close after each test. */
export async function startFileCluster(options?: PrimaryOptions) {
  const cluster = await startPrimary(options);
  afterEach(() => cluster.closeSessions());
  afterAll(() => cluster.destroy());
  return cluster;
}

/** A server for the current test only. */
export async function startTestCluster(options?: PrimaryOptions) {
  const cluster = await startPrimary(options);
  onTestFinished(() => cluster.destroy());
  return cluster;
}

export async function startTestProxy(targetPort: number) {
  const proxy = await TcpProxy.start(targetPort);
  onTestFinished(() => proxy.stop());
  return proxy;
}
