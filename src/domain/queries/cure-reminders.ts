import { getDatePart, shiftDate, type IsoDate } from '@/lib/calendar';

import { getCureDate, getCureReminderTitle } from '../ledger/cure-reminders';
import type { Batch, ProducedBatch } from '../schemas/batch';
import type { Reminder, ReminderInput } from '../schemas/reminder';
import { getRow } from '../schemas/rows';
import type { RecordTables } from '../schemas/tables';

export const DEFAULT_REMINDER_TIME = '09:00';
const READY_NOTICE_DAYS = 7;

export function createCureReminderInput(
  tables: RecordTables,
  batch: Batch,
  id: string,
): ReminderInput {
  return {
    id,
    title: getCureReminderTitle(tables, batch),
    fireAt: `${getCureDate(batch)}T${DEFAULT_REMINDER_TIME}`,
    repeat: 'none',
    kind: 'cure_ready',
    batchId: batch.id,
  };
}

export function isPendingCureReminder(reminder: Reminder, batchId = reminder.batchId): boolean {
  return reminder.kind === 'cure_ready' && !reminder.done && reminder.batchId === batchId;
}

/** Lists the batches with candles left that their reminder cured within the last seven days. */
export function listNewlyCuredBatches(tables: RecordTables, today: IsoDate): ProducedBatch[] {
  const thresholdDate = shiftDate(today, -READY_NOTICE_DAYS, 'day');
  return tables.reminders.flatMap(({ kind, batchId, fireAt }) => {
    const batch = kind === 'cure_ready' && batchId ? getRow(tables, 'batches', batchId) : undefined;
    if (batch?.status !== 'cured' || !batch.curedDate) return [];
    return batch.curedDate > thresholdDate && batch.curedDate >= getDatePart(fireAt) ? batch : [];
  });
}
