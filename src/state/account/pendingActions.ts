import { countDaysBetween, type LocalDate, toLocalDate } from '../../engine';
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

/** The recent actions that got no response. */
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
  const unconfirmedActions = selectPendingActions(transaction.state).filter(
    ({ isApplied }) => !isApplied,
  );
  const previous = unconfirmedActions.find((pending) => pending.action === action);
  const idempotencyKey = previous?.idempotencyKey ?? idGenerator.createId();
  transaction.updateDevice({
    pendingSubscriptionActions: [
      ...unconfirmedActions.filter((pending) => pending !== previous),
      { action, idempotencyKey, date: transaction.state.nightDate, isApplied: false },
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
  // A date that has passed moves forward without a skip.
  if (!previous?.nextDelivery || previous.nextDelivery < today) return false;
  return next.nextDelivery !== null && next.nextDelivery > previous.nextDelivery;
}

/**
 * Caches `subscription`. A changed schedule settles every pending action except a reorder, which
 * does not change it. The action that explains the change is marked as applied.
 */
export function cacheSubscription(
  transaction: Transaction,
  subscription: Subscription | null,
): void {
  const { device } = transaction.state;
  const pendingActions = selectPendingActions(transaction.state);
  transaction.updateDevice({
    deliveryCache: subscription && { ...subscription, fetchedAt: transaction.now },
  });
  if (isSameSchedule(device.deliveryCache, subscription)) return;

  // The server changes date at midnight, not at the end of the night.
  const today = toLocalDate(new Date(transaction.now));
  const appliedActions = pendingActions.filter(
    ({ action }) =>
      subscription &&
      RESULT_STATUSES[action] === subscription.status &&
      (action !== 'skip' || isSkipped(device.deliveryCache, subscription, today)),
  );
  transaction.updateDevice({
    pendingSubscriptionActions: [
      ...pendingActions.filter(({ action }) => action === 'reorder'),
      ...appliedActions.map((pending) => ({ ...pending, isApplied: true })),
    ],
  });
}
