import { screen } from '@testing-library/react-native';

import type { FakeSubscriptionService } from '../../../dev/FakeSubscriptionService';
import { TEST_EMAIL } from '../../../test/fakes/FakeAuthService';
import { advanceTimers, pressControl, renderApp } from '../../../test/renderApp';
import { createSignedInStore } from '../../../test/state/account';
import { createUnauthorizedError } from '../../services/api/ApiError';

const ACTION_NAME = /^(Skip|Pause|Resume|Reorder|Cancel) /;
const RECOVERY_DELAY_MS = 5_000;

async function renderSubscription(fields: Partial<FakeSubscriptionService> = {}) {
  const { services } = await createSignedInStore();
  Object.assign(services.subscription, fields);
  await renderApp(services, '/bottle');
  await pressControl(/^Subscription,/);
  return services;
}

function listActionButtons() {
  return screen.queryAllByLabelText(ACTION_NAME);
}

async function renderAfterTimeout(actionName: RegExp) {
  const services = await renderSubscription();
  services.subscription.shouldDropResponses = true;
  await pressControl(actionName);
  services.subscription.shouldDropResponses = false;
  await advanceTimers(RECOVERY_DELAY_MS);
  return services;
}

test.each([
  ['active', ['Skip', 'Reorder', 'Pause', 'Cancel']],
  ['paused', ['Resume', 'Reorder', 'Cancel']],
  ['cancelled', ['Reorder']],
] as const)('offers only the actions that apply when %s', async (status, expectedNames) => {
  await renderSubscription({ status });

  const names = listActionButtons().map(({ props }) => props.accessibilityLabel.split(' ')[0]);
  expect(names).toEqual(expectedNames);
});

test('states the result of a skip before sending it', async () => {
  const { dialog } = await renderSubscription();
  await pressControl(/^Skip/);

  expect(dialog.requests[0]?.message).toBe(
    'Nothing will come on Thursday 1 July. Your next delivery will be on Monday 30 August.',
  );
});

test('sends nothing when the confirmation is declined', async () => {
  const { dialog, subscription } = await renderSubscription();
  dialog.answer = false;
  await pressControl(/^Cancel/);

  expect(subscription.appliedActions).toEqual([]);
});

test('shows the message of a refusal', async () => {
  await renderSubscription();
  await pressControl(/^Reorder/);
  await pressControl(/^Reorder/);

  expect(screen.getByText(/already ordered an extra bottle/)).toBeOnTheScreen();
});

test('opens the web account to change timing or quantity', async () => {
  const { links } = await renderSubscription();
  await pressControl(/^Change timing or quantity/);

  expect(links.openedUrls).toEqual(['https://shop.example/account']);
});

test('offers another address when the account has no subscription', async () => {
  await renderSubscription({ status: null });
  await pressControl('Use another address');

  expect(screen.getByLabelText('Email address')).toHaveDisplayValue('');
});

test('asks for a new sign-in with the same address after a 401', async () => {
  const { subscription } = await renderSubscription();
  subscription.refusal = createUnauthorizedError();
  await pressControl(/^Pause/);
  await pressControl('Sign in');

  expect(screen.getByLabelText('Email address')).toHaveDisplayValue(TEST_EMAIL);
});

describe('offline', () => {
  test('shows the cached state and disables the actions', async () => {
    await renderSubscription({ isOffline: true });

    expect(screen.getByText('Offline')).toBeOnTheScreen();
    expect(screen.getByText('Active')).toBeOnTheScreen();
    expect(screen.getByText('Thursday 1 July')).toBeOnTheScreen();
    expect(listActionButtons()).toHaveLength(4);
    for (const button of listActionButtons()) expect(button).toBeDisabled();
  });

  test('recovers by itself', async () => {
    const { subscription } = await renderSubscription({ isOffline: true });
    subscription.isOffline = false;
    await advanceTimers(RECOVERY_DELAY_MS);

    expect(screen.queryByText('Offline')).toBeNull();
    expect(screen.getByRole('button', { name: /^Skip/ })).toBeEnabled();
  });
});

describe('after a timeout of an action that the server applied', () => {
  test('a retried reorder is applied once', async () => {
    const { subscription } = await renderAfterTimeout(/^Reorder/);
    await pressControl('Try again');

    expect(screen.getByText('Extra bottle ordered')).toBeOnTheScreen();
    expect(subscription.appliedActions).toEqual(['reorder']);
  });

  test('a retried skip is applied once, also after a restart', async () => {
    const services = await renderAfterTimeout(/^Skip/);
    await renderApp(services, '/subscription');
    await pressControl(/^Skip/);

    expect(screen.getByText(/^Your last skip went through/)).toBeOnTheScreen();
    expect(services.subscription.appliedActions).toEqual(['skip']);
  });

  test('a second skip is applied once the user knows of the first', async () => {
    const { subscription } = await renderAfterTimeout(/^Skip/);
    await pressControl('Got it');
    await pressControl(/^Skip/);

    expect(subscription.appliedActions).toEqual(['skip', 'skip']);
  });
});
