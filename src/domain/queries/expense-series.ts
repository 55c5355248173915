import { shiftDate, type IsoDate } from '@/lib/calendar';
import { getNextOccurrence, listOccurrences } from '@/lib/recurrence';

import { sortInLedgerOrder } from '../ledger/stock-history';
import type { Expense, ExpenseSeries } from '../schemas/expense';
import type { RecordTables } from '../schemas/tables';
import { getLatestTime } from './reminders';

export interface SeriesStatus {
  seriesId: string;
  series: ExpenseSeries;
  /** Absent while the series is stopped. */
  nextDate?: IsoDate;
}

export function getSeriesStatus(series: ExpenseSeries): SeriesStatus {
  const { id, frequency, anchorDate, processedThroughDate } = series;
  return {
    seriesId: id,
    series,
    nextDate:
      frequency && getNextOccurrence({ anchor: anchorDate, frequency }, processedThroughDate),
  };
}

/** Lists the series that are not stopped. */
export function listExpenseSeries(tables: RecordTables): SeriesStatus[] {
  return tables.expenseSeries.filter((series) => series.frequency).map(getSeriesStatus);
}

export function findExpenseSeries(
  tables: RecordTables,
  seriesId: string | undefined,
): SeriesStatus | undefined {
  return listExpenseSeries(tables).find((status) => status.seriesId === seriesId);
}

/** Lists the expenses of a series, oldest first. */
export function listSeriesEntries(tables: RecordTables, seriesId: string): Expense[] {
  return sortInLedgerOrder(tables.expenses.filter((expense) => expense.seriesId === seriesId));
}

export function listDueDates(
  { anchorDate, frequency, processedThroughDate }: ExpenseSeries,
  today: IsoDate,
): IsoDate[] {
  return frequency && processedThroughDate < today
    ? listOccurrences({ anchor: anchorDate, frequency }, processedThroughDate, today)
    : [];
}

/**
 * Returns the running series of `expense` once it no longer mirrors that expense: it has added an
 * entry or was edited. Until then, correcting the expense also corrects the series that it started.
 */
export function findIndependentSeries(
  tables: RecordTables,
  expense: Expense | undefined,
): SeriesStatus | undefined {
  const status = findExpenseSeries(tables, expense?.seriesId);
  if (!expense || !status) return undefined;
  const { id, anchorDate, processedThroughDate, amount, category, note } = status.series;
  const mirrorsExpense =
    id === expense.id &&
    anchorDate === expense.date &&
    processedThroughDate === expense.date &&
    amount === expense.amount &&
    category === expense.category &&
    note === expense.note;
  return mirrorsExpense ? undefined : status;
}

const MAX_AUTOMATIC_CATCH_UP_MONTHS = 12;

/** True when the series is so far behind that the device's clock may be wrong. */
export function needsCatchUpConfirmation(series: ExpenseSeries, today: IsoDate): boolean {
  const { nextDate } = getSeriesStatus(series);
  return (
    nextDate !== undefined && nextDate < shiftDate(today, -MAX_AUTOMATIC_CATCH_UP_MONTHS, 'month')
  );
}

/** Lists the entries that a series added for dates after today, as it does under a wrong clock. */
export function listFutureEntries(
  tables: RecordTables,
  series: ExpenseSeries,
  today: IsoDate,
): Expense[] {
  return series.processedThroughDate > today
    ? listSeriesEntries(tables, series.id).filter(({ date }) => date > today)
    : [];
}

/** A stopped series resumes today, because its earlier occurrences were already added or skipped. */
export function getRestartThreshold(
  tables: RecordTables,
  series: ExpenseSeries,
  today: IsoDate,
): IsoDate {
  return getLatestTime(
    series.processedThroughDate === today ? today : shiftDate(today, -1, 'day'),
    listSeriesEntries(tables, series.id).at(-1)?.date,
  );
}
