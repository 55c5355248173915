import { memoizeByIdentity, memoizeByValue } from './memoize';

const nameCollator = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' });

function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase();
}

/**
 * Keeps the items whose text contains every word of `query`, ignoring case and accents. Text given in
 * parts is faster where items share them.
 */
export function filterByQuery<Item>(
  items: readonly Item[],
  query: string,
  getText: (item: Item) => string | readonly (string | undefined)[],
): readonly Item[] {
  const words = normalizeText(query).split(/\s+/).filter(Boolean);
  return words.reduce((matches, word) => {
    const hasWord = memoizeByValue((text: string) => normalizeText(text).includes(word));
    const isMatch = (text: string | undefined) => text !== undefined && hasWord(text);
    return matches.filter((item) => {
      const text = getText(item);
      return typeof text === 'string' ? hasWord(text) : text.some(isMatch);
    });
  }, items);
}

export const sortByName = memoizeByIdentity(
  <Item extends { name: string }>(items: readonly Item[]): readonly Item[] =>
    [...items].sort((left, right) => nameCollator.compare(left.name, right.name)),
);

/** Splits text into lower-case words and numbers without accents: "8oz Crème" is 8, oz, creme. */
export function splitWords(text: string): string[] {
  return normalizeText(text).match(/\p{L}+|\d+(?:\.\d+)?/gu) ?? [];
}
