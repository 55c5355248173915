import { RANGES } from '@/constants/limits';
import { shiftDate, toIsoDate, type IsoDate } from '@/lib/calendar';
import type { Frequency } from '@/lib/recurrence';

import {
  getSeriesStatus,
  listDueDates,
  listFutureEntries,
  listSeriesEntries,
  needsCatchUpConfirmation,
} from '../queries/expense-series';
import { DomainError } from '../schemas/errors';
import {
  expenseSchema,
  expenseSeriesSchema,
  type ExpenseDetails,
  type ExpenseSeries,
} from '../schemas/expense';
import { dateSchema } from '../schemas/fields';
import {
  filterRows,
  getRow,
  parseRow,
  removeRow,
  trimOptionalText,
  updateRows,
  upsertRow,
} from '../schemas/rows';
import type { RecordTables, Tables } from '../schemas/tables';
import { assertIntegerInRange } from './assertions';
import type { Command, CommandContext } from './command';

interface SeriesInput extends ExpenseDetails {
  seriesId: string;
  frequency: Frequency;
  nextDate: IsoDate;
}

export function normalizeExpenseDetails(
  tables: RecordTables,
  { category, amount, note, outletId }: ExpenseDetails,
): ExpenseDetails {
  assertIntegerInRange('amount', amount, RANGES.positiveAmount);
  return {
    category,
    amount,
    note: trimOptionalText(note),
    outletId: outletId && getRow(tables, 'outlets', outletId).id,
  };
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

/** Leaves a series that needs confirmation to `catchUpExpenseSeries`. */
export const generateDueExpenses: Command<void> = (tables, _input, context) => {
  const today = toIsoDate(context.now);
  return tables.expenseSeries
    .filter(
      (series) =>
        !needsCatchUpConfirmation(series, today) && listDueDates(series, today).length > 0,
    )
    .reduce((next, series) => advanceSeries(next, series, context), tables);
};

/** Brings each series that needs confirmation up to today, with or without its missed entries. */
export const catchUpExpenseSeries: Command<{ addsEntries: boolean }> = (
  tables,
  { addsEntries },
  context,
) => {
  const today = toIsoDate(context.now);
  const skipped = addsEntries ? {} : { processedThroughDate: shiftDate(today, -1, 'day') };
  return tables.expenseSeries
    .filter((series) => needsCatchUpConfirmation(series, today))
    .reduce((next, series) => advanceSeries(next, { ...series, ...skipped }, context), tables);
};

/** Removes what every series added after today. Each entry is added again when it falls due. */
export const removeFutureSeriesEntries: Command<void> = (tables, _input, context) => {
  const today = toIsoDate(context.now);
  const entries = new Set(
    tables.expenseSeries.flatMap((series) => listFutureEntries(tables, series, today)),
  );
  return updateRows(
    filterRows(tables, 'expenses', (expense) => !entries.has(expense)),
    'expenseSeries',
    (series) =>
      series.processedThroughDate > today ? { ...series, processedThroughDate: today } : series,
  );
};

/**
 * Changes future entries only, and restarts a stopped series. A date on its schedule keeps its anchor,
 * such as the 31st.
 */
export const saveExpenseSeries: Command<SeriesInput> = (tables, input, context) => {
  const { seriesId, frequency } = input;
  const nextDate = parseRow(dateSchema, input.nextDate);
  const stored = getRow(tables, 'expenseSeries', seriesId);
  const series = { ...stored, ...normalizeExpenseDetails(tables, input), frequency };
  if (frequency === stored.frequency && nextDate === getSeriesStatus(stored).nextDate)
    return advanceSeries(tables, series, context);

  const lastEntryDate = listSeriesEntries(tables, seriesId).at(-1)?.date;
  if (lastEntryDate && nextDate <= lastEntryDate) {
    throw new DomainError('date_already_generated', 'nextDate must be after lastEntryDate', {
      nextDate,
      lastEntryDate,
    });
  }
  const processedThroughDate = shiftDate(nextDate, -1, 'day');
  const keepsAnchor = getSeriesStatus({ ...series, processedThroughDate }).nextDate === nextDate;
  return advanceSeries(
    tables,
    { ...series, processedThroughDate, anchorDate: keepsAnchor ? series.anchorDate : nextDate },
    context,
  );
};

export const stopExpenseSeries: Command<{ seriesId: string }> = (tables, { seriesId }) =>
  upsertRow(tables, 'expenseSeries', {
    ...getRow(tables, 'expenseSeries', seriesId),
    frequency: undefined,
  });

/** Its entries stay, as ordinary expenses. */
export const removeExpenseSeries: Command<{ seriesId: string }> = (tables, input) =>
  updateRows(removeRow(tables, 'expenseSeries', input.seriesId), 'expenses', (expense) => {
    const { seriesId, ...unlinked } = expense;
    return seriesId === input.seriesId ? unlinked : expense;
  });
