import { router } from 'expo-router';
import { useEffect } from 'react';

import { useRuntime } from '@/context/runtime';
import { findRow } from '@/domain';

/** Opens the record linked to a tapped notification, or the reminder list when there is none. */
export function useNotificationTaps(): void {
  const { services, records } = useRuntime();
  useEffect(
    () =>
      services.notifications.subscribeToTaps((reminderId) => {
        const { batchId, materialId } = findRow(records.getTables(), 'reminders', reminderId) ?? {};
        if (batchId) router.push(`/batches/${batchId}`);
        else router.push(materialId ? `/materials/${materialId}` : '/reminders');
      }),
    [services, records],
  );
}
