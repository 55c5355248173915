import * as domain from '@/domain';

import {
  createJarLedger,
  createLedger,
  createPouredLedger,
  createRecipeLedger,
  getJanuaryDate,
} from '../dev/testing/ledger';
import datedBackupV1 from '../src/db/fixtures/backup-v1-dated.json';
import datedStorageV1 from '../src/db/fixtures/storage-v1-dated.json';
import { expect, test } from './support/app';
import { assertScreenQuality } from './support/screen-quality';

function createStockedTables() {
  const ledger = createJarLedger();
  ledger.buyStock('jar', 48, 9600, getJanuaryDate(1));
  return ledger.tables;
}

async function countStock(app, quantity, day = 7) {
  await app.tapButton('Adjust');
  await app.saveFields({ Quantity: quantity, Date: getJanuaryDate(day) });
  await expect(app.getFigure()).toBeVisible();
}

async function expectLosses(app, expected) {
  await app.page.goto('/report/losses');
  await expect(app.getFigure()).toHaveText(expected);
}

test('a receipt entered late goes before the count that followed it', async ({ app }) => {
  await app.openApp('/materials/jar', createStockedTables());
  await countStock(app, '72', 5);
  await app.tapButton('Adjust');
  await app.selectChoice('Remove');
  await app.selectChoice('Damage');
  await app.saveFields({ Quantity: '3', Date: getJanuaryDate(6) });
  await app.tapButton('Add purchase');
  await app.fillFields({ Quantity: '24', 'Total cost': '48', Date: getJanuaryDate(3) });
  await app.expectText('Your count of Amber jar on 5 Jan 2027 comes after this');
  await assertScreenQuality(app, 'state-absorbing-count');
  await app.saveFields();
  await expect(app.getFigure()).toHaveText('69 pcs');
  // A recycled list's document order matches its visual order only when it is first drawn.
  await app.page.reload();
  await expect(app.getItem('Jan 2027')).toContainText(['6 Jan', '5 Jan', '3 Jan', '1 Jan']);
  await assertScreenQuality(app, 'state-history');
  await expectLosses(app, '$6.00');
});

for (const [day, answer, onHand, losses] of [
  [3, undefined, 36, '$0.00'],
  [7, 'Yes', 36, '$0.00'],
  [7, 'No', 24, '$24.00'],
]) {
  test(`a pour on day ${day}, entered after the count of the 7th (answer: ${answer}), leaves ${onHand}`, async ({
    app,
    page,
  }) => {
    await app.openApp('/materials/jar', createStockedTables());
    await countStock(app, '36');
    await page.goto('/batches/new?recipeId=recipe');
    await app.fillFields({ 'Number of candles': '12', 'Pour date': getJanuaryDate(day) });
    await app.tapButton('Save and mark poured');
    if (answer) {
      await expect(app.getItem('Amber jar', app.getDialog())).toContainText(
        'Yes: 36 pcs No: 24 pcs',
      );
      await app.tapButton('Close');
      expect(await app.readTable('batches')).toEqual([]);
      await app.tapButton('Save and mark poured');
      await app.getButton(answer).dblclick();
    }
    await app.tapButton('No thanks');
    expect((await app.readTable('materials'))[1].onHand).toBe(onHand);
    await expectLosses(app, losses);
  });
}

test('a miscount that is counted again loses nothing', async ({ app }) => {
  await app.openApp('/materials/jar', createStockedTables());
  await countStock(app, '4');
  await expect(app.getFigure()).toHaveText('4 pcs');
  await countStock(app, '48');
  await expectLosses(app, '$0.00');
  await assertScreenQuality(app, 'state-netted-losses');
});

test('stock counted before the first purchase has that purchase’s price', async ({ app }) => {
  await app.openApp('/materials/jar', createJarLedger().tables);
  await countStock(app, '90', 2);
  await app.tapButton('Add purchase');
  await app.saveFields({ Quantity: '10', 'Total cost': '20' });
  await expect(app.getItem('Average cost')).toContainText('$2.00 / pc');
});

test('a corrected purchase reprices its batch at once, and one Undo reverts both', async ({
  app,
  page,
}) => {
  const ledger = createRecipeLedger();
  ledger.addRecipe({ fillWeightG: 166.9 });
  ledger.buyStock('wax', 22679.62, 119990, getJanuaryDate(1), { id: 'purchase' });
  ledger.pourBatch('batch', 24, { pourDate: getJanuaryDate(2) });
  ledger.addSale('sale', [['batch', 20, 1600]], { fees: 1120 });
  await app.openApp('/movements/purchase', ledger.tables);
  await app.saveFields({ 'Total cost': '119.99' });
  await app.expectText('The cost of 1 batch changed.');
  await app.tapButton('Undo');
  await expect(app.getFigure('estimated-profit')).toHaveText('$132.20');
  await page.goto('/movements/purchase');
  await expect(app.getField('Total cost')).toHaveValue('1199.90');
  await app.saveFields({ 'Total cost': '119.99' });
  await app.tapButton('View');
  await expect(app.getDialog()).toContainText('$8.83 → $0.88');
  await app.tapButton('Close');
  await expect(app.getFigure('estimated-profit')).toHaveText('$291.20');
});

