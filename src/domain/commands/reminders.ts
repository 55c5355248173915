import { RANGES } from '@/constants/limits';
import {
  countDaysBetween,
  getDatePart,
  shiftDate,
  shiftHours,
  toLocalDateTime,
  type LocalDateTime,
} from '@/lib/calendar';
import { getOccurrence } from '@/lib/recurrence';

import { getCureDate, getCureReminderTitle } from '../ledger/cure-reminders';
import { assertBelowFreeLimit } from '../queries/free-tier';
import {
  getDueTime,
  getFirstOpenIndex,
  getLatestTime,
  getOpenOccurrence,
  getReminderSeries,
} from '../queries/reminders';
import type { Batch } from '../schemas/batch';
import { DomainError } from '../schemas/errors';
import { NO_SNOOZE, type Reminder, type ReminderInput } from '../schemas/reminder';
import { filterRows, findRow, getRow, removeRow, upsertRow } from '../schemas/rows';
import type { Tables } from '../schemas/tables';
import { defineCommand, type Command } from './command';

export type SnoozeInterval = 'hour' | 'day' | 'week';

/** A new date or repeat drops a completion that would suppress a future occurrence. */
function rescheduleReminder(
  reminder: Reminder,
  { fireAt, repeat }: ReminderInput,
  now: LocalDateTime,
): Reminder {
  const { lastCompletedOccurrence: completed } = reminder;
  const isSameSeries =
    getDatePart(fireAt) === getDatePart(reminder.fireAt) && repeat === reminder.repeat;
  const keepsCompletion =
    repeat !== 'none' && completed && (isSameSeries || getDatePart(completed) < getDatePart(now));
  return {
    ...reminder,
    ...NO_SNOOZE,
    lastCompletedOccurrence: keepsCompletion ? completed : undefined,
    done: reminder.done && fireAt <= now,
  };
}

/** A batch has one cure reminder, whose date is its cure date: a new date sets its cure days. */
function prepareCureReminder(tables: Tables, batch: Batch, { id, fireAt }: ReminderInput): Tables {
  const next = filterRows(
    tables,
    'reminders',
    (other) => other.id === id || other.kind !== 'cure_ready' || other.batchId !== batch.id,
  );
  const date = getDatePart(fireAt);
  if (date === getCureDate(batch) || findRow(tables, 'reminders', id)?.fireAt.startsWith(date))
    return next;
  if (batch.status !== 'poured')
    throw new DomainError('batch_not_curing', 'Batch is not curing', { status: batch.status });
  const cureDays = countDaysBetween(batch.pourDate, date);
  if (!(cureDays >= 0 && cureDays <= RANGES.cureDays.max))
    throw new DomainError('cure_date_range', 'cureDays is out of range', {
      cureDays,
      pourDate: batch.pourDate,
    });
  return upsertRow(next, 'batches', { ...batch, cureDays });
}

export const saveReminder = defineCommand<ReminderInput>((tables, input, context) => {
  const existing = findRow(tables, 'reminders', input.id);
  const isRescheduled =
    existing && (existing.fireAt !== input.fireAt || existing.repeat !== input.repeat);
  const progress = isRescheduled
    ? rescheduleReminder(existing, input, toLocalDateTime(context.now))
    : existing;
  const batch = input.batchId ? getRow(tables, 'batches', input.batchId) : undefined;
  const storedKind = existing?.batchId === input.batchId ? existing?.kind : undefined;
  const kind = batch && input.repeat === 'none' ? (input.kind ?? storedKind) : undefined;
  const next = batch && kind ? prepareCureReminder(tables, batch, input) : tables;
  if (!existing || (existing.done && !progress?.done)) assertBelowFreeLimit(next, 'reminder_limit');
  return upsertRow(next, 'reminders', {
    done: false,
    ...progress,
    id: input.id,
    title: batch && kind ? getCureReminderTitle(tables, batch) : input.title.trim(),
    fireAt: input.fireAt,
    repeat: input.repeat,
    kind,
    batchId: batch?.id,
    materialId: input.materialId && getRow(tables, 'materials', input.materialId).id,
  });
});

function updateReminder(tables: Tables, id: string, fields: Partial<Reminder>): Tables {
  return upsertRow(tables, 'reminders', {
    ...getRow(tables, 'reminders', id),
    ...NO_SNOOZE,
    ...fields,
  });
}

/** Marks the reminder done. For a repeating reminder this ends the series. */
export const endReminder: Command<{ id: string }> = (tables, { id }) =>
  updateReminder(tables, id, { done: true });

/** Completes the open occurrence. A series stays pending for its next one. */
export const completeReminder: Command<{ id: string }> = (tables, { id }, context) => {
  const reminder = getRow(tables, 'reminders', id);
  if (reminder.repeat === 'none') return endReminder(tables, { id }, context);
  return updateReminder(tables, id, {
    lastCompletedOccurrence: getOpenOccurrence(reminder, toLocalDateTime(context.now)),
  });
};

/** Reopens a done reminder, or the last completed occurrence of a running series. */
export const reopenReminder: Command<{ id: string }> = (tables, { id }) => {
  const reminder = getRow(tables, 'reminders', id);
  const series = getReminderSeries(reminder);
  if (!reminder.done) {
    if (!series || !reminder.lastCompletedOccurrence) return tables;
    const index = getFirstOpenIndex(reminder, series) - 2;
    return updateReminder(tables, id, {
      lastCompletedOccurrence: index < 0 ? undefined : getOccurrence(series, index),
    });
  }
  if (
    reminder.kind === 'cure_ready' &&
    findRow(tables, 'batches', reminder.batchId)?.status !== 'poured'
  )
    throw new DomainError('batch_not_curing', 'The batch of the cure reminder is not curing', {
      id,
    });
  assertBelowFreeLimit(tables, 'reminder_limit');
  return updateReminder(tables, id, { done: false });
};

/** Postpones by `interval` from the later of now and the due time. */
export const snoozeReminder: Command<{ id: string; interval: SnoozeInterval }> = (
  tables,
  { id, interval },
  context,
) => {
  const reminder = getRow(tables, 'reminders', id);
  const now = toLocalDateTime(context.now);
  const start = getLatestTime(now, getDueTime(reminder, now));
  const snoozedUntil = interval === 'hour' ? shiftHours(start, 1) : shiftDate(start, 1, interval);
  return updateReminder(tables, id, {
    snoozedUntil,
    snoozedOccurrence: getOpenOccurrence(reminder, now),
  });
};

export const cancelSnooze: Command<{ id: string }> = (tables, { id }) =>
  updateReminder(tables, id, {});

export const removeReminder: Command<{ id: string }> = (tables, { id }) =>
  removeRow(tables, 'reminders', id);
