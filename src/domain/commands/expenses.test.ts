import * as domain from '..';
import { createLedger } from '../../../dev/testing/ledger';

const BOOTH = {
  id: 'booth',
  date: '2027-01-31',
  category: 'booth_fee',
  amount: 4000,
  repeat: 'monthly',
};

function createSeriesLedger() {
  const ledger = createLedger('2027-01-31T19:30');
  ledger.runCommand(domain.saveExpense, BOOTH);
  return ledger;
}

function advanceToDate(ledger, date) {
  ledger.now = new Date(`${date}T00:01`);
  ledger.runCommand(domain.applyDueEvents);
}

const listDates = (ledger) => ledger.tables.expenses.map(({ date }) => date);
const listAmounts = (ledger) => ledger.tables.expenses.map(({ amount }) => amount);

test('three months without a launch add each occurrence exactly once', () => {
  const ledger = createSeriesLedger();
  advanceToDate(ledger, '2027-04-30');
  const afterFirstLaunch = ledger.tables;
  advanceToDate(ledger, '2027-02-01');
  advanceToDate(ledger, '2027-04-30');
  expect(listDates(ledger)).toEqual(['2027-01-31', '2027-02-28', '2027-03-31', '2027-04-30']);
  expect(ledger.tables).toBe(afterFirstLaunch);
});

test('a backdated weekly expense adds its due occurrences once, also when saved twice', () => {
  const ledger = createLedger('2027-03-21T08:00');
  const input = { ...BOOTH, date: '2027-03-07', repeat: 'weekly' };
  ledger.runCommand(domain.saveExpense, input);
  ledger.runCommand(domain.saveExpense, input);
  expect(listDates(ledger)).toEqual(['2027-03-07', '2027-03-14', '2027-03-21']);
});

test('deleted occurrences do not return, and deleting the first one keeps the series', () => {
  const ledger = createSeriesLedger();
  advanceToDate(ledger, '2027-03-31');
  ledger.runCommand(domain.removeExpense, ledger.tables.expenses[2]);
  ledger.runCommand(domain.removeExpense, BOOTH);
  advanceToDate(ledger, '2027-05-31');
  expect(listDates(ledger)).toEqual(['2027-02-28', '2027-04-30', '2027-05-31']);
});

test('correcting the first expense corrects a series that has generated nothing yet', () => {
  const ledger = createSeriesLedger();
  ledger.runCommand(domain.saveExpense, { ...BOOTH, amount: 400 });
  advanceToDate(ledger, '2027-02-28');
  ledger.runCommand(domain.saveExpense, { ...BOOTH, amount: 100 });
  advanceToDate(ledger, '2027-03-31');
  expect(listAmounts(ledger)).toEqual([100, 400, 400]);
});

test('changing a series affects only future occurrences and keeps its anchor', () => {
  const ledger = createSeriesLedger();
  const input = {
    seriesId: 'booth',
    frequency: 'monthly',
    category: 'booth_fee',
    amount: 5000,
    nextDate: '2027-02-28',
  };
  ledger.runCommand(domain.saveExpenseSeries, input);
  advanceToDate(ledger, '2027-03-31');
  expect(listAmounts(ledger)).toEqual([4000, 5000, 5000]);
  expect(listDates(ledger).at(-1)).toBe('2027-03-31');
  expect(ledger.getErrorCode(domain.saveExpenseSeries, input)).toBe('date_already_generated');
});

test('stopping keeps past entries, and resuming does not add them again', () => {
  const ledger = createSeriesLedger();
  advanceToDate(ledger, '2027-02-28');
  ledger.runCommand(domain.stopExpenseSeries, { seriesId: 'booth' });
  advanceToDate(ledger, '2027-05-10');
  ledger.runCommand(domain.saveExpense, BOOTH);
  advanceToDate(ledger, '2027-05-31');
  expect(listDates(ledger)).toEqual(['2027-01-31', '2027-02-28', '2027-05-31']);
});

test('restarting a Saturday series on a Saturday adds that day’s entry, once', () => {
  const ledger = createLedger('2027-03-06T08:00');
  const input = { ...BOOTH, date: '2027-03-06', repeat: 'weekly' };
  for (const date of ['2027-03-06', '2027-03-27', '2027-03-27']) {
    advanceToDate(ledger, date);
    ledger.runCommand(domain.saveExpense, input);
    ledger.runCommand(domain.stopExpenseSeries, { seriesId: 'booth' });
  }
  expect(listDates(ledger)).toEqual(['2027-03-06', '2027-03-27']);
});

test.each([
  [true, []],
  [false, ['2027-03-28']],
])('a series from a future date (stopped: %s) books %j', (isStopped, expected) => {
  const ledger = createLedger('2027-03-15T08:00');
  ledger.runCommand(domain.saveExpense, { ...BOOTH, date: '2027-03-28' });
  expect(listDates(ledger)).toEqual([]);
  if (isStopped) ledger.runCommand(domain.stopExpenseSeries, { seriesId: 'booth' });
  advanceToDate(ledger, '2027-04-01');
  expect(listDates(ledger)).toEqual(expected);
});

test('a jump of ten years adds nothing until confirmed, and a wrong confirmation can be taken back', () => {
  const ledger = createSeriesLedger();
  advanceToDate(ledger, '2037-01-31');
  expect(listDates(ledger)).toHaveLength(1);
  ledger.runCommand(domain.catchUpExpenseSeries, { addsEntries: true });
  expect(listDates(ledger)).toHaveLength(121);
  advanceToDate(ledger, '2027-02-01');
  ledger.runCommand(domain.removeFutureSeriesEntries);
  advanceToDate(ledger, '2027-03-31');
  expect(listDates(ledger)).toEqual(['2027-01-31', '2027-02-28', '2027-03-31']);
});

test('the next date can go back to any day after the latest remaining entry', () => {
  const ledger = createSeriesLedger();
  advanceToDate(ledger, '2037-01-15');
  ledger.runCommand(domain.catchUpExpenseSeries, { addsEntries: false });
  advanceToDate(ledger, '2027-02-10');
  ledger.runCommand(domain.saveExpenseSeries, {
    ...BOOTH,
    seriesId: 'booth',
    frequency: 'monthly',
    nextDate: '2027-02-01',
  });
  expect(listDates(ledger)).toEqual(['2027-01-31', '2027-02-01']);
});
