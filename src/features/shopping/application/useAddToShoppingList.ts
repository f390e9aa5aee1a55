import { randomUUID } from "expo-crypto";
import { useMemo } from "react";

import type { FoodScore } from "@/features/foods/domain/types";
import { useNewestFoodGuide } from "@/features/reports/application/useNewestFoodGuide";
import { useAccountScope } from "@/shared/account/accountScope";
import { useEnqueue } from "@/shared/sync/useSyncQueue";

import { readShoppingList } from "./shoppingQueries";
import type { AdditionSummary } from "../domain/additionSummary";
import {
  buildAdditionChanges,
  buildUserAddition,
  describeFood,
  describeIngredients,
  describeText,
  type IngredientSource,
} from "../domain/additions";
import { omitBoughtItemChanges } from "../domain/boughtItems";
import type { ItemContent } from "../domain/shoppingItem";
import { buildStaleItemEdits } from "../domain/staleItems";
import { shoppingChannel } from "../infrastructure/shoppingChannel";

/** Each function works offline and shows no message. */
export interface ShoppingAdditions {
  addText(text: string): void;
  addFood(food: FoodScore): void;
  /**
   * Leaves out water, and amounts from different sources add up. With `keepTicksSince`, an item
   * created since then keeps its tick if its amounts are unchanged.
   */
  addIngredients(sources: IngredientSource[], keepTicksSince?: Date): AdditionSummary;
}

export function useAddToShoppingList(): ShoppingAdditions {
  const scope = useAccountScope();
  const guide = useNewestFoodGuide().data;
  const enqueue = useEnqueue(shoppingChannel);
  return useMemo(() => {
    function addUserItem(content: ItemContent): void {
      const additions = [buildUserAddition(content)];
      const updatedAt = new Date().toISOString();
      enqueue(buildAdditionChanges(readShoppingList(scope), additions, randomUUID, updatedAt));
    }
    return {
      addText: (text) => addUserItem(describeText(text, guide)),
      addFood: (food) => addUserItem(describeFood(food, guide)),
      addIngredients(sources, keepTicksSince) {
        const items = readShoppingList(scope);
        const additions = describeIngredients(sources, guide);
        const updatedAt = new Date().toISOString();
        const sourceNames = sources.map(({ source }) => source);
        const staleEdits = buildStaleItemEdits(items, sourceNames, additions);
        const changes = buildAdditionChanges(items, additions, randomUUID, updatedAt);
        const neededChanges = keepTicksSince
          ? omitBoughtItemChanges(items, changes, keepTicksSince)
          : changes;
        enqueue([...staleEdits.map((edit) => ({ ...edit, updatedAt })), ...neededChanges]);
        return { itemCount: changes.length, tickedCount: changes.length - neededChanges.length };
      },
    };
  }, [scope, guide, enqueue]);
}
