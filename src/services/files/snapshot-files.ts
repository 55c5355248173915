import { Directory, File, Paths } from 'expo-file-system';

import type { SnapshotFiles } from '../types';

/** The revision is part of the name, so that launch can compare it without reading the file. */
const SNAPSHOT_NAME_PATTERN = /^(\d+)\.json$/;

function getSnapshotDirectory(): Directory {
  return new Directory(Paths.document, 'snapshot');
}

function getSnapshotRevision(): number | undefined {
  const directory = getSnapshotDirectory();
  const revisions = (directory.exists ? directory.list() : [])
    .flatMap((entry) => SNAPSHOT_NAME_PATTERN.exec(entry.name)?.[1] ?? [])
    .map(Number);
  return revisions.length > 0 ? Math.max(...revisions) : undefined;
}

export const snapshotFiles: SnapshotFiles = {
  getSnapshotRevision,

  readSnapshot: () => new File(getSnapshotDirectory(), `${getSnapshotRevision()}.json`).text(),

  async writeSnapshot(revision, content) {
    const directory = getSnapshotDirectory();
    const name = `${revision}.json`;
    directory.create({ idempotent: true });
    const temporaryFile = new File(directory, `${revision}.tmp`);
    temporaryFile.write(content);
    await temporaryFile.move(new File(directory, name));
    for (const entry of directory.list()) {
      if (entry.name !== name) entry.delete();
    }
  },

  deleteSnapshot() {
    const directory = getSnapshotDirectory();
    if (directory.exists) directory.delete();
  },
};
