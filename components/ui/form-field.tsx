import type { ReactElement } from "react";
import { type Control, Controller, type FieldPathByValue, type FieldValues } from "react-hook-form";

import { TextField, type TextFieldProps } from "./text-field";

interface FormFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  /** Returns true to keep the new text out of the field. */
  interceptText?(text: string, previousText: string): boolean;
}

/** A text field bound to a react-hook-form value. `onChangeText` runs after the value is stored. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  interceptText,
  onChangeText,
  ...fieldProps
}: FormFieldProps<Values, Output>): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          value={field.value}
          error={fieldState.error?.message}
          onBlur={field.onBlur}
          onChangeText={(text) => {
            if (interceptText?.(text, field.value)) return;
            field.onChange(text);
            onChangeText?.(text);
          }}
          {...fieldProps}
        />
      )}
    />
  );
}
