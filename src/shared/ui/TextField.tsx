import { type ReactNode, type Ref, useState } from "react";
import { TextInput, type TextInputProps, View } from "react-native";

import { Field, type FieldProps } from "./Field";

export interface TextFieldProps extends FieldProps, TextInputProps {
  /** A unit or a button at the end of the input. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  trailing,
  className = "",
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const borderClass = isFocused ? "border-accent" : "border-outline/50";
  return (
    <Field label={label} hint={hint} error={error}>
      <View
        className={`flex-row items-center gap-2 rounded-tile border bg-surface px-4 ${error ? "border-low" : borderClass}`}
      >
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={2}
          className={`min-h-14 flex-1 font-regular text-input text-text placeholder:text-text-muted ${className}`}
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
    </Field>
  );
}
