import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { createRootComponent } from '@/root';
import { systemClock } from '@/services/system-clock';

import { createBrowserFiles } from './browserFiles';
import { createDateTimeInput } from './browserDateTimeInput';
import { createFakeBilling } from './fakeBilling';
import { createFakeNotifications } from './fakeNotifications';
import { mountPreviewControls, openPreviewControls } from './previewControls';
import { loadPreviewOptions } from './previewOptions';
import { createPreviewStorage } from './previewStorage';

const options = loadPreviewOptions();
const createKeyValueStore = createPreviewStorage(options);
const billing = createFakeBilling(options, systemClock);
const notifications = createFakeNotifications(options, openPreviewControls);
const preview = { options, billing, notifications };

const launchReminderId = new URLSearchParams(location.search).get('tappedReminder');
if (launchReminderId) notifications.tapNotification(launchReminderId);

// Browser tests drive the stand-ins through this global.
Object.assign(window, { pourbookPreview: preview });
mountPreviewControls(preview);

registerRootComponent(
  createRootComponent({
    billing,
    notifications,
    files: createBrowserFiles(options, createKeyValueStore('snapshot')),
    createKeyValueStore,
    clock: systemClock,
    DateTimeInput: createDateTimeInput(options),
  }),
);
