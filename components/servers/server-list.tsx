import type { ReactElement } from "react";
import { FlatList } from "react-native";
import { useStore } from "zustand";

import { Button } from "@/components/ui/button";
import { ScreenFooter } from "@/components/ui/screen";
import { GUTTER } from "@/constants/theme";
import { useCurrentTime } from "@/hooks/use-current-time";
import { useServers, useStores } from "@/hooks/use-stores";

import { ServerRow } from "./server-row";

const RELATIVE_TIME_INTERVAL_MS = 20_000;

function CheckAllButton(): ReactElement {
  const { checkStore } = useStores();
  const isChecking = useStore(checkStore, (state) => state.isChecking);
  const checkAllServers = useStore(checkStore, (state) => state.checkAllServers);
  return (
    <Button
      label="Check all"
      icon="pulse"
      variant="primary"
      isBusy={isChecking}
      onPress={checkAllServers}
    />
  );
}

export function ServerList(): ReactElement {
  const servers = useServers((state) => state.servers);
  const nowMs = useCurrentTime(RELATIVE_TIME_INTERVAL_MS);
  return (
    <>
      <FlatList
        windowSize={5}
        data={servers}
        keyExtractor={(server) => server.id}
        renderItem={({ item }) => <ServerRow server={item} nowMs={nowMs} />}
        contentContainerStyle={{ paddingHorizontal: GUTTER }}
      />
      <ScreenFooter>
        <CheckAllButton />
      </ScreenFooter>
    </>
  );
}
