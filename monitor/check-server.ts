import type { Thresholds } from "@/constants/thresholds";
import { convertToPgError } from "@/postgres/error-catalog";

import { listUnseenSubjects } from "./findings/unseen-subjects";
import { type ConnectionOptions, ManagedConnection } from "./poll/managed-connection";
import { Poller } from "./poll/poller";
import type { Snapshot } from "./snapshot";

export interface CheckResult {
  level: "ok" | "unseen" | "warning" | "critical" | "failed";
  summary: string;
  checkedAtMs: number;
}

function summarizeSnapshot(snapshot: Snapshot): Omit<CheckResult, "checkedAtMs"> {
  const [worstFinding] = snapshot.findings;
  if (worstFinding) return { level: worstFinding.severity, summary: worstFinding.title };
  const unseenSubjects = listUnseenSubjects(snapshot);
  return unseenSubjects.length > 0
    ? { level: "unseen", summary: `Cannot see ${unseenSubjects.join(", ")}` }
    : { level: "ok", summary: "No findings" };
}

/** Connects, takes one reading and closes. It never rejects. */
export async function checkServer(
  options: ConnectionOptions,
  thresholds: Thresholds,
): Promise<CheckResult> {
  const connection = new ManagedConnection(options);
  try {
    const poller = new Poller(options.client, () => thresholds);
    const snapshot = await connection.runConnected(() => poller.poll());
    return { ...summarizeSnapshot(snapshot), checkedAtMs: snapshot.takenAtMs };
  } catch (error) {
    return { level: "failed", summary: convertToPgError(error).message, checkedAtMs: Date.now() };
  } finally {
    connection.close();
  }
}
