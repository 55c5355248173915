import { selectChangedItems } from '@/lib/collections';
import { addQuantities, toDecimal, type MinorUnits } from '@/lib/decimal';
import { memoizeByIdentity } from '@/lib/memoize';

import { getStockHistory } from '../inventory/queries';
import { calculatePurchaseUnitCost, type ReplayEntry } from '../inventory/replay';
import type { StockMovement } from '../inventory/schema';
import { calculatePourCost, findCostOmissions } from '../recipes/costing';
import { getRow, parseRow, updateRows } from '../rows';
import type { Command, RecordTables } from '../tables';
import { getPourSnapshot } from './pour-commands';
import { batchSchema, type Batch, type RecipeSnapshot } from './schema';
import { isProduced } from './status';

/** A batch with the costs that recalculation would give it. */
export interface CostChange {
  batch: Batch;
  totalCost: MinorUnits;
  unitCost: MinorUnits;
}

/** Prices the part of a use that stock did not cover at the unit cost of `nextPurchase`. */
function calculateBlendedUnitCost(
  entry: ReplayEntry,
  nextPurchase: StockMovement | undefined,
): number {
  const usedQuantity = -entry.movement.quantity;
  const uncoveredQuantity = Math.min(-entry.onHand, usedQuantity);
  if (uncoveredQuantity <= 0 || !nextPurchase) return entry.avgUnitCost;
  return toDecimal(entry.avgUnitCost)
    .times(addQuantities(usedQuantity, -uncoveredQuantity))
    .plus(toDecimal(calculatePurchaseUnitCost(nextPurchase)).times(uncoveredQuantity))
    .div(usedQuantity)
    .toNumber();
}

/** Maps each batch id in one material's history to its unit cost; `undefined` without a purchase. */
const priceBatchUses = memoizeByIdentity((history: readonly ReplayEntry[]) => {
  const unitCosts = new Map<string, number | undefined>();
  const purchases = history
    .map(({ movement }) => movement)
    .filter(({ type }) => type === 'purchase');
  let purchaseCount = 0;
  for (const entry of history) {
    const { type, batchId } = entry.movement;
    if (type === 'purchase') purchaseCount += 1;
    if (!batchId || entry.isSkipped) continue;
    const nextPurchase = purchases[purchaseCount];
    unitCosts.set(
      batchId,
      purchaseCount > 0
        ? calculateBlendedUnitCost(entry, nextPurchase)
        : nextPurchase && calculatePurchaseUnitCost(nextPurchase),
    );
  }
  return unitCosts;
});

function repriceBatch(tables: RecordTables, batch: Batch) {
  const frozen = getPourSnapshot(batch);
  const rates = frozen.rates.map((rate) => {
    const unitCosts = priceBatchUses(getStockHistory(tables, rate.materialId));
    return unitCosts.has(batch.id) ? { ...rate, unitCost: unitCosts.get(batch.id) } : rate;
  });
  const recipeSnapshot = { ...frozen, rates };
  return {
    recipeSnapshot,
    ...calculatePourCost(
      recipeSnapshot,
      batch.actualCount ?? batch.plannedCount,
      batch.wasteG ?? 0,
    ),
  };
}

function countUnpricedMaterials(snapshot: RecipeSnapshot | undefined): number {
  return findCostOmissions(snapshot)?.unpricedMaterialIds.length ?? 0;
}

/**
 * Returns `undefined` unless recalculation would change the total or price an omitted material. A
 * free purchase does only the latter.
 */
export function findCostChange(tables: RecordTables, batch: Batch): CostChange | undefined {
  if (!isProduced(batch) || batch.isOpeningStock) return undefined;
  const { totalCost, unitCost, recipeSnapshot } = repriceBatch(tables, batch);
  const resolvesOmission =
    countUnpricedMaterials(recipeSnapshot) < countUnpricedMaterials(batch.recipeSnapshot);
  return totalCost === batch.totalCost && !resolvesOmission
    ? undefined
    : { batch, totalCost, unitCost };
}

/**
 * Lists the cost changes caused by one edit to the stock movements. A difference that
 * predates the edit is omitted, so a declined recalculation is not offered after every purchase.
 */
export function listCostChanges(previous: RecordTables, next: RecordTables): CostChange[] {
  const changedMovements = [
    ...selectChangedItems(previous.movements, next.movements),
    ...selectChangedItems(next.movements, previous.movements),
  ];
  const materialIds = new Set(changedMovements.map((movement) => movement.materialId));
  const affectedBatchIds = new Set<string>();
  for (const materialId of materialIds) {
    const previousCosts = priceBatchUses(getStockHistory(previous, materialId));
    for (const [batchId, unitCost] of priceBatchUses(getStockHistory(next, materialId))) {
      if (unitCost !== previousCosts.get(batchId)) affectedBatchIds.add(batchId);
    }
  }
  return next.batches
    .filter(({ id }) => affectedBatchIds.has(id))
    .flatMap((batch) => findCostChange(next, batch) ?? []);
}

export const recalculateBatchCosts: Command<{ ids: readonly string[] }> = (tables, { ids }) => {
  const results = new Map(
    ids.map((id) => [id, repriceBatch(tables, getRow(tables, 'batches', id))]),
  );
  const next = updateRows(tables, 'batches', (batch) => {
    const result = results.get(batch.id);
    return result ? parseRow(batchSchema, { ...batch, ...result }) : batch;
  });
  return updateRows(next, 'movements', (movement) => {
    const line = results
      .get(movement.batchId ?? '')
      ?.lines.find(({ materialId }) => materialId === movement.materialId);
    return line && line.cost !== movement.totalCost
      ? { ...movement, totalCost: line.cost }
      : movement;
  });
};

export const recalculateBatchCost: Command<{ id: string }> = (tables, { id }, context) =>
  recalculateBatchCosts(tables, { ids: [id] }, context);
