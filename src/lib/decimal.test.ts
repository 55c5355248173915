import { addQuantities, convertToMinorUnits, roundAmount, roundQuantity } from './decimal';

test('rounds half away from zero, without negative zero', () => {
  expect([0.5, 1.5, 2.5, -0.5, -0.4, 0.49].map(roundAmount)).toEqual([1, 2, 3, -1, 0, 0]);
  expect(roundQuantity(1.005)).toBe(1.01);
});

test('has no binary floating-point residue', () => {
  expect(addQuantities(0.1, 0.2)).toBe(0.3);
  expect(convertToMinorUnits(19.99)).toBe(1999);
  expect(roundAmount('350.49999999999999')).toBe(351);
});
