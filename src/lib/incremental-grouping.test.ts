import * as fc from 'fast-check';

import { groupByKey } from './collections';
import { memoizeGrouping } from './incremental-grouping';

const getKey = ({ key }) => key;

test('equals a full grouping after each insertion, replacement and removal', () => {
  const editArbitrary = fc.record({
    offsetFromEnd: fc.nat(12),
    removedCount: fc.nat(3),
    added: fc.array(fc.record({ key: fc.nat(4) }), { maxLength: 6 }),
  });
  fc.assert(
    fc.property(fc.array(editArbitrary, { minLength: 20 }), (edits) => {
      const getGroups = memoizeGrouping(getKey);
      let items = [];
      let nextId = 0;
      for (const { offsetFromEnd, removedCount, added } of edits) {
        items = items.toSpliced(
          Math.max(items.length - offsetFromEnd, 0),
          removedCount,
          ...added.map(({ key }) => ({ key, id: nextId++ })),
        );
        expect(getGroups(items)).toEqual(groupByKey(items, getKey));
      }
    }),
    { seed: 1 },
  );
});

test('an append changes neither the other groups nor the earlier result', () => {
  const getGroups = memoizeGrouping(getKey);
  const items = [{ key: 'wax' }, { key: 'oil' }];
  const before = getGroups(items);
  const after = getGroups([...items, { key: 'wax' }]);

  expect(after.get('oil')).toBe(before.get('oil'));
  expect([before.get('wax').length, after.get('wax').length]).toEqual([1, 2]);
});
