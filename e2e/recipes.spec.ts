import * as domain from '@/domain';

import { createPouredLedger, createRecipeLedger } from '../dev/testing/ledger';
import { expect, test } from './support/app';
import { assertScreenQuality } from './support/screen-quality';

function createSizesLedger() {
  const ledger = createRecipeLedger();
  for (const name of ['Lavender oil', 'Fig oil', 'Cedar oil'])
    ledger.addMaterial(name, { category: 'fragrance' });
  for (const [index, vessel] of ['Tin', 'Jar', 'Bowl'].entries()) {
    ledger.addMaterial(vessel, { category: 'vessel', unit: 'pcs' });
    ledger.addRecipe({
      id: index ? vessel : 'recipe',
      name: `Lavender ${vessel}`,
      vesselMaterialId: vessel,
      fillWeightG: 110 * (index + 1),
      fragranceLoadPct: 10,
      fragrances: [{ materialId: 'Lavender oil', parts: 1 }],
    });
  }
  return ledger;
}

test('a 50/30/20 blend and a trace of dye are weighed out', async ({ app }) => {
  const ledger = createSizesLedger();
  ledger.addMaterial('Plum dye', { category: 'dye' });
  ledger.runCommand(domain.saveSettings, { weightDisplay: 'oz' });
  await app.openApp('/recipes/recipe', ledger.tables);
  await app.tapButton('Edit recipe');
  await app.fillFields({ 'Fill weight': '7' });
  await expect(app.getField('Parts')).toHaveCount(0);
  for (const [name, parts] of [
    ['Fig oil', '30'],
    ['Cedar oil', '20'],
  ]) {
    await app.tapButton('Blend in another oil');
    await app.selectOption(name);
    await app.fillFields({ Parts: parts });
  }
  await app.getField('Parts').first().fill('50');
  await assertScreenQuality(app, 'state-blend');
  await app.tapButton('Add component');
  await app.selectOption('Plum dye');
  await app.pickOption('Amount per candle unit', 'Grams');
  await app.saveFields({ 'Amount per candle': '0.0125' });
  await app.tapButton('Plan a batch');
  await app.saveFields({ 'Number of candles': '24' });
  await expect(app.getItem('', app.getSection('What to weigh'))).toContainText([
    /152\.7\soz$/,
    /7\.64\soz$/,
    /4\.58\soz$/,
    /3\.05\soz$/,
    /24\spcs$/,
    /0\.011\soz$/,
  ]);
  expect((await app.readTable('recipes'))[0].extras[0].qtyPerUnit).toBe(0.0125);
});

test('a first weigh-out takes 4 taps on a fresh install, and becomes a recipe', async ({
  app,
  page,
}) => {
  await app.openApp();
  await app.tapItem('Calculator');
  await app.fillFields({
    'Fill of one candle': '220',
    'Number of candles': '24',
    'Fragrance load': '10',
  });
  await expect(page.getByTestId('weigh-out')).toHaveText(['4,800 g', '480 g']);
  expect(await app.countTaps()).toBeLessThanOrEqual(4);
  await expect(app.getItem('Content')).toContainText('9.09%');
  await app.selectChoice('Water weight');
  await expect(app.getItem('Fill per candle')).toContainText('189.2 g');
  await assertScreenQuality(app, 'state-calculator');
  await app.tapButton('Save as recipe');
  await app.tapButton('Wax, Choose');
  await app.tapButton('New material');
  await expect(page.getByRole('heading', { name: 'New material' })).toBeVisible();
  await app.saveFields({ Name: 'Soy wax' });
  await expect(app.getButton('Wax, Soy wax')).toBeVisible();
  await app.saveFields({ Name: 'First' });
  await expect
    .poll(() => app.readTable('recipes'))
    .toMatchObject([{ fillWeightG: 189.2, fragranceLoadPct: 10 }]);
});

test('a new scent in three sizes takes at most 10 taps, and waits whole for Pro', async ({
  app,
  page,
}) => {
  await app.openApp('/', createSizesLedger().tables);
  await app.tapTab('Recipes');
  await app.tapButton('New scent');
  await app.selectOption('Fig oil');
  for (const name of [/^Tin/, /^Jar/, /^Bowl/]) await page.getByRole('checkbox', { name }).click();
  await app.fillFields({ 'Name 3': 'Big Fig', 'Scent name': 'Wild Fig' });
  await assertScreenQuality(app, 'state-new-scent');
  await app.saveFields();
  expect(await app.countTaps()).toBeLessThanOrEqual(10);
  await app.expectText('Archive one, or go Pro');
  expect(await app.readTable('recipes')).toHaveLength(3);
  await app.tapButton('Purchase');
  await app.expectText('3 recipes saved');
  expect((await app.readTable('recipes')).slice(3).map(({ name }) => name)).toEqual([
    'Wild Fig Tin',
    'Wild Fig Jar',
    'Big Fig',
  ]);
});

test('a material is replaced in the ticked recipes', async ({ app, page }) => {
  await app.openApp('/materials/Lavender oil', createSizesLedger().tables);
  await app.selectMenuAction('Replace in recipes');
  await expect(app.getItem('', app.getDialog())).toContainText(['Cedar oil', 'Fig oil']);
  await app.selectOption('Fig oil');
  await page.getByRole('checkbox', { name: 'Lavender Jar' }).click();
  await app.tapButton('Replace');
  await expect(app.getItem('', app.getSection('Used in'))).toContainText(['Lavender Jar']);
});

test('an open editor does not overwrite a price saved above it', async ({ app }) => {
  await app.openApp('/recipes/recipe/edit', createPouredLedger().tables);
  await app.fillFields({ Name: 'Renamed' });
  await app.getItem('wax', app.getSection('Cost')).first().click();
  await app.getItem('Lavender Tin', app.getSection('Used in')).click();
  await app.tapButton('Edit recipe');
  await app.saveFields({ 'Selling price (optional)': '19' });
  await expect(app.getItem('Selling price')).toContainText('$19.0076% margin');
  await app.tapButton('Back');
  await app.tapButton('Back');
  await app.saveFields();
  await expect
    .poll(() => app.readTable('recipes'))
    .toMatchObject([{ name: 'Renamed', defaultPrice: 1900 }]);
});

test('the price helper keeps its inputs while the fill is retyped, and for the next time', async ({
  app,
}) => {
  await app.openApp('/recipes/recipe', createPouredLedger().tables);
  await app.tapButton('Edit recipe');
  await app.tapButton('Suggest a price');
  await app.fillFields({ 'Profit margin': '40', 'Labor per candle': '3', 'Fill weight': '' });
  await app.fillFields({ 'Fill weight': '200', 'Selling price (optional)': '15' });
  await expect(app.getItem('Suggested price')).toContainText('$12.50');
  await expect(app.getItem('At your $15.00')).toContainText('50% margin');
  await app.saveFields();
  await app.tapButton('Edit recipe');
  await app.tapButton('Suggest a price');
  await expect(app.getField('Labor per candle')).toHaveValue('3.00');
});

test('planning an archived recipe offers to unarchive it', async ({ app }) => {
  const ledger = createRecipeLedger();
  ledger.runCommand(domain.setRecipeArchived, { id: 'recipe', archived: true });
  await app.openApp('/recipes/recipe', ledger.tables);
  await app.tapButton('Plan a batch');
  await app.saveFields({ 'Number of candles': '4' });
  await app.expectText('Unarchive it to plan a batch.');
  await app.tapButton('Unarchive it');
  await app.saveFields();
  await app.expectText('To pour on');
  await app.page.goto('/batches');
  await expect(app.getItem('#1')).toContainText('Short of materials');
});
