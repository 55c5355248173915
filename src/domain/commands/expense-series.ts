import { shiftDate, toIsoDate, type IsoDate } from '@/lib/calendar';
import type { Frequency } from '@/lib/recurrence';

import { getSeriesStatus, listDueDates, listSeriesEntries } from '../queries/expense-series';
import { DomainError } from '../schemas/errors';
import {
  expenseSchema,
  expenseSeriesSchema,
  type ExpenseDetails,
  type ExpenseSeries,
} from '../schemas/expense';
import { dateSchema } from '../schemas/fields';
import { getRow, parseRow, trimOptionalText, upsertRow } from '../schemas/rows';
import type { Tables } from '../schemas/tables';
import type { Command, CommandContext } from './command';

interface SeriesInput extends ExpenseDetails {
  seriesId: string;
  frequency: Frequency;
  nextDate: IsoDate;
}

export function normalizeExpenseDetails({
  category,
  amount,
  note,
}: ExpenseDetails): ExpenseDetails {
  return { category, amount, note: trimOptionalText(note) };
}

/** Saves `series` and adds each of its occurrences that is due up to today, exactly once. */
export function advanceSeries(
  tables: Tables,
  series: ExpenseSeries,
  context: CommandContext,
): Tables {
  const dueDates = listDueDates(parseRow(expenseSeriesSchema, series), toIsoDate(context.now));
  const entries = dueDates.map((date) =>
    parseRow(expenseSchema, { ...series, id: context.generateId(), date, seriesId: series.id }),
  );
  const processedThroughDate = dueDates.at(-1) ?? series.processedThroughDate;
  const next = upsertRow(tables, 'expenseSeries', { ...series, processedThroughDate });
  return entries.length === 0 ? next : { ...next, expenses: next.expenses.concat(entries) };
}

export const generateDueExpenses: Command<void> = (tables, _input, context) =>
  tables.expenseSeries
    .filter((series) => listDueDates(series, toIsoDate(context.now)).length > 0)
    .reduce((next, series) => advanceSeries(next, series, context), tables);

/**
 * Changes future entries only, and restarts a stopped series. An unchanged schedule keeps its anchor,
 * such as the 31st.
 */
export const saveExpenseSeries: Command<SeriesInput> = (tables, input, context) => {
  const { seriesId, frequency } = input;
  const nextDate = parseRow(dateSchema, input.nextDate);
  const stored = getRow(tables, 'expenseSeries', seriesId);
  const series = { ...stored, ...normalizeExpenseDetails(input), frequency };
  if (frequency === stored.frequency && nextDate === getSeriesStatus(stored).nextDate)
    return advanceSeries(tables, series, context);

  const lastEntryDate = listSeriesEntries(tables, seriesId).at(-1)?.date;
  if (lastEntryDate && nextDate <= lastEntryDate) {
    throw new DomainError('date_already_generated', 'nextDate must be after lastEntryDate', {
      nextDate,
      lastEntryDate,
    });
  }
  return advanceSeries(
    tables,
    { ...series, anchorDate: nextDate, processedThroughDate: shiftDate(nextDate, -1, 'day') },
    context,
  );
};

export const stopExpenseSeries: Command<{ seriesId: string }> = (tables, { seriesId }) =>
  upsertRow(tables, 'expenseSeries', {
    ...getRow(tables, 'expenseSeries', seriesId),
    frequency: undefined,
  });
