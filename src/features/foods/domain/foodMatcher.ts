import { parseIngredientText } from "./ingredientParser";
import { getIngredientReference } from "./ingredientReference";
import { LabFoods } from "./labFoods";
import type { FoodScore, Ingredient } from "./types";

/** Returns `matchFoods`, which gives the distinct lab foods that an ingredient name stands for. */
export function createFoodMatcher(
  foodScores: FoodScore[],
  ingredients: Ingredient[],
): (ingredientName: string) => FoodScore[] {
  const reference = getIngredientReference(ingredients);
  const labFoods = new LabFoods(foodScores, reference);
  return (ingredientName) => [
    ...labFoods.matchFoods(parseIngredientText(ingredientName, reference)),
  ];
}
