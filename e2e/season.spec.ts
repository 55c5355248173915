import { parse } from 'csv-parse/sync';

import { expect, test } from './support/app';
import { assertScreenQuality } from './support/screen-quality';

// Both makers pay the same prices for proportional amounts, so their costs are equal.
const MAKERS = [
  {
    locale: 'en-US',
    symbol: '$',
    weightDisplay: 'Ounces',
    bulkUnit: 'Pounds',
    waxQuantity: '12.5',
    oilQuantity: '20',
    fillWeights: ['8.8', '4.4', '13.2'],
    waxLeft: '7.5 lb',
    formatAmount: (text) => `$${text}`,
    formatInput: (text) => text,
  },
  {
    locale: 'de-DE',
    symbol: '€',
    weightDisplay: 'Grams',
    bulkUnit: 'Kilograms',
    waxQuantity: '6,25',
    oilQuantity: '625',
    fillWeights: ['275', '137,5', '412,5'],
    waxLeft: '3,75 kg',
    formatAmount: (text) => `${text.replace('.', ',')} €`,
    formatInput: (text) => text.replace('.', ','),
  },
];

for (const { locale, formatAmount, formatInput, ...maker } of MAKERS) {
  test.describe(locale, () => {
    test.use({ locale });

    test('a season from an empty app to a restored backup', async ({ app, page }) => {
      test.slow();

      const expectProfit = (text) =>
        expect(app.getFigure('estimated-profit')).toHaveText(formatAmount(text));
      await app.openApp();

      await test.step('choose the currency and unit', async () => {
        await app.tapButton('Choose your currency and units');
        await app.selectChoice(maker.weightDisplay);
        await app.saveFields({ 'Currency symbol': maker.symbol });
      });

      await test.step('buy supplies, mistyping 50.00 as 5000', async () => {
        await app.tapButton('Add material');
        await app.selectChoice('Vessel');
        await app.saveFields({
          Name: 'Jar',
          'Amount you have': '12',
          'What that amount cost': '18',
          'Reorder level': '6',
        });
        await app.tapButton('Add purchase');
        await app.tapButton('New material');
        await app.saveFields({ Name: 'Soy wax' });
        await app.fillFields({ Quantity: maker.waxQuantity, 'Total cost': '5000' });
        await app.pickOption('Quantity unit', maker.bulkUnit);
        await app.tapButton('Add another item');
        await app.fillFields({ Search: 'Fig oil' });
        await app.tapButton('New material');
        await app.selectChoice('Fragrance');
        await app.saveFields();
        await app.fillFields({ Quantity: maker.oilQuantity, 'Total cost': formatInput('37.50') });
        await assertScreenQuality(app, `season-${locale}-order`);
        await app.saveFields();
      });

      await test.step('write three recipes', async () => {
        await app.tapItem('Next, write a recipe');
        await app.pickOption('Vessel', 'Jar');
        await app.pickOption('Fragrance', 'Fig oil');
        await app.tapButton('Add component');
        await app.tapButton('New material');
        await app.saveFields({
          Name: 'Wick',
          'Amount you have': '100',
          'What that amount cost': '10',
        });
        await app.saveFields({
          'Fill weight': maker.fillWeights[0],
          Name: 'Fig Jar',
          'Fragrance load': '10',
          'Selling price (optional)': formatInput('19.50'),
        });
        await app.tapTab('Recipes');
        for (const [index, name] of ['Small Fig', 'Large Fig'].entries()) {
          await app.tapItem('Fig Jar');
          await app.selectMenuAction('Duplicate');
          await expect(app.getField('Name')).toHaveValue('Fig Jar copy');
          await app.saveFields({ Name: name, 'Fill weight': maker.fillWeights[index + 1] });
          await app.tapButton('Back');
        }
      });

      await test.step('pour, then correct the purchase', async () => {
        await app.tapTab('Dashboard');
        await app.tapButton('New batch');
        await app.selectOption('Fig Jar');
        await app.fillFields({ 'Number of candles': '10' });
        await app.tapButton('Save and mark poured');
        await app.tapButton('Remind me');
        await expect(app.getFigure()).toHaveText(formatAmount('203.10'));
        await app.tapItem('Soy wax');
        await app.tapItem(/Purchase/);
        await app.getField('Total cost').first().fill(formatInput('50.00'));
        await app.saveFields();

        await expect(app.getFigure()).toHaveText(maker.waxLeft);
        await assertScreenQuality(app, `season-${locale}-material`);
        await app.tapButton('Back');
        await expect(app.getFigure()).toHaveText(formatAmount('5.10'));
        await app.tapButton('Back');
      });

      await test.step('sell at a market', async () => {
        await app.tapButton('New sale');
        await app.tapItem('Fig Jar');
        await app.tapItem('Fig Jar');
        await app.tapButton('One more, Fig Jar');
        await app.tapButton('Price and batch, Fig Jar');
        await app.tapButton('Add one at another price');
        await app.fillFields({ 'Price each': '15' });
        await app.tapButton('Done');
        await app.tapButton('Fees and more');
        await app.fillFields({ Fees: formatInput('1.91') });
        await app.tapButton('Done');
        await expect(app.getField('Total')).toHaveValue(formatInput('73.50'));
        await app.saveFields();
        await app.tapButton('Add expense');
        await app.selectChoice('Booth fee');
        await app.saveFields({ Amount: '25' });
        await expectProfit('26.19');
        await page.reload();
        await expectProfit('26.19');
        await assertScreenQuality(app, `season-${locale}-dashboard`);
      });

      await test.step('restock', async () => {
        await app.tapButton('Restock list');
        await app.tapItem('Jar');
        await app.saveFields({ 'Total cost': '16' });
        await app.expectText('Nothing to restock');
        await app.tapButton('Back');
      });

      await test.step('export', async () => {
        await app.tapTab('More');
        await app.tapItem('Export');
        await app.tapButton('Export');
        const { content } = await app.downloadFile('Share Sales');
        expect(parse(content, { bom: true, columns: true })).toMatchObject([
          { qty: '3', unit_price: '19.50', fees: '1.52' },
          { qty: '1', unit_price: '15.00', fees: '0.39' },
        ]);
        await app.tapButton('Change');
        await app.tapButton('Back');
      });

      await test.step('back up, delete all and restore', async () => {
        const readTables = () =>
          Promise.all(
            [
              'materials',
              'movements',
              'recipes',
              'batches',
              'sales',
              'expenses',
              'reminders',
              'settings',
            ].map(app.readTable),
          );
        const expectedTables = await readTables();
        await app.tapItem('Backup and restore');
        const { content } = await app.downloadFile('Save a backup');
        await app.tapButton('Back');
        await app.tapItem('Settings');
        await app.tapItem('Delete all data');
        await app.tapButton('Delete all data');
        await app.expectText('Type the word DELETE.');
        await app.fillFields({ 'Type DELETE to confirm': 'DELETE' });
        await app.tapButton('Delete all data');
        await app.expectText('Start by adding a material');
        expect(await app.listScheduledTitles()).toEqual([]);
        expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Fig');

        await app.tapButton('New phone? Restore a backup');
        await app.uploadBackup(content);
        await expect(app.getItem('Recipes', app.getDialog())).toContainText('0 now → 3');
        await assertScreenQuality(app, `season-${locale}-restore`);
        await app.tapButton('Replace my records');
        await app.tapButton('Back');
        await expectProfit('26.19');
        expect(await readTables()).toEqual(expectedTables);
        await expect.poll(app.listScheduledTitles).toEqual(['Fig Jar #1 is ready']);
      });
    });
  });
}
