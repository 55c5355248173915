import * as domain from '@/domain';

import {
  BUYER_MARKER,
  createLargeSalesFile,
  createShopifyFile,
  importSalesText,
  MATERIAL_SHEET,
  resolveMaterialText,
  SALES_FILES,
  serializeRows,
} from '../dev/testing/importFiles';
import { createLedger, createRecipeLedger, DATE } from '../dev/testing/ledger';
import { expect, test } from './support/app';
import { assertScreenQuality } from './support/screen-quality';

function createShopLedger(candleCount = 20) {
  const ledger = createRecipeLedger();
  ledger.addPurchase('wax', 1000, 2500);
  ledger.addCandles('batch', candleCount, 400, '2026-09-01');
  return ledger;
}

async function expectYearProfit(app, text) {
  await app.page.goto('/report/year');
  await app.selectChoice('2026');
  await expect(app.getFigure()).toHaveText(text);
}

const SHELF_SHEET = serializeRows([
  ['Name', 'Amount', 'Cost'],
  ...Array.from({ length: 60 }, (_, index) =>
    index < 30 ? [`Oil ${index}`, '16 oz', '24'] : [`Jar ${index}`, 12, '24'],
  ),
]);

for (const [source, change, profit, earlierProfit] of [
  ['etsy_items', '+$32.42', '$32.42', '$0.00'],
  ['etsy_statement', '−$48.44', '−$16.02', '$32.42'],
  ['square', '+$44.18', '$44.18', '$0.00'],
  ['shopify', '+$31.87', '$31.87', '$0.00'],
]) {
  test(`${source} changes the profit by its preview, once, until it is removed`, async ({
    app,
    page,
  }) => {
    const ledger = createShopLedger();
    if (source === 'etsy_statement') importSalesText(ledger, SALES_FILES.etsy_items);
    const logTexts = [];
    page.on('console', (message) => logTexts.push(message.text()));
    await app.openApp('/imports/sales', ledger.tables);
    await app.uploadFile('Choose a file', SALES_FILES[source]);
    if (source !== 'etsy_statement') await app.tapButton('Continue');
    await expect(app.getFigure()).toHaveText(change);
    await assertScreenQuality(app, `state-import-${source}`);
    await app.getButton('Import').dblclick();
    await app.expectText('File imported');
    await expectYearProfit(app, profit);
    expect(logTexts + (await page.evaluate(() => JSON.stringify(localStorage)))).not.toContain(
      BUYER_MARKER,
    );

    await page.goto('/imports/sales');
    await app.uploadFile('Choose a file', SALES_FILES[source]);
    await app.expectText('nothing new');
    await page.goto('/imports');
    await app.tapItem('2026');
    await app.tapButton('Remove import');
    await app.getButton('Remove import', app.getDialog()).click();
    await expectYearProfit(app, earlierProfit);
  });
}

test.describe('at 320 wide in dark', () => {
  test.use({ colorScheme: 'dark', viewport: { width: 320, height: 844 } });

  test('matches, rates, missing stock and returns each change the preview', async ({ app }) => {
    await app.openApp('/imports/sales', createShopLedger(3).tables);
    await app.uploadFile('Choose a file', 'Sale Date,Number of Items,Order Net,Order ID\n1,1,1,1');
    await app.expectText('Download Order Items instead');
    const text = createShopifyFile([
      {
        'Created at': '10/9/2026',
        'Lineitem name': 'The winter collection, three hand poured candles in a gift box',
        'Lineitem price': 50,
        Total: 55,
      },
      { 'Created at': '10/9/2026', 'Lineitem name': 'Matches', 'Lineitem price': 5 },
      { 'Created at': '11/9/2026', Name: '#1002', Total: 18, 'Refunded Amount': 18 },
    ]);
    await app.uploadFile('Choose a file', text);
    await app.expectText('Which does it mean?');
    await assertScreenQuality(app, 'state-import-question');
    await app.tapButton('Day first');
    await app.tapItem('winter');
    await assertScreenQuality(app, 'state-import-recipes');
    await app.selectOption('Lavender Tin');
    await app.getButton(/^One more, The winter/).dblclick();
    await assertScreenQuality(app, 'state-import-matching');
    await app.tapButton('Continue');
    await assertScreenQuality(app, 'state-import-unmatched');
    await app.tapButton('These aren’t candles');
    await expect(app.getFigure()).toHaveText('+$38.00');
    await app.selectChoice('Back in stock');
    await expect(app.getFigure()).toHaveText('+$43.00');
    await assertScreenQuality(app, 'state-import-choices');
    await app.selectChoice('Leave them out');
    await expect(app.getItem('Not enough candles')).toContainText('Row 4');
    await app.tapButton('Set the rates');
    await app.tapButton(/fees/i);
    await app.saveFields({ Commission: '10' });
    await expect(app.getFigure()).toHaveText('+$37.50');
    await app.tapButton('Import');
    await expect
      .poll(() => app.readTable('sales'))
      .toMatchObject([{ date: '2026-09-10', fees: 550 }]);
  });

  test('pasted rows are corrected in the preview', async ({ app }) => {
    await app.openApp('/imports/materials');
    await app.fillFields({ 'Or paste rows from a spreadsheet': MATERIAL_SHEET });
    await app.tapButton('Read pasted rows');
    await app.selectChoice('The whole amount');
    await assertScreenQuality(app, 'state-import-materials');
    await app.tapItem('Row 7: Has no name');
    await app.fillFields({ Name: 'Wick bar' });
    await assertScreenQuality(app, 'state-import-row');
    await app.tapButton('Close');
    await app.tapButton('Change columns');
    await app.tapItem('Supplier');
    await assertScreenQuality(app, 'state-import-columns');
    await app.selectOption('None');
    await app.tapButton('Import 5');
    await expect(app.getItem('Wick bar')).toContainText('3 pcs');
    expect(JSON.stringify(await app.readTable('materials'))).not.toContain('supplier');
  });
});

