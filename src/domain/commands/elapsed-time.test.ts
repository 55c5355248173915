import * as fc from 'fast-check';

import { getDatePart, shiftDate, toInstant, toIsoDate, toLocalDateTime } from '@/lib/calendar';

import * as domain from '..';
import { createPouredLedger } from '../../../dev/testing/ledger';

const getDate = (ledger, dayOffset) => shiftDate(toIsoDate(ledger.now), dayOffset, 'day');
const pickId = (rows, index) => ({ id: rows[index % rows.length]?.id ?? 'missing' });

/** Each returns the command and input of one step. */
const STEP_FACTORIES = {
  pour: (ledger, { index, days }) => [
    domain.planAndPourBatch,
    {
      id: `batch-${index}`,
      recipeId: 'recipe',
      plannedCount: 2,
      cureDays: 14,
      pourDate: getDate(ledger, -days % 10),
    },
  ],
  correct: (ledger, { index, days }) => [
    domain.correctPour,
    {
      ...pickId(ledger.tables.batches, index),
      actualCount: 2,
      wasteG: 0,
      cureDays: 7 * index,
      pourDate: getDate(ledger, -days),
    },
  ],
  remind: ({ tables }, { index, days }) => [
    domain.saveReminder,
    domain.createCureReminderInput(
      tables,
      tables.batches[index % tables.batches.length],
      `cure-${days}-${index}`,
    ),
  ],
  writeOff: (ledger, { index }) => [
    domain.saveWriteOff,
    {
      id: 'all',
      batchId: pickId(ledger.tables.batches, index).id,
      date: getDate(ledger, 0),
      quantity: 2,
      reason: 'other',
    },
  ],
  repeatReminder: (ledger, { index, days, frequency }) => [
    domain.saveReminder,
    {
      id: `series-${index % 2}`,
      title: 'Series',
      repeat: frequency,
      fireAt: `${getDate(ledger, days - 20)}T1${index}:00`,
    },
  ],
  snooze: ({ tables }, { index, days }) => [
    domain.snoozeReminder,
    { ...pickId(tables.reminders, index), interval: ['hour', 'day', 'week'][days % 3] },
  ],
  startSeries: (ledger, { days, frequency }) => [
    domain.saveExpense,
    {
      id: `expense-${ledger.tables.expenseSeries.length}`,
      date: getDate(ledger, days - 20),
      category: 'other',
      amount: 100,
      repeat: frequency,
    },
  ],
  editSeries: (ledger, { index, days, frequency }) => [
    domain.saveExpenseSeries,
    {
      seriesId: `expense-${index}`,
      nextDate: getDate(ledger, days - 20),
      category: 'other',
      amount: 200,
      frequency,
    },
  ],
  stopSeries: (_ledger, { index }) => [domain.stopExpenseSeries, { seriesId: `expense-${index}` }],
  advanceClock(ledger, { index, days }) {
    ledger.now = new Date(ledger.now.getTime() + (days * 9 + index) * 3_600_000);
    return [domain.applyDueEvents];
  },
};
for (const [tableName, commands] of [
  ['batches', [domain.markBatchCured, domain.markBatchNotCured, domain.cancelBatch]],
  ['reminders', [domain.completeReminder, domain.reopenReminder, domain.cancelSnooze]],
  ['expenses', [domain.removeExpense]],
]) {
  commands.forEach((command, commandIndex) => {
    STEP_FACTORIES[`${tableName}-${commandIndex}`] = ({ tables }, { index }) => [
      command,
      pickId(tables[tableName], index),
    ];
  });
}

function assertCureInvariants({ batches, reminders }) {
  for (const batch of batches) {
    expect((batch.curedDate ?? batch.pourDate) >= batch.pourDate).toBe(true);
    const pending = reminders.filter((reminder) =>
      domain.isPendingCureReminder(reminder, batch.id),
    );
    expect(pending.length).toBeLessThanOrEqual(batch.status === 'poured' ? 1 : 0);
    for (const { fireAt } of pending) expect(getDatePart(fireAt)).toBe(domain.getCureDate(batch));
  }
}

function assertAlertsMatchList({ tables: { reminders }, now }) {
  const requests = domain.planNotifications(reminders, now);
  expect(new Set(requests.map(({ reminderId, timestamp }) => reminderId + timestamp)).size).toBe(
    requests.length,
  );
  for (const { reminder, state, dueAt } of domain.listReminderStatuses(
    reminders,
    toLocalDateTime(now),
  )) {
    const times = requests
      .filter(({ reminderId }) => reminderId === reminder.id)
      .map(({ timestamp }) => timestamp);
    expect(times.includes(toInstant(dueAt).getTime())).toBe(state === 'upcoming');
    if (reminder.done) expect(times).toEqual([]);
  }
}

function assertSeriesEntries(ledger) {
  const { expenses } = ledger.tables;
  const today = getDate(ledger, 0);
  expect(new Set(expenses.map(({ seriesId, date }) => seriesId + date)).size).toBe(expenses.length);
  expect(expenses.filter(({ date }) => date > today)).toEqual([]);
  expect(
    domain.listExpenseSeries(ledger.tables).filter(({ nextDate }) => nextDate <= today),
  ).toEqual([]);
}

test('batches, reminders and series stay consistent through corrections and the passing of time', () => {
  const acceptedNames = new Set();
  const step = fc.record({
    name: fc.constantFrom(...Object.keys(STEP_FACTORIES), 'advanceClock', 'remind'),
    index: fc.nat(3),
    days: fc.nat(40),
    frequency: fc.constantFrom('weekly', 'monthly'),
  });
  fc.assert(
    fc.property(fc.array(step, { minLength: 40, maxLength: 60 }), (steps) => {
      const ledger = createPouredLedger();
      ledger.runCommand(domain.saveEntitlement, { isPro: true });
      for (const { name, ...values } of steps) {
        if (!ledger.getErrorCode(...STEP_FACTORIES[name](ledger, values))) acceptedNames.add(name);
        ledger.runCommand(domain.applyDueEvents);
        assertCureInvariants(ledger.tables);
        assertAlertsMatchList(ledger);
        assertSeriesEntries(ledger);
      }
    }),
    { seed: 20270313, numRuns: 120, endOnFailure: true },
  );
  expect([...acceptedNames].sort()).toEqual(Object.keys(STEP_FACTORIES).sort());
});
