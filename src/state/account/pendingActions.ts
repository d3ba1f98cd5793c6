import { countDaysBetween, type LocalDate } from '../../engine';
import type { Subscription } from '../../services/api/types';
import type { IdGenerator } from '../../services/idGenerator';
import type { SubscriptionAction } from '../records/deviceState';
import { createSelector } from '../selectors/createSelector';
import { selectNightDate } from '../selectors/profile';
import type { Transaction } from '../store/Transaction';

/** After this many days, the same action is a new request instead of a retry. */
const RETRY_WINDOW_DAYS = 3;

const RESULT_STATUSES: Partial<Record<SubscriptionAction, Subscription['status']>> = {
  skip: 'active',
  pause: 'paused',
  resume: 'active',
  cancel: 'cancelled',
};

/** The actions that were sent and whose outcome is unknown. */
export const selectPendingActions = createSelector(
  [(state) => state.device.pendingSubscriptionActions, selectNightDate],
  (pendingActions, nightDate) =>
    pendingActions.filter(({ date }) => countDaysBetween(date, nightDate) <= RETRY_WINDOW_DAYS),
);

export function removePendingAction(transaction: Transaction, action: SubscriptionAction): void {
  transaction.updateDevice({
    pendingSubscriptionActions: selectPendingActions(transaction.state).filter(
      (pending) => pending.action !== action,
    ),
  });
}

/** Returns the idempotency key to send: that of the pending `action`, or else a new one. */
export function addPendingAction(
  transaction: Transaction,
  action: SubscriptionAction,
  idGenerator: IdGenerator,
): string {
  const idempotencyKey =
    selectPendingActions(transaction.state).find((pending) => pending.action === action)
      ?.idempotencyKey ?? idGenerator.createId();
  removePendingAction(transaction, action);
  transaction.updateDevice({
    pendingSubscriptionActions: [
      ...selectPendingActions(transaction.state),
      { action, idempotencyKey, date: transaction.state.nightDate },
    ],
  });
  return idempotencyKey;
}

export function isSameSchedule(left: Subscription | null, right: Subscription | null): boolean {
  return (
    left?.subscriptionId === right?.subscriptionId &&
    left?.status === right?.status &&
    left?.nextDelivery === right?.nextDelivery
  );
}

function isSkipped(previous: Subscription | null, next: Subscription, today: LocalDate): boolean {
  // A date that has been reached moves forward without a skip.
  if (!previous?.nextDelivery || previous.nextDelivery <= today) return false;
  return next.nextDelivery !== null && next.nextDelivery > previous.nextDelivery;
}

/**
 * Caches `subscription`. A changed schedule settles every pending action except a reorder, which
 * leaves no trace in it. Returns the pending action that explains the change.
 */
export function cacheSubscription(
  transaction: Transaction,
  subscription: Subscription | null,
): SubscriptionAction | null {
  const { device, nightDate } = transaction.state;
  const pendingActions = selectPendingActions(transaction.state);
  transaction.updateDevice({
    deliveryCache: subscription && { ...subscription, fetchedAt: transaction.now },
  });
  if (isSameSchedule(device.deliveryCache, subscription)) return null;

  transaction.updateDevice({
    pendingSubscriptionActions: pendingActions.filter(({ action }) => action === 'reorder'),
  });
  if (!subscription) return null;
  const appliedAction = pendingActions.find(
    ({ action }) =>
      RESULT_STATUSES[action] === subscription.status &&
      (action !== 'skip' || isSkipped(device.deliveryCache, subscription, nightDate)),
  );
  return appliedAction?.action ?? null;
}
