import * as domain from '..';
import {
  createLedger,
  createPouredLedger,
  createRecipeLedger,
  createSaleInput,
  DATE,
  getJanuaryDate,
  JANUARY,
} from '../../../dev/testing/ledger';

test('selling every unit sells the batch out and refuses another sale', () => {
  const ledger = createPouredLedger();
  ledger.addSale('first', [['batch', 10, 2000]]);
  expect(ledger.getRow('batches', 'batch')).toMatchObject({
    status: 'sold_out',
    unitsRemaining: 0,
  });
  expect(
    ledger.getErrorCode(domain.saveSale, createSaleInput('second', [['batch', 1, 2000]])),
  ).toBe('insufficient_units');
});

test('lines that name the same batch are checked together', () => {
  const ledger = createPouredLedger();
  expect(
    ledger.getErrorCode(
      domain.saveSale,
      createSaleInput('sale', [
        ['batch', 6, 2000],
        ['batch', 5, 1500],
      ]),
    ),
  ).toBe('insufficient_units');
  ledger.addSale('sale', [
    ['batch', 6, 2000],
    ['batch', 3, 1500],
  ]);
  expect(ledger.getRow('batches', 'batch').unitsRemaining).toBe(1);
});

test('an edited sale can reuse its own units, and editing or deleting returns them', () => {
  const ledger = createPouredLedger();
  ledger.addSale('sale', [['batch', 10, 2000]]);
  expect(domain.listSellableBatches(ledger.tables, ledger.getRow('sales', 'sale'))).toMatchObject([
    { availableCount: 10 },
  ]);
  ledger.addSale('sale', [['batch', 10, 1800]]);
  ledger.addSale('sale', [['batch', 7, 1800]]);
  expect(ledger.getRow('batches', 'batch')).toMatchObject({ status: 'poured', unitsRemaining: 3 });
  ledger.runCommand(domain.removeSale, { id: 'sale' });
  expect(ledger.getRow('batches', 'batch').unitsRemaining).toBe(10);
});

test.each([
  ['invalid_batch_status', [['planned', 1, 100]]],
  ['record_not_found', [['unknown', 1, 100]]],
  ['invalid_value', [['batch', 1.5, 100]]],
  ['empty_sale', []],
  ['too_many_lines', Array(101).fill(['batch', 1, 100])],
])('a sale is refused with %s', (expected, lines) => {
  const ledger = createPouredLedger();
  ledger.planBatch('planned', 5);
  expect(ledger.getErrorCode(domain.saveSale, createSaleInput('sale', lines))).toBe(expected);
});

test('the price is prefilled from the default price, never from a sale', () => {
  const ledger = createPouredLedger();
  expect(domain.findPrefillPrice(ledger.tables, 'recipe')).toBeUndefined();
  ledger.addSale('first', [['batch', 1, 1500]]);
  ledger.addSale('second', [['batch', 1, 1700]]);
  expect(domain.findPrefillPrice(ledger.tables, 'recipe')).toBeUndefined();
  ledger.addRecipe({ defaultPrice: 1900 });
  expect(domain.findPrefillPrice(ledger.tables, 'recipe')).toBe(1900);
});

test('unchanged tables and rows keep their identity', () => {
  const ledger = createPouredLedger();
  ledger.pourBatch('other', 1);
  const previous = ledger.tables;
  ledger.addSale('sale', [['batch', 1, 1500]]);
  expect(domain.listChangedTableNames(previous, ledger.tables)).toEqual(['batches', 'sales']);
  expect(ledger.tables.batches[1]).toBe(previous.batches[1]);
});

function sellProduct(ledger, qty, overrides = {}) {
  const { id = 'sale', date = DATE } = overrides;
  const request = {
    products: [{ recipeId: 'recipe', qty, unitPrice: 1800 }],
    date,
    storedSale: domain.findRow(ledger.tables, 'sales', id),
  };
  ledger.addSale(id, [], {
    date,
    lines: domain.allocateSaleLines(ledger.tables, request, ledger.generateId),
  });
}

function createTwoBatchLedger() {
  const ledger = createRecipeLedger();
  ledger.addCandles('newer', 10, 550, getJanuaryDate(4));
  ledger.addCandles('older', 3, 450, getJanuaryDate(1));
  return ledger;
}

