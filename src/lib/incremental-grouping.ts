import { countCommonPrefix, groupByKey } from './collections';
import { memoizeByIdentity } from './memoize';

/**
 * Returns a memoized `groupByKey` for the versions of an immutable array. A change near the end
 * regroups only the items from there on, and the groups that it misses keep their identity.
 */
export function memoizeGrouping<Item extends object, Key>(getKey: (item: Item) => Key) {
  type Groups = ReadonlyMap<Key, readonly Item[]>;
  /** Keyed by the first item, so that a discarded array is released. */
  const latestVersions = new WeakMap<Item, readonly Item[]>();

  function replaceSuffix(groups: Groups, removed: Item[], added: Item[]): Groups {
    const next = new Map(groups);
    for (const [key, { length }] of groupByKey(removed, getKey)) {
      const kept = next.get(key)?.slice(0, -length) ?? [];
      if (kept.length > 0) next.set(key, kept);
      else next.delete(key);
    }
    for (const [key, group] of groupByKey(added, getKey))
      next.set(key, next.get(key)?.concat(group) ?? group);
    return next;
  }

  const getGroups = memoizeByIdentity((items: readonly Item[]): Groups => {
    const [firstItem] = items;
    if (!firstItem) return new Map();
    const latest = latestVersions.get(firstItem) ?? [];
    latestVersions.set(firstItem, items);
    const startIndex = countCommonPrefix(latest, items);
    return startIndex > latest.length / 2
      ? replaceSuffix(getGroups(latest), latest.slice(startIndex), items.slice(startIndex))
      : groupByKey(items, getKey);
  });
  return getGroups;
}
