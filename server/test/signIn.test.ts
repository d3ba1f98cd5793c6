import { describe, expect, it } from 'vitest';

import { HOUR_MS, MINUTE_MS } from '../src/time';
import { EMAIL, getErrorCode, OTHER_EMAIL } from './support/client';
import { startServerWithSubscriber, startTestServer } from './support/testServer';

async function startServerWithCode() {
  const server = await startTestServer();
  const response = await server.requestCode();
  return { server, response, code: server.mailbox.getLatestCode() };
}

describe('POST /auth/request-code', () => {
  it('sends a six-digit code over SMTP', async () => {
    const { server } = await startServerWithCode();
    expect(server.mailbox.onMail).toHaveBeenCalledExactlyOnceWith({
      to: EMAIL,
      subject: 'Your Tawny sign-in code',
      text: expect.stringMatching(/^Your Tawny sign-in code is \d{6}\n.*10 minutes/s),
    });
  });

  it('returns the code lifetime and the resend delay', async () => {
    const { response } = await startServerWithCode();
    expect(response.body).toEqual({ expiresInSeconds: 600, resendAfterSeconds: 60 });
  });

  it.each([
    ['  Ada@Example.COM\n', EMAIL],
    ['\u00a0ada@example.com\t', EMAIL],
    ["o'brien+tan@mail.example.org", "o'brien+tan@mail.example.org"],
  ])('delivers %j to %s', async (email, expectedRecipient) => {
    const server = await startTestServer();
    await server.requestCode(email);
    expect(server.mailbox.onMail.mock.lastCall?.[0].to).toBe(expectedRecipient);
  });

  it.each([
    '',
    'ada',
    'ada@example',
    'ada@example.com, bea@example.com',
    'ada@example.com\r\nBcc: bea@example.com',
    `${'a'.repeat(250)}@example.com`,
  ])('rejects the address %j', async (email) => {
    const server = await startTestServer();
    const { body } = await server.requestCode(email);
    expect(body.error).toEqual({
      code: 'invalid_request',
      message: 'Enter a valid email address.',
    });
    expect(server.mailbox.onMail).not.toHaveBeenCalled();
  });

  it('invalidates the previous code', async () => {
    const { server, code } = await startServerWithCode();
    while (server.mailbox.getLatestCode() === code) {
      server.advanceClock(MINUTE_MS);
      expect((await server.requestCode()).status).toBe(200);
    }
    expect(getErrorCode(await server.verifyCode(code))).toBe('code_incorrect');
    expect((await server.verifyCode()).status).toBe(200);
  });
});

describe('an SMTP failure', () => {
  it('is reported when the SMTP server is down', async () => {
    const server = await startTestServer();
    await server.mailbox.close();
    expect(getErrorCode(await server.requestCode())).toBe('mail_unavailable');
  });

  it('does not count against the address limits', async () => {
    const server = await startTestServer();
    for (let index = 0; index < 6; index += 1) {
      server.mailbox.onMail.mockRejectedValueOnce(new Error('rejected'));
      expect(getErrorCode(await server.requestCode())).toBe('mail_unavailable');
    }
    expect((await server.requestCode()).status).toBe(200);
  });

  it('leaves the previous code valid', async () => {
    const { server, code } = await startServerWithCode();
    server.advanceClock(MINUTE_MS);
    server.mailbox.onMail.mockRejectedValueOnce(new Error('rejected'));
    await server.requestCode();
    expect((await server.verifyCode(code)).status).toBe(200);
  });
});

describe('POST /auth/verify', () => {
  it('returns a 256-bit token', async () => {
    const { server } = await startServerWithCode();
    const { body } = await server.verifyCode();
    expect(Buffer.from(body.token, 'base64url')).toHaveLength(32);
  });

  it('returns the same userId for any spelling of the address', async () => {
    const { server } = await startServerWithCode();
    const firstResponse = await server.verifyCode();
    server.advanceClock(MINUTE_MS);
    await server.requestCode('ADA@example.com');
    const secondResponse = await server.verifyCode(undefined, ' Ada@Example.com ');
    expect(secondResponse.status).toBe(200);
    expect(secondResponse.body.userId).toBe(firstResponse.body.userId);
  });

  it.each([' $1$2\n', '$1 $2', '$1-$2'])('accepts a code in the format %j', async (format) => {
    const { server, code } = await startServerWithCode();
    expect((await server.verifyCode(code.replace(/(...)(...)/, format))).status).toBe(200);
  });

  it('does not count a malformed code as an attempt', async () => {
    const { server } = await startServerWithCode();
    for (const code of ['', '12345', '1234567', 'abcdef', '12.456']) {
      expect((await server.verifyCode(code)).body.error).toEqual({
        code: 'invalid_request',
        message: 'Enter the six-digit code from your email.',
      });
    }
    expect((await server.verifyCode()).status).toBe(200);
  });

  it.each([
    [10 * MINUTE_MS - 1, undefined],
    [10 * MINUTE_MS, 'code_expired'],
  ])('after %i ms gives the error code %s', async (elapsedMs, expectedCode) => {
    const { server } = await startServerWithCode();
    server.advanceClock(elapsedMs);
    expect(getErrorCode(await server.verifyCode())).toBe(expectedCode);
  });

  it('rejects a code that was sent to another address', async () => {
    const { server, code } = await startServerWithCode();
    expect(getErrorCode(await server.verifyCode(code, OTHER_EMAIL))).toBe('code_expired');
  });

  it('accepts the correct code at the fifth attempt', async () => {
    const { server } = await startServerWithCode();
    await server.verifyIncorrectCodes(4);
    expect((await server.verifyCode()).status).toBe(200);
  });

  it('rejects the correct code after five failures', async () => {
    const { server } = await startServerWithCode();
    await server.verifyIncorrectCodes(5);
    expect((await server.verifyCode()).body.error).toEqual({
      code: 'code_locked',
      message: 'Too many wrong tries. Ask for a new code.',
    });
  });

  it('accepts a code once among concurrent verifications', async () => {
    const { server } = await startServerWithCode();
    const responses = await Promise.all(Array.from({ length: 20 }, () => server.verifyCode()));
    expect(responses.filter((response) => response.ok)).toHaveLength(1);
  });

  it('counts concurrent failures atomically', async () => {
    const { server } = await startServerWithCode();
    const errorCodes = (await server.verifyIncorrectCodes(20)).map(getErrorCode).sort();
    expect(errorCodes).toEqual([
      ...Array(4).fill('code_incorrect'),
      ...Array(16).fill('code_locked'),
    ]);
  });
});

it('responds identically for a known and an unknown address', async () => {
  const { server } = await startServerWithSubscriber();
  server.advanceClock(HOUR_MS);

  async function collectResponses(email: string) {
    const responses = [
      await server.verifyCode('123456', email),
      await server.requestCode(email),
      await server.requestCode(email),
      ...(await server.verifyIncorrectCodes(4, email)),
      ...(await server.verifyIncorrectCodes(1, email)),
    ];
    return responses.map(({ status, body }) => ({ status, body }));
  }
  expect(await collectResponses(OTHER_EMAIL)).toEqual(await collectResponses(EMAIL));
});

it('stores no token, code or unverified address in plain text', async () => {
  const { server, token } = await startServerWithSubscriber();
  await server.requestCode(OTHER_EMAIL);
  const databaseBytes = server.context.database.$client.serialize();
  const values = [EMAIL, token, server.mailbox.getLatestCode(), OTHER_EMAIL];
  expect(values.filter((value) => databaseBytes.includes(value))).toEqual([EMAIL]);
});
