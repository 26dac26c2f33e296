import type { UseFormReturn } from "react-hook-form";

import type { ServerDraft } from "@/servers/server";
import type { ServerFormValues } from "@/servers/server-form";

export type ServerForm = UseFormReturn<ServerFormValues, unknown, ServerDraft>;

export function setFormValues(form: ServerForm, values: Partial<ServerFormValues>): void {
  for (const [name, value] of Object.entries(values)) {
    form.setValue(name as keyof ServerFormValues, value, {
      shouldDirty: true,
      shouldValidate: true,
    });
  }
}
