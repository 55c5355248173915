import { createReplicatedStorage } from '@/db/replicated-storage';
import { createMmkvStore } from '@/services/mmkv-store';
import type { Services } from '@/services/types';

import { createMemoryStorage, type StorageContents } from './memoryStorage';
import { assertWritesEnabled, type PreviewOptions } from './previewOptions';
import { createSampleBusiness } from './sample/sampleBusiness';

declare global {
  interface Window {
    /** Set by the benchmark, whose datasets exceed the localStorage quota. */
    pourbookStorageContents?: StorageContents;
  }
}

/** The sample business has its own key prefix, so it never overwrites records entered in the preview. */
export function createPreviewStorage(options: PreviewOptions): Services['createKeyValueStore'] {
  if (window.pourbookStorageContents)
    return createMemoryStorage(window.pourbookStorageContents).createKeyValueStore;

  const isSample = options.data === 'sample';
  const createStore = (id: string) => createMmkvStore(isSample ? `sample-${id}` : id);
  if (isSample) {
    const storage = createReplicatedStorage(createStore);
    if (storage.loadTables().status === 'empty')
      storage.commitTables(createSampleBusiness(new Date()));
  }

  return (id) => {
    const store = createStore(id);
    return {
      getString: (key) => store.getString(key),
      remove: (key) => store.remove(key),
      clearAll: () => store.clearAll(),
      trim: () => store.trim(),
      set(key, value) {
        assertWritesEnabled(options);
        store.set(key, value);
      },
    };
  };
}
