import { selectHabitEvents, selectTonight } from '.';
import { parseBackup } from './backup/backupFormat';
import { createTestServices } from '../../test/createTestServices';
import { createTestStore, type TestStore } from '../../test/createTestStore';
import { FakeCloudStore } from '../../test/fakes/FakeCloudStore';
import { FakeStorage } from '../../test/fakes/FakeStorage';
import backupSample from '../../test/fixtures/backup-v1.json';
import cloudSample from '../../test/fixtures/cloud-v1.json';
import deviceSample from '../../test/fixtures/device-v1.json';
import { importText } from '../../test/state/backup';
import {
  getDropsByDate,
  getRecords,
  getRemainingDrops,
  sortRecords,
} from '../../test/state/records';

// The three samples hold the same records, as a released version wrote them. Never regenerate them.

function openDeviceSample() {
  return createTestStore({ ...createTestServices(), storage: new FakeStorage(deviceSample) });
}

async function openCloudSample() {
  const cloud = new FakeCloudStore(new Map(Object.entries(cloudSample)));
  const store = await createTestStore({ ...createTestServices(), cloud });
  await store.actions.syncRecords();
  return store;
}

async function openBackupSample() {
  const store = await createTestStore();
  await importText(store, JSON.stringify(backupSample));
  return store;
}

it.each<[string, () => Promise<TestStore>]>([
  ['device', openDeviceSample],
  ['cloud', openCloudSample],
  ['backup', openBackupSample],
])('opens the version 1 %s sample', async (_, openSample) => {
  const expected = sortRecords(parseBackup(JSON.stringify(backupSample)).records);

  const store = await openSample();

  expect({ ...getRecords(store), resetAt: 0 }).toEqual(expected);
  expect(getDropsByDate(store)).toEqual({
    '2027-05-31': 8,
    '2027-06-01': 1,
    '2027-06-07': 6,
    '2027-06-09': 3,
  });
  expect(getRemainingDrops(store)).toBe(430);
});

it('opens the device-only state of the version 1 device sample', async () => {
  const store = await openDeviceSample();

  expect(store.select(selectTonight).prep).toEqual(['exfoliate']);
  expect(store.select(selectHabitEvents)).toMatchObject([
    { source: 'manual' },
    { source: 'health' },
  ]);
});
