import type { CsvCell } from '@/lib/csv';
import type { MinorUnits } from '@/lib/decimal';

import { getBatchName } from '../ledger/cure-reminders';
import { getRow } from '../schemas/rows';
import type { RecordTables } from '../schemas/tables';

export function createAmountCell(amount: MinorUnits | undefined): CsvCell {
  return amount === undefined ? undefined : { literal: (amount / 100).toFixed(2) };
}

/** For a generated value, such as a date, which needs no protection from a spreadsheet. */
export function createDateCell(date: string | undefined): CsvCell {
  return date === undefined ? undefined : { literal: date };
}

export function createBatchCells(tables: RecordTables, batchId: string | undefined) {
  return {
    batch_id: batchId,
    batch: batchId && getBatchName(tables, getRow(tables, 'batches', batchId)),
  };
}

export function createMaterialCells(tables: RecordTables, materialId: string | undefined) {
  return {
    material_id: materialId,
    material: materialId && getRow(tables, 'materials', materialId).name,
  };
}

export function findOutletName(
  tables: RecordTables,
  outletId: string | undefined,
): string | undefined {
  return outletId && getRow(tables, 'outlets', outletId).name;
}
