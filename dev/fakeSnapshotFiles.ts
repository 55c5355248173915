import type { KeyValueStore, SnapshotFiles } from '@/services/types';

/** Keeps the snapshot in one value, `<revision>\n<content>`, so that a write is atomic. */
export function createFakeSnapshotFiles(store: KeyValueStore): SnapshotFiles {
  const readParts = () => store.getString('snapshot')?.split('\n', 2) ?? [];
  return {
    getSnapshotRevision() {
      const [revision] = readParts();
      return revision === undefined ? undefined : Number(revision);
    },
    readSnapshot: async () => readParts()[1] ?? '',
    writeSnapshot: async (revision, content) => store.set('snapshot', `${revision}\n${content}`),
    deleteSnapshot: () => store.clearAll(),
  };
}
