import * as fc from 'fast-check';

import { getMonthPeriod } from '@/lib/calendar';
import { completeSteps } from '@/lib/steps';

import * as domain from '../..';
import { restoreFromBackup } from '../../../../dev/testing/device';
import {
  applyTextEdits,
  BUYER_MARKER,
  createShopifyFile,
  createSquareFile,
  createStatementFile,
  importSalesText,
  NOVEMBER_STATEMENT_ROWS,
  OCTOBER_STATEMENT_ROWS,
  SALES_FILES,
  SQUARE_RECORDS,
} from '../../../../dev/testing/importFiles';
import { createLedger, createRecipeLedger, DATE } from '../../../../dev/testing/ledger';

const OCTOBER = createStatementFile(OCTOBER_STATEMENT_ROWS);
const NOVEMBER = createStatementFile(NOVEMBER_STATEMENT_ROWS);

/** 20 candles at 4.00, and an Etsy outlet with a 10% commission. */
function createShopLedger(candleCount = 20) {
  const ledger = createRecipeLedger();
  ledger.addPurchase('wax', 1000, 2500);
  ledger.addCandles('batch', candleCount, 400, '2026-09-01');
  ledger.runCommand(domain.saveOutlet, {
    id: 'etsy',
    name: 'Etsy',
    channel: 'marketplace',
    commissionPercent: 10,
  });
  return ledger;
}

function createEtsyLedger(...statements) {
  const ledger = createShopLedger();
  for (const text of [SALES_FILES.etsy_items, ...statements]) importSalesText(ledger, text);
  return ledger;
}

const removeImport = (ledger, index = -1) =>
  ledger.runCommand(domain.removeImport, ledger.tables.imports.at(index));
const listReasons = ({ skippedRows }) =>
  [...new Set(skippedRows.map(({ reason }) => reason))].sort();

describe.each([
  ['etsy_items', { revenue: 4842, fees: 484, costOfGoodsSold: 1600 }],
  ['etsy_statement', { revenue: 1042, fees: 824, costOfGoodsSold: 1600, expenses: 220 }],
  ['square', { revenue: 6018, tax: 431, fees: 0, costOfGoodsSold: 1600 }],
  ['shopify', { revenue: 4387, tax: 319, fees: 0, costOfGoodsSold: 1200 }],
])('%s', (source, expected) => {
  test('imports once, stores no buyer data, survives a backup and is removed without trace', () => {
    const ledger = source === 'etsy_statement' ? createEtsyLedger() : createShopLedger();
    const before = ledger.tables;
    importSalesText(ledger, SALES_FILES[source]);
    const imported = ledger.tables;
    expect(ledger.getProfit()).toMatchObject(expected);
    const restored = restoreFromBackup(imported);
    expect(JSON.stringify(restored)).not.toContain(BUYER_MARKER);
    expect(imported).toMatchObject(restored);

    expect(listReasons(importSalesText(ledger, SALES_FILES[source]))).toContain('imported_already');
    expect(ledger.tables).toEqual(imported);
    removeImport(ledger);
    expect(ledger.tables).toEqual({
      ...before,
      outlets: imported.outlets,
      productMatches: imported.productMatches,
    });
  });

  test('a damaged file is refused or imports valid records', () => {
    const text = SALES_FILES[source];
    const { tables } = source === 'etsy_statement' ? createEtsyLedger() : createShopLedger(2);
    const editArbitrary = fc.tuple(
      fc.nat(text.length),
      fc.constantFrom(0, 0, 1, 3, 40, 5000),
      fc.constantFrom('', ',', '"', '\n', '-', '.', '0', '99999', ';', 'é', '\0'),
    );
    let importedCount = 0;
    fc.assert(
      fc.property(fc.array(editArbitrary, { minLength: 1, maxLength: 3 }), (edits) => {
        const damaged = applyTextEdits(text, edits);
        const ledger = Object.assign(createLedger(), { tables });
        for (let count = 0; count < 100; count += 1) ledger.generateId();
        try {
          importSalesText(ledger, damaged, { returnsCandles: true });
        } catch (error) {
          if (!(error instanceof domain.ImportError)) throw error;
          expect(error.message).not.toContain(BUYER_MARKER);
          expect(ledger.tables).toBe(tables);
          return;
        }
        importedCount += 1;
        const restored = restoreFromBackup(ledger.tables);
        expect(ledger.tables).toMatchObject(restored);
        if (damaged.includes('Personalization:') === text.includes('Personalization:'))
          expect(JSON.stringify(restored)).not.toContain(BUYER_MARKER);
      }),
      { seed: 20270108, numRuns: 600 },
    );
    expect(importedCount).toBeGreaterThan(100);
  });
});

