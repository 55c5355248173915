import { INPUT_DATE_RANGE } from '@/constants/limits';
import { isInPeriod, type IsoDate } from '@/lib/calendar';
import { memoizeByValue } from '@/lib/memoize';
import { parseDecimalInput } from '@/lib/parse-decimal-input';

import { dateSchema } from '../schemas/fields';
import { ImportError } from './import-error';

/** The maker's answers, where the file itself does not decide. */
export interface ReadOptions {
  dateOrder?: 'month_first' | 'day_first';
  decimalSeparator?: '.' | ',';
}

const CURRENCY_PATTERN = /[A-Z]{0,2}\p{Sc}|\b(?:USD|EUR|GBP|CAD|AUD|NZD|CHF|kr)\b/u;
const YEAR_FIRST_PATTERN = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)(?!\d)/;
const YEAR_LAST_PATTERN = /^(\d\d?)[-/.] ?(\d\d?)[-/.] ?(\d{4}|\d\d)(?!\d)/;
const NAMED_MONTH_PATTERN =
  /^(?:[a-z]+, )?(?:([a-z]{3})[a-z]*\.? (\d\d?)|(\d\d?)[ -]([a-z]{3})[a-z]*\.?),?[ -](\d{4}|\d\d)(?!\d)/;
const MONTH_NAMES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');

export function findCurrencySymbol(text: string): string | undefined {
  return CURRENCY_PATTERN.exec(text)?.[0];
}

/**
 * Returns a reader for a file's numbers, with currency symbols and accounting negatives. For `1,200`
 * it follows the decimal separator of the file's other `samples`, and throws when there is no single one.
 */
export function createNumberReader(samples: ReadonlySet<string>, options: ReadOptions) {
  const separators = new Set(
    Array.from(samples, (text) =>
      /([.,])(?:\d\d?|\d{4,})\D*$|(?:^|[^\d.,])0([.,])\d/.exec(text),
    ).flatMap((match) => match?.[1] ?? match?.[2] ?? []),
  );
  const decimalSeparator =
    options.decimalSeparator ?? (separators.size === 1 ? [...separators][0] : undefined);
  return memoizeByValue((text: string): number | undefined => {
    const digits = text
      .replace(CURRENCY_PATTERN, '')
      .trim()
      .replace(/^\((.*)\)$/, '-$1');
    if (/^-+$/.test(digits)) return 0;
    if (/^-?\d([.,]\d+)?e[-+]?\d\d?$/i.test(digits)) return Number(digits.replace(',', '.'));
    const parsed = parseDecimalInput(digits, {
      decimalSeparator: '',
      groupingSeparator: '',
      maxDecimals: Infinity,
      allowNegative: true,
    });
    if ('value' in parsed) return parsed.value;
    if (parsed.error !== 'ambiguous') return undefined;
    if (!decimalSeparator)
      throw new ImportError('ambiguous_number', 'The decimal separator cannot be decided', {
        sample: digits.replace(/[^\d.,]/g, ''),
      });
    return (
      (digits.includes(decimalSeparator) ? parsed.decimalValue : parsed.groupedValue) *
      (/[-−–]/.test(digits) ? -1 : 1)
    );
  });
}

function detectDateOrder(samples: ReadonlySet<string>, fallback: ReadOptions['dateOrder']) {
  const matches = Array.from(samples, (text) => YEAR_LAST_PATTERN.exec(text)).filter(
    (match) => match !== null,
  );
  const [isDayFirst, isMonthFirst] = [1, 2].map((position) =>
    matches.some((match) => Number(match[position]) > 12 && Number(match[3 - position]) <= 12),
  );
  if (isDayFirst && isMonthFirst)
    throw new ImportError('mixed_date_orders', 'Dates are both day first and month first');
  if (isDayFirst || isMonthFirst) return isDayFirst ? 'day_first' : 'month_first';
  const [sample] =
    matches.find(([, first, second]) => Number(first) !== Number(second) && Number(first) <= 12) ??
    [];
  if (sample && !fallback)
    throw new ImportError('ambiguous_date', 'The order of day and month cannot be decided', {
      sample,
    });
  return fallback;
}

/** Returns a reader for a file's dates. A time and its zone are ignored, so the date stays the seller's. */
export function createDateReader(
  samples: ReadonlySet<string>,
  fallbackOrder: ReadOptions['dateOrder'],
) {
  const dateOrder = detectDateOrder(samples, fallbackOrder);

  function splitDate(text: string): (string | undefined)[] {
    const [, first, second, year] = YEAR_LAST_PATTERN.exec(text) ?? [];
    if (year) return dateOrder === 'day_first' ? [year, second, first] : [year, first, second];
    const named = NAMED_MONTH_PATTERN.exec(text.toLowerCase());
    if (named)
      return [
        named[5],
        String(MONTH_NAMES.indexOf(named[1] ?? named[4] ?? '') + 1),
        named[2] ?? named[3],
      ];
    return YEAR_FIRST_PATTERN.exec(text)?.slice(1) ?? [];
  }

  return memoizeByValue((text: string): IsoDate | undefined => {
    const [year = '', month = '', day = ''] = splitDate(text);
    const date = `${year.padStart(4, '20')}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
    return isInPeriod(date, INPUT_DATE_RANGE) ? dateSchema.safeParse(date).data : undefined;
  });
}
