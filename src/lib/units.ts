import { roundDecimal, toDecimal } from './decimal';

export const STOCK_UNITS = ['g', 'ml', 'pcs'] as const;
export const INPUT_UNIT_VALUES = [...STOCK_UNITS, 'kg', 'oz', 'lb', 'L', 'fl oz'] as const;
export const WEIGHT_DISPLAYS = ['g', 'oz'] as const;

export const TEMPERATURE_UNITS = ['C', 'F'] as const;
/** An amount per candle has more decimals than stock does, because dye is used in tiny amounts. */
export const PER_CANDLE_DECIMALS = 4;

export type Grams = number;
export type StockUnit = (typeof STOCK_UNITS)[number];
export type WeightDisplay = (typeof WEIGHT_DISPLAYS)[number];
export type InputUnit = (typeof INPUT_UNIT_VALUES)[number];

/** Stock units per input unit. The US customary factors are exact by definition. */
export const UNIT_FACTORS: Record<InputUnit, number> = {
  g: 1,
  kg: 1000,
  oz: 28.349523125,
  lb: 453.59237,
  ml: 1,
  L: 1000,
  'fl oz': 29.5735295625,
  pcs: 1,
};

export const INPUT_UNITS: Record<StockUnit, readonly InputUnit[]> = {
  g: ['g', 'kg', 'oz', 'lb'],
  ml: ['ml', 'L', 'fl oz'],
  pcs: ['pcs'],
};

export function getDisplayUnit(stockUnit: StockUnit, weightDisplay: WeightDisplay): InputUnit {
  if (weightDisplay === 'g' || stockUnit === 'pcs') return stockUnit;
  return stockUnit === 'g' ? 'oz' : 'fl oz';
}

export function getMaxDecimals(unit: InputUnit): number {
  return UNIT_FACTORS[unit] === 1 ? 2 : 3;
}

export function convertToStockUnit(value: number, unit: InputUnit, decimalCount = 2): number {
  return roundDecimal(toDecimal(value).times(UNIT_FACTORS[unit]), decimalCount);
}

/** Converts a stock quantity to the number that is displayed for it in `unit`. */
export function roundForDisplay(quantity: number, unit: InputUnit): number {
  const value = quantity / UNIT_FACTORS[unit];
  const isAtLeastOneOunce = (unit === 'oz' || unit === 'fl oz') && Math.abs(value) >= 1;
  return roundDecimal(value, isAtLeastOneOunce ? 2 : getMaxDecimals(unit));
}

/** Lists the input units that measure the same thing as `unit`. */
export function listCompatibleUnits(unit: InputUnit): readonly InputUnit[] {
  return Object.values(INPUT_UNITS).find((units) => units.includes(unit)) ?? [];
}

/** Converts `value` from the other unit to `targetUnit`, to one decimal. */
export function convertTemperature(
  value: number,
  targetUnit: (typeof TEMPERATURE_UNITS)[number],
): number {
  return roundDecimal(targetUnit === 'F' ? value * 1.8 + 32 : (value - 32) / 1.8, 1);
}
