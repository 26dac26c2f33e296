import type { ReactElement } from "react";

import { SqlSnippet } from "@/components/sql/sql-snippet";
import { Card, CardHeader } from "@/components/ui/card";
import { Notice } from "@/components/ui/notice";
import { useSnapshot } from "@/hooks/use-monitor";
import { createHiddenRowsLimitation, type Limitation } from "@/monitor/limitation";
import type { SubjectName } from "@/monitor/poll/readings";

export function LimitationNotice({ limitation }: { limitation: Limitation }): ReactElement {
  return (
    <>
      <Notice icon="eye-off" tone="warning" title={limitation.title} detail={limitation.detail} />
      {limitation.sql !== null && <SqlSnippet sql={limitation.sql} />}
    </>
  );
}

/** Says why a subject could not be read, and is empty when it could. */
export function SubjectLimitation({
  subject,
  title,
}: {
  subject: SubjectName;
  title?: string;
}): ReactElement | null {
  const limitation = useSnapshot((snapshot) => snapshot.limitations[subject]);
  if (!limitation) return null;
  return (
    <Card>
      {title !== undefined && <CardHeader title={title} dotTone="muted" />}
      <LimitationNotice limitation={limitation} />
    </Card>
  );
}

/** For rows that the server returns with their fields blanked. */
export function HiddenRowsCard({ detail }: { detail: string }): ReactElement {
  const server = useSnapshot((snapshot) => snapshot.server);
  return (
    <Card>
      <LimitationNotice limitation={createHiddenRowsLimitation(server, detail)} />
    </Card>
  );
}
