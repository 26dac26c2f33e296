import type { PgError } from "@/postgres/pg-error";

import { useMonitorState, useOpenMonitor } from "./use-monitor";

interface ConnectionProblem {
  title: string;
  hint: string;
  detail: string | null;
  /** False while the monitor keeps trying by itself. */
  needsOperator: boolean;
  action: { label: string; onPress(): void } | null;
}

export function needsCredentials({ kind }: PgError): boolean {
  return kind === "password-required" || kind === "wrong-password";
}

export function useConnectionProblem(): ConnectionProblem | null {
  const { monitor } = useOpenMonitor();
  const status = useMonitorState((state) => state.status);
  const error = useMonitorState((state) => state.lastError);
  const setDismissedError = useMonitorState((state) => state.setDismissedError);

  if (status === "offline") {
    const hint = "Monitoring resumes as soon as the network is back.";
    return { title: "No network", hint, detail: null, needsOperator: false, action: null };
  }
  if (!error) return null;

  const promptLabel = error.certificate
    ? "Review certificate"
    : needsCredentials(error) && "Enter password";
  return {
    title: error.message,
    hint: error.hint ?? "",
    detail: error.detail,
    needsOperator: status === "error",
    action: promptLabel
      ? { label: promptLabel, onPress: () => setDismissedError(null) }
      : { label: "Try again", onPress: () => monitor.retry() },
  };
}
