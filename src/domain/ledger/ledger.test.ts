import * as domain from '..';
import {
  createJarLedger,
  createLedger,
  createRecipeLedger,
  getJanuaryDate,
  JANUARY,
} from '../../../dev/testing/ledger';

const getOutcome = (ledger) => [
  ledger.getRow('materials', 'jar').onHand,
  ledger.getProfit().stockLosses,
];

function createStockedLedger() {
  const ledger = createJarLedger();
  ledger.buyStock('jar', 48, 9600, getJanuaryDate(1));
  return ledger;
}

describe('ledger order', () => {
  test('a purchase entered late goes before a later count', () => {
    const ledger = createStockedLedger();
    ledger.countStock('jar', 72, getJanuaryDate(5));
    ledger.adjustStock('jar', -3, 'damage', getJanuaryDate(6));
    ledger.buyStock('jar', 24, 4800, getJanuaryDate(3));
    expect(getOutcome(ledger)).toEqual([69, 600]);
    expect(
      domain
        .getStockHistory(ledger.tables, 'jar')
        .map(({ quantity, onHand }) => [quantity, onHand]),
    ).toEqual([
      [48, 48],
      [24, 72],
      [0, 72],
      [-3, 69],
    ]);
    expect(domain.listAbsorbingCounts(ledger.lastChange)).toMatchObject([{ countedQuantity: 72 }]);
  });

  test('a count entered late goes before a later purchase', () => {
    const ledger = createStockedLedger();
    ledger.buyStock('jar', 24, 4800, getJanuaryDate(6));
    ledger.countStock('jar', 48, getJanuaryDate(2));
    expect(getOutcome(ledger)).toEqual([72, 0]);
    expect(domain.listAbsorbingCounts(ledger.lastChange)).toEqual([]);
  });

  test('a pour entered late explains a later count', () => {
    const ledger = createStockedLedger();
    ledger.countStock('jar', 36, getJanuaryDate(5));
    ledger.pourBatch('batch', 12, { pourDate: getJanuaryDate(3) });
    expect(getOutcome(ledger)).toEqual([36, 0]);
  });

  test('an edited movement keeps its entry order, also when its date changes and changes back', () => {
    const ledger = createJarLedger();
    const id = ledger.buyStock('jar', 48, 9600, getJanuaryDate(2));
    ledger.countStock('jar', 48, getJanuaryDate(2));
    ledger.buyStock('jar', 48, 9600, getJanuaryDate(4), { id });
    expect(getOutcome(ledger)).toEqual([96, 0]);
    ledger.buyStock('jar', 48, 9600, getJanuaryDate(2), { id });
    expect(getOutcome(ledger)).toEqual([48, 0]);
  });

  test('stock counted before any purchase has the first purchase’s unit cost', () => {
    const ledger = createJarLedger();
    ledger.countStock('jar', 90, getJanuaryDate(1));
    expect(
      domain.getKnownUnitCost(ledger.tables, ledger.getRow('materials', 'jar')),
    ).toBeUndefined();
    ledger.buyStock('jar', 10, 2000, getJanuaryDate(2));
    expect(ledger.getRow('materials', 'jar')).toMatchObject({ onHand: 100, avgUnitCost: 200 });
  });
});

