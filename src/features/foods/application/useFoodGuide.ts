import { type Profile, useProfile } from "@/features/account/application/profileQueries";
import { combineLoadables, type Loadable } from "@/shared/api/loadable";

import { useFoodScores, useIngredients } from "./foodQueries";
import { createFoodGuide, type FoodGuide } from "../domain/foodGuide";
import type { FoodScore, Ingredient } from "../domain/types";

// Keyed by the cached response, so an entry is released with the account's query cache.
const guidesByResponse = new WeakMap<FoodScore[] | Ingredient[], FoodGuide>();

/** The query cache keeps the identity of unchanged arrays, so comparing references suffices. */
function getSharedFoodGuide(
  foodScores: FoodScore[] | null,
  ingredients: Ingredient[],
  { allergies, excludedFoods, dietType }: Profile,
): FoodGuide {
  const response = foodScores ?? ingredients;
  const cachedGuide = guidesByResponse.get(response);
  if (
    cachedGuide?.ingredients === ingredients &&
    cachedGuide.restrictions.allergies === allergies &&
    cachedGuide.restrictions.excludedFoods === excludedFoods &&
    cachedGuide.restrictions.dietType === dietType
  ) {
    return cachedGuide;
  }
  const guide = createFoodGuide(foodScores, ingredients, { allergies, excludedFoods, dietType });
  guidesByResponse.set(response, guide);
  return guide;
}

/**
 * `reportId` is null for a user without a report, and undefined while that is not known. Every
 * caller gets the same FoodGuide until the scores, the reference or the restrictions change.
 */
export function useFoodGuide(reportId: string | null | undefined): Loadable<FoodGuide> {
  const profile = useProfile();
  const ingredients = useIngredients();
  const foodScores = useFoodScores(reportId);
  const scores = reportId === null ? null : foodScores.data;
  const guide =
    profile.data && ingredients.data && scores !== undefined
      ? getSharedFoodGuide(scores, ingredients.data, profile.data)
      : undefined;
  return combineLoadables(guide, [profile, ingredients, ...(reportId ? [foodScores] : [])]);
}
