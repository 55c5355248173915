import { countDaysBetween, getDatePart, shiftDate } from './calendar';

export const FREQUENCIES = ['weekly', 'monthly'] as const;
export type Frequency = (typeof FREQUENCIES)[number];

/** `anchor` and the values compared with it are all IsoDate or all LocalDateTime. */
export interface Series {
  anchor: string;
  frequency: Frequency;
}

/** Computed from the anchor, so a day clamped in a short month does not affect later months. */
export function getOccurrence({ anchor, frequency }: Series, index: number): string {
  return shiftDate(anchor, index, frequency === 'weekly' ? 'week' : 'month');
}

/** Returns the index of the first occurrence strictly after `threshold`. */
export function findNextOccurrenceIndex(series: Series, threshold: string): number {
  const elapsedDays = countDaysBetween(getDatePart(series.anchor), getDatePart(threshold));
  const maxIntervalDays = series.frequency === 'weekly' ? 7 : 31;
  let index = Math.max(0, Math.floor(elapsedDays / maxIntervalDays));
  while (getOccurrence(series, index) <= threshold) index += 1;
  return index;
}

export function getNextOccurrence(series: Series, threshold: string): string {
  return getOccurrence(series, findNextOccurrenceIndex(series, threshold));
}

/** Lists the occurrences after `exclusiveStart` up to and including `inclusiveEnd`. */
export function listOccurrences(
  series: Series,
  exclusiveStart: string,
  inclusiveEnd: string,
): string[] {
  const startIndex = findNextOccurrenceIndex(series, exclusiveStart);
  const length = findNextOccurrenceIndex(series, inclusiveEnd) - startIndex;
  return Array.from({ length }, (_, offset) => getOccurrence(series, startIndex + offset));
}
