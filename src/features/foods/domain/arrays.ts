/** For the short lists of one ingredient, this is much faster than a Set on Hermes. */
export function addDistinct<Item>(items: Item[], item: Item): void {
  if (!items.includes(item)) items.push(item);
}
