import { roundQuantity, toDecimal, type Decimal } from './decimal';

export const STOCK_UNITS = ['g', 'ml', 'pcs'] as const;
export const WEIGHT_DISPLAYS = ['g', 'oz'] as const;

export type Grams = number;
export type StockUnit = (typeof STOCK_UNITS)[number];
export type WeightDisplay = (typeof WEIGHT_DISPLAYS)[number];
export type InputUnit = StockUnit | 'kg' | 'oz' | 'lb' | 'L' | 'fl oz';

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

export function convertToStockUnit(value: number, unit: InputUnit): number {
  return roundQuantity(toDecimal(value).times(UNIT_FACTORS[unit]));
}

export function convertFromStockUnit(quantity: number, unit: InputUnit): Decimal {
  return toDecimal(quantity).div(UNIT_FACTORS[unit]);
}
