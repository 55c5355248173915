import { createNumberFormatter } from './number-format';
import { convertToStockUnit } from './units';

const createFormatter = (overrides = {}) =>
  createNumberFormatter({
    decimalSeparator: '.',
    groupingSeparator: ',',
    currencySymbol: '$',
    isSymbolTrailing: false,
    weightDisplay: 'g',
    ...overrides,
  });

test('formats amounts', () => {
  expect(createFormatter().formatCurrency(0)).toBe('$0.00');
  expect(createFormatter().formatCurrency(-999_999_999)).toBe('−$9,999,999.99');
  expect(createFormatter({ currencySymbol: 'CHF' }).formatCurrency(5)).toBe('CHF\u00a00.05');
  expect(
    createFormatter({
      decimalSeparator: ',',
      groupingSeparator: '.',
      currencySymbol: '€',
      isSymbolTrailing: true,
    }).formatCurrency(120050),
  ).toBe('1.200,50\u00a0€');
});

test('formats unit costs with useful digits', () => {
  expect(createFormatter().formatUnitCost(1.3, 'g')).toBe('$0.013 / g');
  expect(createFormatter().formatBulkCost(1.3, 'g')).toBe('$13.00 / kg');
  expect(createFormatter().formatUnitCost(701 / 6, 'pcs')).toBe('$1.168 / pc');
  expect(createFormatter({ weightDisplay: 'oz' }).formatUnitCost(1.3, 'oz')).toBe('$0.3685 / oz');
  expect(createFormatter({ weightDisplay: 'oz' }).formatBulkCost(3000 / 4535.92, 'oz')).toBe(
    '$3.00 / lb',
  );
});

test('converts between input, stock and display units', () => {
  expect(convertToStockUnit(10, 'lb')).toBe(4535.92);
  expect(convertToStockUnit(16, 'fl oz')).toBe(473.18);
  expect(convertToStockUnit(1.005, 'kg')).toBe(1005);
  expect(createFormatter({ weightDisplay: 'oz' }).formatQuantity(220, 'g')).toBe('7.76\u00a0oz');
  expect(createFormatter().formatInUnit(-0.01, 'oz')).toBe('0\u00a0oz');
  expect(createFormatter().formatInUnit(4535.92, 'lb')).toBe('10\u00a0lb');
  expect(createFormatter().formatQuantity(-1600, 'g')).toBe('−1,600\u00a0g');
});
