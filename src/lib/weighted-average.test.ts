import * as fc from 'fast-check';

import { toDecimal } from './decimal';
import { calculateWeightedAverage } from './weighted-average';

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
