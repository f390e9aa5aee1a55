import type { ShoppingItem } from "@/features/shopping/domain/shoppingItem";

/** An unticked item in "Other" whose id is its text. */
export function buildShoppingItem(
  text: string,
  overrides: Partial<ShoppingItem> = {},
): ShoppingItem {
  return {
    id: text,
    text,
    foodId: null,
    category: "Other",
    checked: false,
    quantities: {},
    aliasIds: [],
    createdAt: "2027-01-01T10:00:00Z",
    ...overrides,
  };
}

export function getTicksByText(items: ShoppingItem[]): Record<string, boolean> {
  return Object.fromEntries(items.map(({ text, checked }) => [text, checked]));
}
