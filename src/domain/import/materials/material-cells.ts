import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH, RANGES } from '@/constants/limits';
import { roundAmount, toDecimal, type MinorUnits } from '@/lib/decimal';
import {
  convertToStockUnit,
  INPUT_UNITS,
  STOCK_UNITS,
  UNIT_FACTORS,
  type InputUnit,
  type StockUnit,
} from '@/lib/units';

import { CATEGORY_UNITS, type MaterialCategory } from '../../schemas/material';
import { findCurrencySymbol } from '../cell-values';
import { ImportError } from '../import-error';
import {
  MATERIAL_FIELDS,
  type ImportedMaterial,
  type MaterialCells,
  type MaterialChoices,
  type MaterialField,
  type MaterialRowIssue,
} from './types';
import { findCategory, findTrailingUnit, findUnit } from './vocabulary';

interface CellContext extends Pick<MaterialChoices, 'costBasis' | 'defaultUnit'> {
  header: MaterialCells;
  headingCategory: MaterialCategory | undefined;
  readNumber(text: string): number | undefined;
}

/** A number, then optionally a unit: "10 lb", "$2.50/kg", "0.80 each". */
const MEASURE_PATTERN = /^(.*?[\d)$€£-]) ?(?:(?:\/|per )? ?([a-z][a-z. ]*))?$/is;

function getStockUnit(unit: InputUnit): StockUnit {
  return STOCK_UNITS.find((stockUnit) => INPUT_UNITS[stockUnit].includes(unit)) ?? 'pcs';
}

/** Returns the material of one row, or its first issue. */
export function parseMaterialCells(
  cells: MaterialCells,
  { header, headingCategory, costBasis, defaultUnit, readNumber }: CellContext,
): ImportedMaterial | MaterialRowIssue {
  const overlongField = MATERIAL_FIELDS.find(
    (field) => cells[field].length > (field === 'supplier' ? MAX_NOTE_LENGTH : MAX_NAME_LENGTH),
  );
  if (overlongField) return { reason: 'too_long', field: overlongField };
  const issues: MaterialRowIssue[] = [];
  const addIssue = (reason: MaterialRowIssue['reason'], field?: MaterialField) =>
    void issues.push({ reason, field });

  function readMeasure(field: MaterialField): { value: number; unit?: InputUnit } | undefined {
    if (/^\s*(-*|n\/a)\s*$/i.test(cells[field])) return undefined;
    const text = cells[field]
      .normalize('NFKC')
      .replace(findCurrencySymbol(cells[field]) ?? '', '')
      .replace(/\s+/g, ' ')
      .trim();
    const [, digits = '', unitText = ''] = MEASURE_PATTERN.exec(text) ?? [];
    try {
      const [value, unit] = [readNumber(digits), findUnit(unitText)];
      if (value === undefined) return addIssue('invalid_number', field);
      return unitText && !unit ? addIssue('unknown_unit', field) : { value, unit };
    } catch (error) {
      if (!(error instanceof ImportError)) throw error;
      return addIssue('ambiguous_number', field);
    }
  }
  const [amount, cost, reorderLevel, packSize, density] = (
    ['amount', 'cost', 'reorderLevel', 'packSize', 'density'] as const
  ).map(readMeasure);

  if (cells.unit && !amount?.unit && !findUnit(cells.unit)) addIssue('unknown_unit', 'unit');
  const statedUnit =
    amount?.unit ?? findUnit(cells.unit) ?? findTrailingUnit(header.amount) ?? reorderLevel?.unit;
  // A guessed category yields to the unit: "Sea Glass" in ounces is no vessel.
  const guessedCategory = [headingCategory, findCategory(cells.name)].find(
    (guess) => guess && (!statedUnit || CATEGORY_UNITS[guess].includes(getStockUnit(statedUnit))),
  );
  const category = findCategory(cells.category) ?? guessedCategory ?? 'other';
  const [categoryUnit] = CATEGORY_UNITS[category];
  const knownUnit = statedUnit ?? (categoryUnit === 'pcs' ? 'pcs' : defaultUnit);
  if (!knownUnit && (amount?.value || reorderLevel?.value)) addIssue('missing_unit');
  const inputUnit = knownUnit ?? categoryUnit;
  const unit = getStockUnit(inputUnit);
  if (!CATEGORY_UNITS[category].includes(unit)) addIssue('unit_not_allowed');

  function convertQuantity(field: MaterialField, measure: typeof amount): number {
    const { value = 0, unit: measureUnit = inputUnit } = measure ?? {};
    // Stock below zero, as in this app's own export, is no stock.
    const quantity = convertToStockUnit(
      field === 'amount' ? Math.max(value, 0) : value,
      measureUnit,
    );
    if (getStockUnit(measureUnit) !== unit) addIssue('unit_mismatch', field);
    if (quantity < 0 || quantity > RANGES.quantity.max) addIssue('invalid_number', field);
    if (category === 'vessel' && !Number.isInteger(quantity)) addIssue('fractional_vessel');
    return quantity;
  }
  const quantity = convertQuantity('amount', amount);

  function calculateTotalCost({ value, unit: cellUnit }: NonNullable<typeof cost>): MinorUnits {
    // "Each" and "per unit" mean the row's own unit.
    const namedUnit = cellUnit ?? findTrailingUnit(header.cost);
    const costUnit = namedUnit && namedUnit !== 'pcs' ? namedUnit : inputUnit;
    const isPerUnit = cellUnit !== undefined || costBasis === 'per_unit';
    if (!isPerUnit && !costBasis) addIssue('missing_cost_basis');
    if (isPerUnit && getStockUnit(costUnit) !== unit) addIssue('unit_mismatch', 'cost');
    const unitCount = isPerUnit
      ? toDecimal(amount?.value ?? 0)
          .times(UNIT_FACTORS[inputUnit])
          .div(UNIT_FACTORS[costUnit])
      : toDecimal(1);
    const total = roundAmount(unitCount.times(value).times(100));
    if (total < 0 || total > RANGES.amount.max) addIssue('invalid_number', 'cost');
    return total;
  }

  if (
    unit === 'ml' &&
    density &&
    (density.value < RANGES.density.min || density.value > RANGES.density.max)
  )
    addIssue('invalid_number', 'density');
  const material: ImportedMaterial = {
    name: cells.name,
    category,
    unit,
    inputUnit,
    quantity,
    totalCost: cost && quantity > 0 ? calculateTotalCost(cost) : undefined,
    reorderLevel: convertQuantity('reorderLevel', reorderLevel),
    packSize: convertQuantity('packSize', packSize) || undefined,
    densityGPerMl: density?.value,
    supplierNote: cells.supplier,
    archived: /^(true|yes)$/i.test(cells.archived),
  };
  return issues[0] ?? material;
}
