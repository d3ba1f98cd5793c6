import { Directory, File, Paths } from 'expo-file-system';

import { BACKUP_DIRECTORY_NAME } from './backupDirectory';
import type { CloudStore } from './types';

function openBackupDirectory(): Directory {
  const directory = new Directory(Paths.document, BACKUP_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return directory;
}

/** One file per key, in the directory that Auto Backup copies and restores at install. */
export const cloudStore: CloudStore = {
  kind: 'backup',

  async readEntries() {
    const files = openBackupDirectory()
      .list()
      .filter((entry) => entry instanceof File);
    const entries = await Promise.all(
      files.map(async (file) => [file.name, await file.text()] as const),
    );
    return Object.fromEntries(entries);
  },

  async writeEntry(key, value) {
    // The file is moved into place, so that a backup never holds a partial one.
    const temporaryFile = new File(Paths.cache, `${key}.tmp`);
    temporaryFile.write(value);
    temporaryFile.moveSync(new File(openBackupDirectory(), key), { overwrite: true });
  },

  async removeEntry(key) {
    const file = new File(openBackupDirectory(), key);
    if (file.exists) file.delete();
  },

  // A restore completes before the first launch, so nothing changes while the app runs.
  addChangeListener: () => () => {},
};
