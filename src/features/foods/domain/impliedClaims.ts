import type { DietaryClaim } from "./dietaryClaims";
import type { Span } from "./phraseIndex";
import { getWord, SEPARATOR, splitWords } from "./words";

// The allergens stay, because an egg substitute can be made of egg whites.
const REPLACEMENT: DietaryClaim = {
  absentAllergens: [],
  diets: ["pescatarian", "vegetarian", "vegan"],
};
// "Imitation" is left out, because imitation crab is fish.
const REPLACEMENT_ADJECTIVES = new Set(splitWords("mock faux"));
const REPLACEMENT_NOUNS = new Set(
  splitWords("replacer replacement alternative analogue substitute"),
);
const NOUN_FOLLOWERS = new Set(["", SEPARATOR, "and", "or"]);

/** False for the verb in "butter - substitute oil". */
function isReplacementNoun(words: readonly string[], index: number): boolean {
  const word = getWord(words, index);
  return (
    REPLACEMENT_NOUNS.has(word) &&
    (word !== "substitute" || NOUN_FOLLOWERS.has(getWord(words, index + 1)))
  );
}

/** The claim that the words beside the food at `span` imply: "egg replacer", "mock duck". */
export function findImpliedClaim(words: readonly string[], span: Span): DietaryClaim | undefined {
  const previousWord = getWord(words, span.start - 1);
  if (REPLACEMENT_ADJECTIVES.has(previousWord) || isReplacementNoun(words, span.end))
    return REPLACEMENT;
  return undefined;
}
