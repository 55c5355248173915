import { MAX_NOTIFICATION_REQUESTS } from '@/constants/limits';
import { getTimePart, toInstant, toLocalDateTime, type LocalDateTime } from '@/lib/calendar';
import { sortByKey } from '@/lib/collections';
import { findNextOccurrenceIndex, getOccurrence, type Series } from '@/lib/recurrence';

import type { Reminder } from '../schemas/reminder';
import {
  getDueTime,
  getFirstOpenIndex,
  getLatestTime,
  getOpenOccurrence,
  getReminderSeries,
  selectPendingReminders,
} from './reminders';

type NotificationTrigger =
  | { type: 'date' }
  /** `weekday` runs from 1 (Sunday) to 7. */
  | { type: 'weekly'; weekday: number; hour: number; minute: number }
  | { type: 'monthly'; day: number; hour: number; minute: number };

export interface NotificationRequest {
  identifier: string;
  reminderId: string;
  title: string;
  /** Epoch milliseconds of the first delivery. */
  timestamp: number;
  trigger: NotificationTrigger;
}

/** Native monthly triggers mishandle days that some months lack. */
const MAX_NATIVE_MONTH_DAY = 28;
const DATED_OCCURRENCES_PER_SERIES = 12;

/** A native repeat has no start date, so it is valid only when its next match is occurrence `index`. */
function findNativeTrigger(
  series: Series,
  index: number,
  now: LocalDateTime,
): NotificationTrigger | undefined {
  if (getOccurrence(series, index - 1) > now) return undefined;
  const [hour = 0, minute = 0] = getTimePart(series.anchor).split(':').map(Number);
  const anchor = toInstant(series.anchor);
  if (series.frequency === 'weekly')
    return { type: 'weekly', weekday: anchor.getDay() + 1, hour, minute };
  const day = anchor.getDate();
  return day <= MAX_NATIVE_MONTH_DAY ? { type: 'monthly', day, hour, minute } : undefined;
}

function createRequest(
  reminder: Reminder,
  time: LocalDateTime,
  trigger: NotificationTrigger = { type: 'date' },
): NotificationRequest {
  return {
    identifier: `${reminder.id}@${trigger.type === 'date' ? time : trigger.type}`,
    reminderId: reminder.id,
    title: reminder.title,
    timestamp: toInstant(time).getTime(),
    trigger,
  };
}

function listReminderRequests(reminder: Reminder, now: LocalDateTime): NotificationRequest[] {
  const series = getReminderSeries(reminder);
  const [occurrence, dueAt] = [getOpenOccurrence(reminder, now), getDueTime(reminder, now)];
  const isSnoozed = dueAt !== occurrence;
  const requests = (isSnoozed || !series) && dueAt > now ? [createRequest(reminder, dueAt)] : [];
  if (!series) return requests;

  const nextIndex = Math.max(
    getFirstOpenIndex(reminder, series),
    findNextOccurrenceIndex(series, isSnoozed ? getLatestTime(now, occurrence) : now),
  );
  const trigger = findNativeTrigger(series, nextIndex, now);
  const length = trigger ? 1 : DATED_OCCURRENCES_PER_SERIES;
  const occurrences = Array.from({ length }, (_, offset) =>
    createRequest(reminder, getOccurrence(series, nextIndex + offset), trigger),
  );
  // A snooze that ends on a later occurrence needs no request of its own.
  const snoozes = requests.filter(({ timestamp }) =>
    occurrences.every((other) => other.timestamp !== timestamp),
  );
  return sortByKey([...snoozes, ...occurrences], ({ timestamp }) => timestamp);
}

/** Returns the requests that the OS should hold: every reminder's next occurrence, then later ones. */
export function planNotifications(
  reminders: readonly Reminder[],
  now: Date,
): NotificationRequest[] {
  const localNow = toLocalDateTime(now);
  const requestLists = selectPendingReminders(reminders).map((reminder) =>
    listReminderRequests(reminder, localNow),
  );
  const sortByTime = (requests: NotificationRequest[]) =>
    sortByKey(requests, ({ timestamp }) => timestamp);
  return [
    ...sortByTime(requestLists.flatMap((requests) => requests.slice(0, 1))),
    ...sortByTime(requestLists.flatMap((requests) => requests.slice(1))),
  ].slice(0, MAX_NOTIFICATION_REQUESTS);
}
