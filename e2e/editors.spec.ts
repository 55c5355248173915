import { createPouredLedger } from '../dev/testing/ledger';
import { expect, test } from './support/app';

function createTables() {
  const ledger = createPouredLedger();
  ledger.addRecipe({ defaultPrice: 1500 });
  ledger.planBatch('planned', 5);
  return ledger.tables;
}

for (const [url, fields, buttonName, tableName] of [
  ['/materials/new', { Name: 'Beeswax' }, 'Save', 'materials'],
  ['/purchases/new?materialId=wax', { Quantity: '1', 'Total cost': '1' }, 'Save', 'movements'],
  ['/materials/wax/adjust', { Quantity: '1' }, 'Save', 'movements'],
  ['/recipes/new', { Name: 'Plain', 'Fill weight': '100' }, 'Save', 'recipes'],
  ['/batches/new?sourceId=batch', {}, 'Save', 'batches'],
  ['/batches/new?sourceId=batch', {}, 'Save and mark poured', 'movements'],
  ['/batches/planned/pour', {}, 'Mark poured', 'movements'],
  ['/sales/new?batchId=batch', {}, 'Save', 'sales'],
  ['/expenses/new', { Amount: '1' }, 'Save', 'expenses'],
  ['/reminders/new', { Title: 'Call' }, 'Save', 'reminders'],
]) {
  test(`a double tap on ${buttonName} at ${url} writes once and hits nothing beneath`, async ({
    app,
    page,
  }) => {
    const tables = createTables();
    await app.openApp(url, tables);
    await app.fillFields(fields);
    await app.getButton(buttonName).dblclick({ delay: 20 });
    await expect(page.getByTestId('tap-guard')).toHaveCount(0);
    await expect(page).toHaveURL(url.startsWith('/batches') ? /\/batches\/[\w-]+$/ : '/');
    await expect(app.getDialog()).toHaveCount(buttonName === 'Save' ? 0 : 1);
    expect(await app.readTable(tableName)).toHaveLength(tables[tableName].length + 1);
  });
}

test('amounts are read with either separator, and other text gets a message under its field', async ({
  app,
  page,
}) => {
  await app.openApp('/expenses');
  for (const text of ['12,50', '12.50']) {
    await app.tapButton('Add expense');
    await app.saveFields({ Amount: text });
  }
  await app.tapButton('Add expense');
  for (const [text, message] of [
    ['abc', 'That isn’t a number'],
    ['1.005', 'could mean 1005 or 1.005'],
    ['-5', 'can’t be negative'],
    ['0', 'more than 0'],
    ['10000000', '$9,999,999.99 or less'],
  ]) {
    await app.saveFields({ Amount: text });
    await expect(page.getByRole('alert')).toContainText(message);
  }
  await app.saveFields({ Amount: '1', 'Note (optional)': 'x'.repeat(2001) });
  await expect(page.getByRole('alert')).toHaveText('Use at most 2000 characters.');
  expect((await app.readTable('expenses')).map(({ amount }) => amount)).toEqual([1250, 1250]);
});

test('a failed write shows an error and keeps the form and the records', async ({ app, page }) => {
  await app.openApp('/expenses/new?fault=write', createTables());
  await app.saveFields({ Amount: '7.25' });
  await app.expectText('Couldn’t save, so nothing was changed.');
  await expect(app.getField('Amount')).toHaveValue('7.25');
  expect(await app.readTable('expenses')).toEqual([]);
  await app.setPreviewOptions({ fault: 'none' });
  await app.saveFields();
  await expect(page).toHaveURL('/');
  await page.reload();
  await expect(app.getFigure('estimated-profit')).toHaveText('−$7.25');
});

test('leaving a changed editor asks first', async ({ app }) => {
  await app.openApp('/expenses');
  await app.tapButton('Add expense');
  await app.fillFields({ Amount: '5' });
  await app.tapButton('Back');
  await app.tapButton('Keep editing');
  await expect(app.getField('Amount')).toHaveValue('5');
  await app.tapButton('Add purchase instead');
  await app.tapButton('Discard');
  await expect(app.getButton('New material')).toBeVisible();
});

test('deleting a material that an unsaved recipe uses keeps the rest of the form', async ({
  app,
}) => {
  const ledger = createPouredLedger();
  ledger.addMaterial('Tumbler', { category: 'vessel', unit: 'pcs' });
  await app.openApp('/recipes/recipe/edit', ledger.tables);
  await app.fillFields({ Name: 'Unsaved name' });
  await app.pickOption('Vessel', 'Tumbler');
  await app.getItem('Tumbler', app.getSection('Cost')).first().click();
  await app.selectMenuAction('Delete');
  await expect(app.getButton('Vessel, None')).toBeVisible();
  await app.saveFields();
  await expect.poll(() => app.readTable('recipes')).toMatchObject([{ name: 'Unsaved name' }]);
});

// Each test counts one tap per button, option and focused field.
test.describe('taps from the dashboard', () => {
  test.beforeEach(({ app }) => app.openApp('/', createTables()));

  test('a one-item sale takes 3', async ({ app }) => {
    await app.tapButton('New sale');
    await app.tapItem('Lavender Tin');
    await app.tapButton('Save');
    await expect(app.getFigure('estimated-profit')).toHaveText('$10.50');
  });

  test('an expense takes 3', async ({ app, page }) => {
    await app.tapButton('Add expense');
    await expect(app.getField('Amount')).toBeFocused();
    await page.keyboard.type('12.5');
    await app.tapButton('Save');
    await expect(app.getFigure('estimated-profit')).toHaveText('−$12.50');
  });

  test('a purchase takes 5', async ({ app }) => {
    await app.tapButton('Add purchase');
    await app.selectOption('wax');
    await app.saveFields({ Quantity: '1000', 'Total cost': '12' });
    await expect.poll(() => app.readTable('materials')).toMatchObject([{ onHand: 4000 }]);
  });

  test('planning and pouring takes 5', async ({ app }) => {
    await app.tapButton('New batch');
    await app.selectOption('Lavender Tin');
    await app.fillFields({ 'Number of candles': '4' });
    await app.tapButton('Save and mark poured');
    await app.tapButton('Remind me');
    await expect(app.getItem('Batch cost')).toContainText('$18.00');
  });
});
