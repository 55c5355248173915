import { AndroidImportance } from 'expo-notifications';
import { Platform } from 'react-native';

import { createUnsettledPromise, resolveAfterDelay } from '../../../dev/testing/fakeNativeModule';
import {
  deliverInForeground,
  listScheduledRequests,
  notificationModules,
  notificationSystem,
} from '../../../dev/testing/fakeNativeNotifications';
import { systemClock } from '../system-clock';
import { createNotificationScheduler } from './notification-scheduler';
import { createNotificationService } from './notification-service';

const TIMEOUT_MS = 10_000;
const { ExpoNotificationScheduler: schedulerModule } = notificationModules;

const createReminderRow = (id, fireAt = '2027-04-08T09:00', repeat = 'none') => ({
  id,
  title: id,
  fireAt,
  repeat,
  done: false,
});
const listTitles = () => listScheduledRequests().map(({ content }) => content.title);

function createFixture(reminders = [createReminderRow('first')]) {
  const notifications = createNotificationService();
  const fixture = { reminders, notifications };
  return Object.assign(
    fixture,
    createNotificationScheduler({ notifications, clock: systemClock }, () => fixture.reminders),
  );
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-04-07T12:00') });
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
});

describe('permission', () => {
  test('is requested on demand, and the prompt has no timeout', async () => {
    notificationSystem.permission = 'undetermined';
    notificationSystem.answerPrompt = () => resolveAfterDelay(60_000, 'granted');
    const { reconcileNotifications, state } = createFixture();
    await reconcileNotifications();
    expect([state.getState().permission, listTitles()]).toEqual(['requestable', []]);
    void reconcileNotifications({ shouldPrompt: true });
    await jest.advanceTimersByTimeAsync(60_000);
    expect(state.getState()).toEqual({ permission: 'granted', hasSchedulingError: false });
    expect(listTitles()).toEqual(['first']);
  });

  test.each([
    ['undetermined', 1],
    ['denied', 0],
  ])('that starts as %s is declined after %i prompts', async (permission, promptCount) => {
    notificationSystem.permission = permission;
    notificationSystem.answerPrompt.mockResolvedValue('denied');
    const { reconcileNotifications, state } = createFixture();
    await reconcileNotifications({ shouldPrompt: true });
    await reconcileNotifications({ shouldPrompt: true });
    expect(notificationSystem.answerPrompt).toHaveBeenCalledTimes(promptCount);
    expect([state.getState().permission, listTitles()]).toEqual(['denied', []]);
  });
});

if (Platform.OS === 'android')
  describe('the channel', () => {
    test('denies permission while it is blocked', async () => {
      const { reconcileNotifications, state } = createFixture();
      await reconcileNotifications();
      const channel = notificationSystem.channels.get(listScheduledRequests()[0].trigger.channelId);
      for (const [importance, expected] of [
        [AndroidImportance.NONE, 'denied'],
        [AndroidImportance.LOW, 'granted'],
      ]) {
        channel.importance = importance;
        await reconcileNotifications();
        expect(state.getState().permission).toBe(expected);
      }
    });

    test('is not needed on Android 7', async () => {
      notificationModules.ExpoNotificationChannelManager.setNotificationChannelAsync.mockResolvedValue(
        null,
      );
      await createFixture().reconcileNotifications();
      expect(listTitles()).toEqual(['first']);
    });
  });

test.each([
  ['2027-04-08T09:00', 'none', [{ type: 'date', timestamp: Date.parse('2027-04-08T09:00') }]],
  ['2027-04-01T09:00', 'none', []],
  ['2027-04-11T08:30', 'weekly', [{ type: 'weekly', weekday: 1, hour: 8, minute: 30 }]],
  ['2027-03-28T09:00', 'monthly', [{ type: 'monthly', day: 28, hour: 9, minute: 0 }]],
  [
    '2027-01-31T09:00',
    'monthly',
    ['2027-04-30T09:00', '2027-05-31T09:00'].map((time) => ({
      type: 'date',
      timestamp: Date.parse(time),
    })),
  ],
])(
  'fireAt %s with repeat %s gives the expected native triggers',
  async (fireAt, repeat, expected) => {
    const { reconcileNotifications, state } = createFixture([
      createReminderRow('first', fireAt, repeat),
    ]);
    await reconcileNotifications();
    expect(
      listScheduledRequests()
        .slice(0, 2)
        .map(({ trigger }) => trigger),
    ).toMatchObject(expected);
    expect(state.getState().hasSchedulingError).toBe(false);
  },
);

