import * as domain from '@/domain';

import {
  createJarLedger,
  createLedger,
  createPouredLedger,
  createRecipeLedger,
  DATE,
} from '../dev/testing/ledger';
import { expect, test } from './support/app';
import { assertScreenQuality } from './support/screen-quality';

test('starting with what is on the shelf needs no pour', async ({ app }) => {
  await app.openApp('/inventory', createRecipeLedger().tables);
  await app.tapButton('Add material');
  await app.selectChoice('Fragrance');
  await app.selectChoice('Volume');
  await app.saveFields({ Name: 'Fig oil', Density: '0,9', 'Amount you have': '500' });
  await app.expectText('Enter what it cost, or 0 if it was free.');
  await app.saveFields({ 'What that amount cost': '25' });
  await expect(app.getItem('Fig oil')).toContainText('500 ml');
  await app.tapTab('Batches');
  await app.tapButton('Add existing candles');
  await app.saveFields({ 'Quantity, Lavender Tin': '8' });
  await app.expectText('Lavender Tin: Enter what one candle cost you.');
  await app.saveFields({ 'Cost per candle, Lavender Tin': '4.25' });
  await expect(app.getItem('Lavender Tin #1')).toContainText('8 left');
  expect(await app.readTable('materials')).toMatchObject([
    { onHand: 0 },
    { avgUnitCost: 5, densityGPerMl: 0.9 },
  ]);
  await app.tapItem('Lavender Tin #1');
  await app.selectMenuAction('Make again');
  await expect(app.getField('Cure days')).toHaveValue('14');
});

test('a receipt is entered in its own units, with shipping split and previewed', async ({
  app,
}) => {
  const ledger = createRecipeLedger();
  ledger.addMaterial('oil', { category: 'fragrance', unit: 'ml' });
  await app.openApp('/purchases/new?materialId=wax', ledger.tables);
  await app.fillFields({ Quantity: '10', 'Total cost': '30.00' });
  await app.pickOption('Quantity unit', 'Pounds');
  await app.tapButton('Add another item');
  await app.selectOption('oil');
  await app.pickOption('Quantity unit', 'fluid ounces');
  await app.fillFields({
    Quantity: '16',
    'Total cost': '10',
    'Shipping and tax (optional)': '9.99',
  });
  await expect(app.getItem('With shipping and tax')).toContainText(['$37.49', '$12.50']);
  await expect(app.getItem('New average')).toContainText(['$3.749 / lb', '$0.7812 / fl oz']);
  await app.saveFields();
  await expect
    .poll(() => app.readTable('movements'))
    .toMatchObject([
      { quantity: 4535.92, totalCost: 3749 },
      { quantity: 473.18, totalCost: 1250 },
    ]);
});

test('a weight shown in ounces is unchanged by saving', async ({ app }) => {
  const ledger = createRecipeLedger();
  ledger.addRecipe({ fillWeightG: 220 });
  ledger.runCommand(domain.saveSettings, { ...ledger.tables.settings, weightDisplay: 'oz' });
  await app.openApp('/recipes/recipe/edit', ledger.tables);
  await expect(app.getField('Fill weight')).toHaveValue('7.76');
  await app.saveFields({ Name: 'Renamed' });
  await expect
    .poll(() => app.readTable('recipes'))
    .toMatchObject([{ name: 'Renamed', fillWeightG: 220 }]);
});

test('a wrong purchase and a wrong pour are corrected', async ({ app }) => {
  const ledger = createRecipeLedger();
  ledger.addPurchase('wax', 1000, 1200);
  ledger.addPurchase('wax', 1000, 140000);
  ledger.pourBatch('batch', 5);
  await app.openApp('/materials/wax', ledger.tables);
  await app.tapItem('$1,400.00');
  await app.saveFields({ 'Total cost': '14.00' });
  await app.tapItem('Used in batch');
  await expect(app.getFigure()).toHaveText('$2.60');
  await app.selectMenuAction('Correct pour');
  await app.saveFields({ 'Candles made': '4', 'Wasted wax (optional)': '200' });
  await expect(app.getFigure()).toHaveText('$3.25');
});

test('a count sets the stock, and deleting it can be undone', async ({ app }) => {
  await app.openApp('/materials/wax', createPouredLedger().tables);
  await app.tapButton('Adjust');
  await app.saveFields({ Quantity: '2,750' });
  await expect(app.getItem('Count')).toContainText('−250 g');
  await app.tapItem('Count');
  await app.tapButton('Delete adjustment');
  await expect(app.getFigure()).toHaveText('3,000 g');
  await app.tapButton('Undo');
  await expect(app.getFigure()).toHaveText('2,750 g');
});

test('plans reserve stock and lead to a purchase', async ({ app, page }) => {
  const ledger = createPouredLedger();
  ledger.addMaterial('wax', { supplierNote: 'Sold in 5 kg bags' });
  ledger.planBatch('planned', 10);
  await app.openApp('/batches/batch', ledger.tables);
  await app.selectMenuAction('Make again');
  await app.expectText('1,000 g short with your other plans');
  await expect(app.getItem('Your stock allows')).toContainText('15 candles');
  await app.fillFields({ 'Pour date': '2027-01-20' });
  await app.tapButton('Save and mark poured');
  await app.expectText('choose today or an earlier date');
  await app.saveFields();
  await app.expectText('To pour on 20 Jan 2027');
  await page.goto('/restock');
  await expect(app.getItem('Sold in 5 kg bags')).toContainText('Buy 1,000 gabout $22.50');
  await app.tapItem('wax');
  await expect(app.getField('Quantity')).toHaveValue('1000');
});

