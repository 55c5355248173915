import {
  filterByPeriod,
  getDatePart,
  isInPeriod,
  shiftDate,
  type IsoDate,
  type Period,
} from '@/lib/calendar';
import { serializeCsv, type CsvCell } from '@/lib/csv';
import { getNextOccurrence } from '@/lib/recurrence';

import { sortInLedgerOrder } from '../ledger/stock-history';
import { listWriteOffs } from '../queries/batches';
import { getReminderSeries } from '../queries/reminders';
import { selectPostings } from '../reports/postings';
import { listRecordYears } from '../reports/year-summary';
import type { Batch } from '../schemas/batch';
import type { Reminder } from '../schemas/reminder';
import type { RecordTables } from '../schemas/tables';
import {
  createExpenseRecord,
  createImportRecord,
  createMatchRecord,
  createOutletRecord,
  createSaleLineRecords,
  createSaleTotalRecord,
  createSeriesRecord,
  createYearRecords,
} from './money-records';
import {
  createBatchRecord,
  createBurnRecords,
  createComponentRecords,
  createMaterialRecord,
  createMovementRecords,
  createOrderRecords,
  createRecipeRecord,
  createReminderRecord,
  createWriteOffRecord,
} from './stock-records';

export const EXPORT_NAMES = [
  'sales',
  'sale_totals',
  'expenses',
  'year_summary',
  'batches',
  'write_offs',
  'burn_tests',
  'materials',
  'movements',
  'supplier_orders',
  'recipes',
  'recipe_components',
  'outlets',
  'expense_series',
  'reminders',
  'imports',
  'product_matches',
] as const;
export type ExportName = (typeof EXPORT_NAMES)[number];

export interface CsvFile {
  exportName: ExportName;
  rowCount: number;
  content: string;
}

/** A pending series is in the period when any of its occurrences is. */
function isReminderInPeriod(reminder: Reminder, period: Period): boolean {
  const series = reminder.done ? undefined : getReminderSeries(reminder);
  const startsEarlier = series && reminder.fireAt < period.startDate;
  const time = startsEarlier
    ? getNextOccurrence(series, `${shiftDate(period.startDate, -1, 'day')}T23:59`)
    : reminder.fireAt;
  return isInPeriod(getDatePart(time), period);
}

/** Includes the batches that the period's sales and write-offs name, whose cost is nowhere else. */
function selectBatches(tables: RecordTables, period: Period): Batch[] {
  const soldIds = new Set(
    selectPostings(tables, { period }).flatMap(({ lines }) => lines.map((line) => line.batchId)),
  );
  return tables.batches.filter(
    ({ id, pourDate, writeOffs }) =>
      isInPeriod(pourDate, period) ||
      soldIds.has(id) ||
      filterByPeriod(writeOffs, period).length > 0,
  );
}

function listCsvRecords(
  tables: RecordTables,
  exportName: ExportName,
  period: Period,
): Record<string, CsvCell>[] {
  const selectDated = <Row extends { date: IsoDate }>(rows: readonly Row[]) =>
    sortInLedgerOrder(filterByPeriod(rows, period));
  switch (exportName) {
    case 'sales':
      return createSaleLineRecords(tables, sortInLedgerOrder(selectPostings(tables, { period })));
    case 'sale_totals':
      return sortInLedgerOrder(selectPostings(tables, { period })).map((row) =>
        createSaleTotalRecord(tables, row),
      );
    case 'year_summary':
      return listRecordYears(tables, period).flatMap((year) => createYearRecords(tables, year));
    case 'imports':
      return tables.imports.map(createImportRecord);
    case 'product_matches':
      return tables.productMatches.map((row) => createMatchRecord(tables, row));
    case 'outlets':
      return tables.outlets.map(createOutletRecord);
    case 'expense_series':
      return tables.expenseSeries.map((row) => createSeriesRecord(tables, row));
    case 'supplier_orders':
      return createOrderRecords(tables, selectDated(tables.supplierOrders));
    case 'expenses':
      return selectDated(tables.expenses).map((row) => createExpenseRecord(tables, row));
    case 'batches':
      return selectBatches(tables, period).map((row) => createBatchRecord(tables, row));
    case 'write_offs':
      return selectDated(listWriteOffs(tables)).map((row) => createWriteOffRecord(tables, row));
    case 'burn_tests':
      return tables.burnTests
        .filter((burnTest) => filterByPeriod([burnTest, ...burnTest.burns], period).length > 0)
        .flatMap((row) => createBurnRecords(tables, row));
    case 'materials':
      return tables.materials.map(createMaterialRecord);
    case 'movements':
      return createMovementRecords(tables, selectDated(tables.movements));
    case 'recipes':
      return tables.recipes.map((row) => createRecipeRecord(tables, row));
    case 'recipe_components':
      return tables.recipes.flatMap((row) => createComponentRecords(tables, row));
    case 'reminders':
      return tables.reminders
        .filter((reminder) => isReminderInPeriod(reminder, period))
        .map((row) => createReminderRecord(tables, row));
  }
}

/** Builds one file per export that has rows. Records without a date ignore `period`. */
export function buildCsvFiles(
  tables: RecordTables,
  exportNames: readonly ExportName[],
  period: Period,
): CsvFile[] {
  return exportNames.flatMap((exportName) => {
    const csvRecords = listCsvRecords(tables, exportName, period);
    const [firstRecord] = csvRecords;
    if (!firstRecord) return [];
    const rows = csvRecords.map((record) => Object.values(record));
    return {
      exportName,
      rowCount: rows.length,
      content: serializeCsv([Object.keys(firstRecord), ...rows]),
    };
  });
}
