import type { IsoDate } from '@/lib/calendar';
import { groupByKey } from '@/lib/collections';
import { memoizeByIdentity } from '@/lib/memoize';

import { getCureDate } from '../ledger/cure-reminders';
import type { Batch } from '../schemas/batch';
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
export function getCandleStock(tables: RecordTables, recipeId: string, today: IsoDate) {
  const stock = { ready: 0, curing: 0, planned: 0 };
  for (const batch of listOpenBatches(tables, recipeId)) {
    if (batch.status === 'planned') stock.planned += batch.plannedCount;
    else if (batch.status === 'poured' && getCureDate(batch) > today)
      stock.curing += batch.unitsRemaining;
    else stock.ready += batch.unitsRemaining;
  }
  return stock;
}
