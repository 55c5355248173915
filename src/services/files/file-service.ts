import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { FileService } from '../types';
import { snapshotFiles } from './snapshot-files';

/** The directory picker rejects on cancellation, with one code on iOS and another on Android. */
const CANCELLATION_CODES: unknown[] = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

/** No path is reused, because an Android receiver can read a file after the share sheet closes. */
function createCacheDirectory(): Directory {
  const directory = new Directory(getExportDirectory(), randomUUID());
  directory.create({ intermediates: true });
  return directory;
}

export const fileService: FileService = {
  ...snapshotFiles,

  async shareFile({ name, mimeType, content }) {
    const file = new File(createCacheDirectory(), name);
    file.write(content);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },

  async saveFilesToDirectory(files) {
    try {
      const directory = await Directory.pickDirectoryAsync();
      for (const { name, mimeType, content } of files)
        directory.createFile(name, mimeType).write(content);
      return true;
    } catch (error) {
      if (error instanceof Error && 'code' in error && CANCELLATION_CODES.includes(error.code))
        return false;
      throw error;
    }
  },

  async pickFile() {
    // Document providers label JSON inconsistently, so the content is validated instead of the type.
    const { result: file } = await File.pickFileAsync({ mimeTypes: '*/*' });
    if (!file) return undefined;
    // iOS returns a copy, which is moved within reach of deleteCachedExports. Android returns the original.
    if (Platform.OS === 'ios') await file.move(createCacheDirectory());
    return { byteCount: file.size, readText: () => file.text() };
  },

  deleteCachedExports() {
    const directory = getExportDirectory();
    if (directory.exists) directory.delete();
  },
};
