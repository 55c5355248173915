import { filterByPeriod, shiftDate, type IsoDate } from '@/lib/calendar';
import { groupByKey, sortByKey } from '@/lib/collections';
import { memoizeByIdentity } from '@/lib/memoize';
import { sortByName } from '@/lib/text-search';

import { countSoldChanges } from '../ledger/batch-units';
import { getCureDate } from '../ledger/cure-reminders';
import type { Batch } from '../schemas/batch';
import type { Recipe } from '../schemas/recipe';
import { getRow } from '../schemas/rows';
import type { RecordTables } from '../schemas/tables';

const groupOpenBatches = memoizeByIdentity((batches: readonly Batch[]) =>
  groupByKey(
    batches.filter(({ status, unitsRemaining }) => unitsRemaining > 0 || status === 'planned'),
    (batch) => batch.recipeId,
  ),
);

/** Lists a recipe's batches that are planned or have candles left, in entry order. */
export function listOpenBatches(tables: RecordTables, recipeId: string): readonly Batch[] {
  return groupOpenBatches(tables.batches).get(recipeId) ?? [];
}

/** Candles are ready once they are marked cured or their cure date has come. */
export function isCuring(batch: Batch, today: IsoDate): boolean {
  return batch.status === 'poured' && getCureDate(batch) > today;
}

export function getCandleStock(tables: RecordTables, recipeId: string, today: IsoDate) {
  const stock = { ready: 0, curing: 0, planned: 0 };
  for (const batch of listOpenBatches(tables, recipeId)) {
    if (batch.status === 'planned') stock.planned += batch.plannedCount;
    else if (isCuring(batch, today)) stock.curing += batch.unitsRemaining;
    else stock.ready += batch.unitsRemaining;
  }
  return stock;
}

export const RECENT_SALES_DAYS = 90;

/** Counts the candles sold and not returned in the last 90 days, per recipe id. */
export function countRecentSales(tables: RecordTables, today: IsoDate): Map<string, number> {
  const recentSales = filterByPeriod(tables.sales, {
    startDate: shiftDate(today, 1 - RECENT_SALES_DAYS, 'day'),
    endDate: today,
  });
  const counts = new Map<string, number>();
  for (const [batchId, count] of countSoldChanges([], recentSales)) {
    const { recipeId } = getRow(tables, 'batches', batchId);
    counts.set(recipeId, (counts.get(recipeId) ?? 0) + count);
  }
  return counts;
}

/** Lists the active recipes, and archived ones that still have candles or plans, by name. */
export function listStockedRecipes(tables: RecordTables): Recipe[] {
  return sortByName(tables.recipes).filter(
    ({ id, archived }) => !archived || listOpenBatches(tables, id).length > 0,
  );
}

/** Suggests how many of each active recipe to make to cover `coverDays`, most first. */
export function listProductionSuggestions(tables: RecordTables, today: IsoDate, coverDays: number) {
  const soldCounts = countRecentSales(tables, today);
  const suggestions = sortByName(tables.recipes)
    .filter(({ archived }) => !archived)
    .map((recipe) => {
      const stock = getCandleStock(tables, recipe.id, today);
      const sold = soldCounts.get(recipe.id) ?? 0;
      const demand = Math.ceil((sold * coverDays) / RECENT_SALES_DAYS);
      return {
        recipe,
        ...stock,
        sold,
        suggested: Math.max(demand - stock.ready - stock.curing - stock.planned, 0),
      };
    });
  return sortByKey(suggestions, ({ suggested }) => -suggested);
}
