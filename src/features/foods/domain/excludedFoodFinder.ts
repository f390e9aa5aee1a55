import { ALLERGEN_PHRASES } from "./allergenNames";
import { splitFoodNames } from "./excludedFoods";
import { isAbsenceWord, type ParsedText, parseIngredientText } from "./ingredientParser";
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
  const { words, mentions, isUnrecognized } = parseIngredientText(name, reference);
  return (
    (mentions.length === 1 && !isUnrecognized) ||
    FAMILIES_BY_KEY.has(toPhraseKey(name)) ||
    ALLERGEN_PHRASES.get(words) !== undefined
  );
}

/** `components` are the entries that `text` names, with their base foods at every depth. */
type TextPredicate = (text: ParsedText, components: Ingredient[], allergens: Allergen[]) => boolean;

function createKnownFoodPredicate(name: string, reference: IngredientReference): TextPredicate {
  const { words, mentions } = parseIngredientText(name, reference);
  const excludedAllergens = ALLERGEN_PHRASES.get(words) ?? [];
  const excludedIngredients = new Set(mentions.map(({ ingredient }) => ingredient));
  const isFamilyMember = FAMILIES_BY_KEY.get(toPhraseKey(name));
  return (_text, components, allergens) =>
    excludedAllergens.some((allergen) => allergens.includes(allergen)) ||
    components.some(
      (component) => excludedIngredients.has(component) || isFamilyMember?.(component),
    );
}

function createUnknownFoodPredicate(name: string): TextPredicate {
  const phrase = new PhraseIndex<true>();
  phrase.set(splitWords(name), true);
  return ({ words }, components) =>
    phrase.findAll(words).some(({ end }) => !isAbsenceWord(words, end)) ||
    components.some((component) => phrase.findAll(splitWords(component.name)).length > 0);
}

/** Returns a function that names the excluded foods in a text that has the given allergens. */
export function createExcludedFoodFinder(
  names: string[],
  reference: IngredientReference,
): (text: ParsedText, allergens: Allergen[]) => string[] {
  const excludedFoods = names
    .flatMap((name) => splitFoodNames(name, reference))
    .map((name) => ({
      name,
      isInText: isKnownExcludedFood(name, reference)
        ? createKnownFoodPredicate(name, reference)
        : createUnknownFoodPredicate(name),
    }));

  return (text, allergens) => {
    if (excludedFoods.length === 0) return [];
    const components = text.mentions.flatMap(({ ingredient }) =>
      reference.listComponents(ingredient),
    );
    return excludedFoods
      .filter(({ isInText }) => isInText(text, components, allergens))
      .map(({ name }) => name);
  };
}
