import {
  convertToMajorUnits,
  roundAmount,
  roundDecimal,
  roundQuantity,
  toDecimal,
  type Decimal,
  type MinorUnits,
} from './decimal';
import type { NumberSeparators } from './parse-decimal-input';
import {
  getDisplayUnit,
  PER_CANDLE_DECIMALS,
  roundForDisplay,
  UNIT_FACTORS,
  type Grams,
  type InputUnit,
  type StockUnit,
  type WeightDisplay,
} from './units';

interface FormatOptions extends NumberSeparators {
  currencySymbol: string;
  isSymbolTrailing: boolean;
  weightDisplay: WeightDisplay;
}

export type NumberFormatter = ReturnType<typeof createNumberFormatter>;

const NO_BREAK_SPACE = '\u00a0';
const MAX_UNIT_COST_DECIMALS = 7;

export function createNumberFormatter(options: FormatOptions) {
  const { currencySymbol, decimalSeparator, groupingSeparator, weightDisplay } = options;

  function formatMagnitude(
    value: Decimal | number,
    minDecimals: number,
    maxDecimals: number,
    grouping = groupingSeparator,
  ): string {
    const fixed = Math.abs(roundDecimal(value, maxDecimals)).toFixed(maxDecimals);
    const [integer = '', paddedFraction = ''] = fixed.split('.');
    const fraction = paddedFraction.replace(/0+$/, '').padEnd(minDecimals, '0');
    return (
      integer.replace(/\B(?=(\d{3})+$)/g, grouping) + (fraction && decimalSeparator + fraction)
    );
  }

  function attachSymbol(digits: string): string {
    if (options.isSymbolTrailing) return digits + NO_BREAK_SPACE + currencySymbol;
    return currencySymbol + (/[a-z.]$/i.test(currencySymbol) ? NO_BREAK_SPACE : '') + digits;
  }

  function formatCurrency(amount: MinorUnits): string {
    return (
      (amount < 0 ? '−' : '') + attachSymbol(formatMagnitude(convertToMajorUnits(amount), 2, 2))
    );
  }

  const formatNumber = (value: number) => (value < 0 ? '−' : '') + formatMagnitude(value, 0, 4);

  /** Keeps the decimals of an amount per candle, which only such an amount has. */
  function convertExactly(quantity: number, unit: InputUnit): number {
    return quantity === roundQuantity(quantity)
      ? roundForDisplay(quantity, unit)
      : roundDecimal(quantity / UNIT_FACTORS[unit], PER_CANDLE_DECIMALS);
  }

  /** Formats a weight with no more than the four digits or 2 decimals that a scale shows. */
  function formatScaleWeight(weightG: Grams): string {
    const value = weightG / UNIT_FACTORS[weightDisplay];
    if (value < 1) return formatInUnit(roundQuantity(weightG), weightDisplay);
    const decimalCount = Math.min(
      Math.max(3 - Math.floor(Math.log10(value)), 0),
      weightDisplay === 'g' ? 1 : 2,
    );
    return formatNumber(roundDecimal(value, decimalCount)) + NO_BREAK_SPACE + weightDisplay;
  }

  /** Formats a stock quantity in `unit`. */
  function formatInUnit(quantity: number, unit: InputUnit): string {
    const value = (Math.abs(quantity) < 1 ? convertExactly : roundForDisplay)(quantity, unit);
    const unitName = unit === 'pcs' && Math.abs(value) === 1 ? 'pc' : unit;
    return formatNumber(value) + NO_BREAK_SPACE + unitName;
  }

  /** Formats minor units per stock unit with four significant digits and at least 2 decimals. */
  function formatUnitCost(unitCost: number, unit: InputUnit): string {
    const value = convertToMajorUnits(unitCost).times(UNIT_FACTORS[unit]);
    const maxDecimals = Math.min(Math.max(2, 3 - value.e), MAX_UNIT_COST_DECIMALS);
    return `${attachSymbol(formatMagnitude(value, 2, maxDecimals))} / ${unit === 'pcs' ? 'pc' : unit}`;
  }

  /** Formats minor units per gram as a price per kg or lb; `undefined` unless `displayUnit` is g or oz. */
  function formatBulkCost(unitCost: number, displayUnit: InputUnit): string | undefined {
    if (displayUnit !== 'g' && displayUnit !== 'oz') return undefined;
    const unit = displayUnit === 'g' ? 'kg' : 'lb';
    return `${formatCurrency(roundAmount(toDecimal(unitCost).times(UNIT_FACTORS[unit])))} / ${unit}`;
  }

  return {
    options,
    formatCurrency,
    formatInUnit,
    formatScaleWeight,
    /** Formats a stock quantity in the unit of the settings, as for weighing. */
    formatQuantity: (quantity: number, stockUnit: StockUnit) =>
      formatInUnit(quantity, getDisplayUnit(stockUnit, weightDisplay)),
    formatUnitCost,
    formatBulkCost,
    formatNumber,
    // Editor text omits grouping separators, which would be ambiguous after a partial edit.
    formatNumberInput: (value: number | undefined, minDecimals = 0) =>
      value === undefined ? '' : formatMagnitude(value, minDecimals, 3, ''),
    formatAmountInput: (amount: MinorUnits | undefined) =>
      amount === undefined ? '' : formatMagnitude(convertToMajorUnits(amount), 2, 2, ''),
    formatQuantityInput: (quantity: number, unit: InputUnit) =>
      formatMagnitude(convertExactly(quantity, unit), 0, 4, ''),
  };
}
