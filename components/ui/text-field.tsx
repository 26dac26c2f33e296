import { type ReactElement, type ReactNode, type Ref, useState } from "react";
import { TextInput, type TextInputProps, View } from "react-native";

import { Caption, MAX_FONT_SCALE, Typography } from "./typography";

export interface TextFieldProps extends TextInputProps {
  label: string;
  isLabelHidden?: boolean;
  error?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  leading,
  trailing,
  className = "",
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const restingBorder = isFocused ? "border-info" : "border-line";

  return (
    <View className={`gap-1.5 ${className}`}>
      {!isLabelHidden && (
        <Typography variant="label" aria-hidden>
          {label}
        </Typography>
      )}
      <View
        className={`min-h-[52px] flex-row items-center gap-2 rounded-[10px] border bg-card pl-3.5 pr-1 ${error ? "border-critical" : restingBorder}`}
      >
        {leading}
        <TextInput
          aria-label={label}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          className="min-w-0 flex-1 self-stretch font-regular text-[15px] text-ink placeholder:text-muted web:outline-none"
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </View>
      {error !== undefined && (
        <Caption tone="critical" role="alert">
          {error}
        </Caption>
      )}
    </View>
  );
}
