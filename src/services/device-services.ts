import { requireOptionalNativeModule } from 'expo';

import { createStoreBilling, type StoreBillingModule } from './billing/store-billing';
import { fileService } from './files/file-service';
import { createMmkvStore } from './mmkv-store';
import { NativeDateTimeInput } from './native-date-time-input';
import { createNotificationService } from './notifications/notification-service';
import { systemClock } from './system-clock';
import type { Services } from './types';

export function createDeviceServices(): Services {
  return {
    billing: createStoreBilling(
      requireOptionalNativeModule<StoreBillingModule>('StoreBilling'),
      systemClock,
    ),
    notifications: createNotificationService(),
    files: fileService,
    createKeyValueStore: createMmkvStore,
    clock: systemClock,
    DateTimeInput: NativeDateTimeInput,
  };
}
