import { selectIsOnboarded, UserError } from '..';
import { createTestServices } from '../../../test/createTestServices';
import {
  createOnboardedStore,
  createTestStore,
  DEFAULT_ONBOARDING,
  TONIGHT,
} from '../../../test/createTestStore';
import type { FakeStorage } from '../../../test/fakes/FakeStorage';
import { runEffects, startStore } from '../../../test/state/effects';
import { getDropsByDate } from '../../../test/state/records';

const LOGS_KEY = 'tawny.1.nightLogs.2027-06';
const TRUNCATED_JSON = '[{"id":"';

beforeEach(() => {
  jest.useFakeTimers();
});

function truncateLogs(storage: FakeStorage) {
  storage.entries.set(LOGS_KEY, TRUNCATED_JSON);
}

/** Logs and syncs one night, applies `injectFault`, and launches again. */
async function launchWithStorageFault(injectFault: (storage: FakeStorage) => unknown) {
  const { actions, services } = await createOnboardedStore();
  await actions.logNight(TONIGHT, 8);
  await actions.syncRecords();
  injectFault(services.storage);
  const entriesAtLaunch = [new Map(services.storage.entries), new Map(services.cloud.entries)];
  return { ...(await startStore(await createTestStore(services))), entriesAtLaunch };
}

describe('loadData', () => {
  it('clears a token that survived a reinstall', async () => {
    const services = createTestServices();
    services.tokenStore.token = 'token';

    await createTestStore(services);

    expect(services.tokenStore.token).toBeNull();
  });

  it('keeps the token on a later launch', async () => {
    const { services } = await createOnboardedStore();
    services.tokenStore.token = 'token';

    await createTestStore(services);

    expect(services.tokenStore.token).toBe('token');
  });

  it('needs no write on a later launch', async () => {
    const { services } = await createOnboardedStore();
    services.storage.shouldFailWrites = true;

    const restarted = await createTestStore(services);

    expect(restarted.state.getState().status).toBe('ready');
  });

  it('leaves a loaded state as it is', async () => {
    const { actions, state } = await createOnboardedStore();
    const expected = state.getState();

    await actions.loadData();

    expect(state.getState()).toBe(expected);
  });
});

describe.each<[string, string, (storage: FakeStorage) => unknown]>([
  ['truncated JSON', 'corrupt', truncateLogs],
  ['an invalid record', 'corrupt', ({ entries }) => entries.set(LOGS_KEY, '[{"drops":13}]')],
  ['no schema version', 'corrupt', ({ entries }) => entries.delete('tawny.1.version')],
  ['a failing read', 'readFailure', (storage) => (storage.shouldFailReads = true)],
  ['a newer schema version', 'newerVersion', ({ entries }) => entries.set('tawny.1.version', '99')],
])('a launch with %s', (_, unreadableCause, injectFault) => {
  it('reports the cause', async () => {
    const { state } = await launchWithStorageFault(injectFault);

    expect(state.getState()).toMatchObject({ status: 'unreadable', unreadableCause });
  });

  it('saves and syncs nothing', async () => {
    const { actions, services, entriesAtLaunch } = await launchWithStorageFault(injectFault);

    await expect(actions.completeOnboarding(DEFAULT_ONBOARDING)).rejects.toThrow(UserError);
    await actions.syncRecords();

    expect([services.storage.entries, services.cloud.entries]).toEqual(entriesAtLaunch);
  });
});

describe('recovery', () => {
  it('opens the data on a retry once the read succeeds', async () => {
    const store = await launchWithStorageFault((storage) => (storage.shouldFailReads = true));
    store.services.storage.shouldFailReads = false;

    await store.actions.reloadData();

    expect(getDropsByDate(store)).toEqual({ [TONIGHT]: 8 });
  });

  it('shares the stored values unparsed', async () => {
    const { actions, services } = await launchWithStorageFault(truncateLogs);

    await actions.shareRawData();

    expect(JSON.parse(services.files.sharedFiles[0]!.text)).toMatchObject({
      [LOGS_KEY]: TRUNCATED_JSON,
    });
  });

  it('starts again with the unreadable values kept', async () => {
    const { actions, services } = await launchWithStorageFault(truncateLogs);

    await actions.startNewGeneration();
    const restarted = await createTestStore(services);

    expect(restarted.state.getState().status).toBe('ready');
    expect(restarted.select(selectIsOnboarded)).toBe(false);
    expect(services.storage.entries.get(LOGS_KEY)).toBe(TRUNCATED_JSON);
  });

  it('restores from the cloud after starting again', async () => {
    const store = await launchWithStorageFault(truncateLogs);

    await store.actions.startNewGeneration();
    await runEffects();

    expect(getDropsByDate(store)).toEqual({ [TONIGHT]: 8 });
  });

  it('removes the unreadable values in a later delete-all', async () => {
    const { actions, services } = await launchWithStorageFault(truncateLogs);
    await actions.startNewGeneration();

    await actions.deleteAllData();

    expect(services.storage.entries.has(LOGS_KEY)).toBe(false);
  });

  it('does not set readable data aside', async () => {
    const store = await createOnboardedStore();

    await store.actions.startNewGeneration();

    expect(store.select(selectIsOnboarded)).toBe(true);
  });
});
