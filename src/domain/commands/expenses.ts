import { shiftDate, toIsoDate, type IsoDate } from '@/lib/calendar';

import { findIndependentSeries, getRestartThreshold } from '../queries/expense-series';
import { expenseSchema, type Expense } from '../schemas/expense';
import type { Repeat } from '../schemas/reminder';
import { findRow, parseRow, removeRow, upsertRow } from '../schemas/rows';
import type { Tables } from '../schemas/tables';
import type { Command } from './command';
import { advanceSeries, normalizeExpenseDetails, stopExpenseSeries } from './expense-series';

type ExpenseInput = Omit<Expense, 'seriesId'> & {
  /** Defaults to the stored frequency. Ignored once the series is independent of this expense. */
  repeat?: Repeat;
};

/** With a repeat, also starts a series. One that starts after today books nothing until then. */
export const saveExpense: Command<ExpenseInput> = (tables, input, context) => {
  const details = normalizeExpenseDetails(tables, input);
  const stored = findRow(tables, 'expenses', input.id);
  const expense = parseRow(expenseSchema, {
    ...stored,
    id: input.id,
    date: input.date,
    ...details,
  });
  if (findIndependentSeries(tables, stored)) return upsertRow(tables, 'expenses', expense);

  const storedSeries = findRow(tables, 'expenseSeries', stored?.seriesId);
  const seriesId = storedSeries?.id ?? expense.id;
  const frequency = input.repeat ?? storedSeries?.frequency ?? 'none';
  if (frequency === 'none') {
    const next = upsertRow(tables, 'expenses', expense);
    return storedSeries?.frequency ? stopExpenseSeries(next, { seriesId }, context) : next;
  }

  const today = toIsoDate(context.now);
  const { date } = expense;
  const withEntry = upsertRow(tables, 'expenses', { ...expense, seriesId });
  const startSeries = (next: Tables, processedThroughDate: IsoDate) =>
    advanceSeries(
      next,
      { id: seriesId, frequency, anchorDate: date, processedThroughDate, ...details },
      context,
    );
  if (storedSeries && !storedSeries.frequency)
    return startSeries(withEntry, getRestartThreshold(withEntry, storedSeries, today));
  return date > today
    ? startSeries(removeRow(withEntry, 'expenses', expense.id), shiftDate(date, -1, 'day'))
    : startSeries(withEntry, date);
};

/** The series of the expense continues, and does not add it again. */
export const removeExpense: Command<{ id: string }> = (tables, { id }) =>
  removeRow(tables, 'expenses', id);
