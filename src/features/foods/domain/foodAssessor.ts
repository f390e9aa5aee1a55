import { listAllergens } from "./allergens";
import { appendDistinct, mergeDistinct } from "./arrays";
import { violatesDiet } from "./diets";
import { createExcludedFoodFinder } from "./excludedFoodFinder";
import type { ParsedText } from "./ingredientParser";
import type { IngredientReference } from "./ingredientReference";
import { ALLERGEN_LABELS } from "./labels";
import type { Allergen, DietaryRestrictions, FoodAssessment, FoodScore, Ingredient } from "./types";

export function hasAllergies({ allergies, excludedFoods }: DietaryRestrictions): boolean {
  return allergies.length > 0 || excludedFoods.length > 0;
}

function findWorstFood(foods: readonly FoodScore[]): FoodScore | null {
  let worstFood: FoodScore | null = null;
  for (const food of foods) {
    if (!worstFood || food.score < worstFood.score) worstFood = food;
  }
  return worstFood;
}

/**
 * Returns a function that applies `restrictions` to a text. `otherNames` are further names of the
 * same food: they can add a conflict, but cannot make the text recognized.
 */
export function createFoodAssessor(
  restrictions: DietaryRestrictions,
  reference: IngredientReference,
): (text: ParsedText, otherNames: ParsedText[], foods: readonly FoodScore[]) => FoodAssessment {
  const { allergies, excludedFoods, dietType } = restrictions;
  const hasRestrictedDiet = dietType !== null && dietType !== "omnivore";
  const needsCheck = hasAllergies(restrictions) || hasRestrictedDiet;
  const findExcludedFoods = createExcludedFoodFinder(excludedFoods, reference);

  return (text, otherNames, foods) => {
    let ingredients: readonly Ingredient[] = [];
    let plantSpecies: readonly string[] = [];
    let allergens: readonly Allergen[] = [];
    let allergyConflicts: readonly string[] = [];
    let isOutsideDiet = false;

    for (const name of otherNames.length > 0 ? [text, ...otherNames] : [text]) {
      for (const { ingredient, claims } of name.mentions) {
        if (dietType && violatesDiet(ingredient, claims, dietType, reference)) isOutsideDiet = true;
        if (claims.length > 0) continue;
        ingredients = appendDistinct(ingredients, ingredient);
        if (ingredient.plantSpecies)
          plantSpecies = appendDistinct(plantSpecies, ingredient.plantSpecies);
      }
      allergens = mergeDistinct(allergens, listAllergens(name));
      for (const allergen of allergens) {
        if (!allergies.includes(allergen)) continue;
        allergyConflicts = appendDistinct(
          allergyConflicts,
          ALLERGEN_LABELS[allergen].toLowerCase(),
        );
      }
      for (const food of findExcludedFoods(name, allergens)) {
        allergyConflicts = appendDistinct(allergyConflicts, food.toLowerCase());
      }
    }

    const worstFood = findWorstFood(foods);
    const isUnchecked = text.isUnrecognized && needsCheck;
    return {
      ingredients,
      foods,
      worstFood,
      allergens,
      allergyConflicts,
      isOutsideDiet,
      isUnrecognized: text.isUnrecognized,
      isUnchecked,
      isSuitable:
        worstFood?.group !== "avoid" &&
        allergyConflicts.length === 0 &&
        !isOutsideDiet &&
        !isUnchecked,
      plantSpecies,
    };
  };
}
