import { toIsoDate, type IsoDate } from '@/lib/calendar';

import type { Repeat } from '../reminders/schema';
import { findRow, getRow, removeRow, trimOptionalText, upsertRow } from '../rows';
import type { Command, RecordTables } from '../tables';
import type { Expense } from './schema';
import { findIndependentSeries, generateDueExpenses } from './series';

type ExpenseInput = Omit<Expense, 'seriesId' | 'recurrence'> & {
  /** Defaults to the stored frequency. Ignored once the series is independent of this expense. */
  repeat?: Repeat;
};

/**
 * Returns the date after which a repeat that starts on `date` generates expenses. A stopped series
 * resumes after today, because its earlier occurrences were already generated or skipped.
 */
function getGenerationStartDate(
  existing: Expense | undefined,
  date: IsoDate,
  today: IsoDate,
): IsoDate {
  const isResuming = existing?.seriesId !== undefined && !existing.recurrence;
  return isResuming && today > date ? today : date;
}

export const saveExpense: Command<ExpenseInput> = (tables, input, context) => {
  const { id, date } = input;
  const details = {
    category: input.category,
    amount: input.amount,
    note: trimOptionalText(input.note),
  };
  const existing = findRow(tables, 'expenses', id);
  const expense = { ...existing, id, date, ...details };
  if (findIndependentSeries(tables, existing)) return upsertRow(tables, 'expenses', expense);

  const frequency = input.repeat ?? existing?.recurrence?.frequency ?? 'none';
  if (frequency === 'none')
    return upsertRow(tables, 'expenses', { ...expense, recurrence: undefined });

  const lastGeneratedDate = getGenerationStartDate(existing, date, toIsoDate(context.now));
  const recurrence = { frequency, anchorDate: date, lastGeneratedDate, ...details };
  const next = upsertRow(tables, 'expenses', {
    ...expense,
    seriesId: expense.seriesId ?? id,
    recurrence,
  });
  return generateDueExpenses(next, undefined, context);
};

export function findSeriesSuccessor(
  tables: RecordTables,
  { id, seriesId }: Expense,
): Expense | undefined {
  return tables.expenses.findLast((expense) => expense.seriesId === seriesId && expense.id !== id);
}

/** An active series continues on another of its expenses, and ends with its last one. */
export const removeExpense: Command<{ id: string }> = (tables, { id }) => {
  const expense = getRow(tables, 'expenses', id);
  const successor = expense.recurrence && findSeriesSuccessor(tables, expense);
  const next = removeRow(tables, 'expenses', id);
  return successor
    ? upsertRow(next, 'expenses', { ...successor, recurrence: expense.recurrence })
    : next;
};
