import type { ReactElement } from "react";
import { View } from "react-native";

import { PressableCard } from "@/components/ui/card";
import { Dimmer } from "@/components/ui/dimmer";
import { Icon } from "@/components/ui/icon";
import { Caption, Typography } from "@/components/ui/typography";
import { type ImportCandidate, listCandidateRemarks } from "@/servers/import/import-candidate";
import { formatAddress } from "@/servers/server";

interface CandidateRowProps {
  candidate: ImportCandidate;
  isSelected: boolean;
  onToggle(candidate: ImportCandidate): void;
}

export function CandidateRow({ candidate, isSelected, onToggle }: CandidateRowProps): ReactElement {
  const checkboxIcon = isSelected ? "checkbox" : "square-outline";
  return (
    <Dimmer isDimmed={!candidate.valid}>
      <PressableCard
        role="checkbox"
        aria-checked={isSelected}
        disabled={!candidate.valid}
        onPress={() => onToggle(candidate)}
        className="mb-2 flex-row items-center"
      >
        <Icon
          name={candidate.valid ? checkboxIcon : "ban"}
          size={24}
          tone={isSelected ? "info" : "muted"}
        />
        <View className="flex-1 pl-1">
          <Typography variant="heading" numberOfLines={2}>
            {candidate.valid ? candidate.draft.name : candidate.sectionName}
          </Typography>
          {candidate.valid && (
            <Caption>
              {formatAddress(candidate.draft)} · {candidate.draft.tlsMode}
            </Caption>
          )}
          {listCandidateRemarks(candidate).map((remark) => (
            <Caption key={remark} tone="warning" numberOfLines={4}>
              {remark}
            </Caption>
          ))}
        </View>
      </PressableCard>
    </Dimmer>
  );
}
