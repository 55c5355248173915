import { shiftDate } from '@/lib/calendar';

import { getBatchName, getCureDate } from '../queries/batches';
import type { Batch } from '../schemas/batch';
import type { Reminder } from '../schemas/reminder';
import { updateRows } from '../schemas/rows';
import type { RecordTables, Tables } from '../schemas/tables';
import type { ReminderInput } from './reminders';

export const DEFAULT_REMINDER_TIME = '09:00';

export function createCureReminderInput(
  tables: RecordTables,
  batch: Batch,
  id: string,
): ReminderInput {
  return {
    id,
    title: `${getBatchName(tables, batch)} is ready`,
    fireAt: `${getCureDate(batch)}T${DEFAULT_REMINDER_TIME}`,
    repeat: 'none',
    kind: 'cure_ready',
    batchId: batch.id,
  };
}

export function isPendingCureReminder(reminder: Reminder, batchId = reminder.batchId): boolean {
  return reminder.kind === 'cure_ready' && !reminder.done && reminder.batchId === batchId;
}

export function endCureReminders(tables: Tables, batchId: string): Tables {
  return updateRows(tables, 'reminders', (reminder) =>
    isPendingCureReminder(reminder, batchId) ? { ...reminder, done: true } : reminder,
  );
}

export function shiftCureReminders(tables: Tables, batchId: string, dayCount: number): Tables {
  if (dayCount === 0) return tables;
  return updateRows(tables, 'reminders', (reminder) =>
    isPendingCureReminder(reminder, batchId)
      ? { ...reminder, fireAt: shiftDate(reminder.fireAt, dayCount, 'day') }
      : reminder,
  );
}
