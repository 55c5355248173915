import { createScreenTables } from '../../../dev/testing/screens';
import { parse } from 'csv-parse/sync';

import { ALL_TIME } from '@/lib/calendar';

import * as domain from '..';
import { createSampleBusiness } from '../../../dev/sample/sampleBusiness';
import { createPouredLedger, DATE, JANUARY } from '../../../dev/testing/ledger';

const exportText = (tables, exportName, period = ALL_TIME) =>
  domain.buildCsvFiles(tables, [exportName], period)[0].content;
const exportRecords = (...parameters) =>
  parse(exportText(...parameters), { columns: true, bom: true });
const sumMinorUnits = (records, getValue) =>
  records.reduce((total, record) => total + Math.round(100 * getValue(record)), 0);

test('a three-line sale has the specified header and its fees once', () => {
  const ledger = createPouredLedger();
  ledger.addSale('sale', Array(3).fill(['batch', 1, 1250]), { fees: 100 });
  expect(exportText(ledger.tables, 'sales').split('\r\n')).toEqual([
    '\ufeffdate,channel,batch,qty,unit_price,fees',
    '2027-01-07,market,Lavender Tin #1,1,12.50,0.34',
    '2027-01-07,market,Lavender Tin #1,1,12.50,0.33',
    '2027-01-07,market,Lavender Tin #1,1,12.50,0.33',
    '',
  ]);
});

function exportNote(note) {
  const ledger = createPouredLedger();
  ledger.runCommand(domain.saveExpense, {
    id: 'expense',
    date: DATE,
    category: 'other',
    amount: 1,
    note,
  });
  return exportRecords(ledger.tables, 'expenses')[0].note;
}

test.each([
  'Crème brûlée',
  'wax, jars',
  'the "big" one',
  'two\nlines',
  'two\r\nlines',
  '8 oz jar',
  'Market 2',
  'May',
  'Batch #4',
  'Свеча 2',
  '🕯️',
])('%j is read back intact', (note) => {
  expect(exportNote(note)).toBe(note);
});

test.each([
  '=1+1',
  '+1',
  '-wick',
  '@home',
  '007',
  '1/2',
  '3-4',
  '1e5',
  '10%',
  'TRUE',
  'Dec 25',
  'MAR-1',
  'June 2026',
  '25 December 2026',
  '4 PM',
  '5$',
  '5 €',
  '#N/A',
  '#DIV/0!',
  '2027-01-07T09:00',
])('%j stays text in a spreadsheet', (note) => {
  expect(exportNote(note)).toBe(`'${note}`);
});

test('a negative quantity stays a number', () => {
  const ledger = createPouredLedger();
  ledger.runCommand(domain.saveAdjustment, {
    id: 'damage',
    materialId: 'wax',
    quantity: -1600,
    reason: 'damage',
    date: DATE,
  });
  expect(exportRecords(ledger.tables, 'movements').at(-1)).toMatchObject({
    quantity: '-1600',
    unit: 'g',
    material: 'wax',
    total_cost: '36.00',
  });
});

test('the range applies to dated tables, and to a repeating reminder by its occurrences', () => {
  const ledger = createPouredLedger();
  ledger.runCommand(domain.saveReminder, {
    id: 'reminder',
    title: 'Count',
    fireAt: '2027-01-31T09:00',
    repeat: 'monthly',
  });
  const listNames = (endDate) =>
    domain
      .buildCsvFiles(ledger.tables, domain.EXPORT_NAMES, { startDate: '2027-02-01', endDate })
      .map(({ exportName }) => exportName);
  expect(listNames('2027-02-27')).toEqual(['materials', 'recipes', 'recipe_components']);
  expect(listNames('2027-02-28')).toContain('reminders');
});

test.each([JANUARY, ALL_TIME])('exported totals equal the estimate for %j', (period) => {
  const tables = createSampleBusiness(new Date('2027-01-25T12:00'));
  const lines = exportRecords(tables, 'sales', period);
  const totals = exportRecords(tables, 'sale_totals', period);
  const refunds = totals.filter(({ type }) => type === 'refund');
  expect(domain.calculateProfit(tables, period)).toMatchObject({
    revenue:
      sumMinorUnits(lines, (record) => record.qty * record.unit_price) +
      sumMinorUnits(totals, (record) => record.shipping_charged) +
      sumMinorUnits(refunds, (record) => record.revenue),
    fees:
      sumMinorUnits(lines, (record) => record.fees) +
      sumMinorUnits(totals, (record) => record.postage),
    expenses: sumMinorUnits(exportRecords(tables, 'expenses', period), (record) => record.amount),
  });
});

test('every export of the sample business parses to its row count', () => {
  const files = domain.buildCsvFiles(createScreenTables(false), domain.EXPORT_NAMES, ALL_TIME);
  expect(files.map(({ exportName }) => exportName)).toEqual(domain.EXPORT_NAMES);
  for (const { content, rowCount } of files)
    expect(parse(content, { columns: true, bom: true })).toHaveLength(rowCount);
});

test.each(['a;=1+1;', 'a\t=1+1'])(
  '%j stays one cell where semicolons and tabs also separate',
  (note) => {
    const ledger = createPouredLedger();
    ledger.runCommand(domain.saveExpense, {
      id: 'expense',
      date: DATE,
      category: 'other',
      amount: 1,
      note,
    });
    expect(
      parse(exportText(ledger.tables, 'expenses'), {
        columns: true,
        bom: true,
        delimiter: [',', ';', '\t'],
      }),
    ).toMatchObject([{ note }]);
  },
);

test('a ranged batches file holds the batches that the range’s sales and write-offs name', () => {
  const ledger = createPouredLedger();
  for (const id of ['sold', 'written-off', 'untouched'])
    ledger.pourBatch(id, 2, { pourDate: '2026-12-01' });
  ledger.addSale('sale', [['sold', 1, 1000]]);
  ledger.runCommand(domain.saveWriteOff, {
    id: 'gift',
    batchId: 'written-off',
    date: DATE,
    quantity: 1,
    reason: 'gift',
  });
  expect(exportRecords(ledger.tables, 'batches', JANUARY).map(({ batch_id }) => batch_id)).toEqual([
    'batch',
    'sold',
    'written-off',
  ]);
});

test('the use and reversal of a cancelled batch sum to zero', () => {
  const ledger = createPouredLedger();
  ledger.runCommand(domain.cancelBatch, { id: 'batch' });
  expect(
    exportRecords(ledger.tables, 'movements')
      .slice(1)
      .map(({ total_cost }) => total_cost),
  ).toEqual(['45.00', '-45.00']);
});

test('three of one batch for 50.00 take two rows', () => {
  const ledger = createPouredLedger();
  ledger.addSale('sale', [['batch', 3, 2000]], { discount: 1000, fees: 150, postage: 500 });
  expect(exportRecords(ledger.tables, 'sales')).toMatchObject([
    { qty: '2', unit_price: '16.67', fees: '1.00' },
    { qty: '1', unit_price: '16.66', fees: '0.50' },
  ]);
});
