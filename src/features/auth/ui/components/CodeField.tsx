import { type ReactNode, useState } from "react";
import { TextInput, View } from "react-native";

import { Field } from "@/shared/ui/Field";
import { Text } from "@/shared/ui/Text";

import { CODE_LENGTH, parseCodeInput } from "../../domain/credentials";

const LABEL = "Six-digit code";

interface CodeFieldProps {
  code: string;
  error?: string;
  onChange: (code: string) => void;
}

/** One input over a cell per digit, so that pasting, autofill and screen readers see one field. */
export function CodeField({ code, error, onChange }: CodeFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);

  function getBorderClass(index: number): string {
    if (error) return "border-low";
    return isFocused && index === code.length ? "border-accent" : "border-outline/50";
  }

  return (
    <Field label={LABEL} hint="It works for 10 minutes. No email? Check your spam." error={error}>
      <View>
        <View aria-hidden className="flex-row gap-2">
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              className={`h-14 flex-1 items-center justify-center rounded-tile border ${getBorderClass(index)}`}
            >
              <Text variant="title">{code[index]}</Text>
            </View>
          ))}
        </View>
        {/* No maxLength: it would cut a pasted "012 345". iOS ignores touches at opacity 0. */}
        <TextInput
          aria-label={LABEL}
          value={code}
          onChangeText={(text) => onChange(parseCodeInput(code, text))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus
          autoComplete="one-time-code"
          inputMode="numeric"
          caretHidden
          className="absolute inset-0 text-transparent opacity-[0.02]"
        />
      </View>
    </Field>
  );
}
