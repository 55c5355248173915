import { upsertById } from '@/lib/collections';

import { getRow, parseRow, upsertRow } from '../rows';
import type { Command } from '../tables';
import { writeOffSchema, type Batch, type WriteOff } from './schema';
import { takeUnits } from './status';

function getStoredQuantity(batch: Batch, writeOffId: string): number {
  return batch.writeOffs.find(({ id }) => id === writeOffId)?.quantity ?? 0;
}

export const saveWriteOff: Command<WriteOff & { batchId: string }> = (tables, input) => {
  const writeOff = parseRow(writeOffSchema, input);
  const batch = getRow(tables, 'batches', input.batchId);
  return upsertRow(tables, 'batches', {
    ...takeUnits(batch, writeOff.quantity, getStoredQuantity(batch, writeOff.id)),
    writeOffs: upsertById(batch.writeOffs, writeOff),
  });
};

export const removeWriteOff: Command<{ id: string; batchId: string }> = (
  tables,
  { id, batchId },
) => {
  const batch = getRow(tables, 'batches', batchId);
  return upsertRow(tables, 'batches', {
    ...takeUnits(batch, 0, getStoredQuantity(batch, id)),
    writeOffs: batch.writeOffs.filter((writeOff) => writeOff.id !== id),
  });
};
