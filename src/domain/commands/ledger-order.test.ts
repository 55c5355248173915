import * as domain from '..';
import { createJarLedger, createRecipeLedger, getJanuaryDate } from '../../../dev/testing/ledger';

const createPourInput = (plannedCount, day) => ({
  id: 'batch',
  recipeId: 'recipe',
  plannedCount,
  pourDate: getJanuaryDate(day),
  cureDays: 0,
});

/** Returns the kinds of the conflicts of `command`, and `getOutcome` after the answers Yes and No. */
function compareAnswers(ledger, command, input, getOutcome) {
  const { tables } = ledger;
  ledger.runCommand(command, input);
  const kinds = domain.listOrderConflicts(ledger.lastChange).map(({ kind }) => kind);
  const no = getOutcome();
  ledger.tables = tables;
  ledger.runCommand(domain.appendOrderReversal(command, kinds[0]), input);
  return { kinds, yes: getOutcome(), no };
}

test.each([
  ['pour', domain.planAndPourBatch, createPourInput(12, 5), [36, 0], [24, 2400]],
  ['purchase', domain.savePurchase, { quantity: 6, totalCost: 1200 }, [36, 3600], [42, 2400]],
  ['removal', domain.saveAdjustment, { quantity: -12, reason: 'damage' }, [36, 2400], [24, 4800]],
])('a %s on the date of a count can go before it', (_name, command, fields, yes, no) => {
  const ledger = createJarLedger();
  ledger.buyStock('jar', 48, 9600, getJanuaryDate(1));
  ledger.countStock('jar', 36, getJanuaryDate(5));
  const input = { id: 'movement', materialId: 'jar', date: getJanuaryDate(5), ...fields };
  expect(
    compareAnswers(ledger, command, input, () => [
      ledger.getRow('materials', 'jar').onHand,
      ledger.getProfit().stockLosses,
    ]),
  ).toEqual({ kinds: ['count'], yes, no });
});

test('a correction that keeps its date has no conflict again', () => {
  const ledger = createJarLedger();
  ledger.countStock('jar', 36, getJanuaryDate(5));
  ledger.runCommand(domain.planAndPourBatch, createPourInput(12, 5));
  ledger.runCommand(domain.correctPour, {
    id: 'batch',
    actualCount: 11,
    wasteG: 0,
    pourDate: getJanuaryDate(5),
  });
  expect(domain.listOrderConflicts(ledger.lastChange)).toEqual([]);
});

test.each([
  [3, { kinds: ['supply'], yes: 1000, no: 3000 }],
  [7, { kinds: [], yes: 1000, no: 1000 }],
])('a pour on day %d against opening stock of the 7th gives %j', (day, expected) => {
  const ledger = createRecipeLedger();
  ledger.addMaterial('wax', {
    openingStock: { id: 'opening', quantity: 3000, totalCost: 3000, date: getJanuaryDate(7) },
  });
  expect(
    compareAnswers(
      ledger,
      domain.planAndPourBatch,
      createPourInput(10, day),
      () => ledger.getRow('materials', 'wax').onHand,
    ),
  ).toEqual(expected);
});

describe('the first purchase after an uncovered pour', () => {
  const ORDER = {
    id: 'order',
    date: getJanuaryDate(6),
    shippingAndTax: 0,
    lines: [
      { id: 'wick-line', materialId: 'wick', quantity: 50, totalCost: 500 },
      { id: 'wax-line', materialId: 'wax', quantity: 5000, totalCost: 10000 },
    ],
  };

  function createFixture(stockedQuantity) {
    const ledger = createRecipeLedger();
    ledger.addMaterial('wick', { category: 'wick', unit: 'pcs' });
    ledger.buyStock('wax', stockedQuantity, stockedQuantity, getJanuaryDate(1));
    return { ledger, getCost: () => ledger.getRow('batches', 'batch').totalCost };
  }

  test('moves with its whole order', () => {
    const { ledger, getCost } = createFixture(100);
    ledger.runCommand(domain.planAndPourBatch, createPourInput(10, 3));
    expect(compareAnswers(ledger, domain.saveSupplierOrder, ORDER, getCost)).toEqual({
      kinds: ['supply'],
      yes: 3961,
      no: 2000,
    });
    expect(domain.getSupplierOrder(ledger.tables, 'order')).toEqual({
      ...ORDER,
      date: getJanuaryDate(3),
    });
    expect(ledger.getRow('movements', 'wick-line').date).toBe(getJanuaryDate(3));
  });

  test('is a conflict also when the pour is entered last', () => {
    const { ledger, getCost } = createFixture(100);
    ledger.runCommand(domain.saveSupplierOrder, ORDER);
    expect(
      compareAnswers(ledger, domain.planAndPourBatch, createPourInput(10, 3), getCost),
    ).toEqual({ kinds: ['supply'], yes: 3961, no: 2000 });
  });

  test.each([
    [1800, 0],
    [1799, 1],
  ])(
    'with %d g of 2000 g covered has %d conflicts, and the next purchase none',
    (stockedQuantity, expected) => {
      const { ledger } = createFixture(stockedQuantity);
      ledger.runCommand(domain.planAndPourBatch, createPourInput(10, 3));
      ledger.runCommand(domain.saveSupplierOrder, ORDER);
      expect(domain.listOrderConflicts(ledger.lastChange)).toHaveLength(expected);
      ledger.buyStock('wax', 100, 100, getJanuaryDate(7));
      expect(domain.listOrderConflicts(ledger.lastChange)).toEqual([]);
    },
  );
});