test('a 5,000-row file shows progress and can be cancelled, and one past the limit is refused', async ({
  app,
  page,
}) => {
  await app.openApp('/imports/sales', createShopLedger().tables);
  await app.uploadFile('Choose a file', createLargeSalesFile(20_001));
  await app.expectText('over 20,000 rows');
  await expect(page.getByTestId('tap-guard')).toHaveCount(0);
  await page.clock.pauseAt(new Date(`${DATE}T13:00`));
  await app.uploadFile('Choose a file', createLargeSalesFile(5000));
  await expect(page.getByRole('progressbar')).toBeVisible();
  await app.getButton('Cancel').press('Enter');
  await page.clock.resume();
  await app.uploadFile('Choose a file', createLargeSalesFile(5000));
  await app.tapButton('Continue');
  await app.expectText('5000 new sales');
  await app.tapButton('Back');
  expect(await app.readTable('sales')).toEqual([]);
});

test('60 materials from a spreadsheet take 12 taps, and can be filtered', async ({ app }) => {
  await app.openApp('/');
  await app.tapTab('Inventory');
  await app.tapButton('Import from a spreadsheet');
  await app.uploadFile('Choose a CSV file', SHELF_SHEET);
  await app.selectChoice('The whole amount');
  await app.tapButton('Import 60');
  expect(await app.countTaps()).toBeLessThanOrEqual(12);
  await app.selectChoice('Vessel');
  await expect(app.getItem('Jar 30')).toBeInViewport();
  await expect(app.getItem('Oil')).toHaveCount(0);
  await assertScreenQuality(app, 'state-category-filter');
});

test('counting 60 materials takes 64 taps, and books only the differences', async ({
  app,
  page,
}) => {
  const ledger = createLedger();
  ledger.runCommand(
    domain.importMaterials,
    resolveMaterialText(ledger, SHELF_SHEET, { costBasis: 'total' }).map(
      ({ material }) => material,
    ),
  );
  await page.setViewportSize({ width: 390, height: 5000 });
  await app.openApp('/', ledger.tables);
  await app.tapTab('Inventory');
  await app.tapButton('Stocktake');
  for (const { name, unit } of ledger.tables.materials)
    await app.fillFields({ [name]: unit === 'g' ? '16' : name === 'Jar 59' ? '9' : '12' });
  await app.saveFields();
  await page.setViewportSize({ width: 390, height: 844 });
  await app.expectText('1 difference, worth −$6.00');
  await assertScreenQuality(app, 'state-stocktake');
  await app.tapButton('Save the count');
  expect(await app.countTaps()).toBeLessThanOrEqual(64);
  await page.goto('/report/losses');
  await expect(app.getItem('')).toHaveText([/Jar 59.*\$6\.00/]);
});

test('Save and add another keeps the category and starts a new material', async ({ app }) => {
  await app.openApp('/materials/new');
  await app.selectChoice('Vessel');
  await app.fillFields({ Name: 'Tin', 'Amount you have': '10', 'What that amount cost': '8' });
  await app.getButton('Save and add another').dblclick();
  await expect(app.getField('Name')).toHaveValue('');
  await expect(app.getText('Enter a name')).toHaveCount(0);
  await app.saveFields({ Name: 'Jar' });
  await expect
    .poll(() => app.readTable('materials'))
    .toMatchObject([{ onHand: 10 }, { name: 'Jar', category: 'vessel', onHand: 0 }]);
});
