import type { MinorUnits } from '@/lib/decimal';
import type { InputUnit } from '@/lib/units';

import type { Material } from '../../schemas/material';
import type { ReadOptions } from '../cell-values';
import type { CsvRow } from '../csv-table';

export const MATERIAL_FIELDS = [
  'name',
  'category',
  'amount',
  'unit',
  'cost',
  'reorderLevel',
  'supplier',
  'density',
  'packSize',
  'archived',
] as const;
export type MaterialField = (typeof MATERIAL_FIELDS)[number];
/** The column index of each field. */
export type MaterialColumns = Partial<Record<MaterialField, number>>;
export type CostBasis = 'per_unit' | 'total';

export interface MaterialSheet {
  /** Empty when the sheet has none. */
  header: readonly string[];
  rows: readonly CsvRow[];
  guessedColumns: MaterialColumns;
}

export type MaterialCells = Record<MaterialField, string>;

export interface MaterialChoices extends Pick<ReadOptions, 'decimalSeparator'> {
  columns: MaterialColumns;
  costBasis?: CostBasis;
  /** For a wax, fragrance or dye whose amount has no unit. */
  defaultUnit?: InputUnit;
  /** The maker's corrections, by row number. */
  edits?: Record<number, MaterialCells | 'excluded'>;
}

export interface ImportedMaterial extends Pick<
  Material,
  | 'name'
  | 'category'
  | 'unit'
  | 'reorderLevel'
  | 'packSize'
  | 'supplierNote'
  | 'densityGPerMl'
  | 'archived'
> {
  quantity: number;
  inputUnit: InputUnit;
  /** Absent when the sheet gives no cost. */
  totalCost?: MinorUnits;
}

export interface MaterialRowIssue {
  reason:
    | 'heading'
    | 'excluded'
    | 'no_name'
    | 'too_long'
    | 'name_exists'
    | 'name_repeated'
    | 'invalid_number'
    | 'ambiguous_number'
    | 'unknown_unit'
    | 'missing_unit'
    | 'unit_mismatch'
    | 'unit_not_allowed'
    | 'fractional_vessel'
    | 'missing_cost_basis';
  field?: MaterialField;
}

export interface MaterialRow {
  rowNumber: number;
  cells: MaterialCells;
  material?: ImportedMaterial;
  issue?: MaterialRowIssue;
}
