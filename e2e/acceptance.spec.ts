import * as domain from '@/domain';

import { createLedger, createPouredLedger, createRecipeLedger, DATE } from '../dev/testing/ledger';
import { expect, test } from './support/app';

function createSoyLedger() {
  const ledger = createLedger();
  ledger.addMaterial('wax', { name: 'Soy Wax', reorderLevel: 500 });
  ledger.addPurchase('wax', 2000, 2600);
  ledger.addRecipe({ fillWeightG: 220, fragranceLoadPct: 10 });
  return ledger;
}

test('1. a fresh install shows the empty dashboard', async ({ app }) => {
  await app.openApp();
  await app.expectText('Start by adding a material');
  await app.expectText('Estimates only — not financial or tax advice.');
  await expect(app.getFigure('estimated-profit')).toHaveText('$0.00');
});

test('2. purchases give a weighted cost', async ({ app }) => {
  await app.openApp('/inventory');
  await app.tapButton('Add material');
  await app.saveFields({ Name: 'Soy Wax' });
  await app.tapItem('Soy Wax');
  for (const cost of ['12.00', '14.00']) {
    await app.tapButton('Add purchase');
    await app.saveFields({ Quantity: '1000', 'Total cost': cost });
  }
  await expect(app.getFigure()).toHaveText('2,000 g');
  await expect(app.getItem('Average cost')).toContainText('$0.013 / g');
});

test('3. the recipe editor shows wax and fragrance per candle', async ({ app }) => {
  await app.openApp('/recipes', createSoyLedger().tables);
  await app.tapItem('Lavender Tin');
  await app.tapButton('Edit recipe');
  await expect(app.getItem('Wax per candle')).toHaveText(/candle200\sg$/);
  await expect(app.getItem('Fragrance per candle')).toHaveText(/candle20\sg$/);
  await expect(app.getFigure('editor-summary')).toHaveText('$2.60');
  await app.expectText('This cost leaves out fragrance (none chosen).');
});

test('4. a blend of 90% is refused', async ({ app }) => {
  await app.openApp('/recipes/recipe/edit', createSoyLedger().tables);
  await app.saveFields({
    'Share of blend': '90',
    'Notes (optional)': 'Scrolls the form to its end.',
  });
  await expect(app.getText('Wax blend must total 100%')).toBeInViewport();
  expect((await app.readTable('recipes'))[0].waxes[0].percent).toBe(100);
  await app.saveFields({ 'Share of blend': '100' });
  await app.expectText('Recipe saved');
});

test('5. pouring deducts stock and freezes the cost', async ({ app, page }) => {
  const ledger = createSoyLedger();
  ledger.planBatch('batch', 10);
  await app.openApp('/batches/batch', ledger.tables);
  await app.tapButton('Mark poured');
  await expect(app.getField('Candles made')).toHaveValue('10');
  await app.tapButton('Mark poured');
  await app.tapButton('No thanks');
  await app.tapItem('Soy Wax');
  await expect(app.getFigure()).toHaveText('0 g');
  await expect(app.getItem('Used in batch')).toContainText('−2,000 g');
  await app.tapButton('Add purchase');
  await app.saveFields({ Quantity: '1000', 'Total cost': '90' });
  await app.expectText('Purchase saved');
  await page.goto('/batches/batch');
  await expect(app.getFigure()).toHaveText('$2.60');
});

test('6. selling every unit sells the batch out', async ({ app, page }) => {
  await app.openApp('/batches/batch', createPouredLedger().tables);
  await app.tapButton('Record sale');
  await app.fillFields({ 'Price each': '20' });
  await app.tapButton('Keep as its price');
  await app.saveFields({ 'Quantity, Lavender Tin': '11' });
  await app.expectText('Only 10 left in this batch.');
  await app.saveFields({ 'Quantity, Lavender Tin': '10' });
  await expect(app.getButton('Make again')).toBeVisible();
  expect((await app.readTable('batches'))[0].status).toBe('sold_out');

  await page.goto('/sales/new?batchId=batch');
  await app.saveFields();
  await app.expectText('This batch is sold out.');
  expect(await app.readTable('sales')).toHaveLength(1);
});

