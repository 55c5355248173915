import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotificationScheduler } from './notification-scheduler';
import { createNotificationService } from './notification-service';

jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DATE: 'date', WEEKLY: 'weekly', MONTHLY: 'monthly' },
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: async () => [],
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };

async function reconcileReminders(schedules) {
  const reminders = schedules.map(([fireAt, repeat], index) => ({
    id: `reminder-${index}`,
    title: 'Title',
    fireAt,
    repeat,
    done: false,
  }));
  const scheduler = createNotificationScheduler(
    {
      notifications: createNotificationService(),
      clock: { getNow: () => new Date('2027-04-07T12:00') },
    },
    () => reminders,
  );
  await scheduler.reconcileNotifications({ shouldPrompt: true });
  return {
    ...scheduler.state.getState(),
    triggers: Notifications.scheduleNotificationAsync.mock.calls.map(
      ([request]) => request.trigger,
    ),
  };
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.resetAllMocks();
});

test('Android 13 is prompted although it reports denied, after the channel exists', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  Notifications.getPermissionsAsync.mockResolvedValue({
    status: 'denied',
    granted: false,
    canAskAgain: true,
  });
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    if (Notifications.setNotificationChannelAsync.mock.calls.length > 0)
      Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
  });
  expect(await reconcileReminders([['2027-04-08T09:00', 'none']])).toEqual({
    permission: 'granted',
    hasSchedulingError: false,
    triggers: [
      {
        type: 'date',
        date: new Date('2027-04-08T09:00').getTime(),
        channelId: Notifications.setNotificationChannelAsync.mock.calls[0][0],
      },
    ],
  });
});

test('a final denial is not prompted again and schedules nothing', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({
    status: 'denied',
    granted: false,
    canAskAgain: false,
  });
  expect(await reconcileReminders([['2027-04-08T09:00', 'none']])).toMatchObject({
    permission: 'denied',
    triggers: [],
  });
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('triggers count weekdays from Sunday, and never use a past date or a monthly day above 28', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
  const { triggers } = await reconcileReminders([
    ['2027-04-11T08:30', 'weekly'],
    ['2027-03-28T09:00', 'monthly'],
    ['2027-01-31T09:00', 'monthly'],
    ['2027-04-01T09:00', 'none'],
  ]);
  expect(triggers.slice(0, 4)).toMatchObject([
    { type: 'weekly', weekday: 1, hour: 8, minute: 30 },
    { type: 'monthly', day: 28, hour: 9, minute: 0 },
    { type: 'date', date: new Date('2027-04-30T09:00').getTime() },
    { type: 'date', date: new Date('2027-05-31T09:00').getTime() },
  ]);
});

test('notifications are displayed in the foreground', async () => {
  createNotificationService();
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.calls[0];
  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });
});

test('the launch tap is reported and cleared, and so is a later tap with the same identifier', () => {
  const response = {
    notification: {
      request: { identifier: 'same', content: { data: { reminderId: 'reminder' } } },
    },
  };
  Notifications.getLastNotificationResponse.mockReturnValue(response);
  const listener = jest.fn();
  createNotificationService().subscribeToTaps(listener);
  Notifications.addNotificationResponseReceivedListener.mock.calls[0][0](response);
  expect(listener.mock.calls).toEqual([['reminder'], ['reminder']]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(2);
});
