import type { FoodScore } from "@/features/foods/domain/types";
import type { RankedRecipe } from "@/features/recipes/domain/rankedCatalog";

// Recipes list their main ingredients first.
const MAIN_INGREDIENT_COUNT = 3;

export interface FoodRecipes {
  /** Those in which the food is a main ingredient come first, each part in ranked order. */
  suitableRecipes: RankedRecipe[];
  unsuitableCount: number;
}

export function findFoodRecipes(food: FoodScore, rankedRecipes: RankedRecipe[]): FoodRecipes {
  const isMainIngredient = ({ assessment }: RankedRecipe): boolean =>
    assessment.ingredientAssessments
      .slice(0, MAIN_INGREDIENT_COUNT)
      .some(({ foods }) => foods.includes(food));
  const recipes = rankedRecipes.filter(({ assessment }) => assessment.foods.includes(food));
  const suitableRecipes = recipes.filter(({ assessment }) => assessment.isSuitable);
  return {
    suitableRecipes: [
      ...suitableRecipes.filter(isMainIngredient),
      ...suitableRecipes.filter((recipe) => !isMainIngredient(recipe)),
    ],
    unsuitableCount: recipes.length - suitableRecipes.length,
  };
}
