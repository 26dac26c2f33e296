import type { ReactElement } from "react";

import { Badge } from "@/components/ui/badge";
import type { Tone } from "@/components/ui/typography";

function getStateTone(state: string | null): Tone {
  if (state === "active") return "info";
  return state?.startsWith("idle in transaction") ? "warning" : "muted";
}

export function StateBadge({ state }: { state: string | null }): ReactElement {
  return <Badge label={state ?? "hidden"} tone={getStateTone(state)} testID="session-state" />;
}
