import { selectCanChangeSubscription, selectSubscription } from './accountSelectors';
import type { Connection } from './accountState';
import {
  addPendingAction,
  cacheSubscription,
  isSameSchedule,
  removePendingAction,
} from './pendingActions';
import { hasErrorCode, isNetworkError, RequestError } from './RequestError';
import { createSessionScope, type SessionScope } from './session';
import type { Subscription } from '../../services/api/types';
import { assertInput } from '../inputRules';
import type { SubscriptionAction } from '../records/deviceState';
import type { ActionContext } from '../store/actionContext';
import { reportEffectError } from '../store/startEffectTask';

export interface SubscriptionActions {
  /** Does nothing when signed out. It never rejects: `selectConnection` reports a failure. */
  refreshSubscription(): Promise<void>;
  /** `expected` is the subscription that the user confirmed `action` for. */
  changeSubscription(action: SubscriptionAction, expected: Subscription): Promise<Subscription>;
  /** Records that the user knows `action` was applied. */
  acknowledgeRecoveredAction(action: SubscriptionAction): Promise<void>;
}

function getFailedConnection(error: unknown): Connection {
  return isNetworkError(error) ? 'offline' : 'failed';
}

/** Whether `error` proves that the server did not apply the action. */
function isRefusal(error: unknown): boolean {
  return (
    error instanceof RequestError &&
    !hasErrorCode(error, 'timeout', 'unreachable', 'internal_error')
  );
}

export function createSubscriptionActions(context: ActionContext): SubscriptionActions {
  const { services, state } = context;
  let latestRequestNumber = 0;

  async function refreshSubscription(): Promise<void> {
    const session = createSessionScope(context);
    // A read that overlaps an action could return the state before it.
    if (!session.isActive() || state.getState().account.runningAction) return;
    const requestNumber = ++latestRequestNumber;
    try {
      const subscription = await session.awaitResponse(services.subscription.getSubscription());
      if (requestNumber !== latestRequestNumber) return;
      await session.transact((transaction) => cacheSubscription(transaction, subscription));
      session.updateAccount({ connection: 'online' });
    } catch (error) {
      reportEffectError(error);
      if (requestNumber !== latestRequestNumber) return;
      session.updateAccount({ connection: getFailedConnection(error) });
    }
  }

  async function sendAction(
    session: SessionScope,
    action: SubscriptionAction,
  ): Promise<Subscription> {
    // The key is stored first, so that it survives the app being closed during the request.
    const idempotencyKey = await session.transact((transaction) =>
      addPendingAction(transaction, action, services.idGenerator),
    );
    assertInput(idempotencyKey, 'Please sign in again.');
    try {
      const subscription = await session.awaitResponse(
        services.subscription[action](idempotencyKey),
      );
      await session.transact((transaction) => {
        cacheSubscription(transaction, subscription);
        removePendingAction(transaction, action);
        if (action === 'reorder') transaction.updateDevice({ reorderedAt: transaction.now });
      });
      return subscription;
    } catch (error) {
      if (isRefusal(error)) {
        await session.transact((transaction) => removePendingAction(transaction, action));
      } else {
        session.updateAccount({ connection: getFailedConnection(error) });
      }
      throw error;
    }
  }

  return {
    refreshSubscription,

    async changeSubscription(action, expected) {
      assertInput(
        selectCanChangeSubscription(state.getState()),
        'Deliveries can’t be changed just now. Try again in a moment.',
      );
      assertInput(
        isSameSchedule(selectSubscription(state.getState()), expected),
        'Your deliveries have just changed. Take another look first.',
      );
      const session = createSessionScope(context);
      latestRequestNumber++;
      session.updateAccount({ runningAction: action });
      try {
        return await sendAction(session, action).finally(() =>
          session.updateAccount({ runningAction: null }),
        );
      } catch (error) {
        // The usual cause of a refusal is a change made elsewhere.
        if (isRefusal(error)) void refreshSubscription();
        throw error;
      }
    },

    acknowledgeRecoveredAction: (action) =>
      context.transact((transaction) => removePendingAction(transaction, action)),
  };
}
