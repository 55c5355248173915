import { useEffect } from 'react';

import { useRuntime } from '@/context/runtime';
import { findRow } from '@/domain';
import { openReminderLink } from '@/navigation/actions';

/** Opens the record linked to a tapped notification, or the reminder list when there is none. */
export function useNotificationTaps(): void {
  const { services, records } = useRuntime();
  useEffect(
    () =>
      services.notifications.subscribeToTaps((reminderId) =>
        openReminderLink(findRow(records.getTables(), 'reminders', reminderId)),
      ),
    [services, records],
  );
}
