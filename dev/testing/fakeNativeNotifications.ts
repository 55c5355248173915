// The native side of expo-notifications, as on iOS and on Android 13 or later.
import { Platform } from 'react-native';

import { createNativeModule } from './fakeNativeModule';

const isAndroid = Platform.OS === 'android';

export const notificationSystem = {};

function getPermissions() {
  const { permission, denialCount } = notificationSystem;
  const granted = permission === 'granted';
  return {
    granted,
    // Android reports "denied" before the first prompt, and allows a second prompt.
    status: isAndroid && !granted ? 'denied' : permission,
    canAskAgain: permission !== 'denied' || (isAndroid && denialCount === 1),
  };
}

function createNotification({ identifier, content: { data, ...content } }) {
  const payload = isAndroid ? { dataString: JSON.stringify(data) } : { data };
  return { request: { identifier, content: { ...content, ...payload } } };
}

export const notificationModules = {
  ExpoNotificationPermissionsModule: createNativeModule({
    getPermissionsAsync: async () => getPermissions(),
    async requestPermissionsAsync() {
      const canPrompt = !isAndroid || notificationSystem.channels.size > 0;
      if (canPrompt && getPermissions().canAskAgain) {
        notificationSystem.permission = await notificationSystem.answerPrompt();
        if (notificationSystem.permission === 'denied') notificationSystem.denialCount += 1;
      }
      return getPermissions();
    },
  }),
  ExpoNotificationChannelManager: createNativeModule({
    async setNotificationChannelAsync(id, channel) {
      const { channels } = notificationSystem;
      if (!channels.has(id)) channels.set(id, { id, ...channel });
      return channels.get(id);
    },
  }),
  ExpoNotificationChannelGroupManager: createNativeModule({}),
  ExpoNotificationScheduler: createNativeModule({
    getAllScheduledNotificationsAsync: async () => listScheduledRequests(),
    async scheduleNotificationAsync(identifier, content, trigger) {
      const isPast = trigger.type === 'date' && trigger.timestamp <= Date.now();
      if (!isPast) notificationSystem.requests.set(identifier, { identifier, content, trigger });
      else if (!isAndroid) throw new Error('ERR_NOTIFICATIONS_FAILED_TO_SCHEDULE');
      return identifier;
    },
    cancelScheduledNotificationAsync: async (identifier) =>
      void notificationSystem.requests.delete(identifier),
    cancelAllScheduledNotificationsAsync: async () => notificationSystem.requests.clear(),
  }),
  ExpoNotificationsEmitter: createNativeModule({
    getLastNotificationResponse: () => notificationSystem.lastResponse,
    clearLastNotificationResponse() {
      notificationSystem.lastResponse = null;
    },
  }),
  ExpoNotificationsHandlerModule: createNativeModule({ async handleNotificationAsync() {} }),
  ExpoNotificationPresenter: createNativeModule({ async dismissAllNotificationsAsync() {} }),
  NotificationsServerRegistrationModule: createNativeModule({
    getRegistrationInfoAsync: async () => null,
  }),
};

export function listScheduledRequests() {
  return [...notificationSystem.requests.values()];
}

export function deliverInForeground(request) {
  notificationModules.ExpoNotificationsHandlerModule.emit('onHandleNotification', {
    id: request.identifier,
    notification: createNotification(request),
  });
}

/** Before the app is rendered, this is the tap that launches it. */
export function tapNotification(request) {
  const response = { notification: createNotification(request) };
  notificationSystem.lastResponse = response;
  notificationModules.ExpoNotificationsEmitter.emit('onDidReceiveNotificationResponse', response);
}

beforeEach(() => {
  Object.assign(notificationSystem, {
    permission: 'granted',
    denialCount: 0,
    answerPrompt: jest.fn(async () => 'granted'),
    channels: new Map(),
    requests: new Map(),
    lastResponse: null,
  });
});
