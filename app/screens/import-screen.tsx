import { type ReactElement, useEffect } from "react";
import { useStore } from "zustand";

import { ImportChecklist } from "@/components/import/import-checklist";
import { ImportProblem } from "@/components/import/import-problem";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { useStores } from "@/hooks/use-stores";

export function ImportScreen(): ReactElement {
  const { file, pickServiceFile, discardServiceFile } = useStore(useStores().importStore);
  useEffect(() => discardServiceFile, [discardServiceFile]);

  return (
    <Screen>
      <ScreenHeader
        title="Import servers"
        subtitle={file?.kind === "parsed" ? file.name : undefined}
      />
      {file?.kind === "parsed" ? (
        <ImportChecklist candidates={file.candidates} />
      ) : (
        <ImportProblem kind={file?.kind ?? "empty"} onPickAgain={pickServiceFile} />
      )}
    </Screen>
  );
}
