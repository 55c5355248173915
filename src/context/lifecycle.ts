import { AppState } from 'react-native';

import { applyDueEvents, selectPendingReminders } from '@/domain';
import { toLocalDateTime } from '@/lib/calendar';
import { logFailure } from '@/lib/logging';

import type { Runtime } from './runtime';

const CLOCK_POLL_INTERVAL_MS = 10_000;

/** Each background task runs again at a later launch, foreground or poll, so a failure is logged. */
async function runBackgroundTask(name: string, task: () => unknown): Promise<void> {
  try {
    await task();
  } catch (error) {
    logFailure(name, error);
  }
}

/** Starts the work driven by launch, foreground, background and time. Returns its cleanup. */
export function startLifecycle({
  services,
  records,
  scheduler,
  subscription,
  currentTime,
}: Runtime): () => void {
  const refreshEntitlement = () =>
    void runBackgroundTask('refreshEntitlement', subscription.refreshEntitlement);

  function processElapsedTime() {
    currentTime.setState(toLocalDateTime(services.clock.getNow()));
    void runBackgroundTask('applyDueEvents', () =>
      records.executeCommand(applyDueEvents, undefined),
    );
  }

  function handleForeground() {
    void runBackgroundTask('verifyStorage', records.verifyStorage);
    processElapsedTime();
    void scheduler.reconcileNotifications();
    refreshEntitlement();
  }

  const launchTimer = setTimeout(() => {
    handleForeground();
    void runBackgroundTask('deleteCachedExports', () => services.files.deleteCachedExports());
  });
  const pollTimer = setInterval(processElapsedTime, CLOCK_POLL_INTERVAL_MS);
  const appStateSubscription = AppState.addEventListener('change', (status) => {
    if (status === 'active') handleForeground();
    if (status === 'background') void runBackgroundTask('saveSnapshot', records.saveSnapshot);
  });
  const unsubscribeFromBilling = services.billing.subscribeToChanges(refreshEntitlement);
  const unsubscribeFromRecords = records.state.subscribe(({ tables }, { tables: previous }) => {
    if (tables.reminders === previous.reminders) return;
    void scheduler.reconcileNotifications({
      shouldPrompt:
        selectPendingReminders(tables.reminders).length >
        selectPendingReminders(previous.reminders).length,
    });
    // A restore or a corrected pour date can move events into the past.
    processElapsedTime();
  });

  return () => {
    clearTimeout(launchTimer);
    clearInterval(pollTimer);
    appStateSubscription.remove();
    unsubscribeFromBilling();
    unsubscribeFromRecords();
  };
}
