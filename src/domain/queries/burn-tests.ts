import { addQuantities, roundDecimal, roundQuantity, toDecimal } from '@/lib/decimal';

import { sortInLedgerOrder } from '../ledger/stock-history';
import type { BurnTest } from '../schemas/burn-test';
import { getRow } from '../schemas/rows';
import type { RecordTables } from '../schemas/tables';
import { getProducedBatch } from './batches';

/** Derives the burn rate from the hours up to the last weighed burn. */
export function summarizeBurnTest(
  tables: RecordTables,
  { batchId, startWeightG, burns }: BurnTest,
) {
  const batch = getProducedBatch(tables, batchId);
  const { fillWeightG } = batch.recipeSnapshot ?? getRow(tables, 'recipes', batch.recipeId);
  const points = startWeightG === undefined ? [] : [{ hours: 0, weightG: startWeightG }];
  let totalHours = 0;
  for (const { hours, weightAfterG } of burns) {
    totalHours = addQuantities(totalHours, hours);
    if (weightAfterG !== undefined) points.push({ hours: totalHours, weightG: weightAfterG });
  }
  const [first, last] = [points[0], points.at(-1)];
  const rate =
    first && last && first.weightG > last.weightG
      ? toDecimal(first.weightG).minus(last.weightG).div(addQuantities(last.hours, -first.hours))
      : undefined;
  return {
    totalHours,
    points,
    gramsPerHour: rate && roundQuantity(rate),
    estimatedHours: rate && roundDecimal(toDecimal(fillWeightG).div(rate), 0),
  };
}

/** Lists the burn tests of a recipe's batches, newest first. */
export function listRecipeBurnTests(tables: RecordTables, recipeId: string): BurnTest[] {
  return sortInLedgerOrder(
    tables.burnTests.filter(
      ({ batchId }) => getRow(tables, 'batches', batchId).recipeId === recipeId,
    ),
  ).reverse();
}
