import * as z from 'zod/mini';

import { BILLING_MODES } from './fakeBilling';
import { NOTIFICATION_MODES } from './fakeNotifications';

const STORAGE_KEY = 'previewOptions';

/** The values of each URL parameter, default first. */
export const OPTION_VALUES = {
  data: ['own', 'sample'],
  billing: BILLING_MODES,
  notifications: NOTIFICATION_MODES,
  fault: ['none', 'write', 'render'],
} as const;

const createOptionSchema = <Value extends string>(values: readonly [Value, ...Value[]]) =>
  z.catch(z.literal(values), values[0]);

const optionsSchema = z.object({
  data: createOptionSchema(OPTION_VALUES.data),
  billing: createOptionSchema(OPTION_VALUES.billing),
  notifications: createOptionSchema(OPTION_VALUES.notifications),
  fault: createOptionSchema(OPTION_VALUES.fault),
  isPro: z.catch(z.boolean(), false),
});

export type PreviewOptions = z.infer<typeof optionsSchema>;

/** Reads the options from the URL. They persist for the tab, because navigation drops the query. */
export function loadPreviewOptions(): PreviewOptions {
  const options = optionsSchema.parse({
    ...JSON.parse(sessionStorage.getItem(STORAGE_KEY) ?? '{}'),
    ...Object.fromEntries(new URLSearchParams(location.search)),
  });
  // The sample business has more recipes than the free plan holds.
  const requestedData = new URLSearchParams(location.search).get('data');
  if (requestedData) options.isPro = requestedData === 'sample';
  addEventListener('pagehide', () => sessionStorage.setItem(STORAGE_KEY, JSON.stringify(options)));
  return options;
}

export function assertWritesEnabled({ fault }: PreviewOptions): void {
  if (fault === 'write') throw new Error(`Simulated write failure (fault=${fault})`);
}
