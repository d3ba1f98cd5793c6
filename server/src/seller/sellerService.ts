import { and, eq, gt, ne } from 'drizzle-orm';

import { runTransaction, type Database } from '../database/connection';
import { subscriptionEvents, subscriptions } from '../database/schema';
import { ApiError } from '../errors';
import { serializeSubscription } from '../subscriptions/rules';
import { getLocalDate } from '../subscriptions/schedule';
import type { Subscription } from '../subscriptions/schemas';
import type { Clock } from '../time';
import type { EventPage, EventQuery, SellerSubscription } from './schemas';

export interface SellerService {
  /** Creates or replaces a subscription. It records no event: events are customers' actions. */
  putSubscription(subscriptionId: string, input: SellerSubscription): Subscription;
  /** Removes a subscription and its events. An unknown `subscriptionId` changes nothing. */
  deleteSubscription(subscriptionId: string): void;
  listEvents(query: EventQuery): EventPage;
}

export function createSellerService(
  database: Database,
  clock: Clock,
  timeZone: string,
): SellerService {
  function findUncancelledId(email: string): string | undefined {
    return database
      .select()
      .from(subscriptions)
      .where(and(eq(subscriptions.email, email), ne(subscriptions.status, 'cancelled')))
      .get()?.subscriptionId;
  }

  return {
    putSubscription(subscriptionId, { email, status, nextDelivery, intervalDays }) {
      return runTransaction(database, () => {
        const uncancelledId = findUncancelledId(email);
        if (status !== 'cancelled' && uncancelledId && uncancelledId !== subscriptionId) {
          throw new ApiError('subscription_conflict');
        }

        // Drizzle omits an undefined column from the update, which keeps the stored schedule.
        const values = {
          email,
          status,
          intervalDays,
          scheduleStartDate: nextDelivery ?? undefined,
        };
        const state = database
          .insert(subscriptions)
          .values({ subscriptionId, ...values })
          .onConflictDoUpdate({ target: subscriptions.subscriptionId, set: values })
          .returning()
          .get();
        return serializeSubscription(state, getLocalDate(clock(), timeZone));
      });
    },

    deleteSubscription(subscriptionId) {
      runTransaction(database, () => {
        // AUTOINCREMENT never reuses an event ID, so a stored `after` cursor stays valid.
        database
          .delete(subscriptionEvents)
          .where(eq(subscriptionEvents.subscriptionId, subscriptionId))
          .run();
        database
          .delete(subscriptions)
          .where(eq(subscriptions.subscriptionId, subscriptionId))
          .run();
      });
    },

    listEvents({ after, limit }) {
      const rows = database
        .select()
        .from(subscriptionEvents)
        .where(gt(subscriptionEvents.id, after))
        .orderBy(subscriptionEvents.id)
        .limit(limit + 1)
        .all();
      const events = rows
        .slice(0, limit)
        .map((row) => ({ ...row, createdAt: new Date(row.createdAt).toISOString() }));
      return { events, nextAfter: events.at(-1)?.id ?? after, hasMore: rows.length > limit };
    },
  };
}
