import { Directory, File, storedFiles } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { fileService } from './file-service';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-file-system', () => jest.requireActual('../../../dev/testing/fakeFileSystem'));

const CSV_FILE = { name: 'sales.csv', mimeType: 'text/csv', content: 'date' };

afterEach(() => {
  storedFiles.clear();
  jest.restoreAllMocks();
});

test('each share has its own cache path, until the cache is deleted', async () => {
  await fileService.shareFile(CSV_FILE);
  await fileService.shareFile(CSV_FILE);
  expect(shareAsync.mock.calls).toEqual(
    [...storedFiles.keys()].map((uri) => [uri, expect.objectContaining({ mimeType: 'text/csv' })]),
  );
  fileService.deleteCachedExports();
  fileService.deleteCachedExports();
  expect(storedFiles.size).toBe(0);
});

test.each([
  ['ERR_FILE_PICKING_CANCELLED', false],
  ['ERR_PICKER_CANCELLED', false],
  ['ERR_UNABLE_TO_WRITE', 'rejected'],
])('the directory picker error %s gives %s', async (code, expected) => {
  jest
    .spyOn(Directory, 'pickDirectoryAsync')
    .mockRejectedValue(Object.assign(new Error(code), { code }));
  expect(await fileService.saveFilesToDirectory([CSV_FILE]).catch(() => 'rejected')).toBe(expected);
});

test('files are saved to the picked directory', async () => {
  expect(await fileService.saveFilesToDirectory([CSV_FILE])).toBe(true);
  expect([...storedFiles]).toEqual([['picked/sales.csv', 'date']]);
});

test('an interrupted snapshot leaves the previous one, and a complete one replaces it', async () => {
  expect(fileService.getSnapshotRevision()).toBeUndefined();
  await fileService.writeSnapshot(9, 'ninth');
  jest.spyOn(File.prototype, 'move').mockRejectedValueOnce(new Error('ENOSPC'));
  await expect(fileService.writeSnapshot(10, 'tenth')).rejects.toThrow('ENOSPC');
  expect([fileService.getSnapshotRevision(), await fileService.readSnapshot()]).toEqual([
    9,
    'ninth',
  ]);
  await fileService.writeSnapshot(11, 'eleventh');
  expect([...storedFiles]).toEqual([['document/snapshot/11.json', 'eleventh']]);
});
