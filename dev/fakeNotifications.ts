import type { NotificationRequest } from '@/domain';
import type { NotificationService } from '@/services/types';

/**
 * `requestable` grants permission when asked. `failing` and `hanging` have permission, but
 * scheduling rejects or never settles.
 */
export const NOTIFICATION_MODES = [
  'requestable',
  'granted',
  'denied',
  'failing',
  'hanging',
] as const;
export type NotificationMode = (typeof NOTIFICATION_MODES)[number];

/** Records the schedule instead of delivering it. Reads its behavior from the mutable `state`. */
export function createFakeNotifications(
  state: { notifications: NotificationMode },
  onOpenSettings?: () => void,
) {
  const requests = new Map<string, NotificationRequest>();
  const tapListeners = new Set<(reminderId: string) => void>();
  let launchReminderId: string | undefined;

  function tapNotification(reminderId: string) {
    if (tapListeners.size === 0) launchReminderId = reminderId;
    for (const listener of tapListeners) listener(reminderId);
  }

  const service: NotificationService = {
    getPermission: async () =>
      state.notifications === 'failing' || state.notifications === 'hanging'
        ? 'granted'
        : state.notifications,
    async requestPermission() {
      if (state.notifications === 'requestable') state.notifications = 'granted';
    },
    listScheduledIdentifiers: async () => [...requests.keys()],
    async scheduleRequest(request) {
      if (state.notifications === 'failing')
        throw new Error(`Scheduling failed (identifier=${request.identifier})`);
      if (state.notifications === 'hanging') await new Promise(() => undefined);
      requests.set(request.identifier, request);
    },
    async cancelRequest(identifier) {
      requests.delete(identifier);
    },
    clearNotifications: async () => requests.clear(),
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      if (launchReminderId) listener(launchReminderId);
      launchReminderId = undefined;
      return () => tapListeners.delete(listener);
    },
    openSystemSettings: async () => onOpenSettings?.(),
  };

  return { ...service, tapNotification, listRequests: () => [...requests.values()] };
}
