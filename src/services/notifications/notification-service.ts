import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationRequest } from '@/domain';

import type { NotificationService } from '../types';
import { applyNotificationTimeout } from './notification-timeout';

const CHANNEL_ID = 'reminders';

/** An existing channel keeps the importance that the user chose. iOS and Android 7 have no channels. */
async function getOrCreateChannel(): Promise<Notifications.NotificationChannel | null> {
  if (Platform.OS !== 'android') return null;
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function createTriggerInput({
  trigger,
  timestamp,
}: NotificationRequest): Notifications.SchedulableNotificationTriggerInput {
  const { DATE, WEEKLY, MONTHLY } = Notifications.SchedulableTriggerInputTypes;
  switch (trigger.type) {
    case 'date':
      return { type: DATE, date: timestamp };
    case 'weekly':
      return { ...trigger, type: WEEKLY };
    case 'monthly':
      return { ...trigger, type: MONTHLY };
  }
}

export function createNotificationService(): NotificationService {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async getPermission() {
      const channel = await getOrCreateChannel();
      if (channel?.importance === Notifications.AndroidImportance.NONE) return 'denied';
      // `status` is not used: Android 13 reports "denied" before the first prompt.
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
      if (granted) return 'granted';
      return canAskAgain ? 'requestable' : 'denied';
    },

    async requestPermission() {
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    },

    async listScheduledIdentifiers() {
      return (await Notifications.getAllScheduledNotificationsAsync()).map(
        ({ identifier }) => identifier,
      );
    },

    async scheduleRequest(request) {
      await Notifications.scheduleNotificationAsync({
        identifier: request.identifier,
        content: { title: request.title, sound: true, data: { reminderId: request.reminderId } },
        trigger: { ...createTriggerInput(request), channelId: CHANNEL_ID },
      });
    },

    cancelRequest: (identifier) => Notifications.cancelScheduledNotificationAsync(identifier),

    async clearNotifications() {
      await applyNotificationTimeout(Notifications.cancelAllScheduledNotificationsAsync());
      await applyNotificationTimeout(Notifications.dismissAllNotificationsAsync());
    },

    subscribeToTaps(listener) {
      function handleResponse(response: Notifications.NotificationResponse | null) {
        const reminderId = response?.notification.request.content.data?.reminderId;
        if (typeof reminderId !== 'string') return;
        Notifications.clearLastNotificationResponse();
        listener(reminderId);
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      handleResponse(Notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },

    openSystemSettings: openSettings,
  };
}
