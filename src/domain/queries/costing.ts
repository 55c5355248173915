import { allocateAmount } from '@/lib/allocation';
import {
  roundAmount,
  roundDecimal,
  sumDecimals,
  toDecimal,
  type Decimal,
  type MinorUnits,
} from '@/lib/decimal';
import { calculateScaledValue } from '@/lib/unit-cost';
import { PER_CANDLE_DECIMALS } from '@/lib/units';

import { listBatchUses, priceBatchUses } from '../ledger/batch-cost';
import type { RecipeSnapshot } from '../schemas/batch';
import { listFormulaMaterialIds, type Formula } from '../schemas/recipe';
import { getRow } from '../schemas/rows';
import type { RecordTables } from '../schemas/tables';
import { getKnownUnitCost } from './materials';
import { calculateExactNeeds, listDensities, type MaterialNeed } from './needs';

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

/** Returns `undefined` when everything that was consumed has a price. */
export function findCostOmissions(
  snapshot: Pick<RecipeSnapshot, 'rates' | 'isFragranceMissing'> | undefined,
): CostOmissions | undefined {
  if (!snapshot) return undefined;
  const { rates, isFragranceMissing } = snapshot;
  const unpricedMaterialIds = rates
    .filter(({ unitCost }) => unitCost === undefined)
    .map(({ materialId }) => materialId);
  return isFragranceMissing || unpricedMaterialIds.length > 0
    ? { unpricedMaterialIds, isFragranceMissing }
    : undefined;
}

export function lacksFragrance({ fragranceLoadPct, fragrances }: Formula): boolean {
  return fragranceLoadPct > 0 && fragrances.length === 0;
}

/** Prices `needs` at today's averages. The total is rounded once, and the lines add up to it. */
export function priceNeeds(
  tables: RecordTables,
  formula: Formula,
  needs: readonly MaterialNeed<Decimal | number>[],
) {
  const rates = needs.map(({ materialId, quantity }) => ({
    materialId,
    quantity,
    unitCost: getKnownUnitCost(tables, getRow(tables, 'materials', materialId)),
  }));
  const exactCosts = rates.map(({ quantity, unitCost = 0 }) => toDecimal(quantity).times(unitCost));
  const totalCost = roundAmount(sumDecimals(exactCosts));
  const costs = allocateAmount(
    totalCost,
    exactCosts.map((cost) => BigInt(cost.times(WEIGHT_SCALE).toFixed(0))),
  );
  const lines: CostLine[] = needs.map(({ materialId, quantity }, index) => ({
    materialId,
    quantity: roundDecimal(quantity, PER_CANDLE_DECIMALS),
    cost: costs[index] ?? 0,
  }));
  const omissions = findCostOmissions({ rates, isFragranceMissing: lacksFragrance(formula) });
  return { totalCost, lines, omissions };
}

const costingCache = new WeakMap<
  Formula,
  Pick<RecordTables, 'materials' | 'movements'> & { costing: ReturnType<typeof priceCandle> }
>();

/** Prices one candle from unrounded amounts at today's averages. */
export function calculateRecipeCosting(tables: RecordTables, recipe: Formula) {
  const { materials, movements } = tables;
  const cached = costingCache.get(recipe);
  if (cached?.materials === materials && cached.movements === movements) return cached.costing;
  const costing = priceCandle(tables, recipe);
  costingCache.set(recipe, { materials, movements, costing });
  return costing;
}

function priceCandle(tables: RecordTables, recipe: Formula) {
  const densities = listDensities(tables, listFormulaMaterialIds(recipe));
  const { totalCost, ...costing } = priceNeeds(
    tables,
    recipe,
    calculateExactNeeds(recipe, densities, 1),
  );
  return { unitCost: totalCost, ...costing };
}

export function calculateRecipeUnitCost(tables: RecordTables, recipe: Formula): MinorUnits {
  return calculateRecipeCosting(tables, recipe).unitCost;
}

/** Splits a batch's stored cost over its lines. */
export function listBatchCostLines(tables: RecordTables, batchId: string): CostLine[] {
  const batch = getRow(tables, 'batches', batchId);
  if (batch.status === 'planned' || !batch.recipeSnapshot) return [];
  const lines = priceBatchUses(listBatchUses(tables, batchId), batch.recipeSnapshot.rates);
  const costs = allocateAmount(batch.totalCost ?? 0, lines.map(calculateScaledValue));
  return lines.map(({ materialId, quantity }, index) => ({
    materialId,
    quantity,
    cost: costs[index] ?? 0,
  }));
}
