import { createApiServices } from './createApiServices';
import { FakeTokenStore } from '../../../test/fakes/FakeTokenStore';

const API_URL = 'https://api.example';
const SUBSCRIPTION = {
  subscriptionId: 'sub-1',
  status: 'active',
  nextDelivery: '2027-07-01',
  intervalDays: 60,
};

const fetchMock = jest.fn<Promise<Response>, [Request]>();
Object.assign(globalThis, { fetch: fetchMock });
const tokenStore = new FakeTokenStore();
const { auth, subscription } = createApiServices(
  { apiUrl: API_URL, webAccountUrl: 'https://shop.example' },
  tokenStore,
);

function stubResponse(status: number, body?: string | object) {
  const text = typeof body === 'object' ? JSON.stringify(body) : body;
  fetchMock.mockResolvedValue(new Response(text, { status }));
}

async function readRequest() {
  const request = fetchMock.mock.calls[0]?.[0];
  return {
    endpoint: `${request?.method} ${request?.url.replace(API_URL, '')}`,
    authorization: request?.headers.get('Authorization'),
    idempotencyKey: request?.headers.get('Idempotency-Key'),
    body: await request?.text(),
  };
}

beforeEach(() => {
  fetchMock.mockReset();
  tokenStore.token = 'stored-token';
});

afterEach(() => jest.useRealTimers());

describe('requests', () => {
  it('asks for a code without a token', async () => {
    stubResponse(200, { expiresInSeconds: 600, resendAfterSeconds: 60 });
    await auth.requestCode('ada@example.com');

    expect(await readRequest()).toMatchObject({
      endpoint: 'POST /auth/request-code',
      authorization: null,
      body: '{"email":"ada@example.com"}',
    });
  });

  it('exchanges a code for a session', async () => {
    const session = { token: 'new-token', userId: 'user-1' };
    stubResponse(200, session);

    expect(await auth.verifyCode('ada@example.com', '012345')).toEqual(session);
    expect((await readRequest()).body).toBe('{"email":"ada@example.com","code":"012345"}');
  });

  it('revokes the token that it is given', async () => {
    stubResponse(204);
    await auth.signOut('old-token');

    expect(await readRequest()).toMatchObject({
      endpoint: 'POST /auth/signout',
      authorization: 'Bearer old-token',
    });
  });

  it('deletes the account with the stored token', async () => {
    stubResponse(204);
    await auth.deleteAccount();

    expect(await readRequest()).toMatchObject({
      endpoint: 'DELETE /account',
      authorization: 'Bearer stored-token',
    });
  });

  it.each(['skip', 'pause', 'resume', 'reorder', 'cancel'] as const)(
    'sends %s with its idempotency key',
    async (action) => {
      stubResponse(200, SUBSCRIPTION);

      expect(await subscription[action]('key-1')).toEqual(SUBSCRIPTION);
      expect(await readRequest()).toMatchObject({
        endpoint: `POST /subscription/${action}`,
        authorization: 'Bearer stored-token',
        idempotencyKey: 'key-1',
      });
    },
  );

  it('sends nothing when the token is missing', async () => {
    tokenStore.token = null;

    await expect(subscription.getSubscription()).rejects.toMatchObject({ code: 'unauthorized' });
    expect(fetchMock).not.toHaveBeenCalled();
  });

  it('does not report a locked token store as an ended session', async () => {
    jest.spyOn(tokenStore, 'getToken').mockRejectedValueOnce(new Error('The keychain is locked.'));

    await expect(subscription.getSubscription()).rejects.toMatchObject({ code: 'unreachable' });
  });
});

describe('responses', () => {
  it('resolves to null for an account without a subscription', async () => {
    stubResponse(404, { error: { code: 'subscription_not_found', message: 'None.' } });

    expect(await subscription.getSubscription()).toBeNull();
  });

  it('rejects with the code, message and delay from the server', async () => {
    const error = { code: 'reorder_too_soon', message: 'Too soon.', retryAfterSeconds: 90 };
    stubResponse(409, { error });

    await expect(subscription.reorder('key-1')).rejects.toMatchObject(error);
  });

  it('reports any 401 as unauthorized', async () => {
    stubResponse(401, 'Unauthorized');

    await expect(subscription.getSubscription()).rejects.toMatchObject({ code: 'unauthorized' });
  });

  it.each([
    [200, '<html>Hotel Wi-Fi</html>'],
    [200, ''],
    [200, { ...SUBSCRIPTION, nextDelivery: '2027-02-30' }],
    [404, '<html>Not Found</html>'],
    [502, { error: 'Bad Gateway' }],
    [503, 'null'],
  ])('reports status %i with the body %j as unreachable', async (status, body) => {
    stubResponse(status, body);

    await expect(subscription.getSubscription()).rejects.toMatchObject({ code: 'unreachable' });
  });

  it('reports a network failure as unreachable', async () => {
    fetchMock.mockRejectedValue(new Error('fetch failed'));

    await expect(auth.requestCode('ada@example.com')).rejects.toMatchObject({
      code: 'unreachable',
    });
  });

  it('times out after ten seconds', async () => {
    jest.useFakeTimers();
    fetchMock.mockImplementation(
      ({ signal }) =>
        new Promise((_, reject) =>
          signal.addEventListener('abort', () => reject(new Error('fetch failed'))),
        ),
    );
    const handleError = jest.fn();
    subscription.getSubscription().catch(handleError);

    await jest.advanceTimersByTimeAsync(9_999);
    expect(handleError).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(handleError).toHaveBeenCalledWith(expect.objectContaining({ code: 'timeout' }));
  });
});
