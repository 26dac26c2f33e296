import { createStore, type StoreApi } from "zustand/vanilla";

import type { ImportCandidate } from "@/servers/import/import-candidate";
import { MAX_SERVICE_FILE_BYTES, parseServiceFile } from "@/servers/import/service-file";
import type { Services } from "@/services/services";

export type PickedServiceFile =
  | { kind: "parsed"; name: string; candidates: ImportCandidate[] }
  | { kind: "empty" | "too-large" | "unreadable" };

/** Candidates can hold passwords, so they live here briefly and never in navigation state. */
export interface ImportState {
  file: PickedServiceFile | null;
  /** Resolves with false when the operator cancels the picker. */
  pickServiceFile(): Promise<boolean>;
  discardServiceFile(): void;
}

export function createImportStore({ filePicker }: Services): StoreApi<ImportState> {
  return createStore((set) => ({
    file: null,
    async pickServiceFile() {
      const result = await filePicker.pickFile(MAX_SERVICE_FILE_BYTES);
      if (result.kind === "cancelled") return false;
      if (result.kind === "picked") {
        const candidates = parseServiceFile(result.bytes);
        set({
          file:
            candidates.length > 0
              ? { kind: "parsed", name: result.name, candidates }
              : { kind: "empty" },
        });
      } else {
        set({ file: result });
      }
      return true;
    },
    discardServiceFile: () => set({ file: null }),
  }));
}
