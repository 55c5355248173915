import { stringify } from 'safe-stable-stringify';

import { countCommonPrefix } from './collections';

/** Returns `undefined`, which no JSON text encodes, when `text` is malformed. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/**
 * Returns the JSON text of `next`. When an array changes only near its end, as after a new sale, the
 * text of its unchanged items is taken from `previousText` instead of being serialized again.
 */
export function stringifyUpdate(
  next: unknown,
  previous: unknown,
  previousText: string | undefined,
): string {
  if (previousText === undefined) return JSON.stringify(next);
  if (next === previous) return previousText;
  if (!Array.isArray(next) || !Array.isArray(previous)) return JSON.stringify(next);
  const prefixLength = countCommonPrefix(previous, next);
  if (2 * prefixLength <= previous.length) return JSON.stringify(next);
  const stringifySuffix = (items: unknown[]) =>
    items.length > prefixLength ? `,${JSON.stringify(items.slice(prefixLength)).slice(1)}` : ']';
  const previousSuffix = stringifySuffix(previous);
  return previousText.endsWith(previousSuffix)
    ? previousText.slice(0, -previousSuffix.length) + stringifySuffix(next)
    : JSON.stringify(next);
}

/** Compares two JSON values, ignoring key order and undefined properties. */
export function isJsonEqual(left: unknown, right: unknown): boolean {
  return stringify(left) === stringify(right);
}
