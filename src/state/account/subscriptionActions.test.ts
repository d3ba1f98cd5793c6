import assert from 'node:assert';

import {
  SaveError,
  selectAccountEmail,
  selectConnection,
  selectExpiredEmail,
  selectRecoveredAction,
  selectReorderDate,
  selectSubscription,
  selectUnconfirmedActions,
  type SubscriptionAction,
  UserError,
} from '..';
import {
  advanceDays,
  createTestStore,
  type TestStore,
  TONIGHT,
} from '../../../test/createTestStore';
import { TEST_EMAIL, TEST_TOKEN } from '../../../test/fakes/FakeAuthService';
import { createSignedInStore, signInStore } from '../../../test/state/account';
import { createUnauthorizedError } from '../../services/api/ApiError';

const LATENCY_MS = 5_000;

let store: TestStore;
let service: TestStore['services']['subscription'];

function getSubscription() {
  const subscription = store.select(selectSubscription);
  assert(subscription);
  return subscription;
}

function changeSubscription(action: SubscriptionAction) {
  return store.actions.changeSubscription(action, getSubscription());
}

/** Has the server apply `action`, and the request time out. */
async function dropResponse(action: SubscriptionAction) {
  service.shouldDropResponses = true;
  await expect(changeSubscription(action)).rejects.toThrow('That took too long');
  service.shouldDropResponses = false;
}

/** Runs `interleave` between the request that `sendRequest` makes and its response. */
async function delayResponse(
  sendRequest: () => Promise<unknown>,
  interleave: () => Promise<unknown>,
) {
  service.latencyMs = LATENCY_MS;
  const request = sendRequest();
  await jest.advanceTimersByTimeAsync(0);
  service.latencyMs = 0;
  await interleave();
  await jest.advanceTimersByTimeAsync(LATENCY_MS);
  await request;
}

beforeEach(async () => {
  jest.useFakeTimers();
  store = await createSignedInStore();
  service = store.services.subscription;
});

it('rolls a cached delivery date that has passed forward by whole intervals', () => {
  advanceDays(store, 90);

  expect(getSubscription().nextDelivery).toBe('2027-10-29');
});

it('clears the token and the cache on a 401, and keeps the address', async () => {
  service.refusal = createUnauthorizedError();
  await store.actions.refreshSubscription();

  expect(store.services.tokenStore.token).toBeNull();
  expect(store.select(selectSubscription)).toBeNull();
  expect(store.select(selectExpiredEmail)).toBe(TEST_EMAIL);
});

it('refreshes after a refusal', async () => {
  service.status = 'paused';
  await expect(changeSubscription('skip')).rejects.toThrow('already paused');
  await jest.advanceTimersByTimeAsync(0);

  expect(getSubscription().status).toBe('paused');
});

it('refuses a second action while one is running', async () => {
  await delayResponse(
    () => changeSubscription('skip'),
    () => expect(changeSubscription('skip')).rejects.toThrow(UserError),
  );

  expect(service.appliedActions).toEqual(['skip']);
});

it('sends no action whose key cannot be saved', async () => {
  store.services.storage.shouldFailWrites = true;

  await expect(changeSubscription('reorder')).rejects.toThrow(SaveError);
  expect(service.appliedActions).toEqual([]);
});

it('counts an extra bottle as on order until a new bottle is started', async () => {
  await changeSubscription('reorder');
  advanceDays(store, 2);
  expect(store.select(selectReorderDate)).toBe(TONIGHT);

  await store.actions.startNewBottle(600);
  expect(store.select(selectReorderDate)).toBeNull();
});

