import { screen } from '@testing-library/react-native';

import type { FakeSubscriptionService } from '../../../../dev/FakeSubscriptionService';
import { createOnboardedStore, logNights } from '../../../../test/createTestStore';
import {
  advanceTimers,
  pressControl,
  renderApp,
  renderOnboardedApp,
} from '../../../../test/renderApp';
import { signInStore } from '../../../../test/state/account';

/** The next delivery is on 1 July, in 18 days. */
async function renderWithSupply(dayCount: number, fields: Partial<FakeSubscriptionService> = {}) {
  const store = await createOnboardedStore();
  await logNights(store, [2, 2, 2]);
  await store.actions.adjustRemaining(2 * dayCount);
  await signInStore(store);
  Object.assign(store.services.subscription, fields);
  return renderApp(store.services, '/bottle');
}

test('makes no request while signed out', async () => {
  const { services } = await renderOnboardedApp({}, '/bottle');
  await advanceTimers(1_000);

  expect(services.subscription.requestCount).toBe(0);
});

test('offers a skip for a delivery that is too early', async () => {
  await renderWithSupply(90);
  expect(screen.getByText('Too early')).toBeOnTheScreen();
  await pressControl('Skip this delivery');

  expect(screen.getByText('Monday 30 August')).toBeOnTheScreen();
  expect(screen.getByText('On track')).toBeOnTheScreen();
});

test('warns before a skip that leaves days without drops', async () => {
  const { services } = await renderWithSupply(48);
  await pressControl('Skip this delivery');

  expect(services.dialog.requests[0]?.message).toContain('You’d run out about 30 days before');
});

test('offers one reorder for a delivery that is too late', async () => {
  await renderWithSupply(5);
  expect(screen.getByText('Too late')).toBeOnTheScreen();
  await pressControl('Reorder now');

  expect(screen.getByText('You ordered an extra bottle on 13 June.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Reorder now' })).toBeNull();
});

test('names the days without drops of a delivery that is on track', async () => {
  await renderWithSupply(15);

  expect(screen.getByText('On track')).toBeOnTheScreen();
  expect(screen.getByText(/runs out about 3 days before it arrives/)).toBeOnTheScreen();
});

test('shows no match status while paused', async () => {
  await renderWithSupply(90, { status: 'paused' });

  expect(screen.getByText('Paused · no delivery due')).toBeOnTheScreen();
  expect(screen.queryByText('Too early')).toBeNull();
});

test('disables the offered action while offline', async () => {
  await renderWithSupply(90, { isOffline: true });

  expect(screen.getByRole('button', { name: 'Skip this delivery' })).toBeDisabled();
});

test('stops calling a delivery too late once an extra bottle is ordered', async () => {
  await renderWithSupply(5);
  await pressControl('Reorder now');

  expect(screen.getByText(/extra bottle should cover the gap/)).toBeOnTheScreen();
  expect(screen.queryByText('Too late')).toBeNull();
});
