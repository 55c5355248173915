import { shiftDate, shiftHours, toLocalDateTime } from '@/lib/calendar';

import { assertBelowFreeLimit } from '../queries/free-tier';
import { getDueTime, getLatestTime, getOpenOccurrence } from '../queries/reminders';
import type { Reminder } from '../schemas/reminder';
import { findRow, getRow, removeRow, upsertRow } from '../schemas/rows';
import type { Command } from './command';

export type ReminderInput = Omit<Reminder, 'done' | 'snoozedUntil' | 'lastCompletedOccurrence'>;
export type SnoozeInterval = 'hour' | 'day' | 'week';

/** A new schedule clears the snooze, and a completion that would suppress a future occurrence. */
function resetProgress(reminder: Reminder, now: Date): Reminder {
  const { lastCompletedOccurrence } = reminder;
  const isPast =
    lastCompletedOccurrence !== undefined && lastCompletedOccurrence <= toLocalDateTime(now);
  return {
    ...reminder,
    snoozedUntil: undefined,
    lastCompletedOccurrence: isPast ? lastCompletedOccurrence : undefined,
  };
}

export const saveReminder: Command<ReminderInput> = (tables, input, context) => {
  const existing = findRow(tables, 'reminders', input.id);
  if (!existing) assertBelowFreeLimit(tables, 'reminder_limit');
  const isRescheduled =
    existing && (existing.fireAt !== input.fireAt || existing.repeat !== input.repeat);
  const canCureBatch = input.batchId !== undefined && input.repeat === 'none';
  const storedKind = existing?.batchId === input.batchId ? existing?.kind : undefined;
  return upsertRow(tables, 'reminders', {
    ...(isRescheduled ? resetProgress(existing, context.now) : existing),
    id: input.id,
    title: input.title.trim(),
    fireAt: input.fireAt,
    repeat: input.repeat,
    kind: canCureBatch ? (input.kind ?? storedKind) : undefined,
    batchId: input.batchId && getRow(tables, 'batches', input.batchId).id,
    materialId: input.materialId && getRow(tables, 'materials', input.materialId).id,
    done: existing?.done ?? false,
  });
};

/** Marks the reminder done. For a repeating reminder this ends the series. */
export const endReminder: Command<{ id: string }> = (tables, { id }) =>
  upsertRow(tables, 'reminders', {
    ...getRow(tables, 'reminders', id),
    snoozedUntil: undefined,
    done: true,
  });

/** Completes the open occurrence. A series stays pending for its next one. */
export const completeReminder: Command<{ id: string }> = (tables, { id }, context) => {
  const reminder = getRow(tables, 'reminders', id);
  if (reminder.repeat === 'none') return endReminder(tables, { id }, context);
  const lastCompletedOccurrence = getOpenOccurrence(reminder, toLocalDateTime(context.now));
  return upsertRow(tables, 'reminders', {
    ...reminder,
    snoozedUntil: undefined,
    lastCompletedOccurrence,
  });
};

/** A cure reminder whose batch is no longer curing reopens as an ordinary reminder. */
export const reopenReminder: Command<{ id: string }> = (tables, { id }) => {
  const reminder = getRow(tables, 'reminders', id);
  if (!reminder.done) return tables;
  assertBelowFreeLimit(tables, 'reminder_limit');
  const isCuring = findRow(tables, 'batches', reminder.batchId)?.status === 'poured';
  return upsertRow(tables, 'reminders', {
    ...reminder,
    kind: isCuring ? reminder.kind : undefined,
    done: false,
  });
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
  return upsertRow(tables, 'reminders', { ...reminder, snoozedUntil });
};

export const removeReminder: Command<{ id: string }> = (tables, { id }) =>
  removeRow(tables, 'reminders', id);
