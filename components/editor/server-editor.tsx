import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactElement, useEffect, useState } from "react";
import { useForm } from "react-hook-form";

import { DeleteServerDialog } from "@/components/servers/delete-server-dialog";
import { Button } from "@/components/ui/button";
import { FormBody, Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useServers } from "@/hooks/use-stores";
import type { Server, ServerDraft } from "@/servers/server";
import { createFormValues, serverFormSchema } from "@/servers/server-form";

import { AddressFields } from "./address-fields";
import { AppearanceFields } from "./appearance-fields";
import { ConnectionTest } from "./connection-test";
import { DiscardGuard } from "./discard-guard";
import { GuardFields } from "./guard-fields";
import type { ServerForm } from "./server-form-methods";
import { TlsFields } from "./tls-fields";

type EditorPhase = "editing" | "saving" | "saved" | "confirming-deletion" | "deleted";

interface ServerEditorProps {
  /** Absent for a new server. */
  server?: Server;
  initialDraft: ServerDraft;
}

export function ServerEditor({ server, initialDraft }: ServerEditorProps): ReactElement {
  const navigation = useAppNavigation();
  const addServers = useServers((state) => state.addServers);
  const updateServer = useServers((state) => state.updateServer);
  const [phase, setPhase] = useState<EditorPhase>("editing");
  const form: ServerForm = useForm({
    resolver: zodResolver(serverFormSchema),
    defaultValues: createFormValues(initialDraft),
  });

  // Leaving waits for a render, in which the discard guard unmounts.
  useEffect(() => {
    if (phase === "saved") navigation.goBack();
    if (phase === "deleted") navigation.popToTop();
  }, [phase, navigation]);

  async function saveDraft(draft: ServerDraft): Promise<void> {
    setPhase("saving");
    const isSaved = await (server ? updateServer(server.id, draft) : addServers([draft]));
    setPhase(isSaved ? "saved" : "editing");
  }

  const isFinished = phase === "saved" || phase === "deleted";
  return (
    <Screen>
      <ScreenHeader title={server ? "Edit server" : "New server"}>
        <Button
          label="Save"
          variant="primary"
          isDisabled={phase !== "editing"}
          onPress={() => form.handleSubmit(saveDraft)()}
        />
      </ScreenHeader>
      <FormBody>
        <AddressFields form={form} />
        <TlsFields form={form} />
        <ConnectionTest form={form} server={server} />
        <GuardFields form={form} />
        <AppearanceFields form={form} />
        {server && (
          <Button
            label="Delete"
            icon="trash-outline"
            variant="outline-destructive"
            onPress={() => setPhase("confirming-deletion")}
          />
        )}
      </FormBody>
      {server && phase === "confirming-deletion" && (
        <DeleteServerDialog
          server={server}
          onClose={(isDeleted) => setPhase(isDeleted ? "deleted" : "editing")}
        />
      )}
      {!isFinished && <DiscardGuard form={form} />}
    </Screen>
  );
}
