import {
  parseSignInCode,
  selectAccountEmail,
  selectExpiredEmail,
  selectSubscription,
  UserError,
} from '..';
import { createTestStore } from '../../../test/createTestStore';
import { TEST_CODE, TEST_EMAIL, TEST_TOKEN } from '../../../test/fakes/FakeAuthService';
import { createSignedInStore } from '../../../test/state/account';
import {
  ApiError,
  createUnauthorizedError,
  createUnreachableError,
} from '../../services/api/ApiError';

it.each(['482913', '482 913', 'Your code is 482-913, for 10 minutes', '４８２９１３'])(
  'parses the code in %j',
  (text) => {
    expect(parseSignInCode(text)).toBe('482913');
  },
);

describe('requestSignInCode', () => {
  it('trims and lower-cases the address', async () => {
    const { actions, services } = await createTestStore();
    await actions.requestSignInCode(' Ada@Example.com ');

    expect(services.auth.requestedEmails).toEqual(['ada@example.com']);
  });

  it.each(['', 'ada', 'ada@example', 'a da@example.com'])('sends nothing for %j', async (text) => {
    const { actions, services } = await createTestStore();

    await expect(actions.requestSignInCode(text)).rejects.toThrow(UserError);
    expect(services.auth.requestedEmails).toEqual([]);
  });

  it('resolves when rate-limited, so that an earlier code can be entered', async () => {
    const { actions, services } = await createTestStore();
    services.auth.error = new ApiError('rate_limited', 'Too many requests.', 45);

    expect(await actions.requestSignInCode(TEST_EMAIL)).toEqual({
      email: TEST_EMAIL,
      isSent: false,
      resendAt: services.clock.getNow().getTime() + 45_000,
    });
  });
});

describe('signIn', () => {
  it('lasts through a restart', async () => {
    const restarted = await createTestStore((await createSignedInStore()).services);

    expect(restarted.select(selectAccountEmail)).toBe(TEST_EMAIL);
  });

  it('keeps the token in the token store alone', async () => {
    const { services } = await createSignedInStore();

    expect(services.tokenStore.token).toBe(TEST_TOKEN);
    expect([...services.storage.entries.values()].join()).not.toContain(TEST_TOKEN);
  });

  it('discards the token when the account cannot be saved', async () => {
    const { actions, services, select } = await createTestStore();
    services.storage.shouldFailWrites = true;

    await expect(actions.signIn(TEST_EMAIL, TEST_CODE)).rejects.toThrow(UserError);
    expect(select(selectAccountEmail)).toBeNull();
    expect(services.tokenStore.token).toBeNull();
  });
});

it.each(['signOut', 'deleteAccount', 'deleteAllData'] as const)(
  '%s clears the token, the address and the cached delivery',
  async (actionName) => {
    const { actions, services, select } = await createSignedInStore();
    await actions[actionName]();

    expect(services.tokenStore.token).toBeNull();
    expect([...services.storage.entries.values()].join()).not.toContain(TEST_EMAIL);
    expect(select(selectSubscription)).toBeNull();
  },
);

it.each(['signOut', 'deleteAllData'] as const)('%s revokes the token', async (actionName) => {
  const { actions, services } = await createSignedInStore();
  await actions[actionName]();

  expect(services.auth.revokedTokens).toEqual([TEST_TOKEN]);
});

it.each(['signOut', 'deleteAllData'] as const)(
  '%s cancels a sign-in whose response is still to come',
  async (actionName) => {
    const { actions, services, select } = await createTestStore();
    jest.spyOn(services.auth, 'verifyCode').mockImplementation(async () => {
      await actions[actionName]();
      return { token: TEST_TOKEN, userId: 'test-user' };
    });

    await expect(actions.signIn(TEST_EMAIL, TEST_CODE)).rejects.toThrow(UserError);
    expect(select(selectAccountEmail)).toBeNull();
    expect(services.tokenStore.token).toBeNull();
    expect(services.auth.revokedTokens).toEqual([TEST_TOKEN]);
  },
);

it('signs out while offline', async () => {
  const { actions, services, select } = await createSignedInStore();
  services.auth.error = createUnreachableError();
  await actions.signOut();

  expect(select(selectAccountEmail)).toBeNull();
  expect(services.tokenStore.token).toBeNull();
});

describe('deleteAccount', () => {
  it('stays signed in when the server is unreachable', async () => {
    const { actions, services, select } = await createSignedInStore();
    services.auth.error = createUnreachableError();

    await expect(actions.deleteAccount()).rejects.toThrow(UserError);
    expect(select(selectAccountEmail)).toBe(TEST_EMAIL);
  });

  it('ends the session on a 401', async () => {
    const { actions, services, select } = await createSignedInStore();
    services.auth.error = createUnauthorizedError();

    await expect(actions.deleteAccount()).rejects.toThrow('Please sign in again.');
    expect(select(selectExpiredEmail)).toBe(TEST_EMAIL);
  });
});
