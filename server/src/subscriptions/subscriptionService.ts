import { and, eq, sql } from 'drizzle-orm';

import type { Session } from '../auth/accountService';
import { runTransaction, type Database } from '../database/connection';
import { idempotencyKeys, subscriptionEvents, subscriptions } from '../database/schema';
import { ApiError } from '../errors';
import { DAY_MS, type Clock } from '../time';
import { computeChanges, serializeSubscription, type SubscriptionState } from './rules';
import { getLocalDate } from './schedule';
import type { Subscription, SubscriptionAction } from './schemas';

const IDEMPOTENCY_KEY_LIFETIME_MS = 30 * DAY_MS;

export interface SubscriptionService {
  getSubscription(session: Session): Subscription;
  /** A repeated `idempotencyKey` changes nothing and returns the current subscription. */
  applyAction(session: Session, action: SubscriptionAction, idempotencyKey?: string): Subscription;
}

export function createSubscriptionService(
  database: Database,
  clock: Clock,
  timeZone: string,
): SubscriptionService {
  const subscriptionsQuery = database
    .select()
    .from(subscriptions)
    .where(eq(subscriptions.email, sql.placeholder('email')))
    .orderBy(subscriptions.sequenceNumber)
    .prepare();

  /** The address's one uncancelled subscription, or else its newest. */
  function requireState(email: string): SubscriptionState {
    const rows = subscriptionsQuery.all({ email });
    const state = rows.find((row) => row.status !== 'cancelled') ?? rows.at(-1);
    if (!state) throw new ApiError('subscription_not_found');
    return state;
  }

  /** Stores `key`. Returns false when the user has already applied `action` with it. */
  function claimIdempotencyKey(userId: string, key: string, action: SubscriptionAction): boolean {
    const storedKey = database
      .select()
      .from(idempotencyKeys)
      .where(and(eq(idempotencyKeys.userId, userId), eq(idempotencyKeys.key, key)))
      .get();
    if (storedKey?.action === action) return false;
    if (storedKey) throw new ApiError('idempotency_key_reused');

    const expiresAt = clock() + IDEMPOTENCY_KEY_LIFETIME_MS;
    database.insert(idempotencyKeys).values({ userId, key, action, expiresAt }).run();
    return true;
  }

  return {
    getSubscription({ email }) {
      return serializeSubscription(requireState(email), getLocalDate(clock(), timeZone));
    },

    applyAction({ userId, email }, action, idempotencyKey) {
      const now = clock();
      const today = getLocalDate(now, timeZone);

      return runTransaction(database, () => {
        const state = requireState(email);
        if (idempotencyKey && !claimIdempotencyKey(userId, idempotencyKey, action)) {
          return serializeSubscription(state, today);
        }

        const changes = computeChanges(state, action, { now, today });
        const subscription = serializeSubscription({ ...state, ...changes }, today);
        database
          .update(subscriptions)
          .set(changes)
          .where(eq(subscriptions.subscriptionId, state.subscriptionId))
          .run();
        database
          .insert(subscriptionEvents)
          .values({ ...subscription, action, createdAt: now })
          .run();
        return subscription;
      });
    },
  };
}
