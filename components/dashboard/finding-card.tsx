import type { ReactElement } from "react";

import { PressableCard } from "@/components/ui/card";
import { Notice } from "@/components/ui/notice";
import type { Finding } from "@/monitor/findings/finding";

interface FindingCardProps {
  finding: Finding;
  onOpen(finding: Finding): void;
}

export function FindingCard({ finding, onOpen }: FindingCardProps): ReactElement {
  const { severity, title, detail } = finding;
  const isCritical = severity === "critical";
  return (
    <PressableCard
      testID="finding"
      aria-label={`${title}. ${detail}. Severity ${severity}`}
      className={`border ${isCritical ? "border-critical" : "border-warning"}`}
      onPress={() => onOpen(finding)}
    >
      <Notice
        icon={isCritical ? "alert-circle" : "warning"}
        tone={severity}
        title={title}
        detail={detail}
        hasChevron
      />
    </PressableCard>
  );
}
