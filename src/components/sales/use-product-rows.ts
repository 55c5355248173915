import { useMemo, useState } from 'react';

import {
  countRecentSales,
  indexById,
  isProduced,
  listOpenBatches,
  listStockedRecipes,
  type Recipe,
} from '@/domain';
import { useToday } from '@/hooks/use-current-time';
import { useTables } from '@/hooks/use-tables';
import { groupByKey, sortByKey } from '@/lib/collections';
import { filterByQuery } from '@/lib/text-search';

import type { SaleEntry } from './sale-form';

export interface ProductRowData {
  key: string;
  recipe: Recipe;
}

/**
 * Lists a row per product, and one per further price of it. The order is fixed at mount: products in
 * the sale, then those in stock, each by candles sold recently.
 */
export function useProductRows(
  entries: readonly SaleEntry[],
  query: string,
): readonly ProductRowData[] {
  const tables = useTables();
  const today = useToday();
  const [recipeIds] = useState(() => {
    const soldCounts = countRecentSales(tables, today);
    const bySales = sortByKey(
      listStockedRecipes(tables).map(({ id }) => id),
      (id) => -(soldCounts.get(id) ?? 0),
    );
    const inStock = bySales.filter((id) => listOpenBatches(tables, id).some(isProduced));
    return [...new Set([...entries.map(({ recipeId }) => recipeId), ...inStock, ...bySales])];
  });
  const extraKeys = JSON.stringify(
    entries
      .filter(({ key, recipeId }) => key !== recipeId)
      .map(({ key, recipeId }) => ({ key, recipeId })),
  );
  const { recipes } = tables;

  return useMemo(() => {
    const extras = groupByKey<SaleEntry, string>(JSON.parse(extraKeys), ({ recipeId }) => recipeId);
    const rows = recipeIds
      .flatMap((id) => indexById(recipes).get(id) ?? [])
      .flatMap((recipe) =>
        [{ key: recipe.id }, ...(extras.get(recipe.id) ?? [])].map(({ key }) => ({ key, recipe })),
      );
    return filterByQuery(rows, query, ({ recipe }) => recipe.name);
  }, [recipeIds, recipes, extraKeys, query]);
}
