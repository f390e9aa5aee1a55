import { type DietaryClaim, NON_DAIRY } from "./dietaryClaims";
import { getLength, type Span } from "./phraseIndex";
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

// A word that can also flavour the dairy product is left out: walnut butter, banana milk.
const PLANT_SOURCES = {
  butter: "coconut cupuacu flax flaxseed hemp illipe kokum murumuru plant seed shea sunflower",
  cheese: "cashew plant",
  cream: "hemp plant",
  milk: "flax flaxseed hazelnut hemp lupin macadamia millet nut pea plant quinoa seed spelt tigernut",
  yoghurt: "cashew hemp oat plant",
  yogurt: "cashew hemp oat plant",
};
const PLANT_SOURCES_BY_DAIRY_WORD = new Map(
  Object.entries(PLANT_SOURCES).map(([word, sources]) => [word, new Set(splitWords(sources))]),
);

/** False for the verb in "butter - substitute oil". */
function isReplacementNoun(words: readonly string[], index: number): boolean {
  const word = getWord(words, index);
  return (
    REPLACEMENT_NOUNS.has(word) &&
    (word !== "substitute" || NOUN_FOLLOWERS.has(getWord(words, index + 1)))
  );
}

/** The dairy word can still be dairy in "whole or hemp milk" and "coconut butter chicken". */
function isPlantProduct(words: readonly string[], span: Span, nextFood: Span | undefined): boolean {
  const plantSources = PLANT_SOURCES_BY_DAIRY_WORD.get(words[span.start]!);
  return (
    plantSources !== undefined &&
    getLength(span) === 1 &&
    plantSources.has(getWord(words, span.start - 1)) &&
    getWord(words, span.start - 2) !== "or" &&
    nextFood?.start !== span.end
  );
}

/** The claim that the words beside the food at `span` imply: "egg replacer", "hemp milk". */
export function findImpliedClaim(
  words: readonly string[],
  span: Span,
  nextFood: Span | undefined,
): DietaryClaim | undefined {
  if (isPlantProduct(words, span, nextFood)) return NON_DAIRY;
  const isReplacement =
    REPLACEMENT_ADJECTIVES.has(getWord(words, span.start - 1)) ||
    isReplacementNoun(words, span.end);
  return isReplacement ? REPLACEMENT : undefined;
}
