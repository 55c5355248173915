import { getDatePart, toLocalDateTime } from '@/lib/calendar';

import { markBatchCured } from './batches/lifecycle-commands';
import { isProduced } from './batches/status';
import { generateDueExpenses } from './expenses/series';
import { isPendingCureReminder } from './reminders/cure-reminders';
import { getDueTime } from './reminders/schedule';
import { findRow } from './rows';
import type { Command } from './tables';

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
