import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";

import { LockTreeCard } from "@/components/locks/lock-tree-card";
import { SubjectLimitation } from "@/components/monitor/limitation-notice";
import { HiddenSessionsCard } from "@/components/sessions/hidden-sessions-card";
import { EmptyState } from "@/components/ui/empty-state";
import { ScrollBody } from "@/components/ui/screen";
import { Caption } from "@/components/ui/typography";
import { useContentPadding } from "@/hooks/use-content-padding";
import { useScreenRequest, useSnapshot } from "@/hooks/use-monitor";
import { formatCount, joinDetails } from "@/utils/format";

export function LocksScreen(): ReactElement {
  useScreenRequest("locks", true);
  const padding = useContentPadding();
  const locks = useSnapshot((snapshot) => snapshot.locks);
  const waitingText = `${formatCount(locks?.waiterCount ?? 0, "session")} waiting`;

  if (!locks?.trees.length) {
    return (
      <ScrollBody>
        <SubjectLimitation subject="locks" />
        {locks?.waiterCount === 0 && (
          <EmptyState
            icon="lock-open"
            tone="ok"
            title="Nothing is blocked"
            message="No session is waiting for a lock."
          />
        )}
        {locks !== undefined && locks.waiterCount > 0 && (
          <EmptyState
            icon="lock-closed"
            tone="warning"
            title={waitingText}
            message="The next poll reads who blocks them."
          />
        )}
      </ScrollBody>
    );
  }

  const omittedText =
    locks.omittedGroupCount > 0 &&
    `${formatCount(locks.omittedGroupCount, "small group")} not shown`;
  return (
    <FlashList
      data={locks.trees}
      keyExtractor={({ root }) => String(root.id)}
      renderItem={({ item }) => <LockTreeCard tree={item} />}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={padding}
      ListHeaderComponent={
        <Caption className="pb-2">{joinDetails([waitingText, omittedText])}</Caption>
      }
      ListFooterComponent={<HiddenSessionsCard />}
    />
  );
}
