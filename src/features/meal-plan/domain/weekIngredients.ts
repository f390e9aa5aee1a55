import { scaleIngredient } from "@/features/recipes/domain/ingredientLines";
import type { RecipeDetail } from "@/features/recipes/domain/recipe";
import type { IngredientSource } from "@/features/shopping/domain/additions";

import type { PlannedMeal } from "./plannedMeal";
import { findRecipe, hasAllergyRisk, type Week } from "./week";

/** The uncooked meals that were checked against the user's allergies and passed. */
export function listMealsToBuy({ catalog, meals }: Week): PlannedMeal[] {
  return meals.filter((meal) => {
    const assessment = findRecipe(catalog, meal)?.assessment;
    return !meal.cooked && assessment !== undefined && !hasAllergyRisk(assessment);
  });
}

/**
 * The whole plan is one source, so a recipe on several days counts each time, and adding the week
 * again replaces its amounts. A recipe that states no servings is not scaled.
 */
export function buildWeekSource(
  portions: { recipe: RecipeDetail; servings: number }[],
): IngredientSource {
  return {
    source: "meal-plan",
    ingredients: portions.flatMap(({ recipe, servings }) =>
      recipe.ingredients.map((ingredient) =>
        scaleIngredient(ingredient, servings / (recipe.servings ?? servings)),
      ),
    ),
  };
}
