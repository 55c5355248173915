import * as z from 'zod/mini';

import { RANGES, type NumericRange } from '@/constants/limits';
import { convertToMinorUnits } from '@/lib/decimal';
import type { NumberFormatter } from '@/lib/number-format';
import { parseDecimalInput, type ParseFailure } from '@/lib/parse-decimal-input';
import {
  convertToStockUnit,
  getDisplayUnit,
  getMaxDecimals,
  listCompatibleUnits,
  PER_CANDLE_DECIMALS,
  type InputUnit,
  type StockUnit,
} from '@/lib/units';

export interface QuantityInput {
  text: string;
  unit: InputUnit;
  /** The exact stock quantity behind `text`. Typing removes it, so an untouched field is not re-rounded. */
  storedQuantity?: number;
}

interface NumberRule {
  range: NumericRange;
  maxDecimals: number;
  affixes?: readonly string[];
  convertValue?(value: number): number;
  formatBound?(value: number): string;
}

type ReadResult<Value> = { value: Value } | { message: string };

const COMMON_CURRENCY_SYMBOLS = ['$', '€', '£', '¥'];
const ABSENT = { value: undefined };

function createReaderSchema<Input, Value>(readValue: (input: Input) => ReadResult<Value>) {
  return z.transform<Input, Value>((input, context) => {
    const result = readValue(input);
    if ('value' in result) return result.value;
    context.issues.push({ code: 'custom', message: result.message, input });
    return z.NEVER;
  });
}

function describeFailure(
  failure: ParseFailure,
  maxDecimals: number,
  formatter: NumberFormatter,
): string {
  const decimalsHint =
    maxDecimals === 0 ? 'Enter a whole number.' : `Use at most ${maxDecimals} decimal places.`;
  switch (failure.error) {
    case 'empty':
      return 'Enter a number.';
    case 'not_a_number':
      return `That isn’t a number. Use digits, like ${maxDecimals === 0 ? 12 : formatter.formatAmountInput(1250)}.`;
    case 'misplaced_separator':
      return 'A dot, comma or space is in the wrong place.';
    case 'negative':
      return 'This can’t be negative.';
    case 'too_many_decimals':
      return decimalsHint;
    case 'ambiguous': {
      const readings = `This could mean ${failure.groupedValue} or ${formatter.formatNumberInput(failure.decimalValue)}.`;
      return `${readings} ${maxDecimals < 3 ? `Leave out the thousands separator. ${decimalsHint}` : 'Type the one you mean.'}`;
    }
  }
}

