import { useStore } from 'zustand';

import { useRuntime } from '@/context/runtime';
import { useAsyncTask } from '@/hooks/use-async-task';
import { useTables } from '@/hooks/use-tables';

import { Banner } from '../ui';

/** Explains why pending reminders will not produce notifications. */
export function NotificationBanner() {
  const { scheduler, services } = useRuntime();
  const { permission, hasSchedulingError } = useStore(scheduler.state);
  const { runTask } = useAsyncTask();
  const { reminders } = useTables();
  const retryScheduling = () => scheduler.reconcileNotifications({ shouldPrompt: true });
  if (reminders.every(({ done }) => done)) return null;

  if (permission === 'denied') {
    const onPress = () =>
      runTask('Couldn’t open your phone’s settings.', () =>
        services.notifications.openSystemSettings(),
      );
    return (
      <Banner
        message="Notifications are off. Your reminders are saved, but won’t alert you."
        action={{ label: 'Open settings', onPress }}
      />
    );
  }
  if (permission === 'requestable') {
    return (
      <Banner
        message="Your reminders need permission to alert you."
        action={{ label: 'Allow notifications', onPress: retryScheduling }}
      />
    );
  }
  return hasSchedulingError ? (
    <Banner
      message="Your reminders are saved, but some alerts couldn’t be scheduled."
      action={{ label: 'Try again', onPress: retryScheduling }}
    />
  ) : null;
}
