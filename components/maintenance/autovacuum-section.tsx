import type { ReactElement } from "react";
import { View } from "react-native";

import { SessionRow } from "@/components/sessions/session-row";
import { SectionTitle } from "@/components/ui/typography";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useMonitorState } from "@/hooks/use-monitor";

export function AutovacuumSection(): ReactElement | null {
  const navigation = useAppNavigation();
  const workers = useMonitorState(({ parts, rewind }) =>
    rewind ? undefined : parts.autovacuumWorkers,
  );
  if (!workers?.isCurrent || workers.value.length === 0) return null;
  return (
    <>
      <SectionTitle>Autovacuum workers</SectionTitle>
      <View>
        {workers.value.map((worker) => (
          <SessionRow
            key={worker.pid}
            session={worker}
            onOpen={(session) => navigation.push("QueryDetail", { session })}
          />
        ))}
      </View>
    </>
  );
}
