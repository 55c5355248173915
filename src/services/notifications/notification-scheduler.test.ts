import { createFakeNotifications } from '../../../dev/fakeNotifications';
import { createNotificationScheduler } from './notification-scheduler';

const createReminderRow = (id, overrides = {}) => ({
  id,
  title: id,
  fireAt: '2027-01-08T09:00',
  repeat: 'none',
  done: false,
  ...overrides,
});

function createFixture(reminders, mode = 'granted') {
  const fixture = { reminders, now: new Date('2027-01-07T12:00'), notifications: mode };
  const service = createFakeNotifications(fixture);
  for (const method of ['scheduleRequest', 'cancelRequest', 'requestPermission'])
    jest.spyOn(service, method);
  const launchScheduler = () =>
    createNotificationScheduler(
      { notifications: service, clock: { getNow: () => fixture.now } },
      () => fixture.reminders,
    );
  return Object.assign(fixture, {
    service,
    launchScheduler,
    ...launchScheduler(),
    listTitles: () => service.listRequests().map(({ title }) => title),
  });
}

test('a second reconciliation changes nothing, and a launch schedules everything again', async () => {
  const { reconcileNotifications, launchScheduler, service } = createFixture([
    createReminderRow('single'),
    createReminderRow('series', { repeat: 'weekly' }),
  ]);
  await Promise.all([reconcileNotifications(), reconcileNotifications()]);
  expect(service.scheduleRequest).toHaveBeenCalledTimes(2);
  await launchScheduler().reconcileNotifications();
  expect(service.scheduleRequest).toHaveBeenCalledTimes(4);
  expect(service.cancelRequest).not.toHaveBeenCalled();
  expect(service.listRequests()).toHaveLength(2);
});

test('the schedule follows renamed, done and deleted reminders', async () => {
  const fixture = createFixture(['first', 'second', 'third'].map((id) => createReminderRow(id)));
  await fixture.reconcileNotifications();
  fixture.reminders = [
    createReminderRow('first', { title: 'renamed' }),
    createReminderRow('second', { done: true }),
  ];
  await fixture.reconcileNotifications();
  expect(fixture.listTitles()).toEqual(['renamed']);
});

test('a scheduling error is published, spares the other requests and is retried', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  const { reconcileNotifications, service, state, listTitles } = createFixture([
    createReminderRow('first'),
    createReminderRow('second'),
  ]);
  service.scheduleRequest.mockRejectedValueOnce(new Error('ERR_NOTIFICATIONS_FAILED_TO_SCHEDULE'));
  await reconcileNotifications();
  expect([state.getState().hasSchedulingError, listTitles()]).toEqual([true, ['second']]);
  await reconcileNotifications();
  expect([state.getState().hasSchedulingError, listTitles()]).toEqual([false, ['second', 'first']]);
});

test('a request one second ahead is neither submitted nor cancelled', async () => {
  const fixture = createFixture([createReminderRow('first')]);
  await fixture.reconcileNotifications();
  fixture.now = new Date('2027-01-08T08:59:59');
  await fixture.launchScheduler().reconcileNotifications();
  expect(fixture.service.scheduleRequest).toHaveBeenCalledTimes(1);
  expect(fixture.listTitles()).toEqual(['first']);
});

test('a change made while scheduling hangs is scheduled after the timeout', async () => {
  jest.useFakeTimers();
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  const fixture = createFixture([createReminderRow('first')], 'hanging');
  void fixture.reconcileNotifications();
  await jest.advanceTimersByTimeAsync(1000);
  expect(fixture.listTitles()).toEqual([]);
  Object.assign(fixture, { notifications: 'granted', reminders: [createReminderRow('second')] });
  void fixture.reconcileNotifications();
  await jest.runAllTimersAsync();
  expect(fixture.listTitles()).toEqual(['second']);
});
