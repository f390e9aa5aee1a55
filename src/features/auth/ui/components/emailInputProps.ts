import type { TextFieldProps } from "@/shared/ui/TextField";

export const EMAIL_INPUT_PROPS = {
  label: "Email address",
  placeholder: "you@example.com",
  inputMode: "email",
  autoComplete: "email",
  autoCapitalize: "none",
  autoCorrect: false,
} satisfies TextFieldProps;
