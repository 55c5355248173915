import { RANGES } from '@/constants/limits';
import { toIsoDate, type IsoDate } from '@/lib/calendar';
import type { MinorUnits } from '@/lib/decimal';

import { assertIntegerInRange } from '../assertions';
import { DomainError } from '../errors';
import type { StockMovement } from '../inventory/schema';
import { replaceMovements } from '../inventory/stock-ledger';
import { endCureReminders } from '../reminders/cure-reminders';
import { findRow, getRow, trimOptionalText, upsertRow } from '../rows';
import type { Command } from '../tables';
import { getNextBatchNumber, isBatchUse } from './queries';
import type { Batch } from './schema';
import {
  assertBatchStatus,
  countSoldUnits,
  PRODUCED_STATUSES,
  setActualCount,
  setUnitsRemaining,
} from './status';

interface OpeningStockInput {
  id: string;
  recipeId: string;
  count: number;
  unitCost: MinorUnits;
  date: IsoDate;
}

/** Records candles made before the app was in use. No material stock changes. */
export const saveOpeningStockBatch: Command<OpeningStockInput> = (
  tables,
  { id, recipeId, count, unitCost, date },
) => {
  assertIntegerInRange('count', count, RANGES.candleCount);
  assertIntegerInRange('unitCost', unitCost, RANGES.amount);
  const existing = findRow(tables, 'batches', id);
  if (existing) assertBatchStatus(existing, existing.isOpeningStock ? PRODUCED_STATUSES : []);
  const batch: Batch = {
    id,
    batchNumber: getNextBatchNumber(tables),
    status: 'planned',
    cureDays: 0,
    unitsRemaining: 0,
    writeOffs: [],
    isOpeningStock: true,
    ...existing,
    recipeId: getRow(tables, 'recipes', recipeId).id,
    plannedCount: count,
    pourDate: date,
    curedDate: date,
    unitCost,
    totalCost: count * unitCost,
  };
  return upsertRow(tables, 'batches', setActualCount(batch, count));
};

/** A sold-out batch keeps its status and gains only `curedDate`. */
export const markBatchCured: Command<{ id: string; date?: IsoDate }> = (
  tables,
  { id, date },
  context,
) => {
  const batch = getRow(tables, 'batches', id);
  assertBatchStatus(batch, PRODUCED_STATUSES);
  const curedDate = batch.curedDate ?? date ?? toIsoDate(context.now);
  const cured = setUnitsRemaining({ ...batch, curedDate }, batch.unitsRemaining);
  return endCureReminders(upsertRow(tables, 'batches', cured), id);
};

export const cancelBatch: Command<{ id: string }> = (tables, { id }, context) => {
  const batch = getRow(tables, 'batches', id);
  const soldCount = countSoldUnits(batch);
  if (soldCount > 0) {
    throw new DomainError('batch_has_sales', 'A batch with sales cannot be cancelled', {
      id,
      soldCount,
    });
  }
  assertBatchStatus(batch, ['planned', 'poured', 'cured']);
  const next = endCureReminders(
    upsertRow(tables, 'batches', {
      ...batch,
      status: 'cancelled',
      unitsRemaining: 0,
      writeOffs: [],
    }),
    id,
  );
  const reversals = tables.movements
    .filter((movement) => isBatchUse(movement, id))
    .map((movement): StockMovement => ({
      ...movement,
      id: context.generateId(),
      type: 'batch_reversal',
      quantity: Math.abs(movement.quantity),
      date: toIsoDate(context.now),
    }));
  if (reversals.length === 0) return next;
  return replaceMovements(
    next,
    tables.movements.concat(reversals),
    reversals.map((movement) => movement.materialId),
  );
};

export const saveBatchReview: Command<Pick<Batch, 'id' | 'rating' | 'resultNotes'>> = (
  tables,
  { id, rating, resultNotes },
) =>
  upsertRow(tables, 'batches', {
    ...getRow(tables, 'batches', id),
    rating,
    resultNotes: trimOptionalText(resultNotes),
  });
