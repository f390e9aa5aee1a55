import { useMemo } from "react";

import { combineLoadables, type Loadable } from "@/shared/api/loadable";
import { useDebouncedValue } from "@/shared/useDebouncedValue";

import { useFavouriteIds, useSyncedFavourites } from "./favouriteQueries";
import { useRecipeSearch } from "./recipeQueries";
import { useRankedCatalog } from "./useRankedCatalog";
import type { RankedCatalog } from "../domain/rankedCatalog";
import { type FilteredRecipes, filterRecipes, type RecipeFilter } from "../domain/recipeFilter";

const SEARCH_DELAY_MS = 200;

/** What the user has typed and chosen on the Recipes tab. */
export interface RecipeCriteria {
  searchText: string;
  cuisine: string | null;
  isFavouritesOnly: boolean;
  isShowingAll: boolean;
}

export const DEFAULT_CRITERIA: RecipeCriteria = {
  searchText: "",
  cuisine: null,
  isFavouritesOnly: false,
  isShowingAll: false,
};

export interface RecipeResults extends FilteredRecipes {
  catalog: RankedCatalog;
  filter: RecipeFilter;
}

interface RecipeResultsState extends Loadable<RecipeResults> {
  /** `data` still holds the results of earlier search text. */
  isSearching: boolean;
  searchError: unknown;
  retrySearch(): void;
}

export function useRecipeResults({
  searchText,
  cuisine,
  isFavouritesOnly,
  isShowingAll,
}: RecipeCriteria): RecipeResultsState {
  const catalogQuery = useRankedCatalog();
  const favouritesQuery = useSyncedFavourites();
  const allFavouriteIds = useFavouriteIds();
  const query = useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS);
  const search = useRecipeSearch(query);

  const catalog = catalogQuery.data;
  const searchResult = search.data;
  const favouriteIds = isFavouritesOnly ? allFavouriteIds : null;
  const lacksFavourites = isFavouritesOnly && favouritesQuery.data === undefined;
  const results = useMemo(() => {
    if (!catalog || searchResult === undefined || lacksFavourites) return undefined;
    const filter = { searchResult, cuisine, favouriteIds, isShowingAll };
    return { ...filterRecipes(catalog, filter), catalog, filter };
  }, [catalog, searchResult, cuisine, favouriteIds, lacksFavourites, isShowingAll]);

  return {
    ...combineLoadables(
      results,
      isFavouritesOnly ? [catalogQuery, favouritesQuery] : [catalogQuery],
    ),
    isSearching: query !== searchText.trim() || search.isPlaceholderData,
    searchError: searchResult === undefined ? search.error : null,
    retrySearch: search.refetch,
  };
}
