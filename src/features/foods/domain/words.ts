import { memoize } from "./memoize";

/** Stands for punctuation that ends a phrase, so that "almonds, milk" is not almond milk. */
export const SEPARATOR = ",";

const NON_LETTER = /[^a-z]/;
// Combining accents, soft hyphens, zero-width spaces and apostrophes do not end a word.
const IGNORED_CHARACTERS = /[\u0300-\u036f\u00ad\u200b'’`]/g;
const UNDECOMPOSED_LETTERS: Record<string, string> = {
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ð: "d",
  þ: "th",
  ı: "i",
  ß: "ss",
};
// Letters of every script, and emoji, are words, so that text in them counts as unrecognized.
const TOKEN = /[a-z\u00c0-\u00d6\u00d8-\u00f6\u00f8-\u1fff\u2c00-\ufdff]+|\d+|[,;:()[\]/&+\n]/g;
const SEPARATORS = new Set(",;:()[]/&+\n");
const PLURAL_E_ENDING = /(?:ch|sh|ss|x|o|i)e$/;
const IRREGULAR_STEMS = new Map([
  ["leaves", "leaf"],
  ["halves", "half"],
  ["loaves", "loaf"],
]);
// These name another thing than their singulars do: "a sprinkle of salt" holds no sprinkles.
const DISTINCT_PLURALS = new Set(["bitters", "crisps", "fries", "greens", "peppers", "sprinkles"]);

/** Returns lower-case text without accents or apostrophes. */
function foldText(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, "")
    .replace(/[æœøłđðþıß]/g, (letter) => UNDECOMPOSED_LETTERS[letter] ?? letter);
}

function removePluralEnding(token: string): string {
  if (token.length < 4 || !token.endsWith("s") || token.endsWith("ss")) return token;
  return DISTINCT_PLURALS.has(token) ? token : (IRREGULAR_STEMS.get(token) ?? token.slice(0, -1));
}

/** Gives a singular and its plural the same form: "berry" and "berries" are both "berri". */
function computeStem(token: string): string {
  if (SEPARATORS.has(token)) return SEPARATOR;
  const singular = removePluralEnding(token);
  if (singular.endsWith("e") && PLURAL_E_ENDING.test(singular)) return singular.slice(0, -1);
  return singular.length > 2 && singular.endsWith("y") ? `${singular.slice(0, -1)}i` : singular;
}

/** `chunk` holds no space. Regular expressions are slow on Hermes, and most chunks recur. */
const splitChunk = memoize((chunk: string): readonly string[] => {
  const lowerCaseChunk = chunk.toLowerCase();
  if (chunk !== "" && !NON_LETTER.test(lowerCaseChunk)) return [computeStem(lowerCaseChunk)];
  if (SEPARATORS.has(chunk.slice(-1))) return [...splitChunk(chunk.slice(0, -1)), SEPARATOR];
  return (foldText(chunk).match(TOKEN) ?? []).map(computeStem);
});

/** Splits text into stems and separators. Case, accents, plurals and other punctuation are lost. */
export function splitWords(text: string): readonly string[] {
  return text.includes(" ") ? text.split(" ").flatMap(splitChunk) : splitChunk(text);
}

/** "" if `index` is out of range. A negative index is a slow property lookup on Hermes. */
export function getWord(words: readonly string[], index: number): string {
  return index >= 0 && index < words.length ? words[index]! : "";
}

/** After another word, "peppers" is an ordinary plural: "red peppers" is "red pepper". */
export function toFollowingWord(word: string): string {
  return word === "peppers" ? "pepper" : word;
}

/** Equal for two spellings of one name, such as "Jalapeños" and "jalapeno". */
export function toPhraseKey(text: string): string {
  return splitWords(text)
    .map((word, index) => (index === 0 ? word : toFollowingWord(word)))
    .join(" ");
}