describe('stock losses', () => {
  test.each([
    [[4, 48], 0],
    [[4, 50], 0],
    [[480, 48], 0],
    [[480, 40], 1600],
    [[4, 40], 1600],
    [[40, 30, 35], 2600],
  ])('counts of %j against 48 jars at 2.00 lose %d', (counts, expected) => {
    const ledger = createStockedLedger();
    counts.forEach((count, index) => ledger.countStock('jar', count, getJanuaryDate(2 + index)));
    expect(getOutcome(ledger)).toEqual([counts.at(-1), expected]);
  });

  test('a loss is reversed at its booked unit cost, newest first', () => {
    const ledger = createStockedLedger();
    ledger.countStock('jar', 4, getJanuaryDate(2));
    ledger.buyStock('jar', 48, 14400, getJanuaryDate(3));
    const beforeRecount = ledger.tables;
    ledger.countStock('jar', 96, getJanuaryDate(4));
    expect(getOutcome(ledger)).toEqual([96, 0]);

    ledger.tables = beforeRecount;
    ledger.countStock('jar', 39, getJanuaryDate(4));
    ledger.countStock('jar', 53, getJanuaryDate(5));
    // 13 jars at 152.00 / 52, then those 13 and one at 2.00.
    expect(domain.listStockLosses(ledger.tables, JANUARY).map(({ cost }) => cost)).toEqual([
      8800, 3800, -4000,
    ]);
  });

  test('a reversal counts on its own date', () => {
    const ledger = createJarLedger();
    ledger.buyStock('jar', 48, 9600, '2026-12-01');
    ledger.countStock('jar', 4, '2026-12-31');
    ledger.adjustStock('jar', 44, 'count_correction', getJanuaryDate(2));
    expect(ledger.getProfit(JANUARY).stockLosses).toBe(-8800);
    expect(ledger.getProfit().stockLosses).toBe(0);
  });

  test('a count neither reverses damage nor hides it behind found stock', () => {
    const ledger = createStockedLedger();
    ledger.adjustStock('jar', -3, 'damage', getJanuaryDate(2));
    ledger.countStock('jar', 60, getJanuaryDate(3));
    ledger.adjustStock('jar', -1, 'sample', getJanuaryDate(4));
    expect(ledger.getProfit()).toMatchObject({ stockLosses: 800, profit: 0 });
  });

  test.each(['damage', 'count_correction'])(
    'removing 50 of 20 jars at 1.50 as %s loses 30.00, also after a count of 0',
    (reason) => {
      const ledger = createJarLedger();
      ledger.buyStock('jar', 20, 3000, getJanuaryDate(1));
      ledger.adjustStock('jar', -50, reason, getJanuaryDate(2));
      expect(getOutcome(ledger)).toEqual([-30, 3000]);
      ledger.countStock('jar', 0, getJanuaryDate(3));
      expect(getOutcome(ledger)).toEqual([0, 3000]);
    },
  );

  test('a write-off counts only in the period of its date', () => {
    const ledger = createJarLedger();
    ledger.buyStock('jar', 48, 9600, '2026-12-01');
    ledger.pourBatch('batch', 12, { pourDate: '2026-12-02' });
    for (const [date, quantity] of [
      ['2026-12-31', 1],
      [getJanuaryDate(1), 2],
    ])
      ledger.runCommand(domain.saveWriteOff, {
        id: date,
        batchId: 'batch',
        date,
        quantity,
        reason: 'gift',
      });
    expect([ledger.getProfit(JANUARY).stockLosses, ledger.getProfit().stockLosses]).toEqual([
      400, 600,
    ]);
  });
});

describe('opening stock', () => {
  test('sets the amount and the average, whatever came before', () => {
    const ledger = createLedger();
    const openingStock = {
      id: 'opening',
      quantity: 3000,
      totalCost: 3000,
      date: getJanuaryDate(7),
    };
    ledger.addMaterial('wax', { openingStock });
    ledger.addMaterial('wax', { openingStock });
    ledger.buyStock('wax', 5000, 20000, '2026-12-07');
    expect(ledger.getRow('materials', 'wax')).toMatchObject({ onHand: 3000, avgUnitCost: 1 });
    expect(ledger.tables.movements).toHaveLength(2);
    expect(ledger.getProfit().stockLosses).toBe(0);
    expect(domain.listAbsorbingCounts(ledger.lastChange)).toMatchObject([{ id: 'opening' }]);

    ledger.runCommand(domain.saveOpeningStock, {
      ...openingStock,
      materialId: 'wax',
      date: '2026-12-01',
    });
    expect(ledger.getRow('materials', 'wax')).toMatchObject({ onHand: 8000, avgUnitCost: 2.875 });
  });

  test('ends the netting of earlier counts', () => {
    const ledger = createStockedLedger();
    ledger.countStock('jar', 40, getJanuaryDate(2));
    ledger.runCommand(domain.saveOpeningStock, {
      id: 'opening',
      materialId: 'jar',
      quantity: 40,
      totalCost: 8000,
      date: getJanuaryDate(3),
    });
    ledger.countStock('jar', 48, getJanuaryDate(4));
    expect(getOutcome(ledger)).toEqual([48, 1600]);
  });

  test('can be made from the first purchase only, and turned back', () => {
    const ledger = createJarLedger();
    ledger.countStock('jar', 10, getJanuaryDate(1));
    const second = ledger.buyStock('jar', 6, 1200, getJanuaryDate(3));
    const id = ledger.buyStock('jar', 24, 4800, getJanuaryDate(2));
    expect(ledger.getErrorCode(domain.markOpeningStock, { id: second, isOpeningStock: true })).toBe(
      'not_first_purchase',
    );
    ledger.runCommand(domain.markOpeningStock, { id, isOpeningStock: true });
    expect([...getOutcome(ledger), ledger.tables.supplierOrders.length]).toEqual([30, 0, 2]);
    ledger.runCommand(domain.markOpeningStock, { id, isOpeningStock: false });
    expect([...getOutcome(ledger), ledger.tables.supplierOrders.length]).toEqual([40, 0, 3]);
  });
});

