import { type ReactElement, useMemo, useState } from "react";

import { TerminateGroupButton } from "@/components/actions/terminate-group-button";
import { SearchField } from "@/components/sessions/search-field";
import { SessionList } from "@/components/sessions/session-list";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import type { GroupSelector } from "@/monitor/sessions/connection-groups";
import { DEFAULT_SESSION_FILTER } from "@/monitor/sessions/session-page";

const SCOPE_LABELS = { all: "All", idle: "Idle", "not-idle": "Not idle" };

export function GroupSessions({ group }: { group: GroupSelector | null }): ReactElement {
  const navigation = useAppNavigation();
  const [scope, setScope] = useState<keyof typeof SCOPE_LABELS>("all");
  const [search, setSearch] = useState("");
  const filter = useMemo(
    () => ({ ...DEFAULT_SESSION_FILTER, group, scope, search }),
    [group, scope, search],
  );

  return (
    <SessionList
      filter={filter}
      onOpen={(session) => navigation.push("QueryDetail", { session })}
      renderControls={(totalCount) => (
        <>
          <SearchField onSearch={setSearch} />
          <SegmentedControl
            label="State"
            options={SCOPE_LABELS}
            value={scope}
            onSelect={setScope}
          />
          {group && <TerminateGroupButton filter={filter} sessionCount={totalCount ?? 0} />}
        </>
      )}
    />
  );
}
