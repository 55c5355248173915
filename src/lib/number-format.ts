import {
  convertToMajorUnits,
  roundAmount,
  roundDecimal,
  toDecimal,
  type Decimal,
  type MinorUnits,
} from './decimal';
import type { NumberSeparators } from './parse-decimal-input';
import {
  convertFromStockUnit,
  getDisplayUnit,
  getMaxDecimals,
  UNIT_FACTORS,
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

  function formatConverted(quantity: number, unit: InputUnit, grouping?: string): string {
    const value = convertFromStockUnit(quantity, unit);
    const isAtLeastOneOunce = (unit === 'oz' || unit === 'fl oz') && value.abs().gte(1);
    return formatMagnitude(value, 0, isAtLeastOneOunce ? 2 : getMaxDecimals(unit), grouping);
  }

  function formatQuantity(quantity: number, stockUnit: StockUnit): string {
    const unit = getDisplayUnit(stockUnit, weightDisplay);
    const unitName = unit === 'pcs' && Math.abs(quantity) === 1 ? 'pc' : unit;
    return (quantity < 0 ? '−' : '') + formatConverted(quantity, unit) + NO_BREAK_SPACE + unitName;
  }

  /** Formats minor units per stock unit with four significant digits and at least 2 decimals. */
  function formatUnitCost(unitCost: number, stockUnit: StockUnit): string {
    const unit = getDisplayUnit(stockUnit, weightDisplay);
    const value = convertToMajorUnits(unitCost).times(UNIT_FACTORS[unit]);
    const maxDecimals = Math.min(Math.max(2, 3 - value.e), MAX_UNIT_COST_DECIMALS);
    return `${attachSymbol(formatMagnitude(value, 2, maxDecimals))} / ${unit === 'pcs' ? 'pc' : unit}`;
  }

  /** Formats minor units per gram as a price per kg or lb; `undefined` for other stock units. */
  function formatBulkCost(unitCost: number, stockUnit: StockUnit): string | undefined {
    if (stockUnit !== 'g') return undefined;
    const unit = weightDisplay === 'g' ? 'kg' : 'lb';
    return `${formatCurrency(roundAmount(toDecimal(unitCost).times(UNIT_FACTORS[unit])))} / ${unit}`;
  }

  return {
    options,
    formatCurrency,
    formatQuantity,
    formatUnitCost,
    formatBulkCost,
    formatNumber: (value: number) => (value < 0 ? '−' : '') + formatMagnitude(value, 0, 3),
    // Editor text omits grouping separators, which would be ambiguous after a partial edit.
    formatNumberInput: (value: number, minDecimals = 0) =>
      formatMagnitude(value, minDecimals, 3, ''),
    formatAmountInput: (amount: MinorUnits | undefined) =>
      amount === undefined ? '' : formatMagnitude(convertToMajorUnits(amount), 2, 2, ''),
    formatQuantityInput: (quantity: number, unit: InputUnit) => formatConverted(quantity, unit, ''),
  };
}
