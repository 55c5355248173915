import * as domain from '@/domain';

import { createLedger, createRecipeLedger, DATE, getJanuaryDate } from '../dev/testing/ledger';
import { expect, test } from './support/app';
import { assertScreenQuality } from './support/screen-quality';

const SCENTS = ['Amber', 'Birch', 'Cedar', 'Dune', 'Elder', 'Fig'];

/** Six products at 20.00, each with 30 candles at 4.50, and three outlets. The last sale was at `lastOutletId`. */
function createShopLedger(lastOutletId = 'riverside') {
  const ledger = createLedger();
  ledger.runCommand(domain.saveEntitlement, { isPro: true });
  ledger.addMaterial('wax');
  for (const id of SCENTS) {
    ledger.addRecipe({ id, defaultPrice: 2000 });
    ledger.addCandles(id, 30, 450, '2026-11-01', id);
  }
  for (const outlet of [
    {
      id: 'riverside',
      name: 'Riverside',
      channel: 'market',
      cardFeePercent: 2.6,
      cardFeeFixed: 10,
      taxPercent: 8.25,
      isTaxIncluded: true,
    },
    {
      id: 'etsy',
      name: 'Etsy',
      channel: 'marketplace',
      commissionPercent: 6.5,
      feePerCandle: 20,
      cardFeePercent: 3,
      cardFeeFixed: 25,
    },
    { id: 'shop', name: 'Corner shop', channel: 'wholesale', pricePercent: 50 },
  ])
    ledger.runCommand(domain.saveOutlet, outlet);
  ledger.addSale('giveaway', [['Amber', 1, 0]], { date: '2026-11-02', outletId: lastOutletId });
  return ledger;
}

const tapProduct = (app, name, clickCount = 1) =>
  app.getButton(new RegExp(`^${name} `)).click({ clickCount, position: { x: 30, y: 30 } });
const expectProfit = (app, text) => expect(app.getFigure('estimated-profit')).toHaveText(text);

test('five quick taps sell five candles across two batches', async ({ app }) => {
  const ledger = createRecipeLedger();
  ledger.addRecipe({ defaultPrice: 1800 });
  ledger.addCandles('older', 3, 450, getJanuaryDate(1));
  ledger.addCandles('newer', 10, 550, getJanuaryDate(2));
  await app.openApp('/sales/new', ledger.tables);
  await app.getItem('Lavender Tin').click({ clickCount: 5 });
  await expect(app.getField('Total')).toHaveValue('90.00');
  await app.saveFields();
  await expectProfit(app, '$65.50');
});

test('a market day with tax in its prices shows what is left after the booth fee', async ({
  app,
}) => {
  await app.openApp('/sales/new', createShopLedger().tables);
  await tapProduct(app, 'Fig');
  await app.saveFields({ 'Quantity, Fig': '25', Total: '475' });
  await expectProfit(app, '$326.30');
  await app.tapButton('Revenue $438.80');
  await app.tapButton('See day');
  await app.tapButton('Add booth fee');
  await app.saveFields({ Amount: '45' });
  await expect(app.getFigure()).toHaveText('$281.30');
  await expect(app.getItem('Tax collected')).toContainText('$36.20');
  await assertScreenQuality(app, 'state-market-day');
  await app.page.goto('/report');
  await expect(app.getItem('Riverside')).toContainText('$281.30');
});

test('a marketplace order takes its fees from the outlet, with shipping and postage', async ({
  app,
}) => {
  await app.openApp('/sales/new', createShopLedger('etsy').tables);
  await tapProduct(app, 'Fig');
  await app.selectChoice('Card');
  await app.tapButton(/^Fees and more/);
  await app.fillFields({ 'Shipping charged': '8.50', 'Postage you paid': '7.90' });
  await expect(app.getField('Fees')).toHaveAttribute('placeholder', '3.16');
  await app.fillFields({ Fees: '316' });
  await app.tapButton('Done');
  await app.saveFields();
  await app.expectText('Fees above the amount paid?');
  await assertScreenQuality(app, 'state-high-fees');
  await app.tapButton('Keep editing');
  await app.tapButton(/^Customer pays \$28.50/);
  await app.fillFields({ Fees: '' });
  await app.tapButton('Done');
  await app.saveFields();
  await expectProfit(app, '$12.94');
});