describe('orders', () => {
  test('overlapping files add each order once, and a later refund finds its payment', () => {
    const ledger = createShopLedger();
    expect(listReasons(importSalesText(ledger, createSquareFile(SQUARE_RECORDS.slice(4))))).toEqual(
      ['sale_missing'],
    );
    importSalesText(ledger, createSquareFile(SQUARE_RECORDS.slice(2, 4)));
    expect(importSalesText(ledger, SALES_FILES.square)).toMatchObject({
      addedOrderCount: 1,
      skippedRows: [{ rowNumbers: [4, 5] }],
    });
    expect(ledger.tables.sales).toMatchObject([
      { refunds: [{ id: 'tC', date: '2026-11-02', amount: 1949 }] },
      { otherAmount: 800, discount: 182 },
    ]);
  });

  test('an edited order is not imported again', () => {
    const ledger = createEtsyLedger();
    ledger.runCommand(domain.saveSale, {
      ...ledger.tables.sales[0],
      origin: undefined,
      note: 'Edited',
    });
    expect(importSalesText(ledger, SALES_FILES.etsy_items).addedOrderCount).toBe(0);
  });

  test('a multipack’s price is rounded up with a discount, and its match is remembered', () => {
    const ledger = createShopLedger();
    const record = { Item: 'Trio', 'Gross Sales': '$50.00' };
    expect(listReasons(importSalesText(ledger, createSquareFile([record])))).toEqual([
      'unmatched_product',
    ]);
    importSalesText(ledger, createSquareFile([record]), {
      matches: { Trio: { recipeId: 'recipe', candlesPerItem: 3 } },
    });
    importSalesText(ledger, createSquareFile([{ ...record, 'Transaction ID': 'tB' }]));
    expect(ledger.tables.sales).toMatchObject(
      Array(2).fill({ discount: 1, lines: [{ qty: 3, unitPrice: 1667 }] }),
    );
  });

  test.each([
    [false, 2200, 3],
    [true, 1200, 2],
  ])(
    'orders take stock in date order (skipsShortOrders=%s)',
    (skipsShortOrders, costOfGoodsSold, addedOrderCount) => {
      const ledger = createShopLedger(3);
      const text = createSquareFile(
        [
          [20, 1],
          [15, 2],
          [10, 2],
        ].map(([day, Qty]) => ({ Date: `2026-10-${day}`, 'Transaction ID': `t${day}`, Qty })),
      );
      expect(importSalesText(ledger, text, { skipsShortOrders })).toMatchObject({
        addedOrderCount,
      });
      expect(ledger.getProfit()).toMatchObject({ costOfGoodsSold });
      ledger.planBatch('next', 1);
      expect(ledger.getRow('batches', 'next').batchNumber).toBe(2);
      removeImport(ledger);
      expect(ledger.tables.batches).toMatchObject([{ unitsRemaining: 3 }, { id: 'next' }]);
    },
  );

  test.each([
    ['future_date', { Date: '2027-01-08' }],
    ['fractional_candles', { Qty: '1.5' }],
    ['too_large', { Qty: '1001' }],
    ['no_value', { Item: 'Custom Amount', 'Gross Sales': '$0.00' }],
  ])('an order is listed as %s', (reason, record) => {
    expect(importSalesText(createShopLedger(), createSquareFile([record])).skippedRows).toEqual([
      { rowNumbers: [2], reason },
    ]);
  });

  test('a later file updates a refund, an older one does not, and removal restores it', () => {
    const ledger = createShopLedger();
    const importRefund = (amount) =>
      importSalesText(ledger, createShopifyFile([{ Total: 18, 'Refunded Amount': amount }]), {
        returnsCandles: true,
      });
    importRefund(5);
    const { sales } = ledger.tables;
    expect(importRefund(18).fullRefundCount).toBe(1);
    importRefund(5);
    expect(ledger.tables.sales[0].refunds).toMatchObject([
      { date: '2026-10-03', amount: 1800, returnedLines: [{ qty: 1 }] },
    ]);
    removeImport(ledger);
    expect(ledger.tables.sales).toEqual(sales);
  });

  test('an order that was cancelled after its import is refunded', () => {
    const ledger = createShopLedger();
    importSalesText(ledger, createShopifyFile([{ Total: 18 }]));
    importSalesText(ledger, createShopifyFile([{ Total: 18, 'Cancelled at': '2026-10-05' }]), {
      returnsCandles: true,
    });
    expect(ledger.getProfit()).toMatchObject({ revenue: 0, profit: 0 });
  });

  test('a refund that was also entered by hand is not paid twice', () => {
    const ledger = createShopLedger();
    importSalesText(ledger, createShopifyFile([{ Total: 18 }]));
    ledger.runCommand(domain.saveRefund, {
      id: 'manual',
      saleId: ledger.tables.sales[0].id,
      date: DATE,
      amount: 1800,
      feesReturned: 0,
      returnedLines: [],
    });
    importSalesText(ledger, createShopifyFile([{ Total: 18, 'Refunded Amount': 18 }]));
    expect(ledger.tables.sales[0].refunds).toMatchObject([{ id: 'manual' }]);
  });

  test.each([
    ['Cedar & Fig soy candle, 8oz jar', 'Cedar Fig 8 oz jar'],
    ['Lavender candle · Size:4 oz', 'Lavender 4 oz tin'],
    ['Lavender candle · Size:12 oz', undefined],
    ['Lavender candle', undefined],
    ['Rose 8 oz jar', undefined],
  ])('%s is suggested %s', (Item, expected) => {
    const ledger = createLedger();
    ledger.addMaterial('wax');
    for (const id of [
      'Lavender 4 oz tin',
      'Lavender 8 oz jar',
      'Cedar Fig 4 oz tin',
      'Cedar Fig 8 oz jar',
    ])
      ledger.addRecipe({ id });
    const [product] = domain.listSourceProducts(
      ledger.tables,
      completeSteps(domain.readSalesFile(createSquareFile([{ Item }]))),
    );
    expect(product.match?.recipeId).toBe(expected);
  });
});

