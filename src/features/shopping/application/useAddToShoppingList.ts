import { randomUUID } from "expo-crypto";
import { useMemo } from "react";

import type { FoodScore } from "@/features/foods/domain/types";
import { useNewestFoodGuide } from "@/features/reports/application/useNewestFoodGuide";
import { useAccountScope } from "@/shared/account/accountScope";
import { useEnqueue } from "@/shared/sync/useSyncQueue";

import { readShoppingList } from "./shoppingQueries";
import {
  type Addition,
  buildAdditionChanges,
  buildUserAddition,
  describeFood,
  describeIngredients,
  describeText,
  type IngredientSource,
} from "../domain/additions";
import { buildStaleItemEdits } from "../domain/staleItems";
import { shoppingChannel } from "../infrastructure/shoppingChannel";

/** Each function works offline, shows no message and returns the number of rows it concerns. */
export interface ShoppingAdditions {
  addText(text: string): number;
  addFood(food: FoodScore): number;
  /** Leaves out water. Amounts from different sources add up. */
  addIngredients(sources: IngredientSource[]): number;
}

export function useAddToShoppingList(): ShoppingAdditions {
  const scope = useAccountScope();
  const guide = useNewestFoodGuide().data;
  const enqueue = useEnqueue(shoppingChannel);
  return useMemo(() => {
    function addItems(additions: Addition[]): number {
      const updatedAt = new Date().toISOString();
      const items = readShoppingList(scope);
      const changes = buildAdditionChanges(items, additions, randomUUID, updatedAt);
      enqueue(changes);
      return changes.length;
    }
    return {
      addText: (text) => addItems([buildUserAddition(describeText(text, guide))]),
      addFood: (food) => addItems([buildUserAddition(describeFood(food, guide))]),
      addIngredients(sources) {
        const additions = describeIngredients(sources, guide);
        const sourceNames = sources.map(({ source }) => source);
        const staleEdits = buildStaleItemEdits(readShoppingList(scope), sourceNames, additions);
        enqueue(staleEdits.map((edit) => ({ ...edit, updatedAt: new Date().toISOString() })));
        return addItems(additions);
      },
    };
  }, [scope, guide, enqueue]);
}
