import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";

import { ActionDialog } from "@/components/ui/action-dialog";
import { FormField } from "@/components/ui/form-field";
import { Typography } from "@/components/ui/typography";
import type { Server, ServerDraft } from "@/servers/server";
import { credentialsSchema } from "@/servers/server-form";

interface CredentialsDialogProps {
  server: Server;
  /** Why the last attempt failed, if there was one. */
  refusal: string | null;
  onResolve(changes: Partial<ServerDraft>): void;
  onDismiss(): void;
}

export function CredentialsDialog({
  server,
  refusal,
  onResolve,
  onDismiss,
}: CredentialsDialogProps): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(credentialsSchema),
    defaultValues: { user: server.user, password: "" },
  });
  // An imported server with no database gets libpq's default, the user's name.
  const submitForm = handleSubmit((credentials) =>
    onResolve({ ...credentials, database: server.database || credentials.user }),
  );

  return (
    <ActionDialog
      title={`Log in to ${server.name}`}
      action={{ label: "Save", onPress: submitForm }}
      dismissLabel="Not now"
      onDismiss={onDismiss}
    >
      {refusal !== null && <Typography tone="critical">{refusal}</Typography>}
      <Typography tone="muted">The password is kept in the keychain of this device.</Typography>
      <FormField control={control} name="user" label="User" autoFocus={server.user === ""} />
      <FormField
        control={control}
        name="password"
        label="Password"
        secureTextEntry
        autoFocus={server.user !== ""}
        returnKeyType="go"
        onSubmitEditing={() => submitForm()}
      />
    </ActionDialog>
  );
}
