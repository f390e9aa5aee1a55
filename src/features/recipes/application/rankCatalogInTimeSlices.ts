import type { FoodGuide } from "@/features/foods/domain/foodGuide";

import { rankCatalog, type RankedCatalog } from "../domain/rankedCatalog";
import type { RecipeIndex } from "../domain/recipe";

const TIME_SLICE_MS = 12;

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/**
 * Like `rankCatalog`, but lets renders and touches run meanwhile. Matching is most of the work for
 * a free-text catalog, so it fills the guide's memo in time slices first.
 */
export async function rankCatalogInTimeSlices(
  index: RecipeIndex,
  guide: FoodGuide,
): Promise<RankedCatalog> {
  let sliceEndTime = 0;
  for (const name of index.ingredientNames) {
    if (Date.now() >= sliceEndTime) {
      await yieldToEventLoop();
      sliceEndTime = Date.now() + TIME_SLICE_MS;
    }
    guide.assessText(name);
  }
  await yieldToEventLoop();
  return rankCatalog(index, guide);
}
