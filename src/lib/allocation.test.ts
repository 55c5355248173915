import * as fc from 'fast-check';

import { allocateAmount } from './allocation';

test('gives ties to the earlier line and splits zero weights equally', () => {
  expect(allocateAmount(100, [5, 5, 5])).toEqual([34, 33, 33]);
  expect(allocateAmount(101, [0, 0, 0])).toEqual([34, 34, 33]);
  expect(allocateAmount(7, [0, 3])).toEqual([0, 7]);
});

test('shares add up to the total and are within one minor unit of exact', () => {
  fc.assert(
    fc.property(
      fc.nat(999_999_999),
      fc.array(fc.integer({ min: 1, max: 999_999_999 }), { minLength: 1 }),
      (total, weights) => {
        const shares = allocateAmount(total, weights);
        const weightTotal = weights.reduce((sum, weight) => sum + weight);
        expect(shares.reduce((sum, share) => sum + share)).toBe(total);
        shares.forEach((share, index) =>
          expect(Math.abs(share - (total * weights[index]) / weightTotal)).toBeLessThan(1),
        );
      },
    ),
    { seed: 3 },
  );
});
