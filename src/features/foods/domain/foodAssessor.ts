import { listAllergens } from "./allergens";
import { addDistinct } from "./arrays";
import { createExcludedFoodFinder } from "./excludedFoodFinder";
import type { Mention, ParsedText } from "./ingredientParser";
import type { IngredientReference } from "./ingredientReference";
import { ALLERGEN_LABELS } from "./labels";
import type {
  Allergen,
  DietaryRestrictions,
  DietType,
  FoodAssessment,
  FoodScore,
  Ingredient,
} from "./types";

export function hasAllergies({ allergies, excludedFoods }: DietaryRestrictions): boolean {
  return allergies.length > 0 || excludedFoods.length > 0;
}

function suitsDiet({ ingredient, claims }: Mention, dietType: DietType): boolean {
  return (
    ingredient.diets.includes(dietType) || claims.some(({ diets }) => diets.includes(dietType))
  );
}

function findWorstFood(foods: FoodScore[]): FoodScore | null {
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
): (text: ParsedText, otherNames: ParsedText[], foods: FoodScore[]) => FoodAssessment {
  const { allergies, excludedFoods, dietType } = restrictions;
  const hasRestrictedDiet = dietType !== null && dietType !== "omnivore";
  const findExcludedFoods = createExcludedFoodFinder(excludedFoods, reference);

  return (text, otherNames, foods) => {
    const ingredients: Ingredient[] = [];
    const plantSpecies: string[] = [];
    const allergens: Allergen[] = [];
    const allergyConflicts: string[] = [];
    let isOutsideDiet = false;

    for (const name of [text, ...otherNames]) {
      for (const mention of name.mentions) {
        if (dietType && !suitsDiet(mention, dietType)) isOutsideDiet = true;
        if (mention.claims.length > 0) continue;
        addDistinct(ingredients, mention.ingredient);
        if (mention.ingredient.plantSpecies)
          addDistinct(plantSpecies, mention.ingredient.plantSpecies);
      }
      for (const allergen of listAllergens(name)) {
        addDistinct(allergens, allergen);
        if (allergies.includes(allergen))
          addDistinct(allergyConflicts, ALLERGEN_LABELS[allergen].toLowerCase());
      }
      for (const food of findExcludedFoods(name, allergens))
        addDistinct(allergyConflicts, food.toLowerCase());
    }

    const worstFood = findWorstFood(foods);
    const isUnchecked = text.isUnrecognized && (hasAllergies(restrictions) || hasRestrictedDiet);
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
