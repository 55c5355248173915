import * as domain from '@/domain';

import { createLedger, createRecipeLedger, DATE, getJanuaryDate, NOW } from '../dev/testing/ledger';
import { expect, test } from './support/app';
import { assertScreenQuality } from './support/screen-quality';

test('a repeat catches up once, and can be changed and stopped', async ({ app, page }) => {
  async function reopenAt(time) {
    await page.clock.setSystemTime(new Date(time));
    await page.goto('/expenses');
  }
  await app.openApp('/expenses');
  await app.tapButton('Add expense');
  await app.selectChoice('Monthly');
  await app.saveFields({ Amount: '10', 'Note (optional)': 'Shop plan' });
  await app.expectText('Monthly, next on 7 Feb 2027');
  for (const time of ['2027-04-08T10:00', '2027-04-09T10:00']) {
    await reopenAt(time);
    await expect(app.getItem('4 expenses')).toContainText('$40.00');
  }
  await app.tapItem('next on 7 May 2027');
  await app.saveFields({ Amount: '12' });
  await app.expectText('Repeat saved');
  await reopenAt('2027-05-07T10:00');
  await app.tapItem('next on 7 Jun 2027');
  await app.tapButton('Stop repeating');
  await app.expectText('Repeat stopped');
  await reopenAt('2027-09-01T10:00');
  await expect(app.getItem('5 expenses')).toContainText('$52.00');
});

test('expenses are filtered, searched, duplicated without their repeat, and deleted with undo', async ({
  app,
}) => {
  const ledger = createLedger();
  ledger.runCommand(domain.saveExpense, {
    id: 'booth',
    date: DATE,
    category: 'booth_fee',
    amount: 4000,
    note: 'Winter fair',
    repeat: 'weekly',
  });
  ledger.runCommand(domain.saveExpense, {
    id: 'fuel',
    date: '2026-12-01',
    category: 'travel',
    amount: 1500,
    note: 'Fuel',
  });
  await app.openApp('/expenses', ledger.tables);
  await app.selectChoice('Travel');
  await expect(app.getItem('1 expense')).toContainText('$15.00');
  await app.selectChoice('All');
  await app.fillFields({ 'Search notes': 'winter' });
  await app.tapItem('Booth fee');
  await app.tapButton('Duplicate');
  await app.expectText('Add expense');
  await app.saveFields({ 'Note (optional)': 'Winter fair, day two' });
  await expect(app.getItem('2 expenses')).toContainText('$80.00');
  expect((await app.readTable('expenses'))[2]).not.toHaveProperty('seriesId');
  await app.tapItem('day two');
  await app.tapButton('Delete expense');
  await expect(app.getItem('1 expense')).toContainText('$40.00');
  await app.tapButton('Undo');
  await app.tapButton('By category');
  await expect(app.getItem('Booth fee', app.getSection('Total'))).toContainText('$80.00');
});

test('a purchase replaces the saved expense that it really was', async ({ app }) => {
  const ledger = createRecipeLedger();
  ledger.runCommand(domain.saveExpense, {
    id: 'expense',
    date: getJanuaryDate(3),
    category: 'other',
    amount: 3900,
  });
  await app.openApp('/expenses/expense', ledger.tables);
  await app.tapButton('Add purchase instead');
  await app.selectOption('wax');
  await app.saveFields({ Quantity: '5000' });
  await expect(app.getFigure('estimated-profit')).toHaveText('$0.00');
  expect(await app.readTable('movements')).toMatchObject([
    { totalCost: 3900, date: getJanuaryDate(3) },
  ]);
});

test('a stopped series is reached from the dashboard, and restarts with today’s entry', async ({
  app,
}) => {
  const ledger = createLedger('2026-12-03T12:00');
  ledger.runCommand(domain.saveExpense, {
    id: 'booth',
    date: '2026-12-03',
    category: 'booth_fee',
    amount: 2500,
    repeat: 'weekly',
  });
  ledger.runCommand(domain.stopExpenseSeries, { seriesId: 'booth' });
  await app.openApp('/', ledger.tables);
  await app.tapButton(/^Expenses/);
  await app.tapItem('Stopped');
  await app.tapButton('Restart');
  await app.expectText('Choose how often.');
  await app.selectChoice('Monthly');
  await app.selectChoice('Weekly');
  await app.expectText('Saving also adds 1 expense, from 7 Jan 2027.');
  await assertScreenQuality(app, 'state-series-restart');
  await app.tapButton('Restart');
  await expect(app.getItem('1 expense')).toContainText('$25.00');
});

test('a series from a future date books nothing, and an expense takes the filter’s category', async ({
  app,
}) => {
  await app.openApp('/expenses');
  await app.tapButton('Add expense');
  await app.selectChoice('Monthly');
  await app.saveFields({ Amount: '20', Date: '2027-01-28' });
  await app.tapItem('next on 28 Jan 2027');
  await app.tapButton('Stop repeating');
  await app.expectText('Repeat stopped');
  await app.selectChoice('Insurance');
  await app.tapButton('Add expense');
  await app.selectChoice('Weekly');
  await app.saveFields({ Amount: '9' });
  await expect.poll(() => app.readTable('expenses')).toMatchObject([{ category: 'insurance' }]);
  await app.tapItem('7 Jan');
  await app.tapButton('Delete expense');
  await app.tapButton('Delete both');
  await expect.poll(() => app.readTable('expenseSeries')).toHaveLength(1);
});

test('a clock ten years ahead asks first, and its entries can be removed in one step', async ({
  app,
  page,
}) => {
  const ledger = createLedger();
  ledger.runCommand(domain.saveExpense, {
    id: 'plan',
    date: DATE,
    category: 'software',
    amount: 1000,
    repeat: 'monthly',
  });
  await app.openApp('/', ledger.tables);
  await page.clock.setSystemTime(new Date('2037-01-07T12:00'));
  await page.reload();
  await app.expectText('120 repeating expenses fell due');
  await assertScreenQuality(app, 'state-clock-question');
  expect(await app.readTable('expenses')).toHaveLength(1);
  await app.tapButton('Add them');
  await page.clock.setSystemTime(NOW);
  await page.goto('/expenses');
  await app.tapButton('Remove until due');
  await app.expectText('next on 7 Feb 2027');
  expect(await app.readTable('expenses')).toHaveLength(1);
});
