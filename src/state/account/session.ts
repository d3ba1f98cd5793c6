import { type AccountState, INITIAL_ACCOUNT_STATE } from './accountState';
import { hasErrorCode, throwRequestError } from './RequestError';
import type { Services } from '../../services/types';
import type { ActionContext } from '../store/actionContext';
import { reportEffectError } from '../store/startEffectTask';
import type { Transaction } from '../store/Transaction';

/** One signed-in session. Its methods change nothing once that session has ended. */
export interface SessionScope {
  isActive(): boolean;
  updateAccount(fields: Partial<AccountState>): void;
  transact<T>(edit: (transaction: Transaction) => T): Promise<T | null>;
  /** Rejects with a `RequestError`. A 401 also ends the session. */
  awaitResponse<T>(request: Promise<T>): Promise<T>;
}

/** Discards the response to every request in progress, a sign-in included. */
export function resetAccountState({ state }: ActionContext): void {
  state.setState(({ account }) => ({
    account: { ...INITIAL_ACCOUNT_STATE, sessionNumber: account.sessionNumber + 1 },
  }));
}

/** Revocation needs the network, which a sign-out or a delete-all must not wait for. */
export function revokeToken({ auth }: Services, token: string): void {
  auth.signOut(token).catch(() => undefined);
}

export async function endSession(context: ActionContext): Promise<void> {
  const { tokenStore } = context.services;
  resetAccountState(context);
  const token = await tokenStore.getToken().catch(() => null);
  if (token) revokeToken(context.services, token);
  await tokenStore.clearToken();
}

/** An `accountEmail` that is kept marks the session as expired, and prefills the next sign-in. */
export function clearAccount(transaction: Transaction, accountEmail: string | null = null): void {
  transaction.updateDevice({
    signedIn: false,
    accountUserId: null,
    accountEmail,
    deliveryCache: null,
    pendingSubscriptionActions: [],
    reorderedAt: null,
  });
}

export function createSessionScope({ services, state, transact }: ActionContext): SessionScope {
  const { sessionNumber } = state.getState().account;

  async function expireSession(): Promise<void> {
    await services.tokenStore.clearToken().catch(reportEffectError);
    await scope.transact((transaction) =>
      clearAccount(transaction, transaction.state.device.accountEmail),
    );
  }

  const scope: SessionScope = {
    isActive() {
      const { account, device } = state.getState();
      return device.signedIn && account.sessionNumber === sessionNumber;
    },

    updateAccount(fields) {
      if (!scope.isActive()) return;
      state.setState(({ account }) => ({ account: { ...account, ...fields } }));
    },

    transact: (edit) => transact((transaction) => (scope.isActive() ? edit(transaction) : null)),

    async awaitResponse(request) {
      try {
        return await request.catch(throwRequestError);
      } catch (error) {
        if (hasErrorCode(error, 'unauthorized') && scope.isActive()) await expireSession();
        throw error;
      }
    },
  };
  return scope;
}
