import type { ReactElement } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Notice } from "@/components/ui/notice";
import { Caption } from "@/components/ui/typography";
import type { FollowedStatement } from "@/hooks/use-followed-statement";
import type { Session } from "@/monitor/sessions/session";
import { formatDuration } from "@/utils/format";

import { DurationLabel } from "./duration-label";
import { StateBadge } from "./state-badge";

const ENDINGS = {
  ended: { title: "This statement has ended", detail: "The session is still connected." },
  replaced: { title: "This statement has ended", detail: "The session has run another one since." },
  "session-gone": { title: "This session has ended", detail: "Its statement is kept here." },
};

interface StatementStatusProps {
  followed: FollowedStatement;
  onOpen(session: Session): void;
}

export function StatementStatus({ followed, onOpen }: StatementStatusProps): ReactElement {
  const { statement, current, progress } = followed;
  return (
    <Card testID="statement-status">
      <View className="flex-row items-center justify-between gap-2">
        <StateBadge state={current ? current.state : "gone"} />
        {progress === "unchanged" ? (
          <DurationLabel seconds={statement.durationSec} isNeutral={statement.state === "idle"} />
        ) : (
          <Caption className="shrink">last seen at {formatDuration(statement.durationSec)}</Caption>
        )}
      </View>
      {progress !== "unchanged" && (
        <Notice icon="stop-circle" tone="muted" {...ENDINGS[progress]} />
      )}
      {progress === "replaced" && current && (
        <Button label="Show its latest statement" onPress={() => onOpen(current)} />
      )}
    </Card>
  );
}
