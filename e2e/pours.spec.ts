import * as domain from '@/domain';

import {
  createJarLedger,
  createPouredLedger,
  createRecipeLedger,
  DATE,
  getJanuaryDate,
} from '../dev/testing/ledger';
import { expect, test } from './support/app';
import { assertScreenQuality } from './support/screen-quality';

function createBenchLedger() {
  const ledger = createJarLedger();
  ledger.addMaterial('Tumbler', { category: 'vessel', unit: 'pcs' });
  ledger.addMaterial('Fig oil', { category: 'fragrance', unit: 'ml', densityGPerMl: 0.8 });
  ledger.buyStock('jar', 30, 12300, getJanuaryDate(1));
  ledger.buyStock('Tumbler', 30, 14400, getJanuaryDate(1));
  ledger.buyStock('Fig oil', 1000, 4000, getJanuaryDate(1));
  return ledger;
}

const readStock = async (app) => (await app.readTable('materials')).map(({ onHand }) => onHand);

test('a pour records another jar and the weighed wax, which a correction keeps', async ({
  app,
  page,
}) => {
  const ledger = createBenchLedger();
  ledger.planBatch('batch', 24, { pourDate: getJanuaryDate(2) });
  await app.openApp('/batches/batch/pour', ledger.tables);
  await expect(app.getField('Pour date')).toHaveValue(DATE);
  await expect(page.locator('input:visible')).toHaveCount(3);
  await app.tapButton('Poured on 2 Jan 2027, as planned');
  await app.tapItem('wax');
  await app.fillFields({ 'Amount used': '5000' });
  await app.tapItem('Amber jar');
  await app.pickOption('Material used', 'Tumbler');
  await expect(app.getFigure('editor-summary')).toHaveText('$4.80');
  await assertScreenQuality(app, 'state-pour-lines');
  await app.tapButton('Mark poured');
  await app.tapButton('No thanks');
  await expect(app.getItem('', app.getSection('Different from the recipe'))).toContainText([
    '+200 g',
    'Not used',
    '+24 pcs',
  ]);
  await app.selectMenuAction('Correct pour');
  await app.tapButton('Change cure days');
  await app.saveFields({ 'Candles made': '22', 'Cure days': '10' });
  await app.expectText('Poured 2 Jan 2027 · Ready in 5 days');
  expect(await readStock(app)).toEqual([95_000, 30, 8, 1000]);
  await app.selectMenuAction('Correct pour');
  await app.tapButton('Use the current recipe');
  await app.saveFields();
  await expect.poll(() => readStock(app)).toEqual([95_600, 8, 30, 1000]);
  await app.selectMenuAction('Open recipe');
  await expect(app.getFigure('unit-counts')).toHaveText('0Ready22Curing0Planned');
});

test('a sold batch gains its forgotten oil by weight and loses a line, and a larger count shows its shortage', async ({
  app,
}) => {
  const ledger = createBenchLedger();
  ledger.addRecipe({ fillWeightG: 220, fragranceLoadPct: 10, vesselMaterialId: 'jar' });
  ledger.pourBatch('batch', 14);
  ledger.addSale('sale', [['batch', 1, 2000]]);
  await app.openApp('/batches/batch/edit', ledger.tables);
  await app.fillFields({ 'Candles made': '41' });
  await expect(app.getItem('Amber jar')).toContainText('11 pcs short');
  await app.fillFields({ 'Candles made': '14' });
  await app.tapItem('Amber jar');
  await app.tapButton('Remove Amber jar');
  await app.tapItem('No oil chosen');
  await app.selectOption('Fig oil');
  await expect(app.getField('Amount used').last()).toHaveValue('280');
  await app.saveFields();
  await expect(app.getFigure()).toHaveText('$1.00');
  await expect(app.getText('This cost leaves out')).toHaveCount(0);
  expect(await readStock(app)).toEqual([97_200, 30, 30, 650]);
});

