import { hasErrorCode, throwRequestError } from './RequestError';
import {
  clearAccount,
  createSessionScope,
  endSession,
  resetAccountState,
  revokeToken,
} from './session';
import type { Session } from '../../services/api/types';
import { UserError } from '../errors';
import { assertInput } from '../inputRules';
import type { ActionContext } from '../store/actionContext';
import { reportEffectError } from '../store/startEffectTask';

export const SIGN_IN_CODE_LENGTH = 6;

// The server has the exact rule. This one only saves a request for an obvious mistake.
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

export interface CodeRequest {
  /** The address, trimmed and lower-cased. */
  email: string;
  /** False when the request was rate-limited. An earlier code can still be valid. */
  isSent: boolean;
  /** When another code can be requested, in epoch milliseconds. */
  resendAt: number;
}

export interface SignInActions {
  requestSignInCode(email: string): Promise<CodeRequest>;
  signIn(email: string, code: string): Promise<void>;
  /** Works offline. The token is revoked on the server if that can be reached. */
  signOut(): Promise<void>;
  /** Deletes the account on the server, then signs out. Deliveries are not cancelled. */
  deleteAccount(): Promise<void>;
}

/** Extracts the code from typed or pasted `text`. */
export function parseSignInCode(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}

export function createSignInActions(context: ActionContext): SignInActions {
  const { services, state, transact } = context;

  function createCodeRequest(email: string, isSent: boolean, delaySeconds = 0): CodeRequest {
    return { email, isSent, resendAt: services.clock.getNow().getTime() + delaySeconds * 1000 };
  }

  async function storeSession({ token, userId }: Session, email: string): Promise<void> {
    resetAccountState(context);
    await services.tokenStore.setToken(token);
    await transact((transaction) => {
      clearAccount(transaction);
      transaction.updateDevice({ signedIn: true, accountUserId: userId, accountEmail: email });
    });
  }

  return {
    async requestSignInCode(text) {
      const email = text.trim().toLowerCase();
      assertInput(EMAIL_PATTERN.test(email), 'Enter an email address, such as you@example.com.');
      try {
        const response = await services.auth.requestCode(email).catch(throwRequestError);
        return createCodeRequest(email, true, response.resendAfterSeconds);
      } catch (error) {
        if (!hasErrorCode(error, 'rate_limited')) throw error;
        return createCodeRequest(email, false, error.retryAfterSeconds);
      }
    },

    async signIn(email, code) {
      assertInput(code.length === SIGN_IN_CODE_LENGTH, 'Enter all six digits from your email.');
      const { sessionNumber } = state.getState().account;
      const session = await services.auth.verifyCode(email, code).catch(throwRequestError);
      if (state.getState().account.sessionNumber !== sessionNumber) {
        revokeToken(services, session.token);
        throw new UserError('That sign-in was cancelled. Ask for a new code.');
      }
      try {
        await storeSession(session, email);
      } catch (cause) {
        await endSession(context).catch(reportEffectError);
        throw new UserError('Your phone couldn’t save the sign-in. Ask for a new code.', { cause });
      }
    },

    async signOut() {
      await transact(clearAccount);
      await endSession(context).catch(reportEffectError);
    },

    async deleteAccount() {
      const session = createSessionScope(context);
      assertInput(session.isActive(), 'Sign in again to delete your account.');
      await session.awaitResponse(services.auth.deleteAccount());
      if (!session.isActive()) return;
      await transact(clearAccount);
      await services.tokenStore.clearToken().catch(reportEffectError);
    },
  };
}
