import { createFoodMatcher } from "./foodMatcher";
import { ALLERGEN_LABELS } from "./labels";
import { PhraseIndex, selectLongestMatches } from "./phraseIndex";
import { isPreparationWord } from "./preparationWords";
import type { DietaryRestrictions, FoodAssessment, FoodScore, Ingredient } from "./types";
import { splitWords, toPhraseKey } from "./words";

/** One user's food scores, allergies and diet, applied to the ingredient reference. */
export interface FoodGuide {
  hasReport: boolean;
  /** Empty without a report. */
  foodScores: FoodScore[];
  ingredients: Ingredient[];
  restrictions: DietaryRestrictions;
  /** The user has an allergy or an excluded food. */
  hasAllergies: boolean;
  /** Assesses an ingredient name or free text. The result is memoised per text. */
  assessText(text: string): FoodAssessment;
  /** Assesses one of `foodScores`. The result is memoised per food. */
  assessFood(food: FoodScore): FoodAssessment;
  /** The reference entry whose name or alias is the whole of `name`. */
  findIngredient(name: string): Ingredient | undefined;
  /** The lab food that `name` itself is: garlic for "garlic cloves", none for "garlic powder". */
  findFood(name: string): FoodScore | undefined;
}

/** `foodScores` is null for a user without a report. */
export function createFoodGuide(
  foodScores: FoodScore[] | null,
  ingredients: Ingredient[],
  restrictions: DietaryRestrictions,
): FoodGuide {
  const matchFoods = createFoodMatcher(foodScores ?? [], ingredients);
  const index = new PhraseIndex<Ingredient>();
  for (const entry of ingredients) {
    for (const name of [entry.name, ...entry.aliases]) index.set(name, entry);
  }
  const { allergies, excludedFoods, dietType } = restrictions;
  const hasAllergies = allergies.length + excludedFoods.length > 0;
  const findIngredient = (name: string): Ingredient | undefined => index.get(splitWords(name));
  const isMadeFrom = (entry: Ingredient | undefined, name: string): boolean =>
    entry !== undefined &&
    (entry === findIngredient(name) ||
      entry.baseFoods.some((base) => isMadeFrom(findIngredient(base), name)));
  const assessments = new Map<string, FoodAssessment>();

  function assessText(text: string): FoodAssessment {
    const cached = assessments.get(text);
    if (cached) return cached;
    const words = splitWords(text);
    const matches = selectLongestMatches(index.findAll(words));
    const entries = [...new Set(matches.map(({ value }) => value))];
    const foods = matchFoods(text);
    const worstFood = [...foods].sort((first, second) => first.score - second.score)[0] ?? null;
    const allergens = [...new Set(entries.flatMap((entry) => entry.allergens))];
    const allergyConflicts = [
      ...allergies
        .filter((allergen) => allergens.includes(allergen))
        .map((allergen) => ALLERGEN_LABELS[allergen]),
      ...excludedFoods.filter((name) => entries.some((entry) => isMadeFrom(entry, name))),
    ].map((name) => name.toLowerCase());
    const isOutsideDiet = entries.some(({ diets }) => dietType && !diets.includes(dietType));
    const isUnrecognized = words.some(
      (word, wordIndex) =>
        !isPreparationWord(word) &&
        !matches.some(({ start, end }) => start <= wordIndex && wordIndex < end),
    );
    const isUnchecked = isUnrecognized && hasAllergies;
    const assessment = {
      ingredients: entries,
      foods,
      worstFood,
      allergens,
      allergyConflicts,
      isOutsideDiet,
      isUnrecognized,
      isUnchecked,
      isSuitable:
        worstFood?.group !== "avoid" && !allergyConflicts.length && !isOutsideDiet && !isUnchecked,
      plantSpecies: entries.flatMap(({ plantSpecies }) => plantSpecies ?? []),
    };
    assessments.set(text, assessment);
    return assessment;
  }

  return {
    hasReport: foodScores !== null,
    foodScores: foodScores ?? [],
    ingredients,
    restrictions,
    hasAllergies,
    assessText,
    assessFood: (food) => assessText(food.name),
    findIngredient,
    findFood: (name) =>
      matchFoods(name).find(
        (food) =>
          toPhraseKey(food.name) === toPhraseKey(name) ||
          (findIngredient(name) !== undefined &&
            findIngredient(name) === findIngredient(food.name)),
      ),
  };
}
