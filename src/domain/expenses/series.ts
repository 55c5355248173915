import { toIsoDate, type IsoDate } from '@/lib/calendar';
import { getNextOccurrence, listOccurrences } from '@/lib/recurrence';

import { DomainError } from '../errors';
import { parseRow, trimOptionalText, upsertRow } from '../rows';
import type { Command, RecordTables } from '../tables';
import { expenseSchema, type Expense, type Recurrence } from './schema';

export interface ExpenseSeries {
  seriesId: string;
  /** The expense that holds `recurrence`. */
  owner: Expense;
  recurrence: Recurrence;
  nextDate: IsoDate;
}

type SeriesInput = Omit<Recurrence, 'anchorDate' | 'lastGeneratedDate'> & {
  seriesId: string;
  nextDate: IsoDate;
};

export function listExpenseSeries(tables: RecordTables): ExpenseSeries[] {
  return tables.expenses.flatMap((owner) => {
    const { seriesId, recurrence } = owner;
    if (!seriesId || !recurrence) return [];
    const { anchorDate, frequency, lastGeneratedDate } = recurrence;
    return {
      seriesId,
      owner,
      recurrence,
      nextDate: getNextOccurrence({ anchor: anchorDate, frequency }, lastGeneratedDate),
    };
  });
}

export function findExpenseSeries(
  tables: RecordTables,
  seriesId: string | undefined,
): ExpenseSeries | undefined {
  return listExpenseSeries(tables).find((series) => series.seriesId === seriesId);
}

/**
 * Returns the active series of `expense` once it no longer mirrors that expense: it has generated an
 * occurrence or was edited. From then on only `saveExpenseSeries` and `stopExpenseSeries` change it.
 */
export function findIndependentSeries(
  tables: RecordTables,
  expense: Expense | undefined,
): ExpenseSeries | undefined {
  const series = expense?.seriesId ? findExpenseSeries(tables, expense.seriesId) : undefined;
  if (!expense || !series) return undefined;
  const { anchorDate, lastGeneratedDate, amount, category, note } = series.recurrence;
  const mirrorsExpense =
    series.owner.id === expense.id &&
    anchorDate === expense.date &&
    lastGeneratedDate === expense.date &&
    amount === expense.amount &&
    category === expense.category &&
    note === expense.note;
  return mirrorsExpense ? undefined : series;
}

function getExpenseSeries(tables: RecordTables, seriesId: string): ExpenseSeries {
  const series = findExpenseSeries(tables, seriesId);
  if (!series)
    throw new DomainError('record_not_found', 'Expense series is not active', { seriesId });
  return series;
}

function listDueDates(
  { anchorDate, frequency, lastGeneratedDate }: Recurrence,
  today: IsoDate,
): IsoDate[] {
  return listOccurrences({ anchor: anchorDate, frequency }, lastGeneratedDate, today);
}

/** Adds each occurrence that is due up to today as an ordinary expense, exactly once. */
export const generateDueExpenses: Command<void> = (tables, _input, context) =>
  listExpenseSeries(tables).reduce((current, { seriesId, owner, recurrence }) => {
    const dueDates = listDueDates(recurrence, toIsoDate(context.now));
    const lastGeneratedDate = dueDates.at(-1);
    if (!lastGeneratedDate) return current;
    const { category, amount, note } = recurrence;
    const generated = dueDates.map((date) =>
      parseRow(expenseSchema, { id: context.generateId(), date, category, amount, note, seriesId }),
    );
    const next = upsertRow(current, 'expenses', {
      ...owner,
      recurrence: { ...recurrence, lastGeneratedDate },
    });
    return { ...next, expenses: next.expenses.concat(generated) };
  }, tables);

/** Changes future occurrences only. An unchanged schedule keeps its anchor, such as the 31st. */
export const saveExpenseSeries: Command<SeriesInput> = (
  tables,
  { seriesId, nextDate, ...details },
  context,
) => {
  const series = getExpenseSeries(tables, seriesId);
  const { anchorDate, frequency, lastGeneratedDate } = series.recurrence;
  if (nextDate <= lastGeneratedDate) {
    throw new DomainError('date_already_generated', 'nextDate must be after lastGeneratedDate', {
      nextDate,
      lastGeneratedDate,
    });
  }
  const isRescheduled = nextDate !== series.nextDate || details.frequency !== frequency;
  const recurrence = {
    ...details,
    note: trimOptionalText(details.note),
    anchorDate: isRescheduled ? nextDate : anchorDate,
    lastGeneratedDate,
  };
  return generateDueExpenses(
    upsertRow(tables, 'expenses', { ...series.owner, recurrence }),
    undefined,
    context,
  );
};

export const stopExpenseSeries: Command<{ seriesId: string }> = (tables, { seriesId }) =>
  upsertRow(tables, 'expenses', {
    ...getExpenseSeries(tables, seriesId).owner,
    recurrence: undefined,
  });
