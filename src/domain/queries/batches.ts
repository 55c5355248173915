import { countDaysBetween, type IsoDate } from '@/lib/calendar';
import type { MinorUnits } from '@/lib/decimal';

import { getCureDate } from '../ledger/cure-reminders';
import { isPlaceholder, isProduced, type Batch, type ProducedBatch } from '../schemas/batch';
import { DomainError } from '../schemas/errors';
import { getRow } from '../schemas/rows';
import type { RecordTables } from '../schemas/tables';
import { findCostOmissions } from './costing';

/** Returns a function that gives the next unused batch number, or placeholder number, at each call. */
export function createBatchCounter(tables: RecordTables, isForPlaceholders = false): () => number {
  let lastNumber: number | undefined;
  return () => {
    lastNumber ??= tables.batches.reduce(
      (highest, batch) =>
        isPlaceholder(batch) === isForPlaceholders ? Math.max(highest, batch.batchNumber) : highest,
      0,
    );
    return ++lastNumber;
  };
}

export function getCureProgress(batch: Batch, today: IsoDate) {
  const remainingDays = Math.max(countDaysBetween(today, getCureDate(batch)), 0);
  return {
    remainingDays,
    ratio: remainingDays === 0 ? 1 : Math.max(1 - remainingDays / batch.cureDays, 0),
  };
}

/** Throws for a planned or cancelled batch. */
export function getProducedBatch(tables: RecordTables, id: string): ProducedBatch {
  const batch = getRow(tables, 'batches', id);
  if (isProduced(batch)) return batch;
  throw new DomainError('invalid_batch_status', 'Batch is not produced', {
    id,
    status: batch.status,
  });
}

/** Returns the count that was made, or else the one that was planned. */
export function getBatchSize(batch: Batch): number {
  return (batch.status === 'planned' ? undefined : batch.actualCount) ?? batch.plannedCount;
}

/** False for candles that were entered without a pour, whose count and cure days describe none. */
export function isPourOrPlan(batch: Batch): boolean {
  return (
    batch.status === 'planned' ||
    batch.actualCount === undefined ||
    batch.recipeSnapshot !== undefined
  );
}

/** Values `unitCount` candles at the batch's stored unit cost. */
export function calculateUnitsCost(batch: ProducedBatch, unitCount: number): MinorUnits {
  return unitCount * batch.unitCost;
}

export function listWriteOffs(tables: RecordTables) {
  const batches = tables.batches.filter(({ writeOffs }) => writeOffs.length > 0);
  return batches.filter(isProduced).flatMap((batch) =>
    batch.writeOffs.map((writeOff) => ({
      ...writeOff,
      batch,
      cost: calculateUnitsCost(batch, writeOff.quantity),
    })),
  );
}

export function hasIncompleteCost(batch: ProducedBatch): boolean {
  return (
    batch.placeholder?.isCostIncomplete ?? findCostOmissions(batch.recipeSnapshot) !== undefined
  );
}

/** A placeholder without candles left is part of its sale, not a batch to browse. */
export function isListedBatch(batch: Batch): boolean {
  return batch.status !== 'sold_out' || !batch.placeholder;
}
