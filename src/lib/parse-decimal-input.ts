export interface NumberSeparators {
  decimalSeparator: string;
  groupingSeparator: string;
}

interface ParseOptions extends NumberSeparators {
  maxDecimals: number;
  allowNegative?: boolean;
  /** Currency symbols or unit names accepted before or after the digits. */
  affixes?: readonly string[];
}

export type ParseFailure =
  | { error: 'empty' | 'not_a_number' | 'misplaced_separator' | 'negative' | 'too_many_decimals' }
  | { error: 'ambiguous'; groupedValue: number; decimalValue: number };

interface Digits {
  integer: string;
  fraction: string;
}

const SIGN_PATTERN = /^([-+−–]?)\s*(.*)$/s;
/** Groups of three digits, or Indian groups of two before the last three, with one separator. */
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([., '])(?:(?:\d{3}\1)*|(?:\d{2}\1)+)\d{3}$/;
const AMBIGUOUS_PATTERN = /^([1-9]\d{0,2})([.,])(\d{3})$/;

function removeAffix(text: string, affixes: readonly string[]): string {
  for (const affix of affixes.map((value) => value.normalize('NFKC').toLowerCase())) {
    if (text.startsWith(affix)) return text.slice(affix.length).trim();
    if (text.endsWith(affix)) return text.slice(0, -affix.length).trim();
  }
  return text;
}

function splitDigits(text: string, options: ParseOptions): Digits | ParseFailure {
  const [, leading, separator, trailing] = AMBIGUOUS_PATTERN.exec(text) ?? [];
  if (leading && trailing) {
    const acceptsThreeDecimals = options.maxDecimals >= 3;
    if (acceptsThreeDecimals && separator === options.decimalSeparator) {
      return { integer: leading, fraction: trailing };
    }
    if (!acceptsThreeDecimals && separator === options.groupingSeparator) {
      return { integer: leading + trailing, fraction: '' };
    }
    return {
      error: 'ambiguous',
      groupedValue: Number(leading + trailing),
      decimalValue: Number(`${leading}.${trailing}`),
    };
  }
  const decimalIndex = GROUPED_INTEGER_PATTERN.test(text)
    ? -1
    : Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  const integer = decimalIndex < 0 ? text : text.slice(0, decimalIndex);
  const fraction = decimalIndex < 0 ? '' : text.slice(decimalIndex + 1);
  const repeatsDecimalSeparator = decimalIndex >= 0 && integer.includes(text.charAt(decimalIndex));
  const isValidInteger = /^\d*$/.test(integer) || GROUPED_INTEGER_PATTERN.test(integer);
  if (repeatsDecimalSeparator || !isValidInteger || !/^\d*$/.test(fraction)) {
    return { error: 'misplaced_separator' };
  }
  return { integer: integer.replace(/\D/g, ''), fraction };
}

/**
 * Parses a typed or pasted number with either decimal separator. The locale is consulted only for
 * one separator followed by exactly three digits, where both readings are possible.
 */
export function parseDecimalInput(
  input: string,
  options: ParseOptions,
): { value: number } | ParseFailure {
  const normalized = input
    .normalize('NFKC')
    .replace(/[\u200b-\u200f]/g, '')
    .replaceAll('’', "'")
    .trim()
    .toLowerCase();
  if (normalized === '') return { error: 'empty' };

  const [, outerSign = '', affixed = ''] = SIGN_PATTERN.exec(normalized) ?? [];
  const [, innerSign = '', text = ''] =
    SIGN_PATTERN.exec(removeAffix(affixed, options.affixes ?? [])) ?? [];
  const sign = outerSign + innerSign;
  if (sign.length > 1 || !/^[\d., ']+$/.test(text) || !/\d/.test(text))
    return { error: 'not_a_number' };

  const isNegative = sign !== '' && sign !== '+';
  if (isNegative && !options.allowNegative) return { error: 'negative' };

  const digits = splitDigits(text, options);
  if ('error' in digits) return digits;
  if (/[1-9]/.test(digits.fraction.slice(options.maxDecimals)))
    return { error: 'too_many_decimals' };

  // Saturates instead of overflowing to Infinity, so that the caller's range check applies.
  const magnitude = Math.min(
    Number(`0${digits.integer}.${digits.fraction}0`),
    Number.MAX_SAFE_INTEGER,
  );
  return { value: isNegative ? 0 - magnitude : magnitude };
}
