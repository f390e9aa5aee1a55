import { useEffect, useReducer } from "react";

import type { FoodGuide } from "@/features/foods/domain/foodGuide";
import { useNewestFoodGuide } from "@/features/reports/application/useNewestFoodGuide";
import { combineLoadables, type Loadable } from "@/shared/api/loadable";

import { rankCatalogInTimeSlices } from "./rankCatalogInTimeSlices";
import { useRecipeIndex } from "./recipeQueries";
import type { RankedCatalog } from "../domain/rankedCatalog";
import type { RecipeIndex } from "../domain/recipe";

interface Ranking {
  guide: FoodGuide;
  completion: Promise<void>;
  /** Set when `completion` resolves. */
  catalog?: RankedCatalog;
}

// Keyed by the cached response, so an entry is released with the account's query cache.
const rankingsByIndex = new WeakMap<RecipeIndex, Ranking>();

function findRanking(index: RecipeIndex, guide: FoodGuide): Ranking | undefined {
  const ranking = rankingsByIndex.get(index);
  return ranking?.guide === guide ? ranking : undefined;
}

function startRanking(index: RecipeIndex, guide: FoodGuide): Ranking {
  const ranking: Ranking = {
    guide,
    completion: rankCatalogInTimeSlices(index, guide).then((catalog) => {
      ranking.catalog = catalog;
    }),
  };
  rankingsByIndex.set(index, ranking);
  return ranking;
}

/**
 * Every caller gets the same ranking until the catalog or the newest food guide changes. There is
 * no data while a new one is computed, because the previous one could miss a new allergy.
 */
export function useRankedCatalog(): Loadable<RankedCatalog> {
  const indexQuery = useRecipeIndex();
  const guideQuery = useNewestFoodGuide();
  const index = indexQuery.data;
  const guide = guideQuery.data;
  const catalog = index && guide && findRanking(index, guide)?.catalog;
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);

  useEffect(() => {
    if (!index || !guide || catalog) return;
    const ranking = findRanking(index, guide) ?? startRanking(index, guide);
    void ranking.completion.then(requestRender);
  }, [index, guide, catalog]);

  return combineLoadables(catalog, [indexQuery, guideQuery]);
}