test('three for 50.00 by card, with fee and tax, takes 7 taps', async ({ app }) => {
  await app.openApp('/', createShopLedger().tables);
  await app.tapButton('New sale');
  for (const name of ['Birch', 'Cedar', 'Fig']) await tapProduct(app, name);
  await app.selectChoice('Card');
  await app.fillFields({ Total: '50' });
  await assertScreenQuality(app, 'state-sale-deal');
  await app.saveFields();
  expect(await app.countTaps()).toBeLessThanOrEqual(7);
  await expectProfit(app, '$31.29');
  expect((await app.readTable('sales'))[1]).toMatchObject({ discount: 1000, tax: 381, fees: 140 });
});

test('each further sale takes 2 taps, and a double tap on Save and next saves once', async ({
  app,
}) => {
  await app.openApp('/sales/new', createShopLedger().tables);
  for (const name of ['Birch', 'Fig']) {
    await tapProduct(app, name);
    await app.tapButton('Save and next');
  }
  expect(await app.countTaps()).toBe(4);
  await tapProduct(app, 'Fig');
  await app.getButton('Save and next').dblclick();
  await app.expectText('Today: 3 sales, $60.00');
  await expect(app.getText('Tap a candle')).toHaveCount(0);
});

test('a six-line wholesale order takes 16 taps, and its prices do not follow to the market', async ({
  app,
}) => {
  await app.openApp('/', createShopLedger().tables);
  await app.tapButton('New sale');
  await app.pickOption('Sold at', 'Corner shop');
  for (const name of SCENTS) {
    await tapProduct(app, name);
    await app.fillFields({ [`Quantity, ${name}`]: '12' });
  }
  await app.saveFields();
  expect(await app.countTaps()).toBeLessThanOrEqual(16);
  await expectProfit(app, '$396.00');
  await app.tapButton('New sale');
  await tapProduct(app, 'Amber');
  await expect(app.getButton('Sold at, Corner shop')).toBeInViewport();
  await app.pickOption('Sold at', 'Etsy');
  await app.pickOption('Sold at', 'Riverside');
  await expect(app.getField('Total')).toHaveValue('20.00');
  await app.tapButton('1 added');
  await expect(app.getItem('')).toHaveText([/^Amber/]);
  await app.saveFields();
  await app.tapButton(/^Revenue/);
  await app.fillFields({ 'Search sales': 'amber river' });
  await expect(app.getItem('')).toContainText(['Market · Riverside']);
});

test('a December sale refunded in January leaves December alone, and its year keeps its closing stock', async ({
  app,
  page,
}) => {
  const ledger = createRecipeLedger();
  ledger.addCandles('batch', 10, 400, '2026-12-01');
  ledger.addSale('sale', [['batch', 3, 1800]], { date: '2026-12-05', fees: 200 });
  ledger.addPurchase('wax', 1000, 34000);
  await app.openApp('/sales/sale', ledger.tables);
  await app.tapButton('Refund');
  await app.expectText('Up to 3, sold at $18.00');
  await app.tapButton(/^One more/);
  await app.saveFields({ 'Amount refunded': '18' });
  await expect(app.getItem('1 candle back')).toContainText('−$18.00');
  await app.tapButton('Back');
  await expectProfit(app, '−$14.00');
  await app.tapButton('Earlier month');
  await expect(app.getButton('Dec 2026 · $40.00')).toBeVisible();
  await page.getByTestId('month-bar').last().click();
  await expect(app.getFigure()).toHaveText('−$18.00');
  await page.goto('/report/year');
  await app.selectChoice('2026');
  await expect(app.getFigure()).toHaveText('$40.00');
  await expect(app.getItem('Value at the end')).toContainText('$28.00');
});

test('the chart has no best month from before the first record', async ({ app }) => {
  const ledger = createLedger();
  ledger.runCommand(domain.saveExpense, {
    id: 'expense',
    date: DATE,
    category: 'other',
    amount: 500,
  });
  await app.openApp('/', ledger.tables);
  await app.expectText('Best −$5.00');
});

