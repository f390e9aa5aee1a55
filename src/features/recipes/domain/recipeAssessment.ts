import { getScoreGroup } from "@/features/foods/domain/labels";
import { memoize } from "@/features/foods/domain/memoize";
import type { FoodAssessment, FoodGroup, FoodScore } from "@/features/foods/domain/types";

/** What one recipe means for one user. */
export interface RecipeAssessment {
  /** Shared by the recipes of a catalog. `listIngredientAssessments` selects this recipe's. */
  nameAssessments: FoodAssessment[];
  ingredientIndexes: number[];
  /** The mean score of the distinct lab foods that the ingredients match, or null without any. */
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

interface CountedFood {
  score: number;
  /** The last recipe that counted the food, so that no recipe counts it twice. */
  lastRecipeNumber: number;
}

/**
 * Returns a function that assesses the recipe whose ingredients are the given elements of
 * `nameAssessments`. It runs for each recipe of the catalog, so it builds no list.
 */
export function createRecipeAssessor(
  nameAssessments: FoodAssessment[],
): (ingredientIndexes: number[]) => RecipeAssessment {
  const getCountedFood = memoize(({ score }: FoodScore): CountedFood => ({
    score,
    lastRecipeNumber: 0,
  }));
  // The names of one entry share their list of foods.
  const listCountedFoods = memoize((foods: readonly FoodScore[]) => foods.map(getCountedFood));
  const countedFoodsByName = nameAssessments.map(({ foods }) => listCountedFoods(foods));
  let recipeNumber = 0;

  return (ingredientIndexes) => {
    recipeNumber += 1;
    let foodCount = 0;
    let scoreSum = 0;
    let hasAvoidFood = false;
    let hasAllergyConflict = false;
    let isOutsideDiet = false;
    let hasUnrecognizedIngredient = false;
    let isSuitable = true;

    for (const nameIndex of ingredientIndexes) {
      const ingredient = nameAssessments[nameIndex]!;
      for (const food of countedFoodsByName[nameIndex]!) {
        if (food.lastRecipeNumber === recipeNumber) continue;
        food.lastRecipeNumber = recipeNumber;
        foodCount += 1;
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
      nameAssessments,
      ingredientIndexes,
      score: foodCount > 0 ? scoreSum / foodCount : null,
      hasAvoidFood,
      hasAllergyConflict,
      isOutsideDiet,
      isHidden: hasAvoidFood || hasAllergyConflict || isOutsideDiet,
      hasUnrecognizedIngredient,
      isSuitable,
    };
  };
}

export function assessRecipe(ingredientAssessments: FoodAssessment[]): RecipeAssessment {
  return createRecipeAssessor(ingredientAssessments)([...ingredientAssessments.keys()]);
}

export function listIngredientAssessments({
  nameAssessments,
  ingredientIndexes,
}: RecipeAssessment): FoodAssessment[] {
  return ingredientIndexes.map((nameIndex) => nameAssessments[nameIndex]!);
}

/** An allergy outranks the score. */
export function getRecipeGroup(score: number, hasAllergyConflict: boolean): FoodGroup {
  return hasAllergyConflict ? "avoid" : getScoreGroup(score);
}

export function listPlantSpecies(assessment: RecipeAssessment): string[] {
  const species = new Set<string>();
  for (const { plantSpecies } of listIngredientAssessments(assessment)) {
    for (const name of plantSpecies) species.add(name);
  }
  return [...species];
}
