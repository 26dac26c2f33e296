import { NEEDS_PRIVILEGE } from "@/monitor/limitation";
import type { Observation } from "@/monitor/snapshot";
import { formatBytes, formatCount, joinDetails } from "@/utils/format";

import type { StreamHealth } from "./replica-stream";

const HEALTH_ORDER: StreamHealth[] = ["down", "lagging", "ok"];

export function getWorstHealth({ streams }: Observation): StreamHealth | undefined {
  return HEALTH_ORDER.find((health) =>
    streams?.replicas.some((stream) => stream.health === health),
  );
}

export function formatReplicationSummary({ streams, limitations }: Observation): string {
  if (!streams || streams.hiddenCount > 0) return limitations.streams?.title ?? NEEDS_PRIVILEGE;
  const { replicas } = streams;
  if (replicas.length === 0) return "No replicas connected";

  const downCount = replicas.filter(({ health }) => health === "down").length;
  const laggingCount = replicas.filter(({ health }) => health === "lagging").length;
  const lags = replicas.flatMap(({ lagBytes }) => lagBytes ?? []);
  return joinDetails([
    formatCount(replicas.length, "replica"),
    downCount > 0 && `${downCount} down`,
    laggingCount > 0 && `${laggingCount} lagging`,
    lags.length > 0 && `worst lag ${formatBytes(Math.max(...lags))}`,
  ]);
}
