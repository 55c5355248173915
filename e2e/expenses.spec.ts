import * as domain from '@/domain';

import { createLedger, DATE } from '../dev/testing/ledger';
import { expect, test } from './support/app';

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
  await app.saveFields();
  await expect(app.getItem('2 expenses')).toContainText('$80.00');
  expect((await app.readTable('expenses'))[2]).not.toHaveProperty('recurrence');
  await app.tapItem('Booth fee');
  await app.tapButton('Delete expense');
  await expect(app.getItem('1 expense')).toContainText('$40.00');
  await app.tapButton('Undo');
  await app.tapButton('By category');
  await expect(app.getItem('Booth fee', app.getSection('Total'))).toContainText('$80.00');
});