for (const [url, tableName] of [
  ['/materials/wax', 'materials'],
  ['/recipes/recipe', 'recipes'],
]) {
  test(`deleting the referenced ${url} offers archiving`, async ({ app }) => {
    await app.openApp(url, createPouredLedger().tables);
    await app.selectMenuAction('Delete');
    await app.tapButton('Archive instead');
    await expect.poll(() => app.readTable(tableName)).toMatchObject([{ archived: true }]);
  });
}

test('an unreferenced material is found by search, deleted and restored', async ({ app }) => {
  const ledger = createRecipeLedger();
  ledger.addMaterial('oil', { name: 'Crème brûlée', category: 'fragrance' });
  await app.openApp('/inventory', ledger.tables);
  await app.getField('Search materials').pressSequentially('brulee');
  await expect(app.getItem('')).toHaveCount(1);
  await app.tapItem('Crème brûlée');
  await app.selectMenuAction('Delete');
  await app.expectText('Nothing matches');
  await app.tapButton('Undo');
  await expect(app.getItem('Crème brûlée')).toBeVisible();
});

test('a material created inside a purchase is stocked once, and remembers its unit', async ({
  app,
  page,
}) => {
  await app.openApp('/purchases/new');
  await app.tapButton('New material');
  await app.fillFields({ Name: 'Soy wax' });
  await expect(app.getField('Amount you have')).toHaveCount(0);
  await app.saveFields();
  await app.pickOption('Quantity unit', 'Pounds');
  await app.saveFields({ Quantity: '10', 'Total cost': '30' });
  await app.tapTab('Inventory');
  await app.tapItem('10 lb');
  await expect(app.getItem('Average cost')).toContainText('$3.00 / lb');
  await app.tapItem('+10 lb');
  await expect(app.getField('Quantity')).toHaveValue('10');
  await app.tapButton('Back');
  await app.tapButton('Add purchase');
  await expect(page.getByRole('button', { name: 'Quantity unit, Pounds' })).toBeVisible();
});

test('a category keeps a chosen unit, and another unit never reinterprets a typed amount', async ({
  app,
}) => {
  await app.openApp('/materials/new');
  await app.fillFields({ Name: 'Fig oil', 'Amount you have': '450' });
  await app.selectChoice('Volume');
  await app.expectText('This was 450 g.');
  await expect(app.getField('Amount you have')).toHaveValue('');
  await app.fillFields({ Density: '0.9', 'Amount you have': '500', 'What that amount cost': '25' });
  await expect(app.getText('This was 450 g.')).toHaveCount(0);
  await app.selectChoice('Fragrance');
  await app.saveFields();
  await expect
    .poll(() => app.readTable('materials'))
    .toMatchObject([{ unit: 'ml', onHand: 500, densityGPerMl: 0.9 }]);
});

test('a duplicate name offers the archived material that has it', async ({ app, page }) => {
  const ledger = createJarLedger();
  ledger.runCommand(domain.setMaterialArchived, { id: 'jar', archived: true });
  await app.openApp('/materials/new', ledger.tables);
  await app.saveFields({ Name: 'amber JAR ' });
  await app.expectText('You already have “Amber jar”, in your archive.');
  await assertScreenQuality(app, 'state-duplicate-name');
  await app.tapButton('Unarchive it');
  await app.tapButton('Discard');
  await expect(page).toHaveURL('/materials/jar');
  expect(await app.readTable('materials')).toMatchObject([{}, { archived: false }]);
});

test('a plan shows both shortages, and the restock list covers them in whole packs', async ({
  app,
  page,
}) => {
  const ledger = createJarLedger();
  ledger.addPurchase('jar', 24, 4800);
  ledger.planBatch('other', 15);
  await app.openApp('/batches/new?recipeId=recipe', ledger.tables);
  await app.fillFields({ 'Number of candles': '25' });
  await app.expectText('1 pc short · 16 pcs short with your other plans');
  await app.saveFields();
  await app.expectText('To pour on');
  await page.goto('/materials/jar/edit');
  await app.tapButton('Sold in packs');
  await app.saveFields({ 'Pack size': '1.5' });
  await app.expectText('Enter a whole number of vessels.');
  await app.saveFields({ 'Pack size': '12' });
  await app.tapTab('Inventory');
  await app.tapButton('Restock (1)');
  await expect(app.getItem('Amber jar')).toContainText('Buy 24 pcs');
});

test('a long order opens one line at a time, and points to a collapsed line with an error', async ({
  app,
}) => {
  const ledger = createLedger();
  const lines = Array.from({ length: 12 }, (_, index) => ({
    id: `line-${index}`,
    materialId: `Wax ${index}`,
    quantity: 100,
    totalCost: 500,
  }));
  for (const { materialId } of lines) ledger.addMaterial(materialId);
  ledger.runCommand(domain.saveSupplierOrder, {
    id: 'order',
    date: DATE,
    shippingAndTax: 0,
    lines,
  });
  await app.openApp('/movements/line-2', ledger.tables);
  await app.fillFields({ 'Total cost': '' });
  await app.tapButton(/^Wax 11 /);
  await app.saveFields({ 'Total cost': '7' });
  await expect(app.getText('Tap this line')).toBeInViewport();
  await assertScreenQuality(app, 'state-long-order');
  await app.tapItem('Wax 2');
  await app.saveFields({ 'Total cost': '6' });
  await expect
    .poll(async () => (await app.readTable('movements')).map(({ totalCost }) => totalCost))
    .toEqual(Array(12).fill(500).with(2, 600).with(11, 700));
});
