import * as fc from 'fast-check';

import { stringifyUpdate } from './json';

test('stringifyUpdate equals JSON.stringify after any splice', () => {
  const rows = fc.array(fc.record({ note: fc.string() }), { maxLength: 4 });
  fc.assert(
    fc.property(rows, fc.nat(4), fc.nat(2), rows, (previous, index, removedCount, added) => {
      const next = previous.toSpliced(index, removedCount, ...added);
      expect(stringifyUpdate(next, previous, JSON.stringify(previous))).toBe(JSON.stringify(next));
    }),
    { seed: 7, numRuns: 1000 },
  );
});

test('an update at any position serializes like the whole array', () => {
  fc.assert(
    fc.property(
      fc.array(fc.jsonValue()),
      fc.nat(10),
      fc.nat(3),
      fc.array(fc.jsonValue(), { maxLength: 2 }),
      (previous, index, removedCount, added) => {
        const next = previous.toSpliced(index, removedCount, ...added);
        expect(stringifyUpdate(next, previous, JSON.stringify(previous))).toBe(
          JSON.stringify(next),
        );
      },
    ),
    { seed: 20270108, numRuns: 500 },
  );
});
