import { FOOD_GROUPS } from "@/features/foods/domain/labels";
import type { FoodGroup } from "@/features/foods/domain/types";

import type { FoodEntry } from "./foodEntries";

export type FoodListItem =
  | { type: "heading"; key: string; group: FoodGroup; count: number }
  | { type: "food"; key: string; entry: FoodEntry; isFirst: boolean; isLast: boolean };

export function selectGroup(entries: FoodEntry[], group: FoodGroup): FoodEntry[] {
  return entries.filter((entry) => entry.group === group);
}

export function buildFoodItems(entries: FoodEntry[]): FoodListItem[] {
  return entries.map((entry, index) => ({
    type: "food",
    key: `food-${entry.food.foodId}`,
    entry,
    isFirst: index === 0,
    isLast: index === entries.length - 1,
  }));
}

/** Puts search results under group headings. The group of the closest match comes first. */
export function buildSearchItems(results: FoodEntry[]): FoodListItem[] {
  const groups = new Set([...results.slice(0, 1).map(({ group }) => group), ...FOOD_GROUPS]);
  return [...groups].flatMap((group): FoodListItem[] => {
    const entries = selectGroup(results, group);
    if (entries.length === 0) return [];
    return [
      { type: "heading", key: `heading-${group}`, group, count: entries.length },
      ...buildFoodItems(entries),
    ];
  });
}
