import { ApiError } from '../errors';
import { DAY_MS, getSecondsUntil } from '../time';
import { addDays, findScheduledDate, MAX_DELIVERY_DATE } from './schedule';
import type { Subscription, SubscriptionAction, SubscriptionStatus } from './schemas';

const REORDER_INTERVAL_MS = DAY_MS;

export interface SubscriptionState {
  subscriptionId: string;
  status: SubscriptionStatus;
  scheduleStartDate: string | null;
  intervalDays: number;
  reorderedAt: number | null;
}

/** Every status and action pair without a message here is allowed. */
const REFUSAL_MESSAGES: Record<SubscriptionStatus, Partial<Record<SubscriptionAction, string>>> = {
  active: {
    resume: 'Your subscription is already active.',
  },
  paused: {
    skip: 'Your subscription is paused, so there’s no delivery to skip.',
    pause: 'Your subscription is already paused.',
  },
  cancelled: {
    skip: 'Your subscription is cancelled, so there’s no delivery to skip.',
    pause: 'Your subscription is cancelled, so it can’t be paused.',
    resume: 'Your subscription is cancelled, so it can’t be resumed.',
    cancel: 'Your subscription is already cancelled.',
  },
};

/** A subscription that the seller created paused may have no schedule: it starts one interval on. */
function findDeliveryDate(state: SubscriptionState, today: string, earliestDate = today): string {
  const startDate = state.scheduleStartDate ?? addDays(today, state.intervalDays);
  return findScheduledDate(startDate, state.intervalDays, earliestDate);
}

export function serializeSubscription(state: SubscriptionState, today: string): Subscription {
  return {
    subscriptionId: state.subscriptionId,
    status: state.status,
    nextDelivery: state.status === 'active' ? findDeliveryDate(state, today) : null,
    intervalDays: state.intervalDays,
  };
}

/** Returns the fields that `action` changes, or throws the ApiError that refuses it. */
export function computeChanges(
  state: SubscriptionState,
  action: SubscriptionAction,
  { now, today }: { now: number; today: string },
): Partial<SubscriptionState> {
  const message = REFUSAL_MESSAGES[state.status][action];
  if (message) throw new ApiError('action_not_allowed', { message });

  switch (action) {
    case 'skip': {
      const scheduleStartDate = addDays(findDeliveryDate(state, today), state.intervalDays);
      if (scheduleStartDate > MAX_DELIVERY_DATE) throw new ApiError('action_not_allowed');
      return { scheduleStartDate };
    }
    case 'pause':
      return { status: 'paused' };
    case 'resume':
      return {
        status: 'active',
        scheduleStartDate: findDeliveryDate(state, today, addDays(today, 1)),
      };
    case 'cancel':
      return { status: 'cancelled' };
    case 'reorder': {
      const allowedAt = state.reorderedAt === null ? now : state.reorderedAt + REORDER_INTERVAL_MS;
      const retryAfterSeconds = getSecondsUntil(allowedAt, now);
      if (retryAfterSeconds > 0) throw new ApiError('reorder_too_soon', { retryAfterSeconds });
      return { reorderedAt: now };
    }
  }
}