test('a receipt reopens as printed, and a corrected price splits its shipping again', async ({
  app,
}) => {
  const ledger = createLedger();
  const lines = Object.entries({ soy: 1199, coconut: 3150, beeswax: 3360 }).map(
    ([id, totalCost]) => {
      ledger.addMaterial(id);
      return { id, materialId: id, quantity: 1000, totalCost };
    },
  );
  ledger.runCommand(domain.saveSupplierOrder, {
    id: 'order',
    date: getJanuaryDate(2),
    shippingAndTax: 4137,
    lines,
  });
  await app.openApp('/materials/coconut', ledger.tables);
  await app.tapItem('2 Jan 2027');
  await expect(app.getField('Shipping and tax (optional)')).toHaveValue('41.37');
  await expect(app.getField('Total cost').first()).toHaveValue('11.99');
  await app.getField('Total cost').first().fill('119.99');
  await expect(app.getFigure('editor-summary')).toHaveText('$226.46');
  await app.saveFields();
  await expect
    .poll(() => app.readTable('materials'))
    .toMatchObject([{ avgUnitCost: 14.681 }, { avgUnitCost: 3.854 }, { avgUnitCost: 4.111 }]);
});

test('a forgotten purchase can move before the pour that used it', async ({ app }) => {
  const ledger = createRecipeLedger();
  ledger.buyStock('wax', 100, 100, getJanuaryDate(1));
  ledger.pourBatch('batch', 10, { pourDate: getJanuaryDate(3) });
  await app.openApp('/purchases/new?materialId=wax', ledger.tables);
  await app.saveFields({ Quantity: '5000', 'Total cost': '100' });
  await expect(app.getDialog()).toContainText('Yes: $39.61 No: $20.00');
  await assertScreenQuality(app, 'state-supply-question');
  await app.tapButton('Yes');
  await expect.poll(() => app.readTable('batches')).toMatchObject([{ totalCost: 3961 }]);
});

test('a first purchase becomes opening stock, which an earlier pour can come out of', async ({
  app,
  page,
}) => {
  const ledger = createRecipeLedger();
  ledger.addPurchase('wax', 3000, 3000);
  await app.openApp('/materials/wax', ledger.tables);
  await app.tapItem('7 Jan 2027');
  await app.tapButton('Save wax as opening stock instead');
  await app.tapItem('Opening stock');
  await app.saveFields({ Date: getJanuaryDate(6) });
  await app.expectText('Opening stock saved');
  await page.goto('/batches/new?recipeId=recipe');
  await app.fillFields({ 'Number of candles': '10', 'Pour date': getJanuaryDate(4) });
  await app.tapButton('Save and mark poured');
  await expect(app.getDialog()).toContainText('Yes: 1,000 g No: 3,000 g');
  await app.tapButton('Yes');
  await app.tapButton('No thanks');
  await page.goto('/report/stock');
  await expect(app.getFigure()).toHaveText('$30.00');
  await app.fillFields({ 'At the end of': getJanuaryDate(3) });
  await expect(app.getFigure()).toHaveText('$0.00');
});

for (const [url, fields, buttonName, message] of [
  [
    '/sales/new?batchId=batch',
    { Date: '2027-01-06' },
    'Save',
    'These candles were made on 7 Jan 2027',
  ],
  [
    '/purchases/new?materialId=wax',
    { Quantity: '1', 'Total cost': '1', Date: '2027-12-03' },
    'Save',
    'Choose today or an earlier date',
  ],
  [
    '/batches/new?sourceId=batch',
    { 'Pour date': '2027-12-03' },
    'Save and mark poured',
    'Choose today or an earlier date',
  ],
  ['/batches/batch/edit', { 'Pour date': '2027-12-03' }, 'Save', 'Choose today or an earlier date'],
]) {
  test(`an impossible date at ${url} gets a message`, async ({ app, page }) => {
    const ledger = createPouredLedger();
    ledger.addRecipe({ defaultPrice: 1500 });
    await app.openApp(url, ledger.tables);
    await app.fillFields(fields);
    await app.tapButton(buttonName);
    await expect(page.getByRole('alert')).toContainText(message);
    await expect(page.getByRole('alert')).toBeInViewport();
    for (const name of ['sales', 'movements'])
      expect(await app.readTable(name)).toEqual(ledger.tables[name]);
  });
}

test('an upgrade lists the changed amounts once, and so does restoring a format 1 backup', async ({
  app,
  page,
}) => {
  await app.openStorage('/', {
    'records-a': datedStorageV1['records-a'],
    'records-b': datedStorageV1['records-b'],
  });
  await expect(app.getItem('→')).toContainText([
    'Amber jar93 pcs → 69 pcs',
    'Clear jar24 pcs → 36 pcs',
  ]);
  await assertScreenQuality(app, 'state-upgrade');
  await app.tapButton('Got it');
  await page.reload();
  await expect(app.getFigure('estimated-profit')).toBeVisible();
  await expect(app.getItem('→')).toHaveCount(0);
  await page.goto('/materials/soy');
  await expect(app.getItem('3 Dec 2027')).toContainText('Future date');
  await page.goto('/backup');
  await app.uploadBackup(JSON.stringify(datedBackupV1));
  await expect(app.getItem('Amber jar', app.getDialog())).toContainText('93 pcs → 69 pcs');
});
