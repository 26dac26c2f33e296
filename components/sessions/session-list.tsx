import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, type ReactNode, useRef } from "react";
import { View } from "react-native";

import { SubjectLimitation } from "@/components/monitor/limitation-notice";
import { EmptyState, LoadingState } from "@/components/ui/empty-state";
import { ScrollBody } from "@/components/ui/screen";
import { useContentPadding } from "@/hooks/use-content-padding";
import { useSnapshot } from "@/hooks/use-monitor";
import { useSessionPage } from "@/hooks/use-session-page";
import type { Session } from "@/monitor/sessions/session";
import type { SessionFilter, SessionPage } from "@/monitor/sessions/session-page";

import { HiddenSessionsCard } from "./hidden-sessions-card";
import { PendingSessionRow, SessionRow } from "./session-row";

interface SessionListProps {
  filter: SessionFilter;
  selectedPid?: number;
  renderControls(totalCount: number | undefined): ReactNode;
  onOpen(session: Session): void;
}

/** One item for every matching session, with null outside the polled page. */
function listItems(page: SessionPage | undefined): (Session | null)[] {
  const items = new Array<Session | null>(page?.totalCount ?? 0).fill(null);
  if (page) items.splice(page.offset, page.sessions.length, ...page.sessions);
  return items;
}

export function SessionList({
  filter,
  selectedPid,
  renderControls,
  onOpen,
}: SessionListProps): ReactElement {
  const listRef = useRef<FlashListRef<Session | null>>(null);
  const padding = useContentPadding();
  const { page, isCurrent, setFirstVisibleIndex } = useSessionPage(filter);
  const canReadSessions = useSnapshot((snapshot) => snapshot.activity !== undefined);

  if (!canReadSessions) {
    return (
      <ScrollBody>
        <SubjectLimitation subject="activity" />
      </ScrollBody>
    );
  }

  const followViewport = (): void =>
    setFirstVisibleIndex(listRef.current?.getFirstVisibleIndex() ?? 0);
  return (
    <FlashList
      ref={listRef}
      testID="session-list"
      data={listItems(page)}
      getItemType={(session) => (session ? "session" : "pending")}
      renderItem={({ item }) =>
        item ? (
          <View className={isCurrent ? "opacity-100" : "opacity-50"}>
            <SessionRow session={item} isSelected={item.pid === selectedPid} onOpen={onOpen} />
          </View>
        ) : (
          <PendingSessionRow />
        )
      }
      onScroll={followViewport}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={padding}
      ListHeaderComponent={
        <View className="gap-2 pb-2">
          {renderControls(page?.totalCount)}
          <HiddenSessionsCard />
        </View>
      }
      ListEmptyComponent={
        isCurrent ? (
          <EmptyState
            icon="search"
            title="No sessions to show"
            message={
              filter.search
                ? "Nothing matches this search and filter."
                : "Nothing matches this filter right now."
            }
          />
        ) : (
          <LoadingState label="Waiting for sessions…" />
        )
      }
    />
  );
}
