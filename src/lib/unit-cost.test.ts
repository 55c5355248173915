import * as fc from 'fast-check';

import { roundAmount, sumDecimals, toDecimal } from './decimal';
import { calculateTotalValue, calculateWeightedAverage } from './unit-cost';

test('every average of a purchase sequence equals the big.js result', () => {
  const createQuantityArbitrary = (min) =>
    fc
      .oneof(fc.integer({ min, max: 1000 }), fc.integer({ min, max: 1e9 }))
      .map((hundredths) => hundredths / 100);
  const purchase = fc.tuple(
    createQuantityArbitrary(0),
    createQuantityArbitrary(1),
    fc.oneof(fc.constant(0), fc.nat(999_999_999)),
  );
  fc.assert(
    fc.property(fc.array(purchase, { minLength: 1 }), (purchases) => {
      let average = 0;
      for (const [quantity, addedQuantity, addedCost] of purchases) {
        const expected = toDecimal(average)
          .times(quantity)
          .plus(addedCost)
          .div(toDecimal(quantity).plus(addedQuantity))
          .toNumber();
        average = calculateWeightedAverage(quantity, average, addedQuantity, addedCost);
        expect(average).toBe(expected);
      }
    }),
    { seed: 6, numRuns: 3000 },
  );
});

test('a total value equals the big.js result', () => {
  const item = fc
    .tuple(fc.nat(5000), fc.constantFrom(1, 100), fc.nat(99_999), fc.integer({ min: 1, max: 24 }))
    .map(([digits, divisor, cost, count]) => ({
      quantity: digits / divisor,
      unitCost: cost / count,
    }));
  fc.assert(
    fc.property(fc.array(item, { maxLength: 3 }), (items) => {
      expect(calculateTotalValue(items)).toBe(
        roundAmount(
          sumDecimals(items.map(({ quantity, unitCost }) => toDecimal(quantity).times(unitCost))),
        ),
      );
    }),
    { seed: 8, numRuns: 5000 },
  );
});
