import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { createContext, use } from 'react';
import { createStore } from 'zustand/vanilla';

import { openRecordStore } from '@/db/record-store';
import { saveEntitlement } from '@/domain';
import { toLocalDateTime } from '@/lib/calendar';
import { createSubscriptionController } from '@/services/billing/subscription-controller';
import { deviceLocale } from '@/services/device-locale';
import { createNotificationScheduler } from '@/services/notifications/notification-scheduler';
import type { Services } from '@/services/types';

import { createOverlayStore } from './overlay-store';

/** Builds the stores and controllers that live as long as the app. */
export function createRuntime(services: Services) {
  const generateId = () => randomUUID();
  const records = openRecordStore({
    ...services,
    generateId,
    deviceSettings: deviceLocale,
  });
  return {
    services,
    generateId,
    calculateDigest: (text: string) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
    records,
    overlays: createOverlayStore(),
    currentTime: createStore(() => toLocalDateTime(services.clock.getNow())),
    scheduler: createNotificationScheduler(services, () => records.getTables().reminders),
    subscription: createSubscriptionController(services.billing, {
      getEntitlement: () => records.getTables().entitlement,
      storeEntitlement: (entitlement) => records.executeCommand(saveEntitlement, entitlement),
    }),
  };
}

export type Runtime = ReturnType<typeof createRuntime>;

export const RuntimeContext = createContext<Runtime | undefined>(undefined);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime requires a RuntimeContext ancestor');
  return runtime;
}
