import { createMMKV } from 'react-native-mmkv';

import type { KeyValueStore } from './types';

/** Keeps the default recovery strategy: `recover-on-error` can return corrupt values. */
export function createMmkvStore(id: string): KeyValueStore {
  return createMMKV({ id });
}
