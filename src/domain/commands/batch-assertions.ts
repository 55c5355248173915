import { RANGES } from '@/constants/limits';
import type { IsoDate } from '@/lib/calendar';

import { sortInLedgerOrder } from '../ledger/stock-history';
import { isProduced, type Batch, type BatchStatus, type ProducedBatch } from '../schemas/batch';
import { DomainError } from '../schemas/errors';
import type { RecordTables } from '../schemas/tables';
import { assertIntegerInRange, assertNotFutureDate } from './assertions';
import type { CommandContext } from './command';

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

/** The `heldCount` units of the record being edited count as available. */
export function assertUnitsAvailable(
  batch: ProducedBatch,
  requestedCount: number,
  heldCount: number,
): void {
  const availableCount = batch.unitsRemaining + heldCount;
  if (requestedCount > availableCount) {
    throw new DomainError('insufficient_units', 'Batch has too few units', {
      batchId: batch.id,
      requestedCount,
      availableCount,
    });
  }
}

function findFirstUseDate(tables: RecordTables, batch: ProducedBatch): IsoDate | undefined {
  const sales = tables.sales.filter((sale) => sale.lines.some((line) => line.batchId === batch.id));
  return sortInLedgerOrder([...sales, ...batch.writeOffs])[0]?.date;
}

/** Checks a batch's new count and date against today, and against its sales and write-offs. */
export function assertProductionAllowed(
  tables: RecordTables,
  stored: Batch | undefined,
  { count, date }: { count: number; date: IsoDate },
  context: CommandContext,
): void {
  const batch = stored && isProduced(stored) ? stored : undefined;
  assertIntegerInRange('count', count, RANGES.candleCount);
  assertNotFutureDate(date, batch?.pourDate, context);
  if (!batch) return;
  const usedCount = batch.actualCount - batch.unitsRemaining;
  if (count < usedCount) {
    throw new DomainError('count_below_used', 'count is below the units sold and written off', {
      id: batch.id,
      count,
      usedCount,
    });
  }
  const firstUseDate = date === batch.pourDate ? undefined : findFirstUseDate(tables, batch);
  if (firstUseDate && firstUseDate < date) {
    throw new DomainError('pour_after_use', 'date is after a sale or write-off of the batch', {
      id: batch.id,
      date,
      firstUseDate,
    });
  }
}
