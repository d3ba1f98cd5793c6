import { eq } from 'drizzle-orm';

import { runTransaction, type Database } from '../database/connection';
import { signInCodes } from '../database/schema';
import { ApiError } from '../errors';
import { SECOND_MS, type Clock } from '../time';
import type { AccountService } from './accountService';
import { createAddressLimiter } from './addressLimiter';
import { CODE_LIFETIME_MS, createLimitError, MAX_ATTEMPTS_PER_CODE } from './limits';
import type { Mailer } from './mailer';
import type { CodeResponse, Credentials } from './schemas';
import { areSecretsEqual, computeHmac, generateCode } from './secrets';

/** No account is read until a code has matched, so no response reveals whether one exists. */
export interface SignInService {
  requestCode(email: string): Promise<CodeResponse>;
  verifyCode(email: string, code: string): Credentials;
}

interface SignInDependencies {
  database: Database;
  clock: Clock;
  mailer: Mailer;
  accounts: AccountService;
  authSecret: string;
}

export function createSignInService(dependencies: SignInDependencies): SignInService {
  const { database, clock, mailer, accounts, authSecret } = dependencies;
  const requestLimiter = createAddressLimiter(database, clock, 'request');
  const failureLimiter = createAddressLimiter(database, clock, 'failure');

  function getAddressLockError(emailHash: string): ApiError | undefined {
    const delaySeconds = failureLimiter.getDelaySeconds(emailHash);
    return delaySeconds > 0 ? createLimitError('code_locked', delaySeconds) : undefined;
  }

  function reserveRequest(emailHash: string): number {
    const lockError = getAddressLockError(emailHash);
    if (lockError) throw lockError;
    const delaySeconds = requestLimiter.getDelaySeconds(emailHash);
    if (delaySeconds > 0) throw createLimitError('rate_limited', delaySeconds);
    return requestLimiter.recordEvent(emailHash);
  }

  function replaceCode(emailHash: string, codeHash: string): void {
    const values = { codeHash, failureCount: 0, expiresAt: clock() + CODE_LIFETIME_MS };
    database
      .insert(signInCodes)
      .values({ emailHash, ...values })
      .onConflictDoUpdate({ target: signInCodes.emailHash, set: values })
      .run();
  }

  /** Returns its error: throwing would roll back the failure count with the transaction. */
  function consumeCode(email: string, code: string): Credentials | ApiError {
    const emailHash = computeHmac(authSecret, email);
    const lockError = getAddressLockError(emailHash);
    if (lockError) return lockError;

    const addressFilter = eq(signInCodes.emailHash, emailHash);
    const storedCode = database.select().from(signInCodes).where(addressFilter).get();
    if (!storedCode || storedCode.expiresAt <= clock()) return new ApiError('code_expired');
    if (storedCode.failureCount >= MAX_ATTEMPTS_PER_CODE) return new ApiError('code_locked');

    if (areSecretsEqual(computeHmac(authSecret, email, code), storedCode.codeHash)) {
      database.delete(signInCodes).where(addressFilter).run();
      return accounts.createSession(email);
    }

    const failureCount = storedCode.failureCount + 1;
    database.update(signInCodes).set({ failureCount }).where(addressFilter).run();
    failureLimiter.recordEvent(emailHash);
    return (
      getAddressLockError(emailHash) ??
      new ApiError(failureCount < MAX_ATTEMPTS_PER_CODE ? 'code_incorrect' : 'code_locked')
    );
  }

  return {
    async requestCode(email) {
      const emailHash = computeHmac(authSecret, email);
      // Reserving before the send stops concurrent requests from each sending a code.
      const eventId = runTransaction(database, () => reserveRequest(emailHash));
      const code = generateCode();
      try {
        await mailer.sendCode(email, code);
      } catch (error) {
        requestLimiter.deleteEvent(eventId);
        throw error;
      }
      // Storing after the send keeps the previous code valid when the send fails.
      replaceCode(emailHash, computeHmac(authSecret, email, code));
      return {
        expiresInSeconds: CODE_LIFETIME_MS / SECOND_MS,
        resendAfterSeconds: requestLimiter.getDelaySeconds(emailHash),
      };
    },

    verifyCode(email, code) {
      const result = runTransaction(database, () => consumeCode(email, code));
      if (result instanceof ApiError) throw result;
      return result;
    },
  };
}
