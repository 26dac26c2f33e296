import { FlashList } from "@shopify/flash-list";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { ScreenFooter } from "@/components/ui/screen";
import { Caption } from "@/components/ui/typography";
import { GUTTER } from "@/constants/theme";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { usePresentToast, useServers } from "@/hooks/use-stores";
import type { ImportCandidate } from "@/servers/import/import-candidate";
import { formatCount, formatInteger } from "@/utils/format";

import { CandidateRow } from "./candidate-row";

export function ImportChecklist({ candidates }: { candidates: ImportCandidate[] }): ReactElement {
  const navigation = useAppNavigation();
  const addServers = useServers((state) => state.addServers);
  const presentToast = usePresentToast();
  const validCandidates = candidates.filter((candidate) => candidate.valid);
  const [selection, setSelection] = useState<ReadonlySet<ImportCandidate>>(
    () => new Set(validCandidates),
  );
  const [isSaving, setIsSaving] = useState(false);
  const isEverySelected = selection.size === validCandidates.length;

  function toggleCandidate(candidate: ImportCandidate): void {
    setSelection((previous) => {
      const next = new Set(previous);
      if (!next.delete(candidate)) next.add(candidate);
      return next;
    });
  }

  async function importSelection(): Promise<void> {
    setIsSaving(true);
    const drafts = validCandidates
      .filter((candidate) => selection.has(candidate))
      .map(({ draft }) => draft);
    if (!(await addServers(drafts))) {
      setIsSaving(false);
      return;
    }
    const skippedCount = candidates.length - drafts.length;
    presentToast({
      message: `Imported ${formatCount(drafts.length, "server")}`,
      detail: skippedCount > 0 ? `${formatInteger(skippedCount)} skipped` : null,
    });
    navigation.popTo("ServerList");
  }

  return (
    <>
      <View className="flex-row items-center justify-between gap-2 px-gutter pb-2">
        <Caption className="flex-1">
          {formatInteger(validCandidates.length)} of {formatInteger(candidates.length)} can be
          imported
        </Caption>
        {validCandidates.length > 1 && (
          <Button
            label={isEverySelected ? "Select none" : "Select all"}
            onPress={() => setSelection(new Set(isEverySelected ? [] : validCandidates))}
          />
        )}
      </View>
      <FlashList
        data={candidates}
        renderItem={({ item }) => (
          <CandidateRow
            candidate={item}
            isSelected={selection.has(item)}
            onToggle={toggleCandidate}
          />
        )}
        contentContainerStyle={{ paddingHorizontal: GUTTER }}
      />
      <ScreenFooter>
        <Button
          label={`Import ${selection.size}`}
          variant="primary"
          isDisabled={selection.size === 0}
          isBusy={isSaving}
          onPress={importSelection}
        />
      </ScreenFooter>
    </>
  );
}
