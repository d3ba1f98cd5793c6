import { SaveError, selectIsOnboarded, selectSyncStatus, selectTonight } from '..';
import { createSampleRecords } from '../../../dev/sampleHistory';
import { writeRecords } from '../../../dev/writeRecords';
import { createTestServices } from '../../../test/createTestServices';
import {
  createOnboardedStore,
  createTestStore,
  DEFAULT_ONBOARDING,
  logNights,
  type TestStore,
  TONIGHT,
} from '../../../test/createTestStore';
import { createSyncedPair, syncStores } from '../../../test/state/devices';
import { getDropsByDate, HEALTH_EVENT } from '../../../test/state/records';

function listCloudKeys({ services }: TestStore) {
  return Array.from(services.cloud.entries.keys());
}

it('leaves no record in device storage', async () => {
  const services = createTestServices();
  await writeRecords(services.storage, createSampleRecords(90, TONIGHT), [HEALTH_EVENT]);
  const store = await createTestStore(services);

  await store.actions.deleteAllData();

  expect(Array.from(services.storage.entries.keys()).sort()).toEqual([
    'tawny.1.device',
    'tawny.1.resetAt',
    'tawny.1.version',
  ]);
});

it('leaves selectors usable for the screens that are still mounted', async () => {
  const store = await createOnboardedStore();

  await store.actions.deleteAllData();

  expect(store.select(selectIsOnboarded)).toBe(false);
  expect(store.select(selectTonight).log).toBeNull();
});

it('clears the reminders and the token even if the widget storage fails', async () => {
  const { actions, services } = await createOnboardedStore();
  services.tokenStore.token = 'token';
  const clearStorage = jest.spyOn(services.widgets, 'clearStorage').mockRejectedValue(new Error());
  const cancel = jest.spyOn(services.reminders, 'cancel');
  const signOut = jest.spyOn(services.auth, 'signOut');

  await actions.deleteAllData();

  expect(clearStorage).toHaveBeenCalled();
  expect(cancel).toHaveBeenCalled();
  expect(signOut).toHaveBeenCalledWith('token');
  expect(services.tokenStore.token).toBeNull();
});

it('changes nothing when the write fails', async () => {
  const [store] = await createSyncedPair();
  store.services.tokenStore.token = 'token';
  store.services.storage.shouldFailWrites = true;

  await expect(store.actions.deleteAllData()).rejects.toThrow(SaveError);

  expect(store.select(selectIsOnboarded)).toBe(true);
  expect(store.services.tokenStore.token).toBe('token');
  expect(listCloudKeys(store)).not.toContain('resetAt');
});

describe('synced copies', () => {
  it.each([true, false])('leaves only resetAt, with sync enabled: %s', async (isSyncEnabled) => {
    const [first, second] = await createSyncedPair();
    await logNights(second, [4, 4]);
    await syncStores(first, second);
    first.services.cloud.entries.set('v2.other.2027-06', '{}');
    await first.actions.setSyncEnabled(isSyncEnabled);

    await first.actions.deleteAllData();

    expect(listCloudKeys(first)).toEqual(['resetAt']);
    expect(first.select(selectSyncStatus)).toBe(isSyncEnabled ? 'on' : 'off');
  });

  it('completes after a restart when the cloud was unavailable', async () => {
    const [store] = await createSyncedPair();
    store.services.cloud.isAvailable = false;
    await store.actions.deleteAllData();
    store.services.cloud.isAvailable = true;

    const restarted = await createTestStore(store.services);
    await syncStores(restarted);

    expect(listCloudKeys(restarted)).toEqual(['resetAt']);
    expect(restarted.select(selectIsOnboarded)).toBe(false);
  });

  it('removes the logs of a device that was offline, and keeps a later one', async () => {
    const [first, second] = await createSyncedPair();
    await logNights(second, Array(10).fill(4));
    await first.actions.deleteAllData();
    await first.actions.completeOnboarding(DEFAULT_ONBOARDING);
    await logNights(first, [8]);

    await syncStores(second, first);

    expect(getDropsByDate(first)).toEqual({ '2027-06-20': 8 });
    expect(getDropsByDate(second)).toEqual({ '2027-06-20': 8 });
  });

  it('removes the prep ticks and the plan’s nights from another device', async () => {
    const [first, second] = await createSyncedPair();
    await second.actions.togglePrep(TONIGHT, 'shave');
    await second.actions.savePlan({ eventDate: '2027-06-20', targetDepth: 3 });
    await second.actions.dismissRebuildNotice();

    await first.actions.deleteAllData();
    await syncStores(second);

    expect(Array.from(second.services.storage.entries.values()).join()).not.toContain(TONIGHT);
  });

  it('publishes no record once sync is turned off during a pending delete-all', async () => {
    const store = await createOnboardedStore();
    const { actions, services } = store;
    services.cloud.isAvailable = false;
    await actions.deleteAllData();
    await actions.completeOnboarding(DEFAULT_ONBOARDING);
    services.cloud.isAvailable = true;
    jest.spyOn(services.cloud, 'writeEntry').mockImplementationOnce((key, text) => {
      services.cloud.entries.set(key, text);
      return actions.setSyncEnabled(false);
    });

    await syncStores(store);

    expect(listCloudKeys(store)).toEqual(['resetAt']);
  });

  it('removes records that a faster clock dated after the delete-all', async () => {
    const [first, second] = await createSyncedPair();
    await logNights(second, [4, 4, 4]);
    await syncStores(second, first);
    first.services.clock.advanceDays(-3);

    await first.actions.deleteAllData();
    await syncStores(second, first);

    expect(getDropsByDate(second)).toEqual({});
  });
});
