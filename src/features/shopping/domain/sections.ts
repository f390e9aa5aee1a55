import { FOOD_CATEGORIES } from "@/features/foods/domain/labels";

import { formatQuantities } from "./quantities";
import { getTextKey, OTHER_CATEGORY, type ShoppingItem } from "./shoppingItem";

export interface Section {
  category: string;
  items: ShoppingItem[];
}

/** Sorts by text alone, so that a row stays where it is when it is ticked or synced. */
function sortByText(items: ShoppingItem[]): ShoppingItem[] {
  return items
    .map((item) => ({ item, key: getTextKey(item.text) }))
    .sort((first, second) => (first.key < second.key ? -1 : 1))
    .map(({ item }) => item);
}

/** The reference's categories come first, then any that only the lab uses, then "Other". */
export function groupByCategory(items: ShoppingItem[]): Section[] {
  const categories = new Set([...FOOD_CATEGORIES, ...items.map((item) => item.category).sort()]);
  categories.delete(OTHER_CATEGORY);
  return [...categories, OTHER_CATEGORY]
    .map((category) => ({
      category,
      items: sortByText(items.filter((item) => item.category === category)),
    }))
    .filter((section) => section.items.length > 0);
}

function formatLine({ text, checked, quantities }: ShoppingItem): string {
  const amounts = formatQuantities(quantities);
  return `${checked ? "☑" : "☐"} ${text}${amounts && ` (${amounts})`}`;
}

export function formatListText(items: ShoppingItem[]): string {
  return groupByCategory(items)
    .map((section) => [section.category, ...section.items.map(formatLine)].join("\n"))
    .join("\n\n");
}