test('candles sold with no price or stock keep their price, and move to the pour that is logged later', async ({
  app,
}) => {
  await app.openApp('/sales/new', createRecipeLedger().tables);
  await app.saveFields();
  await app.expectText('Tap a candle to add it to the sale.');
  await tapProduct(app, 'Lavender Tin');
  await app.fillFields({ 'Price each': '18' });
  await assertScreenQuality(app, 'state-first-price');
  await app.tapButton('Keep as its price');
  await app.saveFields({ 'Quantity, Lavender Tin': '5' });
  await assertScreenQuality(app, 'state-missing-candles');
  await app.tapButton('Add them and save');
  await app.tapButton('Open batch');
  await assertScreenQuality(app, 'state-placeholder');
  await app.tapButton('Log the pour');
  await app.fillFields({ 'Number of candles': '24', 'Pour date': getJanuaryDate(1) });
  await app.tapButton('Save and mark poured');
  await assertScreenQuality(app, 'state-sale-move');
  await app.tapButton('Move them here');
  await app.tapButton('No thanks');
  await expect(app.getFigure('unit-counts')).toHaveText('24Made5Sold0Written off19Left');
  expect(await app.readTable('recipes')).toMatchObject([{ defaultPrice: 1800 }]);
});

test('an edit after a change of rates rewrites no amount', async ({ app }) => {
  const ledger = createShopLedger();
  ledger.addSale(
    'sale',
    [
      ['Fig', 2, 1900],
      ['Fig', 1, 500],
    ],
    { outletId: 'riverside', paymentMethod: 'card', fees: 77, tax: 200 },
  );
  await app.openApp('/sales/sale/edit', ledger.tables);
  await app.saveFields({ Date: getJanuaryDate(6) });
  await expect
    .poll(async () => (await app.readTable('sales'))[1])
    .toEqual({ ...ledger.tables.sales[1], date: getJanuaryDate(6) });
});

test('What to make next plans batches, which feed the restock list', async ({ app }) => {
  const ledger = createShopLedger();
  ledger.addSale('sale', [['Fig', 24, 2000]]);
  await app.openApp('/inventory', ledger.tables);
  await app.selectChoice('Candles');
  await expect(app.getItem('Fig')).toContainText('6 ready');
  await assertScreenQuality(app, 'state-candles');
  await app.tapButton('What to make next');
  await app.fillFields({ 'Needed by': '2027-02-01' });
  await app.tapButton('Plan these (1)');
  await expect(app.getItem('Fig #7')).toContainText('18 Jan 2027 · 10 candles');
  await app.page.goto('/restock');
  await expect(app.getItem('wax')).toContainText('Buy 2,000 g');
});

test('a long list scrolls to its end, and keeps its rows and position while it is covered', async ({
  app,
  page,
}) => {
  const ledger = createRecipeLedger();
  ledger.addCandles('batch', 900, 400, '2026-12-01');
  for (let index = 0; index < 900; index += 1)
    ledger.addSale(`sale-${index}`, [['batch', 1, 1800]], { note: `Order ${index}.` });
  await app.openApp('/sales', ledger.tables);
  await app.getItem('Order 899.').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 100_000);
    await expect(app.getItem('Order 0.')).toBeInViewport({ timeout: 300 });
  }).toPass();
  await app.tapItem('Order 3.');
  await expect(app.getButton('Refund')).toBeVisible();
  expect(await page.getByTestId('list-item').count()).toBeLessThan(60);
  await app.tapButton('Back');
  await expect(app.getItem('Order 3.')).toBeInViewport();
});

for (const fairCount of [0, 27]) {
  test(`sales are filtered by one of ${fairCount + 3} outlets`, async ({ app }) => {
    const ledger = createShopLedger();
    for (let index = 1; index <= fairCount; index += 1)
      ledger.runCommand(domain.saveOutlet, {
        id: `fair-${index}`,
        name: `Fair ${index}`,
        channel: 'market',
      });
    ledger.addSale('online', [['Birch', 2, 2000]], { date: '2026-12-05', outletId: 'etsy' });
    ledger.addSale('market', [['Cedar', 1, 2000]], { outletId: 'riverside' });
    const selectOutlet = (name) =>
      fairCount === 0 ? app.selectChoice(name) : app.pickOption('Market or shop', name);
    await app.openApp('/sales', ledger.tables);

    await selectOutlet('Etsy');
    await expect(app.getFigure()).toHaveText('$40.00');
    await expect(app.getItem('')).toHaveText([/^2 × Birch/]);
    await assertScreenQuality(app, `sales-filter-${fairCount}`);
    await selectOutlet('Everywhere');
    await expect(app.getFigure()).toHaveText('$60.00');
  });
}
