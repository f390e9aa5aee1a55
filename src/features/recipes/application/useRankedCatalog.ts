import type { FoodGuide } from "@/features/foods/domain/foodGuide";
import { useNewestFoodGuide } from "@/features/reports/application/useNewestFoodGuide";
import { combineLoadables, type Loadable } from "@/shared/api/loadable";

import { useRecipeIndex } from "./recipeQueries";
import { rankCatalog, type RankedCatalog } from "../domain/rankedCatalog";
import type { RecipeIndex } from "../domain/recipe";

// Keyed by the cached response, so an entry is released with the account's query cache.
const catalogsByIndex = new WeakMap<RecipeIndex, RankedCatalog>();

function getSharedCatalog(index: RecipeIndex, guide: FoodGuide): RankedCatalog {
  const cachedCatalog = catalogsByIndex.get(index);
  if (cachedCatalog?.guide === guide) return cachedCatalog;
  const catalog = rankCatalog(index, guide);
  catalogsByIndex.set(index, catalog);
  return catalog;
}

/** Every caller gets the same ranking until the catalog or the newest food guide changes. */
export function useRankedCatalog(): Loadable<RankedCatalog> {
  const index = useRecipeIndex();
  const guide = useNewestFoodGuide();
  const catalog = index.data && guide.data && getSharedCatalog(index.data, guide.data);
  return combineLoadables(catalog, [index, guide]);
}
