import { sortByKey, sumBy } from '@/lib/collections';
import type { MinorUnits } from '@/lib/decimal';

import type { Batch } from '../schemas/batch';
import { getRow } from '../schemas/rows';
import type { Sale, SaleLine } from '../schemas/sale';
import type { RecordTables } from '../schemas/tables';

export interface SellableBatch {
  batch: Batch;
  availableCount: number;
}

export function countBatchUnits(
  lines: readonly Pick<SaleLine, 'batchId' | 'qty'>[],
  batchId: string,
): number {
  return sumBy(lines, (line) => (line.batchId === batchId ? line.qty : 0));
}

export function calculateRevenue(
  lines: readonly Pick<SaleLine, 'qty' | 'unitPrice'>[],
): MinorUnits {
  return sumBy(lines, (line) => line.qty * line.unitPrice);
}

/** Lists batches with units to sell, oldest first. The units of `editedSale` count as available. */
export function listSellableBatches(tables: RecordTables, editedSale?: Sale): SellableBatch[] {
  const sellable = tables.batches
    .map((batch) => ({
      batch,
      availableCount: batch.unitsRemaining + countBatchUnits(editedSale?.lines ?? [], batch.id),
    }))
    .filter(({ availableCount }) => availableCount > 0);
  return sortByKey(sellable, ({ batch }) => batch.pourDate);
}

/** Returns the recipe's default price, else its most recently entered sale price. */
export function findPrefillPrice(tables: RecordTables, recipeId: string): MinorUnits | undefined {
  const isRecipeLine = (line: SaleLine) =>
    getRow(tables, 'batches', line.batchId).recipeId === recipeId;
  return (
    getRow(tables, 'recipes', recipeId).defaultPrice ??
    tables.sales.findLast((sale) => sale.lines.some(isRecipeLine))?.lines.find(isRecipeLine)
      ?.unitPrice
  );
}
