import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ScrollBody } from "@/components/ui/screen";

const PROBLEMS = {
  empty: {
    title: "No services found",
    message: "A service file is UTF-8 text with [name] sections, each followed by key=value lines.",
  },
  "too-large": {
    title: "File is too large",
    message: "A service file can be at most 1 MB. Check that you picked pg_service.conf.",
  },
  unreadable: {
    title: "File could not be read",
    message: "If it is in cloud storage, download it to this device first.",
  },
};

interface ImportProblemProps {
  kind: keyof typeof PROBLEMS;
  onPickAgain(): void;
}

export function ImportProblem({ kind, onPickAgain }: ImportProblemProps): ReactElement {
  return (
    <ScrollBody>
      <EmptyState icon="document-text" tone="warning" {...PROBLEMS[kind]}>
        <Button label="Choose another file" variant="primary" onPress={onPickAgain} />
      </EmptyState>
    </ScrollBody>
  );
}
