import { expect, onTestFinished } from "vitest";

import { DEFAULT_THRESHOLDS, type Thresholds } from "@/constants/thresholds";
import { nodeTransport } from "@/dev/network/node-transport";
import { createTarget } from "@/dev/postgres/connection-target";
import { type Login, LOGINS } from "@/dev/postgres/logins";
import { Monitor, type MonitorOptions } from "@/monitor/monitor";
import { Poller } from "@/monitor/poll/poller";
import type { ConnectionTarget } from "@/postgres/pg-client";
import { WireClient } from "@/postgres/wire-client";

interface ClientOptions extends Partial<ConnectionTarget> {
  login?: Login;
  timeoutMs?: number;
  thresholds?: Partial<Thresholds>;
}

/** Connects the app's own client, as the superuser by default, until the test ends. */
export async function connectClient(server: { port: number }, options: ClientOptions = {}) {
  const { login = LOGINS.superuser, timeoutMs, thresholds, ...target } = options;
  const client = new WireClient(nodeTransport, timeoutMs);
  onTestFinished(() => client.close());
  await client.connect(createTarget(server.port, { user: login.user, ...target }), login.password);
  return client;
}

/** A poller that the test drives itself, with no timer between polls. */
export async function createPoller(server: { port: number }, options: ClientOptions = {}) {
  const client = await connectClient(server, options);
  return new Poller(client, () => ({ ...DEFAULT_THRESHOLDS, ...options.thresholds }));
}

/** A running monitor on the real two-second schedule. */
export function startMonitor(server: { port: number }, options: Partial<MonitorOptions> = {}) {
  const monitor = new Monitor({
    client: new WireClient(nodeTransport),
    loadLogin: async () => ({
      ...createTarget(server.port),
      password: LOGINS.superuser.password,
    }),
    getThresholds: () => DEFAULT_THRESHOLDS,
    isWatchOnly: () => false,
    onAuthenticated() {},
    onStateChange() {},
    ...options,
  });
  onTestFinished(() => monitor.setConditions({ isOpen: false }));
  monitor.setConditions({ isOpen: true });
  return monitor;
}

export async function expectStatus(monitor: Monitor, status: string) {
  await expect.poll(() => monitor.state.status).toBe(status);
}
