import { selectIsOnboarded, selectSyncStatus } from '..';
import {
  advanceDays,
  createOnboardedStore,
  createTestStore,
  DEFAULT_ONBOARDING,
  type TestStore,
  TONIGHT,
} from '../../../test/createTestStore';
import { createPeerServices, createPeerStore, syncStores } from '../../../test/state/devices';
import { runEffects, startStore } from '../../../test/state/effects';
import { getDropsByDate } from '../../../test/state/records';

let store: TestStore;

beforeEach(async () => {
  jest.useFakeTimers();
  store = await startStore(await createOnboardedStore());
});

async function logTonight() {
  await store.actions.logNight(TONIGHT, 4);
  await runEffects();
}

async function readCloudDrops() {
  const reader = await createTestStore(createPeerServices(store));
  await reader.actions.syncRecords();
  return getDropsByDate(reader);
}

it('publishes a Log after the action has resolved', async () => {
  await store.actions.logNight(TONIGHT, 4);
  expect(await readCloudDrops()).toEqual({});

  await runEffects();

  expect(await readCloudDrops()).toEqual({ [TONIGHT]: 4 });
});

it('merges a remote change', async () => {
  const peer = await createPeerStore(store);
  await peer.actions.logNight(TONIGHT, 4);
  await syncStores(peer);

  store.services.cloud.emitChange('remoteChange');
  await runEffects();

  expect(getDropsByDate(store)).toEqual({ [TONIGHT]: 4 });
});

it('publishes nothing while it is off', async () => {
  await store.actions.setSyncEnabled(false);

  await logTonight();

  expect(store.select(selectSyncStatus)).toBe('off');
  expect(await readCloudDrops()).toEqual({});
});

it('keeps unsynced records when it is turned on after a delete-all elsewhere', async () => {
  const peer = await createPeerStore(store);
  await store.actions.setSyncEnabled(false);
  await logTonight();
  await peer.actions.deleteAllData();
  advanceDays(store, 1);

  await store.actions.setSyncEnabled(true);
  await runEffects();

  expect(await readCloudDrops()).toEqual({ [TONIGHT]: 4 });
});

describe.each([
  ['unavailable', { isAvailable: false }, { isAvailable: true }],
  ['full', { quotaByteCount: 10 }, { quotaByteCount: Infinity }],
])('when the cloud is %s', (status, failure, recovery) => {
  beforeEach(async () => {
    Object.assign(store.services.cloud, failure);
    await logTonight();
  });

  it('reports it and keeps the log on the device', () => {
    expect(store.select(selectSyncStatus)).toBe(status);
    expect(getDropsByDate(store)).toEqual({ [TONIGHT]: 4 });
  });

  it('retries on the next foreground', async () => {
    Object.assign(store.services.cloud, recovery);

    store.services.lifecycle.emitForeground();
    await runEffects();

    expect(store.select(selectSyncStatus)).toBe('on');
    expect(await readCloudDrops()).toEqual({ [TONIGHT]: 4 });
  });
});

describe('when the cloud account changes', () => {
  async function changeAccount(answer: boolean, entries = new Map<string, string>()) {
    store.services.dialog.answer = answer;
    store.services.cloud.entries = entries;
    store.services.cloud.emitChange('accountChange');
    await runEffects();
  }

  it('stays paused, also after a restart, if the user declines', async () => {
    await changeAccount(false);

    store = await startStore(await createTestStore(store.services));
    await logTonight();

    expect(store.services.dialog.requests).toHaveLength(1);
    expect(store.select(selectSyncStatus)).toBe('accountChanged');
    expect(store.services.cloud.entries.size).toBe(0);
  });

  it('publishes to the new account if the user agrees', async () => {
    await logTonight();

    await changeAccount(true);

    expect(await readCloudDrops()).toEqual({ [TONIGHT]: 4 });
  });

  it.each([
    [true, 1],
    [false, 0],
  ])('after the answer %s, accepts the account %i times', async (answer, expectedCallCount) => {
    const acceptAccount = jest.fn(async () => {});
    Object.assign(store.services.cloud, { acceptAccount });

    await changeAccount(answer);

    expect(acceptAccount).toHaveBeenCalledTimes(expectedCallCount);
  });

  it('does not accept an unreported account when sync is turned on', async () => {
    const acceptAccount = jest.fn(async () => {});
    Object.assign(store.services.cloud, { acceptAccount });
    await store.actions.setSyncEnabled(false);

    await store.actions.setSyncEnabled(true);

    expect(acceptAccount).not.toHaveBeenCalled();
  });

  it('asks once when the change is reported twice', async () => {
    store.services.cloud.emitChange('accountChange');
    await changeAccount(false);

    expect(store.services.dialog.requests).toHaveLength(1);
  });

  it('does not apply the new account’s delete-all to this device', async () => {
    await logTonight();
    advanceDays(store, 2);

    await changeAccount(true, new Map([['resetAt', String(Date.parse('2027-06-12'))]]));

    expect(store.select(selectIsOnboarded)).toBe(true);
    expect(getDropsByDate(store)).toEqual({ [TONIGHT]: 4 });
  });

  it('does not apply this device’s delete-all to the new account', async () => {
    const otherAccount = await createOnboardedStore();
    await otherAccount.actions.logNight(TONIGHT, 7);
    await syncStores(otherAccount);
    await store.actions.deleteAllData();
    await store.actions.completeOnboarding(DEFAULT_ONBOARDING);

    await changeAccount(true, otherAccount.services.cloud.entries);

    expect(await readCloudDrops()).toEqual({ [TONIGHT]: 7 });
  });
});
