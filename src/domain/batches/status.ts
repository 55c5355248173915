import { sumBy } from '@/lib/collections';

import { DomainError } from '../errors';
import type { Batch, BatchStatus } from './schema';

/** The statuses of a batch whose candles exist or existed. */
export const PRODUCED_STATUSES: readonly BatchStatus[] = ['poured', 'cured', 'sold_out'];

export function isProduced(batch: Batch): boolean {
  return PRODUCED_STATUSES.includes(batch.status);
}

export function assertBatchStatus(
  { id, status }: Batch,
  allowedStatuses: readonly BatchStatus[],
): void {
  if (!allowedStatuses.includes(status)) {
    throw new DomainError('invalid_batch_status', 'Batch status does not allow the command', {
      id,
      status,
      allowedStatuses: allowedStatuses.join('|'),
    });
  }
}

export function countWrittenOffUnits(batch: Batch): number {
  return sumBy(batch.writeOffs, (writeOff) => writeOff.quantity);
}

/** Counts units sold plus units written off. */
function countUsedUnits(batch: Batch): number {
  return isProduced(batch) ? (batch.actualCount ?? 0) - batch.unitsRemaining : 0;
}

export function countSoldUnits(batch: Batch): number {
  return countUsedUnits(batch) - countWrittenOffUnits(batch);
}

/** Sets `unitsRemaining` on a produced batch and derives its status. */
export function setUnitsRemaining(batch: Batch, unitsRemaining: number): Batch {
  const inStockStatus = batch.curedDate ? 'cured' : 'poured';
  return { ...batch, unitsRemaining, status: unitsRemaining === 0 ? 'sold_out' : inStockStatus };
}

/** Returns the `releasedCount` units of an edited record to the batch, then takes `requestedCount`. */
export function takeUnits(batch: Batch, requestedCount: number, releasedCount: number): Batch {
  assertBatchStatus(batch, PRODUCED_STATUSES);
  const availableCount = batch.unitsRemaining + releasedCount;
  if (requestedCount > availableCount) {
    throw new DomainError('insufficient_units', 'Batch has too few units', {
      batchId: batch.id,
      requestedCount,
      availableCount,
    });
  }
  return setUnitsRemaining(batch, availableCount - requestedCount);
}

export function setActualCount(batch: Batch, actualCount: number): Batch {
  const usedCount = countUsedUnits(batch);
  if (actualCount < usedCount) {
    throw new DomainError(
      'count_below_used',
      'actualCount is below the units sold and written off',
      { id: batch.id, actualCount, usedCount },
    );
  }
  return setUnitsRemaining({ ...batch, actualCount }, actualCount - usedCount);
}
