import { getScoreGroup } from "@/features/foods/domain/labels";
import type { FoodAssessment, FoodGroup, FoodScore } from "@/features/foods/domain/types";

/** What one recipe means for one user. */
export interface RecipeAssessment {
  ingredientAssessments: FoodAssessment[];
  /** The distinct lab foods that the ingredients match. */
  foods: FoodScore[];
  /** The mean score of `foods`, or null if there is none. */
  score: number | null;
  hasAvoidFood: boolean;
  hasAllergyConflict: boolean;
  isOutsideDiet: boolean;
  /** One of the three causes above applies, so the recipe is listed only under "Show all". */
  isHidden: boolean;
  hasUnrecognizedIngredient: boolean;
  /** It is not hidden, and every ingredient was checked against the user's allergies. */
  isSuitable: boolean;
}

/** This runs for each recipe of the catalog, so it reads the ingredients in a single pass. */
export function assessRecipe(ingredientAssessments: FoodAssessment[]): RecipeAssessment {
  const foods: FoodScore[] = [];
  let scoreSum = 0;
  let hasAvoidFood = false;
  let hasAllergyConflict = false;
  let isOutsideDiet = false;
  let hasUnrecognizedIngredient = false;
  let isSuitable = true;

  for (const ingredient of ingredientAssessments) {
    for (const food of ingredient.foods) {
      if (foods.includes(food)) continue;
      foods.push(food);
      scoreSum += food.score;
    }
    if (ingredient.isUnrecognized) hasUnrecognizedIngredient = true;
    if (ingredient.isSuitable) continue;
    isSuitable = false;
    hasAvoidFood ||= ingredient.worstFood?.group === "avoid";
    hasAllergyConflict ||= ingredient.allergyConflicts.length > 0;
    isOutsideDiet ||= ingredient.isOutsideDiet;
  }

  return {
    ingredientAssessments,
    foods,
    score: foods.length > 0 ? scoreSum / foods.length : null,
    hasAvoidFood,
    hasAllergyConflict,
    isOutsideDiet,
    isHidden: hasAvoidFood || hasAllergyConflict || isOutsideDiet,
    hasUnrecognizedIngredient,
    isSuitable,
  };
}

/** An allergy outranks the score. */
export function getRecipeGroup(score: number, hasAllergyConflict: boolean): FoodGroup {
  return hasAllergyConflict ? "avoid" : getScoreGroup(score);
}

export function listPlantSpecies({ ingredientAssessments }: RecipeAssessment): string[] {
  return [...new Set(ingredientAssessments.flatMap(({ plantSpecies }) => plantSpecies))];
}
