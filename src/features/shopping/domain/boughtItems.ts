import { LocalList } from "./localList";
import { formatQuantities, type Quantity } from "./quantities";
import type { ShoppingChange, ShoppingItem } from "./shoppingItem";

/** Compares the totals as displayed, which ignores their order and floating-point error. */
function isSameAmount(listed: Quantity[] | undefined, added: Quantity[]): boolean {
  return listed !== undefined && formatQuantities({ listed }) === formatQuantities({ added });
}

function isBought(item: ShoppingItem | undefined, change: ShoppingChange): boolean {
  if (!item?.checked) return false;
  return Object.entries(change.quantities ?? {})
    .filter(([, amounts]) => amounts.length > 0)
    .every(([source, amounts]) => isSameAmount(item.quantities[source], amounts));
}

/** Omits each change that would untick an item only to give it the same amounts from its sources. */
export function omitBoughtItemChanges(
  items: ShoppingItem[],
  changes: ShoppingChange[],
): ShoppingChange[] {
  const list = new LocalList(items);
  return changes.filter((change) => !isBought(list.findItem(change.id), change));
}
