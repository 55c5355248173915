import type { FileService, KeyValueStore, TextFile } from '@/services/types';

import { createFakeSnapshotFiles } from './fakeSnapshotFiles';
import { assertWritesEnabled, type PreviewOptions } from './previewOptions';

/** Downloads files instead of sharing them, and picks them with a file input. */
export function createBrowserFiles(
  options: PreviewOptions,
  snapshotStore: KeyValueStore,
): FileService {
  const objectUrls: string[] = [];

  function downloadFile({ name, mimeType, content }: TextFile) {
    assertWritesEnabled(options);
    const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    objectUrls.push(href);
    Object.assign(document.createElement('a'), { href, download: name }).click();
  }

  return {
    ...createFakeSnapshotFiles(snapshotStore),
    shareFile: async (file) => downloadFile(file),
    async saveFilesToDirectory(files) {
      files.forEach(downloadFile);
      return true;
    },
    pickFile: () =>
      new Promise((resolve) => {
        const input = Object.assign(document.createElement('input'), { type: 'file' });
        input.oncancel = input.onchange = () => {
          const file = input.files?.[0];
          resolve(file && { byteCount: file.size, readText: () => file.text() });
        };
        input.click();
      }),
    deleteCachedExports: () => objectUrls.splice(0).forEach((url) => URL.revokeObjectURL(url)),
  };
}
