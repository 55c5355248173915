import * as domain from '@/domain';

import { createPouredLedger, createRecipeLedger } from '../dev/testing/ledger';
import { expect, test } from './support/app';
import { assertScreenQuality } from './support/screen-quality';

test('write-offs appear as losses below an unchanged estimate', async ({ app }) => {
  const ledger = createPouredLedger();
  ledger.addSale('sale', [['batch', 5, 2450]]);
  await app.openApp('/batches/batch', ledger.tables);
  await app.selectMenuAction('Write off');
  await app.saveFields({ 'Number of candles': '2' });
  await app.selectMenuAction('Mark sold out');
  await app.tapButton('Write them off');
  await app.selectChoice('Gift');
  await app.saveFields();
  await expect(app.getFigure('unit-counts')).toHaveText('10Made5Sold5Written off0Left');
  await app.tapButton('Back');
  await expect(app.getFigure('estimated-profit')).toHaveText('$100.00');
  await expect(app.getItem('Profit after losses')).toContainText('$77.50');
  await app.tapItem('Stock losses');
  await app.tapItem('Gift');
  await app.tapButton('Delete write-off');
  await expect(app.getFigure()).toHaveText('$9.00');
});

test('a suggested price becomes the price of the next sale', async ({ app }) => {
  await app.openApp('/recipes/recipe/edit', createPouredLedger().tables);
  await app.tapButton('Suggest a price');
  await app.fillFields({
    'Profit margin': '40',
    'Labor per candle': '3',
    'Selling fee': '9.5',
    'Fixed fee': '0.45',
  });
  await expect(app.getItem('Suggested price')).toContainText('$15.74');
  await app.tapButton('Use this price');
  await app.saveFields();
  await app.tapButton('New sale');
  await app.tapItem('10 curing');
  await expect(app.getField('Total')).toHaveValue('15.74');
});

test('the report, the batch and the recipe agree, and totals open their lines', async ({
  app,
  page,
}) => {
  const ledger = createPouredLedger();
  ledger.addSale('market', [['batch', 2, 2000]]);
  ledger.addSale('online', [['batch', 1, 2200]], { channel: 'marketplace', fees: 254 });
  await app.openApp('/', ledger.tables);
  await app.tapButton(/^Estimated profit/);
  await expect(app.getItem('3 sold for $62.00')).toContainText('$45.96');
  await expect(app.getItem('Finished candles')).toContainText('$31.50');
  await expect(app.getItem('Materials')).toContainText('$67.50');
  await app.tapItem('Marketplace');
  await app.expectText('Less $2.54 fees and $4.50 cost leaves $14.96');
  await expect(app.getItem('Lavender Tin')).toHaveCount(1);

  await page.goto('/batches/batch');
  await expect(app.getItem('Profit so far')).toContainText('$45.96');
  await app.selectChoice('4 stars');
  await app.tapButton('Add notes');
  await app.saveFields({ 'How did it turn out?': 'Smooth tops' });
  await expect(app.getButton('Edit notes')).toBeVisible();
  await page.goto('/recipes/recipe');
  await expect(app.getSection('Past batches')).toContainText(/Rated 4 of 5\$4\.50.*Smooth tops/);
});

test('editing and deleting a sale update the list and return its units', async ({ app }) => {
  const ledger = createPouredLedger();
  ledger.addSale('sale', [
    ['batch', 4, 1000],
    ['batch', 6, 2000],
  ]);
  await app.openApp('/sales', ledger.tables);
  await app.tapItem('10 × Lavender Tin');
  await app.tapButton('Edit');
  await app.getField('Quantity, Lavender Tin').first().fill('0');
  await app.tapButton(/^One fewer/);
  await app.saveFields();
  await expect(app.getFigure()).toHaveText('$100.00');
  expect(await app.readTable('batches')).toMatchObject([{ status: 'poured', unitsRemaining: 5 }]);
  await app.tapButton('Delete sale');
  await app.expectText('No sales yet');
  await app.tapButton('Undo');
  await expect(app.getFigure()).toHaveText('$100.00');
});

test('a cancelled batch returns its materials and moves to its own filter', async ({ app }) => {
  const ledger = createPouredLedger();
  ledger.planBatch('planned', 1);
  await app.openApp('/batches', ledger.tables);
  await app.tapItem('#1');
  await app.tapButton('Mark cured');
  await app.selectMenuAction('Cancel batch');
  await expect(app.getButton('Write off instead')).toBeVisible();
  await app.tapButton('Cancel batch');
  await app.expectText('Batch cancelled');
  await assertScreenQuality(app, 'state-cancelled');
  await app.tapButton('Back');
  await app.selectChoice('Cancelled (1)');
  await expect(app.getItem('')).toContainText(['#1']);
  expect(await app.readTable('materials')).toMatchObject([{ onHand: 5000 }]);
});

test('the dashboard says when a sold batch has an incomplete cost', async ({ app }) => {
  const ledger = createRecipeLedger();
  ledger.pourBatch('batch', 10);
  ledger.addSale('sale', [['batch', 1, 1000]]);
  await app.openApp('/', ledger.tables);
  await app.tapButton('Open batch');
  await app.expectText('This cost leaves out wax');
});

test('periods select the sales by date, and custom periods need Pro', async ({ app }) => {
  const ledger = createPouredLedger();
  ledger.runCommand(domain.correctPour, {
    id: 'batch',
    actualCount: 10,
    wasteG: 0,
    pourDate: '2026-12-01',
  });
  ledger.addSale('sale', [['batch', 1, 1450]], { date: '2026-12-09' });
  ledger.runCommand(domain.saveExpense, {
    id: 'expense',
    date: '2026-11-30',
    category: 'travel',
    amount: 300,
  });
  await app.openApp('/', ledger.tables);
  await app.selectChoice('Last 30 days');
  await expect(app.getFigure('estimated-profit')).toHaveText('$10.00');
  await app.selectChoice('Custom');
  await app.tapButton('Purchase');

  await app.fillFields({ To: '2026-12-09' });
  await app.expectText('This is before the From date.');
  await app.fillFields({ From: '2026-11-30' });
  await expect(app.getFigure('estimated-profit')).toHaveText('$7.00');
  await assertScreenQuality(app, 'state-custom-period');
  await app.tapButton('Dec 2026 · $10.00');
  await app.expectText('Revenue from 1 sale');
});

test.describe('in America/Chicago', () => {
  test.use({ timezoneId: 'America/Chicago' });

  test('a sale on the evening of 31 January is in January', async ({ app, page }) => {
    await app.openApp('/', createPouredLedger().tables);
    await page.clock.setSystemTime(new Date('2027-01-31T19:30-06:00'));
    await page.goto('/sales/new?batchId=batch');
    await app.fillFields({ 'Price each': '10' });
    await app.tapButton('Just this once');
    await app.saveFields();
    await expect(app.getFigure('estimated-profit')).toHaveText('$5.50');
    expect(await app.readTable('sales')).toMatchObject([{ date: '2027-01-31' }]);
  });
});
