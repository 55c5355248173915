import type { LocalDateTime } from '@/lib/calendar';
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

/** Returns the latest missed occurrence, else the first one that is not completed. */
export function getOpenOccurrence(reminder: Reminder, now: LocalDateTime): LocalDateTime {
  const series = getReminderSeries(reminder);
  if (!series) return reminder.fireAt;
  const { lastCompletedOccurrence } = reminder;
  const firstOpenIndex = lastCompletedOccurrence
    ? findNextOccurrenceIndex(series, lastCompletedOccurrence)
    : 0;
  return getOccurrence(series, Math.max(firstOpenIndex, findNextOccurrenceIndex(series, now) - 1));
}

export function getDueTime(reminder: Reminder, now: LocalDateTime): LocalDateTime {
  return getLatestTime(getOpenOccurrence(reminder, now), reminder.snoozedUntil);
}

/** Returns the status of each reminder, earliest due time first. */
export function listReminderStatuses(
  reminders: readonly Reminder[],
  now: LocalDateTime,
): ReminderStatus[] {
  const statuses = reminders.map((reminder): ReminderStatus => {
    if (reminder.done)
      return {
        reminder,
        dueAt: reminder.lastCompletedOccurrence ?? reminder.fireAt,
        state: 'done',
      };
    const dueAt = getDueTime(reminder, now);
    return { reminder, dueAt, state: dueAt <= now ? 'overdue' : 'upcoming' };
  });
  return sortByKey(statuses, (status) => status.dueAt);
}
