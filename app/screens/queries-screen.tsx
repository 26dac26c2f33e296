import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { PastQueries } from "@/components/sessions/past-queries";
import { QueryBrowser } from "@/components/sessions/query-browser";
import { QueryDetail } from "@/components/sessions/query-detail";
import { EmptyState } from "@/components/ui/empty-state";
import { ScrollBody } from "@/components/ui/screen";
import { Typography } from "@/components/ui/typography";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useWindowClass } from "@/hooks/use-window-class";
import { useIsRewound } from "@/hooks/use-monitor";
import { getStatementKey, type Session } from "@/monitor/sessions/session";

export function QueriesScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { isWide, isShort } = useWindowClass();
  const isSplit = isWide && !isShort;
  const isRewound = useIsRewound();
  const [selected, setSelected] = useState<Session | null>(null);
  const pushDetail = (session: Session): void => navigation.push("QueryDetail", { session });
  if (isRewound) return <PastQueries onOpen={pushDetail} />;

  return (
    <View className="flex-1 flex-row">
      <View className="flex-1">
        <QueryBrowser
          selectedPid={isSplit ? selected?.pid : undefined}
          onOpen={isSplit ? setSelected : pushDetail}
        />
      </View>
      {isSplit && (
        <View className="flex-1 border-l border-line">
          {selected ? (
            <>
              <Typography variant="title" role="heading" className="px-gutter pb-2">
                pid {selected.pid}
              </Typography>
              <QueryDetail
                key={getStatementKey(selected)}
                session={selected}
                onOpen={setSelected}
              />
            </>
          ) : (
            <ScrollBody>
              <EmptyState
                icon="code-slash"
                title="No query selected"
                message="Pick a session to read its whole statement."
              />
            </ScrollBody>
          )}
        </View>
      )}
    </View>
  );
}
