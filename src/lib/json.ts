import { stringify } from 'safe-stable-stringify';

/** Returns `undefined`, which no JSON text encodes, when `text` is malformed. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/**
 * Returns the JSON text of `next`. When `next` only appends items to the array `previous`, as after
 * a new sale, the text of `previous` is extended instead of serializing every item again.
 */
export function stringifyUpdate(
  next: unknown,
  previous: unknown,
  previousText: string | undefined,
): string {
  if (previousText === undefined) return JSON.stringify(next);
  if (next === previous) return previousText;
  const isAppend =
    Array.isArray(next) &&
    Array.isArray(previous) &&
    previous.length > 0 &&
    next.length > previous.length &&
    previous.every((item, index) => item === next[index]);
  if (!isAppend) return JSON.stringify(next);
  return `${previousText.trimEnd().slice(0, -1)},${JSON.stringify(next.slice(previous.length)).slice(1)}`;
}

/** Compares two JSON values, ignoring key order and undefined properties. */
export function isJsonEqual(left: unknown, right: unknown): boolean {
  return stringify(left) === stringify(right);
}
