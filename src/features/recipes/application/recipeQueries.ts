import {
  keepPreviousData,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from "@tanstack/react-query";

import { useApi } from "@/shared/account/accountScope";
import { type ApiClient, readData } from "@/shared/api/client";
import type { Loadable } from "@/shared/api/loadable";
import { UNSTORED_RESOURCE } from "@/shared/api/queryClient";

import { useSyncedFavourites } from "./favouriteQueries";
import type { RecipeDetail, RecipeIndex, RecipeSearchResult } from "../domain/recipe";
import { fetchRecipeIndex } from "../infrastructure/fetchRecipeIndex";

const INDEX_STALE_TIME_MS = 60 * 60_000;
const SEARCH_CACHE_TIME_MS = 60_000;

export function useRecipeIndex(): UseQueryResult<RecipeIndex> {
  const api = useApi();
  return useQuery({
    queryKey: ["recipe-index"],
    queryFn: ({ client, queryKey }) => fetchRecipeIndex(api, client.getQueryData(queryKey)),
    staleTime: INDEX_STALE_TIME_MS,
  });
}

/** For `useQuery`, `useQueries` or `queryClient.ensureQueryData`. */
export function buildRecipeQuery(api: ApiClient, recipeId: number): UseQueryOptions<RecipeDetail> {
  return {
    queryKey: ["recipe", recipeId],
    queryFn: () =>
      readData(api.GET("/v1/recipes/{recipe_id}", { params: { path: { recipe_id: recipeId } } })),
  };
}

/** A favourite comes with the favourites list, so it opens offline even if it was never read. */
export function useRecipe(recipeId: number): Loadable<RecipeDetail> {
  const { data, error, refetch } = useQuery(buildRecipeQuery(useApi(), recipeId));
  const favourite = useSyncedFavourites().data?.find((entry) => entry.recipeId === recipeId);
  return { data: data ?? favourite?.recipe, error, refetch };
}

/**
 * The data is null for an empty `query`. Each query has its own key, so a slow earlier response
 * cannot replace a later one.
 */
export function useRecipeSearch(query: string): UseQueryResult<RecipeSearchResult | null> {
  const api = useApi();
  return useQuery({
    queryKey: [UNSTORED_RESOURCE, query],
    async queryFn({ signal }) {
      if (query === "") return null;
      const call = api.GET("/v1/recipes/search", { params: { query: { query } }, signal });
      return readData(call);
    },
    initialData: query === "" ? null : undefined,
    placeholderData: keepPreviousData,
    gcTime: SEARCH_CACHE_TIME_MS,
    retry: false,
  });
}
