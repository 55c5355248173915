import {
  filterByPeriod,
  getDatePart,
  isInPeriod,
  shiftDate,
  type IsoDate,
  type Period,
} from '@/lib/calendar';
import { sortByKey } from '@/lib/collections';
import { serializeCsv, type CsvCell } from '@/lib/csv';
import { getNextOccurrence } from '@/lib/recurrence';

import { listWriteOffs } from '../batches/queries';
import { allocateSaleFees } from '../profit/breakdown';
import { getReminderSeries } from '../reminders/schedule';
import type { Reminder } from '../reminders/schema';
import type { RecordTables } from '../tables';
import * as records from './csv-records';

export const EXPORT_NAMES = [
  'sales',
  'expenses',
  'batches',
  'write_offs',
  'materials',
  'movements',
  'recipes',
  'recipe_components',
  'reminders',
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

function listCsvRecords(
  tables: RecordTables,
  exportName: ExportName,
  period: Period,
): Record<string, CsvCell>[] {
  const selectDated = <Row extends { date: IsoDate }>(rows: readonly Row[]) =>
    sortByKey(filterByPeriod(rows, period), (row) => row.date);
  switch (exportName) {
    case 'sales':
      return selectDated(tables.sales)
        .flatMap(allocateSaleFees)
        .map((row) => records.createSaleLineRecord(tables, row));
    case 'expenses':
      return selectDated(tables.expenses).map(records.createExpenseRecord);
    case 'batches':
      return tables.batches
        .filter((batch) => isInPeriod(batch.pourDate, period))
        .map((row) => records.createBatchRecord(tables, row));
    case 'write_offs':
      return selectDated(listWriteOffs(tables)).map((row) =>
        records.createWriteOffRecord(tables, row),
      );
    case 'materials':
      return tables.materials.map(records.createMaterialRecord);
    case 'movements':
      return filterByPeriod(tables.movements, period).map((row) =>
        records.createMovementRecord(tables, row),
      );
    case 'recipes':
      return tables.recipes.map((row) => records.createRecipeRecord(tables, row));
    case 'recipe_components':
      return tables.recipes.flatMap((row) => records.createComponentRecords(tables, row));
    case 'reminders':
      return tables.reminders
        .filter((reminder) => isReminderInPeriod(reminder, period))
        .map((row) => records.createReminderRecord(tables, row));
  }
}

/** Builds one file per export that has rows. Materials and recipes ignore `period`. */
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
