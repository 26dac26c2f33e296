import type { ReactElement } from "react";

import { RateCards } from "@/components/load/rate-cards";
import { StatementSection } from "@/components/load/statement-section";
import { WaitChartCard } from "@/components/load/wait-chart-card";
import { HiddenSessionsCard } from "@/components/sessions/hidden-sessions-card";
import { ScrollBody } from "@/components/ui/screen";
import { SectionTitle } from "@/components/ui/typography";
import { useScreenRequest } from "@/hooks/use-monitor";

export function LoadScreen(): ReactElement {
  useScreenRequest("load", true);
  return (
    <ScrollBody>
      <WaitChartCard />
      <HiddenSessionsCard />
      <RateCards />
      <SectionTitle>Top statements</SectionTitle>
      <StatementSection />
    </ScrollBody>
  );
}
