import { allocateAmount } from '@/lib/allocation';
import {
  roundAmount,
  roundQuantity,
  sumDecimals,
  toDecimal,
  type Decimal,
  type MinorUnits,
} from '@/lib/decimal';
import type { Grams } from '@/lib/units';

import type { RecipeSnapshot } from '../batches/schema';
import type { RecordTables } from '../tables';
import {
  calculateExactNeeds,
  calculatePourNeeds,
  createRecipeSnapshot,
  findMaterialRate,
  type MaterialNeed,
} from './needs';
import type { Formula } from './schema';

export interface CostLine extends MaterialNeed {
  cost: MinorUnits;
}

/** What a cost leaves out. */
export interface CostOmissions {
  unpricedMaterialIds: string[];
  isFragranceMissing: boolean;
}

/** Scales exact line costs to integer allocation weights. */
const WEIGHT_SCALE = 1e8;

/** Rounds the total once and allocates it, so that the lines add up to it. */
function priceNeeds(snapshot: RecipeSnapshot, needs: readonly MaterialNeed<Decimal | number>[]) {
  const exactCosts = needs.map(({ materialId, quantity }) =>
    toDecimal(quantity).times(findMaterialRate(snapshot, materialId)?.unitCost ?? 0),
  );
  const totalCost = roundAmount(sumDecimals(exactCosts));
  const costs = allocateAmount(
    totalCost,
    exactCosts.map((cost) => BigInt(cost.times(WEIGHT_SCALE).toFixed(0))),
  );
  const lines: CostLine[] = needs.map(({ materialId, quantity }, index) => ({
    materialId,
    quantity: roundQuantity(quantity),
    cost: costs[index] ?? 0,
  }));
  return { totalCost, lines };
}

/** Returns `undefined` when the snapshot prices everything that the formula consumes. */
export function findCostOmissions(snapshot: RecipeSnapshot | undefined): CostOmissions | undefined {
  if (!snapshot) return undefined;
  const isScented = snapshot.fragranceLoadPct > 0;
  const unpricedMaterialIds = snapshot.rates
    .filter(
      ({ materialId, unitCost }) =>
        unitCost === undefined && (isScented || materialId !== snapshot.fragranceMaterialId),
    )
    .map(({ materialId }) => materialId);
  const isFragranceMissing = isScented && !snapshot.fragranceMaterialId;
  return isFragranceMissing || unpricedMaterialIds.length > 0
    ? { unpricedMaterialIds, isFragranceMissing }
    : undefined;
}

/** Prices one candle from unrounded amounts at the current averages. */
export function calculateRecipeCosting(tables: RecordTables, recipe: Formula) {
  const snapshot = createRecipeSnapshot(tables, recipe);
  const { totalCost, lines } = priceNeeds(snapshot, calculateExactNeeds(snapshot, 1));
  return { unitCost: totalCost, lines, omissions: findCostOmissions(snapshot) };
}

export function calculateRecipeUnitCost(tables: RecordTables, recipe: Formula): MinorUnits {
  return calculateRecipeCosting(tables, recipe).unitCost;
}

export function calculateBatchUnitCost(totalCost: MinorUnits, count: number): MinorUnits {
  return roundAmount(toDecimal(totalCost).div(count));
}

export function calculatePourCost(snapshot: RecipeSnapshot, count: number, wasteG: Grams) {
  const { totalCost, lines } = priceNeeds(snapshot, calculatePourNeeds(snapshot, count, wasteG));
  return { totalCost, lines, unitCost: calculateBatchUnitCost(totalCost, count) };
}