describe('selling by product', () => {
  test('takes the oldest batch first, of those poured by the date', () => {
    const ledger = createTwoBatchLedger();
    expect(
      domain.allocateBatches(ledger.tables, {
        recipeId: 'recipe',
        qty: 5,
        date: getJanuaryDate(3),
      }),
    ).toEqual({
      allocations: [{ batchId: 'older', qty: 3 }],
      shortfall: 2,
    });
    sellProduct(ledger, 5);
    expect(ledger.getRow('sales', 'sale').lines).toMatchObject([
      { batchId: 'older', qty: 3 },
      { batchId: 'newer', qty: 2 },
    ]);
    expect(ledger.getProfit().profit).toBe(6550);
  });

  test('keeps the batches and lines that an edited sale holds', () => {
    const ledger = createTwoBatchLedger();
    ledger.addSale('sale', [['newer', 2, 1500]]);
    sellProduct(ledger, 3);
    expect(ledger.getRow('sales', 'sale').lines).toMatchObject([
      { id: 'sale-0', batchId: 'newer', qty: 2 },
      { batchId: 'older', qty: 1 },
    ]);
  });

  test('beyond the stock uses a placeholder at the recipe’s cost, which shrinks and goes with the sale', () => {
    const ledger = createPouredLedger();
    const { batches } = ledger.tables;
    sellProduct(ledger, 15);
    sellProduct(ledger, 12);
    expect(ledger.tables.batches.slice(1)).toMatchObject([
      { actualCount: 2, unitCost: 450, unitsRemaining: 0 },
    ]);
    ledger.runCommand(domain.removeSale, { id: 'sale' });
    expect(ledger.tables.batches).toEqual(batches);
  });

  test.each([
    [24, [19]],
    [3, [0, 0]],
  ])('moves 5 placeholder candles to an earlier pour of %d', (count, expected) => {
    const ledger = createRecipeLedger();
    sellProduct(ledger, 5, { date: getJanuaryDate(6) });
    sellProduct(ledger, 5, { date: getJanuaryDate(3) });
    ledger.pourBatch('batch', count, { pourDate: getJanuaryDate(2) });
    ledger.runCommand(domain.movePlaceholderSales, { batchId: 'batch' });
    expect(ledger.tables.batches.map(({ unitsRemaining }) => unitsRemaining)).toEqual(expected);
    expect(ledger.getProfit().revenue).toBe(9000);
  });
});

describe('amounts', () => {
  test('three at 20.00 for 50.00 add up over their recipes', () => {
    const ledger = createLedger();
    for (const id of ['fig', 'rose', 'pine']) {
      ledger.addMaterial('wax');
      ledger.addRecipe({ id });
      ledger.addCandles(id, 1, 0, DATE, id);
    }
    ledger.addSale(
      'sale',
      ['fig', 'rose', 'pine'].map((id) => [id, 1, 2000]),
      { discount: 1000 },
    );
    expect(ledger.getProfit().revenue).toBe(5000);
    expect(
      domain.calculateProfitByRecipe(ledger.tables, JANUARY).map(({ revenue }) => revenue),
    ).toEqual([1667, 1667, 1666]);
  });

  test('shipping is revenue and postage a fee, both on the line for other amounts', () => {
    const ledger = createPouredLedger();
    ledger.addSale('sale', [['batch', 1, 2000]], { shippingCharged: 850, fees: 316, postage: 790 });
    expect(ledger.getProfit()).toMatchObject({ revenue: 2850, fees: 1106, profit: 1294 });
    expect(domain.calculateProfitByRecipe(ledger.tables, JANUARY)).toMatchObject([
      { key: 'recipe', profit: 1328 },
      { key: '', profit: -34 },
    ]);
  });

  test.each([
    ['discount_too_large', { discount: 2001 }],
    ['tax_too_large', { tax: 2001, isTaxIncluded: true }],
    ['invalid_value', { postage: NaN }],
  ])('are rejected with %s', (expected, amounts) => {
    expect(
      createPouredLedger().getErrorCode(
        domain.saveSale,
        createSaleInput('sale', [['batch', 1, 2000]], amounts),
      ),
    ).toBe(expected);
  });

  test('an outlet gives the price, tax and fees', () => {
    const ledger = createRecipeLedger();
    ledger.addRecipe({ defaultPrice: 2200 });
    const outlet = {
      pricePercent: 50,
      taxPercent: 8.25,
      commissionPercent: 6.5,
      feePerCandle: 20,
      cardFeePercent: 3,
      cardFeeFixed: 25,
    };
    const lines = [{ qty: 1, unitPrice: 47500 }];
    expect(domain.findPrefillPrice(ledger.tables, 'recipe', outlet)).toBe(1100);
    expect(
      [true, false].map((isTaxIncluded) =>
        domain.calculateOutletTax(outlet, { lines, isTaxIncluded, otherAmount: 500 }),
      ),
    ).toEqual([3620, 3919]);
    const sale = { lines: [{ qty: 1, unitPrice: 2000 }], shippingCharged: 850 };
    expect(
      ['card', 'cash'].map((paymentMethod) =>
        domain.calculateOutletFees(outlet, { ...sale, paymentMethod }),
      ),
    ).toEqual([316, 205]);
  });

  test('a typed name creates one outlet, whose name is unique', () => {
    const ledger = createPouredLedger();
    for (const channelLabel of ['Riverside', ' riverside'])
      ledger.addSale(channelLabel, [['batch', 1, 100]], { channelLabel });
    expect(ledger.tables.outlets).toHaveLength(1);
    expect(
      ledger.getErrorCode(domain.saveOutlet, { id: 'other', name: 'RIVERSIDE', channel: 'other' }),
    ).toBe('duplicate_name');
  });
});

