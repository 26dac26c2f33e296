import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { DurationLabel } from "@/components/sessions/duration-label";
import { SqlText } from "@/components/sql/sql-text";
import { Card, CardHeader } from "@/components/ui/card";
import { Typography } from "@/components/ui/typography";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useSnapshot } from "@/hooks/use-monitor";
import { usePressedValue } from "@/hooks/use-pressed-value";
import type { Session } from "@/monitor/sessions/session";

function QueryLine({ session }: { session: Session }): ReactElement {
  const navigation = useAppNavigation();
  const pressHandlers = usePressedValue(session, (pressed) =>
    navigation.push("QueryDetail", { session: pressed }),
  );
  return (
    <Pressable
      role="button"
      className="min-h-touch flex-row items-center gap-3 active:opacity-70"
      {...pressHandlers}
    >
      <SqlText sql={session.preview || `pid ${session.pid}`} numberOfLines={1} className="flex-1" />
      <DurationLabel seconds={session.durationSec} />
    </Pressable>
  );
}

export function LongestQueriesCard(): ReactElement {
  const navigation = useAppNavigation();
  const sessions = useSnapshot((snapshot) => snapshot.activity?.longest);
  return (
    <Card>
      <View className="-my-2">
        <Pressable
          role="button"
          className="min-h-touch justify-center active:opacity-70"
          onPress={() => navigation.navigate("Tabs", { screen: "Queries" })}
        >
          <CardHeader title="Longest queries" dotTone="info" note="See all" hasChevron />
        </Pressable>
        {/* Keyed by position, so that a line stays under the finger when a poll reorders them. */}
        {sessions?.map((session, index) => (
          <QueryLine key={index} session={session} />
        ))}
        {!sessions?.length && (
          <Typography tone="muted" className="pb-2">
            {sessions ? "No queries are running" : "Sessions cannot be read"}
          </Typography>
        )}
      </View>
    </Card>
  );
}
