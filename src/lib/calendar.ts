import dayjs from 'dayjs';

/** A local calendar date, `YYYY-MM-DD`. Values compare chronologically as strings. */
export type IsoDate = string;
/** A local wall-clock time, `YYYY-MM-DDTHH:mm`, without a time zone. */
export type LocalDateTime = string;

/** Both ends are inclusive. */
export interface Period {
  startDate: IsoDate;
  endDate: IsoDate;
}

export type PeriodPreset = 'this_month' | 'last_30_days' | 'this_year' | 'all_time';

export const ALL_TIME: Period = { startDate: '0000-01-01', endDate: '9999-12-31' };

/** Uses noon because a daylight-saving change can skip local midnight. */
function parseIsoDate(date: IsoDate) {
  return dayjs(`${date}T12:00`);
}

export function toIsoDate(instant: Date): IsoDate {
  return dayjs(instant).format('YYYY-MM-DD');
}

export function toLocalDateTime(instant: Date): LocalDateTime {
  return dayjs(instant).format('YYYY-MM-DDTHH:mm');
}

export function toInstant(dateTime: LocalDateTime): Date {
  return dayjs(dateTime).toDate();
}

export function getDatePart(dateTime: LocalDateTime): IsoDate {
  return dateTime.slice(0, 10);
}

export function getTimePart(dateTime: LocalDateTime): string {
  return dateTime.slice(11);
}

/** Adds calendar units to an IsoDate or LocalDateTime. Keeps the time; clamps to the month's end. */
export function shiftDate(value: string, amount: number, unit: 'day' | 'week' | 'month'): string {
  return toIsoDate(parseIsoDate(getDatePart(value)).add(amount, unit).toDate()) + value.slice(10);
}

export function shiftHours(dateTime: LocalDateTime, hourCount: number): LocalDateTime {
  return toLocalDateTime(dayjs(dateTime).add(hourCount, 'hour').toDate());
}

export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return parseIsoDate(endDate).diff(parseIsoDate(startDate), 'day');
}

export function getMonthPeriod(date: IsoDate): Period {
  const month = date.slice(0, 7);
  return { startDate: `${month}-01`, endDate: `${month}-${parseIsoDate(date).daysInMonth()}` };
}

export function getPresetPeriod(preset: PeriodPreset, today: IsoDate): Period {
  switch (preset) {
    case 'this_month':
      return getMonthPeriod(today);
    case 'last_30_days':
      return { startDate: shiftDate(today, -29, 'day'), endDate: today };
    case 'this_year':
      return { startDate: `${today.slice(0, 4)}-01-01`, endDate: `${today.slice(0, 4)}-12-31` };
    case 'all_time':
      return ALL_TIME;
  }
}

export function isInPeriod(date: IsoDate, period: Period): boolean {
  return date >= period.startDate && date <= period.endDate;
}

export function filterByPeriod<Row extends { date: IsoDate }>(
  rows: readonly Row[],
  period: Period,
): Row[] {
  return rows.filter((row) => isInPeriod(row.date, period));
}

/** Formats an IsoDate or LocalDateTime with a dayjs `template`. */
export function formatDate(value: string, template = 'D MMM YYYY'): string {
  return dayjs(value).format(template);
}

/** Includes seconds, because iOS refuses to create a file whose name exists. */
export function formatFileTimestamp(instant: Date): string {
  return dayjs(instant).format('YYYY-MM-DD-HHmmss');
}
