import type { ReactElement } from "react";

import { SqlDocument } from "@/components/sql/sql-document";
import { Card } from "@/components/ui/card";
import { PropertyList } from "@/components/ui/property-list";
import { useMonitorState, useScreenRequest } from "@/hooks/use-monitor";
import { STATEMENT_METRICS } from "@/monitor/statements/statement-tracker";
import type { TopStatement } from "@/monitor/statements/top-statements";
import { formatInteger, formatMilliseconds } from "@/utils/format";

export function StatementDetail({ opened }: { opened: TopStatement }): ReactElement {
  useScreenRequest("load", true);
  useScreenRequest("openStatement", opened.key);
  const isLive = useMonitorState((state) => state.status === "live");
  const statement = useMonitorState(({ parts }) => {
    const top = parts.topStatements?.value;
    return (
      (top?.limitation === null && top.statements.find(({ key }) => key === opened.key)) || opened
    );
  });

  const { wholeText, preview, isTruncated, isEvicted, database } = statement.text;
  const isLoading = wholeText === null && !isEvicted && isLive;
  const isPartial = isTruncated || (wholeText === null && !isLoading);
  return (
    <SqlDocument
      sql={wholeText ?? preview}
      remark={isPartial ? "Only the start of this statement was read." : null}
      isLoading={isLoading}
      details={
        <Card>
          <PropertyList
            properties={{
              Database: database,
              "Calls while watching": formatInteger(statement.calls),
              "Total time": formatMilliseconds(statement.totalMs),
              "Mean time": formatMilliseconds(STATEMENT_METRICS.mean(statement)),
            }}
          />
        </Card>
      }
    />
  );
}
