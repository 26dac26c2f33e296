import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { HiddenRowsCard, LimitationNotice } from "@/components/monitor/limitation-notice";
import { SqlText } from "@/components/sql/sql-text";
import { Card, PressableCard } from "@/components/ui/card";
import { Dimmer } from "@/components/ui/dimmer";
import { LoadingState } from "@/components/ui/empty-state";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { Caption, Typography } from "@/components/ui/typography";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useIsRewound, useMonitorState } from "@/hooks/use-monitor";
import { usePressedValue } from "@/hooks/use-pressed-value";
import {
  selectTopUsages,
  STATEMENT_METRICS,
  type StatementSort,
} from "@/monitor/statements/statement-tracker";
import type { TopStatement } from "@/monitor/statements/top-statements";
import { formatAge, formatCount, formatMilliseconds } from "@/utils/format";

const SORT_LABELS: Record<StatementSort, string> = { time: "Time", calls: "Calls", mean: "Mean" };
const LISTED_STATEMENT_COUNT = 15;

function StatementRow({
  statement,
  sort,
}: {
  statement: TopStatement;
  sort: StatementSort;
}): ReactElement {
  const navigation = useAppNavigation();
  const pressHandlers = usePressedValue(statement, (pressed) =>
    navigation.navigate("Statement", { statement: pressed }),
  );
  const figures: Record<StatementSort, string> = {
    time: `${formatMilliseconds(statement.totalMs)} total`,
    calls: formatCount(statement.calls, "call"),
    mean: `${formatMilliseconds(STATEMENT_METRICS.mean(statement))} mean`,
  };
  return (
    <PressableCard testID="statement-row" {...pressHandlers}>
      <SqlText
        sql={statement.text.preview || "-- text no longer on the server"}
        numberOfLines={1}
      />
      <View className="flex-row flex-wrap justify-between gap-x-3">
        {Object.entries(figures).map(([name, figure]) => (
          <Caption
            key={name}
            variant={name === sort ? "small-strong" : "small"}
            tone={name === sort ? "ink" : "muted"}
          >
            {figure}
          </Caption>
        ))}
      </View>
    </PressableCard>
  );
}

export function StatementSection(): ReactElement {
  const [sort, setSort] = useState<StatementSort>("time");
  const part = useMonitorState((state) => state.parts.topStatements);
  const isRewound = useIsRewound();
  if (isRewound) return <Caption>Statements are not kept for past moments.</Caption>;
  if (!part) return <LoadingState label="Waiting for statements…" />;
  if (part.value.limitation) {
    return (
      <Card>
        <LimitationNotice limitation={part.value.limitation} />
      </Card>
    );
  }

  const { statements, watchedSec, hiddenCount } = part.value;
  return (
    <Dimmer isDimmed={!part.isCurrent} className="gap-2">
      <Caption>Finished in the {formatAge(watchedSec)} since you first opened this tab</Caption>
      <SegmentedControl
        label="Sort statements by"
        options={SORT_LABELS}
        value={sort}
        onSelect={setSort}
      />
      {hiddenCount > 0 && (
        <HiddenRowsCard
          detail={`This role cannot see ${formatCount(hiddenCount, "statement")} of other roles.`}
        />
      )}
      {selectTopUsages(statements, sort, LISTED_STATEMENT_COUNT).map((statement, index) => (
        <StatementRow key={index} statement={statement} sort={sort} />
      ))}
      {statements.length === 0 && (
        <Card>
          <Typography tone="muted">Statements appear here as they finish.</Typography>
        </Card>
      )}
    </Dimmer>
  );
}
