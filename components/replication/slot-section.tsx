import type { ReactElement } from "react";

import { SubjectLimitation } from "@/components/monitor/limitation-notice";
import { Badge } from "@/components/ui/badge";
import { Card, CardHeader } from "@/components/ui/card";
import { CardGrid } from "@/components/ui/card-grid";
import { Caption, SectionTitle } from "@/components/ui/typography";
import { useSnapshot } from "@/hooks/use-monitor";
import { formatRetention, type Slot } from "@/monitor/replication/slots";

function SlotCard({ slot }: { slot: Slot }): ReactElement {
  return (
    <Card testID="slot" className="grow">
      <CardHeader title={slot.name}>
        <Badge
          label={slot.isActive ? "active" : "inactive"}
          tone={slot.isActive ? "ok" : "critical"}
        />
      </CardHeader>
      <Caption>
        {slot.type === "logical" ? "Logical" : "Physical"} · {formatRetention(slot)}
      </Caption>
    </Card>
  );
}

export function SlotSection(): ReactElement | null {
  const slots = useSnapshot((snapshot) => snapshot.slots);
  if (!slots) return <SubjectLimitation subject="slots" title="Slots" />;
  if (slots.length === 0) return null;
  return (
    <>
      <SectionTitle>Slots</SectionTitle>
      <CardGrid>
        {slots.map((slot) => (
          <SlotCard key={slot.name} slot={slot} />
        ))}
      </CardGrid>
    </>
  );
}
