/** Stands for punctuation that ends a phrase, so that "almonds, milk" is not almond milk. */
export const SEPARATOR = ",";

const PLAIN_TEXT = /^[a-z]+( [a-z]+)*$/;
const COMBINING_MARKS_AND_APOSTROPHES = /[\u0300-\u036f'’`]/g;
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
const SEPARATORS = /^[,;:()[\]/&+\n]$/;
// The singular of "greens" and "bitters" is another word.
const IRREGULAR_STEMS = new Map([
  ["leaves", "leaf"],
  ["halves", "half"],
  ["loaves", "loaf"],
  ["greens", "greens"],
  ["bitters", "bitters"],
]);

/** Returns lower-case text without accents or apostrophes. */
export function foldText(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(COMBINING_MARKS_AND_APOSTROPHES, "")
    .replace(/[æœøłđðþıß]/g, (letter) => UNDECOMPOSED_LETTERS[letter] ?? letter);
}

/** Gives a singular and its plural the same form: "berry" and "berries" are both "berri". */
function computeStem(token: string): string {
  if (SEPARATORS.test(token)) return SEPARATOR;
  return (
    IRREGULAR_STEMS.get(token) ??
    token
      .replace(/(..[^s])s$/, "$1")
      .replace(/(ch|sh|ss|x|o|i)e$/, "$1")
      .replace(/(..)y$/, "$1i")
  );
}

const stemsByToken = new Map<string, string>();

function getStem(token: string): string {
  let stem = stemsByToken.get(token);
  if (stem === undefined) {
    stem = computeStem(token);
    stemsByToken.set(token, stem);
  }
  return stem;
}

/** Splits text into stems and separators. Case, accents, plurals and other punctuation are lost. */
export function splitWords(text: string): string[] {
  const tokens = PLAIN_TEXT.test(text) ? text.split(" ") : (foldText(text).match(TOKEN) ?? []);
  return tokens.map(getStem);
}

/** Equal for two spellings of one name, such as "Jalapeños" and "jalapeno". */
export function toPhraseKey(text: string): string {
  return splitWords(text).join(" ");
}
