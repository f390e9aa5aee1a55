import type { Addition } from "./additions";
import { buildSourceRemoval } from "./quantities";
import { buildEdit, getDuplicateKeys, type ItemEdit, type ShoppingItem } from "./shoppingItem";

/**
 * Takes `sources` off the unticked items that `additions` no longer includes, as after a swap or
 * a replaced meal. An item that no other source needs is deleted, and the user is a source too.
 */
export function buildStaleItemEdits(
  items: ShoppingItem[],
  sources: string[],
  additions: Addition[],
): ItemEdit[] {
  const addedKeys = new Set(additions.flatMap(getDuplicateKeys));
  return items
    .filter((item) => !item.checked && !getDuplicateKeys(item).some((key) => addedKeys.has(key)))
    .flatMap((item) => {
      const itemSources = Object.keys(item.quantities);
      const staleSources = itemSources.filter((source) => sources.includes(source));
      if (staleSources.length === 0) return [];
      return buildEdit(item, {
        deleted: staleSources.length === itemSources.length,
        quantities: buildSourceRemoval(staleSources),
      });
    });
}
