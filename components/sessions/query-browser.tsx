import { type ReactElement, useMemo, useState } from "react";
import { View } from "react-native";

import { FilterChip } from "@/components/ui/filter-chip";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { Caption } from "@/components/ui/typography";
import type { Session } from "@/monitor/sessions/session";
import { DEFAULT_SESSION_FILTER, type SessionSortField } from "@/monitor/sessions/session-page";
import { formatCount } from "@/utils/format";

import { SearchField } from "./search-field";
import { SessionList } from "./session-list";

const SORT_LABELS: Record<SessionSortField, string> = {
  duration: "Duration",
  pid: "Pid",
  state: "State",
};

interface QueryBrowserProps {
  selectedPid?: number;
  onOpen(session: Session): void;
}

export function QueryBrowser({ selectedPid, onOpen }: QueryBrowserProps): ReactElement {
  const [options, setOptions] = useState(DEFAULT_SESSION_FILTER);
  const [search, setSearch] = useState("");
  const filter = useMemo(() => ({ ...options, search }), [options, search]);
  const isActiveOnly = options.scope === "active";

  function selectSortField(sortField: SessionSortField): void {
    const isDescending =
      sortField === options.sortField ? !options.isDescending : sortField === "duration";
    setOptions({ ...options, sortField, isDescending });
  }

  return (
    <SessionList
      filter={filter}
      selectedPid={selectedPid}
      onOpen={onOpen}
      renderControls={(totalCount) => (
        <>
          <SearchField onSearch={setSearch} />
          <View className="flex-row items-center gap-3">
            <FilterChip
              label="Active only"
              isSelected={isActiveOnly}
              onToggle={() =>
                setOptions({ ...options, scope: isActiveOnly ? "not-idle" : "active" })
              }
            />
            {totalCount !== undefined && (
              <Caption testID="session-total" className="flex-1">
                {formatCount(totalCount, "session")}
              </Caption>
            )}
          </View>
          <SegmentedControl
            label="Sort by"
            options={SORT_LABELS}
            value={options.sortField}
            selectedIcon={options.isDescending ? "arrow-down" : "arrow-up"}
            onSelect={selectSortField}
          />
        </>
      )}
    />
  );
}
