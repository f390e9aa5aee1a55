import type { FoodGuide } from "@/features/foods/domain/foodGuide";
import type { FoodAssessment } from "@/features/foods/domain/types";

import type { RecipeDetail, RecipeIngredient } from "./recipe";

const MAIN_INGREDIENT_GRAMS_PER_SERVING = 100;
const ASSUMED_SERVINGS = 4;
const GRAMS_BY_UNIT: Record<string, number> = { g: 1, kg: 1000, oz: 28.35, lb: 453.6 };

export interface Substitute {
  name: string;
  score: number;
}

function isNamedInTitle(ingredient: FoodAssessment, title: FoodAssessment): boolean {
  return (
    ingredient.ingredients.some((entry) => title.ingredients.includes(entry)) ||
    ingredient.foods.some((food) => title.foods.includes(food))
  );
}

/** Catches the dish whose title does not name its main ingredient, such as a gazpacho. */
function isMainByWeight({ amount, unit }: RecipeIngredient, servings: number | null): boolean {
  const grams = (amount ?? 0) * (GRAMS_BY_UNIT[unit ?? ""] ?? 0);
  return grams / (servings ?? ASSUMED_SERVINGS) >= MAIN_INGREDIENT_GRAMS_PER_SERVING;
}

/**
 * The reference's substitutes that suit the user and are in their "eat" group, the closest first.
 * There are none for an ingredient that the user can eat, or that is the dish itself.
 */
export function listSubstitutes(
  recipe: RecipeDetail,
  ingredient: RecipeIngredient,
  guide: FoodGuide,
): Substitute[] {
  const assessment = guide.assessText(ingredient.name);
  const isAvoided =
    assessment.worstFood?.group === "avoid" || assessment.allergyConflicts.length > 0;
  // Replacing a line such as "garlic and lemon" would drop its other food.
  const [entry, ...otherEntries] = assessment.ingredients;
  if (!isAvoided || !entry || otherEntries.length > 0) return [];
  if (isNamedInTitle(assessment, guide.assessText(recipe.title))) return [];
  if (isMainByWeight(ingredient, recipe.servings)) return [];

  return entry.substitutes.flatMap((name) => {
    const { isSuitable, worstFood } = guide.assessText(name);
    return isSuitable && worstFood?.group === "eat" ? [{ name, score: worstFood.score }] : [];
  });
}
