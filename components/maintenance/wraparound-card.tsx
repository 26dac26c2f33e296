import type { ReactElement } from "react";

import { SubjectLimitation } from "@/components/monitor/limitation-notice";
import { Badge } from "@/components/ui/badge";
import { Card, CardHeader } from "@/components/ui/card";
import { PropertyList } from "@/components/ui/property-list";
import { StackedBar } from "@/components/ui/stacked-bar";
import { Typography } from "@/components/ui/typography";
import { useSnapshot } from "@/hooks/use-monitor";
import {
  countRemainingXids,
  getHeadroomRatio,
  isFreezeOverdue,
} from "@/monitor/maintenance/wraparound";
import { formatInteger, formatPercent } from "@/utils/format";

const TITLE = "Wraparound headroom";

export function WraparoundCard(): ReactElement {
  const wraparound = useSnapshot((snapshot) => snapshot.wraparound);
  if (!wraparound) return <SubjectLimitation subject="wraparound" title={TITLE} />;

  const tone = isFreezeOverdue(wraparound) ? "warning" : "ok";
  const headroomRatio = getHeadroomRatio(wraparound);
  return (
    <Card>
      <CardHeader title={TITLE} dotTone={tone}>
        {tone === "warning" && <Badge label="overdue" tone={tone} />}
      </CardHeader>
      <StackedBar segments={[{ tone, value: headroomRatio }]} capacity={1} />
      <Typography variant="figure">{formatPercent(headroomRatio)}</Typography>
      <PropertyList
        properties={{
          "Oldest database": wraparound.database,
          "Transaction ID age": formatInteger(wraparound.xidAge),
          "Freeze limit": formatInteger(wraparound.freezeMaxAge),
          "Left until writes stop": formatInteger(countRemainingXids(wraparound)),
        }}
      />
    </Card>
  );
}
