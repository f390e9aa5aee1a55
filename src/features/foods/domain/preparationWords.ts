import { SEPARATOR, splitWords } from "./words";

const PREPARATION_WORDS = new Set([
  SEPARATOR,
  ...splitWords("and or of chopped sliced minced diced fresh large small cooked dried g ml cup"),
]);

export function isPreparationWord(word: string): boolean {
  return PREPARATION_WORDS.has(word) || /^\d/.test(word);
}
