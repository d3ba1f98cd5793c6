import { fireEvent, screen } from '@testing-library/react-native';

import { createTestServices } from '../../../test/createTestServices';
import { TEST_CODE, TEST_EMAIL, TEST_TOKEN } from '../../../test/fakes/FakeAuthService';
import {
  advanceTimers,
  pressControl,
  renderApp,
  renderOnboardedApp,
} from '../../../test/renderApp';
import { ApiError, createTimeoutError, createUnreachableError } from '../../services/api/ApiError';
import { selectAccountEmail } from '../../state';

async function renderSignIn() {
  const app = await renderOnboardedApp({}, '/bottle');
  await pressControl(/^Sign in for deliveries/);
  return app;
}

async function submitEmail(email = TEST_EMAIL) {
  fireEvent.changeText(screen.getByLabelText('Email address'), email);
  await pressControl('Email me a code');
}

async function renderCodeStep() {
  const app = await renderSignIn();
  await submitEmail();
  return app;
}

async function enterCode(text: string) {
  fireEvent.changeText(screen.getByLabelText('Six-digit code'), text);
  await advanceTimers(0);
}

test('returns to Bottle with the next delivery after a pasted code', async () => {
  await renderCodeStep();
  await enterCode('482 913');

  expect(await screen.findByText('Thursday 1 July')).toBeOnTheScreen();
});

test('returns to onboarding when there is no profile yet', async () => {
  await renderApp(createTestServices(), '/onboarding/capacity');
  await pressControl(/^Sign in for deliveries/);
  await submitEmail();
  await enterCode(TEST_CODE);

  expect(screen.getByLabelText('Bottle size')).toBeOnTheScreen();
  expect(screen.getByText('Signed in')).toBeOnTheScreen();
});

test('does not close another screen when the response arrives after Back', async () => {
  const { services } = await renderCodeStep();
  const session = { token: TEST_TOKEN, userId: 'test-user' };
  services.auth.verifyCode = () => new Promise((resolve) => setTimeout(resolve, 5_000, session));
  await enterCode(TEST_CODE);
  await pressControl('Back');
  await pressControl('New bottle');
  await advanceTimers(5_000);

  expect(screen.getByRole('button', { name: 'Start this bottle' })).toBeOnTheScreen();
});

describe('the address', () => {
  test('is checked before a request', async () => {
    await renderSignIn();
    await submitEmail('ada@example');

    expect(screen.getByText(/^Enter an email address/)).toBeOnTheScreen();
  });

  test('can be sent again when the server was unreachable', async () => {
    const { services } = await renderSignIn();
    services.auth.error = createUnreachableError();
    await submitEmail();
    services.auth.error = null;
    await pressControl('Try again');

    expect(services.auth.requestedEmails).toEqual([TEST_EMAIL]);
  });

  test('can be corrected from the code step', async () => {
    await renderCodeStep();
    await pressControl('Use another address');

    expect(screen.getByLabelText('Email address')).toHaveDisplayValue(TEST_EMAIL);
  });
});

describe('the code', () => {
  test('is reported when wrong', async () => {
    await renderCodeStep();
    await enterCode('000000');

    expect(screen.getByText(/^That code isn’t right/)).toBeOnTheScreen();
  });

  test('replaces a wrong one that it is pasted after', async () => {
    const app = await renderCodeStep();
    await enterCode('000000');
    await enterCode(`000000${TEST_CODE}`);

    expect(app.select(selectAccountEmail)).toBe(TEST_EMAIL);
  });

  test('is kept for a retry after a timeout', async () => {
    const app = await renderCodeStep();
    app.services.auth.error = createTimeoutError();
    await enterCode(TEST_CODE);
    app.services.auth.error = null;
    await pressControl('Try again');

    expect(app.select(selectAccountEmail)).toBe(TEST_EMAIL);
  });

  test('can be resent when the countdown ends', async () => {
    const { services } = await renderCodeStep();
    expect(screen.getByText('You can resend in 60 seconds')).toBeOnTheScreen();
    services.clock.advanceMilliseconds(60_000);
    await advanceTimers(1_000);
    await pressControl('Send a new code');

    expect(services.auth.requestedEmails).toEqual([TEST_EMAIL, TEST_EMAIL]);
  });

  test.each(['code_expired', 'code_locked'] as const)(
    'cannot be resubmitted after %s',
    async (errorCode) => {
      const { services } = await renderCodeStep();
      services.auth.error = new ApiError(errorCode, 'Ask for a new code.');
      await enterCode(TEST_CODE);

      expect(screen.getByText('Ask for a new code.')).toBeOnTheScreen();
      expect(screen.queryByRole('button', { name: 'Sign in' })).toBeNull();
    },
  );
});
