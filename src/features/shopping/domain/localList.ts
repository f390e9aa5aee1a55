import { mergeQuantities } from "./quantities";
import {
  getDuplicateKeys,
  type ItemContent,
  type ShoppingChange,
  type ShoppingItem,
} from "./shoppingItem";

function getKeys(item: ShoppingItem): string[] {
  return [...[item.id, ...item.aliasIds].map((id) => `id:${id}`), ...getDuplicateKeys(item)];
}

/**
 * Predicts the server's list after this device's changes. Each change wins here; only the server
 * knows whether another device edited the item later.
 */
export class LocalList {
  private readonly items = new Set<ShoppingItem>();
  private readonly itemsByKey = new Map<string, ShoppingItem>();

  constructor(items: ShoppingItem[]) {
    for (const item of items) this.addItem(item);
  }

  getItems(): ShoppingItem[] {
    return [...this.items];
  }

  /** Finds an item by its own id, or by that of a duplicate that was merged into it. */
  findItem(id: string): ShoppingItem | undefined {
    return this.itemsByKey.get(`id:${id}`);
  }

  findDuplicates(content: ItemContent): ShoppingItem[] {
    return [...new Set(getDuplicateKeys(content).flatMap((key) => this.itemsByKey.get(key) ?? []))];
  }

  applyChange(change: ShoppingChange): void {
    const previous = this.findItem(change.id);
    if (previous) this.removeItem(previous);
    if (change.deleted) return;

    let item: ShoppingItem = {
      id: previous?.id ?? change.id,
      text: change.text,
      foodId: change.foodId,
      category: change.category,
      checked: change.checked,
      quantities: mergeQuantities(previous?.quantities ?? {}, change.quantities ?? {}),
      aliasIds: previous?.aliasIds ?? [],
      createdAt: previous?.createdAt ?? change.updatedAt,
    };
    for (const duplicate of this.findDuplicates(item)) {
      this.removeItem(duplicate);
      item = {
        ...item,
        id: duplicate.id,
        foodId: item.foodId ?? duplicate.foodId,
        quantities: mergeQuantities(duplicate.quantities, item.quantities),
        aliasIds: [...duplicate.aliasIds, ...item.aliasIds, item.id],
        createdAt: duplicate.createdAt,
      };
    }
    this.addItem(item);
  }

  private addItem(item: ShoppingItem): void {
    this.items.add(item);
    for (const key of getKeys(item)) this.itemsByKey.set(key, item);
  }

  private removeItem(item: ShoppingItem): void {
    this.items.delete(item);
    for (const key of getKeys(item)) this.itemsByKey.delete(key);
  }
}

export function applyChanges(items: ShoppingItem[], changes: ShoppingChange[]): ShoppingItem[] {
  if (changes.length === 0) return items;
  const list = new LocalList(items);
  for (const change of changes) list.applyChange(change);
  return list.getItems();
}