describe('a refund', () => {
  const REFUND = {
    id: 'refund',
    saleId: 'sale',
    date: DATE,
    amount: 1800,
    feesReturned: 0,
    returnedLines: [{ lineId: 'sale-0', qty: 1 }],
  };

  function createDecemberLedger(overrides = {}) {
    const ledger = createRecipeLedger();
    ledger.addCandles('batch', 3, 400, '2026-12-01');
    ledger.addSale('sale', [['batch', 3, 1800]], { date: '2026-12-05', fees: 200, ...overrides });
    return ledger;
  }

  test.each([
    [REFUND.returnedLines, -1400],
    [[], -1800],
  ])('returning %j counts %d on its own date', (returnedLines, expected) => {
    const ledger = createDecemberLedger();
    ledger.runCommand(domain.saveRefund, { ...REFUND, returnedLines });
    expect(
      domain
        .calculateMonthlyProfit(ledger.tables, DATE)
        .slice(-2)
        .map(({ profit }) => profit),
    ).toEqual([4000, expected]);
    expect(
      ['2026-12-31', DATE].map((date) => domain.calculateStockTotal(ledger.tables, date)),
    ).toEqual([0, 400 * returnedLines.length]);
  });

  test('returns tax cumulatively in date order', () => {
    const ledger = createDecemberLedger({ tax: 100, isTaxIncluded: true });
    for (const day of [3, 1, 2])
      ledger.runCommand(domain.saveRefund, {
        ...REFUND,
        id: `refund-${day}`,
        date: getJanuaryDate(day),
      });
    expect(domain.listSalePostings(ledger.getRow('sales', 'sale')).map(({ tax }) => tax)).toEqual([
      100, -33, -34, -33,
    ]);
  });

  test.each([
    ['refund_too_large', { amount: 3601 }],
    ['fees_returned_too_large', { feesReturned: 201 }],
    ['return_too_large', { returnedLines: [{ lineId: 'sale-0', qty: 3 }] }],
    ['refund_before_sale', { date: '2026-12-04' }],
    ['future_date', { date: getJanuaryDate(8) }],
  ])('after another is rejected with %s', (expected, fields) => {
    const ledger = createDecemberLedger();
    ledger.runCommand(domain.saveRefund, REFUND);
    expect(ledger.getErrorCode(domain.saveRefund, { ...REFUND, id: 'second', ...fields })).toBe(
      expected,
    );
  });

  test('limits edits of its sale, and cannot be deleted once its candle is sold again', () => {
    const ledger = createDecemberLedger();
    ledger.runCommand(domain.saveRefund, REFUND);
    expect(
      ledger.getErrorCode(domain.saveSale, createSaleInput('sale', [['batch', 1, 1700]])),
    ).toBe('refund_too_large');
    ledger.addSale('again', [['batch', 1, 1800]]);
    expect(ledger.getErrorCode(domain.removeRefund, REFUND)).toBe('return_in_use');
  });
});

test('45 sold in 90 days, with 8 ready and 12 curing, suggest 10 for 60 days', () => {
  const ledger = createRecipeLedger();
  ledger.addCandles('batch', 60, 400, '2026-09-01');
  ledger.addSale('old', [['batch', 7, 1800]], { date: '2026-10-09' });
  ledger.addSale('recent', [['batch', 45, 1800]], { date: '2026-10-10' });
  ledger.pourBatch('curing', 12);
  expect(domain.listProductionSuggestions(ledger.tables, DATE, 60)).toMatchObject([
    { sold: 45, ready: 8, curing: 12, suggested: 10 },
  ]);
});
