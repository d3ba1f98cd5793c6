import type { Connection } from './accountState';
import { selectPendingActions } from './pendingActions';
import {
  addDays,
  computeDeliveryMatch,
  countDaysBetween,
  type DeliveryMatch,
  getNightDate,
  type LocalDate,
} from '../../engine';
import type { DeliveryCache, SubscriptionAction } from '../records/deviceState';
import { selectActiveBottle, selectBottle } from '../selectors/bottle';
import { createSelector } from '../selectors/createSelector';
import { selectNightLogs } from '../selectors/history';
import { selectNightDate } from '../selectors/profile';
import type { AppState } from '../store/appState';

/** How long an extra bottle counts as on order, unless a new bottle is started sooner. */
const REORDER_DISPLAY_DAYS = 14;

const ALLOWED_ACTIONS: Record<DeliveryCache['status'], readonly SubscriptionAction[]> = {
  active: ['skip', 'reorder', 'pause', 'cancel'],
  paused: ['resume', 'reorder', 'cancel'],
  cancelled: ['reorder'],
};

export interface Delivery {
  date: LocalDate;
  /** `null` when days to empty has no estimate. */
  match: DeliveryMatch | null;
}

export interface DeliverySchedule {
  next: Delivery;
  /** The delivery that a skip makes the next one. */
  following: Delivery;
}

export function listAllowedActions({ status }: DeliveryCache): readonly SubscriptionAction[] {
  return ALLOWED_ACTIONS[status];
}

/** `null` when signed out. */
export function selectAccountEmail({ device }: AppState): string | null {
  return device.signedIn ? device.accountEmail : null;
}

/** The address of a session that the server ended, until the next sign-in or sign-out. */
export function selectExpiredEmail({ device }: AppState): string | null {
  return device.signedIn ? null : device.accountEmail;
}

export function selectConnection({ account }: AppState): Connection {
  return account.connection;
}

export function selectRunningAction({ account }: AppState): SubscriptionAction | null {
  return account.runningAction;
}

/** An action that got no response, and that a later refresh showed to be applied. */
export function selectRecoveredAction(state: AppState): SubscriptionAction | null {
  return selectPendingActions(state).find(({ isApplied }) => isApplied)?.action ?? null;
}

export function selectCanChangeSubscription({ account, device }: AppState): boolean {
  return device.signedIn && account.connection === 'online' && account.runningAction === null;
}

/** The actions with an unknown outcome. Sending one again applies it at most once. */
export const selectUnconfirmedActions = createSelector(
  [selectPendingActions, selectRunningAction],
  (pendingActions, runningAction): SubscriptionAction[] =>
    pendingActions
      .filter(({ action, isApplied }) => !isApplied && action !== runningAction)
      .map(({ action }) => action),
);

/** The cached subscription. A date that has passed rolls forward, as it does on the server. */
export const selectSubscription = createSelector(
  [(state) => state.device.deliveryCache, selectNightDate],
  (cache, nightDate): DeliveryCache | null => {
    if (!cache?.nextDelivery || cache.nextDelivery >= nightDate) return cache;
    const { nextDelivery, intervalDays } = cache;
    const intervalCount = Math.ceil(countDaysBetween(nextDelivery, nightDate) / intervalDays);
    return { ...cache, nextDelivery: addDays(nextDelivery, intervalCount * intervalDays) };
  },
);

/** `null` unless the subscription is active. */
export const selectDeliverySchedule = createSelector(
  [selectSubscription, selectBottle, selectNightLogs, selectNightDate],
  (subscription, { remainingDrops }, nightLogs, nightDate): DeliverySchedule | null => {
    function createDelivery(date: LocalDate): Delivery {
      return { date, match: computeDeliveryMatch(remainingDrops, nightLogs, nightDate, date) };
    }

    if (!subscription?.nextDelivery) return null;
    return {
      next: createDelivery(subscription.nextDelivery),
      following: createDelivery(addDays(subscription.nextDelivery, subscription.intervalDays)),
    };
  },
);

/** When an extra bottle was ordered, for as long as it counts as on order. */
export function selectReorderDate(state: AppState): LocalDate | null {
  const { reorderedAt } = state.device;
  if (reorderedAt === null || reorderedAt < selectActiveBottle(state).startedAt) return null;
  const date = getNightDate(new Date(reorderedAt));
  return countDaysBetween(date, state.nightDate) <= REORDER_DISPLAY_DAYS ? date : null;
}

/** The action that corrects the next delivery's match status. */
export function selectSuggestedAction(state: AppState): SubscriptionAction | null {
  const status = selectDeliverySchedule(state)?.next.match?.status;
  if (status === 'tooEarly') return 'skip';
  return status === 'tooLate' && selectReorderDate(state) === null ? 'reorder' : null;
}
