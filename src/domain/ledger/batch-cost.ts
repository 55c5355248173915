import type { MinorUnits } from '@/lib/decimal';
import { memoizeGrouping } from '@/lib/incremental-grouping';
import { calculateTotalValue } from '@/lib/unit-cost';

import { isProduced, type Batch, type RecipeSnapshot } from '../schemas/batch';
import type { BatchMovement, StockMovement } from '../schemas/movement';
import { mapRows } from '../schemas/rows';
import type { RecordTables } from '../schemas/tables';
import type { ReplayEntry } from './replay';
import type { HistoryChange } from './stock-history';

/** Maps a material id to its unit cost; `undefined` for a material without a purchase. */
type UnitCosts = Map<string, number | undefined>;

const groupByBatch = memoizeGrouping((movement: StockMovement) =>
  'batchId' in movement ? movement.batchId : undefined,
);

export function listBatchUses(tables: RecordTables, batchId: string): readonly BatchMovement[] {
  const movements = groupByBatch(tables.movements).get(batchId) ?? [];
  return movements.filter((movement): movement is BatchMovement => movement.type === 'batch_use');
}

export function calculateBatchUnitCost(totalCost: MinorUnits, count: number): MinorUnits {
  return Math.floor(totalCost / count) + Number(2 * (totalCost % count) >= count);
}

function getEntryUnitCost({ isPriced, avgUnitCost }: ReplayEntry): number | undefined {
  return isPriced ? avgUnitCost : undefined;
}

/** Collects, per batch id, the lines that are new or whose position has another average. */
function collectRepricedLines(historyChanges: readonly HistoryChange[]): Map<string, UnitCosts> {
  const linesByBatchId = new Map<string, UnitCosts>();
  for (const { materialId, previousEntries, nextEntries } of historyChanges) {
    const previousByMovement = new Map(previousEntries.map((entry) => [entry.movement, entry]));
    for (const entry of nextEntries) {
      const { movement } = entry;
      if (movement.type !== 'batch_use' || entry.isSkipped) continue;
      const previous = previousByMovement.get(movement);
      const unitCost = getEntryUnitCost(entry);
      if (previous && getEntryUnitCost(previous) === unitCost) continue;
      const lines: UnitCosts = linesByBatchId.get(movement.batchId) ?? new Map();
      linesByBatchId.set(movement.batchId, lines.set(materialId, unitCost));
    }
  }
  return linesByBatchId;
}

/** Returns the batches with the affected lines repriced. Other lines keep their stored price. */
export function repriceBatches(
  tables: RecordTables,
  historyChanges: readonly HistoryChange[],
): readonly Batch[] {
  const repricedLines = collectRepricedLines(historyChanges);
  if (repricedLines.size === 0) return tables.batches;
  return mapRows(tables.batches, (batch) => {
    const unitCosts = repricedLines.get(batch.id);
    if (!unitCosts || !isProduced(batch) || !batch.recipeSnapshot) return batch;
    const rates = batch.recipeSnapshot.rates.map((rate) => {
      const { materialId } = rate;
      if (!unitCosts.has(materialId)) return rate;
      const unitCost = unitCosts.get(materialId);
      return unitCost === undefined ? { materialId } : { materialId, unitCost };
    });
    const totalCost = calculateTotalValue(priceBatchUses(listBatchUses(tables, batch.id), rates));
    return {
      ...batch,
      recipeSnapshot: { ...batch.recipeSnapshot, rates },
      totalCost,
      unitCost: calculateBatchUnitCost(totalCost, batch.actualCount),
    };
  });
}

/** Pairs each rate with the quantity of its use. */
export function priceBatchUses(uses: readonly BatchMovement[], rates: RecipeSnapshot['rates']) {
  return rates.map(({ materialId, unitCost = 0 }) => ({
    materialId,
    quantity: Math.abs(uses.find((use) => use.materialId === materialId)?.quantity ?? 0),
    unitCost,
  }));
}
