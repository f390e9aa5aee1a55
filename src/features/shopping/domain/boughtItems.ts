import { LocalList } from "./localList";
import { formatQuantities, type Quantity } from "./quantities";
import type { ShoppingChange, ShoppingItem } from "./shoppingItem";

/** Compares the totals as displayed, which ignores their order and floating-point error. */
function isSameAmount(listed: Quantity[] | undefined, added: Quantity[]): boolean {
  return listed !== undefined && formatQuantities({ listed }) === formatQuantities({ added });
}

function isBought(item: ShoppingItem | undefined, change: ShoppingChange, since: Date): boolean {
  if (!item?.checked || new Date(item.createdAt) < since) return false;
  return Object.entries(change.quantities ?? {})
    .filter(([, amounts]) => amounts.length > 0)
    .every(([source, amounts]) => isSameAmount(item.quantities[source], amounts));
}

/**
 * Omits each change that would untick an item only to give it the same amounts from its sources.
 * An item created before `since` counts as used up, so it is needed again.
 */
export function omitBoughtItemChanges(
  items: ShoppingItem[],
  changes: ShoppingChange[],
  since: Date,
): ShoppingChange[] {
  const list = new LocalList(items);
  return changes.filter((change) => !isBought(list.findItem(change.id), change, since));
}
