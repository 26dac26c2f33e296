import { type ReactElement, useState } from "react";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Notice } from "@/components/ui/notice";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useMonitorState, useSnapshot } from "@/hooks/use-monitor";
import { findClearedFinding } from "@/monitor/findings/cleared-findings";
import { type Finding, getFindingId } from "@/monitor/findings/finding";
import { listUnseenSubjects } from "@/monitor/findings/unseen-subjects";
import { createApplicationSelector, formatGroupName } from "@/monitor/sessions/connection-groups";
import type { MonitorStoreState } from "@/store/monitor-store";
import { formatClockTime, formatCount } from "@/utils/format";

import { AdviceSheet } from "./advice-sheet";
import { FindingCard } from "./finding-card";

const COLLAPSED_FINDING_COUNT = 3;

function selectClearedText({ rewind, history }: MonitorStoreState): string | null {
  const cleared = rewind ? null : findClearedFinding(history);
  return cleared && `Cleared at ${formatClockTime(cleared.clearedAtMs)}: ${cleared.finding.title}`;
}

function FindingsSummary({ hasFindings }: { hasFindings: boolean }): ReactElement | null {
  const unseenSubjects = useSnapshot((snapshot) => listUnseenSubjects(snapshot).join(", "));
  const clearedText = useMonitorState(selectClearedText);
  if (unseenSubjects !== "") {
    return (
      <Card>
        <Notice
          icon="eye-off"
          tone="warning"
          title={`Cannot see ${unseenSubjects}`}
          detail="Findings may be missing"
        />
      </Card>
    );
  }
  if (hasFindings && clearedText === null) return null;
  return (
    <Card>
      <Notice
        icon="checkmark-circle"
        tone="ok"
        title={hasFindings ? "One finding has cleared" : "No findings"}
        detail={clearedText}
      />
    </Card>
  );
}

export function FindingsSection(): ReactElement {
  const navigation = useAppNavigation();
  const findings = useSnapshot((snapshot) => snapshot.findings);
  const [isExpanded, setIsExpanded] = useState(false);
  const [advisedFinding, setAdvisedFinding] = useState<Finding | null>(null);
  const shownFindings = isExpanded ? findings : findings.slice(0, COLLAPSED_FINDING_COUNT);
  const collapsedCount = findings.length - shownFindings.length;

  function showEvidence({ evidence }: Finding): void {
    setAdvisedFinding(null);
    switch (evidence.view) {
      case "session":
        return navigation.push("QueryDetail", { session: evidence.session });
      case "application":
        return navigation.navigate("ConnectionGroup", {
          group: createApplicationSelector(evidence.name),
          title: formatGroupName("application", evidence.name),
        });
      case "maintenance":
        return navigation.navigate("Maintenance");
      case "locks":
        return navigation.navigate("Tabs", { screen: "Locks" });
      case "replication":
        return navigation.navigate("Tabs", { screen: "Replication" });
    }
  }

  return (
    <>
      {shownFindings.map((finding) => (
        <FindingCard
          key={getFindingId(finding)}
          finding={finding}
          onOpen={finding.advice ? setAdvisedFinding : showEvidence}
        />
      ))}
      {collapsedCount > 0 && (
        <Button
          label={`Show ${formatCount(collapsedCount, "more finding")}`}
          onPress={() => setIsExpanded(true)}
        />
      )}
      <FindingsSummary hasFindings={findings.length > 0} />
      {advisedFinding && (
        <AdviceSheet
          finding={advisedFinding}
          onShowEvidence={() => showEvidence(advisedFinding)}
          onDismiss={() => setAdvisedFinding(null)}
        />
      )}
    </>
  );
}
