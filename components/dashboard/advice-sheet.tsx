import type { ReactElement } from "react";

import { SqlSnippet } from "@/components/sql/sql-snippet";
import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { Typography } from "@/components/ui/typography";
import type { Finding } from "@/monitor/findings/finding";

interface AdviceSheetProps {
  finding: Finding;
  onShowEvidence(): void;
  onDismiss(): void;
}

export function AdviceSheet({
  finding,
  onShowEvidence,
  onDismiss,
}: AdviceSheetProps): ReactElement {
  const { title, detail, advice, evidence } = finding;
  return (
    <Sheet title={title} onDismiss={onDismiss}>
      <Typography tone="muted">{detail}</Typography>
      {advice && (
        <>
          <Typography>{advice.text}</Typography>
          <SqlSnippet sql={advice.sql} />
        </>
      )}
      <Button label={`Show ${evidence.view}`} variant="outline" onPress={onShowEvidence} />
    </Sheet>
  );
}
