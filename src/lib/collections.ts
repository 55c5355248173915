export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}

/** Groups in order of first appearance; each group keeps the order of `items`. */
export function groupByKey<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  items.forEach((item) => {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  });
  return groups;
}

/** Returns a copy in ascending key order. Equal keys keep the order of `items`. */
export function sortByKey<Item>(
  items: Iterable<Item>,
  getKey: (item: Item) => string | number,
): Item[] {
  return Array.from(items, (item, index) => ({ item, index, key: getKey(item) }))
    .sort((left, right) => {
      if (left.key === right.key) return left.index - right.index;
      return left.key < right.key ? -1 : 1;
    })
    .map(({ item }) => item);
}

/** Replaces the item that has `item.id` at its index, or appends `item`. */
export function upsertById<Item extends { id: string }>(
  items: readonly Item[],
  item: Item,
): Item[] {
  const index = items.findLastIndex(({ id }) => id === item.id);
  return items.toSpliced(index < 0 ? items.length : index, 1, item);
}

/**
 * Returns a superset of the items of `next` that are not in `previous`. Compares by identity at the
 * same index, and at the index that an insertion or removal implies.
 */
export function selectChangedItems<Item>(previous: readonly Item[], next: readonly Item[]): Item[] {
  const offset = previous.length - next.length;
  return next.filter(
    (item, index) => item !== previous[index] && item !== previous[index + offset],
  );
}
