import { upsertById } from '@/lib/collections';

import { getProducedBatch } from '../queries/batches';
import { writeOffSchema, type WriteOff } from '../schemas/batch';
import { DomainError } from '../schemas/errors';
import { findRow, parseRow, upsertRow } from '../schemas/rows';
import type { RecordTables } from '../schemas/tables';
import { assertNotBeforePour, assertNotFutureDate } from './assertions';
import { assertUnitsAvailable } from './batch-assertions';
import { defineCommand } from './command';

/** A burn test's candle changes only with that test. */
function assertNotBurnTest(tables: RecordTables, id: string): void {
  if (findRow(tables, 'burnTests', id))
    throw new DomainError('write_off_in_use', 'Write-off belongs to a burn test', { id });
}

export const saveWriteOff = defineCommand<WriteOff & { batchId: string }>(
  (tables, input, context) => {
    assertNotBurnTest(tables, input.id);
    const writeOff = parseRow(writeOffSchema, input);
    const batch = getProducedBatch(tables, input.batchId);
    const stored = batch.writeOffs.find(({ id }) => id === writeOff.id);
    assertNotFutureDate(writeOff.date, stored?.date, context);
    assertNotBeforePour(writeOff.date, stored?.date, batch);
    assertUnitsAvailable(batch, writeOff.quantity, stored?.quantity ?? 0);
    return upsertRow(tables, 'batches', {
      ...batch,
      writeOffs: upsertById(batch.writeOffs, writeOff),
    });
  },
);

export const removeWriteOff = defineCommand<{ id: string; batchId: string }>(
  (tables, { id, batchId }) => {
    assertNotBurnTest(tables, id);
    const batch = getProducedBatch(tables, batchId);
    return upsertRow(tables, 'batches', {
      ...batch,
      writeOffs: batch.writeOffs.filter((writeOff) => writeOff.id !== id),
    });
  },
);
