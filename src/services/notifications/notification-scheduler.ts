import { createStore } from 'zustand/vanilla';

import { planNotifications, type Reminder } from '@/domain';
import { logFailure } from '@/lib/logging';
import { createTaskQueue } from '@/lib/task-queue';

import type { NotificationPermission, Services } from '../types';

interface SchedulerState {
  /** Absent until the first reconciliation. */
  permission?: NotificationPermission;
  hasSchedulingError: boolean;
}

/** iOS rejects a date trigger that has passed by the time it is processed. */
const MIN_LEAD_TIME_MS = 3000;

/** Keeps the OS notification schedule equal to the plan for `getReminders()`. */
export function createNotificationScheduler(
  { notifications, clock }: Pick<Services, 'notifications' | 'clock'>,
  getReminders: () => readonly Reminder[],
) {
  const state = createStore<SchedulerState>(() => ({ hasSchedulingError: false }));
  const enqueueTask = createTaskQueue();
  // Empty at launch, which reschedules everything: Android can list an alarm that no longer exists.
  const submittedRequests = new Map<string, string>();
  let hasPrompted = false;

  async function resolvePermission(shouldPrompt: boolean): Promise<NotificationPermission> {
    const permission = await notifications.getPermission();
    if (permission !== 'requestable') return permission;
    if (hasPrompted) return 'denied';
    if (!shouldPrompt) return permission;
    await notifications.requestPermission();
    hasPrompted = true;
    return resolvePermission(false);
  }

  /** Returns the errors of individual requests; one failure does not stop the others. */
  async function applyPlan(isPermitted: boolean): Promise<unknown[]> {
    const listedIdentifiers = await notifications.listScheduledIdentifiers();
    const requests = planNotifications(getReminders(), clock.getNow());
    const errors: unknown[] = [];
    const collectError = (error: unknown) => errors.push(error);

    for (const identifier of listedIdentifiers) {
      if (requests.some((request) => request.identifier === identifier)) continue;
      submittedRequests.delete(identifier);
      await notifications.cancelRequest(identifier).catch(collectError);
    }
    for (const request of isPermitted ? requests : []) {
      const serialized = JSON.stringify(request);
      const isCurrent =
        listedIdentifiers.includes(request.identifier) &&
        submittedRequests.get(request.identifier) === serialized;
      const isImminent =
        request.trigger.type === 'date' &&
        request.timestamp - clock.getNow().getTime() < MIN_LEAD_TIME_MS;
      if (isCurrent || isImminent) continue;
      await notifications
        .scheduleRequest(request)
        .then(() => submittedRequests.set(request.identifier, serialized), collectError);
    }
    return errors;
  }

  /** Calls run one at a time and never reject; a failure is published as `hasSchedulingError`. */
  function reconcileNotifications({ shouldPrompt = false } = {}): Promise<void> {
    return enqueueTask(async () => {
      const errors = await resolvePermission(shouldPrompt)
        .then((permission) => {
          state.setState({ permission });
          return applyPlan(permission === 'granted');
        })
        .catch((error: unknown) => [error]);
      for (const error of errors) logFailure('reconcileNotifications', error);
      state.setState({ hasSchedulingError: errors.length > 0 });
    });
  }

  return { state, reconcileNotifications };
}
