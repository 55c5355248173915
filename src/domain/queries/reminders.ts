import { getDatePart, type LocalDateTime } from '@/lib/calendar';
import { sortByKey } from '@/lib/collections';
import { findNextOccurrenceIndex, getOccurrence, type Series } from '@/lib/recurrence';

import type { Reminder } from '../schemas/reminder';

export interface ReminderStatus {
  reminder: Reminder;
  dueAt: LocalDateTime;
  state: 'overdue' | 'upcoming' | 'done';
}

export function selectPendingReminders(reminders: readonly Reminder[]): Reminder[] {
  return reminders.filter(({ done }) => !done);
}

export function getReminderSeries({ fireAt, repeat }: Reminder): Series | undefined {
  return repeat === 'none' ? undefined : { anchor: fireAt, frequency: repeat };
}

export function getLatestTime(
  first: LocalDateTime,
  ...others: (LocalDateTime | undefined)[]
): LocalDateTime {
  return others.reduce<LocalDateTime>(
    (latest, time) => (time && time > latest ? time : latest),
    first,
  );
}

/** Completion is by date, so that a new time of day brings back no completed occurrence. */
export function getFirstOpenIndex({ lastCompletedOccurrence }: Reminder, series: Series): number {
  return lastCompletedOccurrence
    ? findNextOccurrenceIndex(series, `${getDatePart(lastCompletedOccurrence)}T23:59`)
    : 0;
}

/** Returns the latest missed occurrence, else the first one that is not completed. */
export function getOpenOccurrence(reminder: Reminder, now: LocalDateTime): LocalDateTime {
  const series = getReminderSeries(reminder);
  if (!series) return reminder.fireAt;
  return getOccurrence(
    series,
    Math.max(getFirstOpenIndex(reminder, series), findNextOccurrenceIndex(series, now) - 1),
  );
}

/** A snooze postpones its own occurrence only. */
export function getDueTime(reminder: Reminder, now: LocalDateTime): LocalDateTime {
  const occurrence = getOpenOccurrence(reminder, now);
  const { snoozedUntil, snoozedOccurrence = occurrence } = reminder;
  return snoozedOccurrence === occurrence ? getLatestTime(occurrence, snoozedUntil) : occurrence;
}

/**
 * Returns the pending statuses, then the done ones, each earliest first. A running series also has a
 * done status for its last completed occurrence.
 */
export function listReminderStatuses(
  reminders: readonly Reminder[],
  now: LocalDateTime,
): ReminderStatus[] {
  const pending = selectPendingReminders(reminders).map((reminder): ReminderStatus => {
    const dueAt = getDueTime(reminder, now);
    return { reminder, dueAt, state: dueAt <= now ? 'overdue' : 'upcoming' };
  });
  const done = reminders
    .filter((reminder) => reminder.done || reminder.lastCompletedOccurrence)
    .map((reminder): ReminderStatus => ({
      reminder,
      dueAt: reminder.lastCompletedOccurrence ?? reminder.fireAt,
      state: 'done',
    }));
  return [pending, done].flatMap((statuses) => sortByKey(statuses, (status) => status.dueAt));
}
