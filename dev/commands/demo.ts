import { setTimeout as sleep } from "node:timers/promises";

import type { Incident } from "@/dev/incidents/incident";
import { INCIDENTS } from "@/dev/incidents/incidents";
import { startLivePreview } from "@/dev/live-preview";
import type { Cluster } from "@/dev/postgres/cluster";
import { startPrimary } from "@/dev/postgres/primary";
import { startShop } from "@/dev/postgres/shop";
import { APPLICATION_NAME } from "@/postgres/auth/login";

import { runCommand } from "./run-command";

const SCENARIOS: Record<string, Incident> = {
  ...INCIDENTS,
  healthy: { description: "No incident", stage: async () => ({ resolve: async () => {} }) },
};

const APP_HAS_POLLED_SQL = `select count(*) > 0 from pg_stat_activity
  where application_name = '${APPLICATION_NAME}' and backend_start < now() - interval '6 seconds'`;

let primaryPromise: Promise<Cluster> | undefined;

function getScenario(name: string): Incident {
  const scenario = SCENARIOS[name];
  if (scenario) return scenario;
  const lines = Object.entries(SCENARIOS).map(
    ([key, { description }]) => `  ${key.padEnd(22)}${description}`,
  );
  throw new Error(["Usage: npm run demo -- [incident]", ...lines].join("\n"));
}

async function startDemo(): Promise<void> {
  const scenario = getScenario(process.argv[2] ?? "lock-queue");
  primaryPromise = startPrimary({ settings: scenario.settings });
  const primary = await primaryPromise;
  await startShop(primary);
  const { affectedCluster = primary, trigger } = await scenario.stage(primary);
  console.log(
    `Staged on ${affectedCluster.getUrl()}\n${scenario.description}. Ctrl-C removes it all.`,
  );

  await startLivePreview(affectedCluster.getUrl());
  if (trigger) {
    while (!(await primary.selectValue<boolean>(APP_HAS_POLLED_SQL))) await sleep(1000);
    await trigger();
  }
}

async function destroyServers(): Promise<void> {
  const primary = await primaryPromise?.catch(() => undefined);
  await primary?.destroy();
}

runCommand(startDemo, destroyServers);
