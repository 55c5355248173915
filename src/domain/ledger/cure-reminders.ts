import { getTimePart, shiftDate, type IsoDate } from '@/lib/calendar';
import { selectChangedItems } from '@/lib/collections';

import { formatBatchNumber, type Batch } from '../schemas/batch';
import { NO_SNOOZE, reminderSchema, type Reminder } from '../schemas/reminder';
import { getRow, indexById, mapRows, parseRow } from '../schemas/rows';
import type { RecordTables } from '../schemas/tables';

/** Format 1 let a maker retitle a cure reminder; such a title does not match and is kept. */
const GENERATED_TITLE_PATTERN = /#\d+ is ready$/;

export function getBatchName(tables: RecordTables, batch: Batch): string {
  return `${getRow(tables, 'recipes', batch.recipeId).name} ${formatBatchNumber(batch)}`;
}

export function getCureDate(batch: Pick<Batch, 'pourDate' | 'cureDays'>): IsoDate {
  return shiftDate(batch.pourDate, batch.cureDays, 'day');
}

export function getCureReminderTitle(tables: RecordTables, batch: Batch): string {
  return `${getBatchName(tables, batch)} is ready`;
}

/** Makes each cure reminder follow the name, cure date and status of its batch. */
export function deriveCureReminders(
  previous: RecordTables,
  next: RecordTables,
): readonly Reminder[] {
  const hasOtherChange = previous.recipes !== next.recipes || previous.reminders !== next.reminders;
  const batches = indexById(
    hasOtherChange ? next.batches : selectChangedItems(previous.batches, next.batches),
  );
  return mapRows(next.reminders, (reminder) => {
    const batch = reminder.kind === 'cure_ready' && batches.get(reminder.batchId ?? '');
    if (!batch || !indexById(next.recipes).has(batch.recipeId)) return reminder;
    const earlier = indexById(previous.batches).get(batch.id) ?? batch;
    const hasMoved = earlier.pourDate !== batch.pourDate || earlier.cureDays !== batch.cureDays;
    const isReopened = hasMoved || earlier.status !== 'poured';
    const done = batch.status !== 'poured' || (reminder.done && !isReopened);
    const title = GENERATED_TITLE_PATTERN.test(reminder.title)
      ? getCureReminderTitle(next, batch)
      : reminder.title;
    if (!hasMoved)
      return done === reminder.done && title === reminder.title
        ? reminder
        : { ...reminder, done, title };
    const fireAt = `${getCureDate(batch)}T${getTimePart(reminder.fireAt)}`;
    return parseRow(reminderSchema, { ...reminder, ...NO_SNOOZE, done, title, fireAt });
  });
}
