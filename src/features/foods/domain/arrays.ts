// On Hermes a `push` costs as much as several array literals, and a Set more. Most lists of one
// ingredient have at most one item, so these functions return an argument or a literal if they can.

export function appendDistinct<Item>(items: readonly Item[], item: Item): readonly Item[] {
  if (items.length === 0) return [item];
  return items.includes(item) ? items : [...items, item];
}

/** Neither list has duplicates. */
export function mergeDistinct<Item>(
  first: readonly Item[],
  second: readonly Item[],
): readonly Item[] {
  if (first.length === 0) return second;
  let merged = first;
  for (const item of second) merged = appendDistinct(merged, item);
  return merged;
}

export function addToGroup<Key, Item>(groups: Map<Key, Item[]>, key: Key, item: Item): void {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}
