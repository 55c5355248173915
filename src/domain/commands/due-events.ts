import { getDatePart, toLocalDateTime } from '@/lib/calendar';

import { isPendingCureReminder } from '../queries/cure-reminders';
import { getDueTime } from '../queries/reminders';
import { isProduced } from '../schemas/batch';
import { findRow } from '../schemas/rows';
import { markBatchCured } from './batches';
import type { Command } from './command';
import { generateDueExpenses } from './expense-series';

/** Applies the effects of elapsed time: recurring expenses and cure reminders. Idempotent. */
export const applyDueEvents: Command<void> = (tables, _input, context) => {
  const now = toLocalDateTime(context.now);
  return tables.reminders
    .filter((reminder) => isPendingCureReminder(reminder))
    .reduce(
      (next, reminder) => {
        const dueAt = getDueTime(reminder, now);
        const batch = findRow(next, 'batches', reminder.batchId);
        if (dueAt > now || !batch || !isProduced(batch)) return next;
        return markBatchCured(next, { id: batch.id, date: getDatePart(dueAt) }, context);
      },
      generateDueExpenses(tables, undefined, context),
    );
};
