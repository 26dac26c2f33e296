import type { ReactElement } from "react";
import { type TextInputProps, View } from "react-native";

import { FormField } from "@/components/ui/form-field";
import { usePresentToast } from "@/hooks/use-stores";
import { parseConnectionUrl } from "@/servers/connection-url";
import type { ServerFormValues } from "@/servers/server-form";
import { truncateName } from "@/servers/server-name";

import { type ServerForm, setFormValues } from "./server-form-methods";

export function AddressFields({ form }: { form: ServerForm }): ReactElement {
  const { control } = form;
  const presentToast = usePresentToast();

  /** Returns whether the text was a pasted URL, which fills the fields instead of this one. */
  function applyPastedUrl(text: string, previousText: string): boolean {
    const isTyped =
      Math.abs(text.length - previousText.length) === 1 && text.includes(previousText.slice(0, -1));
    const result = isTyped ? null : parseConnectionUrl(text);
    if (result?.fields) {
      const name = form.getValues("name") || truncateName(result.fields.host ?? "");
      setFormValues(form, { ...result.fields, name });
    } else if (result) {
      presentToast({ message: result.error, isFailure: true });
    }
    return result !== null;
  }

  function getReturnKeyProps(nextField: keyof ServerFormValues): TextInputProps {
    return {
      returnKeyType: "next",
      submitBehavior: "submit",
      onSubmitEditing: () => form.setFocus(nextField),
    };
  }

  return (
    <>
      <FormField
        control={control}
        name="name"
        label="Name"
        interceptText={applyPastedUrl}
        {...getReturnKeyProps("host")}
      />
      <FormField
        control={control}
        name="host"
        label="Host"
        placeholder="Address, or a postgres:// URL"
        inputMode="url"
        interceptText={applyPastedUrl}
        {...getReturnKeyProps("database")}
      />
      <View className="flex-row gap-3">
        <FormField
          control={control}
          name="port"
          label="Port"
          inputMode="numeric"
          className="flex-[2]"
        />
        <FormField
          control={control}
          name="database"
          label="Database"
          className="flex-[3]"
          {...getReturnKeyProps("user")}
        />
      </View>
      <FormField control={control} name="user" label="User" {...getReturnKeyProps("password")} />
      <FormField
        control={control}
        name="password"
        label="Password"
        secureTextEntry
        returnKeyType="done"
      />
    </>
  );
}
