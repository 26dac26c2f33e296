import type { ReactElement } from "react";

import { HiddenRowsCard, SubjectLimitation } from "@/components/monitor/limitation-notice";
import { Card, CardHeader } from "@/components/ui/card";
import { StackedBar } from "@/components/ui/stacked-bar";
import { Caption, SectionTitle, Typography } from "@/components/ui/typography";
import { useSnapshot } from "@/hooks/use-monitor";
import type { MaintenanceTask } from "@/monitor/maintenance/progress";
import { formatPercent, joinDetails } from "@/utils/format";

interface TaskSectionProps {
  title: string;
  subject: "vacuums" | "indexBuilds";
}

function TaskCard({ task }: { task: MaintenanceTask }): ReactElement {
  const { pid, database, relation, phase, phaseProgress } = task;
  return (
    <Card>
      <CardHeader
        title={relation ?? `A table in ${database}`}
        note={phaseProgress === null ? undefined : `${formatPercent(phaseProgress)} of this phase`}
      />
      {phaseProgress !== null && (
        <StackedBar segments={[{ tone: "info", value: phaseProgress }]} capacity={1} />
      )}
      <Caption>{joinDetails([`pid ${pid}`, database, phase])}</Caption>
    </Card>
  );
}

export function TaskSection({ title, subject }: TaskSectionProps): ReactElement {
  const tasks = useSnapshot((snapshot) => snapshot[subject]);
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <SubjectLimitation subject={subject} />
      {tasks?.map((task) => (
        <TaskCard key={task.pid} task={task} />
      ))}
      {tasks?.some(({ phase }) => phase === null) && (
        <HiddenRowsCard detail="This role cannot see the progress of other roles’ work." />
      )}
      {tasks?.length === 0 && (
        <Card>
          <Typography tone="muted">None running</Typography>
        </Card>
      )}
    </>
  );
}
