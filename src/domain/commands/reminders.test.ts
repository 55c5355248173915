import { toLocalDateTime } from '@/lib/calendar';

import * as domain from '..';
import {
  createLedger,
  createPouredLedger,
  createRecipeLedger,
  DATE,
} from '../../../dev/testing/ledger';

function addReminder(ledger, fireAt, repeat = 'none', overrides = {}) {
  ledger.runCommand(domain.saveReminder, {
    id: 'reminder',
    title: 'Count the jars',
    fireAt,
    repeat,
    ...overrides,
  });
}

function addCureReminder(ledger) {
  ledger.runCommand(
    domain.saveReminder,
    domain.createCureReminderInput(ledger.tables, ledger.getRow('batches', 'batch'), 'cure'),
  );
}

function advanceToTime(ledger, time) {
  ledger.now = new Date(time);
  ledger.runCommand(domain.applyDueEvents);
}

const planRequests = (ledger) => domain.planNotifications(ledger.tables.reminders, ledger.now);
const listTimes = (ledger) =>
  planRequests(ledger).map(({ timestamp }) => toLocalDateTime(new Date(timestamp)));
const getStatus = (ledger) =>
  domain.listReminderStatuses(ledger.tables.reminders, toLocalDateTime(ledger.now))[0];

describe('notification plan', () => {
  test('monthly from 31 January uses dated triggers', () => {
    const ledger = createLedger();
    addReminder(ledger, '2027-01-31T09:00', 'monthly');
    expect(listTimes(ledger).slice(0, 4)).toEqual([
      '2027-01-31T09:00',
      '2027-02-28T09:00',
      '2027-03-31T09:00',
      '2027-04-30T09:00',
    ]);
    expect(planRequests(ledger).every(({ trigger }) => trigger.type === 'date')).toBe(true);
  });

  test('a weekly reminder that starts in three weeks gets a native repeat only in its first week', () => {
    const ledger = createLedger();
    addReminder(ledger, '2027-01-28T09:00', 'weekly');
    expect(listTimes(ledger)[0]).toBe('2027-01-28T09:00');
    expect(planRequests(ledger).every(({ trigger }) => trigger.type === 'date')).toBe(true);
    advanceToTime(ledger, '2027-01-21T09:01');
    expect(planRequests(ledger)).toMatchObject([
      { trigger: { type: 'weekly', weekday: 5, hour: 9, minute: 0 } },
    ]);
  });

  test.each(['2027-03-01T09:00', '2027-09-13T09:00'])(
    'weekly from %s stays at 09:00 across a daylight-saving change',
    (fireAt) => {
      const ledger = createLedger();
      addReminder(ledger, fireAt, 'weekly');
      expect(planRequests(ledger).map(({ timestamp }) => new Date(timestamp).getHours())).toEqual(
        Array(12).fill(9),
      );
    },
  );

  test.each([
    [100, 60],
    [40, 40],
  ])('%d reminders fill 60 requests, covering the earliest %d', (reminderCount, coveredCount) => {
    const ledger = createLedger();
    ledger.runCommand(domain.saveEntitlement, { isPro: true });
    const ids = Array.from({ length: reminderCount }, (_, index) => `reminder-${index}`);
    ids.forEach((id, index) =>
      addReminder(ledger, toLocalDateTime(new Date(2027, 1, 1 + index * 3, 9)), 'weekly', { id }),
    );
    expect(planRequests(ledger)).toHaveLength(60);
    expect([...new Set(planRequests(ledger).map(({ reminderId }) => reminderId))]).toEqual(
      ids.slice(0, coveredCount),
    );
  });
});

