import * as domain from '..';
import {
  createPouredLedger,
  createRecipeLedger,
  DATE,
  getJanuaryDate,
} from '../../../dev/testing/ledger';

const createBurnTest = (weights) => ({
  id: 'test',
  batchId: 'batch',
  date: DATE,
  wick: 'CD 10',
  startWeightG: 410,
  burns: weights.map((weightAfterG) => ({ date: DATE, hours: 4, weightAfterG })),
});

test('the burn rate and time come from the hours up to the last weight', () => {
  const ledger = createRecipeLedger();
  ledger.addRecipe({ fillWeightG: 220 });
  ledger.pourBatch('batch', 1);
  expect(
    domain.summarizeBurnTest(ledger.tables, createBurnTest([392, 372, undefined])),
  ).toMatchObject({ gramsPerHour: 4.75, estimatedHours: 46, totalHours: 12 });
  expect(
    domain.summarizeBurnTest(ledger.tables, createBurnTest([410])).estimatedHours,
  ).toBeUndefined();
});

test('a burn test takes one tester however often it is saved, and returns it when deleted', () => {
  const ledger = createPouredLedger();
  const { batches } = ledger.tables;
  ledger.runCommand(domain.saveBurnTest, createBurnTest([]));
  ledger.runCommand(domain.saveBurnTest, createBurnTest([392]));
  expect([
    ledger.getRow('batches', 'batch').unitsRemaining,
    ledger.getProfit().stockLosses,
  ]).toEqual([9, 450]);
  expect(ledger.getErrorCode(domain.removeWriteOff, createBurnTest([]))).toBe('write_off_in_use');
  ledger.runCommand(domain.removeBurnTest, { id: 'test' });
  expect(ledger.tables.batches).toEqual(batches);
});

test.each([
  ['weight_increased', { weightAfterG: 932 }],
  ['future_date', { date: getJanuaryDate(8) }],
  ['burn_before_start', { date: getJanuaryDate(6) }],
])('a burn is rejected with %s', (expected, fields) => {
  const input = { ...createBurnTest([]), burns: [{ date: DATE, hours: 4, ...fields }] };
  expect(createPouredLedger().getErrorCode(domain.saveBurnTest, input)).toBe(expected);
});
