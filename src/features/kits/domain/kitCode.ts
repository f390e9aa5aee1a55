import { z } from "zod";

export const KIT_CODE_LENGTH = 10;

const RADIX = 36;
const SEPARATORS = /[\s\-\u2010-\u2015]/g;

export type KitCodeProblem = "characters" | "length" | "checkDigit";

const PROBLEM_MESSAGES: Record<KitCodeProblem, string> = {
  characters: "A kit code has only letters and numbers.",
  length: `Enter the ${KIT_CODE_LENGTH} characters on the box.`,
  checkDigit: "That code has a typo. Check the box.",
};

export function computeCheckDigit(payload: string): string {
  const sum = [...payload].reduce((total, character) => total + parseInt(character, RADIX), 0);
  return (sum % RADIX).toString(RADIX).toUpperCase();
}

/** Changes the case of ASCII only, because toUpperCase() turns "ß" into a valid "SS". */
export function normalizeKitCode(text: string): string {
  return text.replace(SEPARATORS, "").replace(/[a-z]/g, (letter) => letter.toUpperCase());
}

export function findKitCodeProblem(text: string): KitCodeProblem | null {
  const code = normalizeKitCode(text);
  if (/[^0-9A-Z]/.test(code)) return "characters";
  if (code.length !== KIT_CODE_LENGTH) return "length";
  return code.endsWith(computeCheckDigit(code.slice(0, -1))) ? null : "checkDigit";
}

export const kitCodeSchema = z
  .string()
  .superRefine((text, context) => {
    const problem = findKitCodeProblem(text);
    if (problem) context.addIssue({ code: "custom", message: PROBLEM_MESSAGES[problem] });
  })
  .transform(normalizeKitCode);
