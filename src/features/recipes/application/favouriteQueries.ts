import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useCallback, useMemo } from "react";

import { useApi } from "@/shared/account/accountScope";
import { readData } from "@/shared/api/client";
import type { Schemas } from "@/shared/api/types";
import { useEnqueue, usePendingChanges } from "@/shared/sync/useSyncQueue";

import { FAVOURITES_KEY, favouritesChannel } from "../infrastructure/favouritesChannel";

/** The server's favourites, without the changes that are still queued. */
export function useSyncedFavourites(): UseQueryResult<Schemas["FavouriteRecipe"][]> {
  const api = useApi();
  return useQuery({ queryKey: FAVOURITES_KEY, queryFn: () => readData(api.GET("/v1/favourites")) });
}

/** The ids of the favourite recipes, with queued changes applied. */
export function useFavouriteIds(): ReadonlySet<number> {
  const { data: favourites } = useSyncedFavourites();
  const pendingChanges = usePendingChanges(favouritesChannel);
  return useMemo(() => {
    const recipeIds = new Set(favourites?.map(({ recipeId }) => recipeId));
    for (const { recipeId, isFavourite } of pendingChanges) {
      if (isFavourite) recipeIds.add(recipeId);
      else recipeIds.delete(recipeId);
    }
    return recipeIds;
  }, [favourites, pendingChanges]);
}

export function useSetFavourite(): (recipeId: number, isFavourite: boolean) => void {
  const enqueue = useEnqueue(favouritesChannel);
  return useCallback((recipeId, isFavourite) => enqueue([{ recipeId, isFavourite }]), [enqueue]);
}
