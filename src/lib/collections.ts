export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  let total = 0;
  for (let index = 0; index < items.length; index += 1) total += getValue(items[index] as Item);
  return total;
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
  const source = Array.from(items);
  const keys = source.map((item) => getKey(item));
  if (keys.every((key, index) => (keys[index - 1] ?? key) <= key)) return source;
  return source
    .map((item, index) => ({ item, index, key: keys[index] ?? '' }))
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

export function countCommonPrefix<Item>(left: readonly Item[], right: readonly Item[]): number {
  const maxLength = Math.min(left.length, right.length);
  let length = left === right ? maxLength : 0;
  while (length < maxLength && left[length] === right[length]) length += 1;
  return length;
}

/** Returns the part of each array between their common prefix and suffix, which covers reordering. */
export function sliceChangedRange<Item>(previous: readonly Item[], next: readonly Item[]) {
  const startIndex = countCommonPrefix(previous, next);
  let [previousEnd, nextEnd] = [previous.length, next.length];
  while (
    previousEnd > startIndex &&
    nextEnd > startIndex &&
    previous[previousEnd - 1] === next[nextEnd - 1]
  ) {
    previousEnd -= 1;
    nextEnd -= 1;
  }
  return {
    removed: previous.slice(startIndex, previousEnd),
    added: next.slice(startIndex, nextEnd),
  };
}

/**
 * Returns a superset of the items of `next` that are not in `previous`. Compares by identity at the
 * same index, and at the index that an insertion or removal implies.
 */
export function selectChangedItems<Item>(previous: readonly Item[], next: readonly Item[]): Item[] {
  const { removed, added } = sliceChangedRange(previous, next);
  const offset = removed.length - added.length;
  return added.filter((item, index) => item !== removed[index] && item !== removed[index + offset]);
}

export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}
