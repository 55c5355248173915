import { createStore } from 'zustand/vanilla';

import { planNotifications, type NotificationRequest, type Reminder } from '@/domain';
import { logFailure } from '@/lib/logging';
import { createTaskQueue } from '@/lib/task-queue';

import type { NotificationPermission, Services } from '../types';
import { applyNotificationTimeout } from './notification-timeout';

interface SchedulerState {
  /** Absent until the first reconciliation. */
  permission?: NotificationPermission;
  hasSchedulingError: boolean;
}

/** iOS rejects a date trigger that has passed by the time it is processed. */
const MIN_LEAD_TIME_MS = 3000;

/** Returns the errors of `calls`. They run concurrently, so any number of them time out together. */
async function collectErrors(calls: Promise<void>[]): Promise<unknown[]> {
  const results = await Promise.allSettled(calls.map(applyNotificationTimeout));
  return results.filter((result) => result.status === 'rejected').map(({ reason }) => reason);
}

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
    const permission = await applyNotificationTimeout(notifications.getPermission());
    if (permission !== 'requestable') return permission;
    if (hasPrompted) return 'denied';
    if (!shouldPrompt) return permission;
    await notifications.requestPermission();
    hasPrompted = true;
    return resolvePermission(false);
  }

  function cancelRequest(identifier: string): Promise<void> {
    submittedRequests.delete(identifier);
    return notifications.cancelRequest(identifier);
  }

  async function submitRequest(request: NotificationRequest, isListed: boolean): Promise<void> {
    const serialized = JSON.stringify(request);
    const isCurrent = isListed && submittedRequests.get(request.identifier) === serialized;
    const isImminent =
      request.trigger.type === 'date' &&
      request.timestamp - clock.getNow().getTime() < MIN_LEAD_TIME_MS;
    if (isCurrent || isImminent) return;
    // A call that times out may or may not have replaced the previous request.
    submittedRequests.delete(request.identifier);
    await notifications.scheduleRequest(request);
    submittedRequests.set(request.identifier, serialized);
  }

  /** Returns the errors of individual requests; one failure does not stop the others. */
  async function applyPlan(isPermitted: boolean): Promise<unknown[]> {
    const listedIdentifiers = await applyNotificationTimeout(
      notifications.listScheduledIdentifiers(),
    );
    const requests = planNotifications(getReminders(), clock.getNow());
    const cancellationErrors = await collectErrors(
      listedIdentifiers
        .filter((identifier) => requests.every((request) => request.identifier !== identifier))
        .map(cancelRequest),
    );
    const schedulingErrors = await collectErrors(
      (isPermitted ? requests : []).map((request) =>
        submitRequest(request, listedIdentifiers.includes(request.identifier)),
      ),
    );
    return [...cancellationErrors, ...schedulingErrors];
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
