import type { KeyValueStore } from '@/services/types';

export type StorageContents = Record<string, Record<string, string>>;

/** Key-value stores over `contents`, which outlives them as files outlive a process. */
export function createMemoryStorage(contents: StorageContents = {}) {
  function createKeyValueStore(id: string): KeyValueStore {
    const getValues = () => (contents[id] ??= {});
    return {
      getString: (key) => getValues()[key],
      set(key, value) {
        getValues()[key] = value;
      },
      remove: (key) => delete getValues()[key],
      clearAll() {
        contents[id] = {};
      },
      trim: () => undefined,
    };
  }
  return { contents, createKeyValueStore };
}