describe('Etsy statements', () => {
  test('months give the same books in either order, and a refund counts in its own', () => {
    for (const ledger of [
      createEtsyLedger(OCTOBER, NOVEMBER),
      createEtsyLedger(NOVEMBER, OCTOBER),
    ]) {
      expect(ledger.tables.sales).toMatchObject([
        { fees: 50 },
        { fees: 929, refunds: [{ amount: 3600, feesReturned: 155 }] },
      ]);
      expect(ledger.getProfit(getMonthPeriod('2026-11-01'))).toMatchObject({
        revenue: -3800,
        fees: -155,
        expenses: -450,
      });
    }
  });

  test('fees stay estimated until the month of the sale is in, and removal restores the estimate', () => {
    const ledger = createEtsyLedger(OCTOBER, NOVEMBER);
    removeImport(ledger, 1);
    expect(ledger.tables.sales).toMatchObject([{ fees: 124 }, { fees: 360 }]);
    expect(ledger.getProfit()).toEqual(createEtsyLedger(NOVEMBER).getProfit());
  });

  test('a month is replaced by a file with at least its days, and joined by one with other days', () => {
    const [late, early] = [OCTOBER_STATEMENT_ROWS.slice(0, 9), OCTOBER_STATEMENT_ROWS.slice(9)].map(
      createStatementFile,
    );
    const ledger = createEtsyLedger(early, OCTOBER);
    expect(ledger.tables.expenses.map(({ category, amount }) => [category, amount])).toEqual([
      ['postage', 450],
      ['other', 20],
      ['advertising', 200],
    ]);
    expect(listReasons(importSalesText(ledger, early))).toEqual(['fewer_days', 'transfer']);
    expect(createEtsyLedger(late, early).getProfit()).toEqual(ledger.getProfit());
    removeImport(ledger);
    expect(ledger.getProfit()).toEqual(createEtsyLedger(early).getProfit());
  });

  test('orders without their items are listed, and apply when the statement is imported again', () => {
    const ledger = createShopLedger();
    expect(listReasons(importSalesText(ledger, OCTOBER))).toEqual([
      'items_file_missing',
      'transfer',
    ]);
    importSalesText(ledger, SALES_FILES.etsy_items);
    importSalesText(ledger, OCTOBER);
    expect(ledger.getProfit()).toEqual(createEtsyLedger(OCTOBER).getProfit());
  });

  test('the maker’s edit to a refund survives another month', () => {
    const ledger = createEtsyLedger(NOVEMBER);
    const [{ id: saleId, lines, refunds }] = ledger.tables.sales;
    const edited = { ...refunds[0], returnedLines: [{ lineId: lines[0].id, qty: 1 }] };
    ledger.runCommand(domain.saveRefund, { ...edited, saleId });
    importSalesText(ledger, OCTOBER);
    expect(ledger.tables.sales[0]).toMatchObject({ fees: 50, refunds: [edited] });
  });
});
