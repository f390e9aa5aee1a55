import type { FoodGuide } from "@/features/foods/domain/foodGuide";
import type { FoodScore } from "@/features/foods/domain/types";
import { truncateToTenths } from "@/shared/format/text";

import { canSuggestFood } from "./leadingFoods";

/** A food that crosses a group's threshold by less than this has not really moved. */
const MIN_FOOD_SCORE_CHANGE = 1;

export interface FoodChange {
  previous: FoodScore;
  current: FoodScore;
}

function getChangeSize({ previous, current }: FoodChange): number {
  return truncateToTenths(Math.abs(current.score - previous.score));
}

/**
 * The foods of `guide` that changed group, largest change first. Listing a food under a better
 * group than Avoid suggests it, so foods that may not be suggested are left out of those.
 */
export function listFoodChanges(
  previousFoods: readonly FoodScore[],
  guide: FoodGuide,
): FoodChange[] {
  const previousFoodsById = new Map(previousFoods.map((food) => [food.foodId, food]));
  return guide.foodScores
    .flatMap((current) => {
      const previous = previousFoodsById.get(current.foodId);
      return previous && previous.group !== current.group ? { previous, current } : [];
    })
    .filter((change) => getChangeSize(change) >= MIN_FOOD_SCORE_CHANGE)
    .filter(({ current }) => current.group === "avoid" || canSuggestFood(guide, current))
    .sort((a, b) => getChangeSize(b) - getChangeSize(a));
}
