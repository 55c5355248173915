// What a change to the tables means for the ledger, for editors to show before or after saving.
import { selectChangedItems } from '@/lib/collections';

import { listHistoryChanges } from '../ledger/stock-history';
import { isProduced, type ProducedBatch } from '../schemas/batch';
import type { StockChange } from '../schemas/device';
import type { StockMovement } from '../schemas/movement';
import { indexById } from '../schemas/rows';
import type { RecordTables, TableChange } from '../schemas/tables';

/** A batch with its new costs, and the ones that it had. */
export interface CostChange {
  batch: ProducedBatch;
  previous: Pick<ProducedBatch, 'totalCost' | 'unitCost'>;
}

export function listRepricedBatches(change: TableChange): CostChange[] {
  return selectChangedItems(change.previous.batches, change.next.batches).flatMap((batch) => {
    const previous = indexById(change.previous.batches).get(batch.id);
    const isRepriced =
      previous &&
      isProduced(previous) &&
      isProduced(batch) &&
      batch.recipeSnapshot &&
      batch.totalCost !== previous.totalCost;
    return isRepriced ? { batch, previous } : [];
  });
}

/** Lists, per material, the later count or opening stock that keeps a change from reaching today's stock. */
export function listAbsorbingCounts({ previous, next }: TableChange): StockMovement[] {
  return listHistoryChanges(previous, next).flatMap(({ previousEntries, nextEntries }) => {
    const quantities = new Map(previousEntries.map((entry) => [entry.movement, entry.quantity]));
    return (
      nextEntries.find(
        ({ movement, quantity }) => (quantities.get(movement) ?? quantity) !== quantity,
      )?.movement ?? []
    );
  });
}

export function listStockChanges(previous: RecordTables, next: RecordTables): StockChange[] {
  return selectChangedItems(previous.materials, next.materials).flatMap(({ id, onHand }) => {
    const previousOnHand = indexById(previous.materials).get(id)?.onHand ?? 0;
    return onHand === previousOnHand ? [] : { materialId: id, previousOnHand, onHand };
  });
}
