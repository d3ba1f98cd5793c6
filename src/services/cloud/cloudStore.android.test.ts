import { Directory, File, Paths } from 'expo-file-system';

import { BACKUP_DIRECTORY_NAME } from './backupDirectory';
import { cloudStore } from './cloudStore';

afterEach(() => new Directory(Paths.document, BACKUP_DIRECTORY_NAME).delete());

it('is empty on a new installation', async () => {
  expect(await cloudStore.readEntries()).toEqual({});
});

it('writes an entry into the directory that Auto Backup includes', async () => {
  await cloudStore.writeEntry('a.2027-06', '[1]');
  expect(await new File(Paths.document, BACKUP_DIRECTORY_NAME, 'a.2027-06').text()).toBe('[1]');
});

it('reads the latest value of each key', async () => {
  await cloudStore.writeEntry('a', 'first');
  await cloudStore.writeEntry('a', 'second');
  await cloudStore.writeEntry('b', 'other');
  expect(await cloudStore.readEntries()).toEqual({ a: 'second', b: 'other' });
});

it('keeps the previous value when a write fails', async () => {
  await cloudStore.writeEntry('a', 'first');
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error('ENOSPC');
  });
  await expect(cloudStore.writeEntry('a', 'second')).rejects.toThrow('ENOSPC');
  expect(await cloudStore.readEntries()).toEqual({ a: 'first' });
});

it('removes an entry', async () => {
  await cloudStore.writeEntry('a', 'first');
  await cloudStore.removeEntry('a');
  expect(await cloudStore.readEntries()).toEqual({});
});

it('ignores the removal of a missing key', async () => {
  await expect(cloudStore.removeEntry('missing')).resolves.toBeUndefined();
});
