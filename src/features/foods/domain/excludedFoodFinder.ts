import { ALLERGEN_PHRASES } from "./allergenNames";
import { splitFoodNames } from "./excludedFoods";
import {
  findIgnoredSpan,
  findSoleEntry,
  type ParsedText,
  parseIngredientText,
} from "./ingredientParser";
import type { IngredientReference } from "./ingredientReference";
import { PhraseIndex } from "./phraseIndex";
import type { Allergen, Ingredient } from "./types";
import { splitWords, toPhraseKey } from "./words";

type IngredientPredicate = (ingredient: Ingredient) => boolean;

const isCitrus: IngredientPredicate = ({ plantSpecies }) => /^Citrus /.test(plantSpecies ?? "");
const isLegume: IngredientPredicate = ({ category }) => category === "Legumes";

/** Names for many foods at once, which baseFoods does not link. */
const FAMILIES: Record<string, IngredientPredicate> = {
  beans: ({ name }) => name.endsWith("beans"),
  berries: ({ name }) => /berr(y|ies)$/.test(name),
  citrus: isCitrus,
  "citrus fruit": isCitrus,
  legumes: isLegume,
  meat: ({ category }) => category === "Meat",
  pulses: isLegume,
};
const FAMILIES_BY_KEY = new Map(
  Object.entries(FAMILIES).map(([name, isMember]) => [toPhraseKey(name), isMember]),
);

/** False if only the exact words of `name` can be searched for. */
export function isKnownExcludedFood(name: string, reference: IngredientReference): boolean {
  const text = parseIngredientText(name, reference);
  return (
    findSoleEntry(text) !== undefined ||
    FAMILIES_BY_KEY.has(toPhraseKey(name)) ||
    ALLERGEN_PHRASES.get(text.words) !== undefined
  );
}

export function hasUnknownExcludedFood(names: string[], reference: IngredientReference): boolean {
  return names
    .flatMap((name) => splitFoodNames(name, reference))
    .some((name) => !isKnownExcludedFood(name, reference));
}

interface ExcludedFood {
  name: string;
  /** The allergens that `name` stands for, as "shellfish" does. */
  allergens: Allergen[];
  isIngredient: IngredientPredicate;
  /** The exact words of a food that the reference lacks. */
  phrase?: PhraseIndex<true>;
}

function buildExcludedFood(name: string, reference: IngredientReference): ExcludedFood {
  const { words, mentions } = parseIngredientText(name, reference);
  if (isKnownExcludedFood(name, reference)) {
    const isFamilyMember = FAMILIES_BY_KEY.get(toPhraseKey(name));
    const namedIngredient = mentions[0]?.ingredient;
    return {
      name,
      allergens: ALLERGEN_PHRASES.get(words) ?? [],
      isIngredient: (ingredient) =>
        ingredient === namedIngredient || isFamilyMember?.(ingredient) === true,
    };
  }
  const phrase = new PhraseIndex<true>();
  phrase.set(words, true);
  const isIngredient: IngredientPredicate = (ingredient) =>
    phrase.findAll(splitWords(ingredient.name)).length > 0;
  return { name, allergens: [], isIngredient, phrase };
}

/** Returns a function that names the excluded foods in a text that has the given allergens. */
export function createExcludedFoodFinder(
  names: string[],
  reference: IngredientReference,
): (text: ParsedText, allergens: readonly Allergen[]) => string[] {
  const excludedFoods = names
    .flatMap((name) => splitFoodNames(name, reference))
    .map((name) => buildExcludedFood(name, reference));

  function isInText(food: ExcludedFood, text: ParsedText, allergens: readonly Allergen[]): boolean {
    for (const { ingredient } of text.mentions) {
      if (reference.hasComponent(ingredient, food.isIngredient)) return true;
    }
    for (const allergen of food.allergens) {
      if (allergens.includes(allergen)) return true;
    }
    const matches = food.phrase?.findAll(text.words);
    return matches?.some((match) => !findIgnoredSpan(text.words, match)) ?? false;
  }

  return (text, allergens) => {
    const foundNames: string[] = [];
    for (const food of excludedFoods) {
      if (isInText(food, text, allergens)) foundNames.push(food.name);
    }
    return foundNames;
  };
}