test('a batch that is written off whole says so, without a lit Cured step', async ({ app }) => {
  await app.openApp('/batches/batch', createPouredLedger().tables);
  await app.selectMenuAction('Cancel batch');
  await app.tapButton('Write off instead');
  await app.saveFields();
  await expect(app.getFigure('reached-step')).toHaveText(['Planned', 'Poured', 'Written off']);
});

test('cancelling says which stock really returns and which write-offs go', async ({ app }) => {
  const ledger = createBenchLedger();
  ledger.pourBatch('batch', 10);
  ledger.runCommand(domain.saveWriteOff, {
    id: 'testers',
    batchId: 'batch',
    date: DATE,
    quantity: 2,
    reason: 'tester',
  });
  ledger.countStock('jar', 20, DATE);
  await app.openApp('/batches/batch', ledger.tables);
  await app.selectMenuAction('Cancel batch');
  await expect(app.getItem('', app.getDialog())).toContainText([
    'Tester, 2 candlesWrite-off deleted',
    '2,000 g back',
    'None back',
  ]);
});

test('a review keeps a double-tapped rating, prefills temperatures and is found by its label code', async ({
  app,
  page,
}) => {
  const ledger = createPouredLedger();
  ledger.runCommand(domain.saveBatchReview, {
    id: 'batch',
    temperatures: { unit: 'C', oilAdded: 85, poured: 57 },
  });
  ledger.pourBatch('second', 2);
  await app.openApp('/batches/second', ledger.tables);
  await page.getByRole('radio', { name: '4 stars' }).dblclick();
  await app.tapButton('Add notes');
  await app.tapButton('Label code');
  await app.tapButton('Temperatures');
  await app.selectChoice('°F');
  await app.saveFields({ 'Label code': 'LT-0107', Room: '70' });
  await app.expectText('Label code LT-0107 · Oil 185 °F · Pour 134.6 °F · Room 70 °F');
  await expect(page.getByRole('radio', { name: '4 stars' })).toBeChecked();
  await page.goto('/batches');
  await app.fillFields({ 'Search batches': 'lt-01' });
  await expect(app.getItem('')).toContainText(['#2']);
});

test('burn tests are recorded burn by burn and compared on the recipe', async ({ app, page }) => {
  const ledger = createRecipeLedger();
  ledger.addRecipe({ fillWeightG: 220 });
  ledger.pourBatch('batch', 10);
  await app.openApp('/batches/batch', ledger.tables);
  for (const [wick, weights, expected] of [
    ['CD 10', ['392', '372'], 'About 46 hours'],
    ['CD 12', ['388'], 'About 40 hours'],
  ]) {
    await app.tapButton('Start a burn test');
    await app.saveFields({ 'Wick tried': wick, 'Starting weight': '410' });
    for (const weight of weights) {
      await app.tapButton('Add a burn');
      await app.selectChoice('Full');
      await app.saveFields({ 'Hours lit': '4', 'Weight after': `${weight}0` });
      await app.expectText('Each weight must be at most the one before it.');
      await app.saveFields({ 'Weight after': weight });
    }
    await expect(app.getFigure()).toHaveText(expected);
    await app.tapButton('Back');
  }
  await expect(app.getFigure('unit-counts')).toHaveText('10Made0Sold2Written off8Left');
  await app.selectMenuAction('Open recipe');
  await expect(page.getByTestId('burn-test-column')).toContainText([
    /CD 12.*5\.5\sg/,
    /CD 10.*4\.75\sg/,
  ]);
  await page.getByTestId('burn-test-column').last().scrollIntoViewIfNeeded();
  await assertScreenQuality(app, 'state-burn-comparison');
});

test('a batch past its cure date is ready on the dashboard, as in Inventory', async ({ app }) => {
  const ledger = createRecipeLedger();
  ledger.pourBatch('batch', 6, { pourDate: '2026-12-01' });
  await app.openApp('/', ledger.tables);
  await expect(app.getItem('Lavender Tin', app.getSection('Ready'))).toBeVisible();
  await expect(app.getSection('Curing')).toHaveCount(0);
});
