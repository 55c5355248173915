import type { CsvCell } from '@/lib/csv';
import type { MinorUnits } from '@/lib/decimal';

import { getBatchName } from '../ledger/cure-reminders';
import { getRow } from '../schemas/rows';
import type { RecordTables } from '../schemas/tables';

/** `toFixed` is several times slower than this lookup. */
const DECIMAL_TEXTS = Array.from(
  { length: 100 },
  (_, cents) => `.${String(cents).padStart(2, '0')}`,
);

export function createAmountCell(amount: MinorUnits | undefined): CsvCell {
  if (amount === undefined) return undefined;
  const magnitude = amount < 0 ? -amount : amount;
  const cents = magnitude % 100;
  return { literal: `${amount < 0 ? '-' : ''}${(magnitude - cents) / 100}${DECIMAL_TEXTS[cents]}` };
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
