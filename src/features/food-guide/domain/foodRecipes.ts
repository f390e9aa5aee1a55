import type { FoodScore } from "@/features/foods/domain/types";
import type { RankedCatalog, RankedRecipe } from "@/features/recipes/domain/rankedCatalog";

// Recipes list their main ingredients first.
const MAIN_INGREDIENT_COUNT = 3;

export interface FoodRecipes {
  /** Those in which the food is a main ingredient come first, each part in ranked order. */
  suitableRecipes: RankedRecipe[];
  unsuitableCount: number;
}

export function findFoodRecipes(food: FoodScore, catalog: RankedCatalog): FoodRecipes {
  const hasFoodByNameIndex = catalog.nameAssessments.map(({ foods }) => foods.includes(food));

  function hasFood(ingredientIndexes: number[]): boolean {
    for (const nameIndex of ingredientIndexes) {
      if (hasFoodByNameIndex[nameIndex]) return true;
    }
    return false;
  }

  const isMainIngredient = ({ recipe }: RankedRecipe): boolean =>
    hasFood(recipe.ingredientIndexes.slice(0, MAIN_INGREDIENT_COUNT));
  const recipes = catalog.recipes.filter(({ recipe }) => hasFood(recipe.ingredientIndexes));
  const suitableRecipes = recipes.filter(({ assessment }) => assessment.isSuitable);
  return {
    suitableRecipes: [
      ...suitableRecipes.filter(isMainIngredient),
      ...suitableRecipes.filter((recipe) => !isMainIngredient(recipe)),
    ],
    unsuitableCount: recipes.length - suitableRecipes.length,
  };
}
