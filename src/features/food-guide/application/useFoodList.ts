import { useMemo } from "react";

import type { FoodGuide } from "@/features/foods/domain/foodGuide";
import { createFoodSearch } from "@/features/foods/domain/foodSearch";
import type { FoodGroup } from "@/features/foods/domain/types";

import { type FoodEntry, listCategories, listFoodEntries } from "../domain/foodEntries";
import {
  buildFoodItems,
  buildSearchItems,
  type FoodListItem,
  selectGroup,
} from "../domain/listItems";

export interface FoodFilter {
  /** While it is not blank, `group` does not apply. */
  searchText: string;
  group: FoodGroup;
  category: string | null;
}

export interface FoodList {
  items: FoodListItem[];
  categories: string[];
  /** The foods of every group that match the search and the category. */
  matches: FoodEntry[];
  /** How many matches of the search the category filter hides. */
  hiddenCount: number;
  isSearching: boolean;
}

export function useFoodList(
  guide: FoodGuide,
  { searchText, group, category }: FoodFilter,
): FoodList {
  const entries = useMemo(() => listFoodEntries(guide), [guide]);
  const searchFoods = useMemo(() => createFoodSearch(entries), [entries]);
  return useMemo(() => {
    const isSearching = searchText.trim() !== "";
    const results = isSearching ? searchFoods(searchText) : entries;
    const matches = results.filter((entry) => category === null || entry.category === category);
    return {
      items: isSearching ? buildSearchItems(matches) : buildFoodItems(selectGroup(matches, group)),
      categories: listCategories(entries),
      matches,
      hiddenCount: results.length - matches.length,
      isSearching,
    };
  }, [entries, searchFoods, searchText, group, category]);
}
