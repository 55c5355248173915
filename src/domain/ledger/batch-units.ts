import { selectChangedItems, sliceChangedRange, sumBy } from '@/lib/collections';

import { isProduced, type Batch } from '../schemas/batch';
import { indexById, mapRows } from '../schemas/rows';
import { countReturnedUnits, type Sale } from '../schemas/sale';
import type { RecordTables } from '../schemas/tables';

export function countWrittenOffUnits(batch: Batch): number {
  return sumBy(batch.writeOffs, (writeOff) => writeOff.quantity);
}

/** Counts the units sold and not returned. */
export function countSoldUnits(batch: Batch): number {
  return isProduced(batch)
    ? batch.actualCount - batch.unitsRemaining - countWrittenOffUnits(batch)
    : 0;
}

/** Returns the change in units sold and not returned, per batch id. */
export function countSoldChanges(
  previous: readonly Sale[],
  next: readonly Sale[],
): Map<string, number> {
  const changes = new Map<string, number>();
  const addUnits = (batchId: string, count: number) =>
    changes.set(batchId, (changes.get(batchId) ?? 0) + count);
  const addSale = (sale: Sale, sign: 1 | -1) => {
    for (const line of sale.lines)
      addUnits(line.batchId, sign * (line.qty - countReturnedUnits(sale, line.id)));
  };
  const { removed, added } = sliceChangedRange(previous, next);
  removed.forEach((sale) => addSale(sale, -1));
  added.forEach((sale) => addSale(sale, 1));
  return changes;
}

/**
 * Returns the batches of `next` with `unitsRemaining` and `status` derived, continuing from those of
 * `previous`. `unitsRemaining` is negative for a batch of which more was sold than made.
 */
export function deriveBatchUnits(previous: RecordTables, next: RecordTables): readonly Batch[] {
  if (next.sales === previous.sales && next.batches === previous.batches) return next.batches;
  const soldChanges = countSoldChanges(previous.sales, next.sales);
  const changedBatches = new Set(selectChangedItems(previous.batches, next.batches));
  return mapRows(next.batches, (batch): Batch => {
    const soldChange = soldChanges.get(batch.id) ?? 0;
    if ((soldChange === 0 && !changedBatches.has(batch)) || !isProduced(batch)) return batch;
    const earlier = indexById(previous.batches).get(batch.id);
    const soldCount = (earlier ? countSoldUnits(earlier) : 0) + soldChange;
    const unitsRemaining = batch.actualCount - soldCount - countWrittenOffUnits(batch);
    const inStockStatus = batch.curedDate ? 'cured' : 'poured';
    const status = unitsRemaining === 0 ? 'sold_out' : inStockStatus;
    const isUnchanged = unitsRemaining === batch.unitsRemaining && status === batch.status;
    return isUnchanged ? batch : { ...batch, unitsRemaining, status };
  });
}