describe('a late response', () => {
  it.each([
    ['refresh', () => store.actions.refreshSubscription()],
    ['skip', () => changeSubscription('skip')],
  ])('to a %s is discarded after a sign-out', async (_, sendRequest) => {
    await delayResponse(sendRequest, store.actions.signOut);

    expect(store.select(selectSubscription)).toBeNull();
  });

  it('is discarded after a delete-all', async () => {
    await delayResponse(store.actions.refreshSubscription, store.actions.deleteAllData);

    expect(store.select(selectSubscription)).toBeNull();
  });

  it('does not replace the result of a later action', async () => {
    await delayResponse(store.actions.refreshSubscription, () => changeSubscription('pause'));

    expect(getSubscription().status).toBe('paused');
  });

  it('does not report offline after a later refresh succeeded', async () => {
    service.isOffline = true;
    await delayResponse(store.actions.refreshSubscription, () => {
      service.isOffline = false;
      return store.actions.refreshSubscription();
    });

    expect(store.select(selectConnection)).toBe('online');
  });

  it('with a 401 does not end the next session', async () => {
    service.refusal = createUnauthorizedError();
    await delayResponse(store.actions.refreshSubscription, async () => {
      service.refusal = null;
      await store.actions.signOut();
      await signInStore(store);
    });

    expect(store.select(selectAccountEmail)).toBe(TEST_EMAIL);
    expect(store.services.tokenStore.token).toBe(TEST_TOKEN);
  });
});

describe('an action that times out after the server applied it', () => {
  it('applies a retried reorder once, also after a restart', async () => {
    await dropResponse('reorder');
    advanceDays(store, 2);
    store = await createTestStore(store.services);
    await store.actions.refreshSubscription();
    await changeSubscription('reorder');

    expect(service.appliedActions).toEqual(['reorder']);
  });

  it('keeps the key of a reorder through another action', async () => {
    await dropResponse('reorder');
    advanceDays(store, 2);
    await store.actions.refreshSubscription();
    await changeSubscription('pause');
    await changeSubscription('reorder');

    expect(service.appliedActions).toEqual(['reorder', 'pause']);
  });

  it('applies a reorder made weeks later', async () => {
    await dropResponse('reorder');
    advanceDays(store, 14);
    await store.actions.refreshSubscription();
    await changeSubscription('reorder');

    expect(service.appliedActions).toEqual(['reorder', 'reorder']);
  });

  it('applies a retried skip once when the refresh did not show the first', async () => {
    jest.spyOn(service, 'getSubscription').mockResolvedValueOnce(getSubscription());
    await dropResponse('skip');
    store = await createTestStore(store.services);
    await store.actions.refreshSubscription();
    await changeSubscription('skip');

    expect(service.appliedActions).toEqual(['skip']);
  });

  it('refuses a skip that was confirmed for the date already skipped', async () => {
    const expected = getSubscription();
    await dropResponse('skip');
    await store.actions.refreshSubscription();

    await expect(store.actions.changeSubscription('skip', expected)).rejects.toThrow(UserError);
    expect(service.appliedActions).toEqual(['skip']);
  });

  it('applies a second pause after a resume', async () => {
    await dropResponse('pause');
    await store.actions.refreshSubscription();
    await changeSubscription('resume');
    await changeSubscription('pause');

    expect(service.appliedActions).toEqual(['pause', 'resume', 'pause']);
  });

  it.each(['skip', 'pause', 'cancel'] as const)(
    'recognizes a %s in the next refresh',
    async (action) => {
      await dropResponse(action);
      await store.actions.refreshSubscription();

      expect(store.select(selectRecoveredAction)).toBe(action);
      expect(store.select(selectUnconfirmedActions)).toEqual([]);
    },
  );
});

it('does not take a delivery that was sent for a skip that was lost', async () => {
  advanceDays(store, 20);
  service.isOffline = true;
  await expect(changeSubscription('skip')).rejects.toThrow(UserError);
  service.isOffline = false;
  advanceDays(store, 2);
  await store.actions.refreshSubscription();

  expect(store.select(selectRecoveredAction)).toBeNull();
});

it('recognizes a skip that timed out on the day of the delivery', async () => {
  advanceDays(store, 21);
  await dropResponse('skip');
  await store.actions.refreshSubscription();

  expect(store.select(selectRecoveredAction)).toBe('skip');
});
