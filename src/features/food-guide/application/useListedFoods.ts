import { useMemo } from "react";

import type { FoodGuide } from "@/features/foods/domain/foodGuide";
import type { FoodScore } from "@/features/foods/domain/types";
import { useShoppingList } from "@/features/shopping/application/shoppingQueries";
import { useAddToShoppingList } from "@/features/shopping/application/useAddToShoppingList";
import { useItemActions } from "@/features/shopping/application/useItemActions";
import { describeFood } from "@/features/shopping/domain/additions";
import { LocalList } from "@/features/shopping/domain/localList";
import type { ShoppingItem } from "@/features/shopping/domain/shoppingItem";
import { playSelectionHaptic } from "@/shared/ui/haptics";

export interface ListedFoods {
  /** The food is on the shopping list and not yet ticked. */
  isListed(food: FoodScore): boolean;
  /** Adds the food to the shopping list, or removes it and offers Undo. */
  toggleFood(food: FoodScore): void;
}

export function useListedFoods(guide: FoodGuide): ListedFoods {
  const items = useShoppingList().data;
  const { addFood } = useAddToShoppingList();
  const { deleteItems } = useItemActions();
  return useMemo(() => {
    const untickedList = new LocalList((items ?? []).filter(({ checked }) => !checked));
    const findItems = (food: FoodScore): ShoppingItem[] =>
      untickedList.findDuplicates(describeFood(food, guide));
    return {
      isListed: (food) => findItems(food).length > 0,
      toggleFood(food) {
        const listedItems = findItems(food);
        playSelectionHaptic();
        if (listedItems.length > 0) deleteItems(listedItems);
        else addFood(food);
      },
    };
  }, [items, guide, addFood, deleteItems]);
}