/** Builds the schemas that convert editor text to domain numbers, for one locale and currency. */
export function createNumberSchemas(formatter: NumberFormatter) {
  function readNumber(text: string, rule: NumberRule): ReadResult<number> {
    const { range, maxDecimals, affixes, formatBound = formatter.formatNumber } = rule;
    const parsed = parseDecimalInput(text, {
      ...formatter.options,
      maxDecimals,
      affixes,
      allowNegative: range.min < 0,
    });
    if ('error' in parsed) return { message: describeFailure(parsed, maxDecimals, formatter) };
    const value = rule.convertValue?.(parsed.value) ?? parsed.value;
    if (value > range.max) return { message: `Enter ${formatBound(range.max)} or less.` };
    if (value < range.min)
      return {
        message: value === 0 ? 'Enter more than 0.' : `Enter ${formatBound(range.min)} or more.`,
      };
    return { value };
  }

  const readAmount = (text: string, range: NumericRange) =>
    readNumber(text, {
      range,
      maxDecimals: 2,
      affixes: [formatter.options.currencySymbol, ...COMMON_CURRENCY_SYMBOLS],
      convertValue: convertToMinorUnits,
      formatBound: formatter.formatCurrency,
    });

  const readCureDays = (text: string) =>
    readNumber(text, { range: RANGES.cureDays, maxDecimals: 0 });

  const readPercent = (text: string, range: NumericRange) =>
    readNumber(text, { range, maxDecimals: 2, affixes: ['%'] });

  function readQuantity(
    { text, unit, storedQuantity }: QuantityInput,
    range: NumericRange,
    decimalCount?: number,
  ): ReadResult<number> {
    if (storedQuantity !== undefined && storedQuantity >= range.min && storedQuantity <= range.max)
      return { value: storedQuantity };
    return readNumber(text, {
      range,
      maxDecimals: decimalCount ?? getMaxDecimals(unit),
      affixes: [`${unit}s`, unit],
      convertValue: (value) => convertToStockUnit(value, unit, decimalCount),
      formatBound: (value) => `${formatter.formatQuantityInput(value, unit)} ${unit}`,
    });
  }

  /** Tax rates such as 8.875% have three decimals. */
  const createOptionalRateSchema = (range: NumericRange) =>
    createReaderSchema<string, number | undefined>((text) =>
      text.trim() ? readNumber(text, { range, maxDecimals: 3, affixes: ['%'] }) : ABSENT,
    );

  const createOptionalQuantitySchema = (range: NumericRange) =>
    createReaderSchema<QuantityInput, number | undefined>((input) =>
      input.text.trim() ? readQuantity(input, range) : ABSENT,
    );

  return {
    amount: createReaderSchema((text: string) => readAmount(text, RANGES.amount)),
    positiveAmount: createReaderSchema((text: string) => readAmount(text, RANGES.positiveAmount)),
    optionalAmount: createReaderSchema<string, number | undefined>((text) =>
      text.trim() ? readAmount(text, RANGES.amount) : ABSENT,
    ),
    amountOrZero: createReaderSchema((text: string) =>
      readAmount(text.trim() || '0', RANGES.amount),
    ),
    signedQuantity: createReaderSchema((input: QuantityInput) =>
      readQuantity(input, { ...RANGES.quantity, min: -RANGES.quantity.max }),
    ),
    positiveQuantity: createReaderSchema((input: QuantityInput) =>
      readQuantity(input, RANGES.positiveQuantity),
    ),
    quantityOrZero: createReaderSchema((input: QuantityInput) =>
      readQuantity({ ...input, text: input.text.trim() || '0' }, RANGES.quantity),
    ),
    quantityPerCandle: createReaderSchema((input: QuantityInput) =>
      readQuantity(input, RANGES.quantityPerCandle, PER_CANDLE_DECIMALS),
    ),
    optionalQuantity: createOptionalQuantitySchema(RANGES.quantity),
    optionalPositiveQuantity: createOptionalQuantitySchema(RANGES.positiveQuantity),
    parts: createReaderSchema((text: string) => readPercent(text, RANGES.parts)),
    waterFactor: createReaderSchema((text: string) =>
      readNumber(text, { range: RANGES.waterFactor, maxDecimals: 3 }),
    ),
    burnHours: createReaderSchema((text: string) =>
      readNumber(text, { range: RANGES.burnHours, maxDecimals: 2, affixes: ['hours', 'h'] }),
    ),
    optionalTemperature: createReaderSchema<string, number | undefined>((text) =>
      text.trim()
        ? readNumber(text, { range: RANGES.temperature, maxDecimals: 1, affixes: ['°'] })
        : ABSENT,
    ),
    density: createReaderSchema((text: string) =>
      readNumber(text, { range: RANGES.density, maxDecimals: 3 }),
    ),
    waxPercent: createReaderSchema((text: string) => readPercent(text, RANGES.waxPercent)),
    fragranceLoad: createReaderSchema((text: string) =>
      readPercent(text.trim() || '0', RANGES.fragranceLoad),
    ),
    optionalRate: createOptionalRateSchema(RANGES.percent),
    optionalPricePercent: createOptionalRateSchema(RANGES.pricePercent),
    countOrZero: createReaderSchema((text: string) =>
      readNumber(text.trim() || '0', { range: { ...RANGES.candleCount, min: 0 }, maxDecimals: 0 }),
    ),
    coverDays: createReaderSchema((text: string) =>
      readNumber(text, { range: RANGES.coverDays, maxDecimals: 0 }),
    ),
    percentOrZero: createReaderSchema((text: string) =>
      readPercent(text.trim() || '0', RANGES.percent),
    ),
    candleCount: createReaderSchema((text: string) =>
      readNumber(text, { range: RANGES.candleCount, maxDecimals: 0 }),
    ),
    cureDays: createReaderSchema(readCureDays),
    optionalCureDays: createReaderSchema<string, number | undefined>((text) =>
      text.trim() ? readCureDays(text) : ABSENT,
    ),
  };
}

export type NumberSchemas = ReturnType<typeof createNumberSchemas>;

/** Returns the editor value for `quantity`, or a blank one. `unit` defaults to that of the settings. */
export function createQuantityInput(
  formatter: NumberFormatter,
  stockUnit: StockUnit,
  quantity?: number,
  unit = getDisplayUnit(stockUnit, formatter.options.weightDisplay),
): QuantityInput {
  return quantity === undefined
    ? { text: '', unit }
    : { text: formatter.formatQuantityInput(quantity, unit), unit, storedQuantity: quantity };
}

/**
 * Adapts an input to the unit of `blankInput`. A quantity of the same stock unit is kept as it is;
 * any other is cleared, because its digits would mean something else.
 */
export function adaptQuantityInput(input: QuantityInput, blankInput: QuantityInput): QuantityInput {
  const isSameStockUnit = listCompatibleUnits(blankInput.unit).includes(input.unit);
  return isSameStockUnit && input.text !== '' ? input : blankInput;
}
