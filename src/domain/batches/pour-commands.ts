import { RANGES } from '@/constants/limits';
import { countDaysBetween, type IsoDate } from '@/lib/calendar';
import type { Grams } from '@/lib/units';

import { assertInRange, assertIntegerInRange } from '../assertions';
import { DomainError } from '../errors';
import type { StockMovement } from '../inventory/schema';
import { appendMovements, replaceMovements } from '../inventory/stock-ledger';
import { calculatePourCost, type CostLine } from '../recipes/costing';
import { createRecipeSnapshot } from '../recipes/needs';
import { shiftCureReminders } from '../reminders/cure-reminders';
import { findRow, getRow, upsertRow } from '../rows';
import type { Command } from '../tables';
import { getNextBatchNumber, isBatchUse } from './queries';
import type { Batch, RecipeSnapshot } from './schema';
import { assertBatchStatus, PRODUCED_STATUSES, setActualCount } from './status';

type PlanInput = Pick<Batch, 'id' | 'recipeId' | 'plannedCount' | 'pourDate' | 'cureDays'>;

interface PourInput {
  id: string;
  actualCount: number;
  wasteG: Grams;
  pourDate: IsoDate;
}

/** Throws for a planned, cancelled or opening-stock batch. */
export function getPourSnapshot(batch: Batch): RecipeSnapshot {
  assertBatchStatus(batch, PRODUCED_STATUSES);
  if (!batch.recipeSnapshot) {
    throw new DomainError('invalid_batch_status', 'Batch has no recipeSnapshot', { id: batch.id });
  }
  return batch.recipeSnapshot;
}

function applyPour(
  batch: Batch,
  recipeSnapshot: RecipeSnapshot,
  { actualCount, wasteG, pourDate }: PourInput,
) {
  assertIntegerInRange('actualCount', actualCount, RANGES.candleCount);
  assertInRange('wasteG', wasteG, RANGES.quantity);
  const { lines, ...cost } = calculatePourCost(recipeSnapshot, actualCount, wasteG);
  return {
    lines,
    batch: setActualCount({ ...batch, ...cost, recipeSnapshot, wasteG, pourDate }, actualCount),
  };
}

function createBatchUse(id: string, batch: Batch, line: CostLine): StockMovement {
  return {
    id,
    materialId: line.materialId,
    type: 'batch_use',
    quantity: 0 - line.quantity,
    totalCost: line.cost,
    batchId: batch.id,
    date: batch.pourDate,
  };
}

export const planBatch: Command<PlanInput> = (tables, input) => {
  const existing = findRow(tables, 'batches', input.id);
  if (existing) assertBatchStatus(existing, ['planned']);
  return upsertRow(tables, 'batches', {
    ...existing,
    ...input,
    recipeId: getRow(tables, 'recipes', input.recipeId).id,
    batchNumber: existing?.batchNumber ?? getNextBatchNumber(tables),
    status: 'planned',
    unitsRemaining: 0,
    writeOffs: [],
  });
};

/** Deducts stock, which may go negative, and freezes the cost at the current averages. */
export const pourBatch: Command<PourInput> = (tables, input, context) => {
  const planned = getRow(tables, 'batches', input.id);
  assertBatchStatus(planned, ['planned']);
  const snapshot = createRecipeSnapshot(tables, getRow(tables, 'recipes', planned.recipeId));
  const { batch, lines } = applyPour(planned, snapshot, input);
  const uses = lines.map((line) => createBatchUse(context.generateId(), batch, line));
  return appendMovements(upsertRow(tables, 'batches', batch), uses);
};

export const planAndPourBatch: Command<PlanInput> = (tables, input, context) => {
  const { id, plannedCount, pourDate } = input;
  return pourBatch(
    planBatch(tables, input, context),
    { id, actualCount: plannedCount, wasteG: 0, pourDate },
    context,
  );
};

/** Rewrites the batch's movements at their indexes, with the rates frozen in its snapshot. */
export const correctPour: Command<PourInput> = (tables, input) => {
  const previous = getRow(tables, 'batches', input.id);
  const { batch, lines } = applyPour(previous, getPourSnapshot(previous), input);
  const movements = tables.movements.map((movement) => {
    const line =
      isBatchUse(movement, batch.id) &&
      lines.find(({ materialId }) => materialId === movement.materialId);
    return line ? createBatchUse(movement.id, batch, line) : movement;
  });
  const next = replaceMovements(
    upsertRow(tables, 'batches', batch),
    movements,
    lines.map((line) => line.materialId),
  );
  return shiftCureReminders(next, batch.id, countDaysBetween(previous.pourDate, batch.pourDate));
};