test('7. the dashboard applies the profit formula', async ({ app }) => {
  const ledger = createRecipeLedger();
  ledger.addPurchase('wax', 2000, 6000);
  ledger.pourBatch('batch', 10);
  ledger.addSale('sale', [['batch', 10, 2000]], { fees: 1000 });
  ledger.runCommand(domain.saveExpense, {
    id: 'expense',
    date: DATE,
    category: 'travel',
    amount: 3000,
  });
  await app.openApp('/', ledger.tables);
  await expect(app.getFigure('estimated-profit')).toHaveText('$100.00');
  for (const name of [
    'Revenue $200.00',
    'Fees $10.00',
    'Cost of goods sold $60.00',
    'Expenses $30.00',
  ])
    await expect(app.getButton(name)).toBeVisible();
});

test('8. an adjustment of −1600 puts the material on the low-stock list', async ({ app }) => {
  await app.openApp('/materials/wax', createSoyLedger().tables);
  await app.tapButton('Adjust');
  await app.selectChoice('Add');
  await app.saveFields({ Quantity: '−1600' });
  await expect(app.getFigure()).toHaveText('400 g');
  await app.tapButton('Back');
  await app.getItem('Soy Wax', app.getSection('Low stock')).click();
  await expect(app.getFigure()).toHaveText('400 g');
});

test('9. a reminder saves without permission, and the banner clears once it is granted', async ({
  app,
  page,
}) => {
  await app.openApp('/reminders?notifications=denied');
  await app.tapButton('Add reminder');
  await app.saveFields({ Title: 'Order jars' });
  await expect(app.getItem('Order jars')).toBeVisible();
  await app.tapButton('Open settings');
  await page.getByRole('combobox', { name: 'notifications' }).selectOption('granted');
  await expect(app.getText('Notifications are off')).toHaveCount(0);
  await expect.poll(app.listScheduledTitles).toEqual(['Order jars']);
});

test('10. a sixth recipe opens Pro, as do duplicating and unarchiving', async ({ app }) => {
  const ledger = createRecipeLedger();
  ledger.runCommand(domain.setRecipeArchived, { id: 'recipe', archived: true });
  for (const id of ['1', '2', '3', '4', '5']) ledger.addRecipe({ id, name: `Recipe ${id}` });
  await app.openApp('/recipes', ledger.tables);
  await app.tapButton('New recipe');
  await app.expectText('Archive one, or go Pro');
  await app.tapButton('Back');
  await app.tapItem('Lavender Tin');
  for (const action of ['Duplicate', 'Unarchive']) {
    await app.selectMenuAction(action);
    await app.expectText('Archive one, or go Pro');
    await app.tapButton('Back');
  }
  expect(await app.readTable('recipes')).toEqual(ledger.tables.recipes);
});

test('11. the sales export has the specified header', async ({ app, page }) => {
  const ledger = createPouredLedger();
  ledger.addSale('sale', [['batch', 2, 1250]]);
  await app.openApp('/export', ledger.tables);
  await app.tapButton('Select none');
  await page.getByRole('checkbox', { name: 'Sales' }).click();
  const { name, content } = await app.downloadFile('Export');
  expect(name).toMatch(/^pourbook-sales-2027-01-07.*\.csv$/);
  expect(content).toBe(
    '\ufeffdate,channel,batch,qty,unit_price,fees\r\n2027-01-07,market,Lavender Tin #1,2,12.50,0.00\r\n',
  );
});

test('12. an offline purchase leaves the entitlement unchanged', async ({ app, context }) => {
  await app.openApp('/pro');
  await expect(app.getFigure()).toHaveText('$19.99');
  await expect.poll(() => app.readTable('entitlement')).toHaveProperty('lastCheckedAt');
  const entitlement = await app.readTable('entitlement');
  await context.setOffline(true);
  await app.tapButton('Purchase');
  await app.expectText('Store unavailable, try again later');
  expect(await app.readTable('entitlement')).toEqual(entitlement);
});
