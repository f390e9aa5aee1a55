import type { IngredientReference } from "./ingredientReference";
import { getLength, isOverlapping, type PhraseMatch } from "./phraseIndex";
import type { Ingredient } from "./types";
import { SEPARATOR } from "./words";

type IngredientMatch = PhraseMatch<Ingredient>;

/** In "peanut, corn or olive oil", `lastMatch` is olive oil and the result is the other two oils. */
function findAlternatives(
  words: readonly string[],
  lastMatch: IngredientMatch,
  reference: IngredientReference,
): IngredientMatch[] {
  if (getLength(lastMatch) < 2 || words[lastMatch.start - 1] !== "or") return [];
  const head = words.slice(lastMatch.end - 1, lastMatch.end);
  const alternatives: IngredientMatch[] = [];
  let end = lastMatch.start;
  while (words[end - 1] === "or" || words[end - 1] === SEPARATOR) {
    while (words[end - 1] === "or" || words[end - 1] === SEPARATOR) end--;
    const alternative = [end - 2, end - 1]
      .filter((start) => start >= 0 && start < end)
      .map((start) => ({
        start,
        end,
        value: reference.phrases.get([...words.slice(start, end), ...head]),
      }))
      .find((match): match is IngredientMatch => match.value !== undefined);
    if (!alternative) break;
    alternatives.push(alternative);
    end = alternative.start;
  }
  return alternatives;
}

/** The other reading stays if it could matter to a user: "oyster or button mushrooms". */
function canReplace(alternative: IngredientMatch, match: IngredientMatch): boolean {
  return (
    isOverlapping(alternative, match) &&
    getLength(match) <= getLength(alternative) &&
    match.value.allergens.every((allergen) => alternative.value.allergens.includes(allergen)) &&
    alternative.value.diets.every((diet) => match.value.diets.includes(diet))
  );
}

/** Reads "soy or fish sauce" as soy sauce or fish sauce. */
export function expandSharedHeads(
  words: readonly string[],
  matches: IngredientMatch[],
  reference: IngredientReference,
): IngredientMatch[] {
  if (!words.includes("or")) return matches;
  const alternatives = matches.flatMap((match) => findAlternatives(words, match, reference));
  if (alternatives.length === 0) return matches;
  return matches
    .filter((match) => !alternatives.some((alternative) => canReplace(alternative, match)))
    .concat(alternatives)
    .sort((first, second) => first.start - second.start);
}
