import { requireNativeModule } from 'expo';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { fileService } from './file-service';

const CSV_FILE = { name: 'sales.csv', mimeType: 'text/csv', content: 'date' };
const CANCELLATION_CODE = Platform.select({
  ios: 'ERR_FILE_PICKING_CANCELLED',
  android: 'ERR_PICKER_CANCELLED',
});

const fileSystemModule = requireNativeModule('FileSystem');
const sharingModule = requireNativeModule('ExpoSharing');
const externalDirectory = new Directory('file:///external');

const createCodedError = (code) => Object.assign(new Error(code), { code });
const readFiles = (directory) => directory.list().map((file) => [file.name, file.textSync()]);

beforeEach(() => {
  fileSystemModule.__resetMockFileSystem();
  externalDirectory.create({ intermediates: true });
});

test('each share has its own cache path, until the cache is deleted', async () => {
  await fileService.shareFile(CSV_FILE);
  await fileService.shareFile({ ...CSV_FILE, content: 'amount' });
  expect(
    sharingModule.shareAsync.mock.calls.map(([uri, { mimeType }]) => [
      new File(uri).textSync(),
      mimeType,
    ]),
  ).toEqual([
    ['date', 'text/csv'],
    ['amount', 'text/csv'],
  ]);
  fileService.deleteCachedExports();
  fileService.deleteCachedExports();
  expect(Paths.cache.list()).toEqual([]);
});

test('files are saved to the picked directory', async () => {
  fileSystemModule.pickDirectoryAsync.mockResolvedValueOnce(externalDirectory);
  expect(await fileService.saveFilesToDirectory([CSV_FILE])).toBe(true);
  expect(readFiles(externalDirectory)).toEqual([['sales.csv', 'date']]);
});

test.each([
  [CANCELLATION_CODE, false],
  ['ERR_UNABLE_TO_WRITE', 'rejected'],
])('the directory picker error %s gives %s', async (code, expected) => {
  fileSystemModule.pickDirectoryAsync.mockRejectedValueOnce(createCodedError(code));
  expect(await fileService.saveFilesToDirectory([CSV_FILE]).catch(() => 'rejected')).toBe(expected);
});

test('a cancelled file picker gives no file', async () => {
  fileSystemModule.pickFileAsync.mockRejectedValueOnce(createCodedError(CANCELLATION_CODE));
  expect(await fileService.pickFile()).toBeUndefined();
});

test('deleting the cache removes the picked copy on iOS and keeps the original on Android', async () => {
  const source = new File(externalDirectory, 'my backup.json');
  source.write('"€"');
  fileSystemModule.pickFileAsync.mockResolvedValueOnce(source);
  const pickedFile = await fileService.pickFile();
  expect([pickedFile.byteCount, await pickedFile.readText()]).toEqual([5, '"€"']);
  fileService.deleteCachedExports();
  expect(source.exists).toBe(Platform.OS === 'android');
  expect(Paths.cache.list()).toEqual([]);
});

test('an interrupted snapshot leaves the previous one, and a complete one replaces it', async () => {
  expect(fileService.getSnapshotRevision()).toBeUndefined();
  await fileService.writeSnapshot(9, 'ninth');
  jest
    .spyOn(fileSystemModule.FileSystemFile.prototype, 'move')
    .mockRejectedValueOnce(new Error('ENOSPC'));
  await expect(fileService.writeSnapshot(10, 'tenth')).rejects.toThrow('ENOSPC');
  expect([fileService.getSnapshotRevision(), await fileService.readSnapshot()]).toEqual([
    9,
    'ninth',
  ]);
  await fileService.writeSnapshot(11, 'eleventh');
  expect(readFiles(new Directory(Paths.document, 'snapshot'))).toEqual([['11.json', 'eleventh']]);
});
