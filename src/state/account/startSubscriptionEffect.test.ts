import { selectConnection, selectSubscription } from '..';
import { TEST_CODE, TEST_EMAIL } from '../../../test/fakes/FakeAuthService';
import { launchApp, launchOnboardedApp } from '../../../test/runningApp';
import { createSignedInStore } from '../../../test/state/account';
import { runEffects } from '../../../test/state/effects';

const TEN_MINUTES_MS = 600_000;

async function launchSignedInApp({ isOffline = false } = {}) {
  const { services } = await createSignedInStore();
  services.subscription.isOffline = isOffline;
  const app = await launchApp(services);
  services.subscription.requestCount = 0;
  return app;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

it('makes no request while signed out', async () => {
  const app = await launchOnboardedApp();
  app.services.network.emitConnection(false);
  app.services.network.emitConnection(true);
  await app.resume();
  await jest.advanceTimersByTimeAsync(TEN_MINUTES_MS);

  expect(app.services.subscription.requestCount).toBe(0);
});

it('fetches the subscription after a sign-in', async () => {
  const app = await launchOnboardedApp();
  await app.actions.signIn(TEST_EMAIL, TEST_CODE);
  await runEffects();

  expect(app.select(selectSubscription)?.status).toBe('active');
});

it('fetches a change made elsewhere on return to the foreground', async () => {
  const app = await launchSignedInApp();
  app.services.subscription.intervalDays = 90;
  await app.resume();

  expect(app.select(selectSubscription)?.intervalDays).toBe(90);
});

it('follows the network connection', async () => {
  const app = await launchSignedInApp();
  app.services.network.emitConnection(false);
  expect(app.select(selectConnection)).toBe('offline');

  app.services.network.emitConnection(true);
  await runEffects();
  expect(app.select(selectConnection)).toBe('online');
});

it('recovers without a network event, and then stops retrying', async () => {
  const app = await launchSignedInApp({ isOffline: true });
  app.services.subscription.isOffline = false;
  await jest.advanceTimersByTimeAsync(TEN_MINUTES_MS);

  expect(app.select(selectConnection)).toBe('online');
  expect(app.services.subscription.requestCount).toBe(1);
});

it('backs off to one retry a minute', async () => {
  const app = await launchSignedInApp({ isOffline: true });
  await jest.advanceTimersByTimeAsync(TEN_MINUTES_MS);
  app.services.subscription.requestCount = 0;
  await jest.advanceTimersByTimeAsync(TEN_MINUTES_MS);

  expect(app.services.subscription.requestCount).toBe(10);
});

it('stops retrying at sign-out', async () => {
  const app = await launchSignedInApp({ isOffline: true });
  await app.actions.signOut();
  await jest.advanceTimersByTimeAsync(TEN_MINUTES_MS);

  expect(app.services.subscription.requestCount).toBe(0);
});
