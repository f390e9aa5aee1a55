import { useQuery, type UseQueryOptions } from "@tanstack/react-query";
import { useMemo } from "react";

import { type AccountScope, useApi } from "@/shared/account/accountScope";
import { type ApiClient, readData } from "@/shared/api/client";
import type { Loadable } from "@/shared/api/loadable";
import { selectPendingChanges } from "@/shared/sync/syncQueue";
import { usePendingChanges } from "@/shared/sync/useSyncQueue";

import { applyChanges } from "../domain/localList";
import type { ShoppingItem } from "../domain/shoppingItem";
import { SHOPPING_ITEMS_KEY, shoppingChannel } from "../infrastructure/shoppingChannel";

export function buildShoppingItemsQuery(api: ApiClient): UseQueryOptions<ShoppingItem[]> {
  return { queryKey: SHOPPING_ITEMS_KEY, queryFn: () => readData(api.GET("/v1/shopping-items")) };
}

/** The server's list with the queued changes applied, which show even if it has never loaded. */
export function useShoppingList(): Loadable<ShoppingItem[]> {
  const { data: syncedItems, error, refetch } = useQuery(buildShoppingItemsQuery(useApi()));
  const changes = usePendingChanges(shoppingChannel);
  const data = useMemo(
    () => (changes.length > 0 ? applyChanges(syncedItems ?? [], changes) : syncedItems),
    [syncedItems, changes],
  );
  return { data, error, refetch };
}

/** The same list for an event handler, which may run twice before the next render. */
export function readShoppingList({
  queryClient,
  syncQueue,
}: Pick<AccountScope, "queryClient" | "syncQueue">): ShoppingItem[] {
  return applyChanges(
    queryClient.getQueryData<ShoppingItem[]>(SHOPPING_ITEMS_KEY) ?? [],
    selectPendingChanges(syncQueue.store.getState(), shoppingChannel),
  );
}

export function useUntickedCount(): number {
  return useShoppingList().data?.filter((item) => !item.checked).length ?? 0;
}
