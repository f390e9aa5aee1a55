import { findKitCodeProblem, KIT_CODE_LENGTH, normalizeKitCode } from "./kitCode";

const LOOKALIKES = [
  { typed: "O", intended: "0", hint: "Could the letter O be the number 0 (zero)?" },
  { typed: "0", intended: "O", hint: "Could the number 0 (zero) be the letter O?" },
  { typed: "I", intended: "1", hint: "Could the letter I be the number 1 (one)?" },
  { typed: "1", intended: "I", hint: "Could the number 1 (one) be the letter I?" },
];

const GENERAL_HINT = "The letter O looks like the number 0, and the letter I like the number 1.";

/** `code` with each single `typed` character replaced, and with all of them replaced. */
function listReplacements(code: string, typed: string, intended: string): string[] {
  const singleReplacements = [...code].flatMap((character, index) =>
    character === typed ? code.slice(0, index) + intended + code.slice(index + 1) : [],
  );
  return [...singleReplacements, code.replaceAll(typed, intended)];
}

/**
 * For a rejected code, names the character whose replacement gives a valid check digit. It names no
 * index, because the check digit is a sum and cannot locate an error. Null if none can be confused.
 */
export function getLookalikeHint(text: string): string | null {
  const code = normalizeKitCode(text);
  const candidates = LOOKALIKES.filter(({ typed }) => code.includes(typed));
  if (code.length !== KIT_CODE_LENGTH || candidates.length === 0) return null;
  const match = candidates.find(({ typed, intended }) =>
    listReplacements(code, typed, intended).some(
      (replacement) => findKitCodeProblem(replacement) === null,
    ),
  );
  return match?.hint ?? GENERAL_HINT;
}
