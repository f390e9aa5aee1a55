import type { IngredientReference } from "./ingredientReference";
import { getLength, type PhraseMatch } from "./phraseIndex";
import type { Ingredient } from "./types";

type IngredientMatch = PhraseMatch<Ingredient>;

const CUT_WORDS = new Set(["steak", "meat"]);
const PEPPER_WORDS = new Set(["pepper", "peppers"]);

function isGenericNoun(
  words: readonly string[],
  match: IngredientMatch,
  previous: Ingredient,
  reference: IngredientReference,
): boolean {
  const word = getLength(match) === 1 ? (words[match.start] ?? "") : "";
  if (CUT_WORDS.has(word)) return ["Meat", "Fish and seafood"].includes(previous.category);
  if (PEPPER_WORDS.has(word))
    return reference.hasComponent(previous, ({ name }) => name === "chilli");
  return (
    reference.hasComponent(previous, (component) => component === match.value) &&
    match.value.allergens.every((allergen) => previous.allergens.includes(allergen))
  );
}

/** Reads "salmon steak", "habanero pepper" and "Roquefort cheese" as one food each. */
export function mergeGenericNouns(
  words: readonly string[],
  matches: IngredientMatch[],
  reference: IngredientReference,
): IngredientMatch[] {
  if (matches.length < 2) return matches;
  const merged: IngredientMatch[] = [];
  for (const match of matches) {
    const previous = merged[merged.length - 1];
    if (previous?.end === match.start && isGenericNoun(words, match, previous.value, reference)) {
      merged[merged.length - 1] = { ...previous, end: match.end };
    } else {
      merged.push(match);
    }
  }
  return merged;
}
