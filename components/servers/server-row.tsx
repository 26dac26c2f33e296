import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { PressableCard } from "@/components/ui/card";
import { Caption, Typography } from "@/components/ui/typography";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { formatAddress, type Server } from "@/servers/server";
import { formatRelativeTime } from "@/utils/relative-time";

import { CheckResultLine } from "./check-result-line";
import { ServerAvatar } from "./server-avatar";

export function ServerSummary({
  server,
  children,
}: {
  server: Server;
  children?: ReactNode;
}): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <ServerAvatar colour={server.colour} icon={server.icon} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Typography variant="heading" testID="server-name" className="shrink">
            {server.name}
          </Typography>
          {children}
        </View>
        <Caption numberOfLines={1} ellipsizeMode="middle">
          {formatAddress(server)}
        </Caption>
      </View>
    </View>
  );
}

export function ServerRow({ server, nowMs }: { server: Server; nowMs: number }): ReactElement {
  const navigation = useAppNavigation();
  const { id: serverId, lastConnectedAt } = server;
  return (
    <PressableCard
      className="mb-2"
      onPress={() => navigation.navigate("Monitor", { serverId })}
      onLongPress={() => navigation.navigate("ServerEditor", { serverId })}
    >
      <ServerSummary server={server}>
        <Caption>
          {lastConnectedAt ? formatRelativeTime(Date.parse(lastConnectedAt), nowMs) : "Never"}
        </Caption>
      </ServerSummary>
      <CheckResultLine server={server} nowMs={nowMs} />
    </PressableCard>
  );
}
