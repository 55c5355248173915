import { router } from 'expo-router';

import type { Reminder } from '@/domain';

export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Opens the batch or material that a reminder is linked to, or else the reminder list. */
export function openReminderLink({
  batchId,
  materialId,
}: Pick<Reminder, 'batchId' | 'materialId'> = {}): void {
  if (batchId) router.push(`/batches/${batchId}`);
  else router.push(materialId ? `/materials/${materialId}` : '/reminders');
}
