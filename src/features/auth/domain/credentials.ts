import { z } from "zod";

export const CODE_LENGTH = 6;
export const MIN_PASSWORD_LENGTH = 12;
export const MAX_PASSWORD_LENGTH = 128;
export const INVALID_EMAIL_MESSAGE = "That doesn’t look like an email address. Check for typos.";

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, "Enter your email address.")
  .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, INVALID_EMAIL_MESSAGE);

// The server counts code points, so an emoji is one character.
export const passwordSchema = z
  .string()
  .min(1, "Enter your password.")
  .refine(
    (password) => [...password].length <= MAX_PASSWORD_LENGTH,
    `A password has at most ${MAX_PASSWORD_LENGTH} characters.`,
  );

export const newPasswordSchema = z
  .string()
  .refine(
    (password) => [...password].length >= MIN_PASSWORD_LENGTH,
    `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
  )
  .pipe(passwordSchema);

/**
 * The code after an edit changed the input from `previousCode` to `text`. A pasted or autofilled
 * code replaces any digits before it, and a digit typed after a complete code starts a new one.
 */
export function parseCodeInput(previousCode: string, text: string): string {
  const digits = text.normalize("NFKC").replace(/\D/g, "");
  const isOverflow = digits.length > CODE_LENGTH && digits.startsWith(previousCode);
  return (isOverflow ? digits.slice(previousCode.length) : digits).slice(0, CODE_LENGTH);
}
