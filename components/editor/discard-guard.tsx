import { type NavigationAction, usePreventRemove } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useFormState } from "react-hook-form";

import { ActionDialog } from "@/components/ui/action-dialog";
import { Typography } from "@/components/ui/typography";
import { useAppNavigation } from "@/hooks/use-app-navigation";

import type { ServerForm } from "./server-form-methods";

/** Asks before the back button or gesture throws away what was typed. */
export function DiscardGuard({ form }: { form: ServerForm }): ReactElement | null {
  const navigation = useAppNavigation();
  const { isDirty } = useFormState({ control: form.control });
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isDirty, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;
  return (
    <ActionDialog
      title="Discard changes?"
      action={{
        label: "Discard",
        variant: "destructive",
        onPress: () => navigation.dispatch(blockedAction),
      }}
      dismissLabel="Keep editing"
      onDismiss={() => setBlockedAction(null)}
    >
      <Typography tone="muted">What you entered has not been saved.</Typography>
    </ActionDialog>
  );
}