describe('completing and snoozing', () => {
  test('completing a series clears every missed occurrence and keeps it pending', () => {
    const ledger = createLedger();
    addReminder(ledger, '2026-12-14T09:00', 'weekly');
    expect(getStatus(ledger)).toMatchObject({ state: 'overdue', dueAt: '2027-01-04T09:00' });
    ledger.runCommand(domain.completeReminder, { id: 'reminder' });
    expect(getStatus(ledger)).toMatchObject({
      state: 'upcoming',
      dueAt: '2027-01-11T09:00',
      reminder: { fireAt: '2026-12-14T09:00' },
    });
  });

  test('the last completed occurrence is listed as done and can be reopened', () => {
    const ledger = createLedger('2027-03-04T12:00');
    addReminder(ledger, '2027-03-05T09:00', 'monthly');
    ledger.runCommand(domain.completeReminder, { id: 'reminder' });
    expect(domain.listReminderStatuses(ledger.tables.reminders, '2027-03-04T12:00')).toMatchObject([
      { state: 'upcoming', dueAt: '2027-04-05T09:00' },
      { state: 'done', dueAt: '2027-03-05T09:00' },
    ]);
    ledger.runCommand(domain.reopenReminder, { id: 'reminder' });
    expect(getStatus(ledger).dueAt).toBe('2027-03-05T09:00');
  });

  test('a new time of day brings back no completed occurrence', () => {
    const ledger = createLedger();
    addReminder(ledger, '2027-01-04T09:00', 'weekly');
    ledger.runCommand(domain.completeReminder, { id: 'reminder' });
    addReminder(ledger, '2027-01-04T18:00', 'weekly');
    expect(getStatus(ledger)).toMatchObject({ state: 'upcoming', dueAt: '2027-01-11T18:00' });
  });

  test('a snooze drops no later occurrence', () => {
    const ledger = createLedger();
    addReminder(ledger, '2027-01-04T09:00', 'weekly');
    ledger.runCommand(domain.snoozeReminder, { id: 'reminder', interval: 'week' });
    expect(listTimes(ledger)).toEqual(['2027-01-11T09:00', '2027-01-14T12:00']);
    advanceToTime(ledger, '2027-01-11T10:00');
    expect(getStatus(ledger)).toMatchObject({ state: 'overdue', dueAt: '2027-01-11T09:00' });
  });

  test('a done reminder given a future time is pending again', () => {
    const ledger = createLedger();
    addReminder(ledger, '2027-01-04T09:00');
    ledger.runCommand(domain.completeReminder, { id: 'reminder' });
    addReminder(ledger, '2027-02-04T09:00');
    expect(listTimes(ledger)).toEqual(['2027-02-04T09:00']);
  });

  test('an occurrence completed early does not fire', () => {
    const ledger = createLedger();
    addReminder(ledger, '2027-01-08T09:00', 'weekly');
    ledger.runCommand(domain.completeReminder, { id: 'reminder' });
    expect(planRequests(ledger)[0].trigger.type).toBe('date');
    expect(listTimes(ledger)[0]).toBe('2027-01-15T09:00');
  });

  test('snoozing adds one notification and keeps the series', () => {
    const ledger = createLedger();
    addReminder(ledger, '2027-01-07T09:00', 'weekly');
    ledger.runCommand(domain.snoozeReminder, { id: 'reminder', interval: 'hour' });
    expect(listTimes(ledger)).toEqual(['2027-01-07T13:00', '2027-01-14T09:00']);
    expect(getStatus(ledger)).toMatchObject({ state: 'upcoming', dueAt: '2027-01-07T13:00' });
  });

  test('a new time replaces a snooze, and a done reminder can be reopened', () => {
    const ledger = createLedger();
    addReminder(ledger, '2027-01-08T09:00');
    ledger.runCommand(domain.snoozeReminder, { id: 'reminder', interval: 'week' });
    addReminder(ledger, '2027-01-09T09:00');
    ledger.runCommand(domain.completeReminder, { id: 'reminder' });
    expect(listTimes(ledger)).toEqual([]);
    ledger.runCommand(domain.reopenReminder, { id: 'reminder' });
    expect(listTimes(ledger)).toEqual(['2027-01-09T09:00']);
  });
});

