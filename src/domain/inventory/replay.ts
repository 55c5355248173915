import { addQuantities, roundAmount, toDecimal } from '@/lib/decimal';
import { calculateWeightedAverage } from '@/lib/weighted-average';

import type { StockMovement } from './schema';

interface StockLevel {
  onHand: number;
  avgUnitCost: number;
}

/** A movement with its derived fields, and the stock level after it. */
export interface ReplayEntry extends StockLevel {
  movement: StockMovement;
  /** True for the use and the reversal of a cancelled batch. */
  isSkipped: boolean;
}

const EMPTY_STOCK: StockLevel = { onHand: 0, avgUnitCost: 0 };

function calculateAverage(level: StockLevel, purchase: StockMovement): number {
  return calculateWeightedAverage(
    Math.max(level.onHand, 0),
    level.avgUnitCost,
    purchase.quantity,
    purchase.totalCost ?? 0,
  );
}

export function calculatePurchaseUnitCost(purchase: StockMovement): number {
  return calculateAverage(EMPTY_STOCK, purchase);
}

/** Derives a count's signed quantity and a negative adjustment's value from the preceding level. */
function deriveAdjustment(level: StockLevel, adjustment: StockMovement): StockMovement {
  const { totalCost: storedCost, ...fields } = adjustment;
  const quantity =
    fields.countedQuantity === undefined
      ? fields.quantity
      : addQuantities(fields.countedQuantity, -level.onHand);
  const totalCost =
    quantity < 0 ? roundAmount(toDecimal(level.avgUnitCost).times(-quantity)) : undefined;
  if (quantity === fields.quantity && totalCost === storedCost) return adjustment;
  return totalCost === undefined ? { ...fields, quantity } : { ...fields, quantity, totalCost };
}

/**
 * Defines `onHand` and `avgUnitCost`: the moving weighted average over one material's movements in
 * entry order. `openingLevel` continues an earlier replay.
 */
export function replayMovements(
  movements: readonly StockMovement[],
  openingLevel = EMPTY_STOCK,
): StockLevel & { entries: ReplayEntry[] } {
  const cancelledBatchIds = new Set(
    movements.filter(({ type }) => type === 'batch_reversal').map(({ batchId }) => batchId),
  );
  let level = openingLevel;
  const entries = movements.map((stored) => {
    const movement = stored.type === 'adjustment' ? deriveAdjustment(level, stored) : stored;
    const isSkipped = cancelledBatchIds.has(movement.batchId);
    const entry = {
      movement,
      isSkipped,
      onHand: isSkipped ? level.onHand : addQuantities(level.onHand, movement.quantity),
      avgUnitCost:
        movement.type === 'purchase' ? calculateAverage(level, movement) : level.avgUnitCost,
    };
    level = entry;
    return entry;
  });
  return { onHand: level.onHand, avgUnitCost: level.avgUnitCost, entries };
}
