import { ALL_TIME } from '@/lib/calendar';

import * as domain from '..';
import { createPouredLedger, createRecipeLedger, DATE, JANUARY } from '../../../dev/testing/ledger';

test('profit is revenue less fees, cost of goods sold and expenses in the period', () => {
  const ledger = createRecipeLedger('2027-02-15T12:00');
  ledger.addPurchase('wax', 4000, 12000);
  ledger.pourBatch('batch', 20);
  ledger.addSale('inside', [['batch', 10, 2000]], { fees: 1000, date: '2027-01-31' });
  ledger.addSale('outside', [['batch', 1, 2000]], { date: '2027-02-01' });
  ledger.runCommand(domain.saveExpense, {
    id: 'inside',
    date: '2027-01-01',
    category: 'booth_fee',
    amount: 3000,
  });
  ledger.runCommand(domain.saveExpense, {
    id: 'outside',
    date: '2026-12-31',
    category: 'travel',
    amount: 500,
  });
  expect(domain.calculateProfit(ledger.tables, JANUARY)).toEqual({
    revenue: 20000,
    tax: 0,
    fees: 1000,
    costOfGoodsSold: 6000,
    expenses: 3000,
    profit: 10000,
    stockLosses: 0,
  });
  expect(
    domain
      .calculateMonthlyProfit(ledger.tables, '2027-02-15')
      .slice(-4)
      .map(({ profit }) => profit),
  ).toEqual([0, -500, 10000, 1400]);
});

test('stock losses are reported beside the estimate', () => {
  const ledger = createPouredLedger();
  ledger.addMaterial('beeswax');
  ledger.addPurchase('beeswax', 1000, 1300);
  ledger.addSale('sale', [['batch', 5, 2450]]);
  ledger.runCommand(domain.saveWriteOff, {
    id: 'testers',
    batchId: 'batch',
    date: DATE,
    quantity: 2,
    reason: 'tester',
  });
  ledger.runCommand(domain.saveAdjustment, {
    id: 'damage',
    materialId: 'beeswax',
    quantity: -100,
    reason: 'damage',
    date: DATE,
  });
  ledger.addPurchase('beeswax', 1000, 9000);
  const estimate = domain.calculateProfit(ledger.tables, JANUARY);
  expect(estimate).toMatchObject({ profit: 10000, stockLosses: 1030 });
  expect(domain.calculateProfitAfterLosses(estimate)).toBe(8970);
});

test('breakdowns allocate the fees of a sale by line revenue', () => {
  const ledger = createPouredLedger();
  ledger.addRecipe({ id: 'small', fillWeightG: 100 });
  ledger.pourBatch('small-batch', 10, { recipeId: 'small' });
  ledger.addSale(
    'sale',
    [
      ['batch', 1, 2000],
      ['small-batch', 1, 1000],
    ],
    { fees: 100 },
  );
  expect(domain.calculateProfitByRecipe(ledger.tables, JANUARY)).toMatchObject([
    { key: 'recipe', fees: 67, profit: 1483 },
    { key: 'small', fees: 33, profit: 742 },
  ]);
  expect(domain.calculateProfitByChannel(ledger.tables, JANUARY)).toMatchObject([
    { key: 'market', unitCount: 2, profit: 2225 },
  ]);
  expect(
    domain.calculateBatchProfit(ledger.tables, ledger.getRow('batches', 'small-batch')).profit,
  ).toBe(742);
});

test('stock is valued at average and frozen costs', () => {
  expect(domain.calculateStockValue(createPouredLedger().tables)).toMatchObject({
    materials: { total: 6750 },
    candles: { total: 4500 },
  });
});

test('a year’s stock reconciles, and an outlet bears its own expenses', () => {
  const ledger = createRecipeLedger();
  ledger.addMaterial('wax', {
    openingStock: { id: 'opening', quantity: 1000, totalCost: 2000, date: '2026-02-01' },
  });
  ledger.addCandles('existing', 5, 300, '2025-12-01');
  ledger.buyStock('wax', 4000, 8000, '2026-03-01');
  ledger.pourBatch('batch', 10, { pourDate: '2026-03-02' });
  ledger.adjustStock('wax', -100, 'damage', '2026-04-01');
  ledger.addSale('sale', [['batch', 4, 11875]], {
    date: '2026-06-06',
    tax: 3620,
    isTaxIncluded: true,
    channelLabel: 'Riverside',
  });
  const outletId = ledger.tables.outlets[0].id;
  ledger.runCommand(domain.saveExpense, {
    id: 'booth',
    date: '2026-06-06',
    category: 'booth_fee',
    amount: 4000,
    outletId,
  });
  ledger.buyStock('wax', 1000, 34000, DATE);
  expect(domain.calculateYearSummary(ledger.tables, 2026)).toMatchObject({
    sales: 47500,
    revenue: 43880,
    tax: 3620,
    profit: 38280,
    stockLosses: 200,
    stock: { startValue: 1500, openingValue: 2000, purchases: 8000, other: 0, endValue: 9700 },
  });
  expect(domain.calculateProfitByOutlet(ledger.tables, ALL_TIME)).toMatchObject([
    { key: outletId, profit: 42280, netProfit: 38280 },
  ]);
});
