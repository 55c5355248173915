import { Big } from 'big.js';

/** An integer amount of money, in hundredths of the major unit. */
export type MinorUnits = number;
export type Decimal = Big;
type DecimalSource = Decimal | number | string;

/** A repeating quotient times its divisor ends in ...4999; digits beyond this position are noise. */
const SIGNIFICANT_DECIMALS = 8;

export function toDecimal(value: DecimalSource): Decimal {
  return new Big(value);
}

export function sumDecimals(values: readonly DecimalSource[]): Decimal {
  return values.reduce<Decimal>((total, value) => total.plus(value), toDecimal(0));
}

export function convertPercentToRatio(percent: DecimalSource): Decimal {
  return toDecimal(percent).times(0.01);
}

/** Rounds half away from zero. Never returns negative zero. */
export function roundDecimal(value: DecimalSource, decimalCount: number): number {
  if (typeof value === 'number' && Number.isInteger(value)) return value + 0;
  const denoised = toDecimal(value).round(SIGNIFICANT_DECIMALS, Big.roundHalfUp);
  return denoised.round(decimalCount, Big.roundHalfUp).toNumber() + 0;
}

export function roundAmount(value: DecimalSource): MinorUnits {
  return roundDecimal(value, 0);
}

export function roundQuantity(value: DecimalSource): number {
  return roundDecimal(value, 2);
}

/** Adds two quantities of at most 2 decimals exactly, as integer hundredths. */
export function addQuantities(left: number, right: number): number {
  return (Math.round(left * 100) + Math.round(right * 100)) / 100;
}

export function convertToMajorUnits(amount: DecimalSource): Decimal {
  return toDecimal(amount).times(0.01);
}

export function convertToMinorUnits(majorUnits: number): MinorUnits {
  return roundAmount(toDecimal(majorUnits).times(100));
}
