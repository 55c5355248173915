import { groupByKey, sortByKey, sumBy } from '@/lib/collections';
import { roundQuantity } from '@/lib/decimal';
import { splitWords } from '@/lib/text-search';

import type { Command } from '../../commands/command';
import { sortInLedgerOrder } from '../../ledger/stock-history';
import type { ProductMatch, SalesSource } from '../../schemas/import';
import type { Recipe } from '../../schemas/recipe';
import { upsertRows } from '../../schemas/rows';
import type { RecordTables } from '../../schemas/tables';
import type { SalesFile } from './types';

export type MatchChoice = Pick<ProductMatch, 'recipeId' | 'candlesPerItem'>;

export interface SourceProduct {
  productKey: string;
  name: string;
  qty: number;
  match: MatchChoice | undefined;
  /** False for a suggestion, which the maker has not seen yet. */
  isConfirmed: boolean;
}

const MIN_SIMILARITY = 0.6;
const NON_CANDLE_PATTERN = /^custom amount$|gift (card|wrap)/i;

/**
 * Returns a function that lists the recipes whose first word is in a name, most similar first. Similarity
 * is the share of the recipe's words in the name, in which a word of many recipes weighs little.
 */
export function createRecipeRanker(recipes: readonly Recipe[]) {
  const entries = recipes.map((recipe) => ({
    recipe,
    words: [...new Set(splitWords(recipe.name))],
  }));
  const occurrences = groupByKey(
    entries.flatMap(({ words }) => words),
    (word) => word,
  );
  const sumWeights = (words: readonly string[]) =>
    sumBy(words, (word) => 1 / (occurrences.get(word)?.length ?? 1));
  const byFirstWord = groupByKey(entries, ({ words }) => words[0]);
  return function rankRecipes(name: string) {
    const nameWords = new Set(splitWords(name));
    const ranked = [...nameWords]
      .flatMap((word) => byFirstWord.get(word) ?? [])
      .map(({ recipe, words }) => {
        const missing = words.filter((word) => !nameWords.has(word));
        const similarity = 1 - sumWeights(missing) / sumWeights(words);
        const isOtherSize = /\d/.test(name) && missing.some((word) => /\d/.test(word));
        // Among complete matches the longer name wins.
        return {
          recipe,
          score: missing.length === 0 ? words.length : similarity / (isOtherSize ? 2 : 1),
        };
      });
    return sortByKey(ranked, ({ score }) => -score);
  };
}

function indexProductMatches(tables: RecordTables, source: SalesSource) {
  return new Map(
    tables.productMatches
      .filter((match) => match.source === source)
      .map((match) => [match.productKey, match]),
  );
}

/** Lists a file's products, best seller first, each with its remembered or suggested match. */
export function listSourceProducts(
  tables: RecordTables,
  { source, orders }: SalesFile,
): SourceProduct[] {
  const remembered = indexProductMatches(tables, source);
  const rankRecipes = createRecipeRanker(tables.recipes);
  function suggestMatch(name: string): MatchChoice | undefined {
    if (NON_CANDLE_PATTERN.test(name)) return { candlesPerItem: 1 };
    const [best, second] = rankRecipes(name);
    const pack = /\b(?:set|pack|box) of ([1-9]\d?)\b|\b([1-9]\d?)[ -]?pack\b/i.exec(name);
    return best && best.score >= MIN_SIMILARITY && best.score !== second?.score
      ? { recipeId: best.recipe.id, candlesPerItem: Number(pack?.[1] ?? pack?.[2] ?? 1) }
      : undefined;
  }
  const groups = groupByKey(
    sortInLedgerOrder(orders).flatMap(({ items }) => items),
    ({ productKey }) => productKey,
  );
  const products = Array.from(groups, ([productKey, items]) => {
    const name = items.at(-1)?.name ?? '';
    return {
      productKey,
      name,
      qty: roundQuantity(sumBy(items, ({ qty }) => qty)),
      match: remembered.get(productKey) ?? suggestMatch(name),
      isConfirmed: remembered.has(productKey),
    };
  });
  return sortByKey(products, ({ qty }) => -qty);
}

export const saveProductMatches: Command<{
  source: SalesSource;
  products: readonly SourceProduct[];
}> = (tables, { source, products }, { generateId }) => {
  const remembered = indexProductMatches(tables, source);
  const changed = products.flatMap(({ productKey, match }) => {
    const stored = remembered.get(productKey);
    if (
      !match ||
      (stored &&
        stored.recipeId === match.recipeId &&
        stored.candlesPerItem === match.candlesPerItem)
    )
      return [];
    return { ...match, id: stored?.id ?? generateId(), source, productKey };
  });
  return upsertRows(tables, 'productMatches', changed);
};