test('a notification is displayed in the foreground', async () => {
  await createFixture().reconcileNotifications();
  const [request] = listScheduledRequests();
  deliverInForeground(request);
  await jest.advanceTimersByTimeAsync(0);
  expect(
    notificationModules.ExpoNotificationsHandlerModule.handleNotificationAsync.mock.calls,
  ).toMatchObject([[request.identifier, { shouldShowBanner: true, shouldShowList: true }]]);
});

test('clearing removes scheduled and delivered notifications', async () => {
  const { reconcileNotifications, notifications } = createFixture();
  await reconcileNotifications();
  await notifications.clearNotifications();
  expect(listTitles()).toEqual([]);
  expect(
    notificationModules.ExpoNotificationPresenter.dismissAllNotificationsAsync,
  ).toHaveBeenCalled();
});

describe('a call that hangs', () => {
  function suspendNextCall(method) {
    const nativeModule = Object.values(notificationModules).find(
      (candidate) => method in candidate,
    );
    nativeModule[method].mockImplementationOnce(createUnsettledPromise);
  }

  test.each([
    'getPermissionsAsync',
    'getAllScheduledNotificationsAsync',
    'cancelScheduledNotificationAsync',
    'scheduleNotificationAsync',
    ...(Platform.OS === 'android' ? ['setNotificationChannelAsync'] : []),
  ])('in %s is a scheduling error, and the next change is scheduled', async (method) => {
    const fixture = createFixture();
    await fixture.reconcileNotifications();
    suspendNextCall(method);
    fixture.reminders = [createReminderRow('second')];
    void fixture.reconcileNotifications();
    await jest.advanceTimersByTimeAsync(TIMEOUT_MS);
    expect(fixture.state.getState().hasSchedulingError).toBe(true);
    fixture.reminders = [createReminderRow('second'), createReminderRow('third')];
    await fixture.reconcileNotifications();
    expect(fixture.state.getState().hasSchedulingError).toBe(false);
    expect(listTitles()).toEqual(['second', 'third']);
  });

  test('for every request of a series delays the queue by one timeout', async () => {
    schedulerModule.scheduleNotificationAsync.mockImplementation(createUnsettledPromise);
    const { reconcileNotifications, state } = createFixture([
      createReminderRow('series', '2027-01-31T09:00', 'monthly'),
    ]);
    void reconcileNotifications();
    await jest.advanceTimersByTimeAsync(TIMEOUT_MS);
    expect(state.getState().hasSchedulingError).toBe(true);
  });

  test('after it took effect does not hide a reverted change', async () => {
    const fixture = createFixture();
    const [reminder] = fixture.reminders;
    await fixture.reconcileNotifications();
    const scheduleRequest = schedulerModule.scheduleNotificationAsync.getMockImplementation();
    schedulerModule.scheduleNotificationAsync.mockImplementationOnce((...parameters) =>
      scheduleRequest(...parameters).then(createUnsettledPromise),
    );
    for (const title of ['renamed', 'first']) {
      fixture.reminders = [{ ...reminder, title }];
      void fixture.reconcileNotifications();
      await jest.advanceTimersByTimeAsync(TIMEOUT_MS);
      expect(listTitles()).toEqual([title]);
    }
  });

  test.each(['cancelAllScheduledNotificationsAsync', 'dismissAllNotificationsAsync'])(
    'in %s makes clearing fail',
    async (method) => {
      suspendNextCall(method);
      const onError = jest.fn();
      createFixture().notifications.clearNotifications().catch(onError);
      await jest.advanceTimersByTimeAsync(TIMEOUT_MS);
      expect(onError).toHaveBeenCalled();
    },
  );
});