describe('batch cost', () => {
  test('of a pour without stock is completed by the first purchase, even a free one', () => {
    const ledger = createRecipeLedger();
    const getOmissions = () =>
      domain.findCostOmissions(ledger.getRow('batches', 'batch').recipeSnapshot);
    ledger.pourBatch('batch', 10, { pourDate: getJanuaryDate(2) });
    const id = ledger.buyStock('wax', 5000, 0, getJanuaryDate(4));
    expect(getOmissions()).toBeUndefined();
    ledger.buyStock('wax', 5000, 6500, getJanuaryDate(4), { id });
    expect(ledger.getRow('batches', 'batch')).toMatchObject({ totalCost: 2600, unitCost: 260 });
    ledger.runCommand(domain.removeMovement, { id });
    expect(getOmissions()).toMatchObject({ unpricedMaterialIds: ['wax'] });
  });

  test.each([
    [3, 3000],
    [5, 2000],
    [6, 2000],
  ])('of a pour on the 5th, after a purchase dated day %d, is %d', (day, expected) => {
    const ledger = createRecipeLedger();
    ledger.buyStock('wax', 2000, 2000, getJanuaryDate(1));
    ledger.pourBatch('batch', 10, { pourDate: getJanuaryDate(5) });
    ledger.buyStock('wax', 2000, 4000, getJanuaryDate(day));
    const change = ledger.lastChange;
    expect(ledger.getRow('batches', 'batch').totalCost).toBe(expected);
    expect(domain.listRepricedBatches(change)).toMatchObject(
      day === 3 ? [{ previous: { unitCost: 200 }, batch: { unitCost: 300 } }] : [],
    );
    ledger.runCommand(domain.revertChange, change);
    expect(ledger.tables).toEqual(change.previous);
  });

  test('follows the cancellation of an earlier pour', () => {
    const ledger = createRecipeLedger();
    ledger.buyStock('wax', 2000, 2000, getJanuaryDate(1));
    ledger.pourBatch('first', 10, { pourDate: getJanuaryDate(2) });
    ledger.buyStock('wax', 2000, 4000, getJanuaryDate(3));
    ledger.pourBatch('second', 10, { pourDate: getJanuaryDate(4) });
    ledger.runCommand(domain.cancelBatch, { id: 'first' });
    expect(domain.listRepricedBatches(ledger.lastChange)).toMatchObject([
      { previous: { totalCost: 4000 }, batch: { id: 'second', totalCost: 3000 } },
    ]);
  });
});

test('stock value on a date leaves out later records, and candles sold or written off by then', () => {
  const ledger = createStockedLedger();
  ledger.pourBatch('batch', 12, { pourDate: getJanuaryDate(2) });
  ledger.addSale('sale', [['batch', 5, 1000]], { date: getJanuaryDate(3) });
  ledger.runCommand(domain.saveWriteOff, {
    id: 'gift',
    batchId: 'batch',
    date: getJanuaryDate(4),
    quantity: 1,
    reason: 'gift',
  });
  ledger.buyStock('jar', 12, 3600, getJanuaryDate(5));
  ledger.adjustStock('jar', -60, 'damage', getJanuaryDate(6));
  const values = ['2026-12-31', ...[1, 2, 3, 4, 5, 6].map(getJanuaryDate)].map((date) => {
    const { materials, candles } = domain.calculateStockValue(ledger.tables, date);
    return [materials.total, candles.total];
  });
  expect(values).toEqual([
    [0, 0],
    [9600, 0],
    [7200, 2400],
    [7200, 1400],
    [7200, 1200],
    [10800, 1200],
    [0, 1200],
  ]);
});
