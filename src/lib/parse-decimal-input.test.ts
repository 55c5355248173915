import * as fc from 'fast-check';

import { createNumberFormatter } from './number-format';
import { parseDecimalInput } from './parse-decimal-input';

const US = { decimalSeparator: '.', groupingSeparator: ',' };
const GERMAN = { decimalSeparator: ',', groupingSeparator: '.' };
const FRENCH = { decimalSeparator: ',', groupingSeparator: '\u202f' };
const SWISS = { decimalSeparator: '.', groupingSeparator: '’' };
const LOCALES = [US, GERMAN, FRENCH, SWISS];

const parseText = (text, locale, options = {}) =>
  parseDecimalInput(text, { maxDecimals: 2, affixes: ['$', '€', 'g'], ...locale, ...options });

describe.each(LOCALES)('with separators %j', (locale) => {
  test.each([
    ['12.50', 12.5],
    ['12,50', 12.5],
    ['12,5', 12.5],
    ['$12.50', 12.5],
    [' 12.50 ', 12.5],
    ['12,50 €', 12.5],
    ['１２．５', 12.5],
    ['1,200.50', 1200.5],
    ['1.200,50', 1200.5],
    ['1 200,50', 1200.5],
    ['1\u00a0200,50', 1200.5],
    ["1'200.50", 1200.5],
    ['1,200,000', 1200000],
    ['1,20,000', 120000],
    ['.5', 0.5],
    ['0,500', 0.5],
    ['12.', 12],
    ['+3', 3],
    ['500 G', 500],
    ['007', 7],
  ])('reads %j as %d', (text, value) => {
    expect(parseText(text, locale)).toEqual({ value });
  });

  test.each([
    ['', 'empty'],
    ['abc', 'not_a_number'],
    ['1e3', 'not_a_number'],
    ['.', 'not_a_number'],
    ['1/2', 'not_a_number'],
    ['5 kg', 'not_a_number'],
    ['--1', 'not_a_number'],
    ['1.2.3', 'misplaced_separator'],
    ['12 50', 'misplaced_separator'],
    ['1,20.5', 'misplaced_separator'],
    ['1.200.50', 'misplaced_separator'],
    ['0.125', 'too_many_decimals'],
    ['-1600', 'negative'],
    ['−1600', 'negative'],
    ['$-5', 'negative'],
  ])('refuses %j as %s', (text, error) => {
    expect(parseText(text, locale)).toEqual({ error });
  });
});

test('three digits after a separator are thousands only with the grouping separator of the locale', () => {
  expect(parseText('1,200', US)).toEqual({ value: 1200 });
  expect(parseText('1.200', GERMAN)).toEqual({ value: 1200 });
  expect(parseText('1.005', US)).toMatchObject({ error: 'ambiguous' });
  expect(parseText('1,200', GERMAN)).toMatchObject({ error: 'ambiguous' });
  expect(parseText('1.200', FRENCH)).toMatchObject({ error: 'ambiguous' });
});

test('a three-decimal field reads the decimal separator of the locale and reports both readings otherwise', () => {
  expect(parseText('1.250', US, { maxDecimals: 3 })).toEqual({ value: 1.25 });
  expect(parseText('1,250', GERMAN, { maxDecimals: 3 })).toEqual({ value: 1.25 });
  expect(parseText('1,250', US, { maxDecimals: 3 })).toEqual({
    error: 'ambiguous',
    groupedValue: 1250,
    decimalValue: 1.25,
  });
});

test('a count refuses a fraction', () => {
  expect(parseText('2.5', US, { maxDecimals: 0 })).toEqual({ error: 'too_many_decimals' });
  expect(parseText('2.0', US, { maxDecimals: 0 })).toEqual({ value: 2 });
});

test.each(['-1600', '−1600'])('allowNegative accepts %s', (text) => {
  expect(parseText(text, US, { allowNegative: true })).toEqual({ value: -1600 });
});

test('every displayed amount parses to the same value in every locale', () => {
  fc.assert(
    fc.property(
      fc.nat(999_999_999),
      fc.constantFrom(...LOCALES),
      fc.constantFrom(...LOCALES),
      fc.boolean(),
      (amount, writeLocale, readLocale, isSymbolTrailing) => {
        const formatter = createNumberFormatter({
          ...writeLocale,
          currencySymbol: '€',
          isSymbolTrailing,
          weightDisplay: 'g',
        });
        expect(parseText(formatter.formatCurrency(amount), readLocale)).toEqual({
          value: amount / 100,
        });
        expect(parseText(formatter.formatAmountInput(amount), readLocale)).toEqual({
          value: amount / 100,
        });
      },
    ),
    { seed: 1, numRuns: 1000 },
  );
});

test('any text gives a named error or a value with exactly the typed digits', () => {
  const numericText = fc.string({
    unit: fc.constantFrom(..."0123456789012., '-$e"),
    maxLength: 12,
  });
  const getDigits = (text) =>
    text
      .normalize('NFKC')
      .replace(/\D/g, '')
      .replace(/^0+|0+$/g, '');
  fc.assert(
    fc.property(
      fc.oneof(numericText, fc.string({ unit: 'binary' })),
      fc.constantFrom(...LOCALES),
      (text, locale) => {
        const result = parseText(text, locale);
        if ('error' in result) expect(result.error).toMatch(/^[a-z_]+$/);
        else expect(getDigits(result.value.toFixed(2))).toBe(getDigits(text));
      },
    ),
    { seed: 2, numRuns: 5000 },
  );
});

test('a very long number stays finite', () => {
  expect(parseText('9'.repeat(100_000), US)).toEqual({ value: Number.MAX_SAFE_INTEGER });
});
