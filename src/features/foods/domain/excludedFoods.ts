import type { IngredientReference } from "./ingredientReference";
import { splitWords, toPhraseKey } from "./words";

/** The limits of the API. */
export const MAX_EXCLUDED_FOOD_COUNT = 100;
export const MAX_EXCLUDED_FOOD_LENGTH = 80;

/** Splits "kiwi, mango and durian" into names, but not a known name such as "half and half". */
export function splitFoodNames(text: string, reference: IngredientReference): string[] {
  const names = reference.findIngredient(text) ? [text] : text.split(/[,;/&+\n]| and | or /i);
  return names.map((name) => name.trim()).filter((name) => splitWords(name).length > 0);
}

/** Adds the foods in `text`, leaving out those that are there under any of their names. */
export function addExcludedFoods(
  excludedFoods: string[],
  text: string,
  reference: IngredientReference,
): string[] {
  const getKey = (name: string): string =>
    reference.findIngredient(name)?.name ?? toPhraseKey(name);
  const names = [...excludedFoods, ...splitFoodNames(text, reference)];
  const keys = names.map(getKey);
  return names.filter((name, index) => keys.indexOf(getKey(name)) === index);
}
