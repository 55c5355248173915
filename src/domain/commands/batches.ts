import { RANGES } from '@/constants/limits';
import { toIsoDate, toLocalDateTime, type IsoDate } from '@/lib/calendar';
import type { MinorUnits } from '@/lib/decimal';

import { listBatchUses } from '../ledger/batch-cost';
import { countSoldUnits } from '../ledger/batch-units';
import { createBatchCounter, getProducedBatch } from '../queries/batches';
import { isPendingCureReminder } from '../queries/cure-reminders';
import { getDueTime, getLatestTime } from '../queries/reminders';
import type { Batch } from '../schemas/batch';
import { DomainError } from '../schemas/errors';
import type { BatchMovement } from '../schemas/movement';
import {
  filterRows,
  getRow,
  indexById,
  trimOptionalText,
  updateRows,
  upsertRow,
  upsertRows,
} from '../schemas/rows';
import { assertIntegerInRange } from './assertions';
import { assertBatchStatus, assertProductionAllowed } from './batch-assertions';
import { defineCommand, type Command } from './command';
import { replaceMovements } from './movement-rows';

interface OpeningStockInput {
  id: string;
  recipeId: string;
  count: number;
  unitCost: MinorUnits;
  date: IsoDate;
}

/** Records candles made before the app was in use. No material stock changes. */
export const saveOpeningStockBatches = defineCommand<readonly OpeningStockInput[]>(
  (tables, inputs, context) => {
    const takeBatchNumber = createBatchCounter(tables);
    const batches = inputs.map(({ id, recipeId, count, unitCost, date }): Batch => {
      const existing = indexById(tables.batches).get(id);
      if (existing && !getProducedBatch(tables, id).isOpeningStock) assertBatchStatus(existing, []);
      assertProductionAllowed(tables, existing, { count, date }, context);
      assertIntegerInRange('unitCost', unitCost, RANGES.amount);
      return {
        id,
        cureDays: 0,
        unitsRemaining: 0,
        writeOffs: [],
        ...existing,
        batchNumber: existing?.batchNumber ?? takeBatchNumber(),
        status: 'cured',
        isOpeningStock: true,
        recipeId: getRow(tables, 'recipes', recipeId).id,
        plannedCount: count,
        actualCount: count,
        wasteG: 0,
        pourDate: date,
        curedDate: date,
        unitCost,
        totalCost: count * unitCost,
      };
    });
    return upsertRows(tables, 'batches', batches);
  },
);

export const saveOpeningStockBatch: Command<OpeningStockInput> = (tables, input, context) =>
  saveOpeningStockBatches(tables, [input], context);

/** A sold-out batch keeps its status and gains only `curedDate`. */
export const markBatchCured = defineCommand<{ id: string; date?: IsoDate }>(
  (tables, { id, date }, context) => {
    const batch = getProducedBatch(tables, id);
    const curedDate =
      batch.curedDate ?? getLatestTime(date ?? toIsoDate(context.now), batch.pourDate);
    return upsertRow(tables, 'batches', { ...batch, curedDate });
  },
);

const clearCuredDate = defineCommand<{ id: string }>((tables, { id }) =>
  upsertRow(tables, 'batches', { ...getProducedBatch(tables, id), curedDate: undefined }),
);

/** Its cure reminder reopens, unless that is already due and would cure the batch again. */
export const markBatchNotCured: Command<{ id: string }> = (tables, { id }, context) => {
  const now = toLocalDateTime(context.now);
  return updateRows(clearCuredDate(tables, { id }, context), 'reminders', (reminder) =>
    isPendingCureReminder(reminder, id) && getDueTime(reminder, now) <= now
      ? { ...reminder, done: true }
      : reminder,
  );
};

export const cancelBatch = defineCommand<{ id: string }>((tables, { id }, context) => {
  const batch = getRow(tables, 'batches', id);
  const soldCount = countSoldUnits(batch);
  if (soldCount > 0) {
    throw new DomainError('batch_has_sales', 'A batch with sales cannot be cancelled', {
      id,
      soldCount,
    });
  }
  assertBatchStatus(batch, ['planned', 'poured', 'cured']);
  const next = upsertRow(
    filterRows(tables, 'burnTests', (burnTest) => burnTest.batchId !== id),
    'batches',
    {
      ...batch,
      status: 'cancelled',
      unitsRemaining: 0,
      writeOffs: [],
    },
  );
  const reversals = listBatchUses(tables, id).map((use): BatchMovement => ({
    ...use,
    id: context.generateId(),
    type: 'batch_reversal',
    quantity: Math.abs(use.quantity),
    date: getLatestTime(toIsoDate(context.now), use.date),
  }));
  return reversals.length === 0 ? next : replaceMovements(next, [], reversals);
});

type ReviewInput = Pick<Batch, 'id' | 'rating' | 'resultNotes' | 'labelCode' | 'temperatures'>;

/** Changes the fields that `input` has; `undefined` clears one. */
export const saveBatchReview: Command<ReviewInput> = (tables, input) => {
  const batch = getRow(tables, 'batches', input.id);
  const { rating, resultNotes, labelCode, temperatures } = { ...batch, ...input };
  const hasReading =
    (temperatures?.oilAdded ?? temperatures?.poured ?? temperatures?.room) !== undefined;
  return upsertRow(tables, 'batches', {
    ...batch,
    rating,
    resultNotes: trimOptionalText(resultNotes),
    labelCode: trimOptionalText(labelCode),
    temperatures: hasReading ? temperatures : undefined,
  });
};
