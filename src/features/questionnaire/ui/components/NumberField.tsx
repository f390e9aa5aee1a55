import type { ReactNode } from "react";

import { Text } from "@/shared/ui/Text";
import { TextField, type TextFieldProps } from "@/shared/ui/TextField";

const MAX_TEXT_LENGTH = 8;

export function NumberField({ unit, ...props }: TextFieldProps & { unit: string }): ReactNode {
  return (
    <TextField
      inputMode="decimal"
      maxLength={MAX_TEXT_LENGTH}
      trailing={<Text color="textMuted">{unit}</Text>}
      {...props}
    />
  );
}
