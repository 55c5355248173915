import { registerRootComponent, requireOptionalNativeModule } from 'expo';

import { createRootComponent } from '@/root';
import { createStoreBilling, type StoreBillingModule } from '@/services/billing/store-billing';
import { fileService } from '@/services/files/file-service';
import { createMmkvStore } from '@/services/mmkv-store';
import { NativeDateTimeInput } from '@/services/native-date-time-input';
import { createNotificationService } from '@/services/notifications/notification-service';
import { systemClock } from '@/services/system-clock';

registerRootComponent(
  createRootComponent({
    billing: createStoreBilling(
      requireOptionalNativeModule<StoreBillingModule>('StoreBilling'),
      systemClock,
    ),
    notifications: createNotificationService(),
    files: fileService,
    createKeyValueStore: createMmkvStore,
    clock: systemClock,
    DateTimeInput: NativeDateTimeInput,
  }),
);