describe('cure reminder', () => {
  test('cures its batch when its time passes', () => {
    const ledger = createPouredLedger();
    addCureReminder(ledger);
    advanceToTime(ledger, '2027-01-21T08:59');
    expect(ledger.getRow('batches', 'batch').status).toBe('poured');
    advanceToTime(ledger, '2027-02-03T10:00');
    expect(ledger.getRow('batches', 'batch')).toMatchObject({
      status: 'cured',
      curedDate: '2027-01-21',
    });
    expect(ledger.getRow('reminders', 'cure').done).toBe(true);
  });

  test('an ordinary linked reminder does not cure', () => {
    const ledger = createPouredLedger();
    addReminder(ledger, '2027-01-08T09:00', 'none', { batchId: 'batch' });
    advanceToTime(ledger, '2027-03-01T09:00');
    expect(ledger.getRow('batches', 'batch').status).toBe('poured');
  });

  const correctPourDate = (ledger, pourDate) => {
    ledger.runCommand(domain.correctPour, { id: 'batch', actualCount: 10, wasteG: 0, pourDate });
    ledger.runCommand(domain.applyDueEvents);
  };
  const getState = (ledger) => [ledger.getRow('batches', 'batch').status, ...listTimes(ledger)];

  test('returns with its batch after a mistyped pour date, past the free limit', () => {
    const ledger = createRecipeLedger('2027-03-01T12:00');
    ledger.pourBatch('batch', 10, { pourDate: '2027-03-01' });
    addCureReminder(ledger);
    correctPourDate(ledger, '2027-02-01');
    expect(getState(ledger)).toEqual(['cured']);
    for (const id of ['first', 'second', 'third'])
      addReminder(ledger, '2027-01-01T09:00', 'none', { id });
    correctPourDate(ledger, '2027-02-28');
    expect(getState(ledger)).toEqual(['poured', '2027-03-14T09:00']);
  });

  test('reopens when Cured is undone, unless it is already due', () => {
    const ledger = createPouredLedger();
    addCureReminder(ledger);
    ledger.runCommand(domain.markBatchCured, { id: 'batch' });
    ledger.runCommand(domain.markBatchNotCured, { id: 'batch' });
    expect(getState(ledger)).toEqual(['poured', '2027-01-21T09:00']);
    advanceToTime(ledger, '2027-01-22T09:00');
    ledger.runCommand(domain.markBatchNotCured, { id: 'batch' });
    advanceToTime(ledger, '2027-01-23T09:00');
    expect(getState(ledger)).toEqual(['poured']);
  });

  test('loses its snooze when the pour moves', () => {
    const ledger = createPouredLedger();
    addCureReminder(ledger);
    ledger.runCommand(domain.snoozeReminder, { id: 'cure', interval: 'day' });
    correctPourDate(ledger, '2026-12-31');
    expect(listTimes(ledger)).toEqual(['2027-01-14T09:00']);
    advanceToTime(ledger, '2027-01-14T09:00');
    expect(
      ['2027-01-20', '2027-01-21'].map(
        (date) => domain.listNewlyCuredBatches(ledger.tables, date).length,
      ),
    ).toEqual([1, 0]);
  });

  test('takes a new recipe name, and ends while its batch has no candle', () => {
    const ledger = createPouredLedger();
    const writeOff = {
      id: 'all',
      batchId: 'batch',
      date: DATE,
      quantity: 10,
      reason: 'failed_batch',
    };
    addCureReminder(ledger);
    ledger.runCommand(domain.saveWriteOff, writeOff);
    expect(planRequests(ledger)).toEqual([]);
    ledger.runCommand(domain.removeWriteOff, writeOff);
    ledger.addRecipe({ name: 'Fig' });
    expect(planRequests(ledger)).toMatchObject([{ title: 'Fig #1 is ready' }]);
    ledger.runCommand(domain.cancelBatch, { id: 'batch' });
    expect(ledger.getErrorCode(domain.reopenReminder, { id: 'cure' })).toBe('batch_not_curing');
  });

  test('is single, and its date sets the cure days', () => {
    const ledger = createPouredLedger();
    addCureReminder(ledger);
    addReminder(ledger, '2027-01-17T18:00', 'none', { kind: 'cure_ready', batchId: 'batch' });
    expect([ledger.getRow('batches', 'batch').cureDays, ...listTimes(ledger)]).toEqual([
      10,
      '2027-01-17T18:00',
    ]);
  });

  test.each([{ cureDays: 0 }, { pourDate: '2026-11-01' }])(
    'with %j schedules nothing and cures at once',
    (overrides) => {
      const ledger = createRecipeLedger();
      ledger.pourBatch('batch', 1, overrides);
      expect(domain.getCureProgress(ledger.getRow('batches', 'batch'), '2027-01-07')).toEqual({
        remainingDays: 0,
        ratio: 1,
      });
      addCureReminder(ledger);
      expect(planRequests(ledger)).toEqual([]);
      ledger.runCommand(domain.applyDueEvents);
      expect(ledger.getRow('batches', 'batch').status).toBe('cured');
    },
  );

  test('follows a corrected pour date', () => {
    const ledger = createPouredLedger();
    addCureReminder(ledger);
    ledger.runCommand(domain.correctPour, {
      id: 'batch',
      actualCount: 10,
      wasteG: 0,
      pourDate: '2027-01-04',
    });
    expect(listTimes(ledger)).toEqual(['2027-01-18T09:00']);
  });

  test.each([domain.markBatchCured, domain.cancelBatch])('ends with %p', (command) => {
    const ledger = createPouredLedger();
    addCureReminder(ledger);
    ledger.runCommand(command, { id: 'batch' });
    expect(ledger.getRow('reminders', 'cure').done).toBe(true);
  });
});
