import type { ReactElement } from "react";
import { View } from "react-native";

import { ScrollBody } from "@/components/ui/screen";
import { Caption } from "@/components/ui/typography";
import { useSnapshot } from "@/hooks/use-monitor";
import type { Session } from "@/monitor/sessions/session";

import { SessionRow } from "./session-row";

export function PastQueries({ onOpen }: { onOpen(session: Session): void }): ReactElement {
  const sessions = useSnapshot((snapshot) => snapshot.activity?.longest);
  return (
    <ScrollBody>
      <Caption>Only the five longest queries of a past moment are kept.</Caption>
      <View>
        {sessions?.map((session) => (
          <SessionRow key={session.pid} session={session} onOpen={onOpen} />
        ))}
      </View>
    </ScrollBody>
  );
}
